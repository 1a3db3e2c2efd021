import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { RecordCounts } from '../../lib/backup/ledgerContents';
import { RecordCountMetrics } from './RecordCountMetrics';

interface LedgerChoiceCardProps {
  side: 'cloud' | 'phone';
  dateText: string;
  recordCounts: Partial<RecordCounts>;
  onChoose: () => Promise<unknown>;
}

/** One side of a conflict, with what choosing it does to the other. */
export function LedgerChoiceCard({
  side,
  dateText,
  recordCounts,
  onChoose,
}: LedgerChoiceCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon={side === 'cloud' ? 'cloud-outline' : 'phone-portrait-outline'}
        tone={side === 'cloud' ? 'info' : 'highlight'}
        title={t(`backup.conflict.${side}.title`)}
        subtitle={dateText}
      />
      <RecordCountMetrics recordCounts={recordCounts} />
      <Divider />
      <Text variant="caption" color="muted">
        {t(`backup.conflict.${side}.consequence`)}
      </Text>
      <Button
        variant="secondary"
        icon={side === 'cloud' ? 'cloud-download-outline' : 'cloud-upload-outline'}
        label={t(`backup.conflict.${side}.action`)}
        onPress={() => void onChoose()}
      />
    </Card>
  );
}
