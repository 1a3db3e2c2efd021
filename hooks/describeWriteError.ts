import type { TFunction } from 'i18next';

import { LedgerError } from '../lib/database/ledgerError';

/** Any failure other than a violated rule comes from storage, most often a full disk. */
export function describeWriteError(error: unknown, t: TFunction): string {
  return error instanceof LedgerError ? t(`errors.ledger.${error.code}`) : t('common.saveFailed');
}
