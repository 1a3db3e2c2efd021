import type { TrackingReply } from '../../lib/tracking/trackingHistory';
import type { TrackingRequest } from '../../lib/tracking/trackingRequest';
import { ApiError } from '../../services/api/apiError';
import type { GeneralServices } from '../../services/generalServices';
import type { TrackingSource } from '../../services/tracking/trackingServices';

export interface FakeTrackingSource extends TrackingSource {
  /** Replies or failures by tracking number. Any other number is unknown. */
  replies: Map<string, TrackingReply | Promise<TrackingReply> | ApiError>;
  requests: TrackingRequest[];
}

export function createFakeTrackingServices({ network }: GeneralServices): FakeTrackingSource {
  const source: FakeTrackingSource = {
    replies: new Map(),
    requests: [],
    async trackParcel(request) {
      if (!(await network.isOnline())) throw new ApiError('offline');
      source.requests.push(request);
      const reply = source.replies.get(request.trackingNumber) ?? { carrier: '', events: [] };
      if (reply instanceof ApiError) throw reply;
      return reply;
    },
  };
  return source;
}
