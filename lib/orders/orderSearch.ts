import type { SqlExecutor } from '../database/connection';
import { TRACKING_KEY, TRACKING_SUFFIX, TRACKING_SUFFIX_LENGTH } from '../database/schema/orders';
import { getFirstRow, joinFragments, type SqlFragment } from '../database/statements';
import { buildNameSearch, foldSearchText } from '../search/searchText';
import {
  buildLimitClause,
  buildRangeConditions,
  selectFilteredOrders,
  selectFromLines,
  selectFromOrders,
  type OrderFilter,
  type OrderSelection,
} from './orderFilter';

/** Below this many candidates, testing each is cheaper than collecting every match of the search. */
export const FULL_SCAN_ORDER_COUNT = 2000;

export function hasSearchText({ searchText = '' }: OrderFilter): boolean {
  return foldSearchText(searchText) !== '';
}

/** Matches the order number, or the start or end of the order's or its box's tracking number. */
function buildReferenceCondition(searchText: string): SqlFragment {
  const query = searchText.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const orderNumber = /^#?(\d{1,12})$/.exec(query)?.[1];
  const conditions: SqlFragment[] = [
    { sql: 'number = ?', parameters: [orderNumber ? Number(orderNumber) : null] },
  ];
  if (query.length >= TRACKING_SUFFIX_LENGTH) {
    const sql = `(tracking_number IS NOT NULL AND ${TRACKING_KEY} >= ? AND ${TRACKING_KEY} < ?)
      OR (tracking_number IS NOT NULL AND ${TRACKING_SUFFIX} = ?
        AND substr(${TRACKING_KEY}, -length(?)) = ?)`;
    const suffix = query.slice(-TRACKING_SUFFIX_LENGTH);
    const parameters = [query, `${query}\uffff`, suffix, query, query];
    conditions.push(
      { sql, parameters },
      { sql: `box_id IN (SELECT id FROM boxes WHERE ${sql})`, parameters },
    );
  }
  return joinFragments(conditions, ' OR ');
}

/** Selects the ids of the contacts or products whose name matches `searchText`. */
export function selectNameMatches(table: 'contacts' | 'products', searchText = ''): SqlFragment {
  const { sql, parameters } = buildNameSearch(searchText).condition;
  return { sql: `SELECT id FROM ${table} WHERE ${sql}`, parameters };
}

/** Selects by index the orders of `contactIds` or `productIds`, and those whose reference matches. */
export function selectByIndexes(
  selection: OrderSelection,
  contactIds: SqlFragment,
  productIds: SqlFragment,
): SqlFragment {
  const reference = buildReferenceCondition(selection.filter.searchText ?? '');
  const branches = [
    selectFromOrders(selection, 'INDEXED BY orders_by_contact', [
      { ...contactIds, sql: `contact_id IN (${contactIds.sql})` },
    ]),
    selectFromLines(selection, { ...productIds, sql: `product_id IN (${productIds.sql})` }),
    selectFromOrders(selection, 'NOT INDEXED', [
      { ...reference, sql: `number IN (SELECT number FROM orders WHERE ${reference.sql})` },
    ]),
  ];
  const union = joinFragments(
    branches.map((branch) => ({ ...branch, sql: `SELECT * FROM (${branch.sql})` })),
    ' UNION ',
  );
  return { ...union, sql: `${union.sql} ${buildLimitClause(selection.limit)}` };
}

/** Tests the search on each of `candidates`. */
export function selectByScan(selection: OrderSelection, candidates: SqlFragment): SqlFragment {
  const searchText = selection.filter.searchText ?? '';
  const name = buildNameSearch(searchText).condition;
  const reference = buildReferenceCondition(searchText);
  return {
    sql: `SELECT orderDate, number FROM (${candidates.sql}) AS candidate
      WHERE (SELECT 1 FROM orders NOT INDEXED WHERE orders.number = candidate.number AND (
        ${reference.sql}
        OR (SELECT 1 FROM contacts WHERE id = contact_id AND ${name.sql})
        OR (SELECT 1 FROM order_lines CROSS JOIN products ON products.id = product_id
            WHERE order_id = orders.id AND ${name.sql})))
      ${buildLimitClause(selection.limit)}`,
    parameters: [
      ...candidates.parameters,
      ...reference.parameters,
      ...name.parameters,
      ...name.parameters,
    ],
  };
}

/** Reads covering indexes only. It ignores the other conditions, and may repeat a number. */
function selectMatchedNumbers(selection: OrderSelection): SqlFragment {
  const searchText = selection.filter.searchText ?? '';
  const contactIds = selectNameMatches('contacts', searchText);
  const productIds = selectNameMatches('products', searchText);
  const reference = buildReferenceCondition(searchText);
  const range = buildRangeConditions(selection, 'number');
  const branches = [
    [
      {
        ...contactIds,
        sql: `SELECT number FROM orders INDEXED BY orders_by_contact
          WHERE contact_id IN (${contactIds.sql})`,
      },
      ...range,
    ],
    [
      {
        ...productIds,
        sql: `SELECT order_number FROM order_lines WHERE product_id IN (${productIds.sql})`,
      },
      ...range,
    ],
    [{ ...reference, sql: `SELECT number FROM orders WHERE ${reference.sql}` }],
  ];
  return joinFragments(
    branches.map((branch) => joinFragments(branch, ' AND ')),
    ' UNION ALL ',
  );
}

async function hasFewerRows(
  executor: SqlExecutor,
  { sql, parameters }: SqlFragment,
  limit: number,
): Promise<boolean> {
  const source = `SELECT 1 FROM (${sql}) LIMIT 1 OFFSET ${limit - 1}`;
  return (await getFirstRow(executor, source, parameters)) === null;
}

/** Whether fewer than `limit` orders meet the conditions other than the search. */
function hasFewerCandidates(
  executor: SqlExecutor,
  selection: OrderSelection,
  limit: number,
): Promise<boolean> {
  return hasFewerRows(executor, selectFilteredOrders({ ...selection, limit: null }), limit);
}

/** Whether the query of `selectAllMatchingOrders` reads fewer than `FULL_SCAN_ORDER_COUNT` orders. */
export async function hasFewMatches(executor: SqlExecutor, filter: OrderFilter): Promise<boolean> {
  const selection = { filter, cursor: null, limit: null };
  if (await hasFewerCandidates(executor, selection, FULL_SCAN_ORDER_COUNT)) return true;
  return (
    hasSearchText(filter) &&
    hasFewerRows(executor, selectMatchedNumbers(selection), FULL_SCAN_ORDER_COUNT)
  );
}

/** Builds a query for the `orderDate` and `number` of every order that matches `filter`, unsorted. */
export async function selectAllMatchingOrders(
  executor: SqlExecutor,
  filter: OrderFilter,
): Promise<SqlFragment> {
  const selection = { filter, cursor: null, limit: null };
  if (!hasSearchText(filter)) return selectFilteredOrders(selection);
  if (await hasFewerCandidates(executor, selection, FULL_SCAN_ORDER_COUNT)) {
    return selectByScan(selection, selectFilteredOrders(selection));
  }
  const numbers = selectMatchedNumbers(selection);
  return selectFromOrders(selection, 'NOT INDEXED', [
    { ...numbers, sql: `number IN (${numbers.sql})` },
  ]);
}
