import type { SqlExecutor } from '../../lib/database/connection';
import type { Database } from '../../lib/database/database';
import { rebuildDerivedTables } from '../../lib/database/derivedTables';
import { DERIVED_TABLES, SOURCE_TABLES } from '../../lib/database/schema';

type TableRows = Record<string, string[]>;

async function readTables(executor: SqlExecutor, ignoredColumns: string[]): Promise<TableRows> {
  const tables: TableRows = {};
  for (const table of [...SOURCE_TABLES, ...DERIVED_TABLES]) {
    const rows = await executor.getAllAsync<object>(`SELECT * FROM ${table}`, []);
    tables[table] = rows
      .map((row) =>
        JSON.stringify(row, (key, value) => (ignoredColumns.includes(key) ? undefined : value)),
      )
      .sort();
  }
  return tables;
}

/** Returns every source and derived row in a comparable form. */
export function dumpLedger(database: Database, ignoredColumns: string[] = []): Promise<TableRows> {
  return database.read((executor) => readTables(executor, ignoredColumns));
}

/** Like `dumpLedger`, as it would be with the derived tables rebuilt. The ledger does not change. */
export function dumpRebuiltLedger(database: Database): Promise<TableRows> {
  return database.runExclusive(async (connection) => {
    await connection.execAsync('BEGIN');
    await rebuildDerivedTables(connection);
    const tables = await readTables(connection, []);
    await connection.execAsync('ROLLBACK');
    return tables;
  });
}
