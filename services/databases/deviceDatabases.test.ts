import * as SQLite from 'expo-sqlite';

import { deviceFiles } from '../files/deviceFiles';
import { deviceDatabases } from './deviceDatabases';

const mockFileNames = new Set();
const mockOpenConnections = new Set();

// Like the native module, this refuses to delete a missing file.
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  backupDatabaseAsync: jest.fn(),
  async openDatabaseAsync(name) {
    const connection = { name, closeAsync: async () => mockOpenConnections.delete(connection) };
    mockFileNames.add(name);
    mockOpenConnections.add(connection);
    return connection;
  },
  async deleteDatabaseAsync(name) {
    if (!mockFileNames.delete(name)) throw new Error(`Database "${name}" not found`);
  },
}));

test('a copy runs from the source to the destination', async () => {
  await deviceDatabases.copy('ledger.db', 'copy.db');
  expect(SQLite.backupDatabaseAsync.mock.lastCall[0]).toMatchObject({
    sourceDatabase: { name: 'ledger.db' },
    destDatabase: { name: 'copy.db' },
  });
});

test('a failed copy rejects and closes both connections', async () => {
  SQLite.backupDatabaseAsync.mockRejectedValueOnce(new Error('disk full'));
  await expect(deviceDatabases.copy('ledger.db', 'copy.db')).rejects.toThrow('disk full');
  expect(mockOpenConnections.size).toBe(0);
});

test('deleting a missing database succeeds and leaves no file', async () => {
  await deviceDatabases.delete('missing.db');
  expect(mockFileNames.has('missing.db')).toBe(false);
});

test('a database moves together with its write-ahead log', async () => {
  await deviceFiles.writeBytes('documents/SQLite/ledger.db', new Uint8Array([1]));
  await deviceFiles.writeBytes('documents/SQLite/ledger.db-wal', new Uint8Array([2]));
  await deviceDatabases.moveToFile('ledger.db', 'documents/kept/a.db');
  expect((await deviceFiles.list('documents/kept')).sort()).toEqual(['a.db', 'a.db-wal']);
});
