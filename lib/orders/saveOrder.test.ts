import {
  addBox,
  addContact,
  addOrder,
  addProduct,
  buildOrderInput,
  createTestDatabase,
  type OrderOverrides,
} from '../../dev/testing/ledger';
import { saveContact } from '../contacts/contactWrites';
import type { Database } from '../database/database';
import { MAX_AMOUNT } from '../money/amount';
import { addPayment } from '../payments/payments';
import { saveProduct } from '../products/productWrites';
import { setDefaultRate } from '../rates/rates';
import { getOrder } from './getOrder';
import { purgeOrders } from './insertOrders';
import { listOrderIds } from './listOrders';
import { deleteOrders } from './orderDeletion';
import { saveOrder } from './saveOrder';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('totals', () => {
  test('10.00 USD at 7.2, sold for 100.00 plus 5.00 shipping, earns 33.00', async () => {
    const lines = [
      { unitSale: 10_000, unitCost: 1000, purchaseCurrency: 'USD', exchangeRate: '7.2' },
    ];
    expect(await addOrder(database, { lines, shippingFee: 500 })).toMatchObject({
      sale: 10_500,
      cost: 7200,
      profit: 3300,
    });
  });

  test('each line converts at its own currency and rate', async () => {
    const order = await addOrder(database, {
      lines: [
        { unitCost: 1000, purchaseCurrency: 'JPY', exchangeRate: '0.048' },
        { unitCost: 1000, purchaseCurrency: 'USD', exchangeRate: '7.2' },
      ],
    });
    expect(order.cost).toBe(12_000);
  });

  test('a line is rounded once, not per unit', async () => {
    const lines = [{ quantity: 3, unitCost: 170, purchaseCurrency: 'JPY', exchangeRate: '0.0475' }];
    expect((await addOrder(database, { lines })).cost).toBe(2423);
  });

  test('an empty cost is counted as missing and a cost of 0 is not', async () => {
    const order = await addOrder(database, {
      lines: [{ unitCost: null, purchaseCurrency: 'JPY' }, { unitCost: 0 }],
    });
    expect(order).toMatchObject({
      missingCostCount: 1,
      lines: [{ lineCost: null }, { lineCost: 0 }],
    });
  });

  test('later changes to a rate, product or level leave the order as it was', async () => {
    const product = await addProduct(database, { purchaseCurrency: 'JPY' });
    const contact = await addContact(database, { agentLevel: 1 });
    const order = await addOrder(database, {
      contactId: contact.id,
      lines: [{ product, exchangeRate: '0.005234' }],
    });
    await setDefaultRate(database, {
      purchaseCurrency: 'JPY',
      saleCurrency: 'CNY',
      exchangeRate: '0.05',
    });
    await saveProduct(database, { ...product, name: 'Renamed', purchasePrice: 1, retailPrice: 2 });
    await saveContact(database, { ...contact, agentLevel: 6 });
    expect(await getOrder(database, order.id)).toEqual({ ...order, contact: expect.anything() });
  });
});

test.each<[string, OrderOverrides]>([
  ['linesRequired', { lines: [] }],
  ['invalidQuantity', { lines: [{ quantity: 10_000 }] }],
  ['invalidAmount', { lines: [{ unitSale: 10.5 }] }],
  ['invalidAmount', { shippingFee: -1 }],
  ['invalidRate', { lines: [{ purchaseCurrency: 'JPY', exchangeRate: '0' }] }],
  ['rateRequired', { lines: [{ purchaseCurrency: 'JPY', exchangeRate: null }] }],
  ['invalidDate', { orderDate: '2026-02-30' }],
  ['discountTooLarge', { shippingFee: 500, discount: 10_501 }],
  ['totalTooLarge', { lines: [{ unitSale: MAX_AMOUNT, quantity: 9999 }] }],
  [
    'totalTooLarge',
    { lines: [{ unitCost: MAX_AMOUNT, purchaseCurrency: 'USD', exchangeRate: '7.2' }] },
  ],
  ['textTooLong', { note: 'x'.repeat(2001) }],
  ['contactNotFound', { contactId: 'missing' }],
  ['productNotFound', { lines: [{ productId: 'missing' }] }],
])('refuses an order with %s', async (code, overrides) => {
  await expect(addOrder(database, overrides)).rejects.toMatchObject({ code });
});

test('a double tap on Save creates one order with one payment', async () => {
  const input = await buildOrderInput(database);
  const [, order] = await Promise.all([
    saveOrder(database, input, 'on'),
    saveOrder(database, input, 'on'),
  ]);
  expect(await listOrderIds(database, {})).toEqual([input.id]);
  expect(order).toMatchObject({ number: 1, payments: [{ amount: 10_000 }] });
});

test('a number is not reused after its order is removed', async () => {
  const order = await addOrder(database);
  await database.write((executor) => purgeOrders(executor, [order.id]));
  expect((await addOrder(database)).number).toBe(2);
});

test('an order whose status was deleted meanwhile is saved without it', async () => {
  expect((await addOrder(database, { statusId: 'deleted' })).statusId).toBeNull();
});

describe('editing', () => {
  test('keeps the number, payments and box', async () => {
    const order = await addOrder(database);
    const box = await addBox(database, { shippingFee: 700, orderIds: [order.id] });
    await addPayment(database, { orderId: order.id, amount: 2000 });
    expect(await saveOrder(database, { ...order, shippingFee: 500 })).toMatchObject({
      number: 1,
      box: { id: box.id },
      boxShare: 700,
      amountDue: 8500,
    });
  });

  test('raising a paid order records no money and makes it part-paid', async () => {
    const order = await addOrder(database, { paid: true });
    expect(await saveOrder(database, { ...order, shippingFee: 500 })).toMatchObject({
      paymentStatus: 'partPaid',
      amountDue: 500,
    });
  });

  test('lowering a paid order shows the difference as credit', async () => {
    const order = await addOrder(database, { paid: true });
    expect(await saveOrder(database, { ...order, discount: 500 })).toMatchObject({
      paid: true,
      credit: 500,
    });
  });

  test('cannot change the sale currency', async () => {
    const order = await addOrder(database);
    await expect(saveOrder(database, { ...order, saleCurrency: 'HKD' })).rejects.toMatchObject({
      code: 'saleCurrencyMismatch',
    });
  });

  test('does not revive a deleted order', async () => {
    const order = await addOrder(database);
    await deleteOrders(database, [order.id]);
    await expect(saveOrder(database, order)).rejects.toMatchObject({ code: 'orderNotFound' });
  });
});
