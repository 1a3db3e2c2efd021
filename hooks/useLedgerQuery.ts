import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import type { PagedRows } from '../components/PagedList';
import type { Database } from '../lib/database/database';
import type { Page } from '../lib/database/page';
import { useDatabase } from './useDatabase';
import { useIsScreenActive } from './useIsScreenActive';

const LEDGER_KEY = 'ledger';

/** Reloads the visible screen's queries. Covered screens reload when they regain focus. */
export function invalidateLedger(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LEDGER_KEY] });
}

interface LedgerQueryOptions {
  enabled?: boolean;
  /** Keeps the last result on screen while a changed `key` loads. */
  keepsPrevious?: boolean;
}

function useLedgerQueryOptions<Data>(
  key: readonly unknown[],
  { enabled = true, keepsPrevious }: LedgerQueryOptions,
): UseQueryOptions<Data> {
  const isActive = useIsScreenActive();
  return {
    queryKey: [LEDGER_KEY, ...key],
    enabled: enabled && isActive,
    staleTime: Infinity,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  };
}

/** Reads from the ledger, and again after each write. `key` lists every argument of `read`. */
export function useLedgerQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
  options: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ ...useLedgerQueryOptions<Data>(key, options), queryFn: () => read(database) });
}

/** For a long read: `signal` aborts when `key` changes or the component unmounts. */
export function useAbortableLedgerQuery<Data>(
  key: readonly unknown[],
  read: (database: Database, signal: AbortSignal) => Promise<Data>,
  options: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const queryOptions = useLedgerQueryOptions<Data>(key, options);
  return useQuery({ ...queryOptions, queryFn: ({ signal }) => read(database, signal) });
}

/** Reads once per mount and never from the cache, so that a form cannot start from stale values. */
export function useInitialLedgerQuery<Data>(
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const instanceId = useId();
  return useQuery({
    queryKey: ['initialValues', instanceId],
    queryFn: () => read(database),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Reads a list page by page, for PagedList. The previous rows stay while a changed `key` loads. */
export function usePagedLedgerQuery<Row, Cursor>(
  key: readonly unknown[],
  readPage: (database: Database, cursor: Cursor | null) => Promise<Page<Row, Cursor>>,
): PagedRows<Row> {
  const database = useDatabase();
  const isActive = useIsScreenActive();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [LEDGER_KEY, 'paged', ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isActive,
    staleTime: Infinity,
    // A list that is opened again starts from its first page instead of reloading all of them.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  // Cancelling a reload that is in flight would keep the stale pages.
  const loadMore = (): void => void fetchNextPage({ cancelRefetch: false });
  // `enabled` does not stop fetchNextPage.
  return { rows, isError, refetch, loadMore: isActive ? loadMore : undefined };
}
