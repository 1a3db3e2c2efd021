import type { Database } from '../../lib/database/database';
import { raiseLastOrderNumber, readLastOrderNumber } from '../../lib/orders/orderCounter';
import type { KeyValueStore } from '../../services/storage/keyValueStore';

// A copy of the order counter outside the ledger's file. The ledger that replaces a damaged one
// continues from it, because customers hold receipts with the numbers already issued.
const STORAGE_KEY = 'recovery.lastOrderNumber';

export function storeOrderNumber(storage: KeyValueStore, lastNumber: number): Promise<void> {
  return storage.setItem(STORAGE_KEY, String(lastNumber));
}

export async function applyStoredOrderNumber(
  storage: KeyValueStore,
  database: Database,
): Promise<void> {
  const storedNumber = Number(await storage.getItem(STORAGE_KEY));
  if (storedNumber > (await database.read(readLastOrderNumber))) {
    await raiseLastOrderNumber(database, storedNumber);
  }
}
