import type { SqlExecutor, SqlValue } from './connection';

export type SqlRow = Record<string, SqlValue>;

/** Part of a statement, with the values of its `?` placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Use as `id IN ${JSON_LIST}` and bind `JSON.stringify(ids)`: one parameter for any list length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// SQLite allows 32,766; smaller statements are quicker to prepare and to pass over the bridge.
const MAX_PARAMETERS_PER_STATEMENT = 8000;

export function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map((fragment) => fragment.sql).join(separator),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

export async function getFirstRow<Row>(
  executor: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row | null> {
  const [row] = await executor.getAllAsync<Row>(source, parameters);
  return row ?? null;
}

/** For statements that always return a row, such as aggregates. */
export async function getRequiredRow<Row>(
  executor: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const row = await getFirstRow<Row>(executor, source, parameters);
  if (row === null) throw new Error(`statement returned no row: ${source}`);
  return row;
}

/** Inserts rows in batches. The keys of the first row name the columns. */
export function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly SqlRow[],
): Promise<void> {
  return runBatches(
    executor,
    rows,
    (columns, values) => `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${values}`,
  );
}

/** Updates rows by their `id` key in batches. The other keys of the first row name the columns. */
export function updateRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly (SqlRow & { id: string })[],
): Promise<void> {
  return runBatches(executor, rows, (columns, values) => {
    const assignments = columns
      .filter((column) => column !== 'id')
      .map((column) => `${column} = source.${column}`);
    return `WITH source (${columns.join(', ')}) AS (VALUES ${values})
      UPDATE ${table} SET ${assignments.join(', ')} FROM source WHERE ${table}.id = source.id`;
  });
}

async function runBatches(
  executor: SqlExecutor,
  rows: readonly SqlRow[],
  buildStatement: (columns: string[], values: string) => string,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const tuple = `(${columns.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_PARAMETERS_PER_STATEMENT / columns.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    await executor.runAsync(buildStatement(columns, batch.map(() => tuple).join(',')), parameters);
  }
}

/** Groups rows in their original order. Hermes has no `Map.groupBy`. */
export function groupRows<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** `source` follows FROM. The ids cross the bridge as one JSON text, which is faster than rows. */
export async function readIds(
  executor: SqlExecutor,
  source: SqlFragment,
  sortTerms: string | null,
): Promise<string[]> {
  const orderClause = sortTerms === null ? '' : `ORDER BY ${sortTerms}`;
  const { ids } = await getRequiredRow<{ ids: string }>(
    executor,
    `SELECT json_group_array(id ${orderClause}) AS ids FROM ${source.sql}`,
    source.parameters,
  );
  return JSON.parse(ids) as string[];
}
