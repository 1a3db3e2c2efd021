import type { AppState } from './appState/appState';
import type { Clipboard } from './clipboard/clipboard';
import type { Crypto } from './crypto/crypto';
import type { Databases } from './databases/databases';
import type { DatePicker } from './datePicker/datePicker';
import type { Documents } from './documents/documents';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { Links } from './links/links';
import type { Network } from './network/network';
import type { Photos } from './photos/photos';
import type { ScreenPrivacy } from './screenPrivacy/screenPrivacy';
import type { Sharing } from './sharing/sharing';
import type { SplashScreen } from './splashScreen/splashScreen';
import type { KeyValueStore } from './storage/keyValueStore';
import type { ViewCapture } from './viewCapture/viewCapture';

/** Device capabilities that belong to no single feature. */
export interface GeneralServices {
  appState: AppState;
  clipboard: Clipboard;
  crypto: Crypto;
  databases: Databases;
  datePicker: DatePicker;
  /** The BCP 47 tag of the user's preferred language, such as `zh-Hans-CN`. */
  deviceLanguage: string;
  documents: Documents;
  files: Files;
  haptics: Haptics;
  links: Links;
  network: Network;
  photos: Photos;
  /** Device preferences and caches. */
  preferences: KeyValueStore;
  screenPrivacy: ScreenPrivacy;
  /** Secrets, in the iOS Keychain or encrypted with the Android Keystore. */
  secureStore: KeyValueStore;
  /** The base URL of the Tallybox server, without a trailing slash. */
  serverUrl: string;
  sharing: Sharing;
  splashScreen: SplashScreen;
  viewCapture: ViewCapture;
}
