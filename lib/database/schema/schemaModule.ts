/** The part of the schema that one feature owns. Every table is in exactly one of the lists. */
export interface SchemaModule {
  sql: string;
  /** Tables that a backup copies, parents before children. */
  sourceTables: readonly string[];
  /** Tables that triggers maintain and `rebuildSql` recomputes from the source tables. */
  derivedTables: readonly string[];
  /** Caches and device state, which a backup neither copies nor rebuilds. */
  localTables: readonly string[];
  rebuildSql: string;
}
