import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useConfirm, type Confirmation } from './useConfirm';
import { useAppController, useSession } from '../context/AppContext';
import { t } from '../locales';

const PLAIN_CONFIRMATION: Confirmation = {
  title: t('settings.signOut.title'),
  message: t('settings.signOut.message'),
  confirmLabel: t('sync.signOut'),
  isDestructive: false,
};

const DATA_LOSS_CONFIRMATION: Confirmation = {
  title: t('settings.signOut.unsavedTitle'),
  message: t('settings.signOut.unsavedMessage'),
  confirmLabel: t('settings.signOut.anyway'),
};

/** Signs this device out after a confirmation, which warns if entries would be lost. */
export function useSignOut(): AsyncAction<[]> {
  const controller = useAppController();
  const { store, receipts } = useSession();
  const confirm = useConfirm();
  return useAsyncAction(async () => {
    // Private entries count, because they would be lost too. The warning therefore gives no number.
    const { outbox, acceptedRequestIds, unreadableEntries } = store.getState();
    const losesEntries =
      unreadableEntries.size > 0 ||
      receipts.queue.entries.size > 0 ||
      outbox.some(({ clientRequestId }) => !acceptedRequestIds.has(clientRequestId));
    if (await confirm(losesEntries ? DATA_LOSS_CONFIRMATION : PLAIN_CONFIRMATION)) {
      await controller.signOut();
    }
  });
}
