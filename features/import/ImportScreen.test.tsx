import { screen, waitFor } from '@testing-library/react-native';

import { encodeLines, importFile, readAllOrders, readNames } from '../../dev/testing/import';
import {
  createTestDevice,
  fillField,
  findControl,
  openRoute,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { buildWorkbook } from '../../dev/testing/workbook';
import { MAX_FILE_BYTES } from '../../lib/spreadsheet/limits';

async function pickFile(kind, bytes) {
  const device = await createTestDevice();
  await renderApp(device.services);
  await openRoute('Import', { kind });
  device.services.documents.setNextFile('old.csv', bytes);
  await pressControl('Choose a file');
  return device;
}

test('orders are imported only once every open question is answered', async () => {
  const { database } = await pickFile(
    'orders',
    encodeLines(
      'Order no,Date,Customer,Product,Qty,Price,Cost,Shipped,Supplier paid',
      '1,01/02/2026,Lin,Soap,1,100,1000,yes,yes',
    ),
  );
  await pressControl('Preview');
  expect(await findControl('Answer 3 questions first')).toBeDisabled();

  await pressControl(/Month first/);
  await pressControl(/customers paid.*Yes, all/);
  await pressControl(/Enter the rate/);
  await fillField('1 JPY =', '0.048');
  await pressControl('Use this rate');
  await pressControl('Import 1 order');

  await screen.findByText('1 order imported');
  expect(await readAllOrders(database)).toMatchObject([
    { orderDate: '2026-01-02', paid: true, profit: 5200 },
  ]);
});

test('an unknown heading can be matched by hand', async () => {
  await pickFile('contacts', encodeLines('Who,Phone', 'Lin,0138'));
  expect(await findControl('Preview')).toBeDisabled();
  await pressControl('Who, Not imported');
  await pressControl('Name');
  await pressControl('Preview');
  expect(await findControl('Import 1 contact')).toBeEnabled();
});

test('a GB18030 file is read after the seller picks the readable sample', async () => {
  await pickFile('products', Uint8Array.from(Buffer.from('c9ccc6b7c3fbb3c60abfdabaec', 'hex')));
  await screen.findByText(/not valid UTF-8/);
  await pressControl(/GB18030/);
  expect(await screen.findByText('口红')).toBeOnTheScreen();
});

test('Back returns from the preview to the columns', async () => {
  await pickFile('products', encodeLines('Name,Price', 'Soap,free'));
  await pressControl('Preview');
  await screen.findByText('Retail price “free” is not a number');
  await pressControl('Back');
  expect(await screen.findByText('Match columns')).toBeOnTheScreen();
});

test('a workbook of several sheets says that only one is imported', async () => {
  const rows = [['Name'], ['Soap']];
  await pickFile('products', await buildWorkbook({ March: rows, April: rows }));
  expect(await screen.findByText(/Only this sheet is imported/)).toBeOnTheScreen();
});

test('the preview points out a row that has only a name', async () => {
  await pickFile('products', encodeLines('Name,Price', 'Skin care,', 'Soap,5'));
  await pressControl('Preview');
  expect(await screen.findByText(/Row 2 has only a name/)).toBeOnTheScreen();
});

test('the preview points out an order without a number that may have been corrected', async () => {
  const header = 'Date,Customer,Product,Qty,Price';
  const { database } = await pickFile('orders', encodeLines(header, '2026-03-14,Lin,Soap,2,5'));
  await importFile(database, 'orders', [header, '2026-03-14,Lin,Soap,1,5']);
  await pressControl('Preview');
  expect(await screen.findByText(/Row 2 may be a changed version/)).toBeOnTheScreen();
});

test('Undo removes what was just imported', async () => {
  const { database } = await pickFile('products', encodeLines('Name', 'Soap'));
  await pressControl('Preview');
  await pressControl('Import 1 product');
  await pressControl('Undo');
  await pressControl('Undo import');
  await screen.findByText('Removed 1 product');
  expect(await readNames(database, 'products')).toEqual([]);
});

test('Undo in the history is busy until the undo has ended', async () => {
  await pickFile('products', encodeLines('Name', 'Soap'));
  await pressControl('Preview');
  await pressControl('Import 1 product');
  await pressControl('Import another file');
  await pressControl('Undo');
  expect(screen.getByLabelText('Undo', { includeHiddenElements: true })).toBeBusy();
});

test('an oversized file is refused without being loaded', async () => {
  const readBytes = jest.fn();
  const pick = async () => ({ name: 'large.csv', size: MAX_FILE_BYTES + 1, readBytes });
  await renderApp((await createTestDevice({ documents: { pick } })).services);
  await openRoute('Import');
  await pressControl('Choose a file');
  await screen.findByText(/larger than 50 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

test('the template of the chosen kind is shared', async () => {
  const { services } = await createTestDevice();
  await renderApp(services);
  await openRoute('Import', { kind: 'contacts' });
  await pressControl('Share template');
  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'Tallybox Contacts template.xlsx' },
    ]),
  );
});
