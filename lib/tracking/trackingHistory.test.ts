import { createTestDatabase } from '../../dev/testing/ledger';
import { readChangeState } from '../database/changeState';
import { readTrackingHistory, saveTrackingReply } from './trackingHistory';

const PICKED_UP = { time: 1000, description: 'Picked up' };
const DELIVERED = { time: 2000, description: 'Delivered' };

test('a reply replaces the history, newest event first', async () => {
  const database = await createTestDatabase();
  await saveTrackingReply(database, 'A1', { carrier: '', events: [PICKED_UP] });
  await saveTrackingReply(database, 'A1', { carrier: 'sf', events: [PICKED_UP, DELIVERED] });
  expect(await readTrackingHistory(database, 'A1')).toMatchObject({
    carrier: 'sf',
    events: [DELIVERED, PICKED_UP],
  });
});

test('an empty reply keeps the stored events and their fetch time', async () => {
  const database = await createTestDatabase();
  await saveTrackingReply(database, 'A1', { carrier: 'sf', events: [PICKED_UP] });
  const expected = await readTrackingHistory(database, 'A1');
  await saveTrackingReply(database, 'A1', { carrier: '', events: [] });
  expect(await readTrackingHistory(database, 'A1')).toEqual(expected);
});

test('storing a reply is not a change that needs a backup', async () => {
  const database = await createTestDatabase();
  await saveTrackingReply(database, 'A1', { carrier: '', events: [PICKED_UP] });
  expect((await database.read(readChangeState)).changeCount).toBe(0);
});
