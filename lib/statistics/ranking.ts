import type { Database } from '../database/database';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { PERIOD_KEY_LENGTHS } from '../database/schema/statistics';
import { getFirstRow, type SqlFragment } from '../database/statements';
import type { StatisticsScope } from './overview';

export const RANKING_SUBJECTS = ['product', 'contact'] as const;
export const RANKING_METRICS = ['sale', 'profit', 'quantity'] as const;

export type RankingSubject = (typeof RANKING_SUBJECTS)[number];
export type RankingMetric = (typeof RANKING_METRICS)[number];

export interface RankingRequest extends StatisticsScope {
  subject: RankingSubject;
  metric: RankingMetric;
}

/**
 * A contact's figures are order totals, so they add up to the period's. A product's are line
 * totals, which leave out shipping, fees and discounts.
 */
export interface RankingEntry {
  id: string;
  name: string;
  photoKey: string | null;
  sale: number;
  cost: number;
  profit: number;
  quantity: number;
}

const DAY_SOURCES: Record<RankingSubject, string> = {
  contact: `SELECT contact_id AS id, sum(sale_total) AS sale, sum(cost_total) AS cost,
      sum(item_count) AS quantity
    FROM orders INDEXED BY orders_by_date
    WHERE sale_currency = ? AND order_date = ? AND deleted_at IS NULL GROUP BY contact_id`,
  product: `SELECT product_id AS id, sum(line_sale) AS sale, sum(ifnull(line_cost, 0)) AS cost,
      sum(quantity) AS quantity
    FROM orders INDEXED BY orders_by_date CROSS JOIN order_lines ON order_id = orders.id
    WHERE sale_currency = ? AND orders.order_date = ? AND deleted_at IS NULL GROUP BY product_id`,
};

const NAME_COLUMNS: Record<RankingSubject, string> = {
  contact: 'name, NULL AS photoKey',
  product: 'name, photo_key AS photoKey',
};

/** Selects id, sale, cost and quantity for every contact or product with an order in the scope. */
function selectFigures(
  subject: RankingSubject,
  { period, currency }: StatisticsScope,
): SqlFragment {
  if (period.unit === 'day') {
    return { sql: DAY_SOURCES[subject], parameters: [currency, period.startDate] };
  }
  return {
    sql: `SELECT ${subject}_id AS id, sale_total AS sale, cost_total AS cost, item_count AS quantity
      FROM ${subject}_${period.unit}_totals WHERE sale_currency = ? AND period = ?`,
    parameters: [currency, period.startDate.slice(0, PERIOD_KEY_LENGTHS[period.unit])],
  };
}

/** Lists the highest values of the metric first. */
export function listRanking(
  database: Database,
  request: RankingRequest,
  limit: number,
  offset = 0,
): Promise<RankingEntry[]> {
  const figures = selectFigures(request.subject, request);
  const ordering = `ORDER BY ${request.metric} DESC, sale DESC, id`;
  // Names are joined after the limit, so that only the returned rows are looked up.
  return database.read((executor) =>
    executor.getAllAsync<RankingEntry>(
      `SELECT ranked.*, ${NAME_COLUMNS[request.subject]}
       FROM (SELECT *, sale - cost AS profit FROM (${figures.sql}) ${ordering} LIMIT ? OFFSET ?) AS ranked
       CROSS JOIN ${request.subject}s USING (id) ${ordering}`,
      [...figures.parameters, limit, offset],
    ),
  );
}

export async function listRankingPage(
  database: Database,
  request: RankingRequest,
  cursor: number | null,
): Promise<Page<RankingEntry>> {
  const offset = cursor ?? 0;
  return buildOffsetPage(await listRanking(database, request, PAGE_SIZE + 1, offset), offset);
}

/** Returns zeros for a contact or product with no order in the scope, and null for an unknown id. */
export function getRankingEntry(
  database: Database,
  scope: StatisticsScope,
  subject: RankingSubject,
  id: string,
): Promise<RankingEntry | null> {
  const figures = selectFigures(subject, scope);
  return database.read((executor) =>
    getFirstRow<RankingEntry>(
      executor,
      `SELECT id, ${NAME_COLUMNS[subject]}, ifnull(sale, 0) AS sale, ifnull(cost, 0) AS cost,
         ifnull(sale - cost, 0) AS profit, ifnull(quantity, 0) AS quantity
       FROM ${subject}s LEFT JOIN (${figures.sql}) USING (id) WHERE id = ?`,
      [...figures.parameters, id],
    ),
  );
}
