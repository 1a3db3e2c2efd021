import fc from 'fast-check';

import { formatTrimmedDecimal } from './decimal';
import { formatRateInput, isRateFarFromLast, parseRate } from './rate';

test.each([
  ['0,048', 'perUnit', '0.048'],
  ['0.005234', 'perUnit', '0.005234'],
  ['７．２０', 'perUnit', '7.2'],
  ['10000', 'perUnit', '10000'],
  ['4.8', 'perHundred', '0.048'],
  ['20', 'inverted', '0.05'],
  ['20.8', 'inverted', '0.04807692'],
  ['25400', 'inverted', '0.00003937'],
] as const)('reads %j typed %s as %s', (text, mode, expected) => {
  expect(parseRate(text, mode)).toEqual({ ok: true, value: expected });
});

test.each([
  ['1,350', 'perUnit', 'ambiguous'],
  ['0', 'perUnit', 'tooSmall'],
  ['0', 'inverted', 'tooSmall'],
  ['10000.01', 'perUnit', 'tooLarge'],
  ['0.000000001', 'perUnit', 'tooManyDecimals'],
  ['4.1234567', 'perHundred', 'tooManyDecimals'],
  ['0.00001', 'inverted', 'tooSmall'],
  ['999999999', 'inverted', 'tooLarge'],
] as const)('refuses %j typed %s as %s', (text, mode, reason) => {
  expect(parseRate(text, mode)).toEqual({ ok: false, reason });
});

test('an inverted rate is shown as it was typed', () => {
  expect(formatRateInput('0.04807692', 'inverted')).toBe('20.8');
});

test('a rate of at most 1 survives being shown and typed again in every mode', () => {
  const modes = fc.constantFrom('perUnit', 'perHundred', 'inverted');
  fc.assert(
    fc.property(fc.bigInt({ min: 1n, max: 10n ** 8n }), modes, (scaledRate, mode) => {
      const rate = formatTrimmedDecimal(scaledRate, 8);
      expect(parseRate(formatRateInput(rate, mode), mode)).toEqual({ ok: true, value: rate });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['0.48', true],
  ['0.0048', true],
  ['0.06', true],
  ['0.051', false],
])('%s is far from 0.048: %s', (rate, expected) => {
  expect(isRateFarFromLast(rate, '0.048')).toBe(expected);
});
