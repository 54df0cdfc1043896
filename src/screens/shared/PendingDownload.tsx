import type { ReactElement } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { describeError } from '../../utils/feedback';

/** Stands in for shared data that is not on the device yet. */
export function PendingDownload({ rowCount }: { rowCount?: number }): ReactElement {
  const { family } = useSession();
  const error = useUserState((state) => state.familyError);
  const retry = useAsyncAction(() => family.refresh());
  return error && !retry.isRunning ? (
    <ErrorState title={t('shared.loadFailed')} message={describeError(error)} onRetry={retry.run} />
  ) : (
    <Skeleton rowCount={rowCount} />
  );
}
