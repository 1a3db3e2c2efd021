import type { SqlExecutor } from './connection';
import { REBUILD_SQL } from './schema';

/** Recomputes every derived table from the source tables. */
export async function rebuildDerivedTables(executor: SqlExecutor): Promise<void> {
  await executor.execAsync(REBUILD_SQL);
}

/**
 * Runs a bulk change with the triggers dropped, then rebuilds the derived tables in one pass.
 * Call it inside a transaction, so that a failure restores the triggers. Derived tables are stale
 * while `operation` runs.
 */
export async function runWithoutTriggers<Result>(
  executor: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  const triggers = await executor.getAllAsync<{ name: string; sql: string }>(
    "SELECT name, sql FROM main.sqlite_schema WHERE type = 'trigger' ORDER BY rowid",
    [],
  );
  await executor.execAsync(triggers.map(({ name }) => `DROP TRIGGER main.${name};`).join('\n'));
  const result = await operation();
  await rebuildDerivedTables(executor);
  await executor.execAsync(triggers.map(({ sql }) => `${sql};`).join('\n'));
  return result;
}
