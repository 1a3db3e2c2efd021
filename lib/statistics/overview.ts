import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';
import type { LocalDate } from '../dates/localDate';
import {
  getComparisonRanges,
  listChartPeriods,
  type ComparisonRanges,
  type Period,
} from './period';
import { calculateChange, readRangeTotals, type Totals } from './totals';

/** The orders that a figure covers. Amounts of different currencies are never added. */
export interface StatisticsScope {
  period: Period;
  currency: string;
}

export interface ChartBar extends Totals {
  period: Period;
}

export type ComparedMetric = 'sale' | 'cost' | 'profit' | 'orderCount';

export interface Overview {
  scope: StatisticsScope;
  totals: Totals;
  comparison: ComparisonRanges;
  /** Basis points; null where the previous figure is 0. */
  changes: Record<ComparedMetric, number | null>;
  bars: ChartBar[];
  /** Orders with a line that has no cost, which makes their profit too high. */
  missingCostOrderCount: number;
  /** The date of the newest order in the currency, in any period. */
  latestOrderDate: LocalDate | null;
}

/** Reads the cards and the chart of the Statistics tab. */
export function getOverview(
  database: Database,
  scope: StatisticsScope,
  today: LocalDate,
): Promise<Overview> {
  return database.read(async (executor) => {
    const { period, currency } = scope;
    const comparison = getComparisonRanges(period, today);
    const barPeriods = listChartPeriods(period, today);
    const ranges = [period, comparison.current, comparison.previous, ...barPeriods];
    const rows = await readRangeTotals(executor, currency, ranges);
    const [totals, current, previous, ...barTotals] = rows as [Totals, Totals, Totals, ...Totals[]];
    return {
      scope,
      totals,
      comparison,
      changes: {
        sale: calculateChange(current.sale, previous.sale),
        cost: calculateChange(current.cost, previous.cost),
        profit: calculateChange(current.profit, previous.profit),
        orderCount: calculateChange(current.orderCount, previous.orderCount),
      },
      bars: barPeriods.map((barPeriod, index) => ({
        ...(barTotals[index] as Totals),
        period: barPeriod,
      })),
      ...(await readCoverage(executor, scope)),
    };
  });
}

function readCoverage(
  executor: SqlExecutor,
  { period, currency }: StatisticsScope,
): Promise<Pick<Overview, 'missingCostOrderCount' | 'latestOrderDate'>> {
  return getRequiredRow(
    executor,
    `SELECT
       (SELECT ifnull(sum(order_count), 0) FROM missing_cost_day_totals
        WHERE sale_currency = ? AND order_date BETWEEN ? AND ?) AS missingCostOrderCount,
       (SELECT max(order_date) FROM order_day_totals WHERE sale_currency = ?) AS latestOrderDate`,
    [currency, period.startDate, period.endDate, currency],
  );
}
