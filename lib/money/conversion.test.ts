import fc from 'fast-check';

import { convertAmount, tryConvertAmount } from './conversion';
import { formatTrimmedDecimal } from './decimal';

test.each([
  [1000, 'USD', 'CNY', '7.2', 7200],
  [1000, 'JPY', 'CNY', '0.048', 4800],
  [170, 'JPY', 'CNY', '0.0475', 808],
  [510, 'USD', 'CNY', '7.15', 3647],
  [1_000_000, 'KRW', 'CNY', '0.005234', 523_400],
  [10_000_000, 'VND', 'CNY', '0.000283', 283_000],
  [1999, 'USD', 'JPY', '151.25', 3023],
  [1250, 'KWD', 'CNY', '23.4567', 2932],
  [999_999_999_999, 'USD', 'EUR', '0.99999999', 999_999_989_999],
  [1234, 'CNY', 'CNY', '7.2', 1234],
])(
  'converts %d %s to %s at %s as %d',
  (amount, fromCurrency, toCurrency, exchangeRate, expected) => {
    expect(convertAmount(amount, { fromCurrency, toCurrency, exchangeRate })).toBe(expected);
  },
);

test('is within half a minor unit of the exact product, and rounds a half up', () => {
  const scaledRates = fc.bigInt({ min: 1n, max: 10n ** 12n });
  fc.assert(
    fc.property(fc.nat(1e9), scaledRates, (amount, scaledRate) => {
      const exchangeRate = formatTrimmedDecimal(scaledRate, 8);
      const actual = convertAmount(amount, {
        fromCurrency: 'JPY',
        toCurrency: 'CNY',
        exchangeRate,
      });
      const error = BigInt(actual) * 10n ** 8n - BigInt(amount) * scaledRate * 100n;
      return error > -50_000_000n && error <= 50_000_000n;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['0', '-1', '1e3', '0,048', '10000.1', '0.000000001'])(
  'throws on the rate %j',
  (exchangeRate) => {
    expect(() =>
      convertAmount(1, { fromCurrency: 'JPY', toCurrency: 'CNY', exchangeRate }),
    ).toThrow(RangeError);
  },
);

test('a missing rate is never taken as 1', () => {
  expect(
    tryConvertAmount(100, { fromCurrency: 'USD', toCurrency: 'CNY', exchangeRate: null }),
  ).toBeNull();
});
