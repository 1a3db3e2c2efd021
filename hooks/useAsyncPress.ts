import { useRef, useState } from 'react';

export type PressHandler = () => unknown;

/** Ignores further presses until the promise that `onPress` returns has settled. */
export function useAsyncPress(onPress: PressHandler): { isBusy: boolean; handlePress: () => void } {
  const [isBusy, setIsBusy] = useState(false);
  // State lags by a render, so a second tap in the same frame needs the ref.
  const isRunning = useRef(false);

  function handlePress(): void {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, handlePress };
}
