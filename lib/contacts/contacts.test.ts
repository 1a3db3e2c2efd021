import { addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { deleteOrders } from '../orders/orderDeletion';
import { addPayment } from '../payments/payments';
import { getContact, listContacts, listRecentContacts, type ContactFilter } from './contactQueries';
import { deleteContact, revertContactDeletion, saveContact } from './contactWrites';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each<[ContactFilter, string[]]>([
  [{}, ['Ann', '陈静', 'Lin', '曾雨']],
  [{ kind: 'agent' }, ['Lin']],
  [{ searchText: 'zy' }, ['曾雨']],
  [{ sort: 'amountOwed' }, ['曾雨', 'Lin', 'Ann', '陈静']],
  [{ sort: 'recentActivity' }, ['陈静', 'Lin', '曾雨', 'Ann']],
])('the filter %j lists %j', async (filter, expected) => {
  await addContact(database, { name: 'Ann' });
  const zeng = await addContact(database, { name: '曾雨' });
  const lin = await addContact(database, { name: 'Lin', agentLevel: 2 });
  const chen = await addContact(database, { name: '陈静' });
  await addOrder(database, { contactId: chen.id, orderDate: '2026-03-01', paid: true });
  await addOrder(database, { contactId: lin.id, orderDate: '2026-02-01' });
  await addOrder(database, { contactId: zeng.id, orderDate: '2026-01-01', shippingFee: 1 });
  expect((await listContacts(database, filter)).items.map(({ name }) => name)).toEqual(expected);
});

test('totals are kept per currency, with debt and credit apart', async () => {
  const { id: contactId } = await addContact(database);
  await addOrder(database, { contactId, saleCurrency: 'AUD' });
  await addOrder(database, { contactId });
  await addPayment(database, {
    orderId: (await addOrder(database, { contactId })).id,
    amount: 12_000,
  });
  expect((await getContact(database, contactId))?.totals).toMatchObject([
    {
      saleCurrency: 'CNY',
      orderCount: 2,
      profit: 8000,
      amountDue: 10_000,
      credit: 2000,
      balance: 8000,
    },
    { saleCurrency: 'AUD', orderCount: 1, balance: 10_000 },
  ]);
});

test('recent contacts start with the last one who ordered', async () => {
  const contact = await addContact(database, { name: 'Ordered' });
  await addContact(database, { name: 'Newer' });
  await addOrder(database, { contactId: contact.id });
  expect(await listRecentContacts(database)).toMatchObject([
    { name: 'Ordered' },
    { name: 'Newer' },
  ]);
});

test('an agent who becomes a customer loses the level', async () => {
  const agent = await addContact(database, { agentLevel: 3 });
  expect((await saveContact(database, { ...agent, kind: 'customer' })).agentLevel).toBeNull();
});

test('an agent needs a level', async () => {
  await expect(addContact(database, { kind: 'agent' })).rejects.toMatchObject({
    code: 'invalidLevel',
  });
});

test('a contact with a deleted order cannot be deleted', async () => {
  const order = await addOrder(database);
  await deleteOrders(database, [order.id]);
  await expect(deleteContact(database, order.contactId)).rejects.toMatchObject({
    code: 'contactInUse',
  });
});

test('deleting an unused contact can be undone', async () => {
  const contact = await addContact(database, { phone: '007', agentLevel: 1 });
  await revertContactDeletion(database, await deleteContact(database, contact.id));
  expect(await getContact(database, contact.id)).toMatchObject(contact);
});
