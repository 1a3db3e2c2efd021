import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/overlays/dialogStore';
import { showToast } from '../../components/overlays/toastStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { readBackupState } from '../../lib/backup/backupState';
import { ApiError } from '../../services/api/apiError';
import type { BackupOptions } from '../../services/backup/backUpLedger';
import { useSession } from '../account/useSession';
import { useBackupStore } from './backupStore';
import { isCancellation, runBackup } from './backupTasks';
import { describeBackupError } from './describeBackupError';
import { useBackupEnvironment } from './useBackupEnvironment';

/** Returns the "Back up now" action. The Backup screen shows its progress and its failure. */
export function useBackUpNow(): (consent?: BackupOptions['consent']) => Promise<void> {
  const environment = useBackupEnvironment();
  const { haptics, network } = environment.services;
  const navigation = useStackNavigation();
  const { t } = useTranslation();

  async function confirmAccount(): Promise<boolean> {
    const { accountEmail } = await readBackupState(environment.database);
    return requestConfirmation({
      icon: 'swap-horizontal-outline',
      tone: 'warning',
      title: t('backup.differentAccount.title'),
      message: t('backup.differentAccount.message', {
        previousEmail: accountEmail,
        email: useSession.getState().email,
      }),
      confirmLabel: t('backup.differentAccount.confirm'),
    });
  }

  async function uploadLedger(consent: BackupOptions['consent']): Promise<void> {
    const result = await runBackup(environment, { consent });
    // A seller who has left the screen is not interrupted; the reminder carries the question.
    if (result.outcome !== 'uploaded' && !navigation.isFocused()) return;
    if (result.outcome === 'conflict') navigation.navigate('BackupConflict');
    if (result.outcome === 'differentAccount' && (await confirmAccount()))
      await uploadLedger({ latest: null });
    if (result.outcome !== 'uploaded') return;
    const count = result.skippedPhotoCount;
    haptics.success();
    showToast({ message: count > 0 ? t('backup.doneWithoutPhotos', { count }) : t('backup.done') });
  }

  return async (consent) => {
    if (!(await network.isOnline())) {
      haptics.error();
      useBackupStore.setState({ failure: { kind: 'backup', error: new ApiError('offline') } });
    } else if (useSession.getState().status !== 'signedIn') {
      navigation.navigate('SignIn');
    } else {
      await uploadLedger(consent).catch((error: unknown) => {
        if (isCancellation(error)) return;
        haptics.error();
        if (navigation.isFocused()) return;
        showToast({
          tone: 'danger',
          message: t('backup.failures.backup', { reason: describeBackupError(error, t) }),
        });
      });
    }
  };
}
