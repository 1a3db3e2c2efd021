import type { SqlExecutor } from '../database/connection';
import { SOURCE_TABLES } from '../database/schema';
import { getRequiredRow } from '../database/statements';
import { countRecords, listMediaKeys } from './ledgerContents';
import {
  FORMAT_VERSION,
  formatHeaderLine,
  formatPageLine,
  formatTrailerLine,
  type HashFunction,
  type SnapshotHeader,
  type SnapshotPage,
} from './snapshotFormat';
import { readSourceTables } from './tableColumns';

/** Small enough that encoding and compressing one page does not hold up a frame for long. */
const ROWS_PER_PAGE = 250;
/** In characters. Long rows, such as price lists, get shorter pages. */
const MAX_PAGE_LENGTH = 500_000;

export interface SnapshotWriteOptions {
  snapshotId: string;
  sha256: HashFunction;
  appendText: (text: string) => Promise<void>;
  /** Receives the completed fraction after each page. A rejection aborts the snapshot. */
  onProgress?: (fraction: number) => Promise<void>;
}

interface PageRow {
  /** Null if the rows exceed `MAX_PAGE_LENGTH`. */
  rowsJson: string | null;
  rowCount: number;
  lastRowid: number;
}

/** Writes every source table, one page at a time. The ledger must not change meanwhile. */
export async function writeSnapshot(
  executor: SqlExecutor,
  { snapshotId, sha256, appendText, onProgress }: SnapshotWriteOptions,
): Promise<SnapshotHeader> {
  const totalRowCount = await countSourceRows(executor);
  const header: SnapshotHeader = {
    formatVersion: FORMAT_VERSION,
    snapshotId,
    createdAt: new Date().toISOString(),
    recordCounts: await countRecords(executor),
    mediaKeys: await listMediaKeys(executor),
  };
  let checksum = '';
  let pageCount = 0;
  let writtenRowCount = 0;

  async function appendLine(line: string): Promise<void> {
    checksum = await sha256(checksum + line);
    await appendText(`${line}\n`);
  }

  await appendLine(formatHeaderLine(header));
  for (const { table, columns } of await readSourceTables(executor)) {
    await visitPages(executor, table, columns, async (page, rowCount) => {
      await appendLine(formatPageLine(page, pageCount === 0));
      pageCount += 1;
      writtenRowCount += rowCount;
      await onProgress?.(writtenRowCount / totalRowCount);
    });
  }
  await appendText(formatTrailerLine(checksum));
  return header;
}

async function countSourceRows(executor: SqlExecutor): Promise<number> {
  const counts = SOURCE_TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
  const { rowCount } = await getRequiredRow<{ rowCount: number }>(
    executor,
    `SELECT ${counts.join(' + ')} AS rowCount`,
  );
  return rowCount;
}

/** Visits at least one page, so that an empty table also appears with its columns. */
async function visitPages(
  executor: SqlExecutor,
  table: string,
  columns: string[],
  visitPage: (page: SnapshotPage, rowCount: number) => Promise<void>,
): Promise<void> {
  let rowLimit = ROWS_PER_PAGE;
  let afterRowid = -1;
  for (;;) {
    const { rowsJson, rowCount, lastRowid } = await getRequiredRow<PageRow>(
      executor,
      `SELECT count(*) AS rowCount, ifnull(max(rowKey), 0) AS lastRowid,
         CASE WHEN count(*) <= 1 OR sum(length(rowJson)) <= ${MAX_PAGE_LENGTH}
           THEN '[' || ifnull(group_concat(rowJson), '') || ']' END AS rowsJson
       FROM (SELECT rowid AS rowKey, json_array(${columns.join(', ')}) AS rowJson FROM ${table}
         WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
      [afterRowid, rowLimit],
    );
    if (rowsJson === null) {
      rowLimit = Math.ceil(rowCount / 2);
      continue;
    }
    await visitPage({ table, columns, rowsJson }, rowCount);
    if (rowCount < rowLimit) return;
    afterRowid = lastRowid;
    rowLimit = Math.min(rowLimit * 2, ROWS_PER_PAGE);
  }
}
