import { detectCarrier, findCarrier } from './carriers';
import { normalizeTrackingNumber } from './trackingNumber';

/** A shipment, as an order or a box records it. */
export interface Parcel {
  trackingNumber: string;
  /** The seller's choice. Null leaves the carrier to detection. */
  carrierCode: string | null;
  recipientPhone?: string | null;
}

/** Everything about a parcel that leaves the phone. */
export interface TrackingRequest {
  trackingNumber: string;
  carrierCode?: string;
  /** Present only for a carrier that requires it. */
  phoneSuffix?: string;
}

function getPhoneSuffix(phone: string): string | undefined {
  return /\d{4}$/.exec(phone.normalize('NFKC').replace(/\D/g, ''))?.[0];
}

export function buildTrackingRequest(parcel: Parcel): TrackingRequest {
  const trackingNumber = normalizeTrackingNumber(parcel.trackingNumber);
  const carrier = findCarrier(parcel.carrierCode) ?? detectCarrier(trackingNumber);
  return {
    trackingNumber,
    carrierCode: carrier?.code,
    phoneSuffix: carrier?.needsPhoneSuffix
      ? getPhoneSuffix(parcel.recipientPhone ?? '')
      : undefined,
  };
}
