import { openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../../services/databases/databases';
import { deviceDatabases } from '../../services/databases/deviceDatabases';
import type { FileStore } from '../../services/files/files';

/** The browser's SQLite has no files to move, so `moveToFile` serializes the database instead. */
export function createBrowserDatabases(files: FileStore): Databases {
  return {
    ...deviceDatabases,
    async moveToFile(name, destination) {
      const connection = await openDatabaseAsync(name, { useNewConnection: true });
      const bytes = await connection.serializeAsync().finally(() => connection.closeAsync());
      await files.writeBytes(destination, bytes);
      await deviceDatabases.delete(name);
    },
  };
}
