/**
 * Splits `shippingFee` in proportion to `orderValues`, which are earliest first. Shares are rounded
 * down, and the remainder goes to the largest order, the earliest on a tie. If every value is 0,
 * the orders weigh the same.
 */
export function allocateShippingFee(shippingFee: number, orderValues: readonly number[]): number[] {
  const largestValue = orderValues.reduce((largest, value) => Math.max(largest, value), 0);
  const weights = orderValues.map((value) => (largestValue === 0 ? 1n : BigInt(value)));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0n);
  const shares = weights.map((weight) => Number((BigInt(shippingFee) * weight) / totalWeight));
  const remainder = shippingFee - shares.reduce((sum, share) => sum + share, 0);
  const largestIndex = orderValues.indexOf(largestValue);
  return shares.map((share, index) => (index === largestIndex ? share + remainder : share));
}
