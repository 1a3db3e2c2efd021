import type { SchemaModule } from './schemaModule';

/** The indexed form of a tracking number. A query must repeat it exactly to use the indexes. */
export const TRACKING_KEY = "upper(replace(tracking_number, ' ', ''))";
export const TRACKING_SUFFIX_LENGTH = 4;
export const TRACKING_SUFFIX = `substr(${TRACKING_KEY}, -${TRACKING_SUFFIX_LENGTH})`;

// `orders.number` is the rowid, so every index that ends in order_date is also sorted by number.
export const ORDERS_SCHEMA: SchemaModule = {
  sql: `
    CREATE TABLE boxes (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (name <> ''),
      sale_currency TEXT NOT NULL CHECK (length(sale_currency) = 3),
      shipping_fee INTEGER NOT NULL CHECK (shipping_fee >= 0),
      fee_currency TEXT NOT NULL CHECK (length(fee_currency) = 3),
      fee_exchange_rate TEXT CHECK (fee_exchange_rate IS NOT NULL OR shipping_fee = 0),
      converted_fee INTEGER NOT NULL CHECK (converted_fee >= 0),
      tracking_number TEXT,
      carrier_code TEXT,
      recipient_phone TEXT,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    ) STRICT;
    CREATE INDEX boxes_by_creation ON boxes (created_at, id);
    CREATE INDEX boxes_by_tracking_key ON boxes (${TRACKING_KEY});
    CREATE INDEX boxes_by_tracking_suffix ON boxes (${TRACKING_SUFFIX});

    CREATE TABLE orders (
      number INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      contact_id TEXT NOT NULL REFERENCES contacts (id),
      order_date TEXT NOT NULL CHECK (length(order_date) = 10),
      sale_currency TEXT NOT NULL CHECK (length(sale_currency) = 3),
      shipping_fee INTEGER NOT NULL CHECK (shipping_fee >= 0),
      other_fees INTEGER NOT NULL CHECK (other_fees >= 0),
      discount INTEGER NOT NULL CHECK (discount >= 0),
      supplier_paid INTEGER NOT NULL CHECK (supplier_paid IN (0, 1)),
      shipped INTEGER NOT NULL CHECK (shipped IN (0, 1)),
      status_id TEXT REFERENCES custom_statuses (id),
      box_id TEXT REFERENCES boxes (id),
      tracking_number TEXT,
      carrier_code TEXT,
      recipient_name TEXT,
      recipient_phone TEXT,
      recipient_address TEXT,
      note TEXT,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      deleted_at INTEGER CHECK (deleted_at IS NULL OR box_id IS NULL),
      -- Stored totals, in sale_currency. The checks reject a write that leaves them inconsistent.
      item_count INTEGER NOT NULL CHECK (item_count > 0),
      missing_cost_count INTEGER NOT NULL CHECK (missing_cost_count >= 0),
      line_sale_total INTEGER NOT NULL CHECK (line_sale_total >= 0),
      goods_cost INTEGER NOT NULL CHECK (goods_cost >= 0),
      box_share INTEGER NOT NULL CHECK (box_share >= 0),
      sale_total INTEGER NOT NULL
        CHECK (sale_total >= 0 AND sale_total = line_sale_total + shipping_fee - discount),
      cost_total INTEGER NOT NULL CHECK (cost_total = goods_cost + other_fees + box_share),
      payment_count INTEGER NOT NULL CHECK (payment_count >= 0),
      paid_total INTEGER NOT NULL CHECK (paid_total >= 0),
      amount_due INTEGER NOT NULL CHECK (amount_due = max(sale_total - paid_total, 0)),
      paid INTEGER NOT NULL CHECK (paid = (payment_count > 0 AND amount_due = 0))
    ) STRICT;
    CREATE INDEX orders_by_date ON orders (order_date) WHERE deleted_at IS NULL;
    CREATE INDEX orders_by_flags ON orders (sale_currency, paid, supplier_paid, shipped, order_date)
      WHERE deleted_at IS NULL;
    CREATE INDEX orders_by_status
      ON orders (status_id, sale_currency, paid, supplier_paid, shipped, order_date)
      WHERE status_id IS NOT NULL;
    CREATE INDEX orders_by_contact ON orders (contact_id, order_date);
    CREATE INDEX orders_by_box ON orders (box_id, order_date);
    CREATE INDEX orders_with_missing_cost ON orders (order_date) WHERE missing_cost_count > 0;
    CREATE INDEX orders_with_amount_due ON orders (contact_id, order_date) WHERE amount_due > 0;
    CREATE INDEX orders_by_deletion ON orders (deleted_at) WHERE deleted_at IS NOT NULL;
    CREATE INDEX orders_by_tracking_key ON orders (${TRACKING_KEY})
      WHERE tracking_number IS NOT NULL;
    CREATE INDEX orders_by_tracking_suffix ON orders (${TRACKING_SUFFIX})
      WHERE tracking_number IS NOT NULL;

    -- Lines are never updated. An edit deletes them, updates the order, then inserts new lines.
    CREATE TABLE order_lines (
      order_id TEXT NOT NULL REFERENCES orders (id),
      position INTEGER NOT NULL,
      product_id TEXT NOT NULL REFERENCES products (id),
      name TEXT NOT NULL,
      variant TEXT NOT NULL,
      quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 9999),
      price_level INTEGER NOT NULL CHECK (price_level BETWEEN 0 AND 6),
      retail_fallback INTEGER NOT NULL CHECK (retail_fallback IN (0, 1)),
      unit_sale INTEGER NOT NULL CHECK (unit_sale >= 0),
      unit_cost INTEGER CHECK (unit_cost >= 0),
      purchase_currency TEXT NOT NULL CHECK (length(purchase_currency) = 3),
      exchange_rate TEXT CHECK (exchange_rate IS NOT NULL OR ifnull(unit_cost, 0) = 0),
      -- In the order's sale currency. line_cost is null when the cost is missing.
      line_sale INTEGER NOT NULL CHECK (line_sale = unit_sale * quantity),
      line_cost INTEGER CHECK ((line_cost IS NULL) = (unit_cost IS NULL)),
      -- Copied from the order, so that one index lists a product's orders newest first.
      order_date TEXT NOT NULL,
      order_number INTEGER NOT NULL,
      PRIMARY KEY (order_id, position)
    ) STRICT;
    CREATE INDEX order_lines_by_product ON order_lines (product_id, order_date, order_number);
    CREATE INDEX order_lines_with_missing_cost ON order_lines (product_id, order_number)
      WHERE line_cost IS NULL;

    CREATE TABLE payments (
      id TEXT PRIMARY KEY,
      order_id TEXT NOT NULL REFERENCES orders (id),
      kind TEXT NOT NULL,
      amount INTEGER NOT NULL,
      discount_increase INTEGER NOT NULL CHECK (discount_increase >= 0),
      payment_date TEXT NOT NULL CHECK (length(payment_date) = 10),
      note TEXT,
      created_at INTEGER NOT NULL,
      -- The id of a transfer's other row, which is on another order and has the opposite amount.
      counterpart_id TEXT CHECK ((counterpart_id IS NOT NULL) = (kind = 'transfer')),
      CHECK (
        (kind = 'payment' AND amount > 0) OR (kind = 'settlement' AND amount >= 0)
        OR (kind = 'refund' AND amount < 0) OR (kind = 'transfer' AND amount <> 0)
      )
    ) STRICT;
    CREATE INDEX payments_by_order ON payments (order_id);

    CREATE TABLE box_purchases (
      box_id TEXT NOT NULL REFERENCES boxes (id) ON DELETE CASCADE,
      product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
      variant TEXT NOT NULL,
      bought_quantity INTEGER NOT NULL CHECK (bought_quantity >= 0),
      PRIMARY KEY (box_id, product_id, variant)
    ) STRICT;
    CREATE INDEX box_purchases_by_product ON box_purchases (product_id);
  `,
  sourceTables: ['boxes', 'orders', 'order_lines', 'payments', 'box_purchases'],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
