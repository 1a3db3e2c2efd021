const RADIX = 36;
const TICKS_PER_MILLISECOND = RADIX;
const TIME_LENGTH = 10;
const RANDOM_LENGTH = 4;

let lastTick = 0;

/** Returns a 14-character id that sorts after every id that this process created earlier. */
export function createId(): string {
  lastTick = Math.max(lastTick + 1, Date.now() * TICKS_PER_MILLISECOND);
  const randomPart = Math.floor(Math.random() * RADIX ** RANDOM_LENGTH);
  return (
    lastTick.toString(RADIX).padStart(TIME_LENGTH, '0') +
    randomPart.toString(RADIX).padStart(RANDOM_LENGTH, '0')
  );
}
