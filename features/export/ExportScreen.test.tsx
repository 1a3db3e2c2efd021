import { screen, waitFor } from '@testing-library/react-native';

import { addOrder } from '../../dev/testing/ledger';
import { createTestDevice, openRoute, pressControl, renderApp } from '../../dev/testing/renderApp';
import { readXlsx } from '../../lib/spreadsheet/readXlsx';

async function openExport(parameters?) {
  const { services, database } = await createTestDevice();
  await addOrder(database, { paid: true });
  await addOrder(database);
  await renderApp(services);
  await openRoute('Export', parameters);
  return services;
}

test('the orders of the current filter are shared as a workbook', async () => {
  const { sharing } = await openExport({ orderFilter: { paid: false } });
  await pressControl('Export 1 order');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const [{ rows }] = await readXlsx(sharing.sharedFiles[0].bytes);
  expect(rows.map(({ cells }) => cells[0])).toEqual(['Order no.', 2]);
});

test('a failed write is shown and nothing is shared', async () => {
  const { files, sharing } = await openExport();
  jest.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Export 2 orders');
  await screen.findByText(/could not be shared/);
  expect(sharing.sharedFiles).toEqual([]);
});
