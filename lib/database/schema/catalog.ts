import type { SchemaModule } from './schemaModule';

// Times are epoch milliseconds, dates are local days (YYYY-MM-DD), amounts are minor units, and
// rates are decimal strings.
export const CATALOG_SCHEMA: SchemaModule = {
  sql: `
    CREATE TABLE change_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      change_count INTEGER NOT NULL,
      first_unbacked_change_at INTEGER
    ) STRICT;
    INSERT INTO change_state (id, change_count) VALUES (1, 0);

    CREATE TABLE ledger_settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      sale_currency TEXT NOT NULL CHECK (length(sale_currency) = 3),
      purchase_currency TEXT NOT NULL CHECK (length(purchase_currency) = 3),
      currencies_confirmed INTEGER NOT NULL DEFAULT 0 CHECK (currencies_confirmed IN (0, 1)),
      shop_name TEXT,
      payment_instructions TEXT,
      payment_qr_photo_key TEXT,
      level_percentages TEXT NOT NULL DEFAULT '[null,null,null,null,null,null]'
        CHECK (json_array_length(level_percentages) = 6),
      last_order_number INTEGER NOT NULL DEFAULT 0
    ) STRICT;
    INSERT INTO ledger_settings (id, sale_currency, purchase_currency) VALUES (1, 'CNY', 'JPY');

    CREATE TABLE exchange_rates (
      purchase_currency TEXT NOT NULL,
      sale_currency TEXT NOT NULL CHECK (sale_currency <> purchase_currency),
      exchange_rate TEXT NOT NULL,
      rate_date TEXT NOT NULL,
      PRIMARY KEY (sale_currency, purchase_currency)
    ) STRICT;

    CREATE TABLE custom_statuses (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 12),
      position INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE products (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (name <> ''),
      search_name TEXT NOT NULL,
      sort_name TEXT NOT NULL,
      initials TEXT NOT NULL,
      initials_edited INTEGER NOT NULL CHECK (initials_edited IN (0, 1)),
      photo_key TEXT,
      purchase_price INTEGER CHECK (purchase_price >= 0),
      purchase_currency TEXT NOT NULL CHECK (length(purchase_currency) = 3),
      retail_price INTEGER CHECK (retail_price >= 0),
      agent_price_1 INTEGER CHECK (agent_price_1 >= 0),
      agent_price_2 INTEGER CHECK (agent_price_2 >= 0),
      agent_price_3 INTEGER CHECK (agent_price_3 >= 0),
      agent_price_4 INTEGER CHECK (agent_price_4 >= 0),
      agent_price_5 INTEGER CHECK (agent_price_5 >= 0),
      agent_price_6 INTEGER CHECK (agent_price_6 >= 0),
      stock_note TEXT,
      archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX products_by_name ON products (archived, sort_name, id, search_name, initials);
    CREATE INDEX products_by_search_name ON products (search_name, initials, id);

    CREATE TABLE contacts (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('customer', 'agent')),
      name TEXT NOT NULL CHECK (name <> ''),
      search_name TEXT NOT NULL,
      sort_name TEXT NOT NULL,
      initials TEXT NOT NULL,
      phone TEXT,
      address TEXT,
      agent_level INTEGER CHECK (agent_level BETWEEN 1 AND 6),
      note TEXT,
      archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      -- Sort keys, recomputed from the contact's orders by triggers.
      sort_balance INTEGER NOT NULL DEFAULT 0,
      last_order_date TEXT,
      last_order_number INTEGER,
      CHECK ((kind = 'agent') = (agent_level IS NOT NULL))
    ) STRICT;
    CREATE INDEX contacts_by_name
      ON contacts (archived, sort_name, id, kind, search_name, initials);
    CREATE INDEX contacts_by_search_name ON contacts (search_name, initials, id);
    CREATE INDEX contacts_by_balance ON contacts (archived, kind, sort_balance DESC, sort_name, id);
    CREATE INDEX contacts_by_activity
      ON contacts (archived, kind, last_order_date DESC, last_order_number DESC, id DESC);
  `,
  sourceTables: ['ledger_settings', 'exchange_rates', 'custom_statuses', 'products', 'contacts'],
  derivedTables: [],
  localTables: ['change_state'],
  rebuildSql: '',
};
