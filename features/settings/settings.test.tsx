import { screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fill,
  findControl,
  navigate,
  press,
  renderApp,
} from '../../dev/testing/renderApp';
import { getOrder } from '../../lib/orders/getOrder';
import { addStatus, listStatuses } from '../../lib/statuses/statuses';

async function openStatuses() {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database, { statusId: (await addStatus(database, 'Rush')).id });
  await addStatus(database, 'Gift');
  await renderApp(services);
  await navigate('Statuses');
  return { database, order };
}

async function expectLabels(database, expected) {
  await waitFor(async () =>
    expect((await listStatuses(database)).map(({ label }) => label)).toEqual(expected),
  );
}

test('the chosen language is kept after a restart', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  await press('Settings');
  await press(/Language/);
  await press('简体中文');
  await renderApp(services);
  expect(await findControl('新建订单')).toBeOnTheScreen();
});

test('a status is added last', async () => {
  const { database } = await openStatuses();
  await press('Add status');
  await fill('Status name', ' In customs ');
  await press('Save');
  await expectLabels(database, ['Rush', 'Gift', 'In customs']);
});

test('a status is renamed', async () => {
  const { database } = await openStatuses();
  await press(/^Rush/);
  await press('Rename');
  await fill('Status name', 'Urgent');
  await press('Save');
  await expectLabels(database, ['Urgent', 'Gift']);
});

test('a status moves up', async () => {
  const { database } = await openStatuses();
  await press('Move Gift up');
  await expectLabels(database, ['Gift', 'Rush']);
});

test('a label of 13 characters gets a message', async () => {
  await openStatuses();
  await press('Add status');
  await fill('Status name', 'x'.repeat(13));
  await press('Save');
  expect(await screen.findByText('Use at most 12 characters')).toBeOnTheScreen();
});

test('deleting a status clears it from orders', async () => {
  const { database, order } = await openStatuses();
  await press(/^Rush/);
  await press(/^Delete/);
  await screen.findByText('Status deleted');
  expect((await getOrder(database, order.id)).statusId).toBeNull();
});
