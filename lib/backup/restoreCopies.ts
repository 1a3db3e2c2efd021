import type { SqlExecutor } from '../database/connection';
import { parseOptionalJson, type StoredBase } from './backupState';
import type { RecordCounts } from './ledgerContents';
import type { SnapshotHeader } from './snapshotFormat';

export const KEPT_COPY_COUNT = 3;

/** The ledger as it was just before a restore. Its rows are in a snapshot file named by `id`. */
export interface RestoreCopy {
  id: string;
  createdAt: number;
  base: StoredBase | null;
  recordCounts: RecordCounts;
}

interface RestoreCopyRow {
  id: string;
  createdAt: number;
  base: string | null;
  recordCounts: string;
}

/** Returns the kept copies, newest first. */
export async function listRestoreCopies(executor: SqlExecutor): Promise<RestoreCopy[]> {
  const rows = await executor.getAllAsync<RestoreCopyRow>(
    `SELECT id, created_at AS createdAt, base_json AS base, record_counts_json AS recordCounts
     FROM restore_copies ORDER BY sequence DESC`,
    [],
  );
  return rows.map((row) => ({
    ...row,
    base: parseOptionalJson<StoredBase>(row.base),
    recordCounts: JSON.parse(row.recordCounts) as RecordCounts,
  }));
}

export async function listCopyMediaKeys(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAllAsync<{ mediaKey: string }>(
    'SELECT DISTINCT value AS mediaKey FROM restore_copies, json_each(media_keys_json)',
    [],
  );
  return rows.map((row) => row.mediaKey);
}

/** Records a copy of the current ledger with its backup base, and drops all but the newest copies. */
export async function insertRestoreCopy(
  executor: SqlExecutor,
  { snapshotId, createdAt, recordCounts, mediaKeys }: SnapshotHeader,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO restore_copies (id, created_at, base_json, record_counts_json, media_keys_json)
     SELECT ?, ?, base_json, ?, ? FROM backup_state`,
    [snapshotId, Date.parse(createdAt), JSON.stringify(recordCounts), JSON.stringify(mediaKeys)],
  );
  await executor.execAsync(
    `DELETE FROM restore_copies WHERE sequence NOT IN
       (SELECT sequence FROM restore_copies ORDER BY sequence DESC LIMIT ${KEPT_COPY_COUNT})`,
  );
}
