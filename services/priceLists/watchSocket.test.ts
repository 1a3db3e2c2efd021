import { watchSocket } from './watchSocket';

let sockets: FakeSocket[];

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: (() => void) | null = null;
  close = jest.fn(() => this.onclose?.());

  constructor() {
    sockets.push(this);
  }
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

afterEach(() => jest.useRealTimers());

test.each(['onopen', 'onmessage', 'onclose'] as const)(
  '%s reports a possible change',
  (handlerName) => {
    const onChange = jest.fn();
    watchSocket('wss://tallybox.test', onChange);
    sockets[0]?.[handlerName]?.();
    expect(onChange).toHaveBeenCalledTimes(1);
  },
);

test('the reconnection delay doubles up to 30 s, and a connection resets it', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  watchSocket('wss://tallybox.test', jest.fn());
  const measureDelay = () => {
    const startTime = Date.now();
    sockets.at(-1)?.onclose?.();
    jest.runOnlyPendingTimers();
    return Date.now() - startTime;
  };
  expect(Array.from({ length: 7 }, measureDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
  sockets.at(-1)?.onopen?.();
  expect(measureDelay()).toBe(1000);
});

test('stopping closes the socket and opens no other', () => {
  watchSocket('wss://tallybox.test', jest.fn())();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

test('stopping cancels a pending reconnection', () => {
  const stopWatching = watchSocket('wss://tallybox.test', jest.fn());
  sockets[0]?.onclose?.();
  stopWatching();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
