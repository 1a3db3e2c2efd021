import { getPriceForLevel } from '../products/pricing';
import type { PriceLevel, ProductInput } from '../products/product';
import { findDefaultRate, type DefaultRate } from '../rates/rates';
import type { OrderLineInput } from './order';

export interface PrefillContext {
  /** The order's sale currency. */
  saleCurrency: string;
  /** The sale currency in Settings, which product prices are in. */
  currentSaleCurrency: string;
  rates: readonly DefaultRate[];
}

/** A line whose price the seller has to type when `unitSale` is null. */
export type PrefilledLine = Omit<OrderLineInput, 'unitSale'> & { unitSale: number | null };

/** Returns a line of quantity 1. An order in a former sale currency gets no price. */
export function prefillLine(
  product: ProductInput,
  priceLevel: PriceLevel,
  { saleCurrency, currentSaleCurrency, rates }: PrefillContext,
): PrefilledLine {
  const { price, retailFallback } =
    saleCurrency === currentSaleCurrency
      ? getPriceForLevel(product, priceLevel)
      : { price: null, retailFallback: false };
  return {
    productId: product.id,
    name: product.name,
    variant: '',
    quantity: 1,
    priceLevel,
    retailFallback,
    unitSale: price,
    unitCost: product.purchasePrice,
    purchaseCurrency: product.purchaseCurrency,
    exchangeRate: findDefaultRate(rates, product.purchaseCurrency, saleCurrency),
  };
}
