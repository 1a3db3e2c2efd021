import { joinFragments, type SqlFragment } from '../database/statements';
import type { LocalDate } from '../dates/localDate';

/** Conditions combine with AND. A field that is omitted or null does not filter. */
export interface OrderFilter {
  /** A part-paid order counts as not paid. */
  paid?: boolean | null;
  supplierPaid?: boolean | null;
  shipped?: boolean | null;
  statusId?: string | null;
  /** A customer or product name or initials, an order number, or an end of a tracking number. */
  searchText?: string;
  /** Inclusive, like `endDate`. */
  startDate?: LocalDate | null;
  endDate?: LocalDate | null;
  contactId?: string | null;
  productId?: string | null;
  boxId?: string | null;
  /** True keeps only orders that are in no box. */
  unboxed?: boolean;
  /** True keeps only orders with a line whose cost is missing. */
  missingCost?: boolean;
  saleCurrency?: string | null;
}

/** The sort key of an order, and the cursor of the page that follows it. */
export interface OrderCursor {
  orderDate: LocalDate;
  number: number;
}

/** Selects matching orders after `cursor`, newest first. A null `limit` selects all, unsorted. */
export interface OrderSelection {
  filter: OrderFilter;
  cursor: OrderCursor | null;
  limit: number | null;
}

function buildCondition(sql: string, value: string | null | undefined): SqlFragment[] {
  return value ? [{ sql, parameters: [value] }] : [];
}

// An unset flag or currency lists all of its values, so that SQLite can seek to the newest rows of
// each combination in the index and need not scan it.
function buildFlagCondition(column: string, value: boolean | null | undefined): SqlFragment {
  const values = typeof value === 'boolean' ? Number(value) : '0, 1';
  return { sql: `${column} IN (${values})`, parameters: [] };
}

/** Conditions on the columns that `orders` and `order_flag_totals` share. */
export function buildFlagConditions(filter: OrderFilter): SqlFragment[] {
  return [
    filter.saleCurrency
      ? { sql: 'sale_currency = ?', parameters: [filter.saleCurrency] }
      : { sql: 'sale_currency IN (SELECT sale_currency FROM currency_totals)', parameters: [] },
    buildFlagCondition('paid', filter.paid),
    buildFlagCondition('supplier_paid', filter.supplierPaid),
    buildFlagCondition('shipped', filter.shipped),
    ...buildCondition('status_id = ?', filter.statusId),
  ];
}

function buildOrderConditions(filter: OrderFilter): SqlFragment[] {
  return [
    { sql: 'deleted_at IS NULL', parameters: [] },
    ...buildFlagConditions(filter),
    ...buildCondition('contact_id = ?', filter.contactId),
    ...buildCondition('box_id = ?', filter.boxId),
    ...(filter.unboxed ? [{ sql: 'box_id IS NULL', parameters: [] }] : []),
    ...(filter.missingCost ? [{ sql: 'missing_cost_count > 0', parameters: [] }] : []),
    ...buildCondition(
      '(SELECT 1 FROM order_lines AS line WHERE order_id = orders.id AND +line.product_id = ?)',
      filter.productId,
    ),
  ];
}

export function buildRangeConditions(
  { filter, cursor }: OrderSelection,
  numberColumn: string,
): SqlFragment[] {
  // A cursor is already inside the range, and is the tighter upper bound for the index.
  const upperBound = cursor
    ? [
        {
          sql: `(order_date, ${numberColumn}) < (?, ?)`,
          parameters: [cursor.orderDate, cursor.number],
        },
      ]
    : buildCondition('order_date <= ?', filter.endDate);
  return [...buildCondition('order_date >= ?', filter.startDate), ...upperBound];
}

/** Sorts and limits a query whose columns are `orderDate` and `number`. */
export function buildLimitClause(limit: number | null): string {
  return limit === null ? '' : `ORDER BY orderDate DESC, number DESC LIMIT ${limit}`;
}

/** Selects `orderDate` and `number` from `orders`, read as `indexClause` says. Ignores the search. */
export function selectFromOrders(
  selection: OrderSelection,
  indexClause: string,
  extraConditions: readonly SqlFragment[] = [],
): SqlFragment {
  const { sql, parameters } = joinFragments(
    [
      ...extraConditions,
      ...buildRangeConditions(selection, 'number'),
      ...buildOrderConditions(selection.filter),
    ],
    ' AND ',
  );
  return {
    sql: `SELECT order_date AS orderDate, number FROM orders ${indexClause} WHERE ${sql}
      ${buildLimitClause(selection.limit)}`,
    parameters,
  };
}

/** Like `selectFromOrders`, for the orders with a line that meets `productCondition`. */
export function selectFromLines(
  selection: OrderSelection,
  productCondition: SqlFragment,
): SqlFragment {
  const orderCondition = joinFragments(buildOrderConditions(selection.filter), ' AND ');
  const { sql, parameters } = joinFragments(
    [
      productCondition,
      ...buildRangeConditions(selection, 'order_number'),
      {
        // A scalar subquery, unlike a join, lets SQLite leave each product after `limit` rows.
        sql: `(SELECT 1 FROM orders NOT INDEXED
          WHERE orders.number = order_lines.order_number AND ${orderCondition.sql})`,
        parameters: orderCondition.parameters,
      },
    ],
    ' AND ',
  );
  return {
    sql: `SELECT DISTINCT order_date AS orderDate, order_number AS number
      FROM order_lines INDEXED BY order_lines_by_product WHERE ${sql}
      ${buildLimitClause(selection.limit)}`,
    parameters,
  };
}

function chooseIndex(filter: OrderFilter): string {
  if (filter.boxId) return 'orders_by_box';
  if (filter.contactId) return 'orders_by_contact';
  if (filter.missingCost) return 'orders_with_missing_cost';
  if (filter.statusId) return 'orders_by_status';
  const flags = [filter.paid, filter.supplierPaid, filter.shipped];
  if (flags.some((flag) => typeof flag === 'boolean')) return 'orders_by_flags';
  if (filter.unboxed) return 'orders_by_box';
  return filter.saleCurrency ? 'orders_by_flags' : 'orders_by_date';
}

/** Applies every condition except `searchText`, through the most selective index. */
export function selectFilteredOrders(selection: OrderSelection): SqlFragment {
  const { filter } = selection;
  if (filter.productId && !filter.boxId && !filter.contactId) {
    return selectFromLines(
      { ...selection, filter: { ...filter, productId: null } },
      { sql: 'product_id = ?', parameters: [filter.productId] },
    );
  }
  return selectFromOrders(selection, `INDEXED BY ${chooseIndex(filter)}`);
}
