import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SqlValue } from '../../lib/database/connection';
import type { Language } from '../../locales';
import type { DatabaseFault } from '../browser/databaseFaults';
import type { LedgerKind } from '../entry/ledgerRequest';

export interface SceneContext {
  page: Page;
  language: Language;
  /** Translates a key into the language of the current variant. */
  t: TFunction;
  openRoute: (route: string, params?: object) => Promise<void>;
  /** Presses the visible, topmost button, tab, switch or option whose name contains `name`. */
  pressControl: (name: string | RegExp) => Promise<void>;
  /** Types into the visible field that is labelled `label`. */
  fillField: (label: string, text: string) => Promise<void>;
  queryLedger: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** `pending` keeps later reads loading; `error` and `corrupt` fail them. */
  setReadFault: (fault: DatabaseFault) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Restarts the app with its stored data. */
  restartApp: () => Promise<void>;
}

/** Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  /** The file name of the picture, such as `orders-list`. */
  name: string;
  /** The narrow variant replaces `demo` with `stress`. */
  ledger: LedgerKind;
  /** A viewport height that shows a whole form. */
  height?: number;
  /** Entries that are stored as JSON before the app starts, such as a session. */
  secureStore?: Record<string, object>;
  /** A console error that the scene provokes. Any other fails the scene. */
  expectedError?: RegExp;
  /**
   * Brings a newly started app to the state to capture. Scenes share a page: its `page.route`
   * handlers are removed afterwards, but an init script or an installed clock would stay.
   */
  run: (context: SceneContext) => Promise<void>;
}
