import { useSyncExternalStore } from 'react';

import { useLockStore } from './lockStore';

const REFRESH_INTERVAL_MS = 250;

/** The whole seconds that remain of the cool-down, or 0. */
export function useCooldownSeconds(): number {
  return useSyncExternalStore(subscribeToCooldown, getCooldownSeconds);
}

function getCooldownSeconds(): number {
  const remainingTime = useLockStore.getState().cooldownEndTime - performance.now();
  return Math.max(0, Math.ceil(remainingTime / 1000));
}

function subscribeToCooldown(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  const unsubscribe = useLockStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
