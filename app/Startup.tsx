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
import { DatabaseContext } from '../hooks/useDatabase';
import { useLedgerQuery } from '../hooks/useLedgerQuery';
import { loadPreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { SettingsContext } from '../hooks/useSettings';
import { openDatabase, type Database } from '../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../lib/database/databaseName';
import { getSettings, type LedgerSettings } from '../lib/settings/settings';
import type { Services } from '../services/services';
import { FailureScreen } from './FailureScreen';

interface OpenLedger {
  database: Database;
  initialSettings: LedgerSettings;
}

async function startApp({ databases, preferences, secureStore }: Services): Promise<OpenLedger> {
  const [database] = await Promise.all([
    databases.open(LEDGER_DATABASE_NAME).then(openDatabase),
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
  return { database, initialSettings: await getSettings(database) };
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
  const {
    data: ledger,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['startup'],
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
  return isError ? (
    <FailureScreen messageKey="common.openFailedMessage" onRetry={() => refetch()} />
  ) : null;
}
