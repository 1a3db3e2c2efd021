import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { RefreshControl } from 'react-native';

import { addBox, addContact, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getOrder } from '../../lib/orders/getOrder';
import type { TrackingReply } from '../../lib/tracking/trackingHistory';
import { en } from '../../locales/en';
import { ApiError } from '../../services/api/apiError';

const NUMBER = 'SF1234567890123';

function buildEvent(hour: number, description: string) {
  return { time: subDays(Date.now(), 1).setHours(hour, 5), description };
}

const IN_TRANSIT: TrackingReply = {
  carrier: 'SF Express',
  events: [buildEvent(8, 'Picked up'), buildEvent(11, 'Left Osaka')],
};
const DELIVERED: TrackingReply = {
  ...IN_TRANSIT,
  events: [...IN_TRANSIT.events, buildEvent(15, 'Out for delivery'), buildEvent(17, 'Delivered')],
};

async function openOrder(
  reply?: TrackingReply | Promise<TrackingReply> | ApiError,
  { trackingNumber = NUMBER, phone = '13800138042' } = {},
) {
  const { services, database } = await createTestDevice();
  const contact = await addContact(database, { phone });
  const order = await addOrder(database, { contactId: contact.id, trackingNumber });
  if (reply) services.tracking.replies.set(trackingNumber, reply);
  await renderApp(services);
  await openRoute('OrderDetail', { orderId: order.id });
  return { services, database, order };
}

async function openOrderInTransit() {
  const context = await openOrder(IN_TRANSIT);
  await screen.findByText(/^Last updated/);
  return context;
}

test('events are shown newest first, in local time', async () => {
  await openOrderInTransit();
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent('Left OsakaYesterday 11:05');
  expect(screen.getAllByRole('listitem')[1]).toHaveTextContent('Picked upYesterday 08:05');
});

test('a long timeline is collapsed until it is opened', async () => {
  await openOrder(DELIVERED);
  await screen.findByText('Delivered');
  expect(screen.queryByText('Picked up')).toBeNull();
  await pressControl('Show all 4 updates');
  expect(screen.getByText('Picked up')).toBeOnTheScreen();
});

test('a pending lookup is not shown as "No information yet"', async () => {
  await openOrder(new Promise(() => {}));
  await screen.findByText('Checking…');
  expect(screen.queryByText('No information yet')).toBeNull();
});

test('an unknown number shows "No information yet"', async () => {
  await openOrder();
  expect(await screen.findByText('No information yet')).toBeOnTheScreen();
});

test('an SF Express parcel without a phone number says what is missing', async () => {
  await openOrder(undefined, { phone: '' });
  expect(await screen.findByText(/needs the last four digits/)).toBeOnTheScreen();
});

