import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { loadSession } from '../features/account/useSession';
import { loadDrafts } from '../features/orders/editor/draftStore';
import { reportCorruption, useRecoveryStore } from '../features/recovery/recoveryStore';
import { applyStoredOrderNumber } from '../features/recovery/storedOrderNumber';
import { DatabaseContext } from '../hooks/useDatabase';
import { useLedgerQuery } from '../hooks/useLedgerQuery';
import { loadPreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { SettingsContext } from '../hooks/useSettings';
import { openDatabase, type Database } from '../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../lib/database/databaseName';
import { getSettings, type LedgerSettings } from '../lib/settings/settings';
import type { Services } from '../services/services';
import { StartupFailure } from './StartupFailure';

interface OpenLedger {
  database: Database;
  initialSettings: LedgerSettings;
}

async function openLedger({ databases, preferences }: Services): Promise<OpenLedger> {
  const connection = await databases.open(LEDGER_DATABASE_NAME);
  try {
    const database = await openDatabase(connection, reportCorruption);
    const initialSettings = await getSettings(database);
    await applyStoredOrderNumber(preferences, database).catch(console.warn);
    return { database, initialSettings };
  } catch (error) {
    // The file can be quarantined only while it has no connection.
    await Promise.allSettled([connection.closeAsync()]);
    throw error;
  }
}

async function startApp(services: Services): Promise<OpenLedger> {
  const { preferences, secureStore } = services;
  // Only the ledger is essential. The other loads have defaults, which a failure leaves in place.
  const [ledger] = await Promise.allSettled([
    openLedger(services),
    loadPreferences(preferences),
    loadDrafts(preferences),
    loadSession(secureStore),
    loadFonts({
      Poppins_400Regular,
      Poppins_500Medium,
      Poppins_600SemiBold,
      Poppins_700Bold,
      ...Ionicons.font,
    }),
  ]);
  if (ledger.status === 'rejected') throw ledger.reason;
  return ledger.value;
}

function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: LedgerSettings;
  children: ReactNode;
}): ReactElement {
  const { data: settings = initialSettings } = useLedgerQuery(['settings'], getSettings);
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Keeps the splash screen up until the ledger, preferences and fonts have loaded. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const launchIndex = useRecoveryStore((state) => state.launchIndex);
  const {
    data: ledger,
    isPending,
    error,
    refetch,
  } = useQuery({
    queryKey: ['startup', launchIndex],
    queryFn: () => startApp(services),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isPending) services.splashScreen.hide();
  }, [isPending, services]);

  if (ledger) {
    return (
      <DatabaseContext value={ledger.database}>
        <SettingsProvider initialSettings={ledger.initialSettings}>{children}</SettingsProvider>
      </DatabaseContext>
    );
  }
  return error && <StartupFailure error={error} onRetry={() => refetch()} />;
}
