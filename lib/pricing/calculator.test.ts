import fc from 'fast-check';

import { MAX_AMOUNT } from '../money/amount';
import { calculateQuote, calculateSuggestedPrice } from './calculator';

const YUAN = { fromCurrency: 'CNY', toCurrency: 'CNY', exchangeRate: '1' };
const NO_SHARES = { feeBasisPoints: 0, marginBasisPoints: 0 };

test.each([
  [10_000, 0, 3000, 14_286],
  [7700, 60, 2500, 10_349],
  [2, 0, 2000, 3],
  [0, 60, 2500, 0],
  [100, 4999, 5000, 1_000_000],
])(
  'a landed cost of %i with fee %i and margin %i is priced at %i',
  (landedCost, feeBasisPoints, marginBasisPoints, expected) => {
    expect(calculateSuggestedPrice(landedCost, { feeBasisPoints, marginBasisPoints })).toBe(
      expected,
    );
  },
);

test.each([
  [5000, 5000],
  [0, 10_001],
  [-1, 0],
])('fee %i with margin %i is refused', (feeBasisPoints, marginBasisPoints) => {
  expect(() => calculateSuggestedPrice(100, { feeBasisPoints, marginBasisPoints })).toThrow(
    RangeError,
  );
});

test('the shipping share is added after conversion', () => {
  const conversion = { fromCurrency: 'JPY', toCurrency: 'CNY', exchangeRate: '0.048' };
  expect(
    calculateQuote({
      purchasePrice: 1500,
      conversion,
      shippingShare: 500,
      feeBasisPoints: 60,
      marginBasisPoints: 2500,
    }),
  ).toEqual({ landedCost: 7700, suggestedPrice: 10_349, fee: 62, profit: 2587 });
});

test('a price above the largest amount gives no quote', () => {
  expect(
    calculateQuote({ ...NO_SHARES, purchasePrice: MAX_AMOUNT, conversion: YUAN, shippingShare: 1 }),
  ).toBeNull();
});

test('the profit is within one minor unit of the target margin', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      fc.nat(4999),
      fc.nat(5000),
      (purchasePrice, feeBasisPoints, marginBasisPoints) => {
        const quote = calculateQuote({
          purchasePrice,
          conversion: YUAN,
          shippingShare: 0,
          feeBasisPoints,
          marginBasisPoints,
        });
        expect(
          Math.abs(quote.profit - (quote.suggestedPrice * marginBasisPoints) / 10_000),
        ).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1 },
  );
});
