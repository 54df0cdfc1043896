import type { ReactElement } from 'react';

import { buildDeletionDialog, type DeletionChoice } from './deletionDialog';
import { usePrivateDialog } from './usePrivateDialog';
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
  sheet: ReactElement | null;
}

export function useAccountActions(account: Account): AccountActions {
  const { store } = useSession();
  const { dialogs } = useDevice();
  const privateDialog = usePrivateDialog<DeletionChoice>();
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

  const archiveAction = useAsyncAction(() => setArchived(!account.archived));
  const removeAction = useAsyncAction(async () => {
    const isLinked = isLinkedToPrivateRecords(selectCompleteLedger(store.getState()), account.id);
    if (isLinked && !(await requireUnlock())) return;
    const impact = getDeletionImpact(selectVisibleLedger(store.getState()), account.id);
    const choice = await (isLinked ? privateDialog : dialogs).choose(
      buildDeletionDialog(account, impact),
    );
    if (choice === 'archive') await setArchived(true);
    if (choice === 'delete') {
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
    sheet: privateDialog.sheet,
  };
}
