import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './screenPrivacy';

const MAXIMUM_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  setEnabled(isEnabled) {
    // Android takes its snapshot before JavaScript can draw a cover. Only FLAG_SECURE hides that
    // snapshot, and it blocks screenshots too.
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
