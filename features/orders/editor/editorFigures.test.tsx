import { screen, waitFor } from '@testing-library/react-native';

import { setClock } from '../../../dev/testing/clock';
import { addContact, addOrder, addProduct } from '../../../dev/testing/ledger';
import { LEVEL_3_PRICES, saveAndRead, startOrder } from '../../../dev/testing/orderEditor';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { listOrders } from '../../../lib/orders/listOrders';
import { addPayment } from '../../../lib/payments/payments';
import { setProductArchived } from '../../../lib/products/productWrites';
import { setDefaultRate } from '../../../lib/rates/rates';

const YEN_PRODUCT = { purchasePrice: 1000, purchaseCurrency: 'JPY' };

function setYenRate(database, exchangeRate) {
  return setDefaultRate(database, { purchaseCurrency: 'JPY', saleCurrency: 'CNY', exchangeRate });
}

async function editOrder(overrides, prepare = async (database): Promise<unknown> => database) {
  const { services, database } = await createTestDevice();
  const { id } = await addOrder(database, overrides);
  await prepare(database);
  await renderApp(services);
  await openRoute('OrderEditor', { orderId: id });
  return database;
}

async function createProduct(name) {
  await pressControl('Add by name or initials');
  await fillField(/^Name or initials/, name);
  await pressControl(`Create “${name}”`);
}

describe('order date', () => {
  test('8 March picked in Los Angeles is saved as 8 March', async () => {
    setClock('2026-03-11T05:00:00Z', 'America/Los_Angeles');
    const { database } = await startOrder();
    await pressControl('Order date');
    await pressControl('2026-03-08');
    await pressControl('Done');
    expect((await saveAndRead(database)).orderDate).toBe('2026-03-08');
    expect(screen.getByText('8 Mar 2026')).toBeOnTheScreen();
  });

  test('an order from 1 February 00:30 in Tokyo keeps its date when edited in Shanghai', async () => {
    setClock('2026-01-31T15:30:00Z', 'Asia/Tokyo');
    const { database } = await startOrder();
    await saveAndRead(database);
    setClock('2026-01-31T15:40:00Z', 'Asia/Shanghai');
    await pressControl('Edit');
    await fillField('Note', 'Edited after landing');
    expect((await saveAndRead(database)).orderDate).toBe('2026-02-01');
  });
});

describe('lines', () => {
  test('the last line is removed from its options sheet', async () => {
    const { database } = await startOrder({
      prepare: (ledger) => addProduct(ledger, { name: 'Tea' }),
    });
    await pressControl('Add Tea');
    await pressControl(/^Tea: price level/);
    await pressControl('Remove');
    expect((await saveAndRead(database)).lines).toMatchObject([{ name: 'Lip balm' }]);
  });

  test('Undo returns a removed line to its index with what was typed', async () => {
    const { database } = await startOrder({
      prepare: (ledger) => addProduct(ledger, { name: 'Tea' }),
    });
    await pressControl('Add Tea');
    await fillField('Price of Lip balm', '88');
    await pressControl('Remove Lip balm');
    await pressControl('Undo');
    expect((await saveAndRead(database)).lines).toMatchObject([
      { name: 'Lip balm', unitSale: 8800 },
      { name: 'Tea', unitSale: 10_000 },
    ]);
  });

  test('two variants of one product are separate lines', async () => {
    const { database } = await startOrder();
    await pressControl(/^Lip balm: price level/);
    await fillField('Variant', 'Rose');
    await pressControl('Done');
    await pressControl('Add Lip balm');
    expect((await saveAndRead(database)).lines).toMatchObject([
      { variant: 'Rose', quantity: 1 },
      { variant: '', quantity: 1 },
    ]);
  });

  test('a second variant of a product created in this order starts from its typed prices', async () => {
    const { database } = await startOrder();
    await createProduct('Tea');
    await fillField('Cost of Tea', '100');
    await fillField('1 JPY =', '0.048');
    await fillField('Price of Tea', '8');
    await pressControl(/^Tea: price level/);
    await fillField('Variant', 'Green');
    await pressControl('Done');
    await createProduct('tea');
    const [, firstLine, secondLine] = (await saveAndRead(database)).lines;
    expect(secondLine).toEqual({ ...firstLine, variant: '' });
  });

  test('creating a product with the name of an archived one gets a warning', async () => {
    await startOrder({
      prepare: async (ledger) =>
        setProductArchived(ledger, (await addProduct(ledger, { name: 'Tea' })).id, true),
    });
    await pressControl('Add by name or initials');
    await fillField(/^Name or initials/, 'tea');
    expect(await screen.findByText('An archived product has this name')).toBeOnTheScreen();
  });

  test('a cost with decimals gets a message once its currency changes to JPY', async () => {
    await startOrder({ product: { purchasePrice: 1050 } });
    await pressControl(/^Lip balm: price level/);
    await pressControl(/^Bought in/);
    await pressControl('Japanese Yen');
    await pressControl('Done');
    expect(await screen.findByRole('alert', { name: /JPY/ })).toBeOnTheScreen();
  });

  test.each([
    ['Price of Lip balm', '6000000000'],
    ['Cost of Lip balm', '6000000000'],
    ['Shipping charged', '10000000000'],
    ['Other fees (your cost)', '10000000000'],
  ])('a total above the limit gets a message at "%s"', async (label, text) => {
    await startOrder();
    await fillField('Quantity of Lip balm', '2');
    await fillField(label, text);
    await pressControl('Save order');
    expect(await screen.findByRole('alert', { name: 'The total is too large.' })).toBeOnTheScreen();
  });

  test('an order saves once its total is back within the limit', async () => {
    const { database } = await startOrder({
      prepare: (ledger) => addProduct(ledger, { name: 'Tea' }),
    });
    await pressControl('Add Tea');
    await fillField('Price of Lip balm', '6000000000');
    await fillField('Price of Tea', '6000000000');
    await pressControl('Save order');
    await fillField('Price of Tea', '6');
    expect((await saveAndRead(database)).sale).toBe(600_000_000_600);
  });

  test('the message at the discount clears when more items cover it', async () => {
    await startOrder();
    await fillField('Discount', '150');
    await pressControl('Save order');
    await screen.findByRole('alert', { name: 'The discount is more than the sale.' });
    await pressControl('Increase Quantity of Lip balm');
    await waitFor(() =>
      expect(screen.queryAllByText('The discount is more than the sale.')).toHaveLength(0),
    );
  });

  test('lines whose sum is above the limit get a message under the items', async () => {
    await startOrder({ prepare: (ledger) => addProduct(ledger, { name: 'Tea' }) });
    await pressControl('Add Tea');
    await fillField('Price of Lip balm', '6000000000');
    await fillField('Price of Tea', '6000000000');
    await pressControl('Save order');
    expect(await screen.findByRole('alert', { name: 'The total is too large.' })).toBeOnTheScreen();
  });
});

