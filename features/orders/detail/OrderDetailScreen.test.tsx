import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../app/navigationRef';
import { addBox, addOrder } from '../../../dev/testing/ledger';
import {
  createTestDevice,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { countBoxes } from '../../../lib/boxes/boxQueries';
import { getOrder } from '../../../lib/orders/getOrder';

async function openOrder(overrides = {}) {
  const { services, database } = await createTestDevice();
  const { id } = await addOrder(database, overrides);
  await renderApp(services);
  await openRoute('OrderDetail', { orderId: id });
  return { services, database, readOrder: () => getOrder(database, id) };
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

test('a line shows the agent level that it was priced at', async () => {
  await openOrder({ lines: [{ priceLevel: 3 }] });
  expect(await screen.findByText(/price ¥100.00 · Level 3$/)).toBeOnTheScreen();
});

test('a line that fell back to retail stays marked', async () => {
  await openOrder({ lines: [{ priceLevel: 3, retailFallback: true }] });
  expect(await screen.findByText(/No level 3 price, using retail/)).toBeOnTheScreen();
});

test('Undo after a double tap on Paid removes the payment', async () => {
  const { readOrder } = await openOrder();
  const paidSwitch = await findControl('Paid');
  await act(async () => {
    fireEvent.press(paidSwitch);
    fireEvent.press(paidSwitch);
  });
  await screen.findByText(/^Payment · /);
  await pressControl('Undo');
  await waitFor(async () => expect((await readOrder()).payments).toEqual([]));
});

test('Undo brings back a tracking number that a scan replaced', async () => {
  const { services, readOrder } = await openOrder({ trackingNumber: 'SF1000000000001' });
  await pressControl('More actions');
  await pressControl('Scan or type a tracking number');
  await waitFor(() => expect(services.scanner.camera.onBarcode).toBeTruthy());
  await act(async () =>
    services.scanner.camera.onBarcode({ type: 'code128', data: 'YT1000000000002' }),
  );
  await pressControl('Undo');
  await waitFor(async () => expect((await readOrder()).trackingNumber).toBe('SF1000000000001'));
});

test('Undo of adding an order to a new box leaves no empty box', async () => {
  const { database } = await openOrder();
  await pressControl(/Not in a box/);
  await pressControl('New box');
  await pressControl('Save');
  await pressControl('Undo');
  await findControl(/Not in a box/);
  expect((await countBoxes(database)).open).toBe(0);
});

test("a box's order leads back to that box instead of stacking it again", async () => {
  const { services, database } = await createTestDevice();
  const box = await addBox(database, { orderIds: [(await addOrder(database)).id] });
  await renderApp(services);
  await openRoute('BoxDetail', { boxId: box.id });
  await pressControl(/^Order 1, /);
  await pressControl('Tokyo box');
  await pressControl('Open the box');
  await findControl('Mark shipped');
  expect(getRouteNames()).toEqual(['Tabs', 'BoxDetail']);
});

test("a contact's order leads back to that contact instead of stacking it again", async () => {
  const { services, database } = await createTestDevice();
  const { contactId } = await addOrder(database);
  await renderApp(services);
  await openRoute('ContactDetail', { contactId });
  await pressControl(/^Order 1, /);
  await pressControl(/^Lin Yue/);
  await findControl('Receive payment');
  expect(getRouteNames()).toEqual(['Tabs', 'ContactDetail']);
});
