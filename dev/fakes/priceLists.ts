import type { GeneralServices } from '../../services/generalServices';
import type { PriceListServices } from '../../services/priceLists/priceListServices';

export function createFakePriceListServices(_base: GeneralServices): PriceListServices {
  return {};
}
