import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryStatus {
  isError?: boolean;
  refetch?: () => Promise<unknown>;
}

/** What to show while a query has no data: its error with Retry, or a skeleton. */
export function QueryFallback({
  query,
  rowCount,
}: {
  query: QueryStatus;
  rowCount?: number;
}): ReactElement {
  return query.isError ? (
    <ErrorState onRetry={() => query.refetch?.()} />
  ) : (
    <Skeleton rowCount={rowCount} />
  );
}
