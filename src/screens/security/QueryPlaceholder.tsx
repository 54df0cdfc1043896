import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { describeError } from '../../utils/feedback';

/** Replaces a list that the server has not sent. */
export function QueryPlaceholder({
  query,
  errorTitle,
}: {
  query: UseQueryResult;
  errorTitle: string;
}): ReactElement {
  return query.error ? (
    <ErrorState
      title={errorTitle}
      message={describeError(query.error)}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <Skeleton rowCount={2} />
  );
}
