import { MAX_AMOUNT } from '../money/amount';
import { convertAmount, type Conversion } from '../money/conversion';
import { divideHalfUp } from '../money/decimal';
import { BASIS_POINTS_PER_WHOLE } from '../money/percent';

/** Both are shares of the selling price. */
export interface PriceShares {
  feeBasisPoints: number;
  marginBasisPoints: number;
}

export interface QuoteInput extends PriceShares {
  /** In `conversion.fromCurrency`. */
  purchasePrice: number;
  conversion: Conversion;
  /** In the sale currency, `conversion.toCurrency`. */
  shippingShare: number;
}

/** Amounts per unit, in the sale currency. Landed cost, fee and profit add up to the price. */
export interface Quote {
  landedCost: number;
  suggestedPrice: number;
  fee: number;
  profit: number;
}

/** False when the fee and the margin leave no part of the price for the cost. */
export function areSharesValid({ feeBasisPoints, marginBasisPoints }: PriceShares): boolean {
  return (
    feeBasisPoints >= 0 &&
    marginBasisPoints >= 0 &&
    feeBasisPoints + marginBasisPoints < BASIS_POINTS_PER_WHOLE
  );
}

/** Returns `landedCost` ÷ (1 − fee − margin) in minor units, rounded half-up. */
export function calculateSuggestedPrice(landedCost: number, shares: PriceShares): number {
  const { feeBasisPoints, marginBasisPoints } = shares;
  if (!areSharesValid(shares)) {
    throw new RangeError(
      `feeBasisPoints ${feeBasisPoints} and marginBasisPoints ${marginBasisPoints} must be non-negative and sum to less than ${BASIS_POINTS_PER_WHOLE}`,
    );
  }
  const costBasisPoints = BigInt(BASIS_POINTS_PER_WHOLE - feeBasisPoints - marginBasisPoints);
  return Number(divideHalfUp(BigInt(landedCost) * BigInt(BASIS_POINTS_PER_WHOLE), costBasisPoints));
}

/** Returns null when the price would exceed `MAX_AMOUNT`. */
export function calculateQuote(input: QuoteInput): Quote | null {
  const landedCost = convertAmount(input.purchasePrice, input.conversion) + input.shippingShare;
  const suggestedPrice = calculateSuggestedPrice(landedCost, input);
  if (suggestedPrice > MAX_AMOUNT) return null;
  const fee = Number(
    divideHalfUp(
      BigInt(suggestedPrice) * BigInt(input.feeBasisPoints),
      BigInt(BASIS_POINTS_PER_WHOLE),
    ),
  );
  return { landedCost, suggestedPrice, fee, profit: suggestedPrice - landedCost - fee };
}
