import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AutomaticBackup } from '../features/backup/AutomaticBackup';
import { OrderNumberRecorder } from '../features/recovery/OrderNumberRecorder';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/services';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './Navigation';
import { Startup } from './Startup';

function createQueryClient(): QueryClient {
  // Ledger queries must run offline, and the API client reports a missing connection itself.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

export function App({ services }: { services: Services }): ReactElement {
  const [client] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={client}>
              <AppearanceProvider>
                <Startup>
                  <ErrorBoundary>
                    <Navigation />
                    <AutomaticBackup />
                    <OrderNumberRecorder />
                  </ErrorBoundary>
                </Startup>
              </AppearanceProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
