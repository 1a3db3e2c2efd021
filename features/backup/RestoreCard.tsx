import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRestore } from './useRestore';
import { useRestoreCopies } from './useRestoreCopies';

export function RestoreCard(): ReactElement {
  const navigation = useStackNavigation();
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();
  const requestRestore = useRestore();
  const copy = useRestoreCopies().data?.[0];
  return (
    <Card title={t('common.restore')}>
      <ListRow
        icon="time-outline"
        tone="info"
        title={t('backup.history.action')}
        subtitle={t('backup.history.detail')}
        onPress={() => navigation.navigate('BackupHistory')}
      />
      {copy && (
        <ListRow
          icon="arrow-undo-outline"
          tone="warning"
          title={t('backup.undo.action')}
          subtitle={`${formatDateTime(copy.createdAt)} · ${t('common.orderCount', { count: copy.recordCounts.orders })}`}
          onPress={() => void requestRestore({ copy }, 'undo')}
        />
      )}
    </Card>
  );
}
