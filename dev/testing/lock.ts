import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { savePattern } from '../../features/lock/lockStore';
import { getDotCenter } from '../../lib/lock/pattern';
import type { TestServices } from './services';

export const PATTERN = [0, 3, 4, 8];
export const OTHER_PATTERN = [2, 5, 8, 7];

const CELL_SIZE = 100;

/** Stores `PATTERN`, so that the next `renderApp` starts locked. */
export function storePattern(services: TestServices) {
  return savePattern(services, PATTERN);
}

/** Drags through the dots of the visible grid and lifts the finger. */
export async function drawPattern(dotIndexes: number[], finalState: State = State.END) {
  await screen.findByLabelText('Pattern grid');
  const points = dotIndexes
    .map(getDotCenter)
    .map(({ x, y }) => ({ x: x * CELL_SIZE, y: y * CELL_SIZE }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId('pattern-gesture'), [
      { ...points[0], state: State.BEGAN },
      ...points.map((point) => ({ ...point, state: State.ACTIVE })),
      { ...points.at(-1), state: finalState },
    ]);
  });
}

const clockOffsets = { wall: 0, monotonic: 0 };

/** Makes the clocks of this test file movable. Timers keep running in real time. */
export function installMovableClocks() {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + clockOffsets.wall);
  jest.spyOn(performance, 'now').mockImplementation(() => getRealTime() + clockOffsets.monotonic);
}

export function advanceClocks(durationMs: number) {
  clockOffsets.wall += durationMs;
  clockOffsets.monotonic += durationMs;
}

/** Changes the phone's time, as the user can in the system settings. */
export function shiftWallClock(durationMs: number) {
  clockOffsets.wall += durationMs;
}
