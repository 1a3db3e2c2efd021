import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { addReceiptOrder } from '../../dev/testing/receipts';
import { deleteOrders } from '../orders/orderDeletion';
import { addPayment } from '../payments/payments';
import { getReceipt } from './receipt';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

test('a receipt holds exactly the fields that a customer may see', async () => {
  const order = await addReceiptOrder(database);
  expect(await getReceipt(database, order.id)).toEqual({
    shop: { shopName: 'Momo', paymentInstructions: 'Alipay: momo', paymentQrPhotoKey: null },
    orderNumber: order.number,
    orderDate: '2026-03-10',
    customerName: 'Lin Yue',
    currency: 'CNY',
    lines: [{ name: 'Lip balm', variant: 'Rose', quantity: 2, unitPrice: 8000, amount: 16_000 }],
    subtotal: 16_000,
    shippingFee: 1200,
    discount: 200,
    total: 17_000,
    payments: [{ date: '2026-03-11', amount: 5000, counterpartOrderNumber: null }],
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
