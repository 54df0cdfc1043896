import { buildDeletionDialog } from './deletionDialog';
import { useDevice, useSession } from '../../context/AppContext';
import { getDeletionImpact, isLinkedToPrivateRecords } from '../../domain/accountUsage';
import type { Account } from '../../domain/records';
import { toFields } from '../../domain/writes';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequireUnlock } from '../../hooks/useRequireUnlock';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useLedger } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectCompleteLedger, selectVisibleLedger } from '../../store/selectors';
import { showToast } from '../../utils/feedback';

interface AccountActions {
  toggleArchived: () => void;
  remove: () => void;
  isBusy: boolean;
}

export function useAccountActions(account: Account): AccountActions {
  const { store } = useSession();
  const { dialogs } = useDevice();
  const submitWrite = useSubmitWrite();
  const requireUnlock = useRequireUnlock();
  const target = {
    collection: 'accounts',
    id: account.id,
    previous: toFields<'accounts'>(useLedger(), account),
  } as const;

  const setArchived = (archived: boolean): Promise<void> =>
    submitWrite(
      { ...target, action: 'update', fields: { archived } },
      {
        onQueued: async () =>
          showToast('success', t(archived ? 'accountDetail.archived' : 'accountDetail.unarchived')),
      },
    );

  const unlockIfLinked = async (): Promise<boolean> =>
    !isLinkedToPrivateRecords(selectCompleteLedger(store.getState()), account.id) ||
    requireUnlock();

  const archiveAction = useAsyncAction(() => setArchived(!account.archived));
  const removeAction = useAsyncAction(async () => {
    if (!(await unlockIfLinked())) return;
    const impact = getDeletionImpact(selectVisibleLedger(store.getState()), account.id);
    const choice = await dialogs.choose(buildDeletionDialog(account, impact));
    if (choice === 'archive') await setArchived(true);
    // The private space may have locked while the dialog was open.
    if (choice === 'delete' && (await unlockIfLinked())) {
      await submitWrite(
        { ...target, action: 'delete' },
        { onQueued: async () => showToast('success', t('accountDetail.deletion.done')) },
      );
    }
  });

  return {
    toggleArchived: archiveAction.run,
    remove: removeAction.run,
    isBusy: archiveAction.isRunning || removeAction.isRunning,
  };
}
