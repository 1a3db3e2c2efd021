import { expect, test } from '@playwright/test';

import { openApp } from './support/preview';

const LONG_PRESS_MS = 900;

test('an order recorded in the empty app is there after a reload', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await page.getByRole('button', { name: 'New order' }).click();
  await page.getByRole('button', { name: 'Choose customer' }).click();
  await page.getByRole('searchbox').fill('林悦');
  await page.getByRole('button', { name: 'Add “林悦”' }).click();
  await page.getByRole('button', { name: 'Add by name or initials' }).click();
  await page.getByRole('searchbox').fill('Lip balm');
  await page.getByRole('button', { name: 'Create “Lip balm”' }).click();
  await page.getByLabel('Cost of Lip balm').fill('1,100');
  await page.getByLabel('Price of Lip balm').fill('80');
  await page.getByLabel('1 JPY =').fill('0.048');
  await page.getByRole('button', { name: 'Save order' }).click();
  await expect(page.getByRole('heading', { name: 'Order 1' })).toBeVisible();

  await openApp(page);
  await page.getByRole('searchbox').fill('ly');
  await page
    .getByRole('button', { name: /^Order 1, 林悦, Lip balm ×1, ¥80\.00, Profit ¥27\.20/ })
    .click();
  await expect(page.getByRole('heading', { name: 'Order 1' })).toBeVisible();
});

test('a long press starts a selection that taps extend', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await page
    .getByRole('button', { name: /^Order \d+, Lin Yue/ })
    .first()
    .click({ delay: LONG_PRESS_MS });
  await page.getByRole('button', { name: 'Select several' }).click();
  await page
    .getByRole('checkbox', { name: /Chen Jing/ })
    .first()
    .click();
  await expect(page.getByText('2 selected')).toBeVisible();
});
