import type { Cell, Sheet } from '../spreadsheet/types';
import {
  FIELDS,
  listMissingFields,
  type ColumnMapping,
  type Field,
  type ImportKind,
} from './fields';
import { CONTACT_HEADER_ALIASES, HEADER_ALIASES } from './headerAliases';
import { buildKeyword, cleanCell } from './text';

const HEADER_SEARCH_ROW_COUNT = 30;
/** A unit or remark after the name, as in "Price (USD)" or "进价【日元】". */
const HEADER_SUFFIX = /[(（[【]([^)）\]】]*)[)）\]】]\s*\*?$/;
/** A suffix that changes the unit, as in "汇率(100日元)" or "Cost (total)". */
const SCALING_SUFFIX = /100|[百千万萬总總]|合[计計]|total/i;
const FIGURE = /^[\d\s.,/+-]*\d\s*$/;

export interface TableLayout {
  /** Index of the header in `sheet.rows`, or -1 for a sheet without one. */
  headerIndex: number;
  mapping: ColumnMapping;
}

type AliasIndex = Map<string, { field: Field; rank: number }>;
const aliasIndexes = new Map<ImportKind, AliasIndex>();

function getAliasIndex(kind: ImportKind): AliasIndex {
  const cached = aliasIndexes.get(kind);
  if (cached) return cached;
  const aliasIndex: AliasIndex = new Map();
  for (const field of FIELDS[kind]) {
    const extraAliases = kind === 'contacts' ? CONTACT_HEADER_ALIASES[field] : undefined;
    const aliases = [...HEADER_ALIASES[field].split('|'), ...(extraAliases?.split('|') ?? [])];
    aliases.forEach((alias, rank) => aliasIndex.set(buildKeyword(alias), { field, rank }));
  }
  aliasIndexes.set(kind, aliasIndex);
  return aliasIndex;
}

export function getHeaderSuffix(header: string): string {
  return HEADER_SUFFIX.exec(header)?.[1]?.trim() ?? '';
}

function matchHeader(kind: ImportKind, header: string): { field: Field; rank: number } | undefined {
  const aliasIndex = getAliasIndex(kind);
  // "Discount (%)" is not an amount.
  if (/[%％]/.test(header)) return undefined;
  const match = aliasIndex.get(buildKeyword(header));
  if (match || SCALING_SUFFIX.test(getHeaderSuffix(header))) return match;
  return aliasIndex.get(buildKeyword(header.replace(HEADER_SUFFIX, '')));
}

export function isKnownHeader(kind: ImportKind, text: string): boolean {
  return matchHeader(kind, cleanCell(text)) !== undefined;
}

/** Where several columns match one field, the most specific spelling wins, then the leftmost. */
export function matchColumns(kind: ImportKind, headerCells: Cell[]): ColumnMapping {
  const headers = headerCells.map(cleanCell);
  const mapping: ColumnMapping = {};
  const ranks = new Map<Field, number>();
  headers.forEach((header, columnIndex) => {
    const match = matchHeader(kind, header);
    if (!match || match.rank >= (ranks.get(match.field) ?? Infinity)) return;
    mapping[match.field] = columnIndex;
    ranks.set(match.field, match.rank);
  });
  if (kind !== 'orders') return mapping;

  // Without a cost column, a plain "Currency" column can only describe the prices.
  const { purchaseCurrency, ...otherColumns } = mapping;
  const describesPrices = mapping.unitCost === undefined && mapping.saleCurrency === undefined;
  return describesPrices && purchaseCurrency !== undefined
    ? { ...otherColumns, saleCurrency: purchaseCurrency }
    : mapping;
}

export function countMappedColumns(mapping: ColumnMapping): number {
  return Object.keys(mapping).length;
}

/** True for a row without figures that names at least two fields, in over half of its cells. */
export function isHeaderRow(kind: ImportKind, cells: Cell[]): boolean {
  if (cells.some((cell) => typeof cell === 'number' || FIGURE.test(cell))) return false;
  const fieldCount = countMappedColumns(matchColumns(kind, cells));
  return fieldCount >= 2 && fieldCount * 2 > cells.filter(cleanCell).length;
}

/**
 * The header is the earliest row that names the most fields, or else the earliest widest row. A
 * complete table above that row comes first, so that its rows are not skipped as a title.
 */
export function detectLayout(kind: ImportKind, sheet: Sheet): TableLayout {
  const candidates = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, headerIndex) => ({
    headerIndex,
    mapping: matchColumns(kind, cells),
    isHeader: isHeaderRow(kind, cells),
    width: cells.filter((cell) => cleanCell(cell) !== '').length,
  }));
  const bestCandidate = candidates.reduce((best, candidate) => {
    const matchCount = countMappedColumns(candidate.mapping);
    const advantage = matchCount - countMappedColumns(best.mapping);
    const isWider = matchCount === 0 && candidate.width > best.width;
    return advantage > 0 || (advantage === 0 && isWider) ? candidate : best;
  });
  const earlierCandidate = candidates
    .slice(0, Math.max(bestCandidate.headerIndex - 1, 0))
    .find(({ isHeader, mapping }) => isHeader && listMissingFields(kind, mapping).length === 0);
  const { headerIndex, mapping } = earlierCandidate ?? bestCandidate;
  return { headerIndex, mapping };
}
