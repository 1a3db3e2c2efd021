import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { deviceAppState } from './appState/deviceAppState';
import { createServerBackupServices } from './backup/serverBackupServices';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { deviceCrypto } from './crypto/deviceCrypto';
import { deviceDatabases } from './databases/deviceDatabases';
import { deviceDatePicker } from './datePicker/deviceDatePicker';
import { deviceDocuments } from './documents/deviceDocuments';
import { deviceFiles } from './files/deviceFiles';
import type { GeneralServices } from './generalServices';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLinks } from './links/deviceLinks';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createPhotos } from './photos/createPhotos';
import { pickDevicePhoto } from './photos/pickDevicePhoto';
import { createServerPriceListServices } from './priceLists/serverPriceListServices';
import { createCameraScannerServices } from './scanner/cameraScannerServices';
import { deviceScreenPrivacy } from './screenPrivacy/deviceScreenPrivacy';
import type { Services } from './services';
import { deviceSharing } from './sharing/deviceSharing';
import { createDeviceSplashScreen } from './splashScreen/deviceSplashScreen';
import { createDeviceSecureStore } from './storage/deviceSecureStore';
import { createServerTrackingServices } from './tracking/serverTrackingServices';
import { deviceViewCapture } from './viewCapture/deviceViewCapture';

export function createDeviceServices({ serverUrl }: { serverUrl: string }): Services {
  const base: GeneralServices = {
    appState: deviceAppState,
    clipboard: deviceClipboard,
    crypto: deviceCrypto,
    databases: deviceDatabases,
    datePicker: deviceDatePicker,
    deviceLanguage: getLocales()[0].languageTag,
    documents: deviceDocuments,
    files: deviceFiles,
    haptics: deviceHaptics,
    links: deviceLinks,
    network: createDeviceNetwork(),
    photos: createPhotos(deviceFiles, deviceCrypto, pickDevicePhoto),
    preferences: AsyncStorage,
    screenPrivacy: deviceScreenPrivacy,
    secureStore: createDeviceSecureStore(deviceFiles, deviceCrypto),
    serverUrl,
    sharing: deviceSharing,
    splashScreen: createDeviceSplashScreen(),
    viewCapture: deviceViewCapture,
  };
  return {
    ...base,
    backup: createServerBackupServices(base),
    priceLists: createServerPriceListServices(base),
    scanner: createCameraScannerServices(),
    tracking: createServerTrackingServices(base),
  };
}
