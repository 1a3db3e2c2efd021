import type { SchemaModule } from './schemaModule';

export const TRACKING_SCHEMA: SchemaModule = {
  sql: `
    -- The last informative reply for each normalized tracking number.
    CREATE TABLE tracking_histories (
      tracking_number TEXT PRIMARY KEY,
      carrier TEXT NOT NULL,
      fetched_at INTEGER NOT NULL,
      -- A JSON array of events, newest first.
      events TEXT NOT NULL
    ) STRICT;
  `,
  sourceTables: [],
  derivedTables: [],
  localTables: ['tracking_histories'],
  rebuildSql: '',
};
