import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
import { getOrder } from '../../../lib/orders/getOrder';
import { listOrders } from '../../../lib/orders/listOrders';
import { saveProduct } from '../../../lib/products/productWrites';
import { setDefaultRate } from '../../../lib/rates/rates';
import * as orderText from '../orderText';

test('acceptance 2: an agent at level 3 gets the level 3 price', async () => {
  await startOrder({ product: { agentPrices: LEVEL_3_PRICES }, contact: { agentLevel: 3 } });
  expect(await screen.findByLabelText('Price of Lip balm')).toHaveDisplayValue('80.00');
});

test('an empty agent price falls back to retail and is marked', async () => {
  await startOrder({ contact: { agentLevel: 2 } });
  expect(await screen.findByText(/Retail \(no level 2\)/)).toBeOnTheScreen();
});

test("choosing a level in a line's options takes that level's price", async () => {
  await startOrder({ product: { agentPrices: LEVEL_3_PRICES } });
  await pressControl('Lip balm: price level, variant and currency');
  const option = await findControl('Level 3');
  await waitFor(() => expect(option).toHaveTextContent(/¥80\.00/));
  await pressControl('Level 3');
  await pressControl('Done');
  expect(await screen.findByLabelText('Price of Lip balm')).toHaveDisplayValue('80.00');
});

test('acceptance 4: purchase 10.00 at 7.2, sale 100.00 and shipping 5.00 show a profit of 33.00', async () => {
  await startOrder({ product: { purchasePrice: 1000, purchaseCurrency: 'USD' } });
  await fillField('1 USD =', '7.2');
  await fillField('Shipping charged', '5.00');
  await screen.findByText('Profit ¥33.00 · 31%');
  await pressControl('Save order');
  expect(await screen.findByText('+¥33.00')).toBeOnTheScreen();
});

test('a repeat order takes 4 taps from Orders', async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database);
  await renderApp(services);
  const taps = ['New order', 'Lin Yue', 'Add Lip balm', 'Save order'];
  for (const name of taps) await pressControl(name);
  expect(await screen.findByText('Order 2')).toBeOnTheScreen();
});

test('acceptance 9: orders are created, edited and deleted in airplane mode', async () => {
  const { services, database } = await createTestDevice();
  services.network.setOnline(false);
  await renderApp(services);
  await pressControl('New order');
  await pressControl(/Choose customer/);
  await fillField('Name, initials or a new name', 'Zoë');
  await pressControl(/Add “Zoë”/);
  await pressControl('Add by name or initials');
  await fillField(/^Name or initials/, 'Tea');
  await pressControl(/Create “Tea”/);
  await fillField('Price of Tea', '14,99');
  const { id, sale } = await saveAndRead(database);
  expect(sale).toBe(1499);

  await pressControl('Edit');
  await pressControl('Increase Quantity of Tea');
  expect((await saveAndRead(database)).sale).toBe(2998);

  await pressControl('More actions');
  await pressControl('Delete');
  await screen.findByText('No orders yet');
  expect((await getOrder(database, id)).deletedAt).not.toBeNull();
});

test('acceptance 7: Copy makes a new order with the same lines and all flags off', async () => {
  const { services, database } = await createTestDevice();
  const original = await addOrder(database, {
    paid: true,
    supplierPaid: true,
    shipped: true,
    trackingNumber: 'SF1',
    lines: [{ quantity: 3, variant: 'Rose' }],
  });
  await renderApp(services);
  await pressControl(/^Order 1, /);
  await pressControl('Copy');
  await pressControl('Save order');
  await screen.findByText('Order 2');
  const copy = await getOrder(database, (await listOrders(database)).items[0].id);
  expect(copy).toMatchObject({
    number: 2,
    contactId: original.contactId,
    lines: original.lines,
    paid: false,
    supplierPaid: false,
    shipped: false,
    trackingNumber: null,
  });
});

test('a copy offers the current price', async () => {
  const { services, database } = await createTestDevice();
  const product = await addProduct(database);
  const { id } = await addOrder(database, { lines: [{ product }] });
  await saveProduct(database, { ...product, retailPrice: 12_000 });
  await renderApp(services);
  await openRoute('OrderEditor', { copyFromId: id });
  await pressControl('Use current');
  expect((await saveAndRead(database)).sale).toBe(12_000);
});

test('a missing rate is asked for and never assumed', async () => {
  const { database } = await startOrder({
    product: { purchasePrice: 1000, purchaseCurrency: 'JPY' },
  });
  await pressControl('Save order');
  expect(await screen.findByRole('alert', { name: 'Enter the exchange rate' })).toBeOnTheScreen();
  expect((await listOrders(database)).items).toEqual([]);
});

