import { findUploadQuestion, type UploadQuestion } from '../../lib/backup/backupPolicy';
import {
  clearBackupBase,
  readBackupState,
  recordCompletedUpload,
  type BackupBase,
  type PendingUpload,
} from '../../lib/backup/backupState';
import { SnapshotError } from '../../lib/backup/snapshotError';
import type { CloudContext } from './backupContext';
import type { BackupReceipt, BackupSummary } from './backupServices';
import { runCleanup } from './scratchData';
import { DOWNLOAD_PATH, openSnapshotFile } from './snapshotFiles';

export interface CloudState {
  latest: BackupSummary | null;
  question: UploadQuestion | null;
}

export function buildBackupBase(email: string, { revision, updatedAt }: BackupReceipt): BackupBase {
  return { email, revision, updatedAt };
}

/**
 * Compares the account's latest revision with the ledger's base. It first corrects a base that is
 * out of date because a response was lost, or because the account was deleted elsewhere.
 */
export async function checkCloudState(context: CloudContext): Promise<CloudState> {
  const { services, database, email, token, signal } = context;
  const [latest = null] = await services.backup.listBackups(token, { signal });
  const { base, accountEmail, pendingUpload } = await readBackupState(database);
  const question = findUploadQuestion({ base, accountEmail }, email, latest);

  if (!latest && base?.email === email) await clearBackupBase(database, email);
  if (
    latest &&
    question &&
    pendingUpload &&
    (await isUploadStored(context, pendingUpload, latest))
  ) {
    await recordCompletedUpload(database, pendingUpload, buildBackupBase(email, latest));
    return { latest, question: null };
  }
  return { latest, question };
}

async function isUploadStored(
  context: CloudContext,
  upload: PendingUpload,
  latest: BackupSummary,
): Promise<boolean> {
  const { services, token, signal } = context;
  // Another phone's snapshot can have the same size, so only the id proves a match.
  if (latest.sizeBytes !== upload.sizeBytes) return false;
  try {
    await services.backup.downloadBackup(token, latest.revision, DOWNLOAD_PATH, { signal });
    const { header } = await openSnapshotFile(context, DOWNLOAD_PATH);
    return header.snapshotId === upload.snapshotId;
  } catch (error) {
    if (error instanceof SnapshotError) return false;
    throw error;
  } finally {
    await runCleanup(() => services.files.delete(DOWNLOAD_PATH));
  }
}
