import type { SchemaModule } from './schemaModule';

export const IMPORTS_SCHEMA: SchemaModule = {
  sql: `
    CREATE TABLE imports (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('orders', 'products', 'contacts')),
      file_name TEXT NOT NULL,
      created_at INTEGER NOT NULL
    ) STRICT;

    -- record_id has no foreign key: it refers to the table that kind names, and outlives a deleted
    -- product or contact so that reverting the deletion restores the link.
    CREATE TABLE imported_records (
      record_id TEXT PRIMARY KEY,
      import_id TEXT NOT NULL REFERENCES imports (id),
      kind TEXT NOT NULL CHECK (kind IN ('orders', 'products', 'contacts')),
      -- The record's identity in the file, which still matches after the record is edited.
      source_key TEXT NOT NULL,
      source_number TEXT
    ) STRICT;
    CREATE INDEX imported_records_by_import ON imported_records (import_id, kind);
    CREATE INDEX imported_records_by_source ON imported_records (kind, source_key);
  `,
  sourceTables: ['imports', 'imported_records'],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
