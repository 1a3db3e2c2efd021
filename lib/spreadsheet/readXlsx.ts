import readXlsxFile from 'read-excel-file/universal';
import { SpreadsheetError } from './errors';
import { reportProgress, scaleProgress, type ProgressListener } from './progress';
import type { Cell, Sheet, SheetRow } from './types';
import { prepareXlsxArchive } from './xlsxArchive';
import { fillMergedCells } from './xlsxMerges';

/** Excel shows 15 significant digits; the rest is binary noise, as in 72.49999999999999. */
const SIGNIFICANT_DIGITS = 15;

function convertCell(value: unknown): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') {
    return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS));
  }
  // The reader maps a date serial to UTC, so the UTC day is the day shown in the sheet.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(value);
}

function convertRows(data: unknown[][]): SheetRow[] {
  const rows: SheetRow[] = [];
  data.forEach((values, index) => {
    if (values.some((value) => value !== null)) {
      rows.push({ rowNumber: index + 1, cells: values.map(convertCell) });
    }
  });
  return rows;
}

export async function readXlsx(bytes: Uint8Array, onProgress?: ProgressListener): Promise<Sheet[]> {
  let sheets: Sheet[];
  try {
    const { archive, mergedRanges } = await prepareXlsxArchive(
      bytes,
      scaleProgress(onProgress, 0, 0.4),
    );
    // The reader lists a chart sheet too, with no data.
    sheets = (await readXlsxFile(archive)).map(({ sheet, data = [] }, index) => {
      const rows = convertRows(data);
      fillMergedCells(rows, mergedRanges[index] ?? []);
      return { name: sheet, format: 'xlsx', rows };
    });
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError({ code: 'damagedWorkbook' }, { cause: error });
  }
  await reportProgress(onProgress, 1);
  return sheets;
}
