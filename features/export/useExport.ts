import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../hooks/useDatabase';
import { useProgressTask } from '../../hooks/useProgressTask';
import { getToday } from '../../lib/dates/localDate';
import { exportLedger, type ExportPart } from '../../lib/export/exportLedger';
import type { ImportKind } from '../../lib/import/fields';
import type { OrderFilter } from '../../lib/orders/orderFilter';
import { buildExportLabels } from './exportLabels';
import { useSpreadsheetFiles } from './useSpreadsheetFiles';

export interface ExportedFile {
  kind: ImportKind;
  fileName: string;
  recordCount: number;
}

interface LedgerExport {
  fraction: number | null;
  exportedFiles: ExportedFile[];
  startExport: (kind: ImportKind, orderFilter?: OrderFilter) => Promise<void>;
}

export function useExport(): LedgerExport {
  const { t } = useTranslation();
  const database = useDatabase();
  const { fraction, runTask } = useProgressTask();
  const { clearFiles, saveFile, shareFile, reportFailure } = useSpreadsheetFiles();
  const [exportedFiles, setExportedFiles] = useState<ExportedFile[]>([]);

  async function exportFiles(kind: ImportKind, orderFilter?: OrderFilter): Promise<void> {
    const labels = buildExportLabels(kind, t);
    const baseName = t('export.fileName', { kind: labels.sheetName, date: getToday() });
    const savedFiles: ExportedFile[] = [];

    async function savePart({ bytes, recordCount }: ExportPart): Promise<void> {
      const suffix = savedFiles.length === 0 ? '' : ` (${savedFiles.length + 1})`;
      const fileName = `${baseName}${suffix}.xlsx`;
      await saveFile(fileName, bytes);
      savedFiles.push({ kind, fileName, recordCount });
    }

    setExportedFiles([]);
    const isComplete = await runTask(async (onProgress) => {
      await clearFiles();
      await exportLedger(database, { kind, orderFilter, labels, savePart, onProgress });
      // This throws if the screen was closed while the last file was written.
      onProgress(1);
      return true;
    });
    if (!isComplete) return;
    setExportedFiles(savedFiles);
    // The share sheet takes one file, so the seller shares several from the list.
    const [firstFile] = savedFiles;
    if (firstFile && savedFiles.length === 1) await shareFile(firstFile.fileName);
  }

  return {
    fraction,
    exportedFiles,
    startExport: (kind, orderFilter) => reportFailure(() => exportFiles(kind, orderFilter)),
  };
}
