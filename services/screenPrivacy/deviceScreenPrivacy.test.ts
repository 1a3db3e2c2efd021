import { Platform } from 'react-native';

import { deviceScreenPrivacy } from './deviceScreenPrivacy';

const mockWindow = { isSecure: false };

// Like the real module, this ignores a request while an earlier one is active.
jest.mock('expo-screen-capture', () => {
  let isRequested = false;
  return {
    async preventScreenCaptureAsync() {
      if (!isRequested) mockWindow.isSecure = true;
      isRequested = true;
    },
    async allowScreenCaptureAsync() {
      isRequested = false;
      mockWindow.isSecure = false;
    },
  };
});

test('the window of a recreated Android activity is made secure again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceScreenPrivacy.setEnabled(true);
  mockWindow.isSecure = false;
  await deviceScreenPrivacy.setEnabled(true);
  expect(mockWindow.isSecure).toBe(true);
});
