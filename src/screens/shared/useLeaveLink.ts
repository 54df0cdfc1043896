import { useSession } from '../../context/AppContext';
import type { FamilyLink } from '../../database/sharedCache';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { t } from '../../locales';

/** Declines an invitation or leaves an active link, after a confirmation. */
export function useLeaveLink({ id, status, ownerEmail }: FamilyLink): AsyncAction<[]> {
  const { family } = useSession();
  const confirm = useConfirm();
  const isPending = status === 'pending';
  return useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t(isPending ? 'shared.declineTitle' : 'shared.leaveTitle'),
      message: t('shared.endLinkMessage', { email: ownerEmail }),
      confirmLabel: t(isPending ? 'shared.decline' : 'shared.leave'),
    });
    if (isConfirmed) await family.endLink(id);
  });
}
