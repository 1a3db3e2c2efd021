import { openDatabase, type Database } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import { DERIVED_TABLES, SOURCE_TABLES } from '../../lib/database/schema';
import { restoreBackup } from '../../services/backup/restoreLedger';
import { createFakeBackupServices } from '../fakes/backup';
import { addOrder } from './ledger';
import { createTestServices, type TestServices } from './services';
import { SELLER_EMAIL, storeSession } from './session';

/** A signed-in phone, which also serves as the context of a backup or restore. */
export interface Phone {
  services: TestServices;
  database: Database;
  email: string;
  token: string;
}

/** `sharesServerWith` gives the new phone the same in-memory server. */
export async function createPhone({
  sharesServerWith,
  email = SELLER_EMAIL,
  orderCount = 0,
}: { sharesServerWith?: Phone; email?: string; orderCount?: number } = {}): Promise<Phone> {
  const services = createTestServices();
  services.backup = createFakeBackupServices(services, sharesServerWith?.services.backup.server);
  const database = await openDatabase(await services.databases.open(LEDGER_DATABASE_NAME));
  for (let index = 0; index < orderCount; index += 1) await addOrder(database);
  return { services, database, email, token: await storeSession(services, email) };
}

export function getAccount({ services, email }: Phone) {
  return services.backup.server.accounts.get(email)!;
}

/** Returns the order count of each revision, newest first. */
export function listBackedUpOrderCounts(phone: Phone) {
  return getAccount(phone).backups.map((backup) => backup.recordCounts.orders);
}

export function restoreLatest(phone: Phone) {
  return restoreBackup(phone, getAccount(phone).backups[0]!);
}

export async function listOrderNumbers({ database }: Pick<Phone, 'database'>) {
  const rows = await database.read((executor) =>
    executor.getAllAsync<{ number: number }>('SELECT number FROM orders ORDER BY number', []),
  );
  return rows.map((row) => row.number);
}

/** Reads every source and derived row, without the snapshot code. */
export function dumpLedger({ database }: Pick<Phone, 'database'>) {
  return database.read(async (executor) => {
    const tables: Record<string, object[]> = {};
    for (const table of [...SOURCE_TABLES, ...DERIVED_TABLES]) {
      tables[table] = await executor.getAllAsync(`SELECT * FROM ${table} NOT INDEXED`, []);
    }
    return tables;
  });
}
