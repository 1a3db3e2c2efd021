import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../hooks/useServices';
import { XLSX_MIME_TYPE } from '../../lib/spreadsheet/writeXlsx';

const EXPORT_DIRECTORY = 'cache/exports';

interface SpreadsheetFiles {
  /** Removes earlier exports, which hold costs and customers' details. */
  clearFiles: () => Promise<void>;
  saveFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  shareFile: (fileName: string) => Promise<void>;
  /** Runs `operation`, and shows a failure instead of throwing it. */
  reportFailure: (operation: () => Promise<void>) => Promise<void>;
}

export function useSpreadsheetFiles(): SpreadsheetFiles {
  const { files, sharing } = useServices();
  const { t } = useTranslation();
  return {
    clearFiles: () => files.delete(EXPORT_DIRECTORY),
    saveFile: (fileName, bytes) => files.writeBytes(`${EXPORT_DIRECTORY}/${fileName}`, bytes),
    shareFile: (fileName) =>
      sharing.shareFile(`${EXPORT_DIRECTORY}/${fileName}`, {
        mimeType: XLSX_MIME_TYPE,
        title: fileName,
      }),
    reportFailure: (operation) =>
      operation().catch(() => showToast({ tone: 'danger', message: t('export.failed') })),
  };
}
