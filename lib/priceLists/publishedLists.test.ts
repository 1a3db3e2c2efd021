import { addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { saveProduct, setProductArchived } from '../products/productWrites';
import { changeSaleCurrency } from '../settings/saleCurrency';
import type { PriceListSummary } from './priceList';
import {
  countLivePriceLists,
  deleteAccountPriceLists,
  deleteRevokedList,
  getPublishedList,
  listPublishedLists,
  markListRevoked,
  savePublishedList,
} from './publishedLists';
import { reconcileLists, type ListServer } from './reconcile';

const EMAIL = 'seller@example.com';
const CODE = 'ABCD2345';
const SUMMARY: PriceListSummary = {
  code: CODE,
  url: 'https://tallybox.test/l/ABCD2345',
  level: 2,
  title: null,
  currency: 'CNY',
  itemCount: 1,
  publishedAt: 1000,
};
const ITEM = { name: 'Lip balm', price: 8000, photoKey: null };

async function createLedger({ isPublished = true } = {}) {
  const database = await createTestDatabase();
  const product = await addProduct(database, { agentPrices: [9000, 8000, null, null, null, null] });
  const saveList = () =>
    savePublishedList(database, EMAIL, SUMMARY, { productIds: [product.id], items: [ITEM] });
  if (isPublished) await saveList();
  return { database, product, saveList, getList: () => getPublishedList(database, CODE) };
}

function createServer(summaries: PriceListSummary[], items = [ITEM]): ListServer {
  return {
    fetchOwnLists: async () => summaries,
    fetchList: async (code) => ({
      code,
      title: null,
      currency: 'CNY',
      entityTag: null,
      updatedAt: summaries[0]?.publishedAt ?? 0,
      items,
    }),
  };
}

describe('the out-of-date mark', () => {
  test.each([
    ['the price at its level', { agentPrices: [9000, 8001, null, null, null, null] }, 1],
    ['the name', { name: 'Rose balm' }, 1],
    ['the photo', { photoKey: 'new.jpg' }, 1],
    ['another level', { agentPrices: [1, 8000, 1, 1, 1, 1] }, 0],
    ['the cost and retail price', { purchasePrice: 1, retailPrice: 1 }, 0],
  ])('after a change of %s', async (_, changes, expected) => {
    const { database, product, getList } = await createLedger();
    await saveProduct(database, { ...product, ...changes });
    expect((await getList())?.changedItemCount).toBe(expected);
  });

  test('is set when a product is archived', async () => {
    const { database, product, getList } = await createLedger();
    await setProductArchived(database, product.id, true);
    expect((await getList())?.changedItemCount).toBe(1);
  });

  test('is set when the sale currency changes but the numbers do not', async () => {
    const { database, getList } = await createLedger();
    await changeSaleCurrency(database, { saleCurrency: 'HKD', exchangeRate: '1' });
    expect((await getList())?.changedItemCount).toBe(1);
  });
});

test('a live list cannot be deleted', async () => {
  const { database, getList } = await createLedger();
  await deleteRevokedList(database, CODE);
  expect(await getList()).not.toBeNull();
});

test('only the live lists of the given account are counted', async () => {
  const { database } = await createLedger();
  const contents = { productIds: [], items: [] };
  await savePublishedList(
    database,
    'other@example.com',
    { ...SUMMARY, code: 'BBBB2222' },
    contents,
  );
  await savePublishedList(database, EMAIL, { ...SUMMARY, code: 'CCCC3333' }, contents);
  await markListRevoked(database, 'CCCC3333');
  expect(await countLivePriceLists(database, EMAIL)).toBe(1);
});

test('deleting an account deletes its lists', async () => {
  const { database } = await createLedger();
  await deleteAccountPriceLists(database, EMAIL);
  expect(await listPublishedLists(database)).toEqual([]);
});

describe('reconcileLists', () => {
  test('adds a list that the ledger lacks, and finds its products by name', async () => {
    const { database, product, getList } = await createLedger({ isPublished: false });
    await reconcileLists(database, EMAIL, createServer([SUMMARY]));
    expect(await getList()).toMatchObject({
      ...SUMMARY,
      productIds: [product.id],
      revoked: false,
      changedItemCount: 0,
    });
  });

  test('tells products with one name apart by their photos', async () => {
    const { database, getList } = await createLedger({ isPublished: false });
    const { id } = await addProduct(database, { photoKey: 'rose.jpg' });
    await reconcileLists(
      database,
      EMAIL,
      createServer([SUMMARY], [{ ...ITEM, photoKey: 'rose.jpg' }]),
    );
    expect((await getList())?.productIds).toEqual([id]);
  });

  test('keeps a list revocable when its items cannot be downloaded', async () => {
    const { database, getList } = await createLedger({ isPublished: false });
    const server = {
      ...createServer([SUMMARY]),
      fetchList: () => Promise.reject(new Error('timeout')),
    };
    await expect(reconcileLists(database, EMAIL, server)).rejects.toThrow('timeout');
    expect(await getList()).toMatchObject({ revoked: false });
  });

  test('compares prices with a version that is newer than the ledger', async () => {
    const { database, getList } = await createLedger();
    await reconcileLists(
      database,
      EMAIL,
      createServer([{ ...SUMMARY, publishedAt: 2000 }], [{ ...ITEM, price: 7000 }]),
    );
    expect(await getList()).toMatchObject({ publishedAt: 2000, changedItemCount: 1 });
  });

  test('marks a list that the server no longer has as revoked', async () => {
    const { database, getList } = await createLedger();
    await reconcileLists(database, EMAIL, createServer([]));
    expect((await getList())?.revoked).toBe(true);
  });

  test('leaves the lists of another account live', async () => {
    const { database, getList } = await createLedger();
    await reconcileLists(database, 'other@example.com', createServer([]));
    expect((await getList())?.revoked).toBe(false);
  });

  test('leaves a list that was published during the request live', async () => {
    const { database, saveList, getList } = await createLedger({ isPublished: false });
    await reconcileLists(database, EMAIL, {
      ...createServer([]),
      fetchOwnLists: () => saveList().then(() => []),
    });
    expect((await getList())?.revoked).toBe(false);
  });

  test('leaves a list that was revoked during the request revoked', async () => {
    const { database, getList } = await createLedger();
    await reconcileLists(database, EMAIL, {
      ...createServer([]),
      fetchOwnLists: () =>
        markListRevoked(database, CODE).then(() => [{ ...SUMMARY, publishedAt: 2000 }]),
    });
    expect((await getList())?.revoked).toBe(true);
  });
});
