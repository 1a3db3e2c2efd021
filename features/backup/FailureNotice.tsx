import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { isCorruptionError } from '../../lib/database/corruption';
import { isSessionError } from '../account/useSession';
import { useRecoveryOffer } from '../recovery/useRecoveryOffer';
import { useBackupStore } from './backupStore';
import { describeBackupError } from './describeBackupError';

/** Why the last backup or restore failed. */
export function FailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useBackupStore((store) => store.failure);
  const offerRecovery = useRecoveryOffer();
  // The status card already reports an expired session.
  if (!failure || isSessionError(failure.error)) return null;
  const { kind, error } = failure;
  const reason = describeBackupError(error, t);
  const needsContext = kind === 'restore' || kind === 'automaticBackup' || kind === 'photos';
  return (
    <Notice
      tone="danger"
      message={needsContext ? t(`backup.failures.${kind}`, { reason }) : reason}
      action={
        isCorruptionError(error)
          ? { label: t('backup.reminder.review'), onPress: offerRecovery }
          : undefined
      }
    />
  );
}
