import { importFile, readAllOrders, readNames } from '../../dev/testing/import';
import { addBox, addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { setOrderFlag } from '../orders/orderFlags';
import { summarizeOrders } from '../orders/orderSummary';
import { saveOrder } from '../orders/saveOrder';
import { addRefund } from '../payments/payments';
import { readAllProducts } from '../products/productRows';
import { saveProduct } from '../products/productWrites';
import { listRecentImports } from './importHistory';
import { undoImport } from './undoImport';

const ORDERS = [
  'Order no,Date,Customer,Product,Qty,Price',
  'A1,2026-03-14,Lin,Soap,2,25',
  'A2,2026-03-15,Wang,Oil,1,30',
];

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  // Every call is a millisecond later, so an edit never shares the import's timestamp.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
});
afterEach(() => jest.restoreAllMocks());

test('removes what the import added and nothing else', async () => {
  await addContact(database, { name: 'Lin' });
  const { importId } = await importFile(database, 'orders', ORDERS);
  expect(await undoImport(database, importId)).toEqual({
    removedCounts: { orders: 2, products: 2, contacts: 1 },
    keptRecords: [],
  });
  expect(await readNames(database, 'contacts')).toEqual(['Lin']);
  expect((await summarizeOrders(database, {})).orderCount).toBe(0);
  expect(await listRecentImports(database)).toEqual([]);
});

test.each([
  ['edited', (order) => saveOrder(database, { ...order, note: 'Gift' })],
  ['unshipped', (order) => setOrderFlag(database, [order.id], 'shipped', false)],
  ['refunded', (order) => addRefund(database, { orderId: order.id, amount: 100 })],
  ['boxed', (order) => addBox(database, { orderIds: [order.id] })],
])(
  'keeps and reports an order that was %s, with its product and customer',
  async (_name, editOrder) => {
    const { importId } = await importFile(database, 'orders', ORDERS);
    await editOrder((await readAllOrders(database))[0]);
    expect(await undoImport(database, importId)).toMatchObject({
      removedCounts: { orders: 1, products: 1, contacts: 1 },
      keptRecords: [
        { kind: 'orders', orderNumber: 1, name: 'Lin', reason: 'edited' },
        { kind: 'products', name: 'Soap', reason: 'inUse' },
        { kind: 'contacts', name: 'Lin', reason: 'inUse' },
      ],
    });
  },
);

test('keeps products that were edited or ordered', async () => {
  const { importId } = await importFile(database, 'products', [
    'Name,Price',
    'Balm,1',
    'Oil,2',
    'Soap,3',
  ]);
  const [balm, oil] = await database.read(readAllProducts);
  await saveProduct(database, { ...balm, retailPrice: 900 });
  await addOrder(database, { lines: [{ product: oil }] });
  await undoImport(database, importId);
  expect(await readNames(database, 'products')).toEqual(['Balm', 'Oil']);
});

test('the file can be imported again, without repeating a kept order', async () => {
  const { importId } = await importFile(database, 'orders', ORDERS);
  const [order] = await readAllOrders(database);
  await saveOrder(database, { ...order, orderDate: '2026-04-01' });
  await undoImport(database, importId);
  expect(await importFile(database, 'orders', ORDERS)).toMatchObject({
    addedCounts: { orders: 1 },
    duplicateCount: 1,
  });
});
