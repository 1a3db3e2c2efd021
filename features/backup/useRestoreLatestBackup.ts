import { readBackupState } from '../../lib/backup/backupState';
import { runCloudCheck, runRestore } from './backupTasks';
import { useBackupEnvironment } from './useBackupEnvironment';

/** Returns a function that restores without asking. If it rejects, the ledger is unchanged. */
export function useRestoreLatestBackup(): () => Promise<'restored' | 'noBackup'> {
  const environment = useBackupEnvironment();
  return async () => {
    const { latest, question } = await runCloudCheck(environment);
    if (!latest) return 'noBackup';
    const { firstUnbackedChangeAt } = await readBackupState(environment.database);
    // Restoring identical content would only displace the copy that Undo restore returns to.
    if (question === null && firstUnbackedChangeAt === null) return 'restored';
    await runRestore(environment, { backup: latest });
    return 'restored';
  };
}
