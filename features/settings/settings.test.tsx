import { screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { getOrder } from '../../lib/orders/getOrder';
import { addStatus, listStatuses } from '../../lib/statuses/statuses';

async function openStatuses() {
  const { services, database } = await createTestDevice();
  const order = await addOrder(database, { statusId: (await addStatus(database, 'Rush')).id });
  await addStatus(database, 'Gift');
  await renderApp(services);
  await openRoute('Statuses');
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
  await pressControl('Settings');
  await pressControl(/Language/);
  await pressControl('简体中文');
  await renderApp(services);
  expect(await findControl('新建订单')).toBeOnTheScreen();
});

test('a status is added last', async () => {
  const { database } = await openStatuses();
  await pressControl('Add status');
  await fillField('Status name', ' In customs ');
  await pressControl('Save');
  await expectLabels(database, ['Rush', 'Gift', 'In customs']);
});

test('a status is renamed', async () => {
  const { database } = await openStatuses();
  await pressControl(/^Rush/);
  await pressControl('Rename');
  await fillField('Status name', 'Urgent');
  await pressControl('Save');
  await expectLabels(database, ['Urgent', 'Gift']);
});

test('a status moves up', async () => {
  const { database } = await openStatuses();
  await pressControl('Move Gift up');
  await expectLabels(database, ['Gift', 'Rush']);
});

test('a label of 13 characters gets a message', async () => {
  await openStatuses();
  await pressControl('Add status');
  await fillField('Status name', 'x'.repeat(13));
  await pressControl('Save');
  expect(await screen.findByText('Use at most 12 characters')).toBeOnTheScreen();
});

test('deleting a status clears it from orders', async () => {
  const { database, order } = await openStatuses();
  await pressControl(/^Rush/);
  await pressControl(/^Delete/);
  await screen.findByText('Status deleted');
  expect((await getOrder(database, order.id)).statusId).toBeNull();
});
