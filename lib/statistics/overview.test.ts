import { addBox, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { deleteOrders } from '../orders/orderDeletion';
import { addPayment, addRefund } from '../payments/payments';
import { getOverview } from './overview';
import { getPeriod } from './period';
import { calculateChange } from './totals';

const TODAY = '2026-03-10';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

function getMonth(currency = 'CNY') {
  return getOverview(database, { period: getPeriod('month', TODAY), currency }, TODAY);
}

test('totals include shipping, fees, discounts, box shares and payments', async () => {
  const order = await addOrder(database, {
    orderDate: TODAY,
    shippingFee: 500,
    otherFees: 200,
    discount: 1000,
  });
  await addBox(database, { orderIds: [order.id], shippingFee: 300 });
  await addPayment(database, { orderId: order.id, amount: 2000 });
  expect((await getMonth()).totals).toEqual({
    orderCount: 1,
    sale: 9500,
    cost: 6500,
    profit: 3000,
    amountDue: 7500,
  });
});

test('a refund lowers profit', async () => {
  const order = await addOrder(database, { orderDate: TODAY, paid: true });
  await addRefund(database, { orderId: order.id, amount: 1000 });
  expect((await getMonth()).totals).toMatchObject({ profit: 3000, amountDue: 0 });
});

test('a deleted order is not counted', async () => {
  await deleteOrders(database, [(await addOrder(database, { orderDate: TODAY })).id]);
  expect(await getMonth()).toMatchObject({ totals: { orderCount: 0 }, latestOrderDate: null });
});

test('sale currencies are not added together', async () => {
  await addOrder(database, { orderDate: TODAY });
  await addOrder(database, { orderDate: TODAY, saleCurrency: 'HKD', lines: [{ unitSale: 700 }] });
  expect([(await getMonth()).totals.sale, (await getMonth('HKD')).totals.sale]).toEqual([
    10_000, 700,
  ]);
});

test('the change of a running month ignores the days after today in both months', async () => {
  for (const orderDate of ['2026-02-10', '2026-02-11', '2026-03-01', TODAY, '2026-03-11']) {
    await addOrder(database, { orderDate });
  }
  expect(await getMonth()).toMatchObject({
    totals: { orderCount: 3 },
    changes: { sale: 10_000, orderCount: 10_000 },
  });
});

test('an order with several missing costs is counted once, in its own period', async () => {
  const lines = [{ unitCost: null }, { unitCost: null }];
  await addOrder(database, { orderDate: TODAY, lines });
  await addOrder(database, { orderDate: '2026-02-28', lines });
  await addOrder(database, { orderDate: TODAY, lines: [{ unitCost: 0 }] });
  expect((await getMonth()).missingCostOrderCount).toBe(1);
});

test.each([
  [150, 100, 5000],
  [-50, -100, 5000],
  [-50, 100, -15_000],
  [50, 0, null],
])('the change to %i from %i is %s basis points', (current, previous, expected) => {
  expect(calculateChange(current, previous)).toBe(expected);
});
