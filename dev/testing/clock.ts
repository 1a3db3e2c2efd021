import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Only the original changes the time zone.
const hostEnvironment = runInThisContext('process.env') as NodeJS.ProcessEnv;
const originalTimeZone = hostEnvironment.TZ;

const REAL_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
] as const;

/** Sets `Date` to the ISO 8601 `instant` in the IANA `timeZone` until the test ends. Timers stay real. */
export function setClock(instant: string, timeZone = 'UTC'): void {
  hostEnvironment.TZ = timeZone;
  jest.useFakeTimers({ now: Date.parse(instant), doNotFake: [...REAL_APIS] });
}

afterEach(() => {
  jest.useRealTimers();
  if (originalTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = originalTimeZone;
});
