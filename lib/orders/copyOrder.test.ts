import { addBox, addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { getToday } from '../dates/localDate';
import { addRefund } from '../payments/payments';
import { saveProduct } from '../products/productWrites';
import { setDefaultRate } from '../rates/rates';
import { changeSaleCurrency } from '../settings/saleCurrency';
import { addStatus } from '../statuses/statuses';
import { getOrderCopy } from './copyOrder';
import { saveOrder } from './saveOrder';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a copy keeps the customer, lines and prices, and nothing of the order’s progress', async () => {
  const { id: statusId } = await addStatus(database, 'Rush');
  const progress = {
    paid: true,
    supplierPaid: true,
    shipped: true,
    statusId,
    trackingNumber: 'SF1',
  };
  const order = await addOrder(database, {
    ...progress,
    orderDate: '2020-01-01',
    shippingFee: 500,
  });
  await addBox(database, { shippingFee: 100, orderIds: [order.id] });
  const { input, offer } = await getOrderCopy(database, order.id);
  expect(offer).toBeNull();
  expect(await saveOrder(database, input)).toMatchObject({
    number: 2,
    contactId: order.contactId,
    lines: order.lines,
    sale: 10_500,
    orderDate: getToday(),
    paid: false,
    supplierPaid: false,
    shipped: false,
    statusId: null,
    trackingNumber: null,
    box: null,
    payments: [],
  });
});

test('a copy leaves out the discount that a refund added', async () => {
  const order = await addOrder(database, { paid: true, discount: 500 });
  await addRefund(database, { orderId: order.id, amount: 2000 });
  expect((await getOrderCopy(database, order.id)).input.discount).toBe(500);
});

test('changed prices and rates are offered, not applied', async () => {
  const product = await addProduct(database, { purchaseCurrency: 'JPY' });
  const order = await addOrder(database, {
    lines: [{ product, quantity: 2, exchangeRate: '0.048' }],
  });
  await saveProduct(database, { ...product, retailPrice: 12_000 });
  await setDefaultRate(database, {
    purchaseCurrency: 'JPY',
    saleCurrency: 'CNY',
    exchangeRate: '0.05',
  });
  expect(await getOrderCopy(database, order.id)).toMatchObject({
    input: { lines: [{ unitSale: 10_000, exchangeRate: '0.048' }] },
    offer: {
      pricesChanged: true,
      ratesChanged: true,
      lines: [{ quantity: 2, unitSale: 12_000, exchangeRate: '0.05' }],
    },
  });
});

test('a copy in a former sale currency keeps it and is offered no prices in the new one', async () => {
  const order = await addOrder(database);
  await changeSaleCurrency(database, { saleCurrency: 'HKD', exchangeRate: '1.1' });
  expect(await getOrderCopy(database, order.id)).toMatchObject({
    input: { saleCurrency: 'CNY' },
    offer: null,
  });
});
