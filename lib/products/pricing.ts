import { tryConvertAmount } from '../money/conversion';
import { subtractPercent } from '../money/percent';
import { findDefaultRate, type DefaultRate } from '../rates/rates';
import { RETAIL_LEVEL, type PriceLevel, type ProductInput, type ProductPrices } from './product';

export interface LevelPrice {
  price: number | null;
  /** True when the agent price is empty and `price` is the retail price. */
  retailFallback: boolean;
}

export function getPriceForLevel(product: ProductPrices, level: PriceLevel): LevelPrice {
  if (level === RETAIL_LEVEL) return { price: product.retailPrice, retailFallback: false };
  const agentPrice = product.agentPrices[level - 1] ?? null;
  if (agentPrice !== null) return { price: agentPrice, retailFallback: false };
  return { price: product.retailPrice, retailFallback: product.retailPrice !== null };
}

/** `levelPercentages` are basis points off retail; a level without one gets null. */
export function calculateAgentPrices(
  retailPrice: number,
  levelPercentages: readonly (number | null)[],
): (number | null)[] {
  return levelPercentages.map((basisPoints) =>
    basisPoints === null ? null : subtractPercent(retailPrice, basisPoints),
  );
}

/** Returns the purchase price in `saleCurrency`, or null when the price or the rate is missing. */
export function convertPurchasePrice(
  { purchasePrice, purchaseCurrency }: Pick<ProductInput, 'purchasePrice' | 'purchaseCurrency'>,
  rates: readonly DefaultRate[],
  saleCurrency: string,
): number | null {
  if (purchasePrice === null) return null;
  return tryConvertAmount(purchasePrice, {
    fromCurrency: purchaseCurrency,
    toCurrency: saleCurrency,
    exchangeRate: findDefaultRate(rates, purchaseCurrency, saleCurrency),
  });
}
