import type { SchemaModule } from './schemaModule';

export const STATISTICS_SCHEMA: SchemaModule = {
  sql: '',
  sourceTables: [],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
