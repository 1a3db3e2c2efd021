import { BACKUP_SCHEMA } from './backup';
import { CATALOG_SCHEMA } from './catalog';
import { IMPORTS_SCHEMA } from './imports';
import { ORDERS_SCHEMA } from './orders';
import { PRICE_LISTS_SCHEMA } from './priceLists';
import type { SchemaModule } from './schemaModule';
import { STATISTICS_SCHEMA } from './statistics';
import { TOTALS_SCHEMA } from './totals';
import { TRACKING_SCHEMA } from './tracking';

const MODULES: readonly SchemaModule[] = [
  CATALOG_SCHEMA,
  ORDERS_SCHEMA,
  TOTALS_SCHEMA,
  STATISTICS_SCHEMA,
  PRICE_LISTS_SCHEMA,
  TRACKING_SCHEMA,
  IMPORTS_SCHEMA,
  BACKUP_SCHEMA,
];

export const SCHEMA_SQL = MODULES.map((module) => module.sql).join('\n');
export const REBUILD_SQL = MODULES.map((module) => module.rebuildSql).join('\n');

/** The ledger itself, which a backup copies. Parents come before their children. */
export const SOURCE_TABLES = MODULES.flatMap((module) => module.sourceTables);
/** Recomputed from the source tables by `rebuildDerivedTables`. */
export const DERIVED_TABLES = MODULES.flatMap((module) => module.derivedTables);
/** Caches and device state, which stay on the phone. */
export const LOCAL_TABLES = MODULES.flatMap((module) => module.localTables);
