import type { GeneralServices } from '../generalServices';
import type { PriceListServices } from './priceListServices';

export function createServerPriceListServices(_base: GeneralServices): PriceListServices {
  return {};
}
