import type { HeaderPredicate } from './csvDelimiter';
import { decodeText, type Encoding } from './encoding';
import { SpreadsheetError } from './errors';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from './limits';
import { scaleProgress, type ProgressListener } from './progress';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import type { Sheet } from './types';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, WPS .et files and password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1];

export interface ReadOptions {
  /** Applies to CSV files only. */
  encoding: Encoding;
  isKnownHeader: HeaderPredicate;
  onProgress?: ProgressListener;
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function readCsvBytes(
  bytes: Uint8Array,
  { encoding, isKnownHeader, onProgress }: ReadOptions,
): Promise<Sheet> {
  const text = await decodeText(bytes, encoding, scaleProgress(onProgress, 0, 0.6));
  return readCsv(text, isKnownHeader, scaleProgress(onProgress, 0.6, 1));
}

/** Call this with the size that the file picker reports, before loading the file into memory. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new SpreadsheetError({ code: 'fileTooLarge', limit: MAX_FILE_MEGABYTES });
  }
}

/**
 * Returns the non-empty sheets of an .xlsx or CSV file, or throws SpreadsheetError. The content
 * decides the format, because chat apps often strip or change file extensions.
 */
export async function readSpreadsheet(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<[Sheet, ...Sheet[]]> {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new SpreadsheetError({ code: 'legacyWorkbook' });
  }
  const sheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readXlsx(bytes, options.onProgress)
    : [await readCsvBytes(bytes, options)];
  const [firstSheet, ...otherSheets] = sheets.filter(({ rows }) => rows.length > 0);
  if (!firstSheet) throw new SpreadsheetError({ code: 'emptyFile' });
  return [firstSheet, ...otherSheets];
}
