import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { QueryFallback } from '../../components/states/QueryFallback';
import { SwitchRow } from '../../components/SwitchRow';
import { AccountCard } from '../account/AccountCard';
import { useSession } from '../account/useSession';
import { useAutomaticBackupSetting } from './automaticBackupSetting';
import { BackupStatusCard } from './BackupStatusCard';
import { cancelTask, useBackupStore } from './backupStore';
import { runCloudCheck } from './backupTasks';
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

  const footer = isTransferring ? (
    <Button key="cancel" grow variant="secondary" label={t('common.cancel')} onPress={cancelTask} />
  ) : (
    <Button
      key="backUp"
      grow
      icon="cloud-upload-outline"
      label={t('backup.backUpNow')}
      onPress={() => backUpNow()}
    />
  );

  return (
    <ScrollScreen
      title={t('backup.title')}
      overlapsHeader={status !== null}
      footer={status && footer}
    >
      {status ? (
        <>
          <BackupStatusCard status={status} isTransferring={isTransferring} />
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
          {session.status === 'signedIn' && <AccountCard credentials={session} />}
        </>
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
      <RestoreProgressDialog />
    </ScrollScreen>
  );
}
