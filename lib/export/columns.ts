import type { Field } from '../import/fields';
import { getCurrency } from '../money/currencies';
import { formatAmountInput } from '../money/format';
import type { OutputCell, OutputSheet } from '../spreadsheet/writeXlsx';

/** Columns that only an export has. The importer ignores them. */
export type ReportField =
  | 'lineCost'
  | 'boxShare'
  | 'orderSale'
  | 'orderCost'
  | 'orderProfit'
  | 'amountDue'
  | 'status'
  | 'box';

/** The words of an exported file, in the seller's language. The importer must know them. */
export interface ExportLabels {
  sheetName: string;
  headers: Record<Field | ReportField, string>;
  yes: string;
  no: string;
  customer: string;
  agent: string;
}

export interface ExportColumn<Item> {
  field: Field | ReportField;
  /** In characters. */
  width?: number;
  /** Added to the header, where the rows do not state their currency. */
  currency?: string;
  getCell: (item: Item) => OutputCell;
}

export const WIDE_COLUMN = 28;
const DEFAULT_WIDTH = 14;

export function buildAmountCell(amount: number | null, currency: string): OutputCell {
  if (amount === null) return null;
  return {
    decimal: formatAmountInput(amount, currency),
    fractionDigits: getCurrency(currency).exponent,
  };
}

export function buildFlagCell(flag: boolean, labels: ExportLabels): OutputCell {
  return flag ? labels.yes : labels.no;
}

export function buildHeaders<Item>(
  columns: Omit<ExportColumn<Item>, 'getCell'>[],
  labels: ExportLabels,
): OutputSheet['columns'] {
  return columns.map(({ field, currency, width = DEFAULT_WIDTH }) => {
    const header = labels.headers[field] + (currency ? ` (${currency})` : '');
    return { header, width: Math.max(width, header.length + 2) };
  });
}
