import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/preview';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

test('a rate, a product and an agent are entered on an empty app and survive a reload', async ({
  page,
}) => {
  await openApp(page, { ledger: { kind: 'empty', language: 'en' } });
  await pressButton(page, 'Set up');
  await page.getByRole('tab', { name: 'Per 100 JPY' }).click();
  await fillField(page, '100 JPY =', '4.8');
  await pressButton(page, 'Confirm');

  await page.getByRole('tab', { name: 'Products' }).click();
  await pressButton(page, 'Add product');
  await fillField(page, 'Name', 'Lip balm');
  await fillField(page, 'Purchase price', '1100');
  await fillField(page, 'Retail price', '80');
  await fillField(page, 'Level 3', '72.50');
  await pressButton(page, 'Save product');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('tab', { name: 'Agents' }).click();
  await pressButton(page, 'Add agent');
  await fillField(page, 'Name', 'Lin Yue');
  await page.getByRole('tab', { name: '3', exact: true }).click();
  await pressButton(page, 'Save agent');
  await expect(page.getByText('Agent · level 3 prices')).toBeVisible();

  await openApp(page);
  await page.getByRole('tab', { name: 'Products' }).click();
  await pressButton(page, 'Price: Retail');
  await page.getByRole('radio', { name: 'Level 3' }).click();
  await expect(page.getByRole('button', { name: 'Lip balm' })).toContainText(/¥52\.80.*¥72\.50/);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await expect(page.getByText('0 customers · 1 agent')).toBeVisible();
});
