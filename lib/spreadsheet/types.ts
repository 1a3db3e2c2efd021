/** Only .xlsx files hold numbers. Dates are read as YYYY-MM-DD text, and an empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** One-based, as a spreadsheet program shows it. Empty rows are omitted but counted. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  format: 'csv' | 'xlsx';
  rows: SheetRow[];
}
