/** Only .xlsx files hold numbers. Dates are read as YYYY-MM-DD text, and an empty cell is ''. */
export type Cell = string | number;

export interface RowSpan {
  firstRowNumber: number;
  lastRowNumber: number;
}

export interface SheetRow {
  /** One-based, as a spreadsheet program shows it. Empty rows are omitted but counted. */
  rowNumber: number;
  cells: Cell[];
  /** By column index, for cells that are merged across rows. Each of the rows holds the value. */
  mergedSpans?: Map<number, RowSpan>;
}

export interface Sheet {
  name: string;
  format: 'csv' | 'xlsx';
  rows: SheetRow[];
}
