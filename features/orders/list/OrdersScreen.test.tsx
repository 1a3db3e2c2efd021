import { screen, waitFor } from '@testing-library/react-native';

import { addBox, addContact, addOrder } from '../../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  longPressControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { addDays, getToday } from '../../../lib/dates/localDate';
import { getOrder } from '../../../lib/orders/getOrder';
import { addPayment } from '../../../lib/payments/payments';
import { addStatus } from '../../../lib/statuses/statuses';

const SEARCH = 'Customer, product or order no.';

function getListedNumbers() {
  return screen
    .queryAllByLabelText(/^Order \d+, /)
    .map((card) =>
      Number(/\d+/.exec(card.props.accessibilityLabel ?? card.props['aria-label'])[0]),
    );
}

async function expectListedNumbers(expected) {
  await waitFor(() => expect(getListedNumbers().sort()).toEqual(expected));
}

async function startWithOrders(...orders) {
  const { services, database } = await createTestDevice();
  const savedOrders = [];
  for (const order of orders) savedOrders.push(await addOrder(database, order));
  await renderApp(services);
  return { services, database, savedOrders };
}

async function selectAllOrders() {
  await longPressControl(/^Order 1, /);
  await pressControl('Select several');
  await pressControl('Select all');
  await screen.findByText('2 selected');
}

test('acceptance 1: a fresh install shows "No orders yet" with "+"', async () => {
  await startWithOrders();
  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(await findControl('New order')).toBeOnTheScreen();
});

test('a fresh install invites the seller to confirm the currencies', async () => {
  await startWithOrders();
  await pressControl('Set up');
  expect(await screen.findByLabelText('1 JPY =')).toBeOnTheScreen();
});

test('acceptance 5: paid, not shipped and customer "Lin" shows only the matching orders', async () => {
  const { services, database } = await createTestDevice();
  const lin = await addContact(database, { name: 'Lin Yue' });
  const chen = await addContact(database, { name: 'Chen Jing' });
  await addOrder(database, { contactId: lin.id, paid: true });
  await addOrder(database, { contactId: lin.id, paid: true, shipped: true });
  await addOrder(database, { contactId: lin.id });
  await addOrder(database, { contactId: chen.id, paid: true });
  await renderApp(services);
  await expectListedNumbers([1, 2, 3, 4]);

  await pressControl('Filter: Paid, any');
  await pressControl('Filter: Shipped, any');
  await pressControl('Filter: Shipped only');
  await fillField(SEARCH, 'Lin');

  await expectListedNumbers([1]);
});

test('the summary gives the count and amount due of the filter', async () => {
  await startWithOrders({ shipped: true }, { shipped: true, paid: true }, {});
  await pressControl('Filter: Shipped, any');
  expect(await screen.findByText('2 orders in all · ¥100.00 to collect')).toBeOnTheScreen();
});

test('the status filter keeps orders with that status', async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database, { statusId: (await addStatus(database, 'Rush')).id });
  await addOrder(database);
  await renderApp(services);
  await expectListedNumbers([1, 2]);
  await pressControl('Status');
  await pressControl('Rush');
  await expectListedNumbers([1]);
});

test('the date filter leaves out older orders', async () => {
  await startWithOrders(
    { orderDate: addDays(getToday(), -7) },
    { orderDate: addDays(getToday(), -6) },
  );
  await pressControl('Dates');
  await pressControl('Last 7 days');
  await expectListedNumbers([2]);
});

test('a search with no match can be cleared', async () => {
  await startWithOrders({});
  await fillField(SEARCH, 'zzz');
  await pressControl('Show all');
  await expectListedNumbers([1]);
});

test('Undo brings a deleted order back', async () => {
  await startWithOrders({});
  await longPressControl(/^Order 1, /);
  await pressControl('Delete');
  await screen.findByText('No orders yet');
  await pressControl('Undo');
  await expectListedNumbers([1]);
});

test('deleting an order with payments names the amount', async () => {
  const { services, database } = await createTestDevice();
  await addPayment(database, { orderId: (await addOrder(database)).id, amount: 2500 });
  await renderApp(services);
  await longPressControl(/^Order 1, /);
  await pressControl('Delete');
  expect(await screen.findByText(/Payments of ¥25\.00/)).toBeOnTheScreen();
});

test('a deleted order is restored from Recently deleted', async () => {
  const { database, savedOrders } = await startWithOrders({});
  await longPressControl(/^Order 1, /);
  await pressControl('Delete');
  await openRoute('RecentlyDeleted');
  await pressControl('Restore');
  await screen.findByText('Nothing deleted');
  expect((await getOrder(database, savedOrders[0].id)).deletedAt).toBeNull();
});

test('Undo of a multi-selection flag restores each earlier value', async () => {
  const { database, savedOrders } = await startWithOrders({ shipped: true }, {});
  const readFlags = () =>
    Promise.all(savedOrders.map(async ({ id }) => (await getOrder(database, id)).shipped));
  await selectAllOrders();
  await pressControl('Mark as');
  await pressControl('Shipped');
  await waitFor(async () => expect(await readFlags()).toEqual([true, true]));
  await pressControl('Undo');
  await waitFor(async () => expect(await readFlags()).toEqual([true, false]));
});

test('a multi-selection is added to a box', async () => {
  const { services, database } = await createTestDevice();
  const orders = [await addOrder(database), await addOrder(database)];
  const box = await addBox(database);
  await renderApp(services);
  await selectAllOrders();
  await pressControl('Add to box');
  await pressControl(/Tokyo box/);
  await findControl('New order');
  for (const { id } of orders) expect((await getOrder(database, id)).box.id).toBe(box.id);
});
