import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { describeWriteError } from '../../hooks/describeWriteError';
import { useDatabase } from '../../hooks/useDatabase';
import { invalidateLedger } from '../../hooks/useLedgerQuery';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../hooks/useServices';
import type { ImportPreview } from '../../lib/import/previewImport';
import { runImport, type ImportResult } from '../../lib/import/runImport';
import type { FlagAnswers } from '../../lib/import/types';

interface ImportRun {
  fraction: number | null;
  result: ImportResult | null;
  startImport: (preview: ImportPreview, flagAnswers: FlagAnswers) => Promise<void>;
  stopImport: () => void;
}

export function useImportRun(fileName: string): ImportRun {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { fraction, runTask, cancelTask } = useProgressTask();
  const [result, setResult] = useState<ImportResult | null>(null);

  async function startImport(preview: ImportPreview, flagAnswers: FlagAnswers): Promise<void> {
    try {
      const importResult = await runTask((onProgress) =>
        runImport(database, preview, { fileName, flagAnswers, onProgress }),
      );
      if (!importResult) return showToast({ message: t('import.progress.stopped') });
      void invalidateLedger(queryClient);
      haptics.success();
      setResult(importResult);
    } catch (error) {
      haptics.error();
      showToast({ tone: 'danger', message: describeWriteError(error, t) });
    }
  }

  return { fraction, result, startImport, stopImport: cancelTask };
}
