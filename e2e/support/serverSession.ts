import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';
import { openApp } from './preview';

export interface ServerSession {
  email: string;
  token: string;
}

/** Returns the latest sign-in code that the dev server mailed to `email`. */
export async function readMailedCode({ request }: Page, email: string): Promise<string> {
  const response = await request.get(`${SERVER_URL}/dev/inbox`, { params: { email } });
  return (await response.json()).code;
}

/** Creates an account on the dev server and restarts the app signed in to it. */
export async function signInToNewAccount(page: Page): Promise<ServerSession> {
  const email = `seller-${randomUUID().slice(0, 8)}@example.com`;
  const { request } = page;
  await request.post(`${SERVER_URL}/auth/request`, { data: { email }, failOnStatusCode: true });
  const code = await readMailedCode(page, email);
  const { token } = await (
    await request.post(`${SERVER_URL}/auth/verify`, {
      data: { email, code },
      failOnStatusCode: true,
    })
  ).json();
  const session = JSON.stringify({ status: 'signedIn', email, token });
  await page.evaluate((text) => tallyboxDev.services.secureStore.setItem('session', text), session);
  await openApp(page);
  return { email, token };
}
