import { expect, type Page, test } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import { drawPattern } from './support/pattern';
import { openRoute, openApp } from './support/preview';
import { readMailedCode, signInToNewAccount } from './support/serverSession';

const PATTERN = [0, 3, 4, 8];

async function setPattern(page: Page) {
  await openRoute(page, 'PatternSetup');
  await drawPattern(page, PATTERN);
  await expect(page.getByRole('heading', { name: 'Draw it again' })).toBeVisible();
  await drawPattern(page, PATTERN);
  await expect(page.getByText('Pattern saved')).toBeVisible();
}

test('a drawn pattern locks the app on launch and after two minutes away', async ({ page }) => {
  const ordersHeading = page.getByRole('heading', { name: 'Orders', exact: true });
  await page.clock.install();
  await openApp(page);
  await setPattern(page);

  await openApp(page);
  await drawPattern(page, PATTERN);
  await expect(ordersHeading).toBeVisible();

  await page.evaluate(() => tallyboxDev.services.appState.setState('background'));
  await page.clock.fastForward('02:00');
  await page.evaluate(() => tallyboxDev.services.appState.setState('active'));
  await expect(ordersHeading).toBeHidden();
  await drawPattern(page, PATTERN);
  await expect(ordersHeading).toBeVisible();
});

test('a forgotten pattern is reset with a mailed code and the cloud backup', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await signInToNewAccount(page);
  await openRoute(page, 'Backup');
  const upload = page.waitForResponse(`${SERVER_URL}/backup`);
  await page.getByRole('button', { name: 'Back up now' }).click();
  expect((await upload).ok()).toBe(true);
  await setPattern(page);

  await openApp(page);
  await page.getByRole('button', { name: 'Forgot pattern?' }).click();
  const codeRequest = page.waitForResponse(`${SERVER_URL}/auth/request`);
  await page.getByRole('button', { name: 'Send code' }).click();
  const { email } = (await codeRequest).request().postDataJSON();
  await page.getByRole('textbox').fill(await readMailedCode(page, email));

  await expect(page.getByText('Backup restored and pattern removed')).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByText('Lin Yue').first()).toBeVisible();
});
