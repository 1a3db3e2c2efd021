import type { SqlExecutor } from '../database/connection';
import { applyMigrations, MIGRATIONS } from '../database/migrations';
import { getFirstRow } from '../database/statements';
import { runTransaction } from '../database/transaction';
import type { SnapshotReader } from './readSnapshot';
import { SnapshotError } from './snapshotError';
import type { SnapshotPage } from './snapshotFormat';
import { readTableColumns, type TableColumns } from './tableColumns';

/** SQLite's messages for a refused value, as opposed to a failure of the storage. */
const REFUSED_VALUE_PATTERN = /constraint failed|cannot store|datatype mismatch|malformed JSON/i;

export interface StagingOptions {
  /** Receives the completed fraction after each page. A rejection aborts the staging. */
  onProgress?: (fraction: number) => Promise<void>;
  migrations?: readonly string[];
}

/**
 * Loads a snapshot into the empty database `staging` and upgrades it to the current schema, which
 * checks every constraint. Only the source tables of the result are valid.
 */
export async function stageSnapshot(
  staging: SqlExecutor,
  snapshot: SnapshotReader,
  { onProgress, migrations = MIGRATIONS }: StagingOptions = {},
): Promise<void> {
  const { formatVersion } = snapshot.header;
  // The staging database is discarded after any failure, so it needs no durability.
  await staging.execAsync(
    'PRAGMA foreign_keys = OFF; PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF;',
  );
  await applyMigrations(staging, migrations.slice(0, formatVersion));

  const schemaObjects = await staging.getAllAsync<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_schema WHERE type = 'trigger' OR sql LIKE 'CREATE INDEX%'",
    [],
  );
  await runTransaction(staging, async () => {
    await staging.execAsync(
      schemaObjects.map(({ type, name }) => `DROP ${type} ${name};`).join(''),
    );
    await insertPages(staging, snapshot, onProgress);
  });
  if (formatVersion < migrations.length) {
    // A migration may refer to the indexes and triggers of the version before it.
    await staging.execAsync(schemaObjects.map(({ sql }) => `${sql};`).join('\n'));
    await applyMigrations(staging, migrations);
  }
  await assertComplete(staging);
}

async function insertPages(
  staging: SqlExecutor,
  snapshot: SnapshotReader,
  onProgress: StagingOptions['onProgress'],
): Promise<void> {
  const tables = await readTableColumns(staging);
  // A new schema holds default settings, which must not stand in for missing ones.
  await staging.execAsync('DELETE FROM ledger_settings');
  for (let page = await snapshot.readPage(); page; page = await snapshot.readPage()) {
    await insertPage(staging, page, tables);
    await onProgress?.(snapshot.getReadFraction());
  }
}

async function insertPage(
  staging: SqlExecutor,
  { table, columns, rowsJson }: SnapshotPage,
  tables: TableColumns[],
): Promise<void> {
  // These names become part of a statement, so each must be one that the schema has.
  const knownColumns = tables.find((candidate) => candidate.table === table)?.columns ?? [];
  if (columns.length === 0 || !columns.every((column) => knownColumns.includes(column))) {
    throw new SnapshotError('damaged', `table "${table}" or one of its columns is unknown`);
  }
  const values = columns.map((_, index) => `fields ->> ${index}`);
  try {
    // Without the materialized binary form, SQLite would parse each row once per column.
    await staging.runAsync(
      `WITH page (fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
       INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM page`,
      [rowsJson],
    );
  } catch (cause) {
    if (!REFUSED_VALUE_PATTERN.test(String(cause))) throw cause;
    throw new SnapshotError('damaged', `table "${table}" refuses a row`, cause);
  }
}

async function assertComplete(staging: SqlExecutor): Promise<void> {
  if (!(await getFirstRow(staging, 'SELECT id FROM ledger_settings'))) {
    throw new SnapshotError('damaged', 'ledger_settings has no row');
  }
  const violation = await getFirstRow<{ table: string }>(
    staging,
    'SELECT "table" FROM pragma_foreign_key_check LIMIT 1',
  );
  if (violation) {
    throw new SnapshotError('damaged', `a row of "${violation.table}" refers to a missing row`);
  }
}
