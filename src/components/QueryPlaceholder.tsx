import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { describeError } from '../utils/feedback';

/** Replaces a list that the server has not sent. */
export function QueryPlaceholder({
  query,
  errorTitle,
  rowCount = 2,
}: {
  query: UseQueryResult;
  errorTitle: string;
  rowCount?: number;
}): ReactElement {
  return query.error ? (
    <ErrorState
      title={errorTitle}
      message={describeError(query.error)}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <Skeleton rowCount={rowCount} />
  );
}
