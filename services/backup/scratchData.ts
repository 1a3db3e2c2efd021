import { listRestoreCopies } from '../../lib/backup/restoreCopies';
import type { FilePath } from '../files/files';
import type { BackupContext } from './backupContext';
import { COPY_DIRECTORY, DOWNLOAD_PATH, getCopyPath, UPLOAD_PATH } from './snapshotFiles';

export const SOURCE_DATABASE_NAME = 'backup-source.db';
export const STAGING_DATABASE_NAME = 'restore-staging.db';

/** The next launch repeats a failed clean-up, so it never fails the operation that it follows. */
export async function runCleanup(cleanUp: () => Promise<unknown>): Promise<void> {
  await cleanUp().catch(() => undefined);
}

/** Removes the files of dropped copies, and of copies whose restore did not commit. */
export async function deleteUnlistedCopies({
  services: { files },
  database,
}: BackupContext): Promise<void> {
  const keptPaths = (await database.read(listRestoreCopies)).map((copy) => getCopyPath(copy.id));
  for (const name of await files.list(COPY_DIRECTORY)) {
    const path: FilePath = `${COPY_DIRECTORY}/${name}`;
    if (!keptPaths.includes(path)) await files.delete(path);
  }
}

/** Removes what a backup or restore leaves behind when the app is killed. */
export async function deleteScratchData(context: BackupContext): Promise<void> {
  const { databases, files } = context.services;
  await databases.delete(SOURCE_DATABASE_NAME);
  await databases.delete(STAGING_DATABASE_NAME);
  await files.delete(UPLOAD_PATH);
  await files.delete(DOWNLOAD_PATH);
  await deleteUnlistedCopies(context);
}
