import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  createTestDevice,
  fillField,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import type { PriceListInput } from '../../lib/priceLists/priceList';
import { ApiError } from '../../services/api/apiError';
import { VIEWER_PHOTO_DIRECTORY } from './photoCache';

const LIST: PriceListInput = {
  level: 2,
  title: 'Spring list',
  currency: 'CNY',
  items: [
    { name: 'Lip balm', price: 8200, photoKey: 'balm.jpg' },
    { name: 'Face serum', price: 22_000, photoKey: null },
  ],
};
const REPUBLISHED_LIST: PriceListInput = {
  ...LIST,
  items: [{ name: 'Lip balm', price: 8500, photoKey: null }],
};

/** A new phone without an account, and a list on the server. */
async function startAgent() {
  const { services } = await createTestDevice();
  const { code } = await services.priceLists.publishList('', LIST);
  await renderApp(services);
  return { services, code, listPhotos: () => services.files.list(VIEWER_PHOTO_DIRECTORY) };
}

async function openList() {
  const agent = await startAgent();
  await openRoute('PriceListViewer', { code: agent.code });
  await screen.findByText('¥82.00');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1));
  return agent;
}

test('a pasted message opens its list', async () => {
  const { services, code } = await startAgent();
  await services.clipboard.copy(`Spring list\nhttps://tallybox.test/l/${code}`);
  await openRoute('PriceListLookup');
  await pressControl('Paste');
  expect(await screen.findByText('¥220.00')).toBeOnTheScreen();
});

test('text without a code gets a message at the field', async () => {
  await startAgent();
  await openRoute('PriceListLookup');
  await fillField('Code or link', 'ABC');
  await pressControl('Open list');
  expect(screen.getByText(/Enter the 8-character code/)).toBeOnTheScreen();
});

test('search narrows the list by initials', async () => {
  await openList();
  await fillField('Search this list', 'fs');
  await waitFor(() => expect(screen.queryByText('Lip balm')).toBeNull());
  expect(screen.getByText('Face serum')).toBeOnTheScreen();
});

test('a republish appears live, and deletes the photos that it dropped', async () => {
  const { services, code, listPhotos } = await openList();
  await act(() => services.priceLists.republishList('', code, REPUBLISHED_LIST));
  expect(await screen.findByText('¥85.00')).toBeOnTheScreen();
  await waitFor(async () => expect(await listPhotos()).toEqual([]));
});

test('a revoke appears live, and clears the stored copy with its photos', async () => {
  const { services, code, listPhotos } = await openList();
  await act(() => services.priceLists.revokeList('', code));
  await screen.findByText('List no longer available');
  expect(await listPhotos()).toEqual([]);

  act(() => services.network.setOnline(false));
  await renderApp(services);
  await openRoute('PriceListViewer', { code });
  expect(await screen.findByText('Needs network')).toBeOnTheScreen();
});

test('offline, a recent list shows its stored copy with its date and photos', async () => {
  const { services } = await openList();
  act(() => services.network.setOnline(false));
  await renderApp(services);
  await openRoute('PriceListLookup');
  await pressControl(/2 products/);
  expect(
    await screen.findByText(/No connection. Showing the copy from \d+ \w+ \d{4}/),
  ).toBeOnTheScreen();
  expect(screen.getByText('¥82.00')).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1));
});

test('every photo of a long list is stored without scrolling', async () => {
  const { services, listPhotos } = await startAgent();
  const items = Array.from({ length: 400 }, (_, index) => ({
    name: `Product ${index}`,
    price: 100,
    photoKey: `${index}.jpg`,
  }));
  const { code } = await services.priceLists.publishList('', { ...LIST, items });
  await openRoute('PriceListViewer', { code });
  await waitFor(async () => expect(await listPhotos()).toHaveLength(400));
});

test('a server error keeps the stored copy', async () => {
  const { services } = await openList();
  services.priceLists.server.failure = new ApiError('server', { status: 500 });
  await pressControl('Check for updates');
  expect(await screen.findByText(/Could not check for updates/)).toBeOnTheScreen();
  expect(screen.getByText('¥82.00')).toBeOnTheScreen();
});

test('"Needs network" gives way to the list when the network returns', async () => {
  const { services, code } = await startAgent();
  act(() => services.network.setOnline(false));
  await openRoute('PriceListViewer', { code });
  await screen.findByText('Needs network');
  act(() => services.network.setOnline(true));
  expect(await screen.findByText('¥82.00')).toBeOnTheScreen();
});

test('the socket closes in the background, and a change made meanwhile shows on return', async () => {
  const { services, code } = await openList();
  act(() => services.appState.setState('background'));
  expect(services.priceLists.server.watchers.size).toBe(0);
  await act(() => services.priceLists.republishList('', code, REPUBLISHED_LIST));
  act(() => services.appState.setState('active'));
  expect(await screen.findByText('¥85.00')).toBeOnTheScreen();
});

test('removing a recent list deletes its photos', async () => {
  const { listPhotos } = await openList();
  await openRoute('PriceListLookup');
  await pressControl('Remove Spring list');
  await screen.findByText('Prices from your seller');
  expect(await listPhotos()).toEqual([]);
});

test('a link with a malformed code makes no request', async () => {
  const { services } = await startAgent();
  const fetchList = jest.spyOn(services.priceLists, 'fetchList');
  await openRoute('PriceListViewer', { code: '../backup' });
  await screen.findByText('List no longer available');
  expect(fetchList).not.toHaveBeenCalled();
});
