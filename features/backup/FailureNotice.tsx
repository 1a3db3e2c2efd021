import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { isSessionError } from '../account/useSession';
import { useBackupStore } from './backupStore';
import { describeBackupError } from './describeBackupError';

/** Why the last backup or restore failed. */
export function FailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useBackupStore((store) => store.failure);
  // The status card already reports an expired session.
  if (!failure || isSessionError(failure.error)) return null;
  const { kind, error } = failure;
  const reason = describeBackupError(error, t);
  const needsContext = kind === 'restore' || kind === 'automaticBackup' || kind === 'photos';
  return (
    <Notice
      tone="danger"
      message={needsContext ? t(`backup.failures.${kind}`, { reason }) : reason}
    />
  );
}
