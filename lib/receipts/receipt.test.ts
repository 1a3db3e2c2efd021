import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { deleteOrders } from '../orders/orderDeletion';
import { addPayment } from '../payments/payments';
import { updateSettings } from '../settings/settings';
import { getReceipt } from './receipt';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

test('a receipt holds exactly the fields that a customer may see', async () => {
  await updateSettings(database, { shopName: 'Momo', paymentInstructions: 'Alipay' });
  const order = await addOrder(database, {
    orderDate: '2026-03-10',
    shippingFee: 1200,
    discount: 200,
    otherFees: 777,
    note: 'Private note',
    lines: [
      {
        variant: 'Rose',
        quantity: 2,
        priceLevel: 3,
        unitSale: 8000,
        unitCost: 1100,
        purchaseCurrency: 'JPY',
        exchangeRate: '0.048',
      },
    ],
  });
  await addPayment(database, {
    orderId: order.id,
    amount: 5000,
    paymentDate: '2026-03-11',
    note: 'Private note',
  });
  expect(await getReceipt(database, order.id)).toEqual({
    shop: { shopName: 'Momo', paymentInstructions: 'Alipay', paymentQrPhotoKey: null },
    orderNumber: order.number,
    orderDate: '2026-03-10',
    customerName: 'Lin Yue',
    currency: 'CNY',
    lines: [{ name: 'Lip balm', variant: 'Rose', quantity: 2, unitPrice: 8000, amount: 16_000 }],
    subtotal: 16_000,
    shippingFee: 1200,
    discount: 200,
    total: 17_000,
    payments: [{ date: '2026-03-11', amount: 5000 }],
    paymentStatus: 'partPaid',
    amountDue: 12_000,
    credit: 0,
  });
});

test('an overpayment is credit', async () => {
  const order = await addOrder(database);
  await addPayment(database, { orderId: order.id, amount: 12_000 });
  expect(await getReceipt(database, order.id)).toMatchObject({
    paymentStatus: 'paid',
    amountDue: 0,
    credit: 2000,
  });
});

test('a deleted order has no receipt', async () => {
  const order = await addOrder(database);
  await deleteOrders(database, [order.id]);
  expect(await getReceipt(database, order.id)).toBeNull();
});
