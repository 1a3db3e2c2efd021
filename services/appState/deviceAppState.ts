import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from './appState';

export const deviceAppState: AppState = {
  getState: () => toAppStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (state) =>
      listener(toAppStatus(state)),
    );
    return () => subscription.remove();
  },
};

/** React Native reports `unknown` only during launch, when the app is about to be active. */
function toAppStatus(state: AppStateStatus): AppStatus {
  return state === 'background' || state === 'inactive' ? state : 'active';
}
