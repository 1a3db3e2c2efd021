import { hasBackgroundTimedOut } from './backgroundTimeout';

test.each([
  ['59 s', 59_000, 59_000, false],
  ['60 s', 60_000, 60_000, true],
  ['an hour asleep', 3_600_000, 1000, true],
  ['a clock set to before the start', -5000, 1000, true],
  ['a clock set to just after the start', 5000, 40_000, true],
  ['a small clock correction', 9500, 10_000, false],
])('%s in the background', (_title, wallTime, monotonicTime, expected) => {
  const start = { wallTime: 0, monotonicTime: 0 };
  expect(hasBackgroundTimedOut(start, { wallTime, monotonicTime })).toBe(expected);
});
