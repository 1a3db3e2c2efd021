import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '../../hooks/useDatabase';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { invalidateLedger } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import { reconcileLists } from '../../lib/priceLists/reconcile';
import { runAuthorized, useSession } from '../account/useSession';

/** Reconciles the ledger's lists with the server each time that the screen is shown while signed in. */
export function useListSync(): UseQueryResult<null> {
  const database = useDatabase();
  const { priceLists, secureStore } = useServices();
  const session = useSession();
  const isActive = useIsScreenActive();
  return useQuery({
    queryKey: ['priceListSync', session.email, session.status],
    async queryFn({ client }) {
      try {
        await runAuthorized(secureStore, ({ email, token }) =>
          reconcileLists(database, email, {
            fetchOwnLists: () => priceLists.fetchOwnLists(token),
            fetchList: (code) => priceLists.fetchList(code),
          }),
        );
      } finally {
        // A failure can follow a partial result.
        await invalidateLedger(client);
      }
      return null;
    },
    enabled: isActive && session.status === 'signedIn',
    gcTime: 0,
  });
}
