import type { GeneralServices } from '../../services/generalServices';
import type { TrackingServices } from '../../services/tracking/trackingServices';

export function createFakeTrackingServices(_base: GeneralServices): TrackingServices {
  return {};
}
