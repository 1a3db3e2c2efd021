import { CommonActions, StackActions } from '@react-navigation/native';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { navigationRef } from '../../app/navigationRef';
import type { SqlValue } from '../../lib/database/connection';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { PHOTO_DIRECTORY } from '../../services/photos/photos';
import type { LedgerRequest } from '../entry/ledgerRequest';
import { replaceLedger } from '../entry/replaceLedger';
import { setBrowserServerUrl } from '../entry/serverUrl';
import type { BrowserServices } from './browserServices';

const LEDGER_CACHE_DIRECTORY = 'documents/dev-ledgers';

/** What Playwright flows and screenshot scenes can do inside the page. */
export interface DevHandle {
  /** Has the controls of the fakes, such as `appState.setState` and `databases.setReadFault`. */
  services: BrowserServices;
  /** Call before `start`. A request that this profile has loaded before is copied, not rebuilt. */
  loadLedger(request: LedgerRequest): Promise<void>;
  /** Call before `start`. Replaces the ledger with the bytes of a SQLite file. */
  loadLedgerBytes(bytes: Uint8Array): Promise<void>;
  /** Call before `start`. Clears preferences, secrets, and every file except photos. */
  clearStorage(): Promise<void>;
  start(): void;
  isNavigationReady(): boolean;
  navigate(route: string, params?: object): void;
  queryLedger<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  setServerUrl(serverUrl: string): void;
}

declare global {
  var tallyboxDev: DevHandle;
}

export function createDevHandle(services: BrowserServices, start: () => void): DevHandle {
  return {
    services,
    loadLedger: (request) => loadCachedLedger(services, request),
    loadLedgerBytes,
    clearStorage: () => clearStorage(services),
    start,
    isNavigationReady: () => navigationRef.isReady(),
    navigate,
    async queryLedger<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const connection = await openDatabaseAsync(LEDGER_DATABASE_NAME, { useNewConnection: true });
      return connection.getAllAsync<Row>(sql, parameters).finally(() => connection.closeAsync());
    },
    setServerUrl: setBrowserServerUrl,
  };
}

async function loadCachedLedger(services: BrowserServices, request: LedgerRequest): Promise<void> {
  const { files } = services;
  const cachePath = `${LEDGER_CACHE_DIRECTORY}/${Object.values(request).join('-')}.db` as const;
  if (await files.exists(cachePath)) return loadLedgerBytes(await files.readBytes(cachePath));

  await replaceLedger(services, request);
  const ledger = await openDatabaseAsync(LEDGER_DATABASE_NAME, { useNewConnection: true });
  await files.writeBytes(cachePath, await ledger.serializeAsync());
  await ledger.closeAsync();
}

async function loadLedgerBytes(bytes: Uint8Array): Promise<void> {
  const ledger = await openDatabaseAsync(LEDGER_DATABASE_NAME, { useNewConnection: true });
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  await backupDatabaseAsync({ sourceDatabase, destDatabase: ledger });
  await sourceDatabase.closeAsync();
  await ledger.closeAsync();
}

async function clearStorage({ files, serverUrl }: BrowserServices): Promise<void> {
  localStorage.clear();
  setBrowserServerUrl(serverUrl);
  for (const path of files.listAllPaths()) {
    const isKept = path.startsWith(PHOTO_DIRECTORY) || path.startsWith(LEDGER_CACHE_DIRECTORY);
    if (!isKept) await files.delete(path);
  }
}

/** Also accepts the name of a tab. A release bundle ignores an unknown route, so this throws. */
function navigate(route: string, params?: object): void {
  const isStackRoute = navigationRef.getRootState()?.routeNames.includes(route);
  navigationRef.dispatch(
    isStackRoute
      ? CommonActions.navigate(route, params)
      : StackActions.popTo('Tabs', { screen: route, params }),
  );
  const tabNames = navigationRef.getRootState()?.routes[0]?.state?.routeNames;
  if (!isStackRoute && !tabNames?.includes(route)) throw new Error(`Unknown route "${route}"`);
}
