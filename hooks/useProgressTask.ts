import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '../lib/spreadsheet/progress';

export interface ProgressTask {
  /** From 0 to 1 while an operation runs, otherwise null. */
  fraction: number | null;
  /** Cancels the previous operation. Resolves with null if this one is cancelled before it ends. */
  runTask: <Result>(
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Runs one long operation at a time. Cancelling or unmounting makes its next progress report throw. */
export function useProgressTask(): ProgressTask {
  const [fraction, setFraction] = useState<number | null>(null);
  const currentRun = useRef<{ isCancelled: boolean } | null>(null);

  const cancelTask = useCallback(() => {
    if (currentRun.current) currentRun.current.isCancelled = true;
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<ProgressTask['runTask']>(
    async (operation) => {
      cancelTask();
      const run = { isCancelled: false };
      currentRun.current = run;
      setFraction(0);
      try {
        return await operation((nextFraction) => {
          if (run.isCancelled) throw new Error('operation cancelled');
          setFraction(nextFraction);
        });
      } catch (error) {
        if (run.isCancelled) return null;
        throw error;
      } finally {
        if (currentRun.current === run) setFraction(null);
      }
    },
    [cancelTask],
  );

  return { fraction, runTask, cancelTask };
}
