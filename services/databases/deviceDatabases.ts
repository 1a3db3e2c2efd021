import { File } from 'expo-file-system';
import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { moveFile } from '../files/deviceFiles';
import type { Databases } from './databases';

const NEW_CONNECTION = { useNewConnection: true };

export const deviceDatabases: Databases = {
  open: (name) => openDatabaseAsync(name, NEW_CONNECTION),

  async copy(sourceName, destinationName) {
    // A second connection reads the last committed state without occupying the app's connection.
    const sourceDatabase = await openDatabaseAsync(sourceName, NEW_CONNECTION);
    try {
      const destDatabase = await openDatabaseAsync(destinationName, NEW_CONNECTION);
      try {
        await backupDatabaseAsync({ sourceDatabase, destDatabase });
      } finally {
        await destDatabase.closeAsync();
      }
    } finally {
      await sourceDatabase.closeAsync();
    }
  },

  async delete(name) {
    // deleteDatabaseAsync rejects a missing file, and opening a database creates its file.
    const database = await openDatabaseAsync(name, NEW_CONNECTION);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },

  async moveToFile(name, destination) {
    // The log moves first: after an interruption, SQLite would delete a log that has no database.
    for (const suffix of ['-wal', ''] as const) {
      const file = new File(`file://${defaultDatabaseDirectory}`, name + suffix);
      if (file.exists) await moveFile(file, `${destination}${suffix}`);
    }
  },

  getPath: (name) => `${defaultDatabaseDirectory}/${name}`,
};
