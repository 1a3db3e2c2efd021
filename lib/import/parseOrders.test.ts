import { ALL_SETTLED, previewFile } from '../../dev/testing/import';
import { createTestDatabase } from '../../dev/testing/ledger';
import { countOpenQuestions } from './previewImport';

const HEADER = 'Order no,Date,Customer,Product,Qty,Price';

async function parseInput(lines, options?) {
  return previewFile(await createTestDatabase(), 'orders', lines, options);
}

function listLineCounts({ records }) {
  return records.map(({ lines }) => lines.length);
}

function listReasons({ rejectedRows }) {
  return rejectedRows.map(({ rowNumber, reason }) => [rowNumber, reason]);
}

describe('grouping', () => {
  test('a title, empty rows, semicolons and decimal commas read like a clean file', async () => {
    const clean = await parseInput([HEADER, 'B1,2026-05-20,Zoë,Soap,3,12.50']);
    const untidy = await parseInput([
      '\uFEFFMay orders;;;;;',
      ';;;;;',
      'ORDER NO; date ;Customer;Product;Qty;Price',
      ';;;;;',
      ' B1 ;20.05.2026; Zoë;Soap ;3;¥12,50',
    ]);
    expect(untidy.records).toEqual([{ ...clean.records[0], rowNumber: 5 }]);
    expect(untidy.totals).toMatchObject([{ currency: 'CNY', sale: 3750 }]);
  });

  test('identical lines of one order are kept, also when they are apart', async () => {
    const line = '1,2026-03-14,Lin,Soap,1,5';
    expect(
      listLineCounts(await parseInput([HEADER, line, '2,2026-03-14,Lin,Soap,1,5', line])),
    ).toEqual([2, 1]);
  });

  test('a number that is reused on another day or by another customer starts another order', async () => {
    const preview = await parseInput([
      HEADER,
      '1,2026-03-14,Lin,Soap,1,5',
      '1,2026-03-15,Lin,Soap,1,5',
      '1,2026-03-15,Wang,Soap,1,5',
    ]);
    expect(listLineCounts(preview)).toEqual([1, 1, 1]);
  });

  test('rows under merged cells continue the order, with its currency and rate', async () => {
    const preview = await parseInput([
      `${HEADER},Cost,Currency,Rate`,
      '1,2026-03-14,Lin,Soap,1,90,1000,JPY,0.048',
      ',,,Oil,1,90,500,,',
    ]);
    expect(listLineCounts(preview)).toEqual([2]);
    expect(preview.totals).toMatchObject([{ cost: 7200 }]);
  });

  test('without a number column, each dated row is an order', async () => {
    const row = '2026-03-14,Lin,Soap,1,5';
    expect(
      listLineCounts(await parseInput(['日期,客户,商品,数量,单价', row, row, ',,Oil,1,5'])),
    ).toEqual([1, 2]);
  });

  test('a row of units does not spoil the order below it', async () => {
    expect(
      listLineCounts(await parseInput([HEADER, ',,,,pcs,¥', '1,2026-03-14,Lin,Soap,1,5'])),
    ).toEqual([1]);
  });

  test('a repeated header, a total and a footnote do not spoil the order above them', async () => {
    const preview = await parseInput([
      HEADER,
      '1,2026-03-14,Lin,Soap,1,5',
      HEADER,
      ',,,合计,1,',
      ',Checked by Wang,,,,',
    ]);
    expect(listLineCounts(preview)).toEqual([1]);
    expect(listReasons(preview)).toEqual([
      [4, 'captionRow'],
      [5, 'captionRow'],
    ]);
  });
});

describe('an order with a bad row', () => {
  const goodRow = '1,2026-03-14,Lin,Soap,1,5';

  test.each([
    ['1,2026-03-14,Lin,Oil,-1,5', 'negative'],
    ['1,2026-03-14,Lin,Oil,1.5,5', 'tooManyDecimals'],
    ['1,2026-03-14,Lin,Oil,10000,5', 'tooLarge'],
    ['1,2026-03-14,Lin,Oil,1,', 'empty'],
    ['1,2026-03-14,Lin,,1,5', 'empty'],
    ['1,2026-13-45,Lin,Oil,1,5', 'invalidDate'],
    ['1,2026-03-14,Yue, Lin,Oil,1,5', 'extraCells'],
  ])('is left out whole, whether %s comes first or last', async (badRow, reason) => {
    const otherOrder = '2,2026-03-14,Wang,Soap,1,7';
    const badLast = await parseInput([HEADER, goodRow, otherOrder, badRow]);
    const badFirst = await parseInput([HEADER, badRow, otherOrder, goodRow]);
    expect(listReasons(badLast)).toEqual([
      [2, 'orderRejected'],
      [4, reason],
    ]);
    expect(listReasons(badFirst)).toEqual([
      [2, reason],
      [4, 'orderRejected'],
    ]);
    expect([badLast.totals, badFirst.totals]).toMatchObject([[{ sale: 700 }], [{ sale: 700 }]]);
  });

  test('is not imported short when its first row has a bad date and its number is reused', async () => {
    const preview = await parseInput([
      HEADER,
      goodRow,
      '1,2026-03-155,Lin,Oil,1,5',
      '1,2026-03-15,Lin,Soap,1,5',
    ]);
    expect(preview.records).toEqual([]);
  });

  test('is not imported short when its first row has no number', async () => {
    expect((await parseInput([HEADER, ',2026-03-14,Lin,Oil,1,5', goodRow])).records).toEqual([]);
  });

  test('reports every row that has no customer', async () => {
    const row = '1,2026-03-14,,Soap,1,5';
    expect((await parseInput([HEADER, row, row])).rejectedRows).toMatchObject(
      Array(2).fill({ reason: 'empty', field: 'customer' }),
    );
  });

  test.each([
    ['Discount', '6', 'discountTooLarge'],
    ['Paid', 'maybe', 'invalidFlag'],
    ['Cost,Rate', '100,0.048', 'rateForSameCurrency'],
  ])('%s "%s" is rejected as %s', async (header, text, reason) => {
    expect(listReasons(await parseInput([`${HEADER},${header}`, `${goodRow},${text}`]))).toEqual([
      [2, reason],
    ]);
  });

  test('rows that disagree on payment are rejected', async () => {
    const preview = await parseInput([`${HEADER},Paid`, `${goodRow},yes`, `${goodRow},no`]);
    expect(listReasons(preview)).toEqual([
      [2, 'orderRejected'],
      [3, 'conflictingValue'],
    ]);
  });
});

