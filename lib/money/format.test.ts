import { CURRENCIES } from './currencies';
import { formatMoney } from './format';

test.each([
  [164_800, 'CNY', '¥1,648.00'],
  [3200, 'JPY', 'JP¥3,200'],
  [-800, 'CNY', '−¥8.00'],
  [5, 'USD', 'US$0.05'],
  [1_234_567, 'KWD', 'KWD\u00a01,234.567'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('a signed amount has a plus only above 0', () => {
  expect([1, 0, -1].map((amount) => formatMoney(amount, 'CNY', { signed: true }))).toEqual([
    '+¥0.01',
    '¥0.00',
    '−¥0.01',
  ]);
});

test('no two currencies share a symbol', () => {
  expect(new Set(CURRENCIES.map(({ symbol }) => symbol)).size).toBe(CURRENCIES.length);
});
