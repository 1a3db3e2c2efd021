import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { BackupProgress } from '../backup/BackupProgress';
import { describeBackupError } from '../backup/describeBackupError';
import type { PatternReset } from './usePatternReset';

/** The progress or the failure of the restore that follows a verified code. */
export function PatternResetStatus({ reset }: { reset: PatternReset }): ReactElement {
  const { t } = useTranslation();
  if (!reset.isError) {
    return (
      <Card>
        <EmptyState icon="cloud-download-outline" tone="info" title={t('lock.forgot.restoring')} />
        <BackupProgress />
      </Card>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={t('lock.forgot.restoreFailedTitle')}
      message={describeBackupError(reset.error, t)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => reset.mutate('restoreBackup'),
      }}
    >
      {/* A damaged backup or a full disk fails every retry, and must not keep the owner out. */}
      <Button
        variant="plain"
        label={t('lock.forgot.keepLedger')}
        onPress={() => reset.mutate('keepLedger')}
      />
    </EmptyState>
  );
}
