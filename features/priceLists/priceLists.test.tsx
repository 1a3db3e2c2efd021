import { act, screen, waitFor } from '@testing-library/react-native';

import { addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { storeSession } from '../../dev/testing/session';
import { buildProductInput } from '../../lib/products/product';
import { insertProducts } from '../../lib/products/productRows';
import { saveProduct } from '../../lib/products/productWrites';
import { ApiError } from '../../services/api/apiError';

const CODE = 'FAKE2222';

async function createSeller({ isSignedIn = true, hasPhoto = false } = {}) {
  const { services, database } = await createTestDevice();
  const photoKey = hasPhoto ? await services.photos.save(Uint8Array.of(1), 'jpg') : null;
  const product = await addProduct(database, {
    agentPrices: [9100, 8200, 7300, 6400, 5500, 4600],
    photoKey,
  });
  if (isSignedIn) await storeSession(services);
  return { services, database, product, lists: services.priceLists.server.lists };
}

async function openPreview() {
  await openRoute('PriceListEditor');
  await pressControl('L2');
  await pressControl('Select all');
  await pressControl('Preview');
  await screen.findByText(/Agents see only/);
}

async function publishList() {
  await openPreview();
  await pressControl('Publish');
  await findControl('Copy code');
}

async function revokeList() {
  await pressControl(/Stops the code/);
  await pressControl('Revoke list');
}

test('acceptance 11: a list published at level 2 shows level 2 prices only, and is no longer available after Revoke', async () => {
  const { services } = await createSeller();
  await renderApp(services);
  await publishList();

  await openRoute('PriceListLookup');
  await fillField('Code or link', 'fake 2222');
  await pressControl('Open list');
  expect(await screen.findByText('¥82.00')).toBeOnTheScreen();
  expect(screen.getAllByText(/¥/)).toHaveLength(1);

  await pressControl('Back');
  await pressControl('Back');
  await revokeList();
  await screen.findByText('Revoked');
  await openRoute('PriceListViewer', { code: CODE });
  expect(await screen.findByText('List no longer available')).toBeOnTheScreen();
});

test('the request holds no cost and no price of another level', async () => {
  const { services, lists } = await createSeller();
  await renderApp(services);
  await publishList();
  expect(lists.get(CODE)?.input).toStrictEqual({
    level: 2,
    title: null,
    currency: 'CNY',
    items: [{ name: 'Lip balm', price: 8200, photoKey: null }],
  });
});

test('the result copies the code, and shares the link without the level', async () => {
  const { services } = await createSeller();
  await renderApp(services);
  await publishList();
  await pressControl('Copy code');
  await pressControl('Share with agents');
  expect(services.clipboard.text).toBe(CODE);
  expect(services.sharing.sharedTexts).toEqual([
    `Price list\nhttps://tallybox.test/l/${CODE}\nOr enter the code ${CODE} in Tallybox.`,
  ]);
});

test('the preview marks retail fallbacks and counts products without a price', async () => {
  const { services, database } = await createSeller();
  await addProduct(database, { name: 'Sunscreen' });
  await addProduct(database, { name: 'Sample', retailPrice: null });
  await renderApp(services);
  await openPreview();
  expect(screen.getAllByText('Retail price')).toHaveLength(1);
  expect(screen.getByText('1 product has no price and is left out.')).toBeOnTheScreen();
  expect(screen.queryByText('Sample')).toBeNull();
});

test('publishing asks for sign-in first', async () => {
  const { services } = await createSeller({ isSignedIn: false });
  await renderApp(services);
  await openPreview();
  await pressControl('Sign in to publish');
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a failed publication keeps the selection for another attempt', async () => {
  const { services, lists } = await createSeller();
  await renderApp(services);
  await openPreview();
  act(() => services.network.setOnline(false));
  await pressControl('Publish');
  await screen.findByText('Not published. No connection; try later');
  act(() => services.network.setOnline(true));
  await pressControl('Publish');
  await findControl('Copy code');
  expect(lists.size).toBe(1);
});

test('a failure after the seller has left the preview is still shown', async () => {
  const { services } = await createSeller();
  let rejectRequest = (_error: ApiError) => {};
  jest
    .spyOn(services.priceLists, 'publishList')
    .mockReturnValue(new Promise((_, reject) => (rejectRequest = reject)));
  await renderApp(services);
  await openPreview();
  await pressControl('Publish');
  await pressControl('Back');
  await act(async () => rejectRequest(new ApiError('timeout')));
  expect(await screen.findByText(/The server did not confirm/)).toBeOnTheScreen();
});

test('cancelling the photo upload publishes nothing', async () => {
  const { services, lists } = await createSeller({ hasPhoto: true });
  let finishUpload = () => {};
  const uploadPhoto = jest
    .spyOn(services.backup, 'uploadPhoto')
    .mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await renderApp(services);
  await openPreview();
  await pressControl('Publish');
  await screen.findByText('Uploading photos: 0 of 1');
  await waitFor(() => expect(uploadPhoto).toHaveBeenCalled());
  await pressControl('Cancel');
  await act(async () => finishUpload());
  await findControl('Publish');
  expect(lists.size).toBe(0);
});

test('a changed price marks the list out of date until it is republished under the same code', async () => {
  const { services, database, product, lists } = await createSeller();
  await renderApp(services);
  await publishList();
  await saveProduct(database, { ...product, agentPrices: [null, 8500, null, null, null, null] });
  await renderApp(services);
  await openRoute('PriceLists');
  await pressControl(/Out of date/);
  await pressControl(/Sends your current prices/);
  await screen.findByText('¥85.00');
  await pressControl('Republish');
  await screen.findByText('Live');
  expect([...lists.keys()]).toEqual([CODE]);
  expect(lists.get(CODE)?.input.items[0]?.price).toBe(8500);
});

test('a list that was revoked elsewhere is published again under a new code', async () => {
  const { services, lists } = await createSeller();
  await renderApp(services);
  await publishList();
  lists.clear();
  await pressControl(/Sends your current prices/);
  await screen.findByText('¥82.00');
  await pressControl('Republish');
  await screen.findByText(/has been revoked/);
  await pressControl('Publish');
  expect(await screen.findByText('FAKE 2223')).toBeOnTheScreen();
});

test('a revoke that fails says that the list is still live', async () => {
  const { services } = await createSeller();
  await renderApp(services);
  await publishList();
  services.priceLists.server.failure = new ApiError('timeout');
  await revokeList();
  expect(await screen.findByText(/The list is still live/)).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a live list that a restored ledger lacks can be revoked', async () => {
  const { services, lists } = await createSeller();
  await services.priceLists.publishList('', {
    level: 4,
    title: 'Autumn',
    currency: 'CNY',
    items: [{ name: 'Old', price: 1, photoKey: null }],
  });
  await renderApp(services);
  await openRoute('PriceLists');
  await pressControl(/Autumn/);
  await revokeList();
  await screen.findByText('Revoked');
  expect(lists.size).toBe(0);
});

test('another account is not offered Revoke', async () => {
  const { services } = await createSeller();
  await renderApp(services);
  await publishList();
  await storeSession(services, 'other@example.com');
  await renderApp(services);
  await openRoute('PriceListDetail', { code: CODE });
  await screen.findByText(/Sign in as seller@example.com/);
  expect(screen.queryByText('Revoke')).toBeNull();
});

describe('with many products', () => {
  async function startWithProducts(productCount: number) {
    const seller = await createSeller();
    const inputs = Array.from({ length: productCount - 1 }, (_, index) => ({
      ...buildProductInput(`id${index}`, `Product ${index}`, 'CNY'),
      retailPrice: 100,
    }));
    await seller.database.write((executor) => insertProducts(executor, inputs));
    await renderApp(seller.services);
    return seller;
  }

  test('2,000 publish, and the viewer mounts only the visible rows', async () => {
    const { lists } = await startWithProducts(2000);
    await publishList();
    expect(lists.get(CODE)?.input.items).toHaveLength(2000);
    await pressControl(/See what agents see/);
    expect((await screen.findAllByText(/^Product \d+$/)).length).toBeLessThan(30);
  });

  test('2,001 are refused before the preview', async () => {
    await startWithProducts(2001);
    await openRoute('PriceListEditor');
    await pressControl('Select all');
    await screen.findByText(/A list holds up to 2,000 products/);
    expect(await findControl('Preview')).toBeDisabled();
  });
});
