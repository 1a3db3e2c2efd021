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

/**
 * Matches a prefix of `initials` or a substring of `search_name` against a folded `query`.
 * `instr` has no wildcards, so `%` and `_` are ordinary characters.
 */
export function buildNameCondition(query: string): SqlFragment {
  return {
    sql: '(instr(initials, ?) = 1 OR instr(search_name, ?) > 0)',
    parameters: [query, query],
  };
}

/** An ORDER BY term that puts prefix matches before substring matches. */
export function buildNameRank(query: string): SqlFragment {
  return {
    sql: '(instr(initials, ?) = 1 OR instr(search_name, ?) = 1) DESC',
    parameters: [query, query],
  };
}
