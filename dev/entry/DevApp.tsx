import { reloadAppAsync } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { App } from '../../app/App';
import type { Services } from '../../services/services';
import { DevControl } from './DevControl';
import type { LedgerRequest } from './ledgerRequest';
import { replaceLedger } from './replaceLedger';

const PENDING_REQUEST_KEY = 'dev.pendingLedger';

export interface DevLaunch {
  services: Services;
  isControlVisible: boolean;
}

/** Loads the ledger that was chosen before the last reload, while the app's database is closed. */
export async function applyPendingLedger(services: Services): Promise<void> {
  const request = await services.preferences.getItem(PENDING_REQUEST_KEY);
  if (request === null) return;
  await services.preferences.removeItem(PENDING_REQUEST_KEY);
  await replaceLedger(services, JSON.parse(request) as LedgerRequest);
}

export function DevApp({ launch }: { launch: Promise<DevLaunch> }): ReactElement {
  return (
    <Suspense fallback={<ActivityIndicator style={styles.fill} />}>
      <LaunchedApp launch={launch} />
    </Suspense>
  );
}

function LaunchedApp({ launch }: { launch: Promise<DevLaunch> }): ReactElement {
  const { services, isControlVisible } = use(launch);

  async function requestLedger(request: LedgerRequest): Promise<void> {
    await services.preferences.setItem(PENDING_REQUEST_KEY, JSON.stringify(request));
    await reloadAppAsync();
  }

  return (
    <View style={styles.fill}>
      <App services={services} />
      {isControlVisible && <DevControl onChoose={requestLedger} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
