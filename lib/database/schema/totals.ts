import { buildRollupRebuildSql, buildRollupSql, type OrderRollup } from './orderRollup';
import type { SchemaModule } from './schemaModule';

export const LEDGER_TOTAL_CONSTRAINT = 'ledger_total_is_safe_integer';

const SALE_CURRENCY_KEY = { type: 'TEXT', expression: '$.sale_currency' } as const;

const ROLLUPS: readonly OrderRollup[] = [
  {
    // `gross_total` bounds every sum over one currency's orders. Keeping it below 2^53 means that
    // no total loses precision when it becomes a JavaScript number.
    table: 'currency_totals',
    keys: { sale_currency: SALE_CURRENCY_KEY },
    sums: { gross_total: '$.line_sale_total + $.shipping_fee + $.cost_total + $.paid_total' },
    constraint: `CONSTRAINT ${LEDGER_TOTAL_CONSTRAINT}
      CHECK (gross_total <= ${Number.MAX_SAFE_INTEGER})`,
  },
  {
    table: 'order_flag_totals',
    keys: {
      sale_currency: SALE_CURRENCY_KEY,
      paid: { type: 'INTEGER', expression: '$.paid' },
      supplier_paid: { type: 'INTEGER', expression: '$.supplier_paid' },
      shipped: { type: 'INTEGER', expression: '$.shipped' },
      status_id: { type: 'TEXT', expression: "ifnull($.status_id, '')" },
      boxed: { type: 'INTEGER', expression: '$.box_id IS NOT NULL' },
    },
    sums: { amount_due: '$.amount_due' },
  },
  {
    table: 'order_day_totals',
    keys: {
      order_date: { type: 'TEXT', expression: '$.order_date' },
      sale_currency: SALE_CURRENCY_KEY,
    },
    sums: { sale_total: '$.sale_total', cost_total: '$.cost_total', amount_due: '$.amount_due' },
  },
  {
    table: 'contact_totals',
    keys: {
      contact_id: { type: 'TEXT', expression: '$.contact_id' },
      sale_currency: SALE_CURRENCY_KEY,
    },
    sums: {
      sale_total: '$.sale_total',
      cost_total: '$.cost_total',
      paid_total: '$.paid_total',
      amount_due: '$.amount_due',
    },
  },
  {
    table: 'box_totals',
    keys: { box_id: { type: 'TEXT', expression: '$.box_id' } },
    sums: {
      supplier_paid_count: '$.supplier_paid',
      shipped_count: '$.shipped',
      item_count: '$.item_count',
      missing_cost_count: '$.missing_cost_count',
      goods_cost: '$.goods_cost',
      other_fees: '$.other_fees',
      sale_total: '$.sale_total',
      amount_due: '$.amount_due',
    },
    condition: '$.box_id IS NOT NULL',
  },
];

// With several sale currencies a contact sorts by the largest balance; none is added to another.
const SET_SORT_BALANCE = `UPDATE contacts SET sort_balance = ifnull(
  (SELECT max(sale_total - paid_total) FROM contact_totals WHERE contact_id = contacts.id), 0)`;

const SET_LAST_ORDER = `UPDATE contacts SET (last_order_date, last_order_number) = (
  SELECT order_date, number FROM orders INDEXED BY orders_by_contact
  WHERE contact_id = contacts.id AND deleted_at IS NULL
  ORDER BY order_date DESC, number DESC LIMIT 1)`;

const CONTACT_SORT_TRIGGERS = `
  CREATE TRIGGER contact_balance_after_insert AFTER INSERT ON contact_totals
    BEGIN ${SET_SORT_BALANCE} WHERE id = NEW.contact_id; END;
  CREATE TRIGGER contact_balance_after_delete AFTER DELETE ON contact_totals
    BEGIN ${SET_SORT_BALANCE} WHERE id = OLD.contact_id; END;
  CREATE TRIGGER contact_balance_after_update AFTER UPDATE ON contact_totals
    WHEN NEW.sale_total - NEW.paid_total <> OLD.sale_total - OLD.paid_total
    BEGIN ${SET_SORT_BALANCE} WHERE id = NEW.contact_id; END;
  CREATE TRIGGER contact_activity_after_insert AFTER INSERT ON orders
    BEGIN ${SET_LAST_ORDER} WHERE id = NEW.contact_id; END;
  CREATE TRIGGER contact_activity_after_delete AFTER DELETE ON orders
    BEGIN ${SET_LAST_ORDER} WHERE id = OLD.contact_id; END;
  CREATE TRIGGER contact_activity_after_update
    AFTER UPDATE OF contact_id, order_date, deleted_at ON orders
    BEGIN ${SET_LAST_ORDER} WHERE id IN (OLD.contact_id, NEW.contact_id); END;`;

export const TOTALS_SCHEMA: SchemaModule = {
  sql: [...ROLLUPS.map(buildRollupSql), CONTACT_SORT_TRIGGERS].join('\n'),
  sourceTables: [],
  derivedTables: ROLLUPS.map((rollup) => rollup.table),
  localTables: [],
  rebuildSql: [
    ...ROLLUPS.map(buildRollupRebuildSql),
    `${SET_SORT_BALANCE}; ${SET_LAST_ORDER};`,
  ].join('\n'),
};
