import { screen, waitFor } from '@testing-library/react-native';

import { setClock } from '../../dev/testing/clock';
import { addCreditTransfer } from '../../dev/testing/credit';
import { addContact, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getOrder } from '../../lib/orders/getOrder';
import { addPayment } from '../../lib/payments/payments';

/** Opens `route` on an order of 100.00 that has received `paidAmount`. */
async function openOrder(route, paidAmount = 0) {
  const { services, database } = await createTestDevice();
  const { id } = await addOrder(database);
  if (paidAmount > 0) await addPayment(database, { orderId: id, amount: paidAmount });
  await renderApp(services);
  await openRoute(route, { orderId: id });
  return { readOrder: () => getOrder(database, id) };
}

test('a deposit shows the remaining amount due', async () => {
  await openOrder('OrderDetail');
  await pressControl('Record payment');
  await fillField('Amount', '30');
  await pressControl('Save payment');
  expect(await screen.findByText('¥70.00 due')).toBeOnTheScreen();
});

test('a payment date picked over the payment sheet in Los Angeles is saved as picked', async () => {
  setClock('2026-03-11T05:00:00Z', 'America/Los_Angeles');
  const { readOrder } = await openOrder('OrderDetail');
  await pressControl('Record payment');
  await fillField('Amount', '30');
  await pressControl(/^Date, /);
  await pressControl('2026-03-08');
  await pressControl('Done');
  await pressControl('Save payment');
  await screen.findByText('¥70.00 due');
  expect((await readOrder()).payments).toMatchObject([{ paymentDate: '2026-03-08' }]);
});

test('switching Paid on records the amount due', async () => {
  const { readOrder } = await openOrder('OrderDetail', 3000);
  await pressControl('Paid');
  await waitFor(async () =>
    expect((await readOrder()).payments.map(({ amount }) => amount)).toEqual([3000, 7000]),
  );
});

test('switching Paid off opens the payments when deposits cover the order', async () => {
  await openOrder('OrderDetail', 10_000);
  await pressControl('Paid');
  expect(await findControl('Remove Payment ¥100.00')).toBeOnTheScreen();
});

test('a refund lowers the profit and creates no debt', async () => {
  const { readOrder } = await openOrder('OrderPayments', 10_000);
  await pressControl('Refund');
  await fillField('Amount', '15');
  await pressControl('Save refund');
  await screen.findByText('Refund ¥15.00');
  expect(await readOrder()).toMatchObject({ profit: 2500, amountDue: 0 });
});

test('a refund above what was received gets a message', async () => {
  await openOrder('OrderPayments', 3000);
  await pressControl('Refund');
  await fillField('Amount', '30.01');
  await pressControl('Save refund');
  expect(await screen.findByText('Only ¥30.00 has been received')).toBeOnTheScreen();
});

test('one payment settles the oldest orders as its preview shows', async () => {
  const { services, database } = await createTestDevice();
  const { id: contactId } = await addContact(database);
  const newerOrder = await addOrder(database, { contactId, orderDate: '2026-03-02' });
  const olderOrder = await addOrder(database, { contactId, orderDate: '2026-03-01' });
  await renderApp(services);
  await openRoute('ReceivePayment', { contactId });
  await fillField('Amount', '130');
  await screen.findByText('¥70.00 due');
  await pressControl('Save payment');
  await screen.findByText('¥130.00 received');
  expect(await getOrder(database, olderOrder.id)).toMatchObject({ paid: true });
  expect(await getOrder(database, newerOrder.id)).toMatchObject({ amountDue: 7000 });
});

/** Opens a contact who overpaid one order by 20.00 and owes 100.00 on another. */
async function openContactWithCredit() {
  const { services, database } = await createTestDevice();
  const { id, contactId } = await addOrder(database, { orderDate: '2026-03-01' });
  await addPayment(database, { orderId: id, amount: 12_000 });
  const unpaidOrder = await addOrder(database, { contactId, orderDate: '2026-03-02' });
  await renderApp(services);
  await openRoute('ContactDetail', { contactId });
  return { readUnpaidOrder: () => getOrder(database, unpaidOrder.id) };
}

test('Receive payment suggests the balance that the statement asks for', async () => {
  await openContactWithCredit();
  await pressControl('Receive payment');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('80.00');
});

test("a contact's credit is applied to the unpaid orders", async () => {
  const { readUnpaidOrder } = await openContactWithCredit();
  await pressControl('Use credit');
  await screen.findByText('¥20.00 of credit used');
  expect((await readUnpaidOrder()).amountDue).toBe(8000);
});

async function openTransferOrder(route, orderKey) {
  const { services, database } = await createTestDevice();
  const orderIds = await addCreditTransfer(database);
  await renderApp(services);
  await openRoute(route, { orderId: orderIds[orderKey] });
}

test('the payment list names the order that credit moved to', async () => {
  await openTransferOrder('OrderPayments', 'sourceId');
  expect(await screen.findByText('Transfer ¥20.00')).toBeOnTheScreen();
  expect(screen.getByText('Credit moved to order 2 · Today')).toBeOnTheScreen();
});

test('deleting an order that holds only moved credit says that the credit went back', async () => {
  await openTransferOrder('OrderDetail', 'destinationId');
  await pressControl(/^More/);
  await pressControl('Delete');
  expect(await screen.findByText('Order deleted · Credit moved back')).toBeOnTheScreen();
});

test("changing an order's customer says that its credit went back", async () => {
  const { services, database } = await createTestDevice();
  const { destinationId } = await addCreditTransfer(database);
  await addContact(database, { name: 'Chen Wei' });
  await renderApp(services);
  await openRoute('OrderEditor', { orderId: destinationId });
  await pressControl(/Lin Yue/);
  await pressControl(/Chen Wei/);
  await pressControl('Save order');
  expect(await screen.findByText('Credit moved back')).toBeOnTheScreen();
});

test('a contact who owes in two currencies can pay in either', async () => {
  const { services, database } = await createTestDevice();
  const { contactId } = await addOrder(database);
  const dollarOrder = await addOrder(database, { contactId, saleCurrency: 'USD' });
  await renderApp(services);
  await openRoute('ContactDetail', { contactId });
  await pressControl('Receive payment');
  await pressControl(/^USD/);
  await pressControl('Save payment');
  await waitFor(async () => expect((await getOrder(database, dollarOrder.id)).paid).toBe(true));
});

test('closing the payment sheet asks before it drops a typed amount', async () => {
  await openOrder('OrderDetail');
  await pressControl('Record payment');
  await fillField('Amount', '30');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('30');
});
