import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow } from '../../components/MetricRow';
import type { RecordCounts } from '../../lib/backup/ledgerContents';

const RECORD_NAMES = ['orders', 'products', 'contacts'] as const;

export function RecordCountMetrics({
  recordCounts,
}: {
  recordCounts: Partial<RecordCounts>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MetricRow
      metrics={RECORD_NAMES.map((name) => ({
        label: t(`backup.records.${name}`),
        value: t('backup.number', { value: recordCounts[name] ?? 0 }),
      }))}
    />
  );
}
