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

/** A ledger that continues from no current revision of its account stores only the address. */
export type StoredBase = BackupBase | Pick<BackupBase, 'email'>;

/** An upload that the server may have stored, although no response arrived. */
export interface PendingUpload {
  snapshotId: string;
  sizeBytes: number;
  changeCount: number;
  snapshotAt: number;
}

export interface BackupState extends ChangeState {
  base: BackupBase | null;
  /** The account that the ledger was last uploaded to or restored from, even without a base. */
  accountEmail: string | null;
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
    const storedBase = parseOptionalJson<StoredBase>(row.base);
    return {
      ...(await readChangeState(executor)),
      base: storedBase && 'revision' in storedBase ? storedBase : null,
      accountEmail: storedBase?.email ?? null,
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

/** Records that the account `email` no longer has the base, so that the whole ledger is unbacked. */
export function clearBackupBase(database: Database, email: string): Promise<void> {
  return database.write(async (executor) => {
    await setBackupBase(executor, { email });
    await recordChange(executor);
  }, LOCAL_WRITE);
}

export async function setBackupBase(
  executor: SqlExecutor,
  base: StoredBase | null,
  storedMediaKeys: string[] = [],
): Promise<void> {
  await executor.runAsync(
    'UPDATE backup_state SET base_json = ?, pending_upload_json = NULL, stored_media_keys_json = ?',
    [base && JSON.stringify(base), JSON.stringify(storedMediaKeys)],
  );
}
