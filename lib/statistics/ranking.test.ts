import { addContact, addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { PAGE_SIZE } from '../database/page';
import { getPeriod, PERIOD_UNITS } from './period';
import { getRankingEntry, listRanking, listRankingPage } from './ranking';

const DATE = '2026-03-10';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.close());

describe.each(PERIOD_UNITS)('in a %s', (unit) => {
  const scope = { period: getPeriod(unit, DATE), currency: 'CNY' };

  test.each([
    ['sale', ['Bag', 'Serum', 'Mask']],
    ['profit', ['Serum', 'Mask', 'Bag']],
    ['quantity', ['Mask', 'Serum', 'Bag']],
  ])('products are ranked by %s', async (metric, expected) => {
    const lines = [
      { name: 'Bag', unitSale: 90_000, unitCost: 95_000 },
      { name: 'Serum', quantity: 2, unitSale: 20_000, unitCost: 5000 },
      { name: 'Mask', quantity: 9, unitSale: 1000, unitCost: 500 },
    ];
    await addOrder(database, { orderDate: DATE, lines });
    const entries = await listRanking(database, { ...scope, subject: 'product', metric }, 5);
    expect(entries.map((entry) => entry.name)).toEqual(expected);
  });

  test('fees and discounts count for the contact and not for the product', async () => {
    const order = await addOrder(database, {
      orderDate: DATE,
      shippingFee: 500,
      otherFees: 200,
      discount: 1000,
    });
    expect(await getRankingEntry(database, scope, 'contact', order.contactId)).toMatchObject({
      sale: 9500,
      profit: 3300,
    });
    expect(
      await getRankingEntry(database, scope, 'product', order.lines[0].productId),
    ).toMatchObject({ sale: 10_000, profit: 4000 });
  });

  test('a contact with no order in the period has figures of 0', async () => {
    const contact = await addContact(database);
    await addOrder(database, { contactId: contact.id, orderDate: '2025-12-31' });
    expect(await getRankingEntry(database, scope, 'contact', contact.id)).toMatchObject({
      name: contact.name,
      sale: 0,
      profit: 0,
      quantity: 0,
    });
  });

  test('pages of tied entries neither repeat nor skip one', async () => {
    const lines = [];
    for (let index = 0; index <= PAGE_SIZE; index += 1)
      lines.push({ product: await addProduct(database) });
    await addOrder(database, { orderDate: DATE, lines });
    const request = { ...scope, subject: 'product', metric: 'sale' };
    const firstPage = await listRankingPage(database, request, null);
    const secondPage = await listRankingPage(database, request, firstPage.nextCursor);
    const ids = [...firstPage.items, ...secondPage.items].map((entry) => entry.id);
    expect(ids.sort()).toEqual(lines.map((line) => line.product.id).sort());
  });
});
