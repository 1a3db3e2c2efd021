import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SpreadsheetError } from './errors';
import {
  MAX_EXPANDED_BYTES,
  MAX_EXPANDED_MEGABYTES,
  MAX_XLSX_GRID_CELLS,
  MAX_XLSX_ROWS,
} from './limits';
import { reportProgress, reportProgressBeforeBlocking, type ProgressListener } from './progress';
import { listMergedRanges, type MergedRange } from './xlsxMerges';
import { convertFormattedNumbersToText, readNumberFormatters } from './xlsxNumberFormats';
import { listSheetPaths, parseColumnNumber } from './xlsxXml';

interface PreparedWorkbook {
  archive: Uint8Array;
  /** One list per sheet, in tab order. */
  mergedRanges: MergedRange[][];
}

const XML_PART = /^xl\/.*\.(xml|rels)$/;
const WORKSHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/;
const UNCALCULATED_CELL =
  /<c r="(\w+)"(?: s="\d+"| t="n")*><f[^>]*>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const EXCEL_LAST_ROW = 1_048_576;

function assertExpandedSize(bytes: Uint8Array): void {
  let expandedBytes = 0;
  // The filter sees the zip directory, and rejecting every entry means that none is inflated.
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (XML_PART.test(name)) expandedBytes += originalSize;
      return false;
    },
  });
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new SpreadsheetError({ code: 'expandedTooLarge', limit: MAX_EXPANDED_MEGABYTES });
  }
}

/** Returns the size of the grid that the worksheet's values span; throws past the row limit. */
function measureWorksheet(xml: string): number {
  // A cell that is not self-closing has content; cells that only carry a style do not count.
  const filledCell = /<(?:\w+:)?c\s[^>]*?\br="([A-Z]+)(\d+)"[^>/]*>(?!<\/)/g;
  let rowCount = 0;
  let lastRow = '';
  let lastColumn = 0;
  for (const [, letters = '', row = ''] of xml.matchAll(filledCell)) {
    lastColumn = Math.max(lastColumn, parseColumnNumber(letters));
    if (row === lastRow) continue;
    lastRow = row;
    rowCount += 1;
    if (rowCount - 1 > MAX_XLSX_ROWS) {
      throw new SpreadsheetError({ code: 'tooManyRows', limit: MAX_XLSX_ROWS });
    }
  }
  for (const [, row] of xml.matchAll(/<(?:\w+:)?row\s[^>]*?\br="(\d{7,})"/g)) {
    if (Number(row) > EXCEL_LAST_ROW) throw new SpreadsheetError({ code: 'damagedWorkbook' });
  }
  return Number(lastRow) * lastColumn;
}

/**
 * read-excel-file reads `#REF!`, and a formula that was saved without its result, as an empty cell.
 * That would turn a broken discount into none, so both become text that the importer rejects.
 */
function convertErrorCellsToText(xml: string): string {
  return xml
    .replace(/(<(?:\w+:)?c\s[^>]*?\bt=)"e"/g, '$1"str"')
    .replace(UNCALCULATED_CELL, '<c r="$1" t="str"><v>#N/A</v></c>');
}

/**
 * Enforces the size limits before any parsing, and returns the workbook's XML parts as an
 * uncompressed archive: read-excel-file inflates large parts in a Worker, which Hermes lacks.
 */
export async function prepareXlsxArchive(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<PreparedWorkbook> {
  await reportProgressBeforeBlocking(onProgress, 0);
  assertExpandedSize(bytes);
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
  const worksheets = Object.entries(parts).filter(([name]) => WORKSHEET_PART.test(name));
  const readPart = (name: string): string => strFromU8(parts[name] ?? new Uint8Array());
  const formatters = readNumberFormatters(readPart('xl/styles.xml'));
  const rangesByPath = new Map<string, MergedRange[]>();
  let gridCellCount = 0;
  for (const [index, [name, content]] of worksheets.entries()) {
    await reportProgress(onProgress, (index + 1) / (worksheets.length + 1));
    const xml = strFromU8(content);
    gridCellCount += measureWorksheet(xml);
    if (gridCellCount > MAX_XLSX_GRID_CELLS) {
      throw new SpreadsheetError({ code: 'gridTooLarge', limit: MAX_XLSX_GRID_CELLS });
    }
    rangesByPath.set(name, listMergedRanges(xml));
    const convertedXml = convertFormattedNumbersToText(convertErrorCellsToText(xml), formatters);
    if (convertedXml !== xml) parts[name] = strToU8(convertedXml);
  }
  await reportProgressBeforeBlocking(onProgress, 1);
  const sheetPaths = listSheetPaths(
    readPart('xl/workbook.xml'),
    readPart('xl/_rels/workbook.xml.rels'),
  );
  return {
    archive: zipSync(parts, { level: 0 }),
    mergedRanges: sheetPaths.map((path) => rangesByPath.get(path) ?? []),
  };
}
