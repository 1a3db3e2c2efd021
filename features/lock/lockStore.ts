import { create } from 'zustand';

import {
  addFailure,
  clearFailures,
  COOLDOWN_MS,
  createLockRecord,
  isCoolingDown,
  type LockRecord,
  matchesPattern,
} from '../../lib/lock/lockRecord';
import type { Pattern } from '../../lib/lock/pattern';
import type { Services } from '../../services/services';

const RECORD_KEY = 'lock';
const SALT_BYTE_COUNT = 16;

type LockServices = Pick<Services, 'crypto' | 'secureStore'>;

interface LockState {
  /** Null when no pattern is set. */
  record: LockRecord | null;
  isLocked: boolean;
  /** On the `performance.now()` clock, which the phone's time does not move. 0 if there is none. */
  cooldownEndTime: number;
  /** Set while a guarded action waits for the current pattern. */
  settleConfirmation: ((isConfirmed: boolean) => void) | null;
  /** Dots are entered as buttons, for screen readers and for users who cannot drag. */
  isTapMode: boolean;
}

export const useLockStore = create<LockState>(() => ({
  record: null,
  isLocked: true,
  cooldownEndTime: 0,
  settleConfirmation: null,
  isTapMode: false,
}));

export function useHasPattern(): boolean {
  return useLockStore((state) => state.record !== null);
}

export async function loadLock({ secureStore }: LockServices): Promise<void> {
  const text = await secureStore.getItem(RECORD_KEY);
  const record = text === null ? null : (JSON.parse(text) as LockRecord);
  setRecord(record);
  useLockStore.setState({ isLocked: record !== null });
}

export async function savePattern(services: LockServices, pattern: Pattern): Promise<void> {
  const salt = services.crypto.generateRandomHex(SALT_BYTE_COUNT);
  const record = await createLockRecord(pattern, salt, services.crypto.sha256);
  await services.secureStore.setItem(RECORD_KEY, JSON.stringify(record));
  setRecord(record);
}

export async function removePattern({ secureStore }: LockServices): Promise<void> {
  await secureStore.removeItem(RECORD_KEY);
  setRecord(null);
}

/** Checks `pattern` and counts a failure. Every pattern is refused during a cool-down. */
export async function verifyPattern(services: LockServices, pattern: Pattern): Promise<boolean> {
  const { record, cooldownEndTime } = useLockStore.getState();
  if (!record || performance.now() < cooldownEndTime) return false;

  const isMatch = await matchesPattern(record, pattern, services.crypto.sha256);
  // The count is stored before the result shows, so ending the app cannot skip it.
  await saveFailureCount(services, isMatch ? clearFailures(record) : addFailure(record));
  return isMatch;
}

/** Stores that the cool-down has been served. */
export async function completeCooldown(services: LockServices): Promise<void> {
  const { record } = useLockStore.getState();
  if (record && isCoolingDown(record)) await saveFailureCount(services, clearFailures(record));
}

/** A full disk must not lock the owner out, so after a failed write the count is in memory only. */
async function saveFailureCount({ secureStore }: LockServices, record: LockRecord): Promise<void> {
  await Promise.allSettled([secureStore.setItem(RECORD_KEY, JSON.stringify(record))]);
  setRecord(record);
}

function setRecord(record: LockRecord | null): void {
  const cooldownEndTime = record && isCoolingDown(record) ? performance.now() + COOLDOWN_MS : 0;
  useLockStore.setState({ record, cooldownEndTime });
}
