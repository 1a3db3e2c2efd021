import { expect, test, type Page } from '@playwright/test';

import { openRoute, openApp, queryLedger } from './support/preview';

const ORDER_TOTALS = `SELECT count(*) AS orderCount, sum(sale_total) AS sale, sum(goods_cost) AS goodsCost,
  sum(item_count) AS itemCount FROM orders WHERE deleted_at IS NULL`;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function previewFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await pressButton(page, 'Preview');
}

test('a CSV file is imported once, and can be undone after a restart', async ({ page }) => {
  const csv = Buffer.from(
    '订单号;日期;客户;商品;数量;单价;已收款;已付货款;已发货\nB1;20.05.2026;林悦;口红;2;19,50;是;是;是',
  );
  await openApp(page, { ledger: { kind: 'empty', language: 'en' } });
  await openRoute(page, 'Import');
  await previewFile(page, 'orders.csv', csv);
  await pressButton(page, 'Import 1 order');
  await pressButton(page, 'See orders');
  await expect(page.getByRole('button', { name: /林悦.*¥39\.00/ })).toBeVisible();

  await openApp(page);
  await openRoute(page, 'Import');
  await previewFile(page, 'orders.csv', csv);
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo import');
  await expect(page.getByText('Removed 1 order, 1 product, 1 contact')).toBeVisible();
});

test('exported orders import into an empty ledger with the same totals', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  const expectedTotals = await queryLedger(page, ORDER_TOTALS);
  await openRoute(page, 'Export');
  await pressButton(page, /^Export [\d,]+ orders$/);
  await page.waitForFunction(() => tallyboxDev.services.sharing.sharedFiles.length > 0);
  const bytes = await page.evaluate(() =>
    Array.from(tallyboxDev.services.sharing.sharedFiles[0].bytes),
  );

  await openApp(page, { ledger: { kind: 'empty', language: 'en' } });
  await openRoute(page, 'Import');
  await previewFile(page, 'orders.xlsx', Buffer.from(bytes));
  await pressButton(page, /^Import [\d,]+ orders$/);
  await expect(page.getByText(/orders imported$/)).toBeVisible();
  expect(await queryLedger(page, ORDER_TOTALS)).toEqual(expectedTotals);
});
