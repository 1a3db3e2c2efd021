import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDateStore } from '../../components/overlays/dateStore';
import { useDialogStore } from '../../components/overlays/dialogStore';
import { hideMenu } from '../../components/overlays/menuStore';
import { useServices } from '../../hooks/useServices';
import {
  type ClockReading,
  hasBackgroundTimedOut,
  readClocks,
} from '../../lib/lock/backgroundTimeout';
import { useLockStore } from './lockStore';

/** Locks the app when it returns from a long stay in the background. Returns whether it is active. */
export function useBackgroundLock(): boolean {
  const { appState } = useServices();
  const [isActive, setIsActive] = useState(() => appState.getState() === 'active');

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;
    return appState.subscribe((state) => {
      if (state === 'background') backgroundStart ??= readClocks();
      if (state === 'active' && backgroundStart) {
        if (hasBackgroundTimedOut(backgroundStart, readClocks())) lockApp();
        backgroundStart = null;
      }
      setIsActive(state === 'active');
    });
  }, [appState]);

  return isActive;
}

function lockApp(): void {
  const { record, isLocked, settleConfirmation } = useLockStore.getState();
  if (!record || isLocked) return;
  useLockStore.setState({ isLocked: true });
  settleConfirmation?.(false);
  // The keyboard and Android's date dialog are system windows, which the lock cannot cover.
  Keyboard.dismiss();
  useDateStore.getState().request?.settle(null);
  useDialogStore.getState().dialog?.settle(null);
  hideMenu();
}
