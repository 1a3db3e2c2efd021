import { addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import type { Database } from '../database/database';
import { MAX_AMOUNT } from '../money/amount';
import { getOrder } from '../orders/getOrder';
import { getProduct } from '../products/productQueries';
import { findDefaultRate, listDefaultRates, setDefaultRate } from '../rates/rates';
import { changeSaleCurrency, previewSaleCurrencyChange } from './saleCurrency';
import { getSettings } from './settings';

const TO_YEN = { saleCurrency: 'JPY', exchangeRate: '20.835' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a new ledger sells in CNY, buys in JPY and has no rate', async () => {
  expect(await getSettings(database)).toMatchObject({
    saleCurrency: 'CNY',
    purchaseCurrency: 'JPY',
    currenciesConfirmed: false,
  });
  expect(await listDefaultRates(database)).toEqual([]);
});

test('the preview lists the products that have a sale price', async () => {
  await addProduct(database);
  expect(await previewSaleCurrencyChange(database)).toMatchObject({
    productCount: 1,
    examples: [{ oldPrice: 10_000 }],
  });
});

test('sale prices convert; empty prices and costs stay', async () => {
  const product = await addProduct(database, { agentPrices: [9000, null, 0, null, null, null] });
  await changeSaleCurrency(database, TO_YEN);
  expect(await getProduct(database, product.id)).toMatchObject({
    retailPrice: 2084,
    agentPrices: [1875, null, 0, null, null, null],
    purchasePrice: 6000,
    purchaseCurrency: 'CNY',
  });
});

test('saved orders keep their currency and totals', async () => {
  const order = await addOrder(database);
  await changeSaleCurrency(database, TO_YEN);
  expect(await getOrder(database, order.id)).toEqual(order);
});

test('a rate into the former currency is not used for the new one', async () => {
  await setDefaultRate(database, {
    purchaseCurrency: 'KRW',
    saleCurrency: 'CNY',
    exchangeRate: '0.005234',
  });
  await changeSaleCurrency(database, { saleCurrency: 'HKD', exchangeRate: null });
  const rates = await listDefaultRates(database);
  expect([findDefaultRate(rates, 'KRW', 'CNY'), findDefaultRate(rates, 'KRW', 'HKD')]).toEqual([
    '0.005234',
    null,
  ]);
});

test.each([
  ['rateRequired', null],
  ['invalidAmount', '1.1'],
])('a change is refused with %s', async (code, exchangeRate) => {
  await addProduct(database, { retailPrice: MAX_AMOUNT });
  await expect(
    changeSaleCurrency(database, { saleCurrency: 'HKD', exchangeRate }),
  ).rejects.toMatchObject({ code });
});
