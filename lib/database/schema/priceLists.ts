import type { SchemaModule } from './schemaModule';

export const PRICE_LISTS_SCHEMA: SchemaModule = {
  sql: `
    CREATE TABLE price_lists (
      code TEXT PRIMARY KEY CHECK (length(code) = 8),
      -- Only this account can republish or revoke the list.
      account_email TEXT NOT NULL,
      url TEXT NOT NULL,
      title TEXT,
      level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 6),
      currency TEXT,
      item_count INTEGER NOT NULL,
      -- The seller's selection, as a JSON array. It may name products that have been deleted.
      product_ids TEXT NOT NULL CHECK (json_type(product_ids) = 'array'),
      -- What agents see, as a JSON array. Null until a version published elsewhere is downloaded.
      items TEXT CHECK (json_type(items) = 'array'),
      published_at INTEGER NOT NULL,
      revoked INTEGER NOT NULL DEFAULT 0 CHECK (revoked IN (0, 1))
    ) STRICT;

    -- The last good copy of each list that was opened in the viewer.
    CREATE TABLE viewed_price_lists (
      code TEXT PRIMARY KEY,
      title TEXT,
      currency TEXT,
      item_count INTEGER NOT NULL,
      entity_tag TEXT,
      updated_at INTEGER NOT NULL,
      fetched_at INTEGER NOT NULL,
      items TEXT NOT NULL
    ) STRICT;
  `,
  sourceTables: ['price_lists'],
  derivedTables: [],
  localTables: ['viewed_price_lists'],
  rebuildSql: '',
};
