import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { unwrapPasskeyResult } from './passkeyResult';
import { Button } from '../../components/Button';
import { useAppController, useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequirePin } from '../../hooks/useRequirePin';
import { t } from '../../locales';
import { closePasskeyOffer, fetchCreationOptions, registerPasskey } from '../../services/passkeys';
import { showToast } from '../../utils/feedback';

/** The prefix of every query that adding a passkey makes stale. */
export const PASSKEYS_QUERY_KEY = ['passkeys'];

export function AddPasskeyButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { device, deviceScope } = useAppController();
  const { api } = useSession();
  const queryClient = useQueryClient();
  const requirePin = useRequirePin();
  const addPasskey = useAsyncAction(async () => {
    if (!(await requirePin())) return;
    const options = await fetchCreationOptions(api);
    const credential = unwrapPasskeyResult(await device.passkeys.createCredential(options));
    if (!credential) return;
    await registerPasskey(api, credential);
    showToast('success', t('security.passkeys.added'));
    await closePasskeyOffer(deviceScope);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  });
  return (
    <Button
      label={t('security.passkeys.add')}
      icon={isCompact ? undefined : 'add'}
      isCompact={isCompact}
      isLoading={addPasskey.isRunning}
      onPress={addPasskey.run}
    />
  );
}
