import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Notice } from '../../components/Notice';
import { assignColumn, listMissingFields } from '../../lib/import/fields';
import { countMappedColumns } from '../../lib/import/headers';
import type { ImportSource } from '../../lib/import/previewImport';
import { listColumns } from '../../lib/import/table';
import type { Sheet } from '../../lib/spreadsheet/types';
import { ColumnRow } from './ColumnRow';
import { describeMissingFields } from './importText';
import { SheetCard } from './SheetCard';
import { useStepBack } from './useStepBack';

interface ColumnsStepProps {
  fileName: string;
  sheets: Sheet[];
  source: ImportSource;
  onChange: (source: ImportSource) => void;
  onNext: () => void;
  onBack: () => void;
}

export function ColumnsStep({ onNext, onBack, ...sheetProps }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  useStepBack(onBack);
  const { source, onChange } = sheetProps;
  const { kind, sheet, headerIndex, mapping } = source;
  const columns = listColumns(sheet, headerIndex);
  const missingFields = listMissingFields(kind, mapping);
  const hasRows = sheet.rows.length > headerIndex + 1;
  const isReady = hasRows && missingFields.length === 0;
  return (
    <ScrollScreen
      overlapsHeader
      title={t('import.columns.title')}
      subtitle={t('import.columns.subtitle')}
      footer={<Button grow label={t('import.columns.next')} disabled={!isReady} onPress={onNext} />}
    >
      <SheetCard {...sheetProps} />
      {!isReady && (
        <Notice
          tone="warning"
          message={hasRows ? describeMissingFields(missingFields, t) : t('import.columns.noRows')}
        />
      )}
      <Card
        gap={6}
        title={t('import.columns.heading')}
        trailing={t('import.columns.matched', {
          matchedCount: countMappedColumns(mapping),
          columnCount: columns.length,
        })}
      >
        {columns.map((column, index) => (
          <Fragment key={column.columnIndex}>
            {index > 0 && <Divider />}
            <ColumnRow
              column={column}
              source={source}
              onAssign={(field) =>
                onChange({ ...source, mapping: assignColumn(mapping, column.columnIndex, field) })
              }
            />
          </Fragment>
        ))}
      </Card>
    </ScrollScreen>
  );
}