describe('amounts', () => {
  test('a line total gives the unit price only if it divides evenly', async () => {
    const preview = await parseInput([
      'Date,Customer,Product,Qty,Amount',
      '2026-03-14,Lin,Soap,2件,9',
      '2026-03-14,Lin,Oil,3,10',
    ]);
    expect(preview.records).toMatchObject([{ lines: [{ quantity: 2, unitSale: 450 }] }]);
    expect(listReasons(preview)).toEqual([[3, 'indivisibleTotal']]);
  });

  test.each(['7,125', '7.125'])(
    'the rate %s is 7.125 in a file with decimal commas',
    async (rate) => {
      const { records } = await parseInput([
        'Date;Customer;Product;Qty;Price;Cost (USD);Rate',
        `2026-03-14;Lin;Soap;1;9,50;1;${rate}`,
      ]);
      expect(records[0].lines[0].exchangeRate).toBe('7.125');
    },
  );

  test('sale currencies are totalled separately', async () => {
    const { totals } = await parseInput([
      `${HEADER},Currency`,
      '1,2026-03-14,Lin,Soap,1,5,GBP',
      '2,2026-03-14,Lin,Soap,1,5,JPY',
    ]);
    expect(totals).toMatchObject([
      { currency: 'GBP', sale: 500 },
      { currency: 'JPY', sale: 5 },
    ]);
  });

  test('an empty cost is missing, and a zero cost is not', async () => {
    const preview = await parseInput([
      `${HEADER},Cost`,
      '1,2026-03-14,Lin,Soap,1,5,',
      '1,2026-03-14,Lin,Gift,1,5,0',
    ]);
    expect(preview.missingCostCount).toBe(1);
  });
});

describe('questions', () => {
  test('flags are asked for only where the file has no column', async () => {
    const { questions } = await parseInput([
      `${HEADER},Amount paid,Shipped`,
      '1,2026-03-14,Lin,Soap,1,5,2,是',
    ]);
    expect(questions.missingFlags).toEqual(['supplierPaid']);
  });

  test('an ambiguous date stays open until the order is chosen', async () => {
    const lines = [HEADER, '1,01/02/2026,Lin,Soap,1,5'];
    expect(countOpenQuestions(await parseInput(lines), ALL_SETTLED)).toBe(1);
    expect((await parseInput(lines, { dateOrder: 'mdy' })).records[0].orderDate).toBe('2026-01-02');
  });

  test('a missing rate stays open until it is given, and never replaces a stated one', async () => {
    const lines = [
      `${HEADER},Cost,Currency,Rate`,
      '1,2026-03-14,Lin,Soap,1,200,1000,JPY,',
      '1,2026-03-14,Lin,Oil,1,200,10,USD,7.2',
    ];
    expect(countOpenQuestions(await parseInput(lines), ALL_SETTLED)).toBe(1);
    const rates = { 'JPY/CNY': '0.048', 'USD/CNY': '9' };
    expect((await parseInput(lines, { rates })).totals).toMatchObject([{ cost: 12_000 }]);
  });

  test('shipping on several rows of one order stays open until the seller says how it counts', async () => {
    const lines = [
      `${HEADER},Shipping`,
      '1,2026-03-14,Lin,Soap,1,5,8',
      '1,2026-03-14,Lin,Oil,1,5,8',
    ];
    expect(countOpenQuestions(await parseInput(lines), ALL_SETTLED)).toBe(1);
    expect((await parseInput(lines, { repeatedCharges: 'once' })).records[0].shippingFee).toBe(800);
    expect((await parseInput(lines, { repeatedCharges: 'sum' })).records[0].shippingFee).toBe(1600);
  });
});
