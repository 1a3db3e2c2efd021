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
  async setEnabled(isEnabled) {
    // Android takes its snapshot before JavaScript can draw a cover. Only FLAG_SECURE hides that
    // snapshot, and it blocks screenshots too.
    if (Platform.OS === 'android') {
      // The module ignores a repeated request, but a recreated activity has lost the flag.
      await allowScreenCaptureAsync();
      return isEnabled ? preventScreenCaptureAsync() : undefined;
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
