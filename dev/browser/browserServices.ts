import { captureRef } from 'react-native-view-shot';

import { createServerBackupServices } from '../../services/backup/serverBackupServices';
import { deviceCrypto } from '../../services/crypto/deviceCrypto';
import type { GeneralServices } from '../../services/generalServices';
import { createPhotos } from '../../services/photos/createPhotos';
import { createServerPriceListServices } from '../../services/priceLists/serverPriceListServices';
import type { Services } from '../../services/services';
import type { KeyValueStore } from '../../services/storage/keyValueStore';
import { createServerTrackingServices } from '../../services/tracking/serverTrackingServices';
import { fakeDatePicker } from '../fakes/datePicker';
import {
  createFakeAppState,
  createFakeNetwork,
  type FakeAppState,
  type FakeNetwork,
} from '../fakes/deviceState';
import { createFakeHaptics, createFakeScreenPrivacy } from '../fakes/recorders';
import { createFakeScannerServices } from '../fakes/scanner';
import { createFakeSharing, type FakeSharing, type SharedFile } from '../fakes/sharing';
import { createBrowserDatabases } from './browserDatabases';
import { type BrowserFiles, createBrowserFiles } from './browserFiles';
import { browserDocuments, pickBrowserPhoto, readUriBytes } from './browserPickers';
import { createDatabaseFaults, type FaultyDatabases } from './databaseFaults';
import { serializeCopies } from './serializedCopies';

export interface BrowserServices extends Services {
  appState: FakeAppState;
  databases: FaultyDatabases;
  files: BrowserFiles;
  network: FakeNetwork;
  scanner: ReturnType<typeof createFakeScannerServices>;
  sharing: FakeSharing;
}

export async function createBrowserServices(
  serverUrl: string,
  onShare: (content: string | SharedFile) => void,
): Promise<BrowserServices> {
  const files = await createBrowserFiles();
  const base = {
    appState: createBrowserAppState(),
    clipboard: {
      copy: (text) => navigator.clipboard.writeText(text),
      paste: () => navigator.clipboard.readText(),
    },
    crypto: deviceCrypto,
    databases: createDatabaseFaults(serializeCopies(createBrowserDatabases(files))),
    datePicker: fakeDatePicker,
    deviceLanguage: navigator.language,
    documents: browserDocuments,
    files,
    haptics: createFakeHaptics(),
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openSystemSettings: async () => onShare('A phone opens its system settings here.'),
    },
    network: createBrowserNetwork(),
    photos: createPhotos(files, deviceCrypto, pickBrowserPhoto),
    preferences: createLocalStore('preferences'),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createLocalStore('secureStore'),
    serverUrl,
    sharing: createFakeSharing(files, onShare),
    splashScreen: { hide: () => document.body.setAttribute('data-app-ready', '') },
    viewCapture: {
      async capture(view, path) {
        const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
        await files.writeBytes(path, await readUriBytes(uri));
      },
    },
  } satisfies GeneralServices;
  return {
    ...base,
    backup: createServerBackupServices(base),
    priceLists: createServerPriceListServices(base),
    scanner: createFakeScannerServices(),
    tracking: createServerTrackingServices(base),
  };
}

function createBrowserAppState(): FakeAppState {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );
  return appState;
}

function createBrowserNetwork(): FakeNetwork {
  const network = createFakeNetwork();
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}.${key}`),
  };
}
