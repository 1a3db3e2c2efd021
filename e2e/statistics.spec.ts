import { expect, test, type Locator, type Page } from '@playwright/test';

import { openRoute, openApp, queryLedger } from './support/preview';

function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openNewestReceipt(page: Page): Promise<void> {
  const [order] = await queryLedger<{ id: string }>(
    page,
    'SELECT id FROM orders ORDER BY number DESC LIMIT 1',
  );
  await openRoute(page, 'OrderDetail', { orderId: order?.id });
  await findButton(page, 'Receipt').click();
}

test('acceptance 12: the Day view equals the sum of the orders of today', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  const [expected] = await queryLedger<{ sale: number }>(
    page,
    `SELECT sum(sale_total) / 100.0 AS sale FROM orders
     WHERE deleted_at IS NULL AND order_date = (SELECT max(order_date) FROM orders)`,
  );
  await page.getByRole('tab', { name: 'Statistics' }).click();
  await page.getByRole('tab', { name: 'Day', exact: true }).click();
  const sale = expected?.sale.toLocaleString('en', { minimumFractionDigits: 2 });
  await expect(page.getByRole('group', { name: `Sales ¥${sale}` })).toBeVisible();
});

test('a tap and a drag on the month chart select the nearest day', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await page.getByRole('tab', { name: 'Statistics' }).click();
  await findButton(page, 'Previous month').click();
  const chart = page.getByRole('slider', { name: 'Sales by day' });
  await chart.click({ position: { x: 2, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^1 /);

  await page.mouse.down();
  const { x = NaN, y = NaN, width = NaN } = (await chart.boundingBox()) ?? {};
  await page.mouse.move(x + width - 2, y + 60, { steps: 10 });
  await expect(chart).toHaveAttribute('aria-valuetext', /^(28|29|30|31) /);
});

test('the image of a 100-line receipt is whole and light in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await queryLedger(
    page,
    `WITH RECURSIVE positions (value) AS (SELECT 2 UNION ALL SELECT value + 1 FROM positions WHERE value < 99)
     INSERT INTO order_lines (order_id, position, product_id, name, variant, quantity, price_level,
       retail_fallback, unit_sale, purchase_currency, line_sale, order_date, order_number)
     SELECT order_id, value, product_id, 'Sample ' || (value + 1), '', 1, 0, 0, 0, 'CNY', 0, order_date, order_number
     FROM order_lines, positions WHERE position = 0 AND order_number = (SELECT max(number) FROM orders)`,
  );
  await openNewestReceipt(page);
  const firstLine = await page.getByText('Momo’s Tokyo Finds').boundingBox();
  const lastLine = await page.getByText('Thank you for your order').boundingBox();
  await findButton(page, 'Share image').click();
  await page.waitForFunction(() => tallyboxDev.services.sharing.sharedFiles.length > 0);

  const image = await page.evaluate(async () => {
    const parts = tallyboxDev.services.sharing.sharedFiles.map((file) => file.bytes.slice());
    const bitmap = await createImageBitmap(new Blob(parts));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context?.drawImage(bitmap, 0, 0);
    const bottomPixel = Array.from(context?.getImageData(8, bitmap.height - 8, 1, 1).data ?? []);
    return { height: bitmap.height / devicePixelRatio, bottomPixel };
  });
  const textHeight = (lastLine?.y ?? NaN) - (firstLine?.y ?? NaN);
  expect(textHeight).toBeGreaterThan(4000);
  expect(image.height).toBeGreaterThan(textHeight);
  expect(image.bottomPixel).toEqual([255, 255, 255, 255]);
});

test('a calculated price is saved into a new product', async ({ page }) => {
  await openApp(page, { ledger: { kind: 'demo', language: 'en' } });
  await openRoute(page, 'Calculator');
  await page.getByRole('textbox', { name: 'Purchase price' }).fill('1400');
  await findButton(page, 'Apply to product').click();
  await page.getByRole('textbox', { name: 'Product name' }).fill('Bath salts');
  await findButton(page, 'Save price').click();
  await expect(page.getByText('Bath salts · Retail is now ¥96.00')).toBeVisible();
});
