import type { TFunction } from 'i18next';

import { SnapshotError } from '../../lib/backup/snapshotError';
import { isCorruptionError } from '../../lib/database/corruption';
import { ApiError } from '../../services/api/apiError';
import { describeApiError } from '../account/describeApiError';

export function describeBackupError(error: unknown, t: TFunction): string {
  if (error instanceof SnapshotError) return t(`backup.errors.${error.code}`);
  if (isCorruptionError(error)) return t('recovery.reason');
  if (error instanceof ApiError && error.code === 'not_found') return t('backup.errors.notFound');
  if (error instanceof ApiError && error.code === 'payload_too_large')
    return t('backup.errors.tooLarge');
  return describeApiError(error, t);
}
