import { convertAmount, type Conversion } from '../money/conversion';
import { getCurrency } from '../money/currencies';
import {
  formatRateInput,
  parseRate,
  RATE_DECIMAL_COUNT,
  RATE_SCALE,
  scaleRate,
  type RateEntryMode,
} from '../money/rate';
import { findDefaultRate, type CurrencyPair, type DefaultRate } from './rates';

/** A rate as the seller types it. */
export interface RateEntry {
  text: string;
  mode: RateEntryMode;
}

const MIN_EXAMPLE_UNIT_COUNT = 100n;
const MAX_EXAMPLE_UNIT_COUNT = 1_000_000n;
const MIN_EXAMPLE_RESULT = 10n * RATE_SCALE;

/** A rate that was typed inverted is stored with all its decimals, so it is shown inverted again. */
export function buildRateEntry(exchangeRate: string | null): RateEntry {
  if (exchangeRate === null) return { text: '', mode: 'perUnit' };
  const text = formatRateInput(exchangeRate);
  const invertedText = formatRateInput(exchangeRate, 'inverted');
  const decimalCount = text.split('.')[1]?.length ?? 0;
  return decimalCount >= RATE_DECIMAL_COUNT - 1 && invertedText.length < text.length
    ? { text: invertedText, mode: 'inverted' }
    : { text, mode: 'perUnit' };
}

/** Rewrites a valid entry as the same rate in `mode`. Any other text is kept as typed. */
export function changeRateEntryMode(entry: RateEntry, mode: RateEntryMode): RateEntry {
  const result = parseRate(entry.text, entry.mode);
  return { text: result.ok ? formatRateInput(result.value, mode) : entry.text, mode };
}

/** Converts a round amount that is about the size of a purchase. Both results are minor units. */
export function buildRateExample(conversion: Conversion): {
  amount: number;
  convertedAmount: number;
} {
  const scaledRate = scaleRate(conversion.exchangeRate);
  let unitCount = MIN_EXAMPLE_UNIT_COUNT;
  while (unitCount < MAX_EXAMPLE_UNIT_COUNT && unitCount * scaledRate < MIN_EXAMPLE_RESULT)
    unitCount *= 10n;
  const amount = Number(unitCount) * 10 ** getCurrency(conversion.fromCurrency).exponent;
  return { amount, convertedAmount: convertAmount(amount, conversion) };
}

/** Starts from the stored rate of `pair`, or else from the stored rate of the opposite direction. */
export function suggestRateEntry(
  rates: readonly DefaultRate[],
  { purchaseCurrency, saleCurrency }: CurrencyPair,
): RateEntry {
  const exchangeRate = findDefaultRate(rates, purchaseCurrency, saleCurrency);
  const oppositeRate = findDefaultRate(rates, saleCurrency, purchaseCurrency);
  return exchangeRate === null && oppositeRate !== null
    ? { text: oppositeRate, mode: 'inverted' }
    : buildRateEntry(exchangeRate);
}
