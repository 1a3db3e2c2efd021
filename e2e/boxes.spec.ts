import { expect, test, type Page } from '@playwright/test';

import { openApp, queryLedger } from './support/preview';

const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const pressButton = (page: Page, name: string | RegExp) => findButton(page, name).click();

async function recordOrder(page: Page, customer: string, product: string) {
  await pressButton(page, 'New order');
  await pressButton(page, customer);
  await pressButton(page, `Add ${product}`);
  await pressButton(page, 'Save order');
  await pressButton(page, 'Back');
}

test('orders go into a box, are purchased and shipped together, and are settled', async ({
  page,
}) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await recordOrder(page, 'Sun Li', 'Face serum');
  await recordOrder(page, 'Sun Li', 'Eye mask');

  await page.getByRole('tab', { name: 'Boxes' }).click();
  await pressButton(page, 'New box');
  await page.getByRole('textbox', { name: 'Shipping fee' }).fill('625');
  await pressButton(page, 'Save box');
  await pressButton(page, 'Add orders');
  await page
    .getByRole('checkbox', { name: /Sun Li, Eye mask ×1,/ })
    .first()
    .click();
  await page
    .getByRole('checkbox', { name: /Sun Li, Face serum ×1,/ })
    .first()
    .click();
  await pressButton(page, 'Add 2 orders');
  // 625 JPY at 0.048 is 30.00, split 248 : 62.
  await expect(findButton(page, /Shipping share ¥24\.00/)).toBeVisible();
  await expect(findButton(page, /Shipping share ¥6\.00/)).toBeVisible();

  await page.getByRole('checkbox', { name: /Eye mask/ }).click();
  await page.getByRole('checkbox', { name: /Face serum/ }).click();
  await expect(page.getByText('2 of 2 bought')).toBeVisible();
  await pressButton(page, 'Mark purchased');
  await expect(page.getByText('2 orders marked supplier paid')).toBeVisible();
  await pressButton(page, 'Mark shipped');
  await expect(page.getByText('2 orders marked shipped')).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Contacts' }).click();
  await pressButton(page, /Sun Li/);
  await pressButton(page, 'Receive payment');
  await pressButton(page, 'Save payment');
  await expect(page.getByText(/received$/)).toBeVisible();

  await openApp(page);
  await page.getByRole('tab', { name: 'Boxes' }).click();
  await pressButton(page, /^Tokyo box 13, Shipped/);
  await expect(page.getByText('Nothing to collect')).toBeVisible();
  await expect(page.getByText('+¥84.40').last()).toBeVisible();
  expect(
    await queryLedger(
      page,
      `SELECT paid, supplier_paid, shipped FROM orders
       WHERE box_id = (SELECT id FROM boxes WHERE name = 'Tokyo box 13')`,
    ),
  ).toEqual(Array(2).fill({ paid: 1, supplier_paid: 1, shipped: 1 }));
});
