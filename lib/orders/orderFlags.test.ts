import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { addStatus, deleteStatus } from '../statuses/statuses';
import { getOrder } from './getOrder';
import { revertOrderStatus, setOrderStatus, setOrderTracking } from './orderFlags';

async function changeStatusOfTwoOrders() {
  const database = await createTestDatabase();
  const [rush, gift] = [await addStatus(database, 'Rush'), await addStatus(database, 'Gift')];
  const ids = [(await addOrder(database, { statusId: rush.id })).id, (await addOrder(database)).id];
  const undo = await setOrderStatus(database, ids, gift.id);
  const readLabels = () =>
    Promise.all(ids.map(async (id) => (await getOrder(database, id))?.statusLabel));
  return { database, rush, undo, readLabels };
}

test('undoing a status change restores each order’s own status', async () => {
  const { database, undo, readLabels } = await changeStatusOfTwoOrders();
  expect(await readLabels()).toEqual(['Gift', 'Gift']);
  await revertOrderStatus(database, undo);
  expect(await readLabels()).toEqual(['Rush', null]);
});

test('undoing to a status that has been deleted clears it', async () => {
  const { database, rush, undo, readLabels } = await changeStatusOfTwoOrders();
  await deleteStatus(database, rush.id);
  await revertOrderStatus(database, undo);
  expect(await readLabels()).toEqual([null, null]);
});

test('a tracking number keeps its leading zeros', async () => {
  const database = await createTestDatabase();
  const order = await addOrder(database);
  await setOrderTracking(database, order.id, { trackingNumber: '000123', carrierCode: 'sf' });
  expect(await getOrder(database, order.id)).toMatchObject({
    trackingNumber: '000123',
    carrierCode: 'sf',
  });
});
