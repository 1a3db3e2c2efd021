import { openDatabase } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import type { Services } from '../../services/services';
import type { LedgerRequest } from './ledgerRequest';

/** Deletes the ledger and builds the requested one. The app must not have the database open. */
export async function replaceLedger(services: Services, request: LedgerRequest): Promise<void> {
  await services.databases.delete(LEDGER_DATABASE_NAME);
  const database = await openDatabase(await services.databases.open(LEDGER_DATABASE_NAME));
  await database.close();
  if (request.kind !== 'empty') throw new Error('dev/demo has not landed yet');
}
