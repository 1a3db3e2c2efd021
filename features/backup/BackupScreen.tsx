import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column } from '../../components/layout/Stack';
import { QueryFallback } from '../../components/states/QueryFallback';
import { SwitchRow } from '../../components/SwitchRow';
import { AccountCard } from '../account/AccountCard';
import { useSession } from '../account/useSession';
import { DamagedFilesCard } from '../recovery/DamagedFilesCard';
import { useAutomaticBackupSetting } from './automaticBackupSetting';
import { BackupProgress } from './BackupProgress';
import { BackupStatusCard } from './BackupStatusCard';
import { cancelTask, useBackupStore } from './backupStore';
import { runCloudCheck } from './backupTasks';
import { FailureNotice } from './FailureNotice';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { RestoreCard } from './RestoreCard';
import { RestoreProgressDialog } from './RestoreProgressDialog';
import { useBackupEnvironment } from './useBackupEnvironment';
import { useBackUpNow } from './useBackUpNow';
import { useBackupStatus } from './useBackupStatus';

export function BackupScreen(): ReactElement {
  const environment = useBackupEnvironment();
  const { t } = useTranslation();
  const session = useSession();
  const { status, query } = useBackupStatus();
  const automaticBackup = useAutomaticBackupSetting();
  const backUpNow = useBackUpNow();
  const isTransferring = useBackupStore(
    ({ task }) => task !== null && task.kind !== 'restore' && task.kind !== 'maintenance',
  );

  useEffect(() => {
    if (useSession.getState().status !== 'signedIn' || useBackupStore.getState().task) return;
    // Without an answer from the server, the screen shows what this phone knows.
    runCloudCheck(environment).catch(() => undefined);
  }, [environment]);

  // A failure that the seller has seen is not shown again on the next visit.
  useEffect(() => () => useBackupStore.setState({ failure: null }), []);

  // Progress and failures sit by the button, so they are in view at any scroll position.
  const footer = (
    <Column grow gap={12}>
      {isTransferring ? <BackupProgress /> : <FailureNotice />}
      {isTransferring ? (
        <Button key="cancel" variant="secondary" label={t('common.cancel')} onPress={cancelTask} />
      ) : (
        <Button
          key="backUp"
          icon="cloud-upload-outline"
          label={t('backup.backUpNow')}
          onPress={() => backUpNow()}
        />
      )}
    </Column>
  );

  return (
    <ScrollScreen
      title={t('backup.title')}
      overlapsHeader={status !== null}
      footer={status && footer}
    >
      {status ? (
        <>
          <BackupStatusCard status={status} />
          {!isTransferring && <MissingPhotosNotice />}
          {session.status === 'signedIn' && (
            <Card>
              <SwitchRow
                icon="sync-outline"
                tone="success"
                title={t('backup.automatic.title')}
                subtitle={t('backup.automatic.detail')}
                value={automaticBackup.isEnabled}
                onChange={(isEnabled) => void automaticBackup.setEnabled(isEnabled)}
              />
            </Card>
          )}
          <RestoreCard />
          <DamagedFilesCard />
          {session.status === 'signedIn' && <AccountCard credentials={session} />}
        </>
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
      <RestoreProgressDialog />
    </ScrollScreen>
  );
}
