import fc from 'fast-check';

import { MAX_AMOUNT, parseAmount, parseOptionalAmount } from './amount';
import { CURRENCIES } from './currencies';
import { formatAmountInput, formatMoney } from './format';

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
const currencyCodes = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

describe('parseAmount', () => {
  test.each([
    ['14,99', 'CNY', 1499],
    ['14.99', 'CNY', 1499],
    ['¥14.99', 'CNY', 1499],
    ['￥１４．９９', 'CNY', 1499],
    ['14。99元', 'CNY', 1499],
    [' RMB 14.9 ', 'CNY', 1490],
    ['.5', 'CNY', 50],
    ['5.', 'CNY', 500],
    ['0', 'CNY', 0],
    ['1,980', 'JPY', 1980],
    ['¥1,980', 'JPY', 1980],
    ['1,980', 'CNY', 198_000],
    ['1,234.56', 'USD', 123_456],
    ['1.234,56 €', 'EUR', 123_456],
    ['1\u202f234,56', 'EUR', 123_456],
    ["1'234.50", 'CHF', 123_450],
    ['1,23,456.00', 'INR', 12_345_600],
    ['1.250.000', 'VND', 1_250_000],
    ['0,125', 'KWD', 125],
    ['1.250', 'KWD', 1250],
    ['10000000000.00', 'CNY', MAX_AMOUNT],
  ])('reads %j in %s as %d', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'CNY', 'empty'],
    ['1.005', 'CNY', 'tooManyDecimals'],
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['0,125', 'CNY', 'tooManyDecimals'],
    ['1,250', 'KWD', 'ambiguous'],
    ['1234,567', 'CNY', 'ambiguous'],
    ['-5', 'CNY', 'negative'],
    ['−¥5', 'CNY', 'negative'],
    ['¥-5', 'CNY', 'negative'],
    ['5-', 'CNY', 'invalid'],
    ['(5)', 'CNY', 'invalid'],
    ['1e3', 'CNY', 'invalid'],
    ['1.2万', 'CNY', 'invalid'],
    ['12 34', 'CNY', 'invalid'],
    ['1.2.3', 'CNY', 'invalid'],
    ['1,23.45', 'CNY', 'invalid'],
    ['.', 'CNY', 'invalid'],
    ['$14.99', 'CNY', 'wrongCurrency'],
    ['JP¥100', 'CNY', 'wrongCurrency'],
    ['10000000000.01', 'CNY', 'tooLarge'],
  ])('refuses %j in %s as %s', (text, currency, reason) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, reason });
  });

  test('reads back both formats of any amount in any currency', () => {
    fc.assert(
      fc.property(amounts, currencyCodes, (amount, currency) => {
        const expected = { ok: true, value: amount };
        expect(parseAmount(formatAmountInput(amount, currency), currency)).toEqual(expected);
        expect(parseAmount(formatMoney(amount, currency), currency)).toEqual(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('returns a reason or an integer in range for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0019.,' -¥e") });
    fc.assert(
      fc.property(texts, currencyCodes, (text, currency) => {
        const result = parseAmount(text, currency);
        return (
          !result.ok ||
          (Number.isInteger(result.value) && result.value >= 0 && result.value <= MAX_AMOUNT)
        );
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

test('parseOptionalAmount tells an empty price from 0', () => {
  expect(parseOptionalAmount(' ', 'CNY')).toEqual({ ok: true, value: null });
  expect(parseOptionalAmount('0', 'CNY')).toEqual({ ok: true, value: 0 });
});
