import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { ValueRow } from '../../components/ValueRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { isSessionError } from '../account/useSession';
import { BackupProgress } from './BackupProgress';
import { useBackupStore } from './backupStore';
import { describeBackupError } from './describeBackupError';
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

function FailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useBackupStore((store) => store.failure);
  // The card's heading already reports an expired session.
  if (!failure || isSessionError(failure.error)) return null;
  const { kind, error } = failure;
  const reason = describeBackupError(error, t);
  const needsContext = kind === 'restore' || kind === 'automaticBackup';
  return (
    <Notice
      tone="danger"
      message={needsContext ? t(`backup.failures.${kind}`, { reason }) : reason}
    />
  );
}

export function BackupStatusCard({
  status,
  isTransferring,
}: {
  status: BackupStatus;
  isTransferring: boolean;
}): ReactElement {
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
      {isTransferring && <BackupProgress />}
      <FailureNotice />
      {action && !isTransferring && (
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
