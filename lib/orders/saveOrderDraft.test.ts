import { addContact, addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { buildProductInput } from '../products/product';
import { getProduct } from '../products/productQueries';
import { listDefaultRates, setDefaultRate } from '../rates/rates';
import { prefillLine } from './linePrefill';
import { buildDraftLine, buildEmptyDraft } from './orderDraft';
import { loadOrderEditorData } from './orderEditorData';
import { saveOrderDraft } from './saveOrderDraft';

const PREFILL_CONTEXT = { saleCurrency: 'CNY', currentSaleCurrency: 'CNY', rates: [] };

async function buildDraftWithNewProduct(database, changes = {}) {
  const line = prefillLine(buildProductInput('tea', 'Tea', 'JPY'), 0, PREFILL_CONTEXT);
  return {
    ...buildEmptyDraft('CNY', await addContact(database)),
    lines: [{ ...buildDraftLine(line, 'CNY', null), unitCost: '1,000', unitSale: '80' }],
    rates: { JPY: '0,048' },
    ...changes,
  };
}

async function editOrderWithTwoRates(database) {
  const line = { unitCost: 1000, purchaseCurrency: 'JPY' };
  const order = await addOrder(database, {
    lines: [
      { ...line, exchangeRate: '0.048' },
      { ...line, exchangeRate: '0.05' },
    ],
  });
  return (await loadOrderEditorData(database, { orderId: order.id })).draft;
}

test('a product that was created in the editor takes the prices of its line', async () => {
  const database = await createTestDatabase();
  await saveOrderDraft(database, await buildDraftWithNewProduct(database));
  expect(await getProduct(database, 'tea')).toMatchObject({
    purchasePrice: 1000,
    retailPrice: 8000,
  });
});

test('a refused order creates no product', async () => {
  const database = await createTestDatabase();
  const draft = await buildDraftWithNewProduct(database, { discount: '81' });
  await expect(saveOrderDraft(database, draft)).rejects.toMatchObject({ code: 'discountTooLarge' });
  expect(await getProduct(database, 'tea')).toBeNull();
});

test('the first rate of a currency becomes its default', async () => {
  const database = await createTestDatabase();
  await saveOrderDraft(database, await buildDraftWithNewProduct(database));
  expect(await listDefaultRates(database)).toMatchObject([{ exchangeRate: '0.048' }]);
});

test('the rate of one order does not replace an existing default', async () => {
  const database = await createTestDatabase();
  await setDefaultRate(database, {
    purchaseCurrency: 'JPY',
    saleCurrency: 'CNY',
    exchangeRate: '0.05',
  });
  await saveOrderDraft(database, await buildDraftWithNewProduct(database));
  expect(await listDefaultRates(database)).toMatchObject([{ exchangeRate: '0.05' }]);
});

test('an edit keeps the different rates of lines in one currency', async () => {
  const database = await createTestDatabase();
  const order = await saveOrderDraft(database, await editOrderWithTwoRates(database));
  expect(order.lines.map((line) => line.exchangeRate)).toEqual(['0.048', '0.05']);
});

test('an edited rate applies to every line in its currency', async () => {
  const database = await createTestDatabase();
  const order = await saveOrderDraft(database, {
    ...(await editOrderWithTwoRates(database)),
    rates: { JPY: '0.047' },
  });
  expect(order.lines.map((line) => line.exchangeRate)).toEqual(['0.047', '0.047']);
});

test('a resumed draft drops a contact that no longer exists and keeps its lines', async () => {
  const database = await createTestDatabase();
  const resumedDraft = await buildDraftWithNewProduct(database, {
    contact: { id: 'gone', name: 'Lin', agentLevel: null },
  });
  const { draft } = await loadOrderEditorData(database, { resumedDraft });
  expect(draft).toEqual({ ...resumedDraft, contact: null });
});
