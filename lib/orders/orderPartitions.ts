import { readChangeState } from '../database/changeState';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import type { OrderFilter } from './orderFilter';
import { hasFewMatches } from './orderSearch';

export const PARTITION_ORDER_COUNT = 4000;

/** Narrows `filter` to consecutive date ranges of about `PARTITION_ORDER_COUNT` orders each. */
async function listPartitions(executor: SqlExecutor, filter: OrderFilter): Promise<OrderFilter[]> {
  if (await hasFewMatches(executor, filter)) return [filter];
  // The default window frame includes peers, so the currencies of one day share a partition.
  const ranges = await executor.getAllAsync<Pick<OrderFilter, 'startDate' | 'endDate'>>(
    `SELECT min(order_date) AS startDate, max(order_date) AS endDate
     FROM (SELECT order_date, sum(order_count) OVER (ORDER BY order_date) AS running_count
       FROM order_day_totals
       WHERE order_date BETWEEN ifnull(?, order_date) AND ifnull(?, order_date))
     GROUP BY running_count / ${PARTITION_ORDER_COUNT}`,
    [filter.startDate || null, filter.endDate || null],
  );
  return ranges.map((range) => ({ ...filter, ...range }));
}

/**
 * Runs `readPartition` on disjoint filters that together match what `filter` does. Each is its own
 * database operation, so that a keystroke or a save waits for one partition instead of all.
 */
export async function readPartitions<Result>(
  database: Database,
  filter: OrderFilter,
  readPartition: (executor: SqlExecutor, partition: OrderFilter) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result[]> {
  const { changeCount } = await database.read(readChangeState);
  const results: Result[] = [];
  for (const partition of await database.read((executor) => listPartitions(executor, filter))) {
    if (signal?.aborted) throw new Error('readPartitions was aborted by its signal');
    results.push(await database.read((executor) => readPartition(executor, partition)));
  }
  // After a write between two partitions, the results would describe different ledgers.
  const isConsistent = (await database.read(readChangeState)).changeCount === changeCount;
  return isConsistent ? results : readPartitions(database, filter, readPartition, signal);
}
