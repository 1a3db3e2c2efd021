import { act, screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../../dev/testing/ledger';
import {
  createTestDevice,
  longPressControl,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import * as orderFlags from '../../../lib/orders/orderFlags';

afterEach(() => jest.restoreAllMocks());

test('a slow write shows "Saving…" until its result replaces it', async () => {
  const { services, database } = await createTestDevice();
  await addOrder(database);
  await renderApp(services);
  const { setOrderFlag } = orderFlags;
  let resumeWrite;
  const resumed = new Promise((resolve) => (resumeWrite = resolve));
  jest
    .spyOn(orderFlags, 'setOrderFlag')
    .mockImplementation((...parameters) => resumed.then(() => setOrderFlag(...parameters)));

  await longPressControl(/^Order 1/);
  await pressControl('Mark shipped');
  await screen.findByText('Saving…');
  await act(async () => resumeWrite());

  await waitFor(() => expect(screen.queryByText('Saving…')).toBeNull());
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
