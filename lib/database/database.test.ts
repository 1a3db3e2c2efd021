import { addOrder, createTestDatabase } from '../../dev/testing/ledger';
import { dumpLedger, dumpRebuiltLedger } from '../../dev/testing/ledgerState';
import { openSqliteConnection } from '../../dev/testing/sqlite';
import { MAX_AMOUNT } from '../money/amount';
import { insertStatus, listStatuses } from '../statuses/statuses';
import { markChangesBackedUp, readChangeState } from './changeState';
import { openDatabase } from './database';
import { runWithoutTriggers } from './derivedTables';
import { createId } from './id';
import { applyMigrations, MIGRATIONS } from './migrations';
import { DERIVED_TABLES, LOCAL_TABLES, SOURCE_TABLES } from './schema';

test('a failed write does not take a concurrent write with it', async () => {
  const database = await createTestDatabase();
  const results = await Promise.allSettled([
    database.write(async (executor) => {
      await insertStatus(executor, 'Lost');
      throw new Error('injected');
    }),
    database.write((executor) => insertStatus(executor, 'Kept')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await listStatuses(database)).toMatchObject([{ label: 'Kept' }]);
});

test('a full disk is reported as such and the database stays usable', async () => {
  const database = await createTestDatabase();
  await database.runExclusive((connection) => connection.execAsync('PRAGMA max_page_count = 1'));
  const write = database.write((executor) =>
    executor.runAsync('UPDATE ledger_settings SET shop_name = ?', ['x'.repeat(100_000)]),
  );
  await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await listStatuses(database)).toEqual([]);
});

test('foreign keys are enforced', async () => {
  const database = await createTestDatabase();
  await addOrder(database);
  await expect(
    database.write((executor) => executor.execAsync('DELETE FROM contacts')),
  ).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

test('a write that would take a total past 2^53 is refused', async () => {
  const database = await createTestDatabase();
  await addOrder(database);
  await database.write((executor) =>
    executor.runAsync('UPDATE currency_totals SET gross_total = ?', [
      Number.MAX_SAFE_INTEGER - 1000,
    ]),
  );
  await expect(addOrder(database, { lines: [{ unitSale: MAX_AMOUNT }] })).rejects.toMatchObject({
    code: 'ledgerTotalTooLarge',
  });
});

test('ids sort in the order of creation', () => {
  const ids = Array.from({ length: 5000 }, createId);
  expect(Array.from(new Set(ids)).sort()).toEqual(ids);
});

describe('change state', () => {
  test('only ledger writes count as changes', async () => {
    const database = await createTestDatabase();
    await database.write(async () => undefined, { countsAsChange: false });
    await database.write((executor) => insertStatus(executor, 'Rush'));
    expect(await database.read(readChangeState)).toEqual({
      changeCount: 1,
      firstUnbackedChangeAt: expect.any(Number),
    });
  });

  test.each([
    [1, null],
    [0, 500],
  ])(
    'after 1 write, a backup of change %d leaves firstUnbackedChangeAt %s',
    async (changeCount, expected) => {
      const database = await createTestDatabase();
      await database.write((executor) => insertStatus(executor, 'Rush'));
      await database.write((executor) => markChangesBackedUp(executor, changeCount, 500), {
        countsAsChange: false,
      });
      expect((await database.read(readChangeState)).firstUnbackedChangeAt).toBe(expected);
    },
  );
});

describe('migrations', () => {
  test('opening a ledger again keeps its rows', async () => {
    const connection = openSqliteConnection();
    await (await openDatabase(connection)).write((executor) => insertStatus(executor, 'Rush'));
    expect(await listStatuses(await openDatabase(connection))).toHaveLength(1);
  });

  test('a newer schema is refused', async () => {
    const connection = openSqliteConnection();
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'schemaTooNew' });
  });

  test('a failed migration leaves the previous version whole', async () => {
    const connection = openSqliteConnection();
    const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); NOT SQL'];
    await expect(applyMigrations(connection, migrations)).rejects.toBeDefined();
    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
      { name: 'first' },
    ]);
    expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
  });

  test('every table is classified as source, derived or local', async () => {
    const database = await createTestDatabase();
    const tables = await database.read((executor) =>
      executor.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
        [],
      ),
    );
    expect(tables.map(({ name }) => name).sort()).toEqual(
      [...SOURCE_TABLES, ...DERIVED_TABLES, ...LOCAL_TABLES].sort(),
    );
  });
});

test('triggers work again after a bulk change', async () => {
  const database = await createTestDatabase();
  await addOrder(database);
  await database.write((executor) =>
    runWithoutTriggers(executor, () => executor.execAsync('UPDATE orders SET shipped = 1')),
  );
  await addOrder(database);
  expect(await dumpLedger(database)).toEqual(await dumpRebuiltLedger(database));
});
