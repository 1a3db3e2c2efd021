import {
  addContact,
  addOrder,
  buildOrderInput,
  createTestDatabase,
} from '../../dev/testing/ledger';
import { createId } from '../database/id';
import { insertOrders } from '../orders/insertOrders';
import { deleteOrders } from '../orders/orderDeletion';
import { addPayment } from '../payments/payments';
import { getStatement, MAX_STATEMENT_LINE_COUNT, MAX_STATEMENT_ORDER_COUNT } from './statement';

let database;
let contactId;

beforeEach(async () => {
  database = await createTestDatabase();
  contactId = (await addContact(database)).id;
});

afterEach(() => database.close());

test("a statement lists only the contact's unpaid orders, oldest first", async () => {
  const newerOrder = await addOrder(database, { contactId, orderDate: '2026-03-10' });
  const olderOrder = await addOrder(database, { contactId, orderDate: '2026-03-01' });
  await addOrder(database, { contactId, paid: true });
  await deleteOrders(database, [(await addOrder(database, { contactId })).id]);
  await addOrder(database);
  expect(await getStatement(database, contactId)).toMatchObject({
    orders: [{ orderNumber: olderOrder.number }, { orderNumber: newerOrder.number }],
    amountDue: 20_000,
  });
});

test('an order of a statement holds exactly the fields that a customer may see', async () => {
  const order = await addOrder(database, {
    contactId,
    orderDate: '2026-03-10',
    note: 'Private note',
  });
  await addPayment(database, { orderId: order.id, amount: 3000 });
  expect((await getStatement(database, contactId)).orders).toEqual([
    {
      orderNumber: order.number,
      orderDate: '2026-03-10',
      total: 10_000,
      paidTotal: 3000,
      amountDue: 7000,
      lines: [{ name: 'Lip balm', variant: '', quantity: 1 }],
      omittedLineCount: 0,
    },
  ]);
});

test.each([
  [13_000, 3000, 7000],
  [50_000, 10_000, 0],
])(
  'paying %i on another order of 10000 credits %i and leaves %i due',
  async (amount, credit, amountDue) => {
    await addOrder(database, { contactId });
    await addPayment(database, { orderId: (await addOrder(database, { contactId })).id, amount });
    expect(await getStatement(database, contactId)).toMatchObject({
      unpaidTotal: 10_000,
      credit,
      amountDue,
    });
  },
);

test('each sale currency has its own statement', async () => {
  await addOrder(database, { contactId });
  await addOrder(database, { contactId, saleCurrency: 'AUD', lines: [{ unitSale: 700 }] });
  expect(await getStatement(database, contactId)).toMatchObject({
    currencies: ['CNY', 'AUD'],
    amountDue: 10_000,
  });
  expect(await getStatement(database, contactId, 'AUD')).toMatchObject({
    unpaidOrderCount: 1,
    amountDue: 700,
  });
});

test('a currency in which nothing is owed gives way to one with a debt', async () => {
  await addOrder(database, { contactId, saleCurrency: 'AUD' });
  expect((await getStatement(database, contactId, 'CNY')).currency).toBe('AUD');
});

test('lines past the limit are counted', async () => {
  await addOrder(database, { contactId, lines: Array(MAX_STATEMENT_LINE_COUNT + 2).fill({}) });
  const [{ lines, omittedLineCount }] = (await getStatement(database, contactId)).orders;
  expect([lines.length, omittedLineCount]).toEqual([MAX_STATEMENT_LINE_COUNT, 2]);
});

test('orders past the limit are brought forward and remain in the amount due', async () => {
  const input = await buildOrderInput(database, { contactId });
  const orders = Array.from({ length: MAX_STATEMENT_ORDER_COUNT + 2 }, () => ({
    ...input,
    id: createId(),
  }));
  await database.write((executor) => insertOrders(executor, orders));
  expect(await getStatement(database, contactId)).toMatchObject({
    broughtForward: { orderCount: 2, amountDue: 20_000 },
    amountDue: orders.length * 10_000,
  });
});
