import { isMediaKey, listMediaKeys } from '../../lib/backup/ledgerContents';
import { listCopyMediaKeys } from '../../lib/backup/restoreCopies';
import { PHOTO_DIRECTORY } from '../photos/photos';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { BackupContext, CloudContext } from './backupContext';
import { listDamagedFiles } from './damagedLedgers';
import { downloadPhotos } from './photoTransfer';

export const UNUSED_PHOTO_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const UNUSED_PHOTOS_STORAGE_KEY = 'unusedPhotos';

/** Returns the photos that the ledger names and this phone lacks. */
export async function listMissingPhotos({ services, database }: BackupContext): Promise<string[]> {
  const mediaKeys = await database.read(listMediaKeys);
  const storedKeys = new Set(await services.files.list(PHOTO_DIRECTORY));
  return mediaKeys.filter((key) => !storedKeys.has(key));
}

export async function downloadMissingPhotos(
  context: CloudContext,
  onDownloaded?: (key: string) => void,
): Promise<void> {
  const { services, token, signal, onProgress } = context;
  const missingKeys = await listMissingPhotos(context);
  if (missingKeys.length === 0) return;
  onProgress?.('downloadingPhotos', 0);
  await downloadPhotos(services, token, missingKeys, {
    signal,
    onDownloaded,
    onProgress: (fraction) => onProgress?.('downloadingPhotos', fraction),
  });
}

/**
 * Deletes each photo that no ledger row and no pre-restore copy has named at any call during the
 * last week. The delay protects a photo that only an unsaved form or an Undo refers to.
 */
export async function deleteUnusedPhotos(
  { services: { files, photos }, database }: BackupContext,
  preferences: KeyValueStore,
  now: number,
): Promise<void> {
  // A damaged ledger cannot be asked which photos it names.
  if ((await listDamagedFiles(files)).length > 0) return;
  const storedKeys = (await files.list(PHOTO_DIRECTORY)).filter(isMediaKey);
  if (storedKeys.length === 0) return;
  const usedKeys = new Set(
    await database.read(async (executor) => [
      ...(await listMediaKeys(executor)),
      ...(await listCopyMediaKeys(executor)),
    ]),
  );
  const previousTimes = JSON.parse(
    (await preferences.getItem(UNUSED_PHOTOS_STORAGE_KEY)) ?? '{}',
  ) as Record<string, number>;
  const unusedSinceTimes: Record<string, number> = {};
  for (const key of storedKeys.filter((storedKey) => !usedKeys.has(storedKey))) {
    const unusedSince = previousTimes[key] ?? now;
    if (now - unusedSince >= UNUSED_PHOTO_RETENTION_MS) await files.delete(photos.getPath(key));
    else unusedSinceTimes[key] = unusedSince;
  }
  await preferences.setItem(UNUSED_PHOTOS_STORAGE_KEY, JSON.stringify(unusedSinceTimes));
}
