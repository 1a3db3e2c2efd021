import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ImportPreview } from '../../lib/import/previewImport';
import type { ImportResult } from '../../lib/import/runImport';
import { formatRecordCount, formatRecordCounts } from './importText';
import { RejectedRowsCard } from './RejectedRowsCard';
import { useStepBack } from './useStepBack';
import type { UndoHandler } from './useUndoImport';

const TABS = { orders: 'Orders', products: 'Products', contacts: 'Contacts' } as const;

interface ResultStepProps {
  fileName: string;
  preview: ImportPreview;
  result: ImportResult;
  onUndo: UndoHandler;
  onClose: () => void;
}

export function ResultStep({
  fileName,
  preview: { kind, rejectedRows },
  result,
  onUndo,
  onClose,
}: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  useStepBack(onClose);
  const otherRecords = formatRecordCounts({ ...result.addedCounts, [kind]: 0 }, t);
  return (
    <ScrollScreen
      title={t('import.title')}
      subtitle={fileName}
      footer={
        <>
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('common.undo')}
            onPress={() => onUndo(result.importId, fileName)}
          />
          <Button
            grow
            label={t(`import.result.view.${kind}`)}
            onPress={() => navigation.popTo('Tabs', { screen: TABS[kind] })}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('import.result.title', {
          records: formatRecordCount(kind, result.addedCounts[kind], t),
        })}
        message={otherRecords && t('import.result.alsoCreated', { records: otherRecords })}
      >
        <Button variant="plain" label={t('import.result.importAnother')} onPress={onClose} />
      </EmptyState>
      <RejectedRowsCard rows={rejectedRows} />
    </ScrollScreen>
  );
}
