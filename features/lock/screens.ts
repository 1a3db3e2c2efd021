import { LockSettingsScreen } from './LockSettingsScreen';
import { PatternSetupScreen } from './PatternSetupScreen';

export const lockScreens = {
  LockSettings: LockSettingsScreen,
  // A stroke that starts on the left column would otherwise swipe the screen away on iOS.
  PatternSetup: { screen: PatternSetupScreen, options: { gestureEnabled: false } },
};