test('an order in two purchase currencies converts each at its own rate', async () => {
  const { database } = await startOrder({
    product: { purchasePrice: 1000, purchaseCurrency: 'JPY' },
    prepare: async (ledger) => {
      await addProduct(ledger, { name: 'Vitamin D', purchasePrice: 1000, purchaseCurrency: 'USD' });
      await setDefaultRate(ledger, {
        purchaseCurrency: 'JPY',
        saleCurrency: 'CNY',
        exchangeRate: '0.048',
      });
      await setDefaultRate(ledger, {
        purchaseCurrency: 'USD',
        saleCurrency: 'CNY',
        exchangeRate: '7.2',
      });
    },
  });
  await pressControl('Add Vitamin D');
  expect((await saveAndRead(database)).cost).toBe(12_000);
});

test.each([
  ['Price of Lip balm', '1.005', 'Use at most 2 decimals'],
  ['Price of Lip balm', '', 'Enter a number'],
  ['Price of Lip balm', '99999999999', 'This is too large'],
  ['Quantity of Lip balm', '10000', 'Enter a whole quantity from 1 to 9999'],
  ['Discount', '100.01', 'The discount is more than the sale.'],
  ['Note', 'x'.repeat(2001), 'Use at most 2000 characters'],
])('invalid input in "%s" gets a message and stays (%#)', async (label, text, message) => {
  await startOrder();
  await fillField(label, text);
  await pressControl('Save order');
  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

test('a double tap on Save creates one order', async () => {
  const { database } = await startOrder();
  const saveButton = await findControl('Save order');
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await findControl('Receipt');
  expect((await listOrders(database)).items).toHaveLength(1);
});

test('a failed write shows an error and keeps what was typed', async () => {
  const { database } = await startOrder();
  await database.write((executor) =>
    executor.execAsync(
      "CREATE TRIGGER fail BEFORE INSERT ON order_lines BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );
  await fillField('Note', 'Gift wrap');
  await pressControl('Save order');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift wrap');
});

test('a half-typed order survives a restart', async () => {
  const { services } = await startOrder();
  await fillField('Price of Lip balm', '12,');
  await act(async () => services.appState.setState('background'));
  const storedItems = new Map(services.preferences.items);
  await screen.unmountAsync();
  // A killed app runs no clean-up, so only what was stored before counts.
  services.preferences.items.clear();
  storedItems.forEach((value, key) => services.preferences.items.set(key, value));
  services.appState.setState('active');

  await renderApp(services);
  await pressControl('Continue');
  expect(await screen.findByLabelText('Price of Lip balm')).toHaveDisplayValue('12,');
});

test('a discarded order leaves no draft', async () => {
  await startOrder();
  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByText('No orders yet');
  expect(screen.queryByText(/Unfinished order/)).toBeNull();
});

test.each([
  ['Reprice items', '80.00'],
  ['Keep prices', '100.00'],
])('changing the customer asks first, and "%s" gives %s', async (answer, expectedPrice) => {
  await startOrder({
    product: { agentPrices: LEVEL_3_PRICES },
    prepare: (ledger) => addContact(ledger, { name: 'Wang Fang', agentLevel: 3 }),
  });
  await pressControl(/Lin Yue/);
  await pressControl(/Wang Fang/);
  await pressControl(answer);
  await waitFor(() =>
    expect(screen.getByLabelText('Price of Lip balm')).toHaveDisplayValue(expectedPrice),
  );
});

test('removing the first line keeps the values of the second', async () => {
  const { database } = await startOrder({
    prepare: (ledger) => addProduct(ledger, { name: 'Tea' }),
  });
  await pressControl('Add Tea');
  await fillField('Price of Tea', '7');
  await pressControl('Remove Lip balm');
  expect((await saveAndRead(database)).lines).toMatchObject([{ name: 'Tea', unitSale: 700 }]);
});

test('raising the total of a paid order records no further payment', async () => {
  const { services, database } = await createTestDevice();
  const { id } = await addOrder(database, { paid: true });
  await renderApp(services);
  await openRoute('OrderEditor', { orderId: id });
  await fillField('Shipping charged', '12');
  await screen.findByText('¥12.00 still due');
  expect(await saveAndRead(database)).toMatchObject({ paid: false, amountDue: 1200 });
});

test('typing in one line re-renders no other line', async () => {
  await startOrder({ prepare: (ledger) => addProduct(ledger, { name: 'Tea' }) });
  await pressControl('Add Tea');
  // Each render of a line formats its name.
  const formatLineName = jest.spyOn(orderText, 'formatLineName');
  await fillField('Quantity of Tea', '12');
  await fillField('Price of Tea', '7');
  expect(new Set(formatLineName.mock.calls.map(([line]) => line.name))).toEqual(new Set(['Tea']));
});
