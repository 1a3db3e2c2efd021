import { screen, waitFor } from '@testing-library/react-native';

import { addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getProduct, listProducts } from '../../lib/products/productQueries';
import { setDefaultRate } from '../../lib/rates/rates';

let services;
let database;

beforeEach(async () => {
  ({ services, database } = await createTestDevice());
  await setDefaultRate(database, {
    purchaseCurrency: 'JPY',
    saleCurrency: 'CNY',
    exchangeRate: '0.048',
  });
});

async function openCalculator(parameters?) {
  await renderApp(services);
  await openRoute('Calculator', parameters);
}

test('the results follow the inputs, at the rate from Settings', async () => {
  await openCalculator();
  await fillField('Purchase price', '1,500');
  await fillField('Shipping share', '5');
  await fillField('Platform fee', '0,6');
  await fillField('Target margin', '25');
  for (const amount of ['¥77.00', '¥103.49', '+¥25.87'])
    expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('a fee and margin of 100% get a message and no price', async () => {
  await openCalculator();
  await fillField('Purchase price', '1500');
  await fillField('Platform fee', '70');
  expect(screen.getByText('Fee and margin together must be under 100%')).toBeOnTheScreen();
  expect(await findControl('Apply to product')).toBeDisabled();
});

test('a missing rate is asked for', async () => {
  const product = await addProduct(database, { purchasePrice: 1000, purchaseCurrency: 'USD' });
  await openCalculator({ productId: product.id });
  await screen.findByText('Enter the exchange rate to see it.');
  await fillField('1 USD =', '7');
  expect(screen.getByText('¥100.00')).toBeOnTheScreen();
});

test('choosing a product replaces the purchase price, currency and rate', async () => {
  await addProduct(database, { purchasePrice: 7000, purchaseCurrency: 'CNY' });
  await openCalculator();
  await fillField('1 JPY =', 'abc');
  await pressControl('From a product');
  await pressControl(/Lip balm/);
  expect(await screen.findByText('+¥30.00')).toBeOnTheScreen();
});

test('a purchase price is checked again when the currency changes', async () => {
  const product = await addProduct(database, { purchasePrice: 1499, purchaseCurrency: 'USD' });
  await openCalculator({ productId: product.id });
  await pressControl('Currency, USD');
  await pressControl(/JPY/);
  expect(await screen.findByText('JPY amounts have no decimals')).toBeOnTheScreen();
});

test('the last margin is offered after a restart', async () => {
  await openCalculator();
  await fillField('Purchase price', '1500');
  await fillField('Target margin', '42');
  await openCalculator();
  expect(await screen.findByLabelText('Target margin')).toHaveDisplayValue('42');
});

describe('applied to an existing product', () => {
  let product;

  beforeEach(async () => {
    product = await addProduct(database, { purchasePrice: 1000, purchaseCurrency: 'JPY' });
    await openCalculator({ productId: product.id });
    await fillField('Purchase price', '1400');
    await pressControl('Apply to product');
    await findControl('Product, Lip balm');
    await pressControl(/Level 3/);
    await pressControl('Save price');
    await screen.findByText('Lip balm · Level 3 is now ¥96.00');
  });

  test('the price replaces the chosen level only', async () => {
    expect(await getProduct(database, product.id)).toMatchObject({
      purchasePrice: 1400,
      retailPrice: 10_000,
      agentPrices: [null, null, 9600, null, null, null],
    });
  });

  test('Undo restores the earlier prices', async () => {
    await pressControl('Undo');
    await waitFor(async () =>
      expect(await getProduct(database, product.id)).toMatchObject({
        purchasePrice: 1000,
        agentPrices: product.agentPrices,
      }),
    );
  });
});

test("a new product's typed name is not dropped without a question", async () => {
  await openCalculator();
  await fillField('Purchase price', '1400');
  await pressControl('Apply to product');
  await fillField('Product name', 'Eye mask');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Eye mask');
});

test('the price can be saved into a new product', async () => {
  await openCalculator();
  await fillField('Purchase price', '1400');
  await pressControl('Apply to product');
  await fillField('Product name', 'Eye mask');
  await pressControl('Save price');
  await screen.findByText('Eye mask · Retail is now ¥96.00');
  expect((await listProducts(database)).items).toMatchObject([
    { name: 'Eye mask', purchasePrice: 1400, purchaseCurrency: 'JPY', retailPrice: 9600 },
  ]);
});
