import { previewFile } from '../../dev/testing/import';
import { createTestDatabase } from '../../dev/testing/ledger';
import { writeXlsx } from '../spreadsheet/writeXlsx';

async function parseInput(kind, file, options?) {
  return previewFile(await createTestDatabase(), kind, file, options);
}

describe('products', () => {
  test('Chinese headers, grouped amounts and a currency per row', async () => {
    const { records } = await parseInput('products', [
      '商品名称,进价,币种,零售价,一级代理价',
      '护手霜,"1,650",日币,96,88.5',
      '羊毛围巾,59.99,usd,"1,080.00",',
    ]);
    expect(records).toMatchObject([
      {
        name: '护手霜',
        purchasePrice: 1650,
        purchaseCurrency: 'JPY',
        retailPrice: 9600,
        agentPrices: [8850, null, null, null, null, null],
      },
      {
        purchasePrice: 5999,
        purchaseCurrency: 'USD',
        retailPrice: 108_000,
        agentPrices: Array(6).fill(null),
      },
    ]);
  });

  test.each([
    ['Cost', '€12.50', 'EUR', 1250],
    ['Cost (USD)', '$12.50', 'USD', 1250],
    ['进价（元）', '12.5', 'CNY', 1250],
    ['Cost', '¥1200', 'JPY', 1200],
    ['Cost', '1200.00', 'JPY', 1200],
    ['Cost', '-', 'JPY', null],
  ])(
    '%s "%s" is in %s when yen is the default',
    async (header, text, purchaseCurrency, purchasePrice) => {
      const { records } = await parseInput('products', [`Name;${header}`, `Balm;${text}`], {
        purchaseCurrency: 'JPY',
      });
      expect(records).toMatchObject([{ purchaseCurrency, purchasePrice }]);
    },
  );

  test.each([
    ['Name,Price', ',5', 'empty'],
    ['Name,Price', 'Balm,$5', 'wrongCurrency'],
    ['Name,Price (USD)', 'Balm,5', 'wrongCurrency'],
    ['Name,Price', 'Balm,5.005', 'tooManyDecimals'],
    ['Name,Price', 'Balm,#N/A', 'formulaError'],
    ['Name,Price', 'Balm,1,380.00', 'extraCells'],
    ['Name,Cost,Currency', 'Balm,5,coins', 'unknownCurrency'],
    ['Name,Price', 'Cr\uFFFDme,5', 'garbledText'],
    ['Name,Price', `${'a'.repeat(201)},5`, 'tooLong'],
  ])('under %s, the row %s is rejected as %s', async (header, row, reason) => {
    const { records, rejectedRows } = await parseInput('products', [header, row]);
    expect(records).toEqual([]);
    expect(rejectedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });

  test('"Total" is a name in a row that holds more than figures', async () => {
    const { records } = await parseInput('products', [
      'Name,Cost,Currency',
      'Total,5,USD',
      '合计,5,',
    ]);
    expect(records.map(({ name }) => name)).toEqual(['Total']);
  });
});

describe('contacts', () => {
  test.each(['013800138000', '="013800138000"', "'013800138000"])(
    'the phone %s keeps its zero',
    async (phone) => {
      const { records } = await parseInput('contacts', ['Name,Phone', `Lin,${phone}`]);
      expect(records[0].phone).toBe('013800138000');
    },
  );

  test('a numeric phone cell is text, unless Excel has rounded it', async () => {
    const columns = ['Name', 'Phone'].map((header) => ({ header, width: 10 }));
    const rows = [
      ['Lin', 13_800_138_000],
      ['Wang', 9_400_111_206_206_400],
      ['Chen', '1.38E+10'],
    ];
    const { records, rejectedRows } = await parseInput(
      'contacts',
      await writeXlsx({ name: 'Data', columns, rows }),
    );
    expect(records).toMatchObject([{ phone: '13800138000' }]);
    expect(rejectedRows.map(({ reason }) => reason)).toEqual(['roundedNumber', 'roundedNumber']);
  });

  test.each(['3', 'Level 3', '三级代理', '3.0'])(
    'the level "%s" makes a level 3 agent',
    async (level) => {
      const { records } = await parseInput('contacts', ['姓名,等级', `林悦,${level}`]);
      expect(records).toMatchObject([{ kind: 'agent', agentLevel: 3 }]);
    },
  );

  test.each(['', '7'])('an agent with the level "%s" is rejected', async (level) => {
    const { rejectedRows } = await parseInput('contacts', [
      'Name,Type,Level',
      `Lin,Agent,${level}`,
    ]);
    expect(rejectedRows).toMatchObject([{ reason: 'invalidLevel' }]);
  });
});
