import { previewFile } from '../../dev/testing/import';
import { createTestDatabase } from '../../dev/testing/ledger';

const HEADER = 'Order no,Date,Customer,Product,Qty,Price';
const ROW = '1,2026-03-14,Lin,Soap,2,5';

async function parseInput(kind, lines) {
  return previewFile(await createTestDatabase(), kind, lines);
}

function listNames({ records }) {
  return records.map(({ name }) => name);
}

function listReasons({ rejectedRows }) {
  return rejectedRows.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

describe('captions in an order file', () => {
  test.each(['合计', '3月合计', 'Total', 'March total'])(
    '"%s" in the product column is not a line of the last order',
    async (label) => {
      const preview = await parseInput('orders', [HEADER, ROW, `,,,${label},2,5`]);
      expect(preview.totals).toMatchObject([{ sale: 1000 }]);
    },
  );

  test('a product whose name starts with "Total" is a line', async () => {
    const preview = await parseInput('orders', [HEADER, ROW, ',,,Total Effects cream,1,5']);
    expect(preview.totals).toMatchObject([{ sale: 1500 }]);
  });

  test.each([',,Wang,,,', 'Page 2,,,,,'])(
    'a line under "%s" may or may not belong to the order above, so both are left out',
    async (heading) => {
      expect(
        listReasons(await parseInput('orders', [HEADER, ROW, heading, ',,,Oil,1,70'])),
      ).toEqual([
        [2, 'orderRejected'],
        [3, 'captionRow'],
        [4, 'empty'],
      ]);
    },
  );

  test('a heading between complete orders spoils neither', async () => {
    const preview = await parseInput('orders', [
      HEADER,
      ROW,
      'April,,,,,',
      '2,2026-04-01,Lin,Oil,1,7',
    ]);
    expect(preview.records).toHaveLength(2);
  });
});

describe('captions in a product or contact file', () => {
  test.each([
    '注：以上价格不含运费,',
    '* Prices include VAT,',
    'Source: supplier list,',
    'Prices are valid until the end of March.,',
    '共 2 条,',
    '-----,',
    '小计,10',
    'Total (2 items),10',
  ])('the row "%s" is not a product', async (caption) => {
    const preview = await parseInput('products', ['Name,Price', 'Soap,5', caption, 'Oil,5']);
    expect(listNames(preview)).toEqual(['Soap', 'Oil']);
    expect(listReasons(preview)).toEqual([[3, 'captionRow']]);
  });

  test('text that an empty row separates from the end of the table is not a contact', async () => {
    const lines = ['Name,Phone', 'Lin,138', 'Wang,139', ',', 'Checked by Chen,'];
    expect(listNames(await parseInput('contacts', lines))).toEqual(['Lin', 'Wang']);
  });

  test('empty rows in a list of names drop no name', async () => {
    expect(listNames(await parseInput('contacts', ['Name', 'Lin', '', 'Wang']))).toEqual([
      'Lin',
      'Wang',
    ]);
  });

  test('any other row with only a name is imported and pointed out', async () => {
    const preview = await parseInput('products', ['Name,Price', 'Skin care,', 'Soap,5']);
    expect(preview).toMatchObject({ records: { length: 2 }, nameOnlyRowNumbers: [2] });
  });
});

describe('a second header', () => {
  test.each([
    ['swaps columns', 'Order no,Date,Customer,Product,Price,Qty'],
    ['adds a column', `${HEADER},Shipping`],
    ['changes a currency', `${HEADER} (JPY)`],
  ])('that %s rejects the rows under it', async (_name, header) => {
    const preview = await parseInput('orders', [HEADER, ROW, header, '2,2026-04-01,Lin,Oil,70,1']);
    expect(preview.records).toMatchObject([{ sourceNumber: '1' }]);
    expect(listReasons(preview)).toEqual([[4, 'otherColumns']]);
  });

  test('is not a customer whose name and type are both 客户', async () => {
    const preview = await parseInput('contacts', ['姓名,类型', '客户,客户', '林悦,客户']);
    expect(listNames(preview)).toEqual(['客户', '林悦']);
  });

  test('that translates the first is skipped', async () => {
    const preview = await parseInput('contacts', ['Name,Phone', '姓名,电话', 'Lin,138']);
    expect(preview).toMatchObject({ records: [{ name: 'Lin' }], rejectedRows: [] });
  });
});

describe('a line total beside a unit price', () => {
  test('rejects the order if the two disagree', async () => {
    expect(listReasons(await parseInput('orders', [`${HEADER},金额`, `${ROW},9`]))).toEqual([
      [2, 'totalMismatch'],
    ]);
  });

  test.each([
    ["the row's shipping", [`${ROW},8,18`, '1,2026-03-14,Lin,Oil,1,7,,7']],
    ['the whole order', [`${ROW},8,25`, '1,2026-03-14,Lin,Oil,1,7,,']],
  ])('may include %s', async (_name, rows) => {
    const preview = await parseInput('orders', [`${HEADER},Shipping,Amount`, ...rows]);
    expect(preview.totals).toMatchObject([{ sale: 2500 }]);
  });

  test('gives the price of a row that has none', async () => {
    const preview = await parseInput('orders', [`${HEADER},Amount`, '1,2026-03-14,Lin,Soap,2,,9']);
    expect(preview.totals).toMatchObject([{ sale: 900 }]);
  });
});

describe('shorthand', () => {
  test.each(['同上', '〃'])('the customer "%s" is the one above', async (mark) => {
    const { records } = await parseInput('orders', [HEADER, ROW, `2,2026-03-15,${mark},Oil,1,5`]);
    expect(records.map(({ customer }) => customer.name)).toEqual(['Lin', 'Lin']);
  });

  test.each(['-', '无'])('"%s" is not a tracking number', async (mark) => {
    const { records } = await parseInput('orders', [`${HEADER},快递单号`, `${ROW},${mark}`]);
    expect(records).toMatchObject([{ trackingNumber: null }]);
  });

  test('包邮 is no shipping charge', async () => {
    const { records } = await parseInput('orders', [`${HEADER},运费`, `${ROW},包邮`]);
    expect(records).toMatchObject([{ shippingFee: 0 }]);
  });
});

test('a rate per 100 units is not read as a rate per unit', async () => {
  const { questions } = await parseInput('orders', [
    `${HEADER},进价(日元),汇率(100日元)`,
    `${ROW},100,4.8`,
  ]);
  expect(questions.missingRates).toHaveLength(1);
});

test('a currency column with no cost beside it describes the selling price', async () => {
  const preview = await parseInput('products', ['Name,Price,Currency', 'Soap,5,USD', 'Oil,5,¥']);
  expect(listReasons(preview)).toEqual([[2, 'wrongCurrency']]);
});

test('a total cost is not read as a unit cost', async () => {
  const preview = await parseInput('orders', [`${HEADER},Cost (total)`, `${ROW},6`]);
  expect(preview.missingCostCount).toBe(1);
});
