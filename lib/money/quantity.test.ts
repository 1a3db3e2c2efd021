import { parseQuantity } from './quantity';

test.each([
  ['１２', { ok: true, value: 12 }],
  ['9,999', { ok: true, value: 9999 }],
  ['0', { ok: false, reason: 'tooSmall' }],
  ['10000', { ok: false, reason: 'tooLarge' }],
  ['1.5', { ok: false, reason: 'tooManyDecimals' }],
  ['-1', { ok: false, reason: 'negative' }],
])('parses the quantity %j', (text, expected) => {
  expect(parseQuantity(text)).toEqual(expected);
});
