import { AUTOMATIC_INTERVAL_MS, isAutomaticBackupDue } from '../../lib/backup/backupPolicy';
import { readBackupState } from '../../lib/backup/backupState';
import { deleteUnusedPhotos, listMissingPhotos } from '../../services/backup/photoFiles';
import { deleteScratchData } from '../../services/backup/scratchData';
import { useSession } from '../account/useSession';
import { isAutomaticBackupEnabled } from './automaticBackupSetting';
import { runTask, useBackupStore } from './backupStore';
import { runBackup, runPhotoDownload, type BackupEnvironment } from './backupTasks';

export const RETRY_DELAY_MS = 10 * 60 * 1000;

/** When each job may next run, in epoch milliseconds. */
export type Schedule = Record<'backup' | 'photoDownload' | 'cleanup', number>;

export function createSchedule(): Schedule {
  return { backup: 0, photoDownload: 0, cleanup: 0 };
}

/** Checked just before each start, because starting a task would cancel the seller's own. */
function isIdle(): boolean {
  return useBackupStore.getState().task === null;
}

/** A `nextRunAt` beyond the longest delay means that the clock has been set back. */
function isDeferred(nextRunAt: number): boolean {
  const remainingMs = nextRunAt - Date.now();
  return remainingMs > 0 && remainingMs <= AUTOMATIC_INTERVAL_MS;
}

/** Runs the jobs that are due and updates `schedule`. A failed job waits for its next turn. */
export async function runBackgroundWork(
  environment: BackupEnvironment,
  schedule: Schedule,
): Promise<void> {
  if (environment.services.appState.getState() !== 'active') return;
  for (const runJob of [backUpChanges, retryPhotos, cleanUpFiles]) {
    if (isIdle()) await runJob(environment, schedule).catch(() => undefined);
  }
}

async function backUpChanges(environment: BackupEnvironment, schedule: Schedule): Promise<void> {
  const { network, preferences } = environment.services;
  const { status, email } = useSession.getState();
  if (status !== 'signedIn' || isDeferred(schedule.backup)) return;
  if (!(await isAutomaticBackupEnabled(preferences)) || !(await network.isOnline())) return;
  if (
    !isAutomaticBackupDue(await readBackupState(environment.database), email, Date.now()) ||
    !isIdle()
  )
    return;
  schedule.backup = Date.now() + RETRY_DELAY_MS;
  await runBackup(environment, { isAutomatic: true });
  schedule.backup = Date.now() + AUTOMATIC_INTERVAL_MS;
}

async function retryPhotos(environment: BackupEnvironment, schedule: Schedule): Promise<void> {
  if (useSession.getState().status !== 'signedIn' || isDeferred(schedule.photoDownload)) return;
  // The check reads every photo key and file name, so it is not repeated without cause.
  if (!useBackupStore.getState().mayLackPhotos) return;
  if (!(await environment.services.network.isOnline())) return;
  schedule.photoDownload = Date.now() + RETRY_DELAY_MS;
  const mayLackPhotos = (await listMissingPhotos(environment)).length > 0;
  if (!isIdle()) return;
  useBackupStore.setState({ mayLackPhotos });
  if (mayLackPhotos) await runPhotoDownload(environment, 'maintenance');
}

async function cleanUpFiles(environment: BackupEnvironment, schedule: Schedule): Promise<void> {
  if (Date.now() < schedule.cleanup) return;
  // Once a launch: no form can then have been holding a photo for a week.
  schedule.cleanup = Infinity;
  await runTask('maintenance', async () => {
    await deleteScratchData(environment);
    await deleteUnusedPhotos(environment, environment.services.preferences, Date.now());
  });
}
