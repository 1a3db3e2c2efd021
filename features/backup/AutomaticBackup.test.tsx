import { act, waitFor } from '@testing-library/react-native';

import { createPhone, listBackedUpOrderCounts } from '../../dev/testing/backupPhone';
import { openRoute, pressControl, renderApp } from '../../dev/testing/renderApp';
import { START_DELAY_MS } from './AutomaticBackup';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the app backs up by itself shortly after launch', async () => {
  const phone = await createPhone({ orderCount: 1 });
  await renderApp(phone.services);
  await act(() => jest.advanceTimersByTimeAsync(START_DELAY_MS));
  await waitFor(() => expect(listBackedUpOrderCounts(phone)).toEqual([1]));
});

test('the seller can turn that off', async () => {
  const phone = await createPhone({ orderCount: 1 });
  await renderApp(phone.services);
  await openRoute('Backup');
  await pressControl('Back up automatically');
  await renderApp(phone.services);
  await act(() => jest.advanceTimersByTimeAsync(2 * START_DELAY_MS));
  expect(listBackedUpOrderCounts(phone)).toEqual([]);
});
