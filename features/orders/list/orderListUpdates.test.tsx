import { screen } from '@testing-library/react-native';

import { addOrder } from '../../../dev/testing/ledger';
import {
  createTestDevice,
  fillField,
  findControl,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import * as orderPage from '../../../lib/orders/orderPage';

beforeEach(async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database);
  await renderApp(services);
});

afterEach(() => jest.restoreAllMocks());

test('a failed reload keeps its error instead of the stale rows, until Retry', async () => {
  await longPressControl(/^Order 1/);
  jest.spyOn(orderPage, 'readOrderPage').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('Mark shipped');
  await pressControl('Retry');
  expect(await findControl(/^Order 1.*, Shipped$/)).toBeOnTheScreen();
});

test('a layout event that arrives after its row was removed is ignored', async () => {
  let cell = await findControl(/^Order 1/);
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;
  await fillField('Customer, product or order no.', 'no such name');
  await screen.findByText('Nothing matches');
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
