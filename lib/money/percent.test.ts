import { calculateMargin, formatPercent, parsePercent, subtractPercent } from './percent';

test.each([
  ['0.6', { ok: true, value: 60 }],
  ['12,5 ％', { ok: true, value: 1250 }],
  ['100', { ok: true, value: 10_000 }],
  ['100.01', { ok: false, reason: 'tooLarge' }],
  ['0.125', { ok: false, reason: 'tooManyDecimals' }],
])('parses the percentage %j', (text, expected) => {
  expect(parsePercent(text)).toEqual(expected);
});

test('a margin is rounded once', () => {
  expect(formatPercent(calculateMargin(100_000, 67_504) ?? 0)).toBe('32%');
});

test('a loss has a negative margin', () => {
  expect(formatPercent(calculateMargin(16_000, 16_800) ?? 0)).toBe('−5%');
});

test('a sale of 0 has no margin', () => {
  expect(calculateMargin(0, 100)).toBeNull();
});

test('a reduced price rounds half-up', () => {
  expect(subtractPercent(1010, 500)).toBe(960);
});
