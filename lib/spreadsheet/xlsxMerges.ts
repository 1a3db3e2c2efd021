import { SpreadsheetError } from './errors';
import { MAX_XLSX_GRID_CELLS } from './limits';
import type { Cell, RowSpan, SheetRow } from './types';
import { parseColumnNumber } from './xlsxXml';

/** The leftmost column of a merged range that spans several rows. */
export interface MergedRange extends RowSpan {
  columnIndex: number;
}

const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

export function listMergedRanges(worksheetXml: string): MergedRange[] {
  return Array.from(worksheetXml.matchAll(MERGED_RANGE), ([, letters = '', first, last]) => ({
    columnIndex: parseColumnNumber(letters) - 1,
    firstRowNumber: Number(first),
    lastRowNumber: Number(last),
  })).filter(({ firstRowNumber, lastRowNumber }) => lastRowNumber > firstRowNumber);
}

/** Copies the value of each range into the non-empty rows that it covers, and records the span. */
export function fillMergedCells(rows: SheetRow[], ranges: MergedRange[]): void {
  if (ranges.length === 0) return;
  const rowIndexes = new Map(rows.map(({ rowNumber }, index) => [rowNumber, index]));
  let filledCellCount = 0;
  for (const { columnIndex, firstRowNumber, lastRowNumber } of ranges) {
    const firstIndex = rowIndexes.get(firstRowNumber) ?? rows.length;
    const value = rows[firstIndex]?.cells[columnIndex] ?? '';
    if (value === '') continue;
    const span = { firstRowNumber, lastRowNumber: firstRowNumber };
    for (let index = firstIndex; index < rows.length; index += 1) {
      const row = rows[index];
      if (!row || row.rowNumber > lastRowNumber) break;
      row.cells[columnIndex] = value;
      (row.mergedSpans ??= new Map()).set(columnIndex, span);
      span.lastRowNumber = row.rowNumber;
      filledCellCount += 1;
    }
    // Only overlapping ranges, which the format forbids, can cover more cells than the grid has.
    if (filledCellCount > MAX_XLSX_GRID_CELLS) {
      throw new SpreadsheetError({ code: 'damagedWorkbook' });
    }
  }
}

/** True if the cell's value comes from a merged cell that starts in an earlier row. */
export function isMergedFromAbove(row: SheetRow, columnIndex: number | undefined): boolean {
  const span = row.mergedSpans?.get(columnIndex ?? -1);
  return span !== undefined && span.firstRowNumber < row.rowNumber;
}

/** Returns the row's cells, with those that are merged from above as empty. */
export function getOwnCells(row: SheetRow): Cell[] {
  if (!row.mergedSpans) return row.cells;
  return row.cells.map((cell, columnIndex) => (isMergedFromAbove(row, columnIndex) ? '' : cell));
}
