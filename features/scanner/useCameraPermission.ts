import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks once, then follows changes that the user makes in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner, appState } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    function applyResult(result: Promise<boolean>): void {
      result.then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
    applyResult(scanner.requestPermission());
    // Android's prompt itself backgrounds the app, so asking again here would loop.
    return appState.subscribe((state) => {
      if (state === 'active') applyResult(scanner.hasPermission());
    });
  }, [scanner, appState]);

  return permission;
}
