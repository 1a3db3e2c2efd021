import { Keyboard } from 'react-native';

import { useLockStore } from './lockStore';

/** Returns a function that asks for the current pattern. It resolves to true if none is set. */
export function useConfirmPattern(): () => Promise<boolean> {
  return confirmPattern;
}

async function confirmPattern(): Promise<boolean> {
  const { record, settleConfirmation } = useLockStore.getState();
  if (!record) return true;
  settleConfirmation?.(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useLockStore.setState({
      settleConfirmation(isConfirmed) {
        useLockStore.setState({ settleConfirmation: null });
        resolve(isConfirmed);
      },
    });
  });
}
