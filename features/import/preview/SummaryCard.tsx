import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Column } from '../../../components/layout/Stack';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { getProfitColor } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import { ValueRow } from '../../../components/ValueRow';
import { countPlannedRecords } from '../../../lib/import/importPlan';
import { listUnansweredRates, type ImportPreview } from '../../../lib/import/previewImport';
import { formatMoney } from '../../../lib/money/format';
import { formatRecordCounts } from '../importText';

const LISTED_ROW_COUNT = 8;

function formatRowNumbers(rowNumbers: number[]): string {
  const listed = rowNumbers.slice(0, LISTED_ROW_COUNT).join(', ');
  return rowNumbers.length > LISTED_ROW_COUNT ? `${listed}…` : listed;
}

export function SummaryCard({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { kind, plan, rejectedRows, totals, lineCount, missingCostCount, nameOnlyRowNumbers } =
    preview;
  const counts = countPlannedRecords(plan);
  const duplicateCount = plan.duplicateRowNumbers.length;
  const otherRecords = formatRecordCounts({ ...counts, [kind]: 0 }, t);
  // Profit would look far too high while a rate, or every cost, is missing.
  const hasCosts = missingCostCount < lineCount && listUnansweredRates(preview).length === 0;
  return (
    <Card>
      <MetricRow
        metrics={[
          {
            label: t(`import.preview.toAdd.${kind}`),
            value: t('import.number', { value: counts[kind] }),
          },
          {
            label: t('import.preview.duplicates'),
            value: t('import.number', { value: duplicateCount }),
          },
          {
            label: t('import.preview.rejected'),
            value: t('import.number', { value: rejectedRows.length }),
            color: rejectedRows.length > 0 ? 'danger' : 'primary',
          },
        ]}
      />
      {totals.map(({ currency, sale, cost, profit }) => (
        <Fragment key={currency}>
          <Divider />
          <Column gap={4}>
            <ValueRow
              isTotal
              label={t('import.preview.sales')}
              value={formatMoney(sale, currency)}
            />
            {hasCosts && (
              <>
                <ValueRow label={t('common.cost')} value={formatMoney(cost, currency)} />
                <ValueRow
                  label={t('common.profit')}
                  value={formatMoney(profit, currency, { signed: true })}
                  valueColor={getProfitColor(profit)}
                />
              </>
            )}
          </Column>
        </Fragment>
      ))}
      {otherRecords !== '' && (
        <Text variant="caption" color="muted">
          {t('import.preview.alsoCreates', { records: otherRecords })}
        </Text>
      )}
      {missingCostCount > 0 && (
        <Notice
          tone="warning"
          message={t('import.preview.missingCost', { count: missingCostCount })}
        />
      )}
      {nameOnlyRowNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={t('import.preview.nameOnlyNotice', {
            count: nameOnlyRowNumbers.length,
            rows: formatRowNumbers(nameOnlyRowNumbers),
          })}
        />
      )}
      {preview.possiblyChangedRowNumbers.length > 0 && (
        <Notice
          tone="warning"
          message={t('import.preview.changedNotice', {
            count: preview.possiblyChangedRowNumbers.length,
            rows: formatRowNumbers(preview.possiblyChangedRowNumbers),
          })}
        />
      )}
      {duplicateCount > 0 && (
        <Notice
          message={t('import.preview.duplicateNotice', {
            count: duplicateCount,
            rows: formatRowNumbers(plan.duplicateRowNumbers),
          })}
        />
      )}
    </Card>
  );
}
