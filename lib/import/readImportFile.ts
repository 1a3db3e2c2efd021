import type { Encoding } from '../spreadsheet/encoding';
import type { ProgressListener } from '../spreadsheet/progress';
import { readSpreadsheet } from '../spreadsheet/readSpreadsheet';
import type { Sheet } from '../spreadsheet/types';
import type { ImportKind } from './fields';
import { countMappedColumns, detectLayout, isKnownHeader } from './headers';
import type { ImportSource } from './previewImport';

export function buildImportSource(kind: ImportKind, sheet: Sheet): ImportSource {
  return { kind, sheet, ...detectLayout(kind, sheet) };
}

/** Reads a file and matches the columns of the earliest sheet whose header names the most fields. */
export async function readImportFile(
  kind: ImportKind,
  bytes: Uint8Array,
  encoding: Encoding,
  onProgress?: ProgressListener,
): Promise<{ sheets: Sheet[]; source: ImportSource }> {
  const sheets = await readSpreadsheet(bytes, {
    encoding,
    isKnownHeader: (text) => isKnownHeader(kind, text),
    onProgress,
  });
  const source = sheets
    .map((sheet) => buildImportSource(kind, sheet))
    .reduce((best, candidate) =>
      countMappedColumns(candidate.mapping) > countMappedColumns(best.mapping) ? candidate : best,
    );
  return { sheets, source };
}
