import type { GeneralServices } from '../generalServices';
import type { TrackingServices } from './trackingServices';

export function createServerTrackingServices(_base: GeneralServices): TrackingServices {
  return {};
}
