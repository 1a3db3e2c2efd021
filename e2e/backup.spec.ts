import { randomUUID } from 'node:crypto';

import { expect, test, type Browser, type Page } from '@playwright/test';

import { DERIVED_TABLES, SOURCE_TABLES } from '../lib/database/schema';
import { SERVER_URL } from './support/addresses';
import { readMailedCode } from './support/serverSession';
import { openRoute, openApp, queryLedger } from './support/preview';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openPhone(browser: Browser, kind: 'demo' | 'empty') {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, {
    ledger: { kind, language: 'en' },
    // Each upload in these flows is one that the test asks for.
    beforeStart: () =>
      page.evaluate(() => tallyboxDev.services.preferences.setItem('automaticBackup', 'off')),
  });
  return page;
}

async function signIn(page: Page, email: string) {
  await openRoute(page, 'Backup');
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill(await readMailedCode(page, email));
}

async function backUp(page: Page) {
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Everything is backed up')).toBeVisible({ timeout: 60_000 });
}

async function readTables(page: Page) {
  const tables: Record<string, unknown[]> = {};
  for (const table of [...SOURCE_TABLES, ...DERIVED_TABLES])
    tables[table] = await queryLedger(page, `SELECT * FROM ${table} NOT INDEXED`);
  return tables;
}

async function hashPhotos(page: Page) {
  const rows = await queryLedger<{ key: string }>(
    page,
    'SELECT DISTINCT photo_key AS key FROM products WHERE photo_key IS NOT NULL ORDER BY 1',
  );
  return page.evaluate(async (photoRows) => {
    const { crypto, files, photos } = tallyboxDev.services;
    const hashes: string[] = [];
    for (const { key } of photoRows)
      hashes.push(await crypto.sha256((await files.readBytes(photos.getPath(key))).join()));
    return hashes;
  }, rows);
}

test('a new phone restores identical orders, totals and photos, and can undo that', async ({
  browser,
}) => {
  const email = `${randomUUID()}@example.com`;
  const oldPhone = await openPhone(browser, 'demo');
  await signIn(oldPhone, email);
  await backUp(oldPhone);
  const expectedTables = await readTables(oldPhone);
  const expectedPhotos = await hashPhotos(oldPhone);
  expect(expectedPhotos.length).toBeGreaterThan(0);
  await oldPhone.context().close();

  const newPhone = await openPhone(browser, 'empty');
  await signIn(newPhone, email);
  await expect(newPhone.getByText('Restore your ledger?')).toBeVisible();
  await pressButton(newPhone, 'Restore');
  await expect(newPhone.getByText('Ledger restored')).toBeVisible({ timeout: 60_000 });
  expect(await readTables(newPhone)).toEqual(expectedTables);
  expect(await hashPhotos(newPhone)).toEqual(expectedPhotos);

  await openApp(newPhone);
  await openRoute(newPhone, 'Backup');
  await pressButton(newPhone, /Undo restore/);
  await newPhone.getByRole('dialog').getByRole('button', { name: 'Undo restore' }).click();
  await expect(
    newPhone.getByText('A backup is waiting').or(newPhone.getByText('Nothing to back up yet')),
  ).toBeVisible();
  expect(await queryLedger(newPhone, 'SELECT id FROM orders')).toEqual([]);
  await newPhone.context().close();
});

test('an upload whose response is lost is recognised, and the next one follows it', async ({
  browser,
}) => {
  const phone = await openPhone(browser, 'demo');
  await signIn(phone, `${randomUUID()}@example.com`);
  await phone.route(
    `${SERVER_URL}/backup`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(phone, 'Back up now');
  await expect(phone.getByText('The server could not be reached.')).toBeVisible({
    timeout: 60_000,
  });
  await expect(phone.getByText('Never')).toBeVisible();

  await backUp(phone);
  await pressButton(phone, /Restore from a backup/);
  await expect(phone.getByText('2 backups')).toBeVisible();
  await phone.context().close();
});
