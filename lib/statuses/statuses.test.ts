import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { getOrder } from '../orders/getOrder';
import { deleteOrders } from '../orders/orderDeletion';
import {
  addStatus,
  deleteStatus,
  listStatuses,
  renameStatus,
  reorderStatuses,
  revertStatusDeletion,
  type CustomStatus,
} from './statuses';

let database: Database;
let rush: CustomStatus;

beforeEach(async () => {
  database = await createTestDatabase();
  rush = await addStatus(database, 'Rush');
});

test.each([
  [' ', 'nameRequired'],
  ['Thirteen long', 'textTooLong'],
  ['rush', 'duplicateStatus'],
])('the label %j is refused with %s', async (label, code) => {
  await expect(addStatus(database, label)).rejects.toMatchObject({ code });
});

test('twelve emoji fit in a label', async () => {
  expect((await addStatus(database, '🎁'.repeat(12))).label).toBe('🎁'.repeat(12));
});

test('a status can be renamed to another spelling of its own label', async () => {
  await renameStatus(database, rush.id, 'RUSH');
  expect(await listStatuses(database)).toMatchObject([{ label: 'RUSH' }]);
});

test('statuses keep a new order', async () => {
  const gift = await addStatus(database, 'Gift');
  await reorderStatuses(database, [gift.id, rush.id]);
  expect(await listStatuses(database)).toMatchObject([{ label: 'Gift' }, { label: 'Rush' }]);
});

test('deleting a status clears it from deleted orders too', async () => {
  const order = await addOrder(database, { statusId: rush.id });
  await deleteOrders(database, [order.id]);
  await deleteStatus(database, rush.id);
  expect((await getOrder(database, order.id))?.statusId).toBeNull();
});

test('undoing the deletion puts the status back on its orders', async () => {
  await addOrder(database, { statusId: rush.id });
  await revertStatusDeletion(database, await deleteStatus(database, rush.id));
  expect(await listStatuses(database)).toEqual([{ ...rush, orderCount: 1 }]);
});
