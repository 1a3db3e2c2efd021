import { screen } from '@testing-library/react-native';

import { addBox, addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';

/** Two orders with a sale of 100.00 and a cost of 60.00 share a box whose fee is 40.00. */
async function openLedger() {
  const { services, database } = await createTestDevice();
  const { id, contactId } = await addOrder(database);
  const secondOrder = await addOrder(database, { lines: [{ name: 'Tea' }] });
  const box = await addBox(database, { orderIds: [id, secondOrder.id], shippingFee: 4000 });
  await renderApp(services);
  return { boxId: box.id, contactId };
}

async function tripleFirstOrder() {
  await pressControl(/^Order 1, /);
  await pressControl('Edit');
  await fillField('Quantity of Lip balm', '3');
  await pressControl('Save order');
  await findControl('Receipt');
  await pressControl('Back');
}

test("a box shows another member's new share after an order is edited from it", async () => {
  const { boxId } = await openLedger();
  await openRoute('BoxDetail', { boxId });
  await tripleFirstOrder();
  expect(await findControl(/^Order 2, .*¥10\.00/)).toBeOnTheScreen();
});

test('a contact shows the new profit, box share included, after an order is edited from it', async () => {
  const { contactId } = await openLedger();
  await openRoute('ContactDetail', { contactId });
  await tripleFirstOrder();
  expect(await screen.findAllByText('+¥90.00')).toHaveLength(2);
});

test('Statistics shows an edit that was made while it was covered', async () => {
  await openLedger();
  await pressControl('Statistics');
  await screen.findByLabelText(/^Profit ¥40\.00/);
  await pressControl('Orders');
  await tripleFirstOrder();
  await pressControl('Statistics');
  expect(await screen.findByLabelText(/^Profit ¥120\.00/)).toBeOnTheScreen();
});

test('a receipt that is opened again shows a payment recorded since', async () => {
  await openLedger();
  await pressControl(/^Order 1, /);
  await pressControl('Receipt');
  await screen.findByText('Amount due');
  await pressControl('Back');
  await pressControl('Record payment');
  await fillField('Amount', '30');
  await pressControl('Save payment');
  await pressControl('Receipt');
  await findControl('Share text');
  expect(await screen.findByText('¥70.00')).toBeOnTheScreen();
});
