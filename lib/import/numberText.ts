import { normalizeNumberText } from '../money/decimalText';

/** Null when the file shows neither mark, or both. */
export type DecimalMark = '.' | ',' | null;

const DECIMAL_COMMA = /\d,(?:\d{1,2}|\d{4,})(?![\d.,])|\.\d{3},\d|(?:^|[^\d.,])0,\d/;
const DECIMAL_POINT = /\d\.(?:\d{1,2}|\d{4,})(?![\d.,])|,\d{3}\.\d|(?:^|[^\d.,])0\.\d/;
const NUMBER = /\d(?:[\d.,' ]*\d)?/;
const SINGLE_MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d{1,14}))?e([+-]?\d{1,2})$/i;
const SIGNIFICANT_DIGITS = 15;

/** One unambiguous number, such as 25,00, tells what 1.980 and 2,550 mean in the same file. */
export function detectDecimalMark(texts: Iterable<string>): DecimalMark {
  let hasComma = false;
  let hasPoint = false;
  for (const text of texts) {
    hasComma ||= DECIMAL_COMMA.test(text);
    hasPoint ||= DECIMAL_POINT.test(text);
  }
  if (hasComma === hasPoint) return null;
  return hasComma ? ',' : '.';
}

function trimFraction(number: string): string {
  const [, integer = '', mark = '', fraction = ''] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  // A mark that also occurs earlier groups thousands.
  if (mark === '' || integer.includes(mark)) return number;
  if (/^\d+$/.test(integer) && integer.length + fraction.length > SIGNIFICANT_DIGITS) {
    // Other programs print binary noise, as in 2.5499999999999998.
    return String(Number(Number(`${integer}.${fraction}`).toPrecision(SIGNIFICANT_DIGITS)));
  }
  const digits = integer.replace(/[.,' ]/g, '');
  const isGroupedCorrectly =
    digits === integer || /^\d{1,3}([.,' ]\d{2,3})*[.,' ]\d{3}$/.test(integer);
  return isGroupedCorrectly ? `${digits}.${fraction}`.replace(/\.?0*$/, '') : number;
}

/**
 * Rewrites a cell so that the ledger's parsers can read it: it resolves 1,980 and 1.980 by the
 * file's decimal mark, and drops padding zeros such as those of 1100.00 yen. Currency marks stay.
 */
export function normalizeNumberCell(text: string, decimalMark: DecimalMark): string {
  const [, fraction, exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (exponent !== undefined) {
    // 2.83E-05 is a whole rate, but 1.38E+03 may be all that is left of 1384.50.
    const decimalCount = (fraction?.length ?? 0) - Number(exponent);
    if (decimalCount < 2 || decimalCount > SIGNIFICANT_DIGITS) return text;
    return trimFraction(Number(text.replace(',', '.')).toFixed(decimalCount));
  }
  return normalizeNumberText(text).replace(NUMBER, (number) => {
    const mark = SINGLE_MARK_BEFORE_THREE_DIGITS.exec(number)?.[1];
    if (mark === undefined || mark === decimalMark) return trimFraction(number);
    return decimalMark === null ? number : number.replace(mark, '');
  });
}
