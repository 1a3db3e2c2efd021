import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { getOrder } from '../orders/getOrder';
import type { Order } from '../orders/order';
import { revertOrderFlag, setOrderFlag } from '../orders/orderFlags';
import { saveOrder } from '../orders/saveOrder';
import { addPayment, addRefund, removePayment, revertPaymentChange } from './payments';

let database: Database;
/** Has a sale of 100.00 and a cost of 60.00. */
let order: Order;

beforeEach(async () => {
  database = await createTestDatabase();
  order = await addOrder(database);
});

const payAmount = (amount: number) => addPayment(database, { orderId: order.id, amount });
const refundAmount = (amount: number) => addRefund(database, { orderId: order.id, amount });
const switchPaid = (paid: boolean) => setOrderFlag(database, [order.id], 'paid', paid);
const reloadOrder = async () => (await getOrder(database, order.id))!;

test.each([
  [3000, { paymentStatus: 'partPaid', amountDue: 7000, credit: 0 }],
  [10_000, { paymentStatus: 'paid', amountDue: 0, credit: 0 }],
  [12_000, { paymentStatus: 'paid', amountDue: 0, credit: 2000 }],
])('a payment of %d leaves the order %j', async (amount, expected) => {
  await payAmount(amount);
  expect(await reloadOrder()).toMatchObject(expected);
});

test.each([0, -100, 1.5])('a payment of %d is refused', async (amount) => {
  await expect(payAmount(amount)).rejects.toMatchObject({ code: 'invalidAmount' });
});

test('a double tap records one payment', async () => {
  const input = { id: 'payment', orderId: order.id, amount: 3000 };
  await Promise.all([addPayment(database, input), addPayment(database, input)]);
  expect((await reloadOrder()).paidTotal).toBe(3000);
});

describe('the Paid switch', () => {
  test('records the amount due, and off removes only that payment', async () => {
    await payAmount(3000);
    await switchPaid(true);
    expect((await reloadOrder()).payments).toMatchObject([{ amount: 3000 }, { amount: 7000 }]);
    await switchPaid(false);
    expect((await reloadOrder()).payments).toMatchObject([{ amount: 3000 }]);
  });

  test('does not remove deposits that cover the order', async () => {
    await payAmount(10_000);
    expect(await switchPaid(false)).toMatchObject({
      changedOrderIds: [],
      blockedOrderIds: [order.id],
    });
  });

  test('removes only the latest settlement of an order that was raised and paid again', async () => {
    await switchPaid(true);
    await saveOrder(database, { ...order, shippingFee: 500 }, 'on');
    await switchPaid(false);
    expect((await reloadOrder()).amountDue).toBe(500);
  });

  test('does not remove a settlement that was partly refunded', async () => {
    await switchPaid(true);
    await refundAmount(3000);
    expect((await switchPaid(false)).blockedOrderIds).toEqual([order.id]);
  });

  test('works both ways on an order with a sale of 0', async () => {
    order = await addOrder(database, { lines: [{ unitSale: 0 }] });
    const states = [order.paid];
    for (const paid of [true, false]) {
      await switchPaid(paid);
      states.push((await reloadOrder()).paid);
    }
    expect(states).toEqual([false, true, false]);
  });

  test('undoing off brings back the same payment', async () => {
    await switchPaid(true);
    const { payments } = await reloadOrder();
    await revertOrderFlag(database, await switchPaid(false));
    expect((await reloadOrder()).payments).toEqual(payments);
  });
});

describe('a refund', () => {
  test('uses up credit first, then lowers profit and creates no debt', async () => {
    await payAmount(11_000);
    await refundAmount(3000);
    expect(await reloadOrder()).toMatchObject({
      discount: 2000,
      profit: 2000,
      paid: true,
      credit: 0,
    });
  });

  test('can leave the discount alone and make the amount due again', async () => {
    await payAmount(10_000);
    await addRefund(database, { orderId: order.id, amount: 3000, raisesDiscount: false });
    expect(await reloadOrder()).toMatchObject({ profit: 4000, amountDue: 3000 });
  });

  test('cannot exceed what was received', async () => {
    await payAmount(3000);
    await expect(refundAmount(3001)).rejects.toMatchObject({ code: 'refundExceedsPayments' });
  });

  test('prevents removing the payment that it returns', async () => {
    const { added } = await payAmount(3000);
    await refundAmount(1000);
    await expect(removePayment(database, added[0]!)).rejects.toMatchObject({
      code: 'refundExceedsPayments',
    });
  });

  test('takes its discount with it when removed', async () => {
    await payAmount(10_000);
    await removePayment(database, (await refundAmount(3000)).added[0]!);
    expect(await reloadOrder()).toMatchObject({ discount: 0, paidTotal: 10_000 });
  });

  test('removed and restored after the discount was lowered, leaves the lowered discount', async () => {
    await payAmount(10_000);
    const { added } = await refundAmount(3000);
    await saveOrder(database, { ...order, discount: 1000 });
    await revertPaymentChange(database, await removePayment(database, added[0]!));
    expect((await reloadOrder()).discount).toBe(1000);
  });
});
