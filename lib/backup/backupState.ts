import {
  markChangesBackedUp,
  readChangeState,
  recordChange,
  type ChangeState,
} from '../database/changeState';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';
import { countRecords, type RecordCounts } from './ledgerContents';

export interface Revision {
  revision: number;
  /** An ISO 8601 instant from the server's clock. */
  updatedAt: string;
}

/** The cloud revision that the ledger continues from. An upload may replace only this revision. */
export interface BackupBase extends Revision {
  email: string;
}

/** An upload that the server may have stored, although no response arrived. */
export interface PendingUpload {
  snapshotId: string;
  sizeBytes: number;
  changeCount: number;
  snapshotAt: number;
}

export interface BackupState extends ChangeState {
  base: BackupBase | null;
  pendingUpload: PendingUpload | null;
  recordCounts: RecordCounts;
}

const LOCAL_WRITE = { countsAsChange: false };

export function parseOptionalJson<Value>(text: string | null): Value | null {
  return text === null ? null : (JSON.parse(text) as Value);
}

export function readBackupState(database: Database): Promise<BackupState> {
  return database.read(async (executor) => {
    const row = await getRequiredRow<{ base: string | null; pendingUpload: string | null }>(
      executor,
      'SELECT base_json AS base, pending_upload_json AS pendingUpload FROM backup_state',
    );
    return {
      ...(await readChangeState(executor)),
      base: parseOptionalJson<BackupBase>(row.base),
      pendingUpload: parseOptionalJson<PendingUpload>(row.pendingUpload),
      recordCounts: await countRecords(executor),
    };
  });
}

/** Returns the photos that the server was known to have when the base revision was uploaded. */
export function readStoredMediaKeys(database: Database): Promise<string[]> {
  return database.read(async (executor) => {
    const { keys } = await getRequiredRow<{ keys: string }>(
      executor,
      'SELECT stored_media_keys_json AS keys FROM backup_state',
    );
    return JSON.parse(keys) as string[];
  });
}

export async function recordPendingUpload(
  database: Database,
  upload: PendingUpload,
): Promise<void> {
  await database.write(
    (executor) =>
      executor.runAsync('UPDATE backup_state SET pending_upload_json = ?', [
        JSON.stringify(upload),
      ]),
    LOCAL_WRITE,
  );
}

/** Changes that were written after `upload` was taken stay unbacked. */
export function recordCompletedUpload(
  database: Database,
  upload: PendingUpload,
  base: BackupBase,
  storedMediaKeys: string[] = [],
): Promise<void> {
  return database.write(async (executor) => {
    await setBackupBase(executor, base, storedMediaKeys);
    await markChangesBackedUp(executor, upload.changeCount, upload.snapshotAt);
  }, LOCAL_WRITE);
}

/** Records that the base revision no longer exists, so that the whole ledger is unbacked. */
export function clearBackupBase(database: Database): Promise<void> {
  return database.write(async (executor) => {
    await setBackupBase(executor, null);
    await recordChange(executor);
  }, LOCAL_WRITE);
}

export async function setBackupBase(
  executor: SqlExecutor,
  base: BackupBase | null,
  storedMediaKeys: string[] = [],
): Promise<void> {
  await executor.runAsync(
    'UPDATE backup_state SET base_json = ?, pending_upload_json = NULL, stored_media_keys_json = ?',
    [base && JSON.stringify(base), JSON.stringify(storedMediaKeys)],
  );
}
