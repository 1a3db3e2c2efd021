import type { Database } from '../../lib/database/database';
import { ApiError } from '../api/apiError';
import type { Services } from '../services';

export type BackupStep =
  | 'checking'
  | 'preparing'
  | 'uploadingPhotos'
  | 'uploading'
  | 'downloading'
  | 'validating'
  | 'copying'
  | 'replacing'
  | 'downloadingPhotos';

/** What one backup or restore works with. Only one may run at a time: they share scratch files. */
export interface BackupContext {
  services: Pick<Services, 'backup' | 'crypto' | 'databases' | 'files' | 'photos'>;
  database: Database;
  signal?: AbortSignal;
  /** `fraction` is the completed part of `step`, from 0 to 1. */
  onProgress?: (step: BackupStep, fraction: number) => void;
}

export interface CloudContext extends BackupContext {
  email: string;
  token: string;
}

/** Returns a listener for a local step, which throws once the operation has been cancelled. */
export function createStepListener(
  { signal, onProgress }: BackupContext,
  step: BackupStep,
): (fraction: number) => Promise<void> {
  return async (fraction) => {
    if (signal?.aborted) throw new ApiError('cancelled');
    onProgress?.(step, fraction);
  };
}
