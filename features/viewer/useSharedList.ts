import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppStatus } from '../../hooks/useAppStatus';
import { useDatabase } from '../../hooks/useDatabase';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import type { Database } from '../../lib/database/database';
import {
  deleteViewedList,
  getViewedList,
  saveViewedList,
  type ViewedList,
} from '../../lib/priceLists/viewedLists';
import { ApiError } from '../../services/api/apiError';
import type { Services } from '../../services/services';
import { prefetchPhotos, prunePhotos } from './photoCache';

/** The outcome of the latest request for the list. */
export type CheckResult = 'live' | 'unavailable' | 'offline' | 'failed';

export interface SharedListState {
  /** The stored copy; null if there is none, and undefined until that is known. */
  list: ViewedList | null | undefined;
  /** Undefined until the first request has ended. */
  checkResult: CheckResult | undefined;
  checkAgain: () => Promise<CheckResult | undefined>;
}

function buildCopyQuery(database: Database, code: string): UseQueryOptions<ViewedList | null> {
  return {
    queryKey: ['viewedList', code],
    queryFn: () => getViewedList(database, code),
    staleTime: Infinity,
    gcTime: 0,
  };
}

/** Shows the server's answer before storing it, so that a full disk cannot keep old prices on screen. */
async function refreshCopy(
  queryClient: QueryClient,
  services: Services,
  database: Database,
  code: string,
  signal: AbortSignal,
): Promise<CheckResult> {
  const copyQuery = buildCopyQuery(database, code);
  const cachedList = await queryClient.fetchQuery(copyQuery).catch(() => null);
  const sharedList = await services.priceLists.fetchList(code, cachedList, signal);
  if (signal.aborted) throw new ApiError('cancelled');

  const list = sharedList && { ...sharedList, fetchedAt: Date.now() };
  queryClient.setQueryData(copyQuery.queryKey, list);
  const storeCopy = async (): Promise<void> => {
    await (list ? saveViewedList(database, list) : deleteViewedList(database, code));
    if (!list || sharedList !== cachedList) await prunePhotos(queryClient, services, database);
  };
  // The answer stands even if it cannot be stored; the next check stores it again.
  await storeCopy().catch(() => undefined);
  return list ? 'live' : 'unavailable';
}

function classifyFailure(error: unknown): CheckResult {
  return error instanceof ApiError && error.kind === 'offline' ? 'offline' : 'failed';
}

/** Shows the stored copy at once, and keeps it current while the screen is in view. */
export function useSharedList(code: string): SharedListState {
  const queryClient = useQueryClient();
  const services = useServices();
  const database = useDatabase();
  const isInForeground = useAppStatus() !== 'background';
  const isInView = useIsScreenActive() && isInForeground;
  const { data: list } = useQuery(buildCopyQuery(database, code));
  const { data: checkResult, refetch } = useQuery({
    queryKey: ['viewedListCheck', code],
    queryFn: ({ signal }) =>
      refreshCopy(queryClient, services, database, code, signal).catch(classifyFailure),
    enabled: isInView,
    gcTime: 0,
  });

  const canChange = isInView && checkResult !== undefined && checkResult !== 'unavailable';
  useEffect(() => {
    if (canChange) return services.network.subscribe(() => void refetch());
  }, [canChange, services, refetch]);

  const shouldWatch = canChange && checkResult !== 'offline';
  useEffect(() => {
    if (shouldWatch) return services.priceLists.watchList(code, () => void refetch());
  }, [shouldWatch, services, code, refetch]);

  const liveItems = isInView && checkResult === 'live' ? list?.items : undefined;
  useEffect(() => {
    if (!liveItems) return;
    const controller = new AbortController();
    void prefetchPhotos(queryClient, services, { code, items: liveItems }, controller.signal);
    return () => controller.abort();
  }, [liveItems, queryClient, services, code]);

  return { list, checkResult, checkAgain: async () => (await refetch()).data };
}
