import { isSameRevision } from '../../lib/backup/backupPolicy';
import { readBackupState } from '../../lib/backup/backupState';
import { replaceLedger, type LedgerReplacement } from '../../lib/backup/replaceLedger';
import type { RestoreCopy } from '../../lib/backup/restoreCopies';
import { stageSnapshot } from '../../lib/backup/stageSnapshot';
import type { FilePath } from '../files/files';
import { createStepListener, type BackupContext, type CloudContext } from './backupContext';
import type { BackupSummary } from './backupServices';
import { buildBackupBase, checkCloudState } from './cloudState';
import { deleteUnlistedCopies, runCleanup, STAGING_DATABASE_NAME } from './scratchData';
import { DOWNLOAD_PATH, getCopyPath, openSnapshotFile, writeCopyFile } from './snapshotFiles';

/** Replaces the ledger with a cloud revision. If it rejects, the ledger is unchanged. */
export async function restoreBackup(context: CloudContext, backup: BackupSummary): Promise<void> {
  const { services, database, email, token, signal, onProgress } = context;
  onProgress?.('downloading', 0);
  const { latest } = await checkCloudState(context);
  const isLatest = latest !== null && isSameRevision(latest, backup);
  // An older revision keeps the base, so it replaces an unseen newer one only after a question.
  const base = isLatest
    ? buildBackupBase(email, backup)
    : ((await readBackupState(database)).base ?? { email });
  try {
    await services.backup.downloadBackup(token, backup.revision, DOWNLOAD_PATH, {
      signal,
      onProgress: ({ transferredBytes }) =>
        onProgress?.('downloading', Math.min(1, transferredBytes / backup.sizeBytes)),
    });
    await restoreFile(context, DOWNLOAD_PATH, { base, isBackedUp: isLatest });
  } finally {
    await runCleanup(() => services.files.delete(DOWNLOAD_PATH));
  }
}

/**
 * Replaces the ledger with a pre-restore copy. The copy's base returns with it, so the next upload
 * asks before it replaces a revision that this ledger does not continue from.
 */
export function restoreCopy(context: BackupContext, copy: RestoreCopy): Promise<void> {
  return restoreFile(context, getCopyPath(copy.id), { base: copy.base, isBackedUp: false });
}

async function restoreFile(
  context: BackupContext,
  path: FilePath,
  backupState: Pick<LedgerReplacement, 'base' | 'isBackedUp'>,
): Promise<void> {
  const { databases } = context.services;
  try {
    await stageFile(context, path);
    await replaceLedger(context.database, {
      ...backupState,
      stagingPath: databases.getPath(STAGING_DATABASE_NAME),
      async writeCopy(executor) {
        const header = await writeCopyFile(
          context,
          executor,
          createStepListener(context, 'copying'),
        );
        await createStepListener(context, 'replacing')(0);
        return header;
      },
    });
  } finally {
    await runCleanup(() => databases.delete(STAGING_DATABASE_NAME));
    await runCleanup(() => deleteUnlistedCopies(context));
  }
}

async function stageFile(context: BackupContext, path: FilePath): Promise<void> {
  const { databases } = context.services;
  const snapshot = await openSnapshotFile(context, path);
  await databases.delete(STAGING_DATABASE_NAME);
  const staging = await databases.open(STAGING_DATABASE_NAME);
  try {
    await stageSnapshot(staging, snapshot, {
      onProgress: createStepListener(context, 'validating'),
    });
  } finally {
    await staging.closeAsync();
  }
}
