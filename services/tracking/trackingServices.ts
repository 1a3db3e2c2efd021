import type { TrackingReply } from '../../lib/tracking/trackingHistory';
import type { TrackingRequest } from '../../lib/tracking/trackingRequest';

export interface TrackingSource {
  /** An unknown number has no events. A failure rejects with an `ApiError`. */
  trackParcel(request: TrackingRequest): Promise<TrackingReply>;
}

export type TrackingServices = TrackingSource;
