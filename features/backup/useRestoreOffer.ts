import { countRecords, isLedgerEmpty } from '../../lib/backup/ledgerContents';
import { runCloudCheck } from './backupTasks';
import { useBackupEnvironment } from './useBackupEnvironment';
import { useRestore } from './useRestore';

/** Returns a function that offers an empty phone its account's backup, and resolves with the answer. */
export function useRestoreOffer(): () => Promise<boolean> {
  const environment = useBackupEnvironment();
  const requestRestore = useRestore();
  return async () => {
    // Signing in has succeeded even if this check fails; the Backup screen repeats it.
    const cloud = await runCloudCheck(environment).catch(() => null);
    if (!cloud?.latest || cloud.question !== 'conflict') return false;
    const isEmpty = isLedgerEmpty(await environment.database.read(countRecords));
    return isEmpty && requestRestore({ backup: cloud.latest }, 'offer');
  };
}
