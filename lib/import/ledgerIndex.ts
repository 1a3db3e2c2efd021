import type { ContactInput } from '../contacts/contact';
import type { SqlExecutor } from '../database/connection';
import { JSON_LIST } from '../database/statements';
import { buildContactKey, buildOrderKey, buildPhoneKey, splitContactKey } from './sourceKeys';
import { buildNameKey } from './text';
import type { CatalogRecord, OrderRecord } from './types';

export type KnownContact = Pick<ContactInput, 'id' | 'phone' | 'address'>;

/** Contacts by name key, then by phone key. */
export type ContactIndex = Map<string, Map<string, KnownContact>>;

/** Returns product ids by name key. A renamed product is also found by its imported name. */
export async function readProductIndex(executor: SqlExecutor): Promise<Map<string, string>> {
  const rows = await executor.getAllAsync<{ id: string; name: string; sourceKey: string | null }>(
    `SELECT id, name, source_key AS sourceKey
     FROM products LEFT JOIN imported_records ON record_id = id
     ORDER BY archived DESC, id DESC`,
    [],
  );
  // Later entries win: current names over former ones, then active products, then the oldest.
  return new Map([
    ...rows.flatMap(({ id, sourceKey }) => (sourceKey === null ? [] : [[sourceKey, id] as const])),
    ...rows.map(({ id, name }) => [buildNameKey(name), id] as const),
  ]);
}

export function addToContactIndex(index: ContactIndex, key: string, contact: KnownContact): void {
  const { nameKey, phoneKey } = splitContactKey(key);
  const namesakes = index.get(nameKey) ?? new Map<string, KnownContact>();
  if (!namesakes.has(phoneKey)) namesakes.set(phoneKey, contact);
  index.set(nameKey, namesakes);
}

/** An edited contact is also found by its imported name and phone. */
export async function readContactIndex(executor: SqlExecutor): Promise<ContactIndex> {
  const rows = await executor.getAllAsync<
    KnownContact & { name: string; sourceKey: string | null }
  >(
    `SELECT id, name, phone, address, source_key AS sourceKey
     FROM contacts LEFT JOIN imported_records ON record_id = id ORDER BY archived, id`,
    [],
  );
  const index: ContactIndex = new Map();
  for (const row of rows) addToContactIndex(index, buildContactKey(row), row);
  for (const row of rows) if (row.sourceKey !== null) addToContactIndex(index, row.sourceKey, row);
  return index;
}

/** Returns the preferred contact of a name: an active one before an archived one, then the oldest. */
export function findContactByName(index: ContactIndex, name: string): KnownContact | undefined {
  return index.get(buildNameKey(name))?.values().next().value;
}

/** Finds a contact of the same name. Two different phone numbers mean two different people. */
export function findContact(
  index: ContactIndex,
  { name, phone }: { name: string; phone: string | null },
): KnownContact | undefined {
  const namesakes = index.get(buildNameKey(name));
  const phoneKey = buildPhoneKey(phone);
  const match = namesakes?.get(phoneKey) ?? namesakes?.get('');
  return match ?? (phoneKey === '' ? findContactByName(index, name) : undefined);
}

/**
 * Returns keys that identify orders already in the ledger: the keys that earlier imports stored,
 * and the keys that the ledger's orders have in an export.
 */
export async function readOrderKeys(
  executor: SqlExecutor,
  orders: readonly OrderRecord[],
): Promise<Set<string>> {
  const importedRows = await executor.getAllAsync<{ sourceKey: string }>(
    `SELECT source_key AS sourceKey FROM imported_records
     WHERE kind = 'orders' AND source_key IN ${JSON_LIST}`,
    [JSON.stringify(orders.map(({ sourceKey }) => sourceKey))],
  );
  const ledgerRows = await executor.getAllAsync<{ number: string; date: string; name: string }>(
    `SELECT ifnull(source_number, CAST(number AS TEXT)) AS number, order_date AS date, name
     FROM orders JOIN contacts ON contacts.id = contact_id
       LEFT JOIN imported_records ON record_id = orders.id
     WHERE order_date IN ${JSON_LIST} AND deleted_at IS NULL`,
    [JSON.stringify([...new Set(orders.map(({ orderDate }) => orderDate))])],
  );
  return new Set([
    ...importedRows.map(({ sourceKey }) => sourceKey),
    ...ledgerRows.map(({ number, date, name }) => buildOrderKey(number, date, name)),
  ]);
}

/** Returns the number, by id, of each exported order that this ledger has, deleted ones included. */
export async function readExportedOrderNumbers(
  executor: SqlExecutor,
  orders: readonly OrderRecord[],
): Promise<Map<string, string>> {
  const rows = await executor.getAllAsync<{ id: string; number: number }>(
    `SELECT id, number FROM orders WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(orders.flatMap(({ exportedOrder }) => exportedOrder?.id ?? []))],
  );
  return new Map(rows.map(({ id, number }) => [id, String(number)]));
}

/**
 * Returns the exported ids that `table` has. An id on several rows is left out, because the seller
 * has copied a row to start a new record.
 */
export async function readExportedCatalogIds(
  executor: SqlExecutor,
  table: 'products' | 'contacts',
  records: readonly CatalogRecord[],
): Promise<Set<string>> {
  const rows = await executor.getAllAsync<{ id: string }>(
    `SELECT id FROM ${table}
     WHERE id IN (SELECT value FROM json_each(?) GROUP BY value HAVING count(*) = 1)`,
    [JSON.stringify(records.flatMap(({ exportedId }) => exportedId ?? []))],
  );
  return new Set(rows.map(({ id }) => id));
}
