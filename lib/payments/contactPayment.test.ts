import { addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { getContact } from '../contacts/contactQueries';
import type { Database } from '../database/database';
import { applyContactPayment, listPayableOrders, splitPayment } from './contactPayment';

let database: Database;
let contactId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  contactId = (await addContact(database)).id;
});

async function addTwoOrders() {
  const newer = await addOrder(database, { contactId, orderDate: '2026-03-02' });
  const older = await addOrder(database, { contactId, orderDate: '2026-03-01' });
  return { newer, older };
}

const payAmount = (amount: number, id?: string) =>
  applyContactPayment(database, { id, contactId, saleCurrency: 'CNY', amount });

test('a payment settles the oldest order first', async () => {
  const { newer, older } = await addTwoOrders();
  expect((await payAmount(13_000)).added).toMatchObject([
    { orderId: older.id, amount: 10_000 },
    { orderId: newer.id, amount: 3000 },
  ]);
});

test('the preview puts an excess on the newest order as credit', async () => {
  const { newer } = await addTwoOrders();
  expect(splitPayment(25_000, await listPayableOrders(database, contactId, 'CNY'))).toMatchObject([
    { amount: 10_000, credit: 0 },
    { orderId: newer.id, amount: 15_000, credit: 5000 },
  ]);
});

test('with nothing due, the whole payment is credit', async () => {
  await addOrder(database, { contactId, paid: true });
  await payAmount(500);
  expect((await getContact(database, contactId))?.totals).toMatchObject([
    { credit: 500, balance: -500 },
  ]);
});

test('orders in another currency are not settled', async () => {
  await addOrder(database, { contactId, saleCurrency: 'HKD' });
  await expect(payAmount(500)).rejects.toMatchObject({ code: 'noOrdersToSettle' });
});

test('a double tap records the payment once', async () => {
  await addTwoOrders();
  const [first, second] = await Promise.all([payAmount(10_000, 'form'), payAmount(10_000, 'form')]);
  expect(second).toEqual(first);
  expect((await getContact(database, contactId))?.totals).toMatchObject([{ paidTotal: 10_000 }]);
});
