import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p gives isOnline %p', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createDeviceNetwork().isOnline()).toBe(expected);
});

test('the reachability probe is off', () => {
  createDeviceNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a listener is not called for a repeated state', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [true, true, false].forEach((isConnected) => emitState({ isConnected }));
  expect(listener.mock.calls).toEqual([[true], [false]]);
});
