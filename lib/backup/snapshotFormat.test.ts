import fc from 'fast-check';

import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { addOrder, addProduct, createTestDatabase } from '../../dev/testing/ledger';
import { buildSnapshotText, stageSnapshotText } from '../../dev/testing/snapshots';
import { MIGRATIONS } from '../database/migrations';
import { DERIVED_TABLES, LOCAL_TABLES } from '../database/schema';
import { formatTrailerLine } from './snapshotFormat';

async function buildOrderSnapshot() {
  const database = await createTestDatabase();
  await addOrder(database, { paid: true });
  return buildSnapshotText(database);
}

/** Replaces the checksum, so that the checks behind it are reached. */
async function recomputeChecksum(text) {
  const lines = text.split('\n').slice(0, -1);
  let checksum = '';
  for (const line of lines) checksum = await nodeCrypto.sha256(checksum + line);
  return [...lines, formatTrailerLine(checksum)].join('\n');
}

describe('coverage', () => {
  async function readCopiedColumns(database) {
    const rows = await database.read((executor) =>
      executor.getAllAsync(
        `SELECT tables.name AS tableName, columns.name AS columnName, columns.type
         FROM sqlite_schema AS tables, pragma_table_xinfo(tables.name) AS columns
         WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'`,
        [],
      ),
    );
    return rows.filter(
      ({ tableName }) => ![...DERIVED_TABLES, ...LOCAL_TABLES].includes(tableName),
    );
  }

  test('a snapshot has every column of every table that is not declared derived or local', async () => {
    const database = await createTestDatabase();
    const { pages } = JSON.parse(await buildSnapshotText(database));
    const actual = pages.flatMap(({ table, columns }) =>
      columns.map((column) => `${table}.${column}`),
    );
    const expected = (await readCopiedColumns(database)).map(
      (row) => `${row.tableName}.${row.columnName}`,
    );
    expect(actual.sort()).toEqual(expected.sort());
  });

  test('every copied column has a type that JSON holds exactly', async () => {
    const columns = await readCopiedColumns(await createTestDatabase());
    expect(columns.filter(({ type }) => type !== 'TEXT' && type !== 'INTEGER')).toEqual([]);
  });

  test('every photo column has the suffix by which its files are backed up', async () => {
    const columns = await readCopiedColumns(await createTestDatabase());
    const photoColumns = columns.filter(({ columnName }) =>
      /photo|image|picture|media/.test(columnName),
    );
    expect(photoColumns.filter(({ columnName }) => !columnName.endsWith('photo_key'))).toEqual([]);
  });
});

test('the members that the server reads are at the top level', async () => {
  const database = await createTestDatabase();
  await addOrder(database, {
    lines: [{ product: await addProduct(database, { photoKey: 'a1.jpg' }) }],
  });
  expect(JSON.parse(await buildSnapshotText(database))).toMatchObject({
    formatVersion: MIGRATIONS.length,
    mediaKeys: ['a1.jpg'],
    recordCounts: { orders: 1, products: 1, contacts: 1, boxes: 0 },
  });
});

test('long rows are spread over shorter pages', async () => {
  const database = await createTestDatabase();
  for (let index = 0; index < 7; index += 1) await addProduct(database);
  await database.write((executor) =>
    executor.runAsync('UPDATE products SET stock_note = ?', ['货'.repeat(300_000)]),
  );
  const text = await buildSnapshotText(database);
  expect(Math.max(...text.split('\n').map((line) => line.length))).toBeLessThan(500_000);
  const staging = await stageSnapshotText(text);
  expect(
    await staging.getAllAsync('SELECT sum(length(stock_note)) AS length FROM products', []),
  ).toEqual([{ length: 2_100_000 }]);
});

test('a snapshot of an older version is upgraded by the migrations', async () => {
  const migrations = [
    ...MIGRATIONS,
    'DROP INDEX orders_by_date; ALTER TABLE contacts ADD nickname TEXT; UPDATE contacts SET nickname = upper(name);',
  ];
  const staging = await stageSnapshotText(await buildOrderSnapshot(), { migrations });
  expect(await staging.getAllAsync('SELECT nickname FROM contacts', [])).toEqual([
    { nickname: 'LIN YUE' },
  ]);
});

describe('damage', () => {
  test('a snapshot that is cut anywhere is refused', async () => {
    const text = await buildOrderSnapshot();
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length - 1), (length) =>
        expect(stageSnapshotText(text.slice(0, length))).rejects.toMatchObject({ code: 'damaged' }),
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  test('a snapshot with any one character changed is refused', async () => {
    const text = await buildOrderSnapshot();
    await fc.assert(
      fc.asyncProperty(
        fc.nat(text.length - 1),
        fc.constantFrom('7', 'x', '"', '\n', ']', '{'),
        async (index, character) => {
          fc.pre(text[index] !== character);
          await expect(
            stageSnapshotText(text.slice(0, index) + character + text.slice(index + 1)),
          ).rejects.toMatchObject({ name: 'SnapshotError' });
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });

  test.each([
    ['an order whose contact is missing', (text) => text.replace(/,\{"table":"contacts".*\n/, '')],
    ['no settings', (text) => text.replace(/\{"table":"ledger_settings".*\n,/, '')],
    [
      'totals that do not add up',
      (text) => text.replace(/("table":"orders".*?),10000,/, '$1,10001,'),
    ],
    [
      'SQL as a table name',
      (text) => text.replace('"table":"boxes"', '"table":"boxes; DROP TABLE orders"'),
    ],
    ['an unknown column', (text) => text.replace('"shop_name"', '"shop"')],
  ])('a snapshot with a valid checksum and %s is refused', async (_name, alterSnapshot) => {
    const text = await recomputeChecksum(alterSnapshot(await buildOrderSnapshot()));
    await expect(stageSnapshotText(text)).rejects.toMatchObject({ code: 'damaged' });
  });
});