describe('rates', () => {
  test('a cost that is added later uses the default rate', async () => {
    const database = await editOrder(
      { lines: [{ unitCost: null, purchaseCurrency: 'JPY' }] },
      (ledger) => setYenRate(ledger, '0.048'),
    );
    await fillField('Cost of Lip balm', '1000');
    expect((await saveAndRead(database)).cost).toBe(4800);
  });

  test('an edit keeps the rate that the order was saved with', async () => {
    const database = await editOrder(
      { lines: [{ unitCost: 100_000, purchaseCurrency: 'KRW', exchangeRate: '0.005234' }] },
      (ledger) =>
        setDefaultRate(ledger, {
          purchaseCurrency: 'KRW',
          saleCurrency: 'CNY',
          exchangeRate: '0.0055',
        }),
    );
    expect(await screen.findByLabelText('1 KRW =')).toHaveDisplayValue('0.005234');
    expect((await saveAndRead(database)).cost).toBe(52_340);
  });

  test('a copy that is repriced for an agent still takes the current rate', async () => {
    const { services, database } = await createTestDevice();
    const product = await addProduct(database, { ...YEN_PRODUCT, agentPrices: LEVEL_3_PRICES });
    const { id } = await addOrder(database, { lines: [{ product, exchangeRate: '0.048' }] });
    await addContact(database, { name: 'Wang Fang', agentLevel: 3 });
    await setYenRate(database, '0.05');
    await renderApp(services);
    await openRoute('OrderEditor', { copyFromId: id });
    await pressControl(/Lin Yue/);
    await pressControl(/Wang Fang/);
    await pressControl('Reprice items');
    await screen.findByDisplayValue('80.00');
    await pressControl('Use current');
    expect(await saveAndRead(database)).toMatchObject({ sale: 8000, cost: 5000 });
  });
});

describe('Paid switch', () => {
  test('switching it off removes the payment even when the total is raised too', async () => {
    const database = await editOrder({ paid: true });
    await pressControl('Paid');
    await fillField('Shipping charged', '12');
    expect(await saveAndRead(database)).toMatchObject({ payments: [], amountDue: 11_200 });
  });

  test('switching it off opens the payments when a deposit covers the order', async () => {
    await editOrder({}, async (ledger) => {
      const [order] = (await listOrders(ledger)).items;
      await addPayment(ledger, { orderId: order.id, amount: 10_000 });
    });
    await pressControl('Paid');
    await pressControl('Save order');
    await findControl('Remove Payment ¥100.00');
    await pressControl('Back');
    expect(await findControl('Receipt')).toBeOnTheScreen();
  });

  test('lowering the total of a paid order shows the credit before saving', async () => {
    await editOrder({ paid: true });
    await fillField('Discount', '20');
    expect(await screen.findByText('¥20.00 overpaid')).toBeOnTheScreen();
  });
});
