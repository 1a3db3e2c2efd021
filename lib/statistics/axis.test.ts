import { buildAxisTicks, formatAxisTick } from './axis';

const UNITS = [
  { exponent: 3, suffix: 'k' },
  { exponent: 6, suffix: 'M' },
];

test.each([
  [[231_000], 'CNY', [0, 100_000, 200_000, 300_000]],
  [[10_000, -4000], 'CNY', [-5000, 0, 5000, 10_000]],
  [[0, -300], 'JPY', [-300, -200, -100, 0]],
  [[0], 'CNY', [0, 100]],
])('amounts %j in %s get the ticks %j', (amounts, currency, expected) => {
  expect(buildAxisTicks(amounts, currency)).toEqual(expected);
});

test.each([
  [0, 'CNY', '0'],
  [50_000, 'CNY', '500'],
  [150_000, 'CNY', '1.5k'],
  [-2_000_000, 'JPY', '−2M'],
])('the tick %i in %s reads %s', (amount, currency, expected) => {
  expect(formatAxisTick(amount, currency, UNITS)).toBe(expected);
});
