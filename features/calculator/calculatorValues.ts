import { parseAmount, parseOptionalAmount } from '../../lib/money/amount';
import { formatOptionalAmount } from '../../lib/money/format';
import type { ParseResult } from '../../lib/money/parseResult';
import { parsePercent } from '../../lib/money/percent';
import { parseRate } from '../../lib/money/rate';
import {
  areSharesValid,
  calculateQuote,
  type PriceShares,
  type Quote,
} from '../../lib/pricing/calculator';
import type { Product } from '../../lib/products/product';
import { buildRateEntry, type RateEntry } from '../../lib/rates/rateEntry';
import { findDefaultRate, type DefaultRate } from '../../lib/rates/rates';

/** The inputs as typed. A blank shipping share, fee or margin is 0. */
export interface CalculatorValues {
  purchasePrice: string;
  purchaseCurrency: string;
  rate: RateEntry;
  shippingShare: string;
  feePercent: string;
  marginPercent: string;
}

export type ShareValues = Pick<CalculatorValues, 'feePercent' | 'marginPercent'>;

export interface Calculation extends Quote {
  purchasePrice: number;
  purchaseCurrency: string;
}

/** The reason for which there is no calculation. */
export type CalculationFailure = 'priceMissing' | 'rateMissing' | 'invalidInput' | 'tooLarge';

export function getDefaultRateEntry(
  rates: readonly DefaultRate[],
  purchaseCurrency: string,
  saleCurrency: string,
): RateEntry {
  return buildRateEntry(findDefaultRate(rates, purchaseCurrency, saleCurrency));
}

export function formatPurchasePrice({ purchasePrice, purchaseCurrency }: Product): string {
  return formatOptionalAmount(purchasePrice, purchaseCurrency);
}

function parseShare(text: string): ParseResult<number> {
  return text.trim() === '' ? { ok: true, value: 0 } : parsePercent(text);
}

/** Returns null when either percentage is unreadable. */
export function parseShares({ feePercent, marginPercent }: ShareValues): PriceShares | null {
  const fee = parseShare(feePercent);
  const margin = parseShare(marginPercent);
  return fee.ok && margin.ok
    ? { feeBasisPoints: fee.value, marginBasisPoints: margin.value }
    : null;
}

export function calculateFromValues(
  values: CalculatorValues,
  saleCurrency: string,
): Calculation | CalculationFailure {
  const { purchaseCurrency } = values;
  const price = parseAmount(values.purchasePrice, purchaseCurrency);
  if (!price.ok) return price.reason === 'empty' ? 'priceMissing' : 'invalidInput';
  const rate = parseRate(values.rate.text, values.rate.mode);
  if (!rate.ok) return rate.reason === 'empty' ? 'rateMissing' : 'invalidInput';
  const shippingShare = parseOptionalAmount(values.shippingShare, saleCurrency);
  const shares = parseShares(values);
  if (!shippingShare.ok || shares === null || !areSharesValid(shares)) return 'invalidInput';

  const quote = calculateQuote({
    purchasePrice: price.value,
    conversion: {
      fromCurrency: purchaseCurrency,
      toCurrency: saleCurrency,
      exchangeRate: rate.value,
    },
    shippingShare: shippingShare.value ?? 0,
    ...shares,
  });
  return quote ? { ...quote, purchasePrice: price.value, purchaseCurrency } : 'tooLarge';
}
