import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { buildTrackingRequest, type Parcel } from '../../lib/tracking/trackingRequest';
import { buildLookupQuery } from './trackingQueries';

export type { Parcel };

/** For the Track button and pull to refresh. Never rejects: each parcel's card shows its failure. */
export function useRefreshTracking(): (parcels: Parcel[]) => Promise<void> {
  const queryClient = useQueryClient();
  const database = useDatabase();
  const { tracking } = useServices();
  const { t } = useTranslation();

  return async (parcels) => {
    if (parcels.length === 0) return;
    const results = await Promise.allSettled(
      parcels.map((parcel) =>
        queryClient.fetchQuery({
          ...buildLookupQuery(database, tracking, buildTrackingRequest(parcel)),
          staleTime: 0,
        }),
      ),
    );
    // The cards may be scrolled out of view.
    showToast(
      results.some(({ status }) => status === 'rejected')
        ? { tone: 'danger', message: t('tracking.refreshFailed') }
        : { message: t('tracking.refreshed') },
    );
  };
}
