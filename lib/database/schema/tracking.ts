import type { SchemaModule } from './schemaModule';

export const TRACKING_SCHEMA: SchemaModule = {
  sql: '',
  sourceTables: [],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
