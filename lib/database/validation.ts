import { isLocalDate } from '../dates/localDate';
import { isValidAmount } from '../money/amount';
import { isCurrencyCode } from '../money/currencies';
import { isValidRate } from '../money/rate';
import { LedgerError } from './ledgerError';

/** Maximum lengths in characters, shared by the forms and the repositories. */
export const TEXT_LIMITS = {
  name: 200,
  initials: 200,
  variant: 100,
  phone: 50,
  address: 500,
  note: 2000,
  trackingNumber: 100,
  statusLabel: 12,
} as const;

/** Counts code points, so that an emoji or a rare Han character is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text`, and maps a blank value to null. */
export function cleanOptionalText(
  text: string | null,
  field: string,
  maxLength: number,
): string | null {
  const trimmedText = text?.trim() ?? '';
  if (trimmedText.length > maxLength && countCharacters(trimmedText) > maxLength) {
    throw new LedgerError('textTooLong', `${field} is longer than ${maxLength} characters`);
  }
  return trimmedText === '' ? null : trimmedText;
}

export function cleanRequiredText(text: string, field: string, maxLength: number): string {
  const cleanedText = cleanOptionalText(text, field, maxLength);
  if (cleanedText === null) throw new LedgerError('nameRequired', `${field} is blank`);
  return cleanedText;
}

/** Accepts null, which stands for an empty price. */
export function assertAmount(amount: number | null, field: string): void {
  if (amount !== null && !isValidAmount(amount)) {
    throw new LedgerError('invalidAmount', `${field} ${amount} is not an integer from 0 to 10^12`);
  }
}

export function assertCurrency(currency: string): void {
  if (!isCurrencyCode(currency)) {
    throw new LedgerError('invalidCurrency', `currency "${currency}" is not an ISO 4217 code`);
  }
}

export function assertRate(exchangeRate: string | null): void {
  if (exchangeRate !== null && !isValidRate(exchangeRate)) {
    throw new LedgerError('invalidRate', `exchangeRate "${exchangeRate}" is not in (0, 10000]`);
  }
}

export function assertDate(date: string, field: string): void {
  if (!isLocalDate(date)) {
    throw new LedgerError('invalidDate', `${field} "${date}" is not a YYYY-MM-DD date`);
  }
}
