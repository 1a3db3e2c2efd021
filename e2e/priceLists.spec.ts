import { expect, test, type Browser, type Locator, type Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import { openRoute, openApp, queryLedger } from './support/preview';
import { signInToNewAccount } from './support/serverSession';

function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function openNewProfile(browser: Browser): Promise<Page> {
  return (await browser.newContext()).newPage();
}

/** Publishes every product at level 2, and returns the request's body and the reply. */
async function publishAllProducts(page: Page) {
  await openRoute(page, 'PriceLists');
  await findButton(page, 'New price list').click();
  await page.getByRole('tab', { name: 'L2' }).click();
  await findButton(page, 'Select all').click();
  await findButton(page, 'Preview').click();
  const responsePromise = page.waitForResponse(
    (response) =>
      response.url() === `${SERVER_URL}/lists` && response.request().method() === 'POST',
  );
  await findButton(page, 'Publish').click();
  const response = await responsePromise;
  const { code, url } = await response.json();
  await expect(findButton(page, 'Copy code')).toBeVisible();
  return { requestBody: response.request().postDataJSON(), code, url };
}

test('acceptance 11: an agent sees level 2 prices only, in the app and on the web, until the list is revoked', async ({
  page: seller,
  browser,
}) => {
  await openApp(seller, { ledger: { kind: 'demo', language: 'en' } });
  await queryLedger(seller, "UPDATE products SET archived = name <> 'Face serum'");
  await queryLedger(
    seller,
    'UPDATE products SET agent_price_1 = 9100, agent_price_2 = 8200, agent_price_3 = 7300',
  );
  await signInToNewAccount(seller);
  const { requestBody, code, url } = await publishAllProducts(seller);
  expect(requestBody).toEqual({
    level: 2,
    title: expect.any(String),
    currency: 'CNY',
    items: [{ name: 'Face serum', price: 8200, photoKey: expect.any(String) }],
  });

  const agent = await openNewProfile(browser);
  const webPage = await agent.context().newPage();

  await test.step('a fresh install and the web page show the price and the photo', async () => {
    await openApp(agent);
    await openRoute(agent, 'PriceListLookup');
    await agent.getByRole('textbox', { name: 'Code or link' }).fill(` ${code.toLowerCase()} `);
    await findButton(agent, 'Open list').click();
    await expect(findText(agent, /^¥/)).toHaveText(['¥82.00']);
    await expect(agent.locator('img[src^="blob:"]')).not.toHaveJSProperty('naturalWidth', 0);

    await webPage.goto(url);
    await expect(findText(webPage, /^¥/)).toHaveText(['¥82.00']);
    await expect(webPage.getByRole('img', { name: 'Face serum' })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  });

  await test.step('a republish appears live', async () => {
    await queryLedger(seller, 'UPDATE products SET agent_price_2 = 8500');
    await openApp(seller);
    await openRoute(seller, 'PriceLists');
    await findButton(seller, /Out of date/).click();
    await findButton(seller, /Sends your current prices/).click();
    await findButton(seller, 'Republish').click();
    await expect(findText(agent, /^¥/)).toHaveText(['¥85.00']);
    await expect(findText(webPage, /^¥/)).toHaveText(['¥85.00']);
  });

  await test.step('a revoke appears live', async () => {
    await findButton(seller, /Stops the code/).click();
    await findButton(seller, 'Revoke list').click();
    await expect(findText(agent, 'List no longer available')).toBeVisible();
    await expect(findText(webPage, 'List no longer available')).toBeVisible();
  });
});

test('a deep link opens a list, which catches up after its socket drops', async ({
  page: seller,
  browser,
}) => {
  await openApp(seller);
  const { token } = await signInToNewAccount(seller);
  const headers = { Authorization: `Bearer ${token}` };
  const data = { level: 1, items: [{ name: 'Lip balm', price: 8000 }] };
  const { code } = await (
    await seller.request.post(`${SERVER_URL}/lists`, { headers, data })
  ).json();

  const agent = await openNewProfile(browser);
  const closeFunctions: (() => Promise<void>)[] = [];
  await agent.routeWebSocket(/\/events$/, (socket) => {
    socket.connectToServer();
    closeFunctions.push(() => socket.close());
  });
  await openApp(agent, { path: `/list/${code}` });
  await expect(findText(agent, '80.00')).toBeVisible();
  await expect.poll(() => closeFunctions.length).toBe(1);

  await closeFunctions[0]?.();
  await expect.poll(() => closeFunctions.length).toBe(2);
  await seller.request.put(`${SERVER_URL}/lists/${code}`, {
    headers,
    data: { ...data, items: [{ name: 'Lip balm', price: 8500 }] },
  });
  await expect(findText(agent, '85.00')).toBeVisible();
});

test('a list of 2,000 products publishes, and its viewer mounts only the visible rows', async ({
  page: seller,
  browser,
}) => {
  await openApp(seller);
  await queryLedger(
    seller,
    `WITH RECURSIVE sequence (number) AS (SELECT 1001 UNION ALL SELECT number + 1 FROM sequence WHERE number < 3000)
     INSERT INTO products (id, name, search_name, sort_name, initials, initials_edited, purchase_currency, agent_price_2, created_at, updated_at)
     SELECT number, 'Product ' || number, 'product ' || number, number, 'p', 0, 'CNY', number, 0, 0 FROM sequence`,
  );
  await signInToNewAccount(seller);
  const { requestBody, code } = await publishAllProducts(seller);
  expect(requestBody.items).toHaveLength(2000);

  const agent = await openNewProfile(browser);
  await openApp(agent, { path: `/list/${code}` });
  await expect(findText(agent, 'Product 1001')).toBeVisible();
  expect(await agent.getByText(/^Product \d+$/).count()).toBeLessThan(30);
  await agent.getByRole('searchbox', { name: 'Search this list' }).fill('3000');
  await expect(findText(agent, /^¥/)).toHaveText(['¥30.00']);
});
