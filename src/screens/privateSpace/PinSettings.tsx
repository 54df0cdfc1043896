import type { ReactElement } from 'react';

import { useBiometrics } from './useBiometrics';
import { ListGroup, ListRow } from '../../components/ListRow';
import { SwitchField } from '../../components/fields/SwitchField';
import { useDevice, useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { usePinPrompt } from '../../hooks/usePinPrompt';
import { useRequirePin } from '../../hooks/useRequirePin';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { removePin } from '../../services/privateSpace/pin';
import { selectPinHash } from '../../store/selectors';
import { showToast } from '../../utils/feedback';

export function PinSettings(): ReactElement {
  const { api, sync, store, privateSpace } = useSession();
  const device = useDevice();
  const hasPin = useUserState(selectPinHash) !== null;
  const biometrics = useBiometrics();
  const confirm = useConfirm();
  const requirePin = useRequirePin();
  const openPinPrompt = usePinPrompt();

  const confirmBiometrics = async (): Promise<boolean> => {
    const prompt = {
      promptMessage: t('privateSpace.settings.biometricsPrompt'),
      cancelLabel: t('common.cancel'),
    };
    if (!(await requirePin())) return false;
    return privateSpace.runWithoutLocking(() => device.biometrics.authenticate(prompt));
  };
  const toggleBiometrics = useAsyncAction(async (isOn: boolean) => {
    if (isOn && !(await confirmBiometrics())) return;
    await privateSpace.setBiometricsEnabled(isOn);
    await biometrics.refresh();
  });

  const remove = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('privateSpace.settings.removeTitle'),
      message: t('privateSpace.settings.removeMessage'),
      confirmLabel: t('privateSpace.settings.remove'),
    });
    if (!isConfirmed || !(await requirePin())) return;
    const verifiedPinHash = selectPinHash(store.getState());
    if (verifiedPinHash === null) return;
    // The server would refuse a queued private account once the PIN is gone.
    await sync.sync();
    await removePin(api, verifiedPinHash);
    await sync.sync();
    showToast('success', t('privateSpace.settings.removed'));
  });

  return (
    <ListGroup title={t('privateSpace.title')} footer={t('privateSpace.settings.footer')}>
      <ListRow
        icon="keypad-outline"
        title={t(hasPin ? 'privateSpace.settings.change' : 'privateSpace.setPin')}
        subtitle={hasPin ? undefined : t('privateSpace.settings.setHint')}
        onPress={() => void openPinPrompt('change')}
      />
      {hasPin && biometrics.isAvailable && (
        <SwitchField
          icon="finger-print"
          label={t('privateSpace.settings.biometrics')}
          hint={t('privateSpace.settings.biometricsHint')}
          value={biometrics.isEnabled}
          onChange={toggleBiometrics.run}
        />
      )}
      {hasPin && (
        <ListRow
          icon="lock-open-outline"
          title={t('privateSpace.settings.remove')}
          isDestructive
          trailing={null}
          disabled={remove.isRunning}
          onPress={remove.run}
        />
      )}
    </ListGroup>
  );
}
