import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { readIds } from '../database/statements';
import type { OrderListItem } from './order';
import type { OrderCursor, OrderFilter } from './orderFilter';
import { selectOrderListItems } from './orderListItems';
import { readOrderPage } from './orderPage';
import { selectAllMatchingOrders } from './orderSearch';

/** Newest first by order date, then by number. */
export function listOrders(
  database: Database,
  filter: OrderFilter = {},
  cursor: OrderCursor | null = null,
): Promise<Page<OrderListItem, OrderCursor>> {
  return database.read(async (executor) => {
    const orders = await readOrderPage(executor, { filter, cursor, limit: PAGE_SIZE + 1 });
    const items = orders.slice(0, PAGE_SIZE);
    const lastItem = orders.length > PAGE_SIZE ? items[PAGE_SIZE - 1] : undefined;
    const nextCursor = lastItem ? { orderDate: lastItem.orderDate, number: lastItem.number } : null;
    return { items, nextCursor };
  });
}

/** Returns the id of every matching order, newest first. Sorting takes most of the time. */
export async function readOrderIds(
  executor: SqlExecutor,
  filter: OrderFilter,
  { isSorted = true } = {},
): Promise<string[]> {
  const matches = await selectAllMatchingOrders(executor, filter);
  const sql = `(${matches.sql}) AS matched CROSS JOIN orders USING (number)`;
  return readIds(executor, { ...matches, sql }, isSorted ? 'order_date DESC, number DESC' : null);
}

export function listOrderIds(
  database: Database,
  filter: OrderFilter,
  options?: { isSorted: boolean },
): Promise<string[]> {
  return database.read((executor) => readOrderIds(executor, filter, options));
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
