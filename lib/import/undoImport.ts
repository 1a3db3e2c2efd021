import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { purgeOrders } from '../orders/insertOrders';
import { IMPORT_KINDS, type ImportKind } from './fields';
import type { RecordCounts } from './types';

export interface KeptRecord {
  kind: ImportKind;
  id: string;
  /** The name of a product or contact, or the customer of an order. */
  name: string;
  orderNumber: number | null;
  reason: 'edited' | 'inUse';
}

export interface UndoResult {
  removedCounts: RecordCounts;
  keptRecords: KeptRecord[];
}

type RecordState = Omit<KeptRecord, 'reason'> & { reason: KeptRecord['reason'] | null };

// Every edit, payment, box move and deletion sets updated_at.
const STATE_COLUMNS: Record<ImportKind, string> = {
  orders: `(SELECT name FROM contacts WHERE id = contact_id) AS name, number AS orderNumber,
    CASE WHEN updated_at <> created_at THEN 'edited' END AS reason`,
  products: `name, NULL AS orderNumber,
    CASE WHEN updated_at <> created_at THEN 'edited'
      WHEN EXISTS (SELECT 1 FROM order_lines WHERE product_id = products.id)
        OR id IN (SELECT value FROM price_lists, json_each(product_ids) WHERE NOT revoked)
      THEN 'inUse' END AS reason`,
  contacts: `name, NULL AS orderNumber,
    CASE WHEN updated_at <> created_at THEN 'edited'
      WHEN EXISTS (SELECT 1 FROM orders WHERE contact_id = contacts.id) THEN 'inUse' END AS reason`,
};

async function removeRecords(
  executor: SqlExecutor,
  kind: ImportKind,
  ids: string[],
): Promise<void> {
  if (kind === 'orders') await purgeOrders(executor, ids);
  else
    await executor.runAsync(`DELETE FROM ${kind} WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/**
 * Removes the records that an import added, except those that were edited since or that something
 * else refers to. Kept records stay linked to the import, so that the file cannot add them again.
 */
export function undoImport(database: Database, importId: string): Promise<UndoResult> {
  return database.write(async (executor) => {
    const removedCounts: RecordCounts = { orders: 0, products: 0, contacts: 0 };
    const keptRecords: KeptRecord[] = [];
    // Orders come first, which releases their products and contacts.
    for (const kind of IMPORT_KINDS) {
      const states = await executor.getAllAsync<RecordState>(
        `SELECT imported_records.kind, id, ${STATE_COLUMNS[kind]}
         FROM imported_records JOIN ${kind} ON id = record_id
         WHERE import_id = ? AND imported_records.kind = ?`,
        [importId, kind],
      );
      const removableIds: string[] = [];
      for (const { reason, ...record } of states) {
        if (reason === null) removableIds.push(record.id);
        else keptRecords.push({ ...record, reason });
      }
      await removeRecords(executor, kind, removableIds);
      removedCounts[kind] = removableIds.length;
    }
    await executor.runAsync(
      `DELETE FROM imported_records WHERE import_id = ? AND record_id NOT IN ${JSON_LIST}`,
      [importId, JSON.stringify(keptRecords.map(({ id }) => id))],
    );
    if (keptRecords.length === 0) {
      await executor.runAsync('DELETE FROM imports WHERE id = ?', [importId]);
    }
    return { removedCounts, keptRecords };
  });
}
