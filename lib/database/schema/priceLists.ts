import type { SchemaModule } from './schemaModule';

export const PRICE_LISTS_SCHEMA: SchemaModule = {
  sql: '',
  sourceTables: [],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
