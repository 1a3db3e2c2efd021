import { screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../../dev/testing/ledger';
import { saveAndRead, startOrder } from '../../../dev/testing/orderEditor';
import {
  createTestDevice,
  fill,
  findControl,
  navigate,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { deleteOrders } from '../../../lib/orders/orderDeletion';
import { changeSaleCurrency } from '../../../lib/settings/saleCurrency';
import { useDraftStore } from './draftStore';

async function keepDraft() {
  await press('Close');
  await press('Keep draft');
  await findControl('Continue');
}

async function openSavedOrder() {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database);
  await renderApp(services);
  await navigate('OrderEditor', { orderId: order.id });
  return { services, database, order };
}

test('a second order can be started while the first stays a draft', async () => {
  await startOrder();
  await fill('Price of Lip balm', '88');
  await keepDraft();
  await press('New order');
  await press('Start over');
  await press('Keep draft');
  await findControl(/Choose customer/);
  await press('Close');
  await press('Continue');
  expect(await screen.findByLabelText('Price of Lip balm')).toHaveDisplayValue('88');
});

test('Start over asks before it drops unsaved changes to an order', async () => {
  await openSavedOrder();
  await fill('Note', 'Gift wrap');
  await keepDraft();
  await press('Continue');
  await press('Start over');
  await press('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift wrap');
});

test('the Undo of a removed line is withdrawn when the editor closes', async () => {
  await startOrder();
  await press('Remove Lip balm');
  await keepDraft();
  expect(screen.queryAllByText('Undo')).toHaveLength(0);
});

test('an edit that is changed back leaves no draft', async () => {
  await openSavedOrder();
  await fill('Note', 'x');
  await waitFor(() => expect(useDraftStore.getState().drafts).toHaveLength(1));
  await fill('Note', '');
  await press('Close');
  await findControl('New order');
  expect(screen.queryAllByText(/Unfinished order/)).toHaveLength(0);
});

test('the draft of an order that has been deleted can restore it and be saved', async () => {
  const { services, database, order } = await openSavedOrder();
  await fill('Note', 'Gift wrap');
  await keepDraft();
  await deleteOrders(database, [order.id]);
  await renderApp(services);
  await press('Continue');
  await press('Restore');
  await screen.findByText('Order restored');
  expect(await saveAndRead(database)).toMatchObject({ id: order.id, note: 'Gift wrap' });
});

test('a draft keeps its sale currency and says why it gets no prices', async () => {
  const { services, database } = await startOrder();
  await keepDraft();
  await changeSaleCurrency(database, { saleCurrency: 'TWD', exchangeRate: '4.5' });
  await renderApp(services);
  await press('Continue');
  await screen.findByText(/This order stays in CNY/);
  expect(await saveAndRead(database)).toMatchObject({ saleCurrency: 'CNY', sale: 10_000 });
});
