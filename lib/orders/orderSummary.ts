import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { joinFragments, JSON_LIST, type SqlFragment } from '../database/statements';
import type { LocalDate } from '../dates/localDate';
import { CURRENT_CURRENCY_FIRST } from '../settings/settings';
import { buildFlagConditions, type OrderFilter } from './orderFilter';
import { readPartitions } from './orderPartitions';
import { hasSearchText, selectAllMatchingOrders } from './orderSearch';

export interface CurrencySummary {
  saleCurrency: string;
  orderCount: number;
  amountDue: number;
}

export interface OrderSummary {
  orderCount: number;
  /** One element per sale currency with matching orders, the current sale currency first. */
  currencies: CurrencySummary[];
}

export interface DayTotals {
  saleCurrency: string;
  orderCount: number;
  sale: number;
  profit: number;
}

export interface SelectionTotals extends CurrencySummary {
  /** Selected orders that are in a box. */
  boxedCount: number;
}

/** `source` has the columns `sale_currency`, `order_count` and `amount_due`. */
async function readSummary(executor: SqlExecutor, source: SqlFragment): Promise<OrderSummary> {
  const currencies = await executor.getAllAsync<CurrencySummary>(
    `SELECT sale_currency AS saleCurrency, sum(order_count) AS orderCount,
       sum(amount_due) AS amountDue
     FROM (${source.sql}) GROUP BY sale_currency ${CURRENT_CURRENCY_FIRST}`,
    source.parameters,
  );
  return { orderCount: currencies.reduce((sum, row) => sum + row.orderCount, 0), currencies };
}

/** Returns null if `filter` has a condition that `order_flag_totals` lacks. */
function selectRollupSource(filter: OrderFilter): SqlFragment | null {
  const { startDate, endDate, contactId, productId, boxId, missingCost } = filter;
  const fieldsOutsideRollup = [startDate, endDate, contactId, productId, boxId, missingCost];
  if (hasSearchText(filter) || fieldsOutsideRollup.some(Boolean)) return null;
  const { sql, parameters } = joinFragments(buildFlagConditions(filter), ' AND ');
  const boxCondition = filter.unboxed ? 'AND NOT boxed' : '';
  return { sql: `SELECT * FROM order_flag_totals WHERE ${sql} ${boxCondition}`, parameters };
}

async function summarizeMatches(executor: SqlExecutor, filter: OrderFilter): Promise<OrderSummary> {
  const matches = await selectAllMatchingOrders(executor, filter);
  return readSummary(executor, {
    sql: `SELECT sale_currency, 1 AS order_count, amount_due
      FROM (${matches.sql}) AS matched CROSS JOIN orders USING (number)`,
    parameters: matches.parameters,
  });
}

/**
 * With a search text, dates, a contact, a product or a box, the cost grows with the match count,
 * so the matches are read in partitions. `signal` stops that between two of them.
 */
export async function summarizeOrders(
  database: Database,
  filter: OrderFilter = {},
  signal?: AbortSignal,
): Promise<OrderSummary> {
  const rollupSource = selectRollupSource(filter);
  if (rollupSource) return database.read((executor) => readSummary(executor, rollupSource));

  const summaries = await readPartitions(database, filter, summarizeMatches, signal);
  return database.read((executor) =>
    readSummary(executor, {
      sql: `SELECT value ->> 'saleCurrency' AS sale_currency, value ->> 'orderCount' AS order_count,
        value ->> 'amountDue' AS amount_due FROM json_each(?)`,
      parameters: [JSON.stringify(summaries.flatMap(({ currencies }) => currencies))],
    }),
  );
}

/** One element per sale currency with orders on `date`, the current sale currency first. */
export function getDayTotals(database: Database, date: LocalDate): Promise<DayTotals[]> {
  return database.read((executor) =>
    executor.getAllAsync<DayTotals>(
      `SELECT sale_currency AS saleCurrency, order_count AS orderCount, sale_total AS sale,
         sale_total - cost_total AS profit
       FROM order_day_totals WHERE order_date = ? ${CURRENT_CURRENCY_FIRST}`,
      [date],
    ),
  );
}

/** Totals of a multi-selection per sale currency. */
export function summarizeSelection(
  database: Database,
  orderIds: readonly string[],
): Promise<SelectionTotals[]> {
  return database.read((executor) =>
    executor.getAllAsync<SelectionTotals>(
      `SELECT sale_currency AS saleCurrency, count(*) AS orderCount, sum(amount_due) AS amountDue,
         count(box_id) AS boxedCount
       FROM orders WHERE id IN ${JSON_LIST} AND +deleted_at IS NULL
       GROUP BY sale_currency ${CURRENT_CURRENCY_FIRST}`,
      [JSON.stringify(orderIds)],
    ),
  );
}

/** The current sale currency, then each former one that has orders. */
export function listSaleCurrencies(database: Database): Promise<string[]> {
  return database.read(async (executor) => {
    const rows = await executor.getAllAsync<{ saleCurrency: string }>(
      `SELECT * FROM (SELECT sale_currency AS saleCurrency FROM currency_totals
         UNION SELECT sale_currency FROM ledger_settings) ${CURRENT_CURRENCY_FIRST}`,
      [],
    );
    return rows.map((row) => row.saleCurrency);
  });
}
