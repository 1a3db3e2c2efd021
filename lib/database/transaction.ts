import type { SqlExecutor } from './connection';

/** Commits if `operation` resolves, and rolls back if it or the commit fails. */
export async function runTransaction<Result>(
  executor: SqlExecutor,
  operation: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await executor.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(executor);
    await executor.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails with
    // "no transaction is active". That error must not replace the cause.
    await executor.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
