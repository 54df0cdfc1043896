import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppController, useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useRequirePin } from '../../hooks/useRequirePin';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { deleteAllData, deleteUser } from '../../services/deletion';
import { selectIsOffline, selectProfile } from '../../store/selectors';
import { useTheme } from '../../theme/theme';
import { showToast } from '../../utils/feedback';

const DELETION_TARGETS = [
  { target: 'data', icon: 'trash-outline' },
  { target: 'account', icon: 'person-remove-outline' },
] as const;

type DeletionTarget = (typeof DELETION_TARGETS)[number]['target'];

/** The confirmations name kinds of records and give no counts, which could reveal private ones. */
export function DeletionSettings(): ReactElement {
  const controller = useAppController();
  const { api, sync, credentials } = useSession();
  const { colors } = useTheme();
  const confirm = useConfirm();
  const requirePin = useRequirePin();
  const isOffline = useUserState(selectIsOffline);
  // An invited viewer without a profile has no records to delete.
  const hasProfile = useUserState(selectProfile) !== null;
  const targets = DELETION_TARGETS.filter(({ target }) => hasProfile || target === 'account');
  const [pendingTarget, setPendingTarget] = useState<DeletionTarget | null>(null);

  const deleteTarget = async (target: DeletionTarget): Promise<void> => {
    if (target === 'data') {
      await deleteAllData(api);
      await sync.sync();
    } else {
      await deleteUser(api);
      await controller.signOut();
    }
  };
  const deletion = useAsyncAction(async (target: DeletionTarget) => {
    const isConfirmed = await confirm({
      title: t(`settings.deletion.${target}Title`),
      message: t(`settings.deletion.${target}Message`, { email: credentials.email }),
      confirmLabel: t(`settings.deletion.${target}`),
    });
    if (!isConfirmed || !(await requirePin())) return;
    setPendingTarget(target);
    await deleteTarget(target).finally(() => setPendingTarget(null));
    showToast('success', t(`settings.deletion.${target}Done`));
  });

  return (
    <ListGroup footer={isOffline ? t('settings.deletion.offline') : undefined}>
      {targets.map(({ target, icon }) => (
        <ListRow
          key={target}
          icon={icon}
          title={t(`settings.deletion.${target}`)}
          isDestructive
          trailing={
            pendingTarget === target && <ActivityIndicator aria-hidden color={colors.danger} />
          }
          disabled={isOffline || deletion.isRunning}
          onPress={() => deletion.run(target)}
        />
      ))}
    </ListGroup>
  );
}
