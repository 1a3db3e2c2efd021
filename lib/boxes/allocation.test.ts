import fc from 'fast-check';

import { MAX_AMOUNT } from '../money/amount';
import { allocateShippingFee } from './allocation';

test.each([
  [3000, [10_000, 20_000, 30_000], [500, 1000, 1500]],
  [10_000, [5000, 5000, 5000], [3334, 3333, 3333]],
  [1000, [0, 0, 0], [334, 333, 333]],
  [1000, [100, 700, 700, 0], [66, 468, 466, 0]],
  [5, [1, 1, 1, 1, 1, 1, 2], [0, 0, 0, 0, 0, 0, 5]],
  [1000, [], []],
])('splits %d over %j as %j', (fee, values, expected) => {
  expect(allocateShippingFee(fee, values)).toEqual(expected);
});

test('shares are whole, not negative, and add up to the fee', () => {
  const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
  fc.assert(
    fc.property(amounts, fc.array(amounts, { minLength: 1, maxLength: 40 }), (fee, values) => {
      const shares = allocateShippingFee(fee, values);
      expect(shares.every((share) => Number.isInteger(share) && share >= 0)).toBe(true);
      expect(shares.reduce((sum, share) => sum + share)).toBe(fee);
    }),
    { seed: 1, numRuns: 300 },
  );
});
