import type { SqlExecutor } from './connection';
import { LedgerError } from './ledgerError';
import { SCHEMA_SQL } from './schema';
import { getRequiredRow } from './statements';
import { runTransaction } from './transaction';

/** Element N upgrades a database from `user_version` N to N + 1. A released element never changes. */
export const MIGRATIONS: readonly string[] = [SCHEMA_SQL];

export async function applyMigrations(
  executor: SqlExecutor,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const { user_version: currentVersion } = await getRequiredRow<{ user_version: number }>(
    executor,
    'PRAGMA user_version',
  );
  if (currentVersion > migrations.length) {
    throw new LedgerError(
      'schemaTooNew',
      `user_version ${currentVersion} is above the supported version ${migrations.length}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < currentVersion) continue;
    await runTransaction(executor, async () => {
      await executor.execAsync(migration);
      await executor.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
