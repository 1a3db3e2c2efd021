import type { SchemaModule } from './schemaModule';

// This state is in the ledger's database so that a restore changes both in one transaction.
export const BACKUP_SCHEMA: SchemaModule = {
  sql: `
    CREATE TABLE backup_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      base_json TEXT,
      pending_upload_json TEXT,
      stored_media_keys_json TEXT NOT NULL DEFAULT '[]'
    ) STRICT;
    INSERT INTO backup_state (id) VALUES (1);

    CREATE TABLE restore_copies (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      created_at INTEGER NOT NULL,
      base_json TEXT,
      record_counts_json TEXT NOT NULL,
      media_keys_json TEXT NOT NULL
    ) STRICT;
  `,
  sourceTables: [],
  derivedTables: [],
  localTables: ['backup_state', 'restore_copies'],
  rebuildSql: '',
};
