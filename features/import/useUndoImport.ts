import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { undoImport, type UndoResult } from '../../lib/import/undoImport';
import { describeRemovedRecords } from './importText';

export type UndoHandler = (importId: string, fileName: string) => Promise<void>;

interface ImportUndo {
  requestUndo: UndoHandler;
  /** Set after an Undo that had to keep records. */
  partialUndo: UndoResult | null;
  dismissPartialUndo: () => void;
}

export function useUndoImport(onUndone: () => void): ImportUndo {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const [partialUndo, setPartialUndo] = useState<UndoResult | null>(null);

  async function requestUndo(importId: string, fileName: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'arrow-undo-outline',
      tone: 'danger',
      title: t('import.undo.title'),
      message: t('import.undo.message', { fileName }),
      confirmLabel: t('import.undo.confirm'),
    });
    if (!isConfirmed) return;
    const result = await writeLedger((database) => undoImport(database, importId));
    if (!result.ok) return;
    if (result.value.keptRecords.length > 0) setPartialUndo(result.value);
    else showToast({ message: describeRemovedRecords(result.value.removedCounts, t) });
    onUndone();
  }

  return { requestUndo, partialUndo, dismissPartialUndo: () => setPartialUndo(null) };
}
