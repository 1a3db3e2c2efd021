import { resolve } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../dev/scripts/chromium';
import {
  isExternalPreview,
  OWN_PREVIEW_PORT,
  OWN_SERVER_PORT,
  PREVIEW_URL,
  SERVER_URL,
} from './addresses';

export const PROJECT_ROOT = resolve(__dirname, '../..');
export const PHONE_VIEWPORT = { width: 390, height: 844 };

const BUILD_TIMEOUT_MS = 600_000;

/** The server creates this database beside the developer's. Each flow uses a new account in it. */
function getScratchDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = '/tallybox_e2e';
  return url.href;
}

const OWN_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'preview',
    command: [
      'npx expo export --platform web',
      `npx sirv dist --single --quiet --port ${OWN_PREVIEW_PORT}`,
    ].join(' && '),
    url: PREVIEW_URL,
    cwd: resolve(PROJECT_ROOT, 'dev'),
    env: { EXPO_OFFLINE: '1' },
    timeout: BUILD_TIMEOUT_MS,
  },
  {
    name: 'server',
    command: 'go -C server run ./dev',
    url: `${SERVER_URL}/healthz`,
    cwd: PROJECT_ROOT,
    env: { LISTEN_ADDRESS: `localhost:${OWN_SERVER_PORT}`, DATABASE_URL: getScratchDatabaseUrl() },
    timeout: BUILD_TIMEOUT_MS,
  },
];

/** The browser and the servers, shared by the flows and the screenshot run. */
export const sharedConfig: PlaywrightTestConfig = {
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    navigationTimeout: 90_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: isExternalPreview ? undefined : OWN_SERVERS,
};
