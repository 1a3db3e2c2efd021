import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { ErrorState } from '../../components/states/ErrorState';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { CloudFallback } from './CloudFallback';
import { describeRecordCounts } from './describeRecordCounts';
import { useCloudBackups } from './useCloudBackups';
import { useRestore } from './useRestore';
import { useRestoreCopies } from './useRestoreCopies';

export function BackupHistoryScreen(): ReactElement {
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();
  const backups = useCloudBackups();
  const copies = useRestoreCopies();
  const requestRestore = useRestore();
  const hasBackups = backups.isSuccess && backups.data.length > 0;
  const hasRows = hasBackups || Boolean(copies.data?.length);
  return (
    <ScrollScreen
      title={t('backup.history.title')}
      subtitle={hasRows ? t('backup.history.subtitle') : undefined}
      onRefresh={() => backups.refetch()}
    >
      {hasBackups ? (
        <Card
          title={t('backup.history.cloud')}
          trailing={t('backup.history.backupCount', { count: backups.data.length })}
        >
          {backups.data.map((backup, index) => (
            <ListRow
              key={backup.revision}
              icon={index === 0 ? 'cloud-done-outline' : 'cloud-outline'}
              tone={index === 0 ? 'success' : 'info'}
              title={
                formatDateTime(backup.updatedAt) +
                (index === 0 ? ` · ${t('backup.history.latest')}` : '')
              }
              subtitle={describeRecordCounts(backup.recordCounts, t)}
              onPress={() => void requestRestore({ backup })}
            />
          ))}
          <Text variant="caption" color="muted">
            {t('backup.history.retention')}
          </Text>
        </Card>
      ) : (
        <CloudFallback query={backups} />
      )}
      {copies.isError && <ErrorState onRetry={() => copies.refetch()} />}
      {copies.data && copies.data.length > 0 && (
        <Card title={t('backup.history.copies')}>
          {copies.data.map((copy) => (
            <ListRow
              key={copy.id}
              icon="phone-portrait-outline"
              title={formatDateTime(copy.createdAt)}
              subtitle={describeRecordCounts(copy.recordCounts, t)}
              onPress={() => void requestRestore({ copy })}
            />
          ))}
          <Text variant="caption" color="muted">
            {t('backup.history.copyRetention')}
          </Text>
        </Card>
      )}
    </ScrollScreen>
  );
}
