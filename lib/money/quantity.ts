import { normalizeNumberText, parseScaledDecimal } from './decimalText';
import type { ParseResult } from './parseResult';

export const MAX_QUANTITY = 9999;

export function isValidQuantity(quantity: number): boolean {
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY;
}

export function parseQuantity(text: string): ParseResult<number> {
  const result = parseScaledDecimal(normalizeNumberText(text), 0);
  if (!result.ok) return result;
  if (result.value < 1n) return { ok: false, reason: 'tooSmall' };
  if (result.value > BigInt(MAX_QUANTITY)) return { ok: false, reason: 'tooLarge' };
  return { ok: true, value: Number(result.value) };
}
