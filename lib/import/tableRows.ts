import type { Cell, Sheet, SheetRow } from '../spreadsheet/types';
import { findMarkedCurrencies } from './currencyMarks';
import type { Field, ImportKind } from './fields';
import { getHeaderSuffix, isHeaderRow, matchColumns } from './headers';
import { cleanCell } from './text';

const DITTO_MARKS = new Set<Cell>(['同上', '〃', '″', 'ditto', 'Ditto']);

export interface DataRows {
  rows: SheetRow[];
  /** For each row under a later header with other columns, the row number of that header. */
  otherHeaderRowNumbers: Map<SheetRow, number>;
}

function getHeaderCurrencyKey(header: Cell | undefined): string {
  return findMarkedCurrencies(getHeaderSuffix(cleanCell(header))).join();
}

/** True if each field that `cells` names is in the same column and currency in `headers`. */
function hasSameColumns(kind: ImportKind, cells: Cell[], headers: string[]): boolean {
  const mapping = matchColumns(kind, headers);
  return Object.entries(matchColumns(kind, cells)).every(
    ([field, index]) =>
      mapping[field as Field] === index &&
      getHeaderCurrencyKey(cells[index]) === getHeaderCurrencyKey(headers[index]),
  );
}

function isRepeatedHeader({ cells }: SheetRow, headers: string[]): boolean {
  return (
    headers.length > 1 &&
    headers.every((header, index) => cleanCell(cells[index]) === header) &&
    !cells.slice(headers.length).some(cleanCell)
  );
}

/** Replaces each ditto mark with the last value above it. It does not modify the sheet's rows. */
function resolveDittoMarks(rows: SheetRow[]): SheetRow[] {
  const lastValues: Cell[] = [];
  return rows.map((row) => {
    let cells = row.cells;
    row.cells.forEach((cell, index) => {
      if (!DITTO_MARKS.has(typeof cell === 'string' ? cell.trim() : cell)) {
        if (cell !== '') lastValues[index] = cell;
        return;
      }
      if (cells === row.cells) cells = [...cells];
      cells[index] = lastValues[index] ?? '';
    });
    return cells === row.cells ? row : { ...row, cells };
  });
}

/** Returns the rows under the header, without the headers that recur among them. */
export function listDataRows(kind: ImportKind, sheet: Sheet, headerIndex: number): DataRows {
  const headers = (sheet.rows[headerIndex]?.cells ?? []).map(cleanCell);
  const dataRows: DataRows = { rows: [], otherHeaderRowNumbers: new Map() };
  let otherHeaderRowNumber: number | null = null;
  for (const row of resolveDittoMarks(sheet.rows.slice(headerIndex + 1))) {
    if (isRepeatedHeader(row, headers)) {
      otherHeaderRowNumber = null;
    } else if (isHeaderRow(kind, row.cells)) {
      otherHeaderRowNumber = hasSameColumns(kind, row.cells, headers) ? null : row.rowNumber;
    } else {
      dataRows.rows.push(row);
      if (otherHeaderRowNumber) dataRows.otherHeaderRowNumbers.set(row, otherHeaderRowNumber);
    }
  }
  return dataRows;
}
