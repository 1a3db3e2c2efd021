import { useEffect, useState } from 'react';

import { getToday, type LocalDate } from '../lib/dates/localDate';
import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 60_000;

/** The local day. It updates after midnight and when the app returns from the background. */
export function useToday(): LocalDate {
  const { appState } = useServices();
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const updateToday = (): void => setToday(getToday());
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);
  return today;
}
