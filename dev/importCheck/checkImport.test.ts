import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseCheckArguments } from './arguments';
import { checkImport } from './checkImport';

const directory = mkdtempSync(join(tmpdir(), 'import-check-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkContent(kind, content, ...options) {
  const path = join(directory, 'input.csv');
  writeFileSync(path, content);
  return checkImport(parseCheckArguments([kind, path, '--currency', 'GBP', ...options]));
}

test('reports the orders, their total and the rejected rows', async () => {
  const content = [
    'InvoiceNo,StockCode,Description,Quantity,InvoiceDate,UnitPrice,CustomerID,Country',
    '100,A1,RED MUG,6,2011-01-05 08:26:00,2.55,12001.0,France',
    '101,A1,RED MUG,1,2011-01-05 09:00:00,2.55,,France',
    'C102,A1,RED MUG,-1,2011-01-05 09:30:00,2.55,12001.0,France',
  ].join('\n');
  expect(await checkContent('orders', content)).toMatchObject({
    orderCount: 1,
    saleTotal: 1530,
    rejectedRows: [{ message: 'Customer is empty' }, { message: 'Quantity “-1” is negative' }],
  });
});

test('a GB18030 file is refused with the cause until its encoding is given', async () => {
  const content = Buffer.from('c9ccc6b7c3fbb3c60abfdabaec', 'hex');
  await expect(checkContent('products', content)).rejects.toThrow('not valid UTF-8');
  expect(await checkContent('products', content, '--encoding', 'GBK')).toMatchObject({
    products: [{ name: '口红' }],
  });
});

test('an ambiguous date is refused with the option that settles it', async () => {
  const content = 'Date,Customer,Product,Qty,Price\n01/02/2026,Lin,Soap,1,5';
  await expect(checkContent('orders', content)).rejects.toThrow('--date-order dmy|mdy');
});
