import { useEffect, useState } from 'react';

import { useSession } from '../account/useSession';
import { createSchedule, runBackgroundWork } from './backgroundWork';
import { useBackupStore } from './backupStore';
import { useBackupEnvironment } from './useBackupEnvironment';

/** Leaves the first seconds after a launch or a return to the screen that the seller came for. */
export const START_DELAY_MS = 8000;
const CHECK_INTERVAL_MS = 60_000;

/** Runs automatic backups and photo upkeep while the app is in the foreground. */
export function AutomaticBackup(): null {
  const environment = useBackupEnvironment();
  const [schedule] = useState(createSchedule);

  useEffect(() => {
    let timer = setTimeout(runCheck, START_DELAY_MS);

    function scheduleCheck(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(runCheck, delayMs);
    }

    function runCheck(): void {
      scheduleCheck(CHECK_INTERVAL_MS);
      void runBackgroundWork(environment, schedule);
    }

    const unsubscribeAppState = environment.services.appState.subscribe(() =>
      scheduleCheck(START_DELAY_MS),
    );
    const unsubscribeSession = useSession.subscribe(() => {
      // These describe the previous session's account.
      useBackupStore.setState({ question: null, failure: null });
      Object.assign(schedule, { backup: 0, photoDownload: 0 });
      scheduleCheck(START_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribeAppState();
      unsubscribeSession();
    };
  }, [environment, schedule]);

  return null;
}
