import { screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../../dev/testing/ledger';
import { saveAndRead, startOrder } from '../../../dev/testing/orderEditor';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { deleteOrders } from '../../../lib/orders/orderDeletion';
import { changeSaleCurrency } from '../../../lib/settings/saleCurrency';
import { useDraftStore } from './draftStore';

async function keepDraft() {
  await pressControl('Close');
  await pressControl('Keep draft');
  await findControl('Continue');
}

async function openSavedOrder() {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database);
  await renderApp(services);
  await openRoute('OrderEditor', { orderId: order.id });
  return { services, database, order };
}

test('a second order can be started while the first stays a draft', async () => {
  await startOrder();
  await fillField('Price of Lip balm', '88');
  await keepDraft();
  await pressControl('New order');
  await pressControl('Start over');
  await pressControl('Keep draft');
  await findControl(/Choose customer/);
  await pressControl('Close');
  await pressControl('Continue');
  expect(await screen.findByLabelText('Price of Lip balm')).toHaveDisplayValue('88');
});

test('Start over asks before it drops unsaved changes to an order', async () => {
  await openSavedOrder();
  await fillField('Note', 'Gift wrap');
  await keepDraft();
  await pressControl('Continue');
  await pressControl('Start over');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift wrap');
});

test('the Undo of a removed line is withdrawn when the editor closes', async () => {
  await startOrder();
  await pressControl('Remove Lip balm');
  await keepDraft();
  expect(screen.queryAllByText('Undo')).toHaveLength(0);
});

test('an edit that is changed back leaves no draft', async () => {
  await openSavedOrder();
  await fillField('Note', 'x');
  await waitFor(() => expect(useDraftStore.getState().drafts).toHaveLength(1));
  await fillField('Note', '');
  await pressControl('Close');
  await findControl('New order');
  expect(screen.queryAllByText(/Unfinished order/)).toHaveLength(0);
});

test('the draft of an order that has been deleted can restore it and be saved', async () => {
  const { services, database, order } = await openSavedOrder();
  await fillField('Note', 'Gift wrap');
  await keepDraft();
  await deleteOrders(database, [order.id]);
  await renderApp(services);
  await pressControl('Continue');
  await pressControl('Restore');
  await screen.findByText('Order restored');
  expect(await saveAndRead(database)).toMatchObject({ id: order.id, note: 'Gift wrap' });
});

test('a draft keeps its sale currency and says why it gets no prices', async () => {
  const { services, database } = await startOrder();
  await keepDraft();
  await changeSaleCurrency(database, { saleCurrency: 'TWD', exchangeRate: '4.5' });
  await renderApp(services);
  await pressControl('Continue');
  await screen.findByText(/This order stays in CNY/);
  expect(await saveAndRead(database)).toMatchObject({ saleCurrency: 'CNY', sale: 10_000 });
});
