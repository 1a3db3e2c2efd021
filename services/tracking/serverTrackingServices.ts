import { createApiClient, getResponseData } from '../api/apiClient';
import type { GeneralServices } from '../generalServices';
import type { TrackingSource } from './trackingServices';

export function createServerTrackingServices(base: GeneralServices): TrackingSource {
  const api = createApiClient(base);
  return {
    async trackParcel({ trackingNumber, carrierCode, phoneSuffix }) {
      const { carrier, events } = getResponseData(
        await api.GET('/track/{number}', {
          params: {
            path: { number: trackingNumber },
            query: { carrier: carrierCode, phoneSuffix },
          },
        }),
      );
      return {
        carrier,
        events: events.map(({ time, description }) => ({ time: Date.parse(time), description })),
      };
    },
  };
}
