import { previewFile } from '../../dev/testing/import';
import { createTestDatabase } from '../../dev/testing/ledger';
import { buildWorkbook } from '../../dev/testing/workbook';

const HEADER = ['Order no', 'Date', 'Customer', 'Product', 'Qty', 'Price'];
const DATE = '2026-03-14';

async function parseInput(kind, rows) {
  const bytes = await buildWorkbook({ Cover: [['2026']], 'R&D "1"': rows });
  return previewFile(await createTestDatabase(), kind, bytes);
}

function mergeDown(value, rowSpan = 2) {
  return { value, rowSpan };
}

function parseTwoOrders(header, mergedValue) {
  return parseInput('orders', [
    [...HEADER, header],
    [1, DATE, 'Lin', 'Soap', 1, 5, mergeDown(mergedValue)],
    [2, DATE, 'Lin', 'Oil', 1, 5, null],
  ]);
}

describe('merged cells', () => {
  test('a flag applies to every order that it spans', async () => {
    const { records } = await parseTwoOrders('Paid', 'yes');
    expect(records.map(({ paid }) => paid)).toEqual([true, true]);
  });

  test('a date and a customer apply to every order that they span', async () => {
    const { records } = await parseInput('orders', [
      HEADER,
      [1, mergeDown(DATE), mergeDown('Lin'), 'Soap', 1, 5],
      [2, null, null, 'Oil', 1, 5],
    ]);
    expect(records).toMatchObject(Array(2).fill({ orderDate: DATE, customer: { name: 'Lin' } }));
  });

  test('without a number column, rows under one customer cell are one order', async () => {
    const { records } = await parseInput('orders', [
      HEADER.slice(1),
      [mergeDown(DATE, 3), mergeDown('Lin'), 'Soap', 1, 5],
      [null, null, 'Oil', 1, 5],
      [null, 'Wang', 'Oil', 1, 5],
    ]);
    expect(records.map(({ lines }) => lines.length)).toEqual([2, 1]);
  });

  test('a fee counts once', async () => {
    const { records } = await parseTwoOrders('Shipping', 8);
    expect(records.map(({ shippingFee }) => shippingFee)).toEqual([800, 0]);
  });

  test('an amount paid that spans several orders rejects them', async () => {
    const { rejectedRows } = await parseTwoOrders('Amount paid', 10);
    expect(rejectedRows).toMatchObject(Array(2).fill({ reason: 'mergedCell' }));
  });

  test('an amount paid that spans one order counts once', async () => {
    const { records } = await parseInput('orders', [
      [...HEADER, 'Amount paid'],
      [mergeDown(1), DATE, 'Lin', 'Soap', 1, 5, mergeDown(10)],
      [null, DATE, 'Lin', 'Oil', 1, 5, null],
    ]);
    expect(records).toMatchObject([{ amountPaid: 1000 }]);
  });

  test('a price that spans several lines rejects the order', async () => {
    const { rejectedRows } = await parseInput('orders', [
      HEADER,
      [1, DATE, 'Lin', 'Soap', 1, mergeDown(5)],
      [1, DATE, 'Lin', 'Oil', 1, null],
    ]);
    expect(rejectedRows.map(({ reason }) => reason)).toEqual(['orderRejected', 'mergedCell']);
  });

  test('a subtotal under a merged date is not a line', async () => {
    const { totals } = await parseInput('orders', [
      HEADER,
      [mergeDown(1), mergeDown(DATE), mergeDown('Lin'), 'Soap', 1, 5],
      [null, null, null, '小计', 1, 5],
    ]);
    expect(totals).toMatchObject([{ sale: 500 }]);
  });

  test('a currency applies to every product that it spans', async () => {
    const { records } = await parseInput('products', [
      ['Name', 'Cost', 'Currency'],
      ['Soap', 500, mergeDown('JPY')],
      ['Oil', 900, null],
    ]);
    expect(records.map(({ purchaseCurrency }) => purchaseCurrency)).toEqual(['JPY', 'JPY']);
  });

  test('a header of two rows is read as one', async () => {
    const { records } = await parseInput('products', [
      [mergeDown('商品名称'), { value: '价格', columnSpan: 2 }, null],
      [null, '进价', '零售价'],
      ['润唇膏', 40, 80],
    ]);
    expect(records).toMatchObject([{ purchasePrice: 4000, retailPrice: 8000 }]);
  });
});

describe('number formats', () => {
  test.each([
    ['00000000000', 2_012_345_678, '02012345678'],
    ['000\\-0000\\-0000', 9_012_345_678, '09012345678'],
    ['"0"#', 912_345_678, '0912345678'],
    ['#,##0.00', 912_345_678, '912345678'],
  ])('a phone in the format %s keeps the zeros that it shows', async (format, value, phone) => {
    const { records } = await parseInput('contacts', [
      ['Name', 'Phone'],
      ['Lin', { value, format }],
    ]);
    expect(records).toMatchObject([{ phone }]);
  });

  test.each([
    ['#,##0.00\\ [$€-407]', 'EUR', 120_000],
    ['[$USD]\\ #,##0.00', 'USD', 120_000],
    ['"£"#,##0.00', 'GBP', 120_000],
    ['[$¥-411]#,##0', 'JPY', 1200],
    ['"¥"#,##0.00', 'CNY', 120_000],
  ])('a cost in the format %s is in %s', async (format, purchaseCurrency, purchasePrice) => {
    const { records } = await parseInput('products', [
      ['Name', 'Cost'],
      ['Soap', { value: 1200, format }],
    ]);
    expect(records).toMatchObject([{ purchaseCurrency, purchasePrice }]);
  });

  test('a percentage is not read as an amount', async () => {
    const { rejectedRows } = await parseInput('orders', [
      [...HEADER, 'Discount'],
      [1, DATE, 'Lin', 'Soap', 1, 50, { value: 0.1, format: '0%' }],
    ]);
    expect(rejectedRows).toMatchObject([{ reason: 'invalid', text: '10%' }]);
  });
});
