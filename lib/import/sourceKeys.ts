import type { LocalDate } from '../dates/localDate';
import { buildNameKey } from './text';

const PHONE_KEY_LENGTH = 8;

// These keys are stored in imported_records: changing their form would let old files import again.

export function buildOrderKey(number: string, date: LocalDate, customerName: string): string {
  // Saving a CSV file from a spreadsheet turns 0012 into 12.
  const numberKey = buildNameKey(number).replace(/^0+(?=\d+$)/, '');
  return [date, buildNameKey(customerName), numberKey].join('\n');
}

export function getDateAndCustomerKey(orderKey: string): string {
  return orderKey.split('\n', 2).join('\n');
}

/** Keeps the last digits only, so that separators, a country code and a lost zero do not matter. */
export function buildPhoneKey(phone: string | null): string {
  const digits = phone?.normalize('NFKC').replace(/\D/g, '') ?? '';
  return digits.replace(/^0+/, '').slice(-PHONE_KEY_LENGTH);
}

export function buildContactKey({ name, phone }: { name: string; phone: string | null }): string {
  return `${buildNameKey(name)}\n${buildPhoneKey(phone)}`;
}

export function splitContactKey(key: string): { nameKey: string; phoneKey: string } {
  const [nameKey = '', phoneKey = ''] = key.split('\n');
  return { nameKey, phoneKey };
}
