import { storeOrderNumber } from '../../features/recovery/storedOrderNumber';
import { openDatabase } from '../../lib/database/database';
import { LEDGER_DATABASE_NAME } from '../../lib/database/databaseName';
import type { Services } from '../../services/services';
import { loadDemoLedger } from '../demo/demoLedger';
import { generateLedger } from '../demo/generateLedger';
import { loadStressLedger } from '../demo/stressLedger';
import type { LedgerRequest } from './ledgerRequest';

/** Deletes the ledger and builds the requested one. The app must not have the database open. */
export async function replaceLedger(
  { databases, photos, preferences }: Services,
  request: LedgerRequest,
): Promise<void> {
  await databases.delete(LEDGER_DATABASE_NAME);
  await storeOrderNumber(preferences, 0);
  const connection = await databases.open(LEDGER_DATABASE_NAME);
  // With the default 2 MB cache, a large ledger rewrites its index pages to disk many times.
  await connection.execAsync('PRAGMA cache_size = -400000; PRAGMA temp_store = MEMORY;');
  const database = await openDatabase(connection);
  try {
    if (request.kind === 'generated') {
      await generateLedger(database, request);
    } else if (request.kind !== 'empty') {
      const loadLedger = request.kind === 'demo' ? loadDemoLedger : loadStressLedger;
      await loadLedger(database, { language: request.language, savePhoto: photos.save });
    }
  } finally {
    await database.close();
  }
}
