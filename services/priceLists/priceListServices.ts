export type PriceListServices = Record<string, never>;
