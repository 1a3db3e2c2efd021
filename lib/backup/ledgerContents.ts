import type { SqlExecutor } from '../database/connection';
import { getRequiredRow } from '../database/statements';
import { readSourceTables } from './tableColumns';

export type RecordCounts = Record<'orders' | 'products' | 'contacts' | 'boxes', number>;

const PHOTO_COLUMN_SUFFIX = 'photo_key';
const MEDIA_KEY_PATTERN = /^[\w-]{1,64}\.(jpg|jpeg|png|webp)$/;

/** Whether `key` is both a plain file name and a key that the server accepts. */
export function isMediaKey(key: string): boolean {
  return MEDIA_KEY_PATTERN.test(key);
}

/** Deleted orders are in a snapshot but not in its counts, which match what the seller sees. */
export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return getRequiredRow<RecordCounts>(
    executor,
    `SELECT (SELECT ifnull(sum(order_count), 0) FROM currency_totals) AS orders,
       (SELECT count(*) FROM products) AS products,
       (SELECT count(*) FROM contacts) AS contacts,
       (SELECT count(*) FROM boxes) AS boxes`,
  );
}

export function isLedgerEmpty(recordCounts: RecordCounts): boolean {
  return Object.values(recordCounts).every((count) => count === 0);
}

/** Returns when an order, payment, product, contact or box was last saved, in epoch milliseconds. */
export async function getLastEditAt(executor: SqlExecutor): Promise<number | null> {
  const { lastEditAt } = await getRequiredRow<{ lastEditAt: number | null }>(
    executor,
    `SELECT max(time) AS lastEditAt FROM (
       SELECT max(updated_at) AS time FROM orders UNION ALL SELECT max(created_at) FROM payments
       UNION ALL SELECT max(updated_at) FROM products UNION ALL SELECT max(updated_at) FROM contacts
       UNION ALL SELECT max(updated_at) FROM boxes)`,
  );
  return lastEditAt;
}

/** Returns the sorted values of every source column whose name ends in `photo_key`. */
export async function listMediaKeys(executor: SqlExecutor): Promise<string[]> {
  const selections = (await readSourceTables(executor)).flatMap(({ table, columns }) =>
    columns
      .filter((column) => column.endsWith(PHOTO_COLUMN_SUFFIX))
      .map((column) => `SELECT ${column} AS mediaKey FROM ${table} WHERE ${column} IS NOT NULL`),
  );
  const rows = await executor.getAllAsync<{ mediaKey: string }>(
    `${selections.join(' UNION ')} ORDER BY mediaKey`,
    [],
  );
  return rows.map((row) => row.mediaKey).filter(isMediaKey);
}
