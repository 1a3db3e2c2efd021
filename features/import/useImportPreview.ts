import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useDatabase } from '../../hooks/useDatabase';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useSettings } from '../../hooks/useSettings';
import {
  previewImport,
  type ImportPreview,
  type ImportSource,
} from '../../lib/import/previewImport';
import { buildImportOptions, type ImportOptions } from '../../lib/import/types';

interface ImportPreviewState {
  /** The last result stays while a changed answer is being applied. */
  preview: ImportPreview | null;
  options: ImportOptions;
  fraction: number | null;
  /** Checks the rows again with `changes` applied to the seller's answers. */
  updatePreview: (changes?: Partial<ImportOptions>) => Promise<void>;
  closePreview: () => void;
}

export function useImportPreview(source: ImportSource): ImportPreviewState {
  const { t } = useTranslation();
  const database = useDatabase();
  const { fraction, runTask, cancelTask } = useProgressTask();
  const [options, setOptions] = useState(buildImportOptions(useSettings()));
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function updatePreview(changes?: Partial<ImportOptions>): Promise<void> {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    try {
      await runTask(async (onProgress) => {
        const nextPreview = await previewImport(database, source, nextOptions, onProgress);
        // This throws if a later answer or Back has cancelled the run.
        onProgress(1);
        setPreview(nextPreview);
      });
    } catch {
      // The earlier preview no longer matches the answers, so it must not be imported.
      setPreview(null);
      showToast({ tone: 'danger', message: t('import.preview.failed') });
    }
  }

  function closePreview(): void {
    cancelTask();
    setPreview(null);
  }

  return { preview, options, fraction, updatePreview, closePreview };
}
