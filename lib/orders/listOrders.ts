import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { getSortedIds, JSON_LIST } from '../database/statements';
import type { OrderListItem } from './order';
import type { OrderCursor, OrderFilter } from './orderFilter';
import { selectOrderListItems } from './orderListItems';
import { readOrderKeys, selectAllMatchingOrders } from './orderSearch';

/** Newest first by order date, then by number. */
export function listOrders(
  database: Database,
  filter: OrderFilter = {},
  cursor: OrderCursor | null = null,
): Promise<Page<OrderListItem, OrderCursor>> {
  return database.read(async (executor) => {
    const keys = await readOrderKeys(executor, { filter, cursor, limit: PAGE_SIZE + 1 });
    const pageKeys = keys.slice(0, PAGE_SIZE);
    const items = await selectOrderListItems(
      executor,
      `WHERE number IN ${JSON_LIST} ORDER BY order_date DESC, number DESC`,
      [JSON.stringify(pageKeys.map((key) => key.number))],
    );
    const nextCursor = keys.length > PAGE_SIZE ? (pageKeys[PAGE_SIZE - 1] ?? null) : null;
    return { items, nextCursor };
  });
}

/** Returns the id of every matching order, newest first. */
export async function readOrderIds(executor: SqlExecutor, filter: OrderFilter): Promise<string[]> {
  const matches = await selectAllMatchingOrders(executor, filter);
  const sql = `(${matches.sql}) AS matched CROSS JOIN orders USING (number)`;
  return getSortedIds(executor, { ...matches, sql }, 'order_date DESC, number DESC');
}

export function listOrderIds(database: Database, filter: OrderFilter): Promise<string[]> {
  return database.read((executor) => readOrderIds(executor, filter));
}

/** Most recently deleted first. Deleted orders are kept indefinitely. */
export function listDeletedOrders(
  database: Database,
  cursor: number | null = null,
): Promise<Page<OrderListItem>> {
  const offset = cursor ?? 0;
  return database.read(async (executor) => {
    const items = await selectOrderListItems(
      executor,
      'WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC, number DESC LIMIT ? OFFSET ?',
      [PAGE_SIZE + 1, offset],
    );
    return buildOffsetPage(items, offset);
  });
}
