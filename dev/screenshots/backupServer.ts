import { gunzipSync } from 'node:zlib';

import type { Page, Route } from '@playwright/test';

import { SERVER_URL } from '../../e2e/support/addresses';
import type { BackupSummary } from '../../services/backup/backupServices';

export const SAMPLE_EMAIL = 'momo.tokyo.finds@example.com';
export const SAMPLE_SESSION = { status: 'signedIn', email: SAMPLE_EMAIL, token: 'token' };

const HOUR_MS = 60 * 60 * 1000;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Retry-After',
  'Retry-After': '1500',
};

export interface ServerScript {
  /** How many revisions another phone has uploaded. */
  backupCount?: number;
  /** Path → the error that it answers. */
  refusals?: Record<string, { status: number; code: string }>;
  /** A path that never answers. */
  pendingPath?: string;
}

function buildSummary(age: number, backupCount: number): BackupSummary {
  return {
    revision: backupCount - age,
    updatedAt: new Date(Date.now() - (2 + age * age * 7) * HOUR_MS).toISOString(),
    sizeBytes: 400_000,
    recordCounts: { orders: 1284 - age * 9, products: 48 - age, contacts: 162 - age * 2 },
  };
}

/** Answers the account and backup routes of a scene. The last upload can be downloaded again. */
export async function routeServer(
  page: Page,
  { backupCount = 0, refusals = {}, pendingPath }: ServerScript = {},
): Promise<void> {
  const revisions = Array.from({ length: backupCount }, (_, age) => buildSummary(age, backupCount));
  let snapshotText = '{}';

  function storeSnapshot(route: Route): BackupSummary {
    snapshotText = gunzipSync(route.request().postDataBuffer() ?? '').toString();
    const { recordCounts } = JSON.parse(snapshotText) as BackupSummary;
    const summary = {
      revision: revisions.length + 1,
      updatedAt: new Date().toISOString(),
      sizeBytes: snapshotText.length,
      recordCounts,
    };
    revisions.unshift(summary);
    return summary;
  }

  function buildBody(path: string, route: Route): string {
    if (path === '/auth/verify') return JSON.stringify({ token: 'token' });
    if (path === '/lists') return JSON.stringify({ lists: [{}, {}] });
    if (path === '/backups') return JSON.stringify({ revisions });
    if (path === '/backup') return JSON.stringify(storeSnapshot(route));
    return path.startsWith('/backups/') ? `{"snapshot":${snapshotText}}` : '';
  }

  // No upload may start in the middle of a scene.
  await page.evaluate(() => tallyboxDev.services.preferences.setItem('automaticBackup', 'off'));
  await page.route(`${SERVER_URL}/**`, async (route) => {
    const path = new URL(route.request().url()).pathname;
    if (path === pendingPath) return;
    const refusal = refusals[path];
    const body = refusal ? JSON.stringify({ code: refusal.code }) : buildBody(path, route);
    await route.fulfill({ status: refusal?.status ?? 200, headers: CORS_HEADERS, body });
  });
}
