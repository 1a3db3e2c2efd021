import { getCurrency } from './currencies';
import { divideHalfUp, getPowerOfTen } from './decimal';
import { RATE_SCALE, scaleRate } from './rate';

export interface Conversion {
  fromCurrency: string;
  toCurrency: string;
  /** Major units of `toCurrency` per major unit of `fromCurrency`. Ignored if they are equal. */
  exchangeRate: string;
}

/** Converts minor units, rounding half-up once. Callers check the result against `MAX_AMOUNT`. */
export function convertAmount(
  amount: number,
  { fromCurrency, toCurrency, exchangeRate }: Conversion,
): number {
  if (fromCurrency === toCurrency) return amount;
  const dividend =
    BigInt(amount) * scaleRate(exchangeRate) * getPowerOfTen(getCurrency(toCurrency).exponent);
  const divisor = RATE_SCALE * getPowerOfTen(getCurrency(fromCurrency).exponent);
  return Number(divideHalfUp(dividend, divisor));
}

/** Like `convertAmount`, but returns null when the conversion needs a rate and there is none. */
export function tryConvertAmount(
  amount: number,
  conversion: Omit<Conversion, 'exchangeRate'> & { exchangeRate: string | null },
): number | null {
  const { fromCurrency, toCurrency, exchangeRate } = conversion;
  if (amount === 0 || fromCurrency === toCurrency) return amount;
  if (exchangeRate === null) return null;
  return convertAmount(amount, { fromCurrency, toCurrency, exchangeRate });
}
