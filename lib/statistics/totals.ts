import type { SqlExecutor } from '../database/connection';
import { divideHalfUp } from '../money/decimal';
import { BASIS_POINTS_PER_WHOLE } from '../money/percent';
import type { DateRange } from './period';

/** Sums over the orders of one sale currency that are not deleted. */
export interface Totals {
  orderCount: number;
  sale: number;
  cost: number;
  profit: number;
  amountDue: number;
}

/** Returns the totals of each of `ranges`, in their order, with one statement. */
export function readRangeTotals(
  executor: SqlExecutor,
  currency: string,
  ranges: readonly DateRange[],
): Promise<Totals[]> {
  return executor.getAllAsync<Totals>(
    `SELECT ifnull(sum(order_count), 0) AS orderCount, ifnull(sum(sale_total), 0) AS sale,
       ifnull(sum(cost_total), 0) AS cost, ifnull(sum(sale_total - cost_total), 0) AS profit,
       ifnull(sum(amount_due), 0) AS amountDue
     FROM json_each(?) AS ranges
     LEFT JOIN order_day_totals ON sale_currency = ?
       AND order_date BETWEEN ranges.value ->> 'startDate' AND ranges.value ->> 'endDate'
     GROUP BY ranges.key ORDER BY ranges.key`,
    [JSON.stringify(ranges), currency],
  );
}

/** Returns the change as basis points of the size of `previous`, or null when `previous` is 0. */
export function calculateChange(current: number, previous: number): number | null {
  if (previous === 0) return null;
  const difference = BigInt(current) - BigInt(previous);
  // Truncated, so that `formatPercent` rounds the exact ratio and not a rounded one.
  return Number((difference * BigInt(BASIS_POINTS_PER_WHOLE)) / BigInt(Math.abs(previous)));
}

export function calculateAverageSale({ sale, orderCount }: Totals): number {
  return orderCount === 0 ? 0 : Number(divideHalfUp(BigInt(sale), BigInt(orderCount)));
}
