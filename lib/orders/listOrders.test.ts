import fc from 'fast-check';

import { generateLedger } from '../../dev/demo/generateLedger';
import { addBox, addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { buildInitials } from '../search/initials';
import { readOrders } from './getOrder';
import { listDeletedOrders, listOrderIds, listOrders } from './listOrders';
import type { Order } from './order';
import { deleteOrders } from './orderDeletion';
import type { OrderCursor, OrderFilter } from './orderFilter';
import { COMMON_NAME_COUNT, SCAN_ORDER_COUNT } from './orderPage';
import { FULL_SCAN_ORDER_COUNT } from './orderSearch';
import { getDayTotals, summarizeOrders } from './orderSummary';

describe('search', () => {
  let database: Database;

  beforeAll(async () => {
    database = await createTestDatabase();
    const contact = await addContact(database, { name: '曾小雨' });
    await addOrder(database, {
      contactId: contact.id,
      lines: [{ name: 'Éclat crème' }],
      trackingNumber: 'SF 1234 5678',
    });
    const order = await addOrder(database, { lines: [{ name: '100% wool' }] });
    await addBox(database, { orderIds: [order.id], trackingNumber: 'EA000011112CN' });
  });

  test.each([
    ['小雨', [1]],
    ['ZX', [1]],
    ['ÉCLAT', [1]],
    ['creme', [1]],
    ['#2', [2]],
    ['sf1234', [1]],
    ['5678', [1]],
    ['ea000011112cn', [2]],
    ['%', [2]],
    ['_', []],
    ["' OR 1 = 1 --", []],
    ['  ', [2, 1]],
  ])('%j finds orders %j', async (searchText, expected) => {
    expect((await listOrders(database, { searchText })).items.map((order) => order.number)).toEqual(
      expected,
    );
  });
});

test('a search that matches many names finds an order older than the scanned ones', async () => {
  const database = await createTestDatabase();
  await generateLedger(database, {
    orderCount: SCAN_ORDER_COUNT + 50,
    contactCount: 10,
    productCount: 10,
    years: 1,
    seed: 1,
  });
  for (let index = 0; index < COMMON_NAME_COUNT; index += 1) {
    await addContact(database, { name: `Quartz ${index}` });
  }
  const order = await addOrder(database, { orderDate: '2020-01-01', lines: [{ name: 'Quartz' }] });

  const page = await listOrders(database, { searchText: 'quartz' });
  expect(page.items.map(({ id }) => id)).toEqual([order.id]);
});

test('totals never add different currencies', async () => {
  const database = await createTestDatabase();
  await addOrder(database, { saleCurrency: 'AUD', orderDate: '2026-05-01' });
  await addOrder(database, { orderDate: '2026-05-01', shippingFee: 500 });
  expect((await summarizeOrders(database)).currencies).toEqual([
    { saleCurrency: 'CNY', orderCount: 1, amountDue: 10_500 },
    { saleCurrency: 'AUD', orderCount: 1, amountDue: 10_000 },
  ]);
  expect(await getDayTotals(database, '2026-05-01')).toMatchObject([
    { profit: 4500 },
    { profit: 4000 },
  ]);
});

test('a deleted order moves to the deleted list', async () => {
  const database = await createTestDatabase();
  const order = await addOrder(database);
  await deleteOrders(database, [order.id]);
  expect((await listOrders(database)).items).toEqual([]);
  expect((await listDeletedOrders(database)).items).toMatchObject([{ id: order.id }]);
});

function matchesSearch(order: Order, query: string, productInitials: Map<string, string>) {
  const trackingNumber = order.trackingNumber?.toLowerCase() ?? '';
  return (
    String(order.number) === query ||
    (query.length >= 4 && (trackingNumber.startsWith(query) || trackingNumber.endsWith(query))) ||
    order.contact.name.toLowerCase().includes(query) ||
    order.contact.initials.startsWith(query) ||
    order.lines.some(
      ({ name }) =>
        name.toLowerCase().includes(query) || productInitials.get(name)?.startsWith(query),
    )
  );
}

function matchesFilter(order: Order, filter: OrderFilter) {
  const equalFields = [
    'paid',
    'supplierPaid',
    'shipped',
    'statusId',
    'contactId',
    'saleCurrency',
  ] as const;
  return (
    order.deletedAt === null &&
    equalFields.every((field) => (filter[field] ?? order[field]) === order[field]) &&
    order.orderDate >= (filter.startDate ?? '') &&
    order.orderDate <= (filter.endDate ?? '9') &&
    (!filter.boxId || order.box?.id === filter.boxId) &&
    (!filter.unboxed || order.box === null) &&
    (!filter.missingCost || order.missingCostCount > 0) &&
    (!filter.productId || order.lines.some((line) => line.productId === filter.productId))
  );
}

test('pages, ids and totals agree with filtering every order in memory', async () => {
  // Large enough that both the scan and the index strategies of the search run.
  const database = await createTestDatabase();
  await generateLedger(database, {
    orderCount: FULL_SCAN_ORDER_COUNT + 300,
    contactCount: 150,
    productCount: 300,
    years: 1,
    seed: 3,
  });
  await addOrder(database, { saleCurrency: 'HKD', lines: [{ unitCost: null }] });
  const allIds = await listOrderIds(database, {});
  await deleteOrders(
    database,
    allIds.filter((_, index) => index % 17 === 3),
  );
  const orders = (await database.read((executor) => readOrders(executor, allIds))).reverse();
  const productNames = new Set(orders.flatMap((order) => order.lines.map((line) => line.name)));
  const productInitials = new Map(Array.from(productNames, (name) => [name, buildInitials(name)]));

  const someOrder = fc.nat(orders.length - 1).map((index) => orders[index]!);
  const makeRare = <Value>(values: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 6 }, { arbitrary: values, weight: 1 });
  const filters = fc.record({
    paid: makeRare(fc.boolean()),
    supplierPaid: makeRare(fc.boolean()),
    shipped: makeRare(fc.boolean()),
    unboxed: makeRare(fc.constant(true)),
    missingCost: makeRare(fc.boolean()),
    saleCurrency: makeRare(fc.constantFrom('CNY', 'CNY', 'HKD')),
    statusId: makeRare(fc.constant(orders.find((order) => order.statusId)?.statusId)),
    contactId: makeRare(someOrder.map((order) => order.contactId)),
    productId: makeRare(someOrder.map((order) => order.lines[0]?.productId)),
    boxId: makeRare(someOrder.map((order) => order.box?.id)),
    startDate: makeRare(someOrder.map((order) => order.orderDate)),
    endDate: makeRare(someOrder.map((order) => order.orderDate)),
    searchText: fc.oneof(
      fc.constant(''),
      fc.constantFrom('lin', 'serum', '面膜', 'zz', 'sf3', 'sf31', 'hs'),
      someOrder.chain((order) =>
        fc.constantFrom(
          order.contact.name,
          order.lines[0]!.name,
          String(order.number),
          order.trackingNumber?.slice(-5) ?? '',
        ),
      ),
    ),
  });

  await fc.assert(
    fc.asyncProperty(filters, async (filter) => {
      const query = filter.searchText.toLowerCase();
      const expected = orders.filter(
        (order) => matchesFilter(order, filter) && matchesSearch(order, query, productInitials),
      );
      const pagedIds: string[] = [];
      let cursor: OrderCursor | null = null;
      do {
        const page: Awaited<ReturnType<typeof listOrders>> = await listOrders(
          database,
          filter,
          cursor,
        );
        pagedIds.push(...page.items.map((order) => order.id));
        cursor = page.nextCursor;
      } while (cursor);
      const summary = await summarizeOrders(database, filter);

      expect(pagedIds).toEqual(expected.map((order) => order.id));
      expect(await listOrderIds(database, filter)).toEqual(pagedIds);
      expect(summary.orderCount).toBe(expected.length);
      expect(
        summary.currencies.find(({ saleCurrency }) => saleCurrency === 'CNY')?.amountDue ?? 0,
      ).toBe(
        expected.reduce(
          (sum, order) => sum + (order.saleCurrency === 'CNY' ? order.amountDue : 0),
          0,
        ),
      );
    }),
    { seed: 1, numRuns: 150 },
  );
});
