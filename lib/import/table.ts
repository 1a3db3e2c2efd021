import { findCommonWidth } from '../spreadsheet/csvDelimiter';
import type { Sheet, SheetRow } from '../spreadsheet/types';
import { findMarkedCurrencies } from './currencyMarks';
import { AGENT_PRICE_FIELDS, type ColumnMapping, type Field, type ImportKind } from './fields';
import { getHeaderSuffix, type TableLayout } from './headers';
import { detectDecimalMark, type DecimalMark } from './numberText';
import { listDataRows, type DataRows } from './tableRows';
import { buildNameKey, cleanCell, memoizeByText } from './text';

const NUMERIC_FIELDS: Field[] = [
  'purchasePrice',
  'retailPrice',
  ...AGENT_PRICE_FIELDS,
  'unitPrice',
  'lineTotal',
  'unitCost',
  'exchangeRate',
  'shippingFee',
  'discount',
  'otherFees',
  'amountPaid',
];

const SAMPLE_ROW_COUNT = 30;
const SAMPLE_VALUE_COUNT = 3;
const MAX_LISTED_COLUMN_COUNT = 200;

export interface ColumnSample {
  columnIndex: number;
  header: string;
  samples: string[];
}

/** The data rows of a sheet, with what must be known about the whole file to read one of them. */
export interface Table extends DataRows {
  mapping: ColumnMapping;
  decimalMark: DecimalMark;
  /** True if an unquoted delimiter has moved the row's cells into the wrong columns. */
  isShifted(row: SheetRow): boolean;
  findCurrencies(mark: string): string[];
  /** The currencies that a header such as "Cost (JPY)" can mean. */
  getHeaderCurrencies(field: Field): string[];
  getNameKey(name: string): string;
}

function getHeaders(sheet: Sheet, headerIndex: number): string[] {
  return (sheet.rows[headerIndex]?.cells ?? []).map(cleanCell);
}

/** Returns the distinct text cells of some columns. Numeric cells need no interpretation. */
export function collectTexts(rows: SheetRow[], columnIndexes: (number | undefined)[]): Set<string> {
  const texts = new Set<string>();
  for (const columnIndex of columnIndexes) {
    if (columnIndex === undefined) continue;
    for (const { cells } of rows) {
      const cell = cells[columnIndex];
      if (typeof cell === 'string') texts.add(cell);
    }
  }
  return texts;
}

/** Describes each column that has a header or a value near the top, for the seller to map. */
export function listColumns(sheet: Sheet, headerIndex: number): ColumnSample[] {
  const headers = getHeaders(sheet, headerIndex);
  const rows = sheet.rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  const width = Math.max(headers.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, MAX_LISTED_COLUMN_COUNT) }, (_, columnIndex) => {
    const values = new Set(rows.map(({ cells }) => cleanCell(cells[columnIndex])).filter(Boolean));
    const samples = [...values].slice(0, SAMPLE_VALUE_COUNT);
    return { columnIndex, header: headers[columnIndex] ?? '', samples };
  }).filter(({ header, samples }) => header !== '' || samples.length > 0);
}

export function buildTable(
  kind: ImportKind,
  sheet: Sheet,
  { headerIndex, mapping }: TableLayout,
): Table {
  const headers = getHeaders(sheet, headerIndex);
  const { rows, otherHeaderRowNumbers } = listDataRows(kind, sheet, headerIndex);
  const commonWidth = findCommonWidth(rows.map(({ cells }) => cells.length)).width;
  const findCurrencies = memoizeByText(findMarkedCurrencies);
  const headerCurrencies = headers.map((header) => findCurrencies(getHeaderSuffix(header)));
  const numericColumns = NUMERIC_FIELDS.map((field) => mapping[field]);
  return {
    rows,
    otherHeaderRowNumbers,
    mapping,
    decimalMark: detectDecimalMark(collectTexts(rows, numericColumns)),
    isShifted: ({ cells }) =>
      sheet.format === 'csv' &&
      headers.length > 0 &&
      cells.length > headers.length &&
      (cells.length > commonWidth || cells.slice(headers.length).some(cleanCell)),
    findCurrencies,
    getHeaderCurrencies: (field) => headerCurrencies[mapping[field] ?? -1] ?? [],
    getNameKey: memoizeByText(buildNameKey),
  };
}
