import type { SqlExecutor } from '../database/connection';
import { getFirstRow, type SqlFragment } from '../database/statements';
import type { OrderListItem } from './order';
import { selectFilteredOrders, type OrderSelection } from './orderFilter';
import { selectOrderListItems } from './orderListItems';
import { hasSearchText, selectByIndexes, selectByScan, selectNameMatches } from './orderSearch';

/** How many of the newest orders a common search text is tested on, one by one. */
export const SCAN_ORDER_COUNT = 300;
/** A search text that matches fewer contacts and products than this is rare. */
export const COMMON_NAME_COUNT = 40;

/**
 * Returns the ids of up to `COMMON_NAME_COUNT` matching contacts and products, or null if one scan
 * covers every order that meets the other conditions.
 */
async function readNameMatches(
  executor: SqlExecutor,
  selection: OrderSelection,
): Promise<string[] | null> {
  const contactIds = selectNameMatches('contacts', selection.filter.searchText);
  const productIds = selectNameMatches('products', selection.filter.searchText);
  const candidates = selectFilteredOrders({ ...selection, limit: null });
  const row = await getFirstRow<{ ids: string }>(
    executor,
    `SELECT (SELECT json_group_array(id)
       FROM (${contactIds.sql} UNION ALL ${productIds.sql} LIMIT ${COMMON_NAME_COUNT})) AS ids
     FROM (${candidates.sql} LIMIT 1 OFFSET ${SCAN_ORDER_COUNT})`,
    [...contactIds.parameters, ...productIds.parameters, ...candidates.parameters],
  );
  return row && (JSON.parse(row.ids) as string[]);
}

/**
 * Reads one page, newest first. A rare search text seeks the orders of its few contacts and products,
 * and a common one fills the page from the newest orders, so neither reads the whole ledger.
 */
export async function readOrderPage(
  executor: SqlExecutor,
  selection: OrderSelection & { limit: number },
): Promise<OrderListItem[]> {
  function readOrders({ sql, parameters }: SqlFragment): Promise<OrderListItem[]> {
    const clauses = `WHERE number IN (SELECT number FROM (${sql}))
      ORDER BY order_date DESC, number DESC`;
    return selectOrderListItems(executor, clauses, parameters);
  }

  const { filter, limit } = selection;
  if (!hasSearchText(filter)) return readOrders(selectFilteredOrders(selection));

  const matchedIds = await readNameMatches(executor, selection);
  if (matchedIds && matchedIds.length < COMMON_NAME_COUNT) {
    const ids = { sql: 'SELECT value FROM json_each(?)', parameters: [JSON.stringify(matchedIds)] };
    return readOrders(selectByIndexes(selection, ids, ids));
  }

  const candidates = selectFilteredOrders({ ...selection, limit: SCAN_ORDER_COUNT });
  const orders = await readOrders(selectByScan(selection, candidates));
  if (!matchedIds || orders.length === limit) return orders;

  const contactIds = selectNameMatches('contacts', filter.searchText);
  const productIds = selectNameMatches('products', filter.searchText);
  return readOrders(selectByIndexes(selection, contactIds, productIds));
}
