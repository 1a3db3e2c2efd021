import { markChangesBackedUp, readChangeState, recordChange } from '../database/changeState';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { runWithoutTriggers } from '../database/derivedTables';
import { getRequiredRow } from '../database/statements';
import { runTransaction } from '../database/transaction';
import { setBackupBase, type StoredBase } from './backupState';
import { insertRestoreCopy } from './restoreCopies';
import type { SnapshotHeader } from './snapshotFormat';
import { readSourceTables } from './tableColumns';

export interface LedgerReplacement {
  /** The path of the closed database that `stageSnapshot` filled. */
  stagingPath: string;
  /** The backup base of the new ledger. */
  base: StoredBase | null;
  /** Whether the new ledger has exactly the content of `base`. */
  isBackedUp: boolean;
  /** Saves the outgoing ledger as a snapshot file. */
  writeCopy: (executor: SqlExecutor) => Promise<SnapshotHeader>;
}

/**
 * Replaces the source tables with the staged ones. The pre-restore copy is taken in the same
 * transaction, so every other write is either in the copy or applied to the new ledger.
 */
export function replaceLedger(
  database: Database,
  { stagingPath, base, isBackedUp, writeCopy }: LedgerReplacement,
): Promise<void> {
  return database.runExclusive(async (connection) => {
    // A failed DETACH must not report a committed restore as failed, so the next one repeats it.
    const detachStaging = (): Promise<void> =>
      connection.execAsync('DETACH DATABASE staging').catch(() => undefined);
    await detachStaging();
    await connection.runAsync('ATTACH DATABASE ? AS staging', [stagingPath]);
    await runTransaction(connection, async (executor) => {
      await insertRestoreCopy(executor, await writeCopy(executor));
      await runWithoutTriggers(executor, () =>
        runWithoutIndexes(executor, () => copyStagedTables(executor)),
      );
      await setBackupBase(executor, base);
      await recordChange(executor);
      if (isBackedUp) {
        const { changeCount } = await readChangeState(executor);
        await markChangesBackedUp(executor, changeCount, Date.now());
      }
    }).finally(detachStaging);
  });
}

/** Building an index from finished tables is a sort; maintaining it row by row is random access. */
async function runWithoutIndexes(
  executor: SqlExecutor,
  operation: () => Promise<void>,
): Promise<void> {
  const indexes = await executor.getAllAsync<{ name: string; sql: string }>(
    "SELECT name, sql FROM main.sqlite_schema WHERE sql LIKE 'CREATE INDEX%' ORDER BY rowid",
    [],
  );
  await executor.execAsync(indexes.map(({ name }) => `DROP INDEX main.${name};`).join('\n'));
  await operation();
  await executor.execAsync(indexes.map(({ sql }) => `${sql};`).join('\n'));
}

async function copyStagedTables(executor: SqlExecutor): Promise<void> {
  const tables = await readSourceTables(executor);
  const { lastOrderNumber } = await getRequiredRow<{ lastOrderNumber: number }>(
    executor,
    'SELECT last_order_number AS lastOrderNumber FROM main.ledger_settings',
  );
  const deletions = tables.map(({ table }) => `DELETE FROM main.${table};`).reverse();
  const insertions = tables.map(
    ({ table, columns }) => `INSERT INTO main.${table} (${columns.join(', ')})
      SELECT ${columns.join(', ')} FROM staging.${table} ORDER BY rowid;`,
  );
  await executor.execAsync([...deletions, ...insertions].join('\n'));
  // Customers hold receipts with the outgoing ledger's numbers, so those are not issued again.
  await executor.runAsync(
    'UPDATE main.ledger_settings SET last_order_number = max(last_order_number, ?)',
    [lastOrderNumber],
  );
}
