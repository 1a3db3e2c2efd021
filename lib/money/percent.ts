import { divideHalfUp, formatTrimmedDecimal } from './decimal';
import { normalizeNumberText, parseScaledDecimal } from './decimalText';
import type { ParseResult } from './parseResult';

/** 100% in basis points. */
export const BASIS_POINTS_PER_WHOLE = 10_000;

export function isValidPercent(basisPoints: number): boolean {
  return Number.isInteger(basisPoints) && basisPoints >= 0 && basisPoints <= BASIS_POINTS_PER_WHOLE;
}

/** Parses a percentage from 0 to 100, with at most 2 decimals, into basis points. */
export function parsePercent(text: string): ParseResult<number> {
  const result = parseScaledDecimal(normalizeNumberText(text).replace(/ ?%$/, ''), 2);
  if (!result.ok) return result;
  if (result.value > BigInt(BASIS_POINTS_PER_WHOLE)) return { ok: false, reason: 'tooLarge' };
  return { ok: true, value: Number(result.value) };
}

/** 1250 → "12.5". */
export function formatPercentInput(basisPoints: number): string {
  return formatTrimmedDecimal(BigInt(basisPoints), 2);
}

/** Rounds to a whole percentage: 3271 → "33%", −820 → "−8%". */
export function formatPercent(basisPoints: number): string {
  return `${divideHalfUp(BigInt(basisPoints), 100n)}%`.replace('-', '−');
}

/** Returns profit as basis points of `sale`, or null when `sale` is 0. */
export function calculateMargin(sale: number, cost: number): number | null {
  if (sale <= 0) return null;
  // Truncated, so that `formatPercent` rounds the exact ratio and not a rounded one.
  return Number(((BigInt(sale) - BigInt(cost)) * BigInt(BASIS_POINTS_PER_WHOLE)) / BigInt(sale));
}

/** Returns `amount` reduced by `basisPoints`, rounded half-up. */
export function subtractPercent(amount: number, basisPoints: number): number {
  const remainingBasisPoints = BigInt(BASIS_POINTS_PER_WHOLE - basisPoints);
  return Number(
    divideHalfUp(BigInt(amount) * remainingBasisPoints, BigInt(BASIS_POINTS_PER_WHOLE)),
  );
}
