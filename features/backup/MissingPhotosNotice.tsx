import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { listMissingPhotos } from '../../services/backup/photoFiles';
import { useSession } from '../account/useSession';
import { runPhotoDownload } from './backupTasks';
import { useBackupEnvironment } from './useBackupEnvironment';

export function MissingPhotosNotice(): ReactElement | null {
  const environment = useBackupEnvironment();
  const { t } = useTranslation();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const { data: count } = useLedgerQuery(
    ['missingPhotoCount'],
    async () => (await listMissingPhotos(environment)).length,
  );
  if (!count) return null;
  // The Backup screen shows the failure.
  const retryDownload = (): Promise<void> =>
    runPhotoDownload(environment, 'photos').catch(() => undefined);
  return (
    <Notice
      tone="warning"
      icon="image-outline"
      message={t('backup.missingPhotos', { count })}
      action={isSignedIn ? { label: t('common.retry'), onPress: retryDownload } : undefined}
    />
  );
}
