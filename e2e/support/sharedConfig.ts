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

const EXPORT_DIRECTORY = resolve(PROJECT_ROOT, '.cache/preview');
const BUILD_TIMEOUT_MS = 600_000;

const OWN_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    name: 'preview',
    command: [
      `npx expo export ./dev --platform web --output-dir "${EXPORT_DIRECTORY}"`,
      `npx sirv "${EXPORT_DIRECTORY}" --single --quiet --port ${OWN_PREVIEW_PORT}`,
    ].join(' && '),
    url: PREVIEW_URL,
    cwd: PROJECT_ROOT,
    env: { EXPO_OFFLINE: '1' },
    timeout: BUILD_TIMEOUT_MS,
  },
  {
    name: 'server',
    command: 'go -C server run ./dev -scratch',
    url: `${SERVER_URL}/healthz`,
    cwd: PROJECT_ROOT,
    env: { LISTEN_ADDRESS: `localhost:${OWN_SERVER_PORT}` },
    timeout: BUILD_TIMEOUT_MS,
    // The server drops its scratch database when it is asked to stop.
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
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
