import { addDays, isLocalDate, type LocalDate } from '../dates/localDate';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date that the file can mean in several ways, with the reading under each possible order. */
export interface DateAmbiguity {
  text: string;
  readings: { order: DateOrder; date: LocalDate | null }[];
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
/** Excel stores a date as the number of days since this one. */
const SERIAL_EPOCH = '1899-12-30';

const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b|\(?(?:星期|周|週)[一二三四五六日天]\)?/;
const TIME_OF_DAY = /(?:t|[\s,]+(?:at\s+)?|日\s*)(?:[上下]午\s*)?\d{1,2}[:时時]\d{2}.*$/;
const SEPARATORS = /[\s,./\-–年月日号號]+/;

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  if (!/^(\d{2}|\d{4}) \d{1,2} \d{1,2}$/.test(`${yearText} ${monthText} ${dayText}`)) return null;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return isLocalDate(date) ? date : null;
}

function parseMonthName(word: string): string | null {
  const monthIndex = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
  return monthIndex < 0 ? null : String(monthIndex + 1);
}

function parseSerialDate(text: string): LocalDate | null {
  const date = addDays(SERIAL_EPOCH, Math.floor(Number(text)));
  return buildDate(date.slice(0, 4), date.slice(5, 7), date.slice(8, 10));
}

/**
 * Returns the written day, or null. A time of day and its zone are dropped, so an
 * order never moves to another day. `order` matters only where the spelling leaves it open.
 */
export function parseDate(source: string, order: DateOrder): LocalDate | null {
  const text = source.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  if (/^\d{5}(\.\d+)?$/.test(text)) return parseSerialDate(text);
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = text
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, '$1')
    .replace(/^(\d+)([a-z]+)(\d+)$/, '$1 $2 $3')
    .split(SEPARATORS)
    .filter(Boolean);
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;

  const leadingMonth = parseMonthName(first);
  if (leadingMonth) return buildDate(third, leadingMonth, second);
  const middleMonth = parseMonthName(second);
  if (first.length === 4 || text.includes('年'))
    return buildDate(first, middleMonth ?? second, third);
  if (middleMonth) return buildDate(third, middleMonth, first);

  if (order === 'ymd') return buildDate(first, second, third);
  return order === 'dmy' ? buildDate(third, second, first) : buildDate(third, first, second);
}

/**
 * Infers the one order that reads every date in a column. Where several do and disagree, or none
 * does, it returns an example for the seller to decide on.
 */
export function inferDateOrder(texts: Iterable<string>): {
  order: DateOrder;
  ambiguity: DateAmbiguity | null;
} {
  const samples = [...texts]
    .map((text) => ({
      text,
      readings: DATE_ORDERS.map((order) => ({ order, date: parseDate(text, order) })),
    }))
    .filter(({ readings }) => readings.some(({ date }) => date !== readings[0]?.date));
  const validCounts = DATE_ORDERS.map(
    (_, index) => samples.filter(({ readings }) => readings[index]?.date).length,
  );
  const completeOrders = DATE_ORDERS.filter((_, index) => validCounts[index] === samples.length);
  const possibleOrders =
    completeOrders.length > 0
      ? completeOrders
      : DATE_ORDERS.filter((_, index) => validCounts[index]);

  const disputed = samples
    .map(({ text, readings }) => ({
      text,
      readings: readings.filter(({ order }) => possibleOrders.includes(order)),
    }))
    .filter(({ readings }) => readings.some(({ date }) => date !== readings[0]?.date));
  const ambiguity =
    disputed.find(({ readings }) => readings.every(({ date }) => date)) ?? disputed[0];
  return { order: possibleOrders[0] ?? 'dmy', ambiguity: ambiguity ?? null };
}
