import { Keyboard } from 'react-native';

import { useDateStore } from '../../components/overlays/dateStore';
import { useDialogStore } from '../../components/overlays/dialogStore';
import { hideMenu } from '../../components/overlays/menuStore';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useLockStore } from './lockStore';
import { useBackgroundTimeout } from './useBackgroundTimeout';

/** Locks the app when it returns from a long stay in the background. Returns whether it is active. */
export function useBackgroundLock(): boolean {
  // It subscribes first, so the lock is set before the privacy cover is removed.
  useBackgroundTimeout(lockApp);
  return useAppStatus() === 'active';
}

function lockApp(): void {
  const { record, isLocked, settleConfirmation } = useLockStore.getState();
  if (!record || isLocked) return;
  useLockStore.setState({ isLocked: true });
  settleConfirmation?.(false);
  // The keyboard and Android's date dialog are system windows, which the lock cannot cover.
  Keyboard.dismiss();
  useDateStore.getState().request?.settleRequest(null);
  useDialogStore.getState().dialog?.settleRequest(null);
  hideMenu();
}
