import type { SqlExecutor } from './connection';
import { getRequiredRow } from './statements';

export interface ChangeState {
  /** Increases by 1 with every committed ledger write. */
  changeCount: number;
  /** Epoch milliseconds of the oldest write that no backup contains, or null if there is none. */
  firstUnbackedChangeAt: number | null;
}

export function readChangeState(executor: SqlExecutor): Promise<ChangeState> {
  return getRequiredRow<ChangeState>(
    executor,
    `SELECT change_count AS changeCount, first_unbacked_change_at AS firstUnbackedChangeAt
     FROM change_state`,
  );
}

export async function recordChange(executor: SqlExecutor): Promise<void> {
  await executor.runAsync(
    `UPDATE change_state SET change_count = change_count + 1,
       first_unbacked_change_at = ifnull(first_unbacked_change_at, ?)`,
    [Date.now()],
  );
}

/**
 * Records that a backup holds the ledger as of `changeCount`. Writes made since then stay unbacked,
 * dated `snapshotAt`. Call it in a write with `countsAsChange: false`.
 */
export async function markChangesBackedUp(
  executor: SqlExecutor,
  changeCount: number,
  snapshotAt: number,
): Promise<void> {
  await executor.runAsync(
    `UPDATE change_state
     SET first_unbacked_change_at = CASE WHEN change_count = ? THEN NULL ELSE ? END`,
    [changeCount, snapshotAt],
  );
}
