import type { SqlExecutor } from '../database/connection';
import { SOURCE_TABLES } from '../database/schema';

export interface TableColumns {
  table: string;
  columns: string[];
}

/** Reads the columns from SQLite itself, so that a new one cannot be left out of a snapshot. */
export async function readTableColumns(executor: SqlExecutor): Promise<TableColumns[]> {
  const rows = await executor.getAllAsync<{ tableName: string; columnsJson: string }>(
    `SELECT tables.name AS tableName,
       (SELECT json_group_array(name) FROM pragma_table_info(tables.name, 'main')) AS columnsJson
     FROM main.sqlite_schema AS tables WHERE type = 'table' AND tables.name NOT LIKE 'sqlite%'`,
    [],
  );
  return rows.map((row) => ({
    table: row.tableName,
    columns: JSON.parse(row.columnsJson) as string[],
  }));
}

/** Returns the source tables, parents before children. */
export async function readSourceTables(executor: SqlExecutor): Promise<TableColumns[]> {
  const tables = await readTableColumns(executor);
  return SOURCE_TABLES.flatMap((name) => tables.filter(({ table }) => table === name));
}
