import { type Pattern, serializePattern } from './pattern';

export const MAXIMUM_FAILURE_COUNT = 5;
const COOLDOWN_MS = 30_000;

export type HashFunction = (text: string) => Promise<string>;

/** Everything that the lock stores. It belongs in the secure store and never in a backup. */
export interface LockRecord {
  salt: string;
  hash: string;
  /** Wrong patterns since the last success or cool-down. */
  failureCount: number;
  /** Milliseconds since the epoch. */
  cooldownDeadline: number | null;
}

export async function createLockRecord(
  pattern: Pattern,
  salt: string,
  sha256: HashFunction,
): Promise<LockRecord> {
  const hash = await hashPattern(pattern, salt, sha256);
  return { salt, hash, failureCount: 0, cooldownDeadline: null };
}

export async function matchesPattern(
  record: LockRecord,
  pattern: Pattern,
  sha256: HashFunction,
): Promise<boolean> {
  return (await hashPattern(pattern, record.salt, sha256)) === record.hash;
}

export function addFailure(record: LockRecord, now: number): LockRecord {
  const failureCount = record.failureCount + 1;
  return failureCount < MAXIMUM_FAILURE_COUNT
    ? { ...record, failureCount, cooldownDeadline: null }
    : { ...record, failureCount: 0, cooldownDeadline: now + COOLDOWN_MS };
}

export function clearFailures(record: LockRecord): LockRecord {
  return { ...record, failureCount: 0, cooldownDeadline: null };
}

/** The result is at most `COOLDOWN_MS`, so a clock that was set back cannot lock the owner out. */
export function getRemainingCooldown({ cooldownDeadline }: LockRecord, now: number): number {
  if (cooldownDeadline === null) return 0;
  return Math.min(COOLDOWN_MS, Math.max(0, cooldownDeadline - now));
}

function hashPattern(pattern: Pattern, salt: string, sha256: HashFunction): Promise<string> {
  return sha256(`${salt}:${serializePattern(pattern)}`);
}
