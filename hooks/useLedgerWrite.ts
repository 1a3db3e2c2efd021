import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, showToastWhileSlow } from '../components/overlays/toastStore';
import type { Database } from '../lib/database/database';
import { describeWriteError } from './describeWriteError';
import { useDatabase } from './useDatabase';
import { invalidateLedger } from './useLedgerQuery';
import { useServices } from './useServices';

export type WriteResult<Value> = { ok: true; value: Value } | { ok: false; error: unknown };

interface WriteOptions<Value> {
  /** The toast shown on success. */
  message?: string | ((value: Value) => string);
  /** Adds Undo to the toast; it receives what the write returned. */
  undo?: (database: Database, value: Value) => Promise<unknown>;
}

export type LedgerWriter = <Value>(
  write: (database: Database) => Promise<Value>,
  options?: WriteOptions<Value>,
) => Promise<WriteResult<Value>>;

/** Returns a function that runs one write and reloads the queries. A failure is shown, not thrown. */
export function useLedgerWrite(): LedgerWriter {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { t } = useTranslation();

  return useCallback(
    async function writeLedger<Value>(
      write: (database: Database) => Promise<Value>,
      { message, undo }: WriteOptions<Value> = {},
    ): Promise<WriteResult<Value>> {
      try {
        const value = await showToastWhileSlow(write(database), t('common.saving'));
        void invalidateLedger(queryClient);
        if (message) {
          haptics.success();
          showToast({
            message: typeof message === 'string' ? message : message(value),
            action: undo && {
              label: t('common.undo'),
              onPress: () => writeLedger(() => undo(database, value)),
            },
          });
        }
        return { ok: true, value };
      } catch (error) {
        haptics.error();
        showToast({ tone: 'danger', message: describeWriteError(error, t) });
        return { ok: false, error };
      }
    },
    [database, haptics, queryClient, t],
  );
}
