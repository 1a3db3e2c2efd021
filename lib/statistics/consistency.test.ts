import fc from 'fast-check';

import {
  addBox,
  addContact,
  addOrder,
  addProduct,
  buildOrderInput,
  createTestDatabase,
} from '../../dev/testing/ledger';
import { rebuildDerivedTables } from '../database/derivedTables';
import { STATISTICS_SCHEMA } from '../database/schema/statistics';
import { getOrder } from '../orders/getOrder';
import { purgeOrders } from '../orders/insertOrders';
import { deleteOrders, restoreOrders } from '../orders/orderDeletion';
import { saveOrder } from '../orders/saveOrder';
import { getOverview } from './overview';
import { getPeriod, PERIOD_UNITS } from './period';
import { listRanking } from './ranking';

const DATES = ['2023-12-31', '2024-01-01', '2024-02-28', '2024-02-29', '2024-03-01', '2024-12-31'];
const TODAY = '2025-06-01';
const TOTAL_FIELDS = ['orderCount', 'sale', 'cost', 'profit', 'amountDue'];

const contentArbitrary = fc.record({
  contactIndex: fc.nat(2),
  orderDate: fc.constantFrom(...DATES),
  shippingFee: fc.nat(3000),
  otherFees: fc.nat(3000),
  lines: fc.array(
    fc.record({
      productIndex: fc.nat(2),
      quantity: fc.integer({ min: 1, max: 9 }),
      unitSale: fc.nat(50_000),
      unitCost: fc.option(fc.nat(50_000)),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

const historyArbitrary = fc.array(
  fc.record({
    saleCurrency: fc.constantFrom('CNY', 'CNY', 'HKD'),
    paid: fc.boolean(),
    content: contentArbitrary,
    editedContent: contentArbitrary,
    action: fc.constantFrom('none', 'edit', 'box', 'delete', 'restore', 'purge', 'purgeDeleted'),
  }),
  { minLength: 4, maxLength: 12 },
);

/** Plays `history` on a new ledger and returns the orders that remain. */
async function applyHistory(database, history) {
  const contacts = await Promise.all(['A', 'B', 'C'].map((name) => addContact(database, { name })));
  const products = await Promise.all(['X', 'Y', 'Z'].map((name) => addProduct(database, { name })));
  const orders = [];
  for (const { saleCurrency, paid, content, editedContent, action } of history) {
    const buildOverrides = ({ contactIndex, lines, ...fields }) => ({
      ...fields,
      saleCurrency,
      contactId: contacts[contactIndex].id,
      lines: lines.map(({ productIndex, ...line }) => ({
        ...line,
        product: products[productIndex],
        purchaseCurrency: saleCurrency,
      })),
    });
    const { id } = await addOrder(database, { ...buildOverrides(content), paid });
    if (action === 'edit')
      await saveOrder(
        database,
        await buildOrderInput(database, { ...buildOverrides(editedContent), id }),
      );
    if (action === 'box')
      await addBox(database, { saleCurrency, shippingFee: 999, orderIds: [id] });
    if (['delete', 'restore', 'purgeDeleted'].includes(action)) await deleteOrders(database, [id]);
    if (action === 'restore') await restoreOrders(database, [id]);
    if (action.startsWith('purge')) await database.write((executor) => purgeOrders(executor, [id]));
    orders.push(await getOrder(database, id));
  }
  return orders.filter((order) => order?.deletedAt === null);
}

function assertForAllLedgers(check) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const database = await createTestDatabase();
      try {
        await check(database, await applyHistory(database, history));
      } finally {
        await database.close();
      }
    }),
    { seed: 4, numRuns: 15 },
  );
}

function listScopes(units) {
  return units.flatMap((unit) =>
    DATES.map((date) => ({ period: getPeriod(unit, date), currency: 'CNY' })),
  );
}

function sumFields(rows, fields) {
  return Object.fromEntries(
    fields.map((field) => [field, rows.reduce((sum, row) => sum + row[field], 0)]),
  );
}

test.each([
  ['days', 'month'],
  ['months', 'year'],
])('%s add up to their %s', (_parts, unit) =>
  assertForAllLedgers(async (database) => {
    for (const scope of listScopes([unit])) {
      const { bars, totals } = await getOverview(database, scope, TODAY);
      expect(sumFields(bars, TOTAL_FIELDS)).toEqual(totals);
    }
  }),
);

test('the customer ranking adds up to the cards', () =>
  assertForAllLedgers(async (database) => {
    for (const scope of listScopes(PERIOD_UNITS)) {
      const entries = await listRanking(
        database,
        { ...scope, subject: 'contact', metric: 'sale' },
        10,
      );
      expect((await getOverview(database, scope, TODAY)).totals).toMatchObject(
        sumFields(entries, ['sale', 'cost', 'profit']),
      );
    }
  }));

test('the product ranking equals the sums of the order lines', () =>
  assertForAllLedgers(async (database, orders) => {
    for (const scope of listScopes(PERIOD_UNITS)) {
      const { startDate, endDate } = scope.period;
      const expected = {};
      for (const order of orders) {
        if (
          order.saleCurrency !== scope.currency ||
          order.orderDate < startDate ||
          order.orderDate > endDate
        )
          continue;
        for (const { name, lineSale, lineCost, quantity } of order.lines) {
          const [saleSum, costSum, quantitySum] = expected[name] ?? [0, 0, 0];
          expected[name] = [saleSum + lineSale, costSum + (lineCost ?? 0), quantitySum + quantity];
        }
      }
      const entries = await listRanking(
        database,
        { ...scope, subject: 'product', metric: 'sale' },
        10,
      );
      expect(
        Object.fromEntries(
          entries.map(({ name, sale, cost, quantity }) => [name, [sale, cost, quantity]]),
        ),
      ).toEqual(expected);
    }
  }));

test('a rebuild gives the rollups that the triggers maintained', () =>
  assertForAllLedgers(async (database) => {
    const readRollups = () =>
      database.read((executor) =>
        Promise.all(
          STATISTICS_SCHEMA.derivedTables.map((table) =>
            executor.getAllAsync(`SELECT * FROM ${table}`, []),
          ),
        ),
      );
    const expected = await readRollups();
    await database.write(rebuildDerivedTables);
    expect(await readRollups()).toEqual(expected);
  }));
