import Papa from 'papaparse';
import { detectDelimiter, type HeaderPredicate } from './csvDelimiter';
import { SpreadsheetError } from './errors';
import { MAX_CSV_ROWS } from './limits';
import { reportProgress, type ProgressListener } from './progress';
import type { Sheet, SheetRow } from './types';

const CHUNK_LENGTH = 512 * 1024;

/** Papa Parse recognises a quoted field only when the quote directly follows the delimiter. */
function trimAroundQuotedFields(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} `) && !/^ +"/m.test(text)) return text;
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedField, '$1$2');
}

export function readCsv(
  source: string,
  isKnownHeader: HeaderPredicate,
  onProgress?: ProgressListener,
): Promise<Sheet> {
  const text = source.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text, isKnownHeader);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  async function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An error past the last row is in the partial row that the next chunk parses again.
    const errorRow = errors.find(({ row }) => row !== undefined && row < data.length)?.row;
    // A stray quote swallows the rows after it, so no part of such a file can be trusted.
    if (errorRow !== undefined) {
      throw new SpreadsheetError({ code: 'unbalancedQuote', rowNumber: rowNumber + errorRow + 1 });
    }
    for (const cells of data) {
      rowNumber += 1;
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells });
    }
    if (rows.length - 1 > MAX_CSV_ROWS) {
      throw new SpreadsheetError({ code: 'tooManyRows', limit: MAX_CSV_ROWS });
    }
    await reportProgress(onProgress, meta.cursor / Math.max(text.length, 1));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(trimAroundQuotedFields(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        appendChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve({ name: '', format: 'csv', rows }),
    });
  });
}
