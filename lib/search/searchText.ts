import type { SqlFragment } from '../database/statements';

/** Folds case, width, accents and spacing, which SQLite's `lower` and LIKE do for ASCII only. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export interface NameSearch {
  /** Matches a prefix of `initials` or a substring of `search_name`. */
  condition: SqlFragment;
  /** A leading ORDER BY term, with its comma, that puts prefix matches first. */
  rank: SqlFragment;
}

/** `instr` has no wildcards, so `%` and `_` are ordinary characters. A blank text matches all. */
export function buildNameSearch(searchText: string): NameSearch {
  const query = foldSearchText(searchText);
  if (query === '') {
    return { condition: { sql: 'TRUE', parameters: [] }, rank: { sql: '', parameters: [] } };
  }
  const parameters = [query, query];
  return {
    condition: { sql: '(instr(initials, ?) = 1 OR instr(search_name, ?) > 0)', parameters },
    rank: { sql: '(instr(initials, ?) = 1 OR instr(search_name, ?) = 1) DESC,', parameters },
  };
}
