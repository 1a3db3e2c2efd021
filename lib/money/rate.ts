import { divideHalfUp, formatTrimmedDecimal, getPowerOfTen } from './decimal';
import { normalizeNumberText, parseScaledDecimal } from './decimalText';
import type { ParseResult } from './parseResult';

/**
 * How a rate is typed, for JPY purchases sold in CNY:
 * `perUnit` 1 JPY = 0.048 CNY, `perHundred` 100 JPY = 4.8 CNY, `inverted` 1 CNY = 20.83 JPY.
 */
export type RateEntryMode = 'perUnit' | 'perHundred' | 'inverted';

export const RATE_DECIMAL_COUNT = 8;
const MAX_RATE = 10_000;
export const RATE_SCALE = getPowerOfTen(RATE_DECIMAL_COUNT);

const MAX_SCALED_RATE = BigInt(MAX_RATE) * RATE_SCALE;
const RATE_PATTERN = /^(\d{1,5})(?:\.(\d{1,8}))?$/;
const FAR_RATE_PERCENT = 20n;

function tryScaleRate(exchangeRate: string): bigint | null {
  const match = RATE_PATTERN.exec(exchangeRate);
  if (!match) return null;
  const scaledRate = BigInt(`${match[1]}${(match[2] ?? '').padEnd(RATE_DECIMAL_COUNT, '0')}`);
  return scaledRate > 0n && scaledRate <= MAX_SCALED_RATE ? scaledRate : null;
}

export function isValidRate(exchangeRate: string): boolean {
  return tryScaleRate(exchangeRate) !== null;
}

/** Returns `exchangeRate` × `RATE_SCALE`. */
export function scaleRate(exchangeRate: string): bigint {
  const scaledRate = tryScaleRate(exchangeRate);
  if (scaledRate === null) {
    throw new RangeError(`exchangeRate "${exchangeRate}" is not a decimal in (0, ${MAX_RATE}]`);
  }
  return scaledRate;
}

function invertScaledRate(scaledRate: bigint): bigint {
  return divideHalfUp(RATE_SCALE * RATE_SCALE, scaledRate);
}

/** Parses a typed rate into the per-unit decimal string that the ledger stores. */
export function parseRate(text: string, mode: RateEntryMode = 'perUnit'): ParseResult<string> {
  // Reading a per-100 rate with 2 decimals fewer divides it by 100.
  const decimalCount = mode === 'perHundred' ? RATE_DECIMAL_COUNT - 2 : RATE_DECIMAL_COUNT;
  const result = parseScaledDecimal(normalizeNumberText(text), decimalCount);
  if (!result.ok) return result;
  if (result.value === 0n) return { ok: false, reason: 'tooSmall' };

  const isInverted = mode === 'inverted';
  const scaledRate = isInverted ? invertScaledRate(result.value) : result.value;
  if (scaledRate === 0n) return { ok: false, reason: 'tooLarge' };
  if (scaledRate > MAX_SCALED_RATE) {
    return { ok: false, reason: isInverted ? 'tooSmall' : 'tooLarge' };
  }
  return { ok: true, value: formatTrimmedDecimal(scaledRate, RATE_DECIMAL_COUNT) };
}

/** Writes a stored rate in `mode`. An inverted rate is the shortest text that parses back to it. */
export function formatRateInput(exchangeRate: string, mode: RateEntryMode = 'perUnit'): string {
  const scaledRate = scaleRate(exchangeRate);
  if (mode === 'perUnit') return formatTrimmedDecimal(scaledRate, RATE_DECIMAL_COUNT);
  if (mode === 'perHundred') return formatTrimmedDecimal(scaledRate, RATE_DECIMAL_COUNT - 2);

  for (let decimalCount = 0; decimalCount < RATE_DECIMAL_COUNT; decimalCount += 1) {
    const inverse = divideHalfUp(RATE_SCALE * getPowerOfTen(decimalCount), scaledRate);
    const scaledInverse = inverse * getPowerOfTen(RATE_DECIMAL_COUNT - decimalCount);
    if (inverse > 0n && invertScaledRate(scaledInverse) === scaledRate) {
      return formatTrimmedDecimal(inverse, decimalCount);
    }
  }
  return formatTrimmedDecimal(invertScaledRate(scaledRate), RATE_DECIMAL_COUNT);
}

/** True when `exchangeRate` differs from `lastRate` by more than 20%, which suggests a typo. */
export function isRateFarFromLast(exchangeRate: string, lastRate: string): boolean {
  const scaledLastRate = scaleRate(lastRate);
  const difference = scaleRate(exchangeRate) - scaledLastRate;
  return (difference < 0n ? -difference : difference) * 100n > scaledLastRate * FAR_RATE_PERCENT;
}
