import { CURRENCIES, getCurrency, type Currency } from './currencies';
import { normalizeNumberText, parseScaledDecimal } from './decimalText';
import type { ParseResult } from './parseResult';

/** The largest amount or order total, in minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;

const LOCAL_MARKS: Record<string, string[]> = {
  CNY: ['元', '块', 'RMB', 'CN¥'],
  HKD: ['元', '港币'],
  JPY: ['円'],
  KRW: ['원', '￦'],
  TWD: ['元', '台币'],
  USD: ['美金'],
  VND: ['Đ'],
};

// A sign, a currency mark, the number, and a currency mark.
const AMOUNT_PATTERN = /^(-?) ?([^\d.,-]*)(-?[\d.,](?:[\d.,' ]*[\d.,])?)([^\d.,]*)$/;
const MAX_TEXT_LENGTH = 100;

export function isValidAmount(amount: number): boolean {
  return Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT;
}

/** Parses a typed, non-negative amount into minor units of `currency`. Nothing is rounded. */
export function parseAmount(text: string, currency: string): ParseResult<number> {
  const details = getCurrency(currency);
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { ok: false, reason: 'empty' };
  const match = normalizedText.length <= MAX_TEXT_LENGTH && AMOUNT_PATTERN.exec(normalizedText);
  if (!match) return { ok: false, reason: 'invalid' };

  const [, sign = '', prefix = '', numberText = '', suffix = ''] = match;
  const foreignMark = [prefix, suffix]
    .map((mark) => mark.trim().toUpperCase())
    .find((mark) => mark !== '' && !isMarkOfCurrency(mark, details));
  if (foreignMark !== undefined) {
    const isKnownMark = CURRENCIES.some((other) => isMarkOfCurrency(foreignMark, other));
    return { ok: false, reason: isKnownMark ? 'wrongCurrency' : 'invalid' };
  }

  const result = parseScaledDecimal(sign + numberText, details.exponent);
  if (!result.ok) return result;
  if (result.value > BigInt(MAX_AMOUNT)) return { ok: false, reason: 'tooLarge' };
  return { ok: true, value: Number(result.value) };
}

/** Like `parseAmount`, but a blank text is the valid value null. */
export function parseOptionalAmount(text: string, currency: string): ParseResult<number | null> {
  return text.trim() === '' ? { ok: true, value: null } : parseAmount(text, currency);
}

function isMarkOfCurrency(mark: string, { code, symbol, names }: Currency): boolean {
  const bareSymbol = symbol.replace(/[A-Za-z]/g, '');
  const marks = [code, symbol.toUpperCase(), bareSymbol, names['zh-Hans']];
  return marks.includes(mark) || (LOCAL_MARKS[code]?.includes(mark) ?? false);
}
