import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { SqlConnection } from '../../lib/database/connection';
import type { Databases } from '../../services/databases/databases';
import { openSqliteConnection } from './sqlite';

export interface NodeDatabases extends Databases {
  /** Closes every connection that `open` has returned. */
  closeAll(): Promise<void>;
}

/** Keeps database files in `directory`, which must exist and is also the root of each `FilePath`. */
export function createNodeDatabases(directory: string): NodeDatabases {
  const connections: SqlConnection[] = [];
  const getPath = (name: string): string => join(directory, name);

  async function deleteDatabase(name: string): Promise<void> {
    for (const suffix of ['', '-wal', '-shm']) rmSync(getPath(name + suffix), { force: true });
  }

  return {
    async open(name) {
      const connection = openSqliteConnection(getPath(name));
      connections.push(connection);
      return connection;
    },
    async copy(sourceName, destinationName) {
      await deleteDatabase(destinationName);
      const source = openSqliteConnection(getPath(sourceName));
      await source
        .runAsync('VACUUM INTO ?', [getPath(destinationName)])
        .finally(() => source.closeAsync());
    },
    delete: deleteDatabase,
    async moveToFile(name, destination) {
      mkdirSync(dirname(getPath(destination)), { recursive: true });
      for (const suffix of ['-wal', '']) {
        if (existsSync(getPath(name + suffix)))
          renameSync(getPath(name + suffix), getPath(destination + suffix));
      }
    },
    getPath,
    async closeAll() {
      await Promise.all(connections.splice(0).map((connection) => connection.closeAsync()));
    },
  };
}
