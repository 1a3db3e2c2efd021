import type { BackupState, Revision } from './backupState';
import { isLedgerEmpty } from './ledgerContents';

const HOUR_MS = 60 * 60 * 1000;
export const AUTOMATIC_INTERVAL_MS = HOUR_MS;
export const REMINDER_DELAY_MS = 7 * 24 * HOUR_MS;

/** The question that the seller must answer before an upload. */
export type UploadQuestion = 'conflict' | 'differentAccount';

/** Revision numbers restart when an account is deleted, so the time is part of the identity. */
export function isSameRevision(left: Revision, right: Revision): boolean {
  return (
    left.revision === right.revision && Date.parse(left.updatedAt) === Date.parse(right.updatedAt)
  );
}

/** `latest` is the newest revision of the account `email`, or null if it has none. */
export function findUploadQuestion(
  { base, accountEmail }: Pick<BackupState, 'base' | 'accountEmail'>,
  email: string,
  latest: Revision | null,
): UploadQuestion | null {
  if (latest) return base?.email === email && isSameRevision(base, latest) ? null : 'conflict';
  return accountEmail === null || accountEmail === email ? null : 'differentAccount';
}

/** Returns the time of the ledger's last backup, unless that belongs to another account. */
export function getLastBackupAt(
  { base }: Pick<BackupState, 'base'>,
  email: string | null,
): number | null {
  return base && (email === null || base.email === email) ? Date.parse(base.updatedAt) : null;
}

export function hasUnbackedChanges(state: BackupState, email: string | null): boolean {
  if (isLedgerEmpty(state.recordCounts)) return false;
  return state.firstUnbackedChangeAt !== null || getLastBackupAt(state, email) === null;
}

export function isAutomaticBackupDue(state: BackupState, email: string, now: number): boolean {
  const lastBackupAt = getLastBackupAt(state, email);
  // The absolute value keeps a phone whose clock is behind the server's from never backing up.
  const isIntervalOver =
    lastBackupAt === null || Math.abs(now - lastBackupAt) >= AUTOMATIC_INTERVAL_MS;
  return isIntervalOver && hasUnbackedChanges(state, email);
}

export function isReminderDue(
  { firstUnbackedChangeAt, recordCounts }: BackupState,
  now: number,
): boolean {
  return (
    firstUnbackedChangeAt !== null &&
    now - firstUnbackedChangeAt >= REMINDER_DELAY_MS &&
    !isLedgerEmpty(recordCounts)
  );
}
