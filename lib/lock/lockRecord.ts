import { type Pattern, serializePattern } from './pattern';

export const MAXIMUM_FAILURE_COUNT = 5;
export const COOLDOWN_MS = 30_000;

export type HashFunction = (text: string) => Promise<string>;

/** Everything that the lock stores. It belongs in the secure store and never in a backup. */
export interface LockRecord {
  salt: string;
  hash: string;
  /** Wrong patterns since the last success or completed cool-down. */
  failureCount: number;
}

export async function createLockRecord(
  pattern: Pattern,
  salt: string,
  sha256: HashFunction,
): Promise<LockRecord> {
  const hash = await hashPattern(pattern, salt, sha256);
  return { salt, hash, failureCount: 0 };
}

export async function matchesPattern(
  record: LockRecord,
  pattern: Pattern,
  sha256: HashFunction,
): Promise<boolean> {
  return (await hashPattern(pattern, record.salt, sha256)) === record.hash;
}

/**
 * The record holds no deadline, because no clock both survives a restart and cannot be set. A
 * cool-down lasts until `clearFailures`, so a restart before that serves it again.
 */
export function isCoolingDown({ failureCount }: LockRecord): boolean {
  return failureCount >= MAXIMUM_FAILURE_COUNT;
}

export function addFailure(record: LockRecord): LockRecord {
  return { ...record, failureCount: (record.failureCount % MAXIMUM_FAILURE_COUNT) + 1 };
}

export function clearFailures(record: LockRecord): LockRecord {
  return { ...record, failureCount: 0 };
}

function hashPattern(pattern: Pattern, salt: string, sha256: HashFunction): Promise<string> {
  return sha256(`${salt}:${serializePattern(pattern)}`);
}
