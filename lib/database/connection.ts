export type SqlValue = string | number | null;

/** Runs statements. The shape is a subset of expo-sqlite's async API. */
export interface SqlExecutor {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** One open SQLite database file. */
export interface SqlConnection extends SqlExecutor {
  closeAsync(): Promise<void>;
}
