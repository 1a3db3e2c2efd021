import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|', '，'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;

export type HeaderPredicate = (text: string) => boolean;

/** Returns the most frequent of `widths`, the larger on a tie. */
export function findCommonWidth(widths: number[]): { width: number; rowCount: number } {
  const rowCounts = new Map<number, number>();
  let common = { width: 0, rowCount: 0 };
  for (const width of widths) {
    const rowCount = (rowCounts.get(width) ?? 0) + 1;
    rowCounts.set(width, rowCount);
    if (rowCount > common.rowCount || (rowCount === common.rowCount && width > common.width)) {
      common = { width, rowCount };
    }
  }
  return common;
}

/**
 * Chooses the delimiter that yields the most known headers in one row, then the most rows of equal
 * width. Papa Parse's own guess is misled by title rows and decimal commas.
 */
export function detectDelimiter(text: string, isKnownHeader: HeaderPredicate): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: true })
      .data.slice(0, SAMPLE_ROW_COUNT)
      .filter((row) => row.length > 1);
    return {
      delimiter,
      headerCount: Math.max(0, ...rows.map((row) => row.filter(isKnownHeader).length)),
      ...findCommonWidth(rows.map((row) => row.length)),
    };
  });
  return candidates.reduce((best, candidate) => {
    const advantage =
      candidate.headerCount - best.headerCount ||
      candidate.rowCount - best.rowCount ||
      candidate.width - best.width;
    return advantage > 0 ? candidate : best;
  }).delimiter;
}
