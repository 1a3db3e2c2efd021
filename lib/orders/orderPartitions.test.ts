import { generateLedger } from '../../dev/demo/generateLedger';
import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { addDays, getToday } from '../dates/localDate';
import { listOrderIds, readOrderIds } from './listOrders';
import { deleteOrders } from './orderDeletion';
import type { OrderFilter } from './orderFilter';
import { PARTITION_ORDER_COUNT, readPartitions } from './orderPartitions';
import { summarizeOrders, summarizeSelection } from './orderSummary';

const COMMON_SEARCH = { searchText: 'l' };

let database: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  const orderCount = PARTITION_ORDER_COUNT + 300;
  await generateLedger(database, {
    orderCount,
    contactCount: 50,
    productCount: 50,
    years: 0.1,
    seed: 4,
  });
  for (let age = 0; age < 6; age += 1) {
    const orderDate = addDays(getToday(), -age);
    await addOrder(database, { orderDate, saleCurrency: 'AUD', lines: [{ unitCost: null }] });
  }
}, 60_000);

test.each<OrderFilter>([
  COMMON_SEARCH,
  { searchText: '霜', shipped: true },
  { startDate: addDays(getToday(), -35), endDate: addDays(getToday(), -1) },
])('partitioned totals equal the totals of all matches: %j', async (filter) => {
  const orderIds = await listOrderIds(database, filter);
  const expected = await summarizeSelection(database, orderIds);

  expect(await readPartitions(database, filter, async () => null)).toHaveLength(2);
  expect(await summarizeOrders(database, filter)).toEqual({
    orderCount: orderIds.length,
    currencies: expected.map(({ boxedCount, ...totals }) => totals),
  });
});

test('a rare search is one partition', async () => {
  expect(await readPartitions(database, { searchText: '77' }, async () => null)).toHaveLength(1);
});

test('a write between two partitions restarts the read', async () => {
  const orderIds = await listOrderIds(database, COMMON_SEARCH);
  let deletion: Promise<unknown> | undefined;

  const counts = await readPartitions(database, COMMON_SEARCH, async (executor, partition) => {
    deletion ??= deleteOrders(database, orderIds.slice(-1));
    return (await readOrderIds(executor, partition)).length;
  });

  expect(counts.reduce((sum, count) => sum + count)).toBe(orderIds.length - 1);
});

test('an aborted read skips the remaining partitions', async () => {
  const controller = new AbortController();
  const readPartition = jest.fn(async () => controller.abort());

  await expect(
    readPartitions(database, COMMON_SEARCH, readPartition, controller.signal),
  ).rejects.toThrow('aborted');
  expect(readPartition).toHaveBeenCalledTimes(1);
});
