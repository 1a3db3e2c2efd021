import { useSyncExternalStore } from 'react';

import type { AppStatus } from '../services/appState/appState';
import { useServices } from './useServices';

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getState);
}
