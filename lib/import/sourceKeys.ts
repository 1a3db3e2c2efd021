import type { LocalDate } from '../dates/localDate';
import { buildNameKey } from './text';

// These keys are stored in imported_records: changing their form would let old files import again.

export function buildOrderKey(number: string, date: LocalDate, customerName: string): string {
  return [date, buildNameKey(customerName), buildNameKey(number)].join('\n');
}

/** Keeps the digits only, so that "138 0013 8000" and "138-0013-8000" are equal. */
export function buildPhoneKey(phone: string | null): string {
  return phone?.normalize('NFKC').replace(/\D/g, '') ?? '';
}

export function buildContactKey({ name, phone }: { name: string; phone: string | null }): string {
  return `${buildNameKey(name)}\n${buildPhoneKey(phone)}`;
}

export function splitContactKey(key: string): { nameKey: string; phoneKey: string } {
  const [nameKey = '', phoneKey = ''] = key.split('\n');
  return { nameKey, phoneKey };
}
