import { runCloudCheck, runRestore } from './backupTasks';
import { useBackupEnvironment } from './useBackupEnvironment';

/** Returns a function that restores without asking. If it rejects, the ledger is unchanged. */
export function useRestoreLatestBackup(): () => Promise<'restored' | 'noBackup'> {
  const environment = useBackupEnvironment();
  return async () => {
    const { latest } = await runCloudCheck(environment);
    if (!latest) return 'noBackup';
    await runRestore(environment, { backup: latest });
    return 'restored';
  };
}
