import type { UseQueryOptions } from '@tanstack/react-query';

import type { Database } from '../../lib/database/database';
import {
  readTrackingHistory,
  saveTrackingReply,
  type TrackingHistory,
} from '../../lib/tracking/trackingHistory';
import type { TrackingRequest } from '../../lib/tracking/trackingRequest';
import { ApiError } from '../../services/api/apiError';
import type { TrackingSource } from '../../services/tracking/trackingServices';

/** The server caches a reply for as long. */
const LOOKUP_STALE_TIME_MS = 5 * 60_000;

export type TrackingFailure = 'offline' | 'timeout' | 'notConfigured' | 'failed';

export function classifyTrackingError(error: unknown): TrackingFailure {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.kind === 'offline') return 'offline';
  if (error.kind === 'timeout' || error.code === 'tracking_provider_timeout') return 'timeout';
  return error.code === 'tracking_not_configured' ? 'notConfigured' : 'failed';
}

/** What this phone has stored, which is all that the timeline shows. */
export function buildHistoryQuery(
  database: Database,
  trackingNumber: string,
): UseQueryOptions<TrackingHistory | null> {
  return {
    queryKey: ['trackingHistory', trackingNumber],
    queryFn: () => readTrackingHistory(database, trackingNumber),
  };
}

/** Asks `source`, stores its reply and reloads the history. The data is the reply's event count. */
export function buildLookupQuery(
  database: Database,
  source: TrackingSource,
  request: TrackingRequest,
): UseQueryOptions<number> {
  return {
    queryKey: ['trackingLookup', request],
    async queryFn({ client }) {
      const reply = await source.trackParcel(request);
      await saveTrackingReply(database, request.trackingNumber, reply);
      const { queryKey } = buildHistoryQuery(database, request.trackingNumber);
      await client.invalidateQueries({ queryKey });
      return reply.events.length;
    },
    staleTime: LOOKUP_STALE_TIME_MS,
  };
}
