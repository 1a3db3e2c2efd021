export type TrackingServices = Record<string, never>;
