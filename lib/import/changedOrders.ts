import type { SqlExecutor } from '../database/connection';
import { JSON_LIST } from '../database/statements';
import type { PlannedOrder } from './importPlan';
import { getDateAndCustomerKey } from './sourceKeys';
import type { OrderRecord } from './types';

/**
 * Returns the first row of each new order that has no number and shares its date and customer with
 * an imported order that is missing from `records`. It is either a correction or another sale.
 */
export async function findPossiblyChangedRows(
  executor: SqlExecutor,
  records: readonly OrderRecord[],
  newOrders: readonly PlannedOrder[],
): Promise<number[]> {
  const candidates = newOrders.flatMap(({ record }) =>
    record.sourceNumber === null ? record : [],
  );
  if (candidates.length === 0) return [];
  const importedRows = await executor.getAllAsync<{ sourceKey: string }>(
    `SELECT source_key AS sourceKey FROM imported_records JOIN orders ON id = record_id
     WHERE kind = 'orders' AND substr(source_key, 1, 10) IN ${JSON_LIST}
       AND source_number IS NULL AND +deleted_at IS NULL`,
    [JSON.stringify([...new Set(candidates.map(({ orderDate }) => orderDate))])],
  );
  const fileKeys = new Set(records.map(({ sourceKey }) => sourceKey));
  const missingKeys = new Set(
    importedRows
      .filter(({ sourceKey }) => !fileKeys.has(sourceKey))
      .map(({ sourceKey }) => getDateAndCustomerKey(sourceKey)),
  );
  return candidates
    .filter(({ sourceKey }) => missingKeys.has(getDateAndCustomerKey(sourceKey)))
    .map(({ rowNumber }) => rowNumber);
}
