import { screen, waitFor } from '@testing-library/react-native';

import { addOrder, addProduct } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  longPressControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getProduct } from '../../lib/products/productQueries';
import { setDefaultRate } from '../../lib/rates/rates';

const LEVEL_3_ONLY = [null, null, 8000, null, null, null];

async function openProducts(services) {
  await renderApp(services);
  await pressControl('Products');
}

describe('Products tab', () => {
  it('acceptance 3: typing "lb" lists the product "Lip balm"', async () => {
    const { services, database } = await createTestDevice();
    await addProduct(database, { name: 'Face serum' });
    await openProducts(services);
    await pressControl('New product');
    await fillField('Name', 'Lip balm');
    await pressControl('Save product');
    await screen.findByText('Orders with this product will appear here.');
    await pressControl('Back');
    await findControl(/Face serum/);

    await fillField(/^Name or initials/, 'lb');

    await waitFor(() => expect(screen.queryByText(/Face serum/)).toBeNull());
    expect(await findControl(/Lip balm/)).toBeOnTheScreen();
  });

  it('shows the converted cost and the margin beside the price', async () => {
    const { services, database } = await createTestDevice();
    await setDefaultRate(database, {
      purchaseCurrency: 'JPY',
      saleCurrency: 'CNY',
      exchangeRate: '0.048',
    });
    await addProduct(database, { purchaseCurrency: 'JPY', purchasePrice: 1100, retailPrice: 8000 });

    await openProducts(services);

    expect(await findControl(/Lip balm/)).toHaveTextContent(/34%.*Cost JP¥1,100.*¥52\.80.*¥80\.00/);
  });

  it('quotes at an agent level and marks the retail fallback', async () => {
    const { services, database } = await createTestDevice();
    await addProduct(database, { agentPrices: LEVEL_3_ONLY });
    await addProduct(database, { name: 'Sunscreen' });
    await openProducts(services);

    await pressControl('Price: Retail');
    await pressControl('Level 3');

    expect(await findControl(/Lip balm/)).toHaveTextContent(/Level 3.*¥80\.00/);
    expect(await findControl(/Sunscreen/)).toHaveTextContent(/Using retail.*¥100\.00/);
  });

  it('copies a quote without the cost', async () => {
    const { services, database } = await createTestDevice();
    await addProduct(database);
    await openProducts(services);

    await longPressControl(/Lip balm/);
    await pressControl(/Copy name and price/);

    expect(services.clipboard.text).toBe('Lip balm ¥100.00');
  });

  it('brings a deleted product back on Undo', async () => {
    const { services, database } = await createTestDevice();
    const product = await addProduct(database);
    await openProducts(services);
    await longPressControl(/Lip balm/);
    await pressControl('Delete');
    await screen.findByText('No products yet');

    await pressControl('Undo');

    await findControl(/Lip balm/);
    expect(await getProduct(database, product.id)).toEqual(product);
  });

  it('offers to archive a product that an order refers to', async () => {
    const { services, database } = await createTestDevice();
    const product = await addProduct(database, { name: 'Sunscreen' });
    await addOrder(database, { lines: [{ product }] });
    await openProducts(services);
    await longPressControl(/Sunscreen/);

    await pressControl('Delete');
    await screen.findByText('Orders use this product, so it cannot be deleted.');
    await pressControl('Archive');

    await screen.findByText('No products yet');
    expect(await getProduct(database, product.id)).toMatchObject({ archived: true });
  });
});

describe('product detail', () => {
  it('shows the figures and orders of this product only', async () => {
    const { services, database } = await createTestDevice();
    const product = await addProduct(database, { name: 'Sunscreen' });
    await addOrder(database, { lines: [{ product, quantity: 3 }] });
    await addOrder(database, { lines: [{ name: 'Eye mask' }] });
    await renderApp(services);

    await openRoute('ProductDetail', { productId: product.id });

    await findControl(/Sunscreen ×3/);
    expect(screen.getByText('3 items')).toBeOnTheScreen();
    expect(screen.queryByText(/Eye mask/)).toBeNull();
  });

  it('asks in place for a missing rate', async () => {
    const { services, database } = await createTestDevice();
    const product = await addProduct(database, { purchaseCurrency: 'USD', purchasePrice: 1000 });
    await renderApp(services);
    await openRoute('ProductDetail', { productId: product.id });

    await screen.findByText('Orders with this product will appear here.');
    await pressControl('Set rate');
    await fillField('1 USD =', '7.2');
    await pressControl('Save rate');

    expect(await screen.findByText('+¥28.00')).toBeOnTheScreen();
  });
});
