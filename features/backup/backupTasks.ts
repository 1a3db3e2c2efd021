import type { QueryClient } from '@tanstack/react-query';

import { invalidateLedger } from '../../hooks/useLedgerQuery';
import { notifyPhotoDownloaded } from '../../hooks/usePhotoRevision';
import type { RestoreCopy } from '../../lib/backup/restoreCopies';
import { isCorruptionError } from '../../lib/database/corruption';
import type { Database } from '../../lib/database/database';
import { ApiError } from '../../services/api/apiError';
import type { BackupContext, CloudContext } from '../../services/backup/backupContext';
import type { BackupSummary } from '../../services/backup/backupServices';
import {
  backUpLedger,
  type BackupOptions,
  type BackupResult,
} from '../../services/backup/backUpLedger';
import { checkCloudState, type CloudState } from '../../services/backup/cloudState';
import { downloadMissingPhotos } from '../../services/backup/photoFiles';
import { restoreBackup, restoreCopy } from '../../services/backup/restoreLedger';
import type { Services } from '../../services/services';
import { runAuthorized } from '../account/useSession';
import { reportCorruption } from '../recovery/recoveryStore';
import { runTask, useBackupStore, type TaskKind } from './backupStore';

export interface BackupEnvironment {
  services: Services;
  database: Database;
  queryClient: QueryClient;
}

export type RestoreSource = { backup: BackupSummary } | { copy: RestoreCopy };

export function isCancellation(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'cancelled';
}

/** Runs a task, records its failure for the Backup screen, and reloads the ledger's queries. */
function runLedgerTask<Result>(
  { services, database, queryClient }: BackupEnvironment,
  kind: TaskKind,
  run: (context: BackupContext) => Promise<Result>,
): Promise<Result> {
  return runTask(kind, async (controls) => {
    const isReported = kind !== 'maintenance';
    if (isReported) useBackupStore.setState({ failure: null });
    try {
      return await run({ services, database, ...controls });
    } catch (error) {
      // A backup reads a copy of the file, on a connection that `database` does not observe.
      if (isCorruptionError(error)) reportCorruption();
      if (isReported && !isCancellation(error))
        useBackupStore.setState({ failure: { kind, error } });
      throw error;
    } finally {
      await invalidateLedger(queryClient);
    }
  });
}

function runSignedIn<Result>(
  { services }: BackupEnvironment,
  context: BackupContext,
  run: (context: CloudContext) => Promise<Result>,
): Promise<Result> {
  return runAuthorized(services.secureStore, (credentials) => run({ ...context, ...credentials }));
}

function downloadAndShowPhotos(context: CloudContext): Promise<void> {
  return downloadMissingPhotos(context, notifyPhotoDownloaded);
}

export function runCloudCheck(environment: BackupEnvironment): Promise<CloudState> {
  return runLedgerTask(environment, 'maintenance', async (context) => {
    const cloud = await runSignedIn(environment, context, checkCloudState);
    useBackupStore.setState({ question: cloud.question });
    return cloud;
  });
}

export function runBackup(
  environment: BackupEnvironment,
  options: BackupOptions,
): Promise<BackupResult> {
  return runLedgerTask(
    environment,
    options.isAutomatic ? 'automaticBackup' : 'backup',
    async (context) => {
      const result = await runSignedIn(environment, context, (cloudContext) =>
        backUpLedger(cloudContext, options),
      );
      const { outcome } = result;
      useBackupStore.setState({
        question: outcome === 'conflict' || outcome === 'differentAccount' ? outcome : null,
      });
      return result;
    },
  );
}

export function runPhotoDownload(
  environment: BackupEnvironment,
  kind: 'photos' | 'maintenance',
): Promise<void> {
  return runLedgerTask(environment, kind, (context) =>
    runSignedIn(environment, context, downloadAndShowPhotos),
  );
}

/** Rejects only if the ledger is unchanged. */
export function runRestore(environment: BackupEnvironment, source: RestoreSource): Promise<void> {
  return runLedgerTask(environment, 'restore', async (context) => {
    if ('copy' in source) await restoreCopy(context, source.copy);
    else
      await runSignedIn(environment, context, (cloudContext) =>
        restoreBackup(cloudContext, source.backup),
      );
    useBackupStore.setState({ question: null, mayLackPhotos: true });
    // The Backup screen reports the photos that remain missing, and they are retried later.
    await runSignedIn(environment, context, downloadAndShowPhotos).catch((error: unknown) => {
      // A retry cannot succeed until the seller frees storage.
      if (!(error instanceof ApiError))
        useBackupStore.setState({ failure: { kind: 'photos', error } });
    });
  });
}
