import { addBox, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { dumpLedger } from '../../dev/testing/ledgerState';
import type { Database } from '../database/database';
import { getOrder } from '../orders/getOrder';
import type { Order } from '../orders/order';
import { deleteOrders, restoreOrders, revertOrderDeletion } from '../orders/orderDeletion';
import { revertOrderFlag, setOrderFlag } from '../orders/orderFlags';
import { saveOrder } from '../orders/saveOrder';
import type { Box } from './box';
import { markBox, setOrdersBox } from './boxMembers';
import { countBoxes, getBox, listBoxes } from './boxQueries';
import { deleteBox, revertBoxDeletion, saveBox } from './boxWrites';

let database: Database;
let small: Order;
let large: Order;
/** Holds `small` (100.00) and `large` (200.00), with a fee of 30.00. */
let box: Box;

beforeEach(async () => {
  database = await createTestDatabase();
  small = await addOrder(database, { shippingFee: 9900 });
  large = await addOrder(database, { lines: [{ quantity: 2 }] });
  box = await addBox(database, { shippingFee: 3000, orderIds: [small.id, large.id] });
});

const reloadBox = async () => (await getBox(database, box.id))!;
const readShares = async () => (await reloadBox()).orders.map((order) => order.boxShare);

describe('shares', () => {
  test('follow line sale value, not the shipping charged', async () => {
    expect(await readShares()).toEqual([1000, 2000]);
  });

  test('follow a fee in its own currency and rate', async () => {
    await saveBox(database, {
      ...box,
      shippingFee: 2500,
      feeCurrency: 'JPY',
      feeExchangeRate: '0.048',
    });
    expect(await readShares()).toEqual([4000, 8000]);
  });

  test('follow an edit of a member', async () => {
    await saveOrder(database, { ...small, lines: large.lines });
    expect(await readShares()).toEqual([1500, 1500]);
  });

  test('are updated in both boxes when an order moves', async () => {
    const otherBox = await addBox(database, { shippingFee: 700 });
    await setOrdersBox(database, [small.id], otherBox.id);
    expect(await readShares()).toEqual([3000]);
    expect((await getOrder(database, small.id))?.boxShare).toBe(700);
  });
});

test('a fee in another currency needs a rate', async () => {
  await expect(
    saveBox(database, { ...box, feeCurrency: 'JPY', feeExchangeRate: null }),
  ).rejects.toMatchObject({ code: 'rateRequired' });
});

test('an order in another sale currency is refused, with the orders that came with it', async () => {
  const ids = [
    (await addOrder(database)).id,
    (await addOrder(database, { saleCurrency: 'HKD' })).id,
  ];
  await expect(setOrdersBox(database, ids, box.id)).rejects.toMatchObject({
    code: 'saleCurrencyMismatch',
  });
  expect((await reloadBox()).orderCount).toBe(2);
});

test('an emptied box stays, with its fee unallocated', async () => {
  await deleteOrders(database, [small.id, large.id]);
  expect(await reloadBox()).toMatchObject({
    status: 'open',
    orderCount: 0,
    convertedFee: 3000,
    profit: 0,
  });
});

test('undoing an order’s deletion returns it to its box', async () => {
  await revertOrderDeletion(database, await deleteOrders(database, [small.id]));
  expect(await readShares()).toEqual([1000, 2000]);
});

test('a later restore leaves the order unboxed', async () => {
  await deleteOrders(database, [small.id]);
  await restoreOrders(database, [small.id]);
  expect(await getOrder(database, small.id)).toMatchObject({
    deletedAt: null,
    box: null,
    boxShare: 0,
  });
});

test('an order’s deletion can be undone after its box is gone', async () => {
  const undo = await deleteOrders(database, [small.id]);
  await deleteBox(database, box.id);
  await revertOrderDeletion(database, undo);
  expect(await getOrder(database, small.id)).toMatchObject({ deletedAt: null, box: null });
});

test('deleting a box keeps its orders without their shares', async () => {
  await deleteBox(database, box.id);
  expect(await getOrder(database, large.id)).toMatchObject({ box: null, profit: 8000 });
});

test('undoing a box’s deletion restores the ledger', async () => {
  const expected = await dumpLedger(database, ['updated_at']);
  await revertBoxDeletion(database, await deleteBox(database, box.id));
  expect(await dumpLedger(database, ['updated_at'])).toEqual(expected);
});

test('undoing a mark restores each member’s earlier value', async () => {
  await setOrderFlag(database, [small.id], 'shipped', true);
  await revertOrderFlag(database, await markBox(database, box.id, 'shipped'));
  expect((await reloadBox()).orders.map((order) => order.shipped)).toEqual([true, false]);
});

test('the status follows the members', async () => {
  const statuses = [];
  for (const step of ['purchased', 'shipped'] as const) {
    await markBox(database, box.id, step);
    statuses.push((await reloadBox()).status);
  }
  await setOrdersBox(database, [(await addOrder(database)).id], box.id);
  expect([...statuses, (await reloadBox()).status]).toEqual(['purchased', 'shipped', 'open']);
});

test('boxes are listed and counted by status', async () => {
  await addBox(database);
  await markBox(database, box.id, 'purchased');
  expect((await listBoxes(database, { status: 'purchased' })).items).toMatchObject([
    { id: box.id },
  ]);
  expect(await countBoxes(database)).toEqual({ open: 1, purchased: 1, shipped: 0 });
});
