import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../hooks/useServices';
import {
  type ClockReading,
  hasBackgroundTimedOut,
  readClocks,
} from '../../lib/lock/backgroundTimeout';

/** Calls `onTimeout` when the app returns from a long stay in the background. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const { appState } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;
    return appState.subscribe((state) => {
      if (state === 'background') backgroundStart ??= readClocks();
      if (state === 'active' && backgroundStart) {
        if (hasBackgroundTimedOut(backgroundStart, readClocks())) handleTimeout();
        backgroundStart = null;
      }
    });
  }, [appState]);
}
