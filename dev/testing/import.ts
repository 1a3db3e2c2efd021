import { previewImport } from '../../lib/import/previewImport';
import { readImportFile } from '../../lib/import/readImportFile';
import { runImport } from '../../lib/import/runImport';
import { buildImportOptions } from '../../lib/import/types';
import { readOrders } from '../../lib/orders/getOrder';
import { readOrderIds } from '../../lib/orders/listOrders';
import type { Database } from '../../lib/database/database';
import type { ImportKind } from '../../lib/import/fields';

export const ALL_SETTLED = { paid: true, supplierPaid: true, shipped: true };

export function encodeLines(...lines: string[]) {
  return new TextEncoder().encode(lines.join('\r\n'));
}

/** `file` is the lines of a CSV file, or the bytes of any file. Both currencies default to CNY. */
export async function previewFile(
  database: Database,
  kind: ImportKind,
  file: string[] | Uint8Array,
  options = {},
) {
  const bytes = Array.isArray(file) ? encodeLines(...file) : file;
  const { source } = await readImportFile(kind, bytes, 'utf-8');
  const defaults = buildImportOptions({ saleCurrency: 'CNY', purchaseCurrency: 'CNY' });
  return previewImport(database, source, { ...defaults, ...options });
}

export async function importFile(
  database: Database,
  kind: ImportKind,
  file: string[] | Uint8Array,
  options = {},
) {
  const preview = await previewFile(database, kind, file, options);
  const result = await runImport(database, preview, { fileName: 'test', flagAnswers: ALL_SETTLED });
  return { ...result, rejectedRows: preview.rejectedRows };
}

/** Oldest first. */
export function readAllOrders(database: Database) {
  return database.read(async (executor) => readOrders(executor, await readOrderIds(executor, {})));
}

export async function readNames(database: Database, table: 'products' | 'contacts') {
  const rows = await database.read((executor) =>
    executor.getAllAsync<{ name: string }>(`SELECT name FROM ${table} ORDER BY id`, []),
  );
  return rows.map(({ name }) => name);
}
