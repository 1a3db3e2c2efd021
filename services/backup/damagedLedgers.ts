import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import type { FilePath, FileStore } from '../files/files';
import type { Services } from '../services';
import { COPY_DIRECTORY } from './snapshotFiles';

export const DAMAGED_LEDGER_DIRECTORY = 'documents/damaged-ledgers';

export async function listDamagedFiles(files: FileStore): Promise<string[]> {
  return (await files.list(DAMAGED_LEDGER_DIRECTORY)).sort();
}

/**
 * Moves the closed ledger and its pre-restore copies to `DAMAGED_LEDGER_DIRECTORY`, so that the next
 * open creates an empty ledger. Nothing is overwritten, and a repeated call completes a failed one.
 */
export async function quarantineLedger({
  databases,
  files,
}: Pick<Services, 'databases' | 'files'>): Promise<void> {
  // The new ledger does not list these copies, so the clean-up would delete them.
  for (const name of await files.list(COPY_DIRECTORY)) {
    await files.move(`${COPY_DIRECTORY}/${name}`, `${DAMAGED_LEDGER_DIRECTORY}/${name}`);
  }
  await databases.moveToFile(LEDGER_DATABASE_NAME, await findUnusedPath(files));
}

async function findUnusedPath(files: FileStore): Promise<FilePath> {
  for (let index = 1; ; index += 1) {
    const path: FilePath = `${DAMAGED_LEDGER_DIRECTORY}/ledger-${index}.db`;
    if (!(await files.exists(path))) return path;
  }
}