test('Track loads newer events', async () => {
  const { services } = await openOrderInTransit();
  services.tracking.replies.set(NUMBER, DELIVERED);
  await pressControl('Track');
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test('pull to refresh loads newer events', async () => {
  const { services } = await openOrderInTransit();
  services.tracking.replies.set(NUMBER, DELIVERED);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
});

test.each([
  [
    'a provider failure',
    new ApiError('server', { status: 502, code: 'tracking_provider_failed' }),
    'Tracking is not available right now.',
  ],
  [
    'a provider timeout',
    new ApiError('server', { status: 504, code: 'tracking_provider_timeout' }),
    'The carrier took too long to answer.',
  ],
  ['a request timeout', new ApiError('timeout'), 'The carrier took too long to answer.'],
  ['an empty reply', { carrier: '', events: [] }, 'Tracking checked'],
])('%s keeps the stored events with "Last updated"', async (_, reply, message) => {
  const { services } = await openOrderInTransit();
  services.tracking.replies.set(NUMBER, reply);
  await pressControl('Track');
  await screen.findByText(message);
  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Left Osaka')).toBeOnTheScreen();
});

test('stored events are shown offline after a restart', async () => {
  const { services, order } = await openOrderInTransit();
  act(() => services.network.setOnline(false));
  await renderApp(services);
  await openRoute('OrderDetail', { orderId: order.id });
  await screen.findByText('No connection; try later');
  expect(await screen.findByText('Left Osaka')).toBeOnTheScreen();
});

test('a server without a provider says so', async () => {
  await openOrder(new ApiError('server', { status: 503, code: 'tracking_not_configured' }));
  expect(await screen.findByText('This server has no tracking provider.')).toBeOnTheScreen();
  expect(screen.queryByText('No information yet')).toBeNull();
});

test('the phone typed in the box editor is used for its SF Express parcel', async () => {
  const { services, database } = await createTestDevice();
  const box = await addBox(database);
  await renderApp(services);
  await openRoute('BoxDetail', { boxId: box.id });
  await pressControl(en.boxes.detail.addTracking);
  await fillField('Tracking number', NUMBER);
  await fillField('Recipient’s phone', '139 0000 7716');
  await pressControl('Save box');
  await screen.findByText('No information yet');
  expect(services.tracking.requests).toEqual([
    { trackingNumber: NUMBER, carrierCode: 'sf', phoneSuffix: '7716' },
  ]);
});

test('an order looks up its box’s parcel with the phone of the box', async () => {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database, { recipientPhone: '13800138042' });
  await addBox(database, { orderIds: [order.id], trackingNumber: NUMBER, recipientPhone: '7716' });
  await renderApp(services);
  await openRoute('OrderDetail', { orderId: order.id });
  await screen.findByText('No information yet');
  expect(services.tracking.requests).toMatchObject([{ phoneSuffix: '7716' }]);
});

test('an order with the tracking number of its box uses the phone of the box', async () => {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database, { trackingNumber: NUMBER, recipientPhone: '13800138042' });
  await addBox(database, { orderIds: [order.id], trackingNumber: NUMBER, recipientPhone: '7716' });
  await renderApp(services);
  await openRoute('OrderDetail', { orderId: order.id });
  await screen.findByText('No information yet');
  expect(services.tracking.requests).toMatchObject([{ phoneSuffix: '7716' }]);
});

test('a changed carrier is saved and used for the next lookup', async () => {
  const { services, database, order } = await openOrderInTransit();
  await pressControl('Carrier: SF Express');
  await pressControl('ZTO Express');
  await waitFor(() =>
    expect(services.tracking.requests).toEqual([
      { trackingNumber: NUMBER, carrierCode: 'sf', phoneSuffix: '8042' },
      { trackingNumber: NUMBER, carrierCode: 'zto' },
    ]),
  );
  await screen.findByText(/^Last updated/);
  expect((await getOrder(database, order.id))?.carrierCode).toBe('zto');
});

test('the number can be copied', async () => {
  const { services } = await openOrderInTransit();
  await pressControl('Copy tracking number');
  expect(services.clipboard.text).toBe(NUMBER);
});

test('the latest status can be shared', async () => {
  const { services } = await openOrderInTransit();
  await pressControl('Share parcel status');
  expect(services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Your parcel: SF Express SF1234567890123\nLatest: Left Osaka \(/),
  ]);
});

test('the carrier page opens with the number', async () => {
  const { services } = await openOrder(undefined, { trackingNumber: '1Z999AA10123456784' });
  await screen.findByText('No information yet');
  await pressControl('Open UPS website');
  expect(services.links.openedUrls).toEqual([
    'https://www.ups.com/track?tracknum=1Z999AA10123456784',
  ]);
});

test('the number is copied for a carrier page that has only a search form', async () => {
  const { services } = await openOrderInTransit();
  await pressControl('Open SF Express website');
  expect(services.clipboard.text).toBe(NUMBER);
  expect(services.links.openedUrls).toHaveLength(1);
});

test.each(['BoxDetail', 'OrderDetail'])('%s shows the parcel of the box', async (route) => {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database);
  const box = await addBox(database, { orderIds: [order.id], trackingNumber: NUMBER });
  services.tracking.replies.set(NUMBER, IN_TRANSIT);
  await renderApp(services);
  await openRoute(route, route === 'BoxDetail' ? { boxId: box.id } : { orderId: order.id });
  expect(await screen.findByText('Left Osaka')).toBeOnTheScreen();
});

test('the Orders search finds a tracking number', async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database, { trackingNumber: NUMBER });
  await addOrder(database, { contactId: (await addContact(database, { name: 'Chen Jing' })).id });
  await renderApp(services);
  await screen.findByText(/Chen Jing/);
  await fillField(en.orders.searchPlaceholder, 'sf 1234567890123');
  await waitFor(() => expect(screen.queryByText(/Chen Jing/)).toBeNull());
  expect(screen.getByText(/Lin Yue/)).toBeOnTheScreen();
});
