import { detectDecimalMark, normalizeNumberCell } from './numberText';

test.each([
  [['25,00', '1.980'], ','],
  [['1.234,567'], ','],
  [['0,048'], ','],
  [['¥72.5', '1,980'], '.'],
  [['1,980', '1.980', '1,234,567', '80'], null],
  [['25,00', '25.00'], null],
])('the decimal mark of %j is %j', (texts, expected) => {
  expect(detectDecimalMark(texts)).toBe(expected);
});

test.each([
  ['1.980', ',', '1980'],
  ['2,550', ',', '2.55'],
  ['1,980', '.', '1980'],
  ['2.550', '.', '2.55'],
  ['1.000', null, '1.000'],
  ['1100.00', null, '1100'],
  ['0.00', null, '0'],
  ['1 234,50 €', null, '1234.5 €'],
  ['1,000,000', '.', '1,000,000'],
  ['2.5499999999999998', '.', '2.55'],
  ['12,34.50', '.', '12,34.50'],
  ['14.03.2026', ',', '14.03.2026'],
  ['2.83E-05', null, '0.0000283'],
  ['8.050E+01', null, '80.5'],
  ['1.38E+03', null, '1.38E+03'],
  ['.50', '.', '.50'],
  ['.500', ',', '.500'],
])('%s with the decimal mark %j becomes %s', (text, decimalMark, expected) => {
  expect(normalizeNumberCell(text, decimalMark)).toBe(expected);
});
