import type { ParseResult } from './parseResult';

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

const MAX_TEXT_LENGTH = 40;
const FULL_WIDTH_OFFSET = 0xfee0;
const UNGROUPED_INTEGER = /^\d*$/;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([ ,.'])\d{3}(\1\d{3})*$/;
const LAKH_GROUPING = /^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Maps the characters that Chinese, Japanese and European keyboards produce to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/。/g, '.')
    .replace(/￥/g, '¥')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Parses a non-negative number with either decimal mark and optional grouping, and returns it
 * multiplied by 10^`decimalCount`. `text` must be normalized.
 */
export function parseScaledDecimal(text: string, decimalCount: number): ParseResult<bigint> {
  if (text === '') return { ok: false, reason: 'empty' };
  if (/^- ?[\d.,]/.test(text)) return { ok: false, reason: 'negative' };
  if (!/^[\d.,' ]+$/.test(text) || !/\d/.test(text)) return { ok: false, reason: 'invalid' };
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, reason: 'tooLarge' };

  const digits = splitDigits(text, decimalCount);
  if (!digits.ok) return digits;
  const { integerDigits, fractionDigits } = digits.value;
  if (fractionDigits.length > decimalCount) return { ok: false, reason: 'tooManyDecimals' };
  return {
    ok: true,
    value: BigInt(`0${integerDigits}${fractionDigits.padEnd(decimalCount, '0')}`),
  };
}

function splitDigits(text: string, decimalCount: number): ParseResult<DecimalDigits> {
  if (/^[1-9]\d*,\d{3}$/.test(text)) {
    // "1,980" is grouping, unless three decimals are possible or the first group is too long.
    if (decimalCount >= 3 || !THOUSANDS_GROUPING.test(text)) {
      return { ok: false, reason: 'ambiguous' };
    }
    return { ok: true, value: { integerDigits: text.replace(',', ''), fractionDigits: '' } };
  }

  // The last comma or full stop is the decimal mark, unless the same character occurs earlier.
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const hasDecimalMark = markIndex >= 0 && text.indexOf(text.charAt(markIndex)) === markIndex;
  const integerText = hasDecimalMark ? text.slice(0, markIndex) : text;
  const fractionDigits = hasDecimalMark ? text.slice(markIndex + 1) : '';
  const isWellFormed =
    UNGROUPED_INTEGER.test(fractionDigits) &&
    [UNGROUPED_INTEGER, THOUSANDS_GROUPING, LAKH_GROUPING].some((form) => form.test(integerText));
  if (!isWellFormed) return { ok: false, reason: 'invalid' };
  return { ok: true, value: { integerDigits: integerText.replace(/\D/g, ''), fractionDigits } };
}
