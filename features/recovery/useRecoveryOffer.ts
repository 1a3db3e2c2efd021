import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { quarantineLedger } from '../../services/backup/damagedLedgers';
import { runTask } from '../backup/backupStore';
import { useBackupEnvironment } from '../backup/useBackupEnvironment';
import { relaunchApp } from './recoveryStore';

/** Returns a function that offers to replace the open, damaged ledger with an empty one. */
export function useRecoveryOffer(): () => Promise<void> {
  const { t } = useTranslation();
  const { services, database, queryClient } = useBackupEnvironment();

  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'warning-outline',
      tone: 'danger',
      title: t('recovery.partialTitle'),
      message: t('recovery.partialMessage'),
      confirmLabel: t('recovery.startEmpty'),
      cancelLabel: t('recovery.notNow'),
    });
    if (!isConfirmed) return;
    // As a task, it waits for a backup that has its own connection to the file.
    await runTask('maintenance', async () => {
      await database.close();
      await quarantineLedger(services);
    }).catch(() => showToast({ tone: 'danger', message: t('recovery.failed') }));
    relaunchApp(queryClient);
  };
}
