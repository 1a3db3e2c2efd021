import { addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { setProductArchived } from '../products/productWrites';
import { buildDraft, buildListInput, listSelectableProductIds } from './draft';

test('a request holds only the name, photo and chosen level price of each product', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database, {
    agentPrices: [91, 82, 73, 64, 55, 46],
    photoKey: 'a.jpg',
    stockNote: 'Secret',
  });
  expect(buildListInput(await buildDraft(database, 2, [id]), ' ')).toStrictEqual({
    level: 2,
    title: null,
    currency: 'CNY',
    items: [{ name: 'Lip balm', price: 82, photoKey: 'a.jpg' }],
  });
});

test('an empty level price falls back to retail and is marked', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database, { agentPrices: [91, null, 73, null, null, null] });
  expect((await buildDraft(database, 2, [id])).items).toMatchObject([
    { price: 10_000, retailFallback: true },
  ]);
});

test('a level price of 0 is published as 0', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database, { agentPrices: [0, null, null, null, null, null] });
  expect((await buildDraft(database, 1, [id])).items).toMatchObject([
    { price: 0, retailFallback: false },
  ]);
});

test('a product without a price stays selected but is left out', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database, { retailPrice: null });
  expect(await buildDraft(database, 1, [id])).toMatchObject({ productIds: [id], items: [] });
});

test('archived and deleted products leave the selection', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database);
  await setProductArchived(database, id, true);
  expect(await buildDraft(database, 1, [id, 'deleted'])).toMatchObject({
    productIds: [],
    items: [],
  });
});

test('select all follows the search text', async () => {
  const database = await createTestDatabase();
  const { id } = await addProduct(database);
  await addProduct(database, { name: 'Face serum' });
  expect(await listSelectableProductIds(database, 'lb')).toEqual([id]);
});
