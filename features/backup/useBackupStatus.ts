import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import {
  getLastBackupAt,
  hasUnbackedChanges,
  type UploadQuestion,
} from '../../lib/backup/backupPolicy';
import { readBackupState, type BackupState } from '../../lib/backup/backupState';
import { isLedgerEmpty } from '../../lib/backup/ledgerContents';
import { useSession, type Session } from '../account/useSession';
import { useBackupStore } from './backupStore';

export type BackupStatusName =
  'signedOut' | 'expired' | UploadQuestion | 'restorable' | 'empty' | 'unbacked' | 'upToDate';

export interface BackupStatus {
  name: BackupStatusName;
  state: BackupState;
  lastBackupAt: number | null;
}

function getStatusName(
  state: BackupState,
  session: Session,
  question: UploadQuestion | null,
): BackupStatusName {
  if (session.status !== 'signedIn') return session.status;
  if (isLedgerEmpty(state.recordCounts)) return question === 'conflict' ? 'restorable' : 'empty';
  return question ?? (hasUnbackedChanges(state, session.email) ? 'unbacked' : 'upToDate');
}

/** `status` is null until `query` has loaded. */
export function useBackupStatus(): {
  status: BackupStatus | null;
  query: UseQueryResult<BackupState>;
} {
  const session = useSession();
  const question = useBackupStore((store) => store.question);
  const query = useLedgerQuery(['backupState'], readBackupState);
  const state = query.data;
  if (!state) return { status: null, query };
  const name = getStatusName(state, session, question);
  return { status: { name, state, lastBackupAt: getLastBackupAt(state, session.email) }, query };
}
