import type { Page } from '@playwright/test';

import type {} from '../../dev/browser/devHandle';
import type { LedgerRequest } from '../../dev/entry/ledgerRequest';
import type { SqlValue } from '../../lib/database/connection';
import { PREVIEW_URL, SERVER_URL } from './addresses';

export interface OpenAppOptions {
  /** Replaces the profile's ledger. Without it the ledger is kept, as after a restart. */
  ledger?: LedgerRequest;
  /** The path of a deep link. */
  path?: string;
  /** Runs when `tallyboxDev` exists and the app has not started. */
  beforeStart?: () => Promise<void>;
}

/** Loads the preview without the dev control. The app waits for `tallyboxDev.start()`. */
export async function loadApp(page: Page, path = '/'): Promise<void> {
  const query = new URLSearchParams({ manualStart: '', serverUrl: SERVER_URL });
  await page.goto(`${PREVIEW_URL}${path}?${query}`);
  await page.waitForFunction(() => 'tallyboxDev' in globalThis);
}

/** Loads the preview and waits until the app has started. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  await loadApp(page, options.path);
  if (options.ledger) {
    await page.evaluate((ledger) => tallyboxDev.loadLedger(ledger), options.ledger);
  }
  await options.beforeStart?.();
  await page.evaluate(() => tallyboxDev.start());
  await page.waitForSelector('body[data-app-ready]', { state: 'attached' });
}

export async function openRoute(page: Page, route: string, params?: object): Promise<void> {
  await page.waitForFunction(() => tallyboxDev.isNavigationReady());
  await page.evaluate((target) => tallyboxDev.navigate(target.route, target.params), {
    route,
    params,
  });
}

export function queryLedger<Row>(page: Page, sql: string, values?: SqlValue[]): Promise<Row[]> {
  return page.evaluate((query) => tallyboxDev.queryLedger<Row>(query.sql, query.values), {
    sql,
    values,
  });
}
