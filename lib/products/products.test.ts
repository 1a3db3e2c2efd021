import { addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { PAGE_SIZE } from '../database/page';
import { deleteOrders } from '../orders/orderDeletion';
import { calculateAgentPrices, getPriceForLevel } from './pricing';
import {
  findDuplicateProduct,
  getProduct,
  listProducts,
  listRecentProducts,
} from './productQueries';
import {
  deleteProduct,
  revertProductDeletion,
  saveProduct,
  setProductArchived,
} from './productWrites';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function searchNames(searchText: string) {
  return (await listProducts(database, { searchText })).items.map((product) => product.name);
}

test.each([
  ['LB', ['Lip balm']],
  ['b', ['Body oil', 'Lip balm']],
  ['l', ['Lip balm', 'Body oil']],
  ['cky', ['长款羽绒服']],
  ['yrf', []],
  ['羽绒', ['长款羽绒服']],
  ['КРЕМ', ['Крем']],
  ['%', []],
  ['', ['Body oil', '长款羽绒服', 'Lip balm', 'Крем']],
])('the search %j lists %j', async (searchText, expected) => {
  for (const name of ['Lip balm', '长款羽绒服', 'Body oil', 'Крем'])
    await addProduct(database, { name });
  expect(await searchNames(searchText)).toEqual(expected);
});

test('pages list every product once', async () => {
  for (let index = 0; index <= PAGE_SIZE; index += 1) await addProduct(database);
  const first = await listProducts(database);
  const second = await listProducts(database, {}, first.nextCursor);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  expect(second.nextCursor).toBeNull();
});

test.each([
  [null, 'hc'],
  ['XY', 'xy'],
])('with the custom initials %j, a rename gives %j', async (customInitials, expected) => {
  const product = await addProduct(database, { customInitials });
  expect((await saveProduct(database, { ...product, name: 'Hand cream' })).initials).toBe(expected);
});

test('a duplicate name is found and still saved', async () => {
  const [first, second] = [
    await addProduct(database),
    await addProduct(database, { name: 'LIP  balm' }),
  ];
  expect(await findDuplicateProduct(database, second.name, second.id)).toEqual(first);
});

test('an archived product leaves the list and the recent products', async () => {
  const product = await addProduct(database);
  await addOrder(database, { lines: [{ product }] });
  await setProductArchived(database, product.id, true);
  expect([await searchNames(''), await listRecentProducts(database)]).toEqual([[], []]);
  expect((await listProducts(database, { archived: true })).items).toHaveLength(1);
});

test('recent products start with the last one ordered', async () => {
  const product = await addProduct(database, { name: 'Ordered' });
  await addProduct(database, { name: 'Newer' });
  await addOrder(database, { lines: [{ product }] });
  expect(await listRecentProducts(database)).toMatchObject([
    { name: 'Ordered' },
    { name: 'Newer' },
  ]);
});

test('a product in a deleted order cannot be deleted', async () => {
  const product = await addProduct(database);
  await deleteOrders(database, [(await addOrder(database, { lines: [{ product }] })).id]);
  await expect(deleteProduct(database, product.id)).rejects.toMatchObject({ code: 'productInUse' });
});

test('deleting an unused product can be undone', async () => {
  const product = await addProduct(database, {
    customInitials: 'x',
    agentPrices: [0, null, 3, null, null, 6],
  });
  await revertProductDeletion(database, await deleteProduct(database, product.id));
  expect(await getProduct(database, product.id)).toEqual(product);
});

test.each([
  [0, { price: 10_000, retailFallback: false }],
  [1, { price: 0, retailFallback: false }],
  [2, { price: 10_000, retailFallback: true }],
  [3, { price: 8000, retailFallback: false }],
] as const)('the price at level %d is %j', (level, expected) => {
  expect(getPriceForLevel({ retailPrice: 10_000, agentPrices: [0, null, 8000] }, level)).toEqual(
    expected,
  );
});

test('levels are filled from percentages off retail', () => {
  expect(calculateAgentPrices(9999, [500, null, 1250])).toEqual([9499, null, 8749]);
});
