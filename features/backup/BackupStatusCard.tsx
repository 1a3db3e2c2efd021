import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { ValueRow } from '../../components/ValueRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { RecordCountMetrics } from './RecordCountMetrics';
import { STATUS_APPEARANCES } from './statusAppearance';
import type { BackupStatus, BackupStatusName } from './useBackupStatus';

interface StatusAction {
  labelKey: 'account.signIn' | 'backup.compare' | 'common.restore';
  route: 'SignIn' | 'BackupConflict' | 'BackupHistory';
}

const STATUS_ACTIONS: Partial<Record<BackupStatusName, StatusAction>> = {
  signedOut: { labelKey: 'account.signIn', route: 'SignIn' },
  expired: { labelKey: 'account.signIn', route: 'SignIn' },
  conflict: { labelKey: 'backup.compare', route: 'BackupConflict' },
  restorable: { labelKey: 'common.restore', route: 'BackupHistory' },
};

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDateTime } = useDateFormat();
  const { t } = useTranslation();
  const { name, state, lastBackupAt } = status;
  const action = STATUS_ACTIONS[name];
  return (
    <Card>
      <Row gap={12}>
        <IconTile {...STATUS_APPEARANCES[name]} size={52} />
        <Column grow>
          <Text role="heading" variant="heading">
            {t(`backup.status.${name}.title`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`backup.status.${name}.detail`)}
          </Text>
        </Column>
      </Row>
      {action && (
        <Button
          variant="accent"
          label={t(action.labelKey)}
          onPress={() => navigation.navigate(action.route)}
        />
      )}
      <Divider />
      <RecordCountMetrics recordCounts={state.recordCounts} />
      <Divider />
      <ValueRow
        label={t('backup.lastBackup')}
        value={lastBackupAt === null ? t('backup.never') : formatDateTime(lastBackupAt)}
      />
    </Card>
  );
}
