import { isSameRevision, type UploadQuestion } from '../../lib/backup/backupPolicy';
import {
  readStoredMediaKeys,
  recordCompletedUpload,
  recordPendingUpload,
  type PendingUpload,
  type Revision,
} from '../../lib/backup/backupState';
import { isLedgerEmpty, type RecordCounts } from '../../lib/backup/ledgerContents';
import { readChangeState } from '../../lib/database/changeState';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { ApiError } from '../api/apiError';
import { createStepListener, type CloudContext } from './backupContext';
import { buildBackupBase, checkCloudState, type CloudState } from './cloudState';
import { uploadMissingPhotos } from './photoTransfer';
import { runCleanup, SOURCE_DATABASE_NAME } from './scratchData';
import { UPLOAD_PATH, writeUploadFile } from './snapshotFiles';

export interface BackupOptions {
  /** Never uploads an empty ledger, and asks the server only about photos that are new. */
  isAutomatic?: boolean;
  /** The cloud state that the seller saw and agreed to replace. It is void if that has changed. */
  consent?: { latest: Revision | null };
}

export type BackupResult =
  | { outcome: 'uploaded'; skippedPhotoCount: number }
  | { outcome: 'emptyLedger' }
  | { outcome: UploadQuestion };

interface PreparedSnapshot {
  upload: PendingUpload;
  recordCounts: RecordCounts;
  mediaKeys: string[];
}

/** Uploads the photos and then a snapshot, unless the seller has to be asked first. */
export async function backUpLedger(
  context: CloudContext,
  { isAutomatic, consent }: BackupOptions = {},
): Promise<BackupResult> {
  context.onProgress?.('checking', 0);
  const cloud = await checkCloudState(context);
  if (cloud.question && !isConsentValid(consent, cloud)) return { outcome: cloud.question };

  try {
    const snapshot = await prepareSnapshot(context);
    if (isAutomatic && isLedgerEmpty(snapshot.recordCounts)) return { outcome: 'emptyLedger' };
    // The server keeps the photos of its latest revision, which is the base if nothing was asked.
    const knownKeys =
      isAutomatic && !cloud.question ? await readStoredMediaKeys(context.database) : [];
    return await uploadSnapshot(context, snapshot, cloud.latest, new Set(knownKeys));
  } catch (error) {
    if (error instanceof ApiError && error.status === 412) return { outcome: 'conflict' };
    throw error;
  } finally {
    await runCleanup(() => context.services.files.delete(UPLOAD_PATH));
  }
}

function isConsentValid(consent: BackupOptions['consent'], { latest }: CloudState): boolean {
  if (!consent) return false;
  return consent.latest && latest
    ? isSameRevision(consent.latest, latest)
    : consent.latest === latest;
}

/** Pages through a copy of the database, so that the seller can go on saving orders. */
async function prepareSnapshot(context: CloudContext): Promise<PreparedSnapshot> {
  const { databases } = context.services;
  const reportProgress = createStepListener(context, 'preparing');
  await reportProgress(0);
  const snapshotAt = Date.now();
  try {
    await databases.delete(SOURCE_DATABASE_NAME);
    await databases.copy(LEDGER_DATABASE_NAME, SOURCE_DATABASE_NAME);
    const source = await databases.open(SOURCE_DATABASE_NAME);
    try {
      const { changeCount } = await readChangeState(source);
      const { snapshotId, sizeBytes, recordCounts, mediaKeys } = await writeUploadFile(
        context,
        source,
        reportProgress,
      );
      return {
        upload: { snapshotId, sizeBytes, changeCount, snapshotAt },
        recordCounts,
        mediaKeys,
      };
    } finally {
      await source.closeAsync();
    }
  } finally {
    await runCleanup(() => databases.delete(SOURCE_DATABASE_NAME));
  }
}

async function uploadSnapshot(
  context: CloudContext,
  { upload, mediaKeys }: PreparedSnapshot,
  latest: Revision | null,
  knownKeys: Set<string>,
): Promise<BackupResult> {
  const { services, database, email, token, signal, onProgress } = context;
  const skippedKeys = new Set(
    await uploadMissingPhotos(
      services,
      token,
      mediaKeys.filter((key) => !knownKeys.has(key)),
      {
        signal,
        onProgress: (fraction) => onProgress?.('uploadingPhotos', fraction),
      },
    ),
  );

  await recordPendingUpload(database, upload);
  onProgress?.('uploading', 0);
  const receipt = await services.backup.uploadSnapshot(
    token,
    UPLOAD_PATH,
    latest?.revision ?? null,
    {
      signal,
      onProgress: ({ transferredBytes, totalBytes }) =>
        onProgress?.('uploading', totalBytes ? transferredBytes / totalBytes : 0),
    },
  );
  const storedKeys = mediaKeys.filter((key) => !skippedKeys.has(key));
  await recordCompletedUpload(database, upload, buildBackupBase(email, receipt), storedKeys);
  return { outcome: 'uploaded', skippedPhotoCount: skippedKeys.size };
}
