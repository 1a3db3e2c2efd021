import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';

/** Returns the highest order number that has been issued, or 0. */
export async function readLastOrderNumber(executor: SqlExecutor): Promise<number> {
  const { lastNumber } = await getRequiredRow<{ lastNumber: number }>(
    executor,
    'SELECT last_order_number AS lastNumber FROM ledger_settings',
  );
  return lastNumber;
}

/** Makes every new order number greater than `lastNumber`. This alone does not trigger a backup. */
export async function raiseLastOrderNumber(database: Database, lastNumber: number): Promise<void> {
  await database.write(
    (executor) =>
      executor.runAsync(
        'UPDATE ledger_settings SET last_order_number = ? WHERE last_order_number < ?',
        [lastNumber, lastNumber],
      ),
    { countsAsChange: false },
  );
}
