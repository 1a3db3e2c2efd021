/** Divides and rounds a half away from zero. `divisor` must be positive. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -divideHalfUp(-dividend, divisor);
  return (2n * dividend + divisor) / (2n * divisor);
}

export function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Writes `value` ÷ 10^`decimalCount` with exactly `decimalCount` decimals. */
export function formatFixedDecimal(value: bigint, decimalCount: number): string {
  if (value < 0n) return `-${formatFixedDecimal(-value, decimalCount)}`;
  const digits = value.toString().padStart(decimalCount + 1, '0');
  if (decimalCount === 0) return digits;
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Writes `value` ÷ 10^`decimalCount` without trailing zeros. */
export function formatTrimmedDecimal(value: bigint, decimalCount: number): string {
  const text = formatFixedDecimal(value, decimalCount);
  return decimalCount === 0 ? text : text.replace(/\.?0+$/, '');
}
