import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from './splashScreen';

/** Keeps the splash screen visible until `hide`. Call it before the first render. */
export function createDeviceSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
