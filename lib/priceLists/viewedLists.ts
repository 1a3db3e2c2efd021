import type { Database } from '../database/database';
import { getFirstRow } from '../database/statements';
import type { PriceListItem, SharedPriceList } from './priceList';

export const MAX_VIEWED_LISTS = 10;

/** The last good copy of a list. */
export interface ViewedList extends SharedPriceList {
  /** When the server last confirmed this copy. */
  fetchedAt: number;
}

export type RecentList = Pick<ViewedList, 'code' | 'title'> & { itemCount: number };

export interface ListPhoto {
  code: string;
  photoKey: string;
}

const WRITE_OPTIONS = { countsAsChange: false };

export async function getViewedList(database: Database, code: string): Promise<ViewedList | null> {
  const row = await database.read((executor) =>
    getFirstRow<Omit<ViewedList, 'items'> & { items: string }>(
      executor,
      `SELECT code, title, currency, entity_tag AS entityTag, updated_at AS updatedAt,
         fetched_at AS fetchedAt, items
       FROM viewed_price_lists WHERE code = ?`,
      [code],
    ),
  );
  return row && { ...row, items: JSON.parse(row.items) as PriceListItem[] };
}

/** Most recently opened first. A replaced row gets the highest rowid, whatever the clock says. */
export function listRecentLists(database: Database): Promise<RecentList[]> {
  return database.read((executor) =>
    executor.getAllAsync<RecentList>(
      `SELECT code, title, item_count AS itemCount
       FROM viewed_price_lists ORDER BY rowid DESC`,
      [],
    ),
  );
}

/** Stores `list`, and evicts the least recently opened beyond `MAX_VIEWED_LISTS`. */
export function saveViewedList(database: Database, list: ViewedList): Promise<void> {
  const { code, title, currency, entityTag, updatedAt, fetchedAt, items } = list;
  return database.write(async (executor) => {
    await executor.runAsync(
      `INSERT OR REPLACE INTO viewed_price_lists
         (code, title, currency, item_count, entity_tag, updated_at, fetched_at, items)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [code, title, currency, items.length, entityTag, updatedAt, fetchedAt, JSON.stringify(items)],
    );
    await executor.runAsync(
      `DELETE FROM viewed_price_lists
       WHERE rowid NOT IN (SELECT rowid FROM viewed_price_lists ORDER BY rowid DESC LIMIT ?)`,
      [MAX_VIEWED_LISTS],
    );
  }, WRITE_OPTIONS);
}

export async function deleteViewedList(database: Database, code: string): Promise<void> {
  await database.write(
    (executor) => executor.runAsync('DELETE FROM viewed_price_lists WHERE code = ?', [code]),
    WRITE_OPTIONS,
  );
}

/** Returns the photos that the stored copies show. */
export function listViewedPhotos(database: Database): Promise<ListPhoto[]> {
  return database.read((executor) =>
    executor.getAllAsync<ListPhoto>(
      `SELECT DISTINCT code, item.value ->> 'photoKey' AS photoKey
       FROM viewed_price_lists, json_each(items) AS item WHERE photoKey IS NOT NULL`,
      [],
    ),
  );
}
