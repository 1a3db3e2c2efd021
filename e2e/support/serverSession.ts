import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';
import { openApp } from './preview';

/** Creates an account on the dev server, restarts the app signed in to it, and returns the token. */
export async function signInToNewAccount(page: Page): Promise<string> {
  const email = `seller-${randomUUID().slice(0, 8)}@example.com`;
  const { request } = page;
  await request.post(`${SERVER_URL}/auth/request`, { data: { email }, failOnStatusCode: true });
  const { code } = await (
    await request.get(`${SERVER_URL}/dev/inbox`, { params: { email } })
  ).json();
  const { token } = await (
    await request.post(`${SERVER_URL}/auth/verify`, {
      data: { email, code },
      failOnStatusCode: true,
    })
  ).json();
  const session = JSON.stringify({ status: 'signedIn', email, token });
  await page.evaluate((text) => tallyboxDev.services.secureStore.setItem('session', text), session);
  await openApp(page);
  return token;
}
