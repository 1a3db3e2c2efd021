/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: require('./zustand').create,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The preset's mock of the legacy module does not share the in-memory files of the current one.
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: jest.fn(async (uri: string) => {
    const { Directory } = require('expo-file-system');
    return new Directory(uri).list().map((entry: { name: string }) => entry.name);
  }),
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The cache's five-minute garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// The whole app runs on real timers and a real database, so updates outside act() are expected.
// Tests wait for what they assert with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
