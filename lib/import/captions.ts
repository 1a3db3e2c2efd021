import type { SheetRow } from '../spreadsheet/types';
import { getOwnCells } from '../spreadsheet/xlsxMerges';
import { isTotalLabel } from './keywords';
import type { Table } from './table';
import { cleanCell } from './text';

const FOOTNOTE_PATTERNS = [
  /^[*※＊]|^[-=_~`—…]{3,}/,
  /^(?:notes?|remarks?|source|n\.?b\.?|[备備]?[注註]意?|[说說]明|提示|[来來]源|制表人?|製表人?|[审審]核人?)\s*[:：]/i,
  /^(?:generated|exported|printed|updated|last updated|prepared)(?::| (?:on|at|by|from)\b)|^end of (?:report|list|file|data)|^(?:导出|更新|打印)(?:时间|日期)/i,
  /^共\s*\d+\s*[条條个個项項人位种]|^\d+ (?:rows|records|items|products|contacts)\b/i,
  // A sentence. An abbreviation such as "Ltd." or "oz." does not end one.
  /。$|^(?:\S+ ){4,}\S{4,}\.$/,
];

export function listFilledTexts(row: SheetRow): string[] {
  return getOwnCells(row).map(cleanCell).filter(Boolean);
}

/** True for a total, a title, a row of units or a footnote, none of which belongs to an order. */
export function isOrderCaption({ mapping }: Table, row: SheetRow): boolean {
  const { orderNumber, orderDate = -1, customer = -1, ...contentColumns } = mapping;
  const { product = -1, unitPrice = mapping.lineTotal ?? -1 } = mapping;
  const cells = getOwnCells(row);
  const productText = cleanCell(cells[product]);
  const hasIdentity = cleanCell(cells[orderDate]) !== '' && cleanCell(cells[customer]) !== '';
  if (!hasIdentity && isTotalLabel(productText)) return true;
  if (productText !== '' && cleanCell(cells[unitPrice]) !== '') return false;
  const texts = cells.map(cleanCell);
  const labelIndex = texts.findIndex(Boolean);
  if (isTotalLabel(texts[labelIndex] ?? '')) return true;
  // With no product and no figure, the row cannot change a total.
  if (productText === '' && !/[\d０-９]/.test(texts.join(''))) return true;
  return texts.filter(Boolean).length === 1 && !Object.values(contentColumns).includes(labelIndex);
}

/** True for a total or a footnote in a file of products or contacts. */
export function isCatalogCaption(row: SheetRow): boolean {
  const [label = '', ...otherTexts] = listFilledTexts(row);
  if (isTotalLabel(label)) return otherTexts.every((text) => /\d/.test(text));
  return otherTexts.length === 0 && FOOTNOTE_PATTERNS.some((pattern) => pattern.test(label));
}

/**
 * Returns the single-cell rows at the end of a table that an empty row separates from it. In a table
 * that has single-cell rows of its own, they may be more names, so none is returned.
 */
export function listFooterRows(rows: SheetRow[]): Set<SheetRow> {
  const footerIndex = rows.findIndex(
    (row) => listFilledTexts(row).length === 1 && !isCatalogCaption(row),
  );
  const footerRows = rows.slice(footerIndex);
  const lastTableRow = rows[footerIndex - 1];
  const isFooter =
    lastTableRow !== undefined &&
    (footerRows[0]?.rowNumber ?? 0) > lastTableRow.rowNumber + 1 &&
    footerRows.every((row) => listFilledTexts(row).length === 1);
  return new Set(isFooter ? footerRows : []);
}
