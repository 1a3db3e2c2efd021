import type { GeneralServices } from '../../services/generalServices';
import type { Services } from '../../services/services';
import { createFakeBackupServices } from '../fakes/backup';
import { fakeDatePicker } from '../fakes/datePicker';
import { createFakeAppState, createFakeNetwork } from '../fakes/deviceState';
import { createFakeDocuments, createFakePhotos } from '../fakes/pickers';
import { createFakePriceListServices } from '../fakes/priceLists';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeKeyValueStore,
  createFakeLinks,
  createFakeScreenPrivacy,
  createFakeViewCapture,
} from '../fakes/recorders';
import { createFakeScannerServices } from '../fakes/scanner';
import { createFakeSharing } from '../fakes/sharing';
import { createFakeTrackingServices } from '../fakes/tracking';
import { nodeCrypto } from '../node/nodeCrypto';
import { createNodeStorage, type NodeStorage } from '../node/nodeStorage';

/** `Services` with the controls and recordings of each fake. */
export type TestServices = ReturnType<typeof createTestServices>;

const storages: NodeStorage[] = [];

afterAll(() => Promise.all(storages.splice(0).map((storage) => storage.dispose())));

/** Creates one new, empty phone. Rendering the app again with the same services is a restart. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const storage = createNodeStorage();
  storages.push(storage);
  const files = overrides.files ?? storage.files;
  const defaults = {
    appState: createFakeAppState(),
    clipboard: createFakeClipboard(),
    crypto: nodeCrypto,
    databases: storage.databases,
    datePicker: fakeDatePicker,
    deviceLanguage: 'en-US',
    documents: createFakeDocuments(),
    files,
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    photos: createFakePhotos(files, nodeCrypto),
    preferences: createFakeKeyValueStore(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStore: createFakeKeyValueStore(),
    serverUrl: 'https://tallybox.test',
    sharing: createFakeSharing(files),
    splashScreen: { hide: jest.fn() },
    viewCapture: createFakeViewCapture(files),
  } satisfies GeneralServices;
  const base = Object.assign(defaults, overrides);
  const services = {
    ...defaults,
    backup: createFakeBackupServices(base),
    priceLists: createFakePriceListServices(base),
    scanner: createFakeScannerServices(),
    tracking: createFakeTrackingServices(base),
  } satisfies Services;
  Object.assign(services, overrides);
  return services;
}
