import { useEffect, useState } from 'react';

const TICK_MS = 1000;

/** Counts down from `durationSeconds`, starting on mount. It follows the clock across a suspension. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / TICK_MS));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}
