const BACKGROUND_TIMEOUT_MS = 60_000;

const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export interface ClockReading {
  /** The user can change this clock. */
  wallTime: number;
  /** This clock cannot be changed, but it stops while the phone sleeps. */
  monotonicTime: number;
}

export function readClocks(): ClockReading {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/** A wall clock that was set back hides the real duration, so that case locks too. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallDuration = end.wallTime - start.wallTime;
  const monotonicDuration = end.monotonicTime - start.monotonicTime;
  const wasClockSetBack = wallDuration < monotonicDuration - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallDuration, monotonicDuration) >= BACKGROUND_TIMEOUT_MS;
}
