import type { SqlConnection } from '../../lib/database/connection';
import type { FilePath } from '../files/files';

/** SQLite database files, addressed by file name such as `ledger.db`. */
export interface Databases {
  /** Opens a new connection, creating the file if it is missing. */
  open(name: string): Promise<SqlConnection>;
  /**
   * Overwrites the closed database `destinationName` with a consistent copy of the open database
   * `sourceName`. It holds the last committed state, and writes to the source go on meanwhile.
   */
  copy(sourceName: string, destinationName: string): Promise<void>;
  /** Deletes a closed database. A missing database is not an error. */
  delete(name: string): Promise<void>;
  /**
   * Moves a closed database to `destination` without reading it, and its write-ahead log, if it has
   * one, to `<destination>-wal`.
   */
  moveToFile(name: string, destination: FilePath): Promise<void>;
  /** Returns the argument for `ATTACH DATABASE ?`. Never store it: iOS moves it on each update. */
  getPath(name: string): string;
}
