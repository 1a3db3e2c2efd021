import { buildRollupRebuildSql, buildRollupSql, type OrderRollup } from './orderRollup';
import {
  buildProductRollupRebuildSql,
  buildProductRollupSql,
  type ProductRollup,
} from './productRollup';
import type { SchemaModule } from './schemaModule';

/** The `period` column holds this many leading characters of the order date. */
export const PERIOD_KEY_LENGTHS = { month: 'YYYY-MM'.length, year: 'YYYY'.length } as const;

type RollupUnit = keyof typeof PERIOD_KEY_LENGTHS;

function defineContactRollup(unit: RollupUnit): OrderRollup {
  return {
    table: `contact_${unit}_totals`,
    keys: {
      sale_currency: { type: 'TEXT', expression: '$.sale_currency' },
      period: { type: 'TEXT', expression: `substr($.order_date, 1, ${PERIOD_KEY_LENGTHS[unit]})` },
      contact_id: { type: 'TEXT', expression: '$.contact_id' },
    },
    sums: { item_count: '$.item_count', sale_total: '$.sale_total', cost_total: '$.cost_total' },
  };
}

function defineProductRollup(unit: RollupUnit): ProductRollup {
  return { table: `product_${unit}_totals`, periodLength: PERIOD_KEY_LENGTHS[unit] };
}

const ORDER_ROLLUPS: readonly OrderRollup[] = [
  defineContactRollup('month'),
  defineContactRollup('year'),
  {
    table: 'missing_cost_day_totals',
    keys: {
      sale_currency: { type: 'TEXT', expression: '$.sale_currency' },
      order_date: { type: 'TEXT', expression: '$.order_date' },
    },
    sums: { line_count: '$.missing_cost_count' },
    condition: '$.missing_cost_count > 0',
  },
];

const PRODUCT_MONTHS = defineProductRollup('month');
const PRODUCT_YEARS = defineProductRollup('year');

// A ranking of a month or a year reads one row per contact or product, whatever the order count.
// A day has no rollup: it would hold about as many rows as the order lines that it sums.
export const STATISTICS_SCHEMA: SchemaModule = {
  sql: [
    ...ORDER_ROLLUPS.map(buildRollupSql),
    ...[PRODUCT_MONTHS, PRODUCT_YEARS].map(buildProductRollupSql),
  ].join('\n'),
  sourceTables: [],
  derivedTables: [...ORDER_ROLLUPS, PRODUCT_MONTHS, PRODUCT_YEARS].map((rollup) => rollup.table),
  localTables: [],
  rebuildSql: [
    ...ORDER_ROLLUPS.map(buildRollupRebuildSql),
    buildProductRollupRebuildSql(PRODUCT_MONTHS, PRODUCT_YEARS),
  ].join('\n'),
};
