import { calculateMargin } from '../money/percent';

export interface PriceComparison {
  profit: number;
  /** Basis points of the price; null when the price is 0. */
  margin: number | null;
  isBelowCost: boolean;
}

/** Both amounts are in the sale currency. Returns null when either is empty. */
export function comparePriceWithCost(
  price: number | null,
  cost: number | null,
): PriceComparison | null {
  if (price === null || cost === null) return null;
  return { profit: price - cost, margin: calculateMargin(price, cost), isBelowCost: price < cost };
}
