import type { Cell } from '../spreadsheet/types';

const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** `="0138"` and `'0138` are how other programs keep Excel from reading digits as a number. */
const TEXT_GUARD = /^(?:="([^"]*)"|'([+\d][\d -]*))$/;

export function cleanCell(cell: Cell | undefined): string {
  if (cell === undefined || cell === '') return '';
  if (typeof cell === 'number') return String(cell);
  const text = cell.replace(INVISIBLE_CHARACTERS, '').trim();
  const guarded = TEXT_GUARD.exec(text);
  return guarded ? (guarded[1] ?? guarded[2] ?? '') : text;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Makes names equal when they differ only in letter case, character width or spacing. */
export function buildNameKey(name: string): string {
  return collapseSpaces(name.normalize('NFKC').toLowerCase()).trim();
}

/** Like `buildNameKey`, but also drops spaces and punctuation: for headers and fixed words. */
export function buildKeyword(text: string): string {
  return buildNameKey(text).replace(/[\s_\-./#:*?'"()[\]【】]/g, '');
}

/** Caches `compute` by its argument. Columns repeat few distinct dates, names and flags. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}
