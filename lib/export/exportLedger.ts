import { selectContacts } from '../contacts/contactRows';
import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { JSON_LIST } from '../database/statements';
import type { ImportKind } from '../import/fields';
import { readOrders } from '../orders/getOrder';
import { listOrderIds } from '../orders/listOrders';
import type { OrderFilter } from '../orders/orderFilter';
import { readAllProducts } from '../products/productRows';
import { getSettings } from '../settings/settings';
import {
  processInBatches,
  reportProgressBeforeBlocking,
  type ProgressListener,
} from '../spreadsheet/progress';
import { writeXlsx, type OutputCell } from '../spreadsheet/writeXlsx';
import { buildContactColumns, buildProductColumns } from './catalogColumns';
import { buildHeaders, type ExportColumn, type ExportLabels } from './columns';
import { buildOrderColumns, type OrderRow } from './orderColumns';

/** Rows per file. A workbook is built in memory, and each file must stay importable. */
export const MAX_EXPORT_ROWS = 20_000;

export interface ExportPart {
  bytes: Uint8Array;
  /** Orders, products or contacts in this file. */
  recordCount: number;
}

export interface ExportRequest {
  kind: ImportKind;
  orderFilter?: OrderFilter;
  labels: ExportLabels;
  /** Receives each file as soon as it is complete, so that only one is in memory. */
  savePart: (part: ExportPart) => Promise<void>;
  maxRowCount?: number;
  onProgress?: ProgressListener;
}

/** `loadRecords` returns the rows of each record. A record is never split between two files. */
async function writeParts<Key, Row>(
  keys: Key[],
  loadRecords: (keys: Key[]) => Promise<Row[][]>,
  columns: ExportColumn<Row>[],
  { labels, savePart, maxRowCount = MAX_EXPORT_ROWS, onProgress }: ExportRequest,
): Promise<void> {
  let rows: OutputCell[][] = [];
  let recordCount = 0;
  let writtenCount = 0;

  // Loading a record is the first half of its progress, and writing it the second.
  function calculateFraction(): number {
    return (writtenCount + recordCount / 2) / Math.max(keys.length, 1);
  }

  async function flushPart(): Promise<void> {
    await reportProgressBeforeBlocking(onProgress, calculateFraction());
    const sheet = { name: labels.sheetName, columns: buildHeaders(columns, labels), rows };
    await savePart({ bytes: await writeXlsx(sheet), recordCount });
    writtenCount += recordCount;
    rows = [];
    recordCount = 0;
  }

  async function appendRecords(batch: Key[]): Promise<void> {
    for (const recordRows of await loadRecords(batch)) {
      if (recordCount > 0 && rows.length + recordRows.length > maxRowCount) await flushPart();
      for (const row of recordRows) rows.push(columns.map(({ getCell }) => getCell(row)));
      recordCount += 1;
    }
  }

  await processInBatches(
    keys,
    appendRecords,
    onProgress && (() => onProgress(calculateFraction())),
  );
  await flushPart();
}

async function readOrderRows(executor: SqlExecutor, ids: string[]): Promise<OrderRow[][]> {
  const links = await executor.getAllAsync<{ id: string; sourceNumber: string | null }>(
    `SELECT record_id AS id, source_number AS sourceNumber FROM imported_records
     WHERE record_id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const sourceNumbers = new Map(links.map(({ id, sourceNumber }) => [id, sourceNumber]));
  return (await readOrders(executor, ids)).map((order) => {
    const sourceNumber = sourceNumbers.get(order.id) ?? null;
    return order.lines.map((line, index) => ({
      order,
      line,
      isFirstLine: index === 0,
      sourceNumber,
    }));
  });
}

async function mapToSingleRows<Row>(records: Row[]): Promise<Row[][]> {
  return records.map((record) => [record]);
}

/** Writes one or more .xlsx files. Orders come oldest first, and deleted ones are left out. */
export async function exportLedger(database: Database, request: ExportRequest): Promise<void> {
  const { kind, orderFilter = {}, labels } = request;
  if (kind === 'orders') {
    const ids = (await listOrderIds(database, orderFilter)).reverse();
    return writeParts(
      ids,
      (batch) => database.read((executor) => readOrderRows(executor, batch)),
      buildOrderColumns(labels),
      request,
    );
  }
  if (kind === 'products') {
    const { saleCurrency } = await getSettings(database);
    const products = await database.read(readAllProducts);
    return writeParts(
      products,
      mapToSingleRows,
      buildProductColumns(saleCurrency, labels),
      request,
    );
  }
  const contacts = await database.read((executor) =>
    selectContacts(executor, 'ORDER BY archived, sort_name, id', []),
  );
  return writeParts(contacts, mapToSingleRows, buildContactColumns(labels), request);
}
