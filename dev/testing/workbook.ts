import writeXlsxFile from 'write-excel-file/universal-single-thread';

type TestCell =
  | string
  | number
  | null
  | { value: string | number; format?: string; rowSpan?: number; columnSpan?: number };

/** Builds an .xlsx file from rows by sheet name. Cells that a merge covers must be null. */
export async function buildWorkbook(sheets: Record<string, TestCell[][]>) {
  const file = writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })));
  return new Uint8Array(await file.toArrayBuffer());
}
