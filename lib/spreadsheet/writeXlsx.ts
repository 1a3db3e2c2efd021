// The default entry point compresses in a Worker, which Hermes lacks.
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A string is always written as text, never as a formula or a number. Null is an empty cell. */
export type OutputCell =
  | string
  | number
  | null
  /** `decimal` uses a dot, and is shown with `fractionDigits` decimals. */
  | { decimal: string; fractionDigits: number }
  /** `date` is YYYY-MM-DD. */
  | { date: string };

export interface OutputSheet {
  name: string;
  /** `width` is in characters. */
  columns: { header: string; width: number }[];
  rows: OutputCell[][];
}

function convertCell(cell: OutputCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  // The text format keeps "=1+1" and "0138" as text even after the cell is edited.
  if (typeof cell === 'string') return { value: cell, type: String, format: '@' };
  if ('date' in cell) return { value: new Date(`${cell.date}T00:00:00Z`), format: 'yyyy-mm-dd' };
  const fraction = cell.fractionDigits > 0 ? `.${'0'.repeat(cell.fractionDigits)}` : '';
  // A cell stores a double, which preserves the at most 15 digits of an amount or a rate.
  return { value: Number(cell.decimal), format: `#,##0${fraction}` };
}

export async function writeXlsx({ name, columns, rows }: OutputSheet): Promise<Uint8Array> {
  const headerRow = columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' }));
  const buffer = await writeXlsxFile([headerRow, ...rows.map((row) => row.map(convertCell))], {
    sheet: name,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toArrayBuffer();
  return new Uint8Array(buffer);
}
