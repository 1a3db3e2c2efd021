import type { SchemaModule } from './schemaModule';

export const IMPORTS_SCHEMA: SchemaModule = {
  sql: '',
  sourceTables: [],
  derivedTables: [],
  localTables: [],
  rebuildSql: '',
};
