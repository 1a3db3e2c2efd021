import { countCharacters, TEXT_LIMITS } from '../database/validation';
import { parseAmount } from '../money/amount';
import type { ParseResult } from '../money/parseResult';
import { parseQuantity } from '../money/quantity';
import { parseRate } from '../money/rate';
import type { Cell, RowSpan, SheetRow } from '../spreadsheet/types';
import { isMergedFromAbove } from '../spreadsheet/xlsxMerges';
import type { Field } from './fields';
import { isEmptyMarker, parseFlag } from './keywords';
import { normalizeNumberCell } from './numberText';
import type { RejectedRow, RejectionReason } from './rejection';
import type { Table } from './table';
import { cleanCell, collapseSpaces } from './text';

const MAX_QUOTED_LENGTH = 40;
const FORMULA_ERROR = /^#(?:REF!|VALUE!|DIV\/0!|NAME\?|N\/A|NUM!|NULL!|SPILL!|CALC!)$/;
/** The replacement character and C1 controls are the traces of an earlier wrong decoding. */
const GARBLED_TEXT = /[\uFFFD\u0080-\u009F]/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** Excel keeps 15 digits of a number and replaces the rest with zeros. */
const MIN_ROUNDED_NUMBER = 1e15;
const QUANTITY_UNIT = /^[x×*]\s*|\s*(?:pcs?|x|[件个個盒瓶支包套双袋罐条只])$/i;
/** A merged cell of these fields belongs to its first row: repeating it could multiply an amount. */
const UNSHARED_FIELDS = new Set<Field>([
  'productName',
  'contactName',
  'quantity',
  'unitPrice',
  'lineTotal',
  'unitCost',
  'shippingFee',
  'discount',
  'otherFees',
  'amountPaid',
]);

/** Reads the cells of one row. A bad cell reads as empty, and the first one sets `rejection`. */
export class RowReader {
  rejection: RejectedRow | null = null;

  constructor(
    readonly table: Table,
    readonly row: SheetRow,
  ) {
    const { rowNumber } = row;
    const causeRowNumber = table.otherHeaderRowNumbers.get(row);
    if (causeRowNumber) this.rejection = { rowNumber, reason: 'otherColumns', causeRowNumber };
    else if (table.isShifted(row)) this.rejection = { rowNumber, reason: 'extraCells' };
  }

  private getCell(field: Field): Cell | undefined {
    const columnIndex = this.table.mapping[field];
    if (columnIndex === undefined) return undefined;
    return this.isMergedFromAbove(field) && UNSHARED_FIELDS.has(field)
      ? ''
      : this.row.cells[columnIndex];
  }

  private isMergedFromAbove(field: Field): boolean {
    return isMergedFromAbove(this.row, this.table.mapping[field]);
  }

  getMergedSpan(field: Field): RowSpan | undefined {
    return this.row.mergedSpans?.get(this.table.mapping[field] ?? -1);
  }

  /** False for an empty cell, and for one whose value is merged from an earlier row. */
  hasOwnText(field: Field): boolean {
    return this.getText(field) !== '' && !this.isMergedFromAbove(field);
  }

  getText(field: Field): string {
    return cleanCell(this.getCell(field));
  }

  reject(field: Field, reason: RejectionReason): null {
    if (this.rejection) return null;
    if (reason === 'empty' && this.isMergedFromAbove(field))
      return this.reject(field, 'mergedCell');
    const text = this.getText(field);
    this.rejection = {
      rowNumber: this.row.rowNumber,
      reason: FORMULA_ERROR.test(text) ? 'formulaError' : reason,
      field,
      text: Array.from(text).slice(0, MAX_QUOTED_LENGTH).join(''),
    };
    return null;
  }

  readText(field: Field, maxLength: number): string | null {
    const text = this.getText(field);
    if (text === '') return null;
    if (FORMULA_ERROR.test(text)) return this.reject(field, 'formulaError');
    if (GARBLED_TEXT.test(text)) return this.reject(field, 'garbledText');
    const isTooLong = text.length > maxLength && countCharacters(text) > maxLength;
    return isTooLong ? this.reject(field, 'tooLong') : text;
  }

  readName(field: Field): string | null {
    const name = this.readText(field, TEXT_LIMITS.name);
    return name && collapseSpaces(name);
  }

  /** Reads a phone, tracking or order number as text, unless Excel has already rounded it. */
  readIdentifier(field: Field, maxLength: number): string | null {
    const cell = this.getCell(field);
    const isRounded =
      typeof cell === 'number'
        ? cell >= MIN_ROUNDED_NUMBER
        : SCIENTIFIC_NOTATION.test(this.getText(field));
    return isRounded ? this.reject(field, 'roundedNumber') : this.readText(field, maxLength);
  }

  /** Like `readIdentifier`, but a marker such as "-" or "无" reads as empty. */
  readOptionalIdentifier(field: Field, maxLength: number): string | null {
    const text = this.readIdentifier(field, maxLength);
    return text === null || isEmptyMarker(text) ? null : text;
  }

  /** Reads an optional cell with `parse`, which returns null for text that it does not know. */
  readKeyword<Value>(
    field: Field,
    parse: (text: string) => Value | null,
    reason: RejectionReason,
  ): Value | null {
    const text = this.getText(field);
    return text === '' ? null : (parse(text) ?? this.reject(field, reason));
  }

  readFlag(field: Field): boolean | null {
    return this.readKeyword(field, parseFlag, 'invalidFlag');
  }

  private readNumber<Value>(
    field: Field,
    parse: (text: string) => ParseResult<Value>,
    decimalMark = this.table.decimalMark,
  ): Value | null {
    const text = this.getText(field);
    if (text === '' || isEmptyMarker(text)) return null;
    const isNumeric = typeof this.getCell(field) === 'number';
    const result = parse(normalizeNumberCell(text, isNumeric ? '.' : decimalMark));
    return result.ok ? result.value : this.reject(field, result.reason);
  }

  readAmount(field: Field, currency: string): number | null {
    const amount = this.readNumber(field, (text) => parseAmount(text, currency));
    if (amount === null) return null;
    const headerCurrencies = this.table.getHeaderCurrencies(field);
    const isForeign = headerCurrencies.length > 0 && !headerCurrencies.includes(currency);
    return isForeign ? this.reject(field, 'wrongCurrency') : amount;
  }

  readQuantity(field: Field): number | null {
    return this.readNumber(field, (text) => parseQuantity(text.replace(QUANTITY_UNIT, '')));
  }

  readRate(field: Field): string | null {
    // Three decimals are usual in a rate, so 7.125 is never read as 7125.
    const hasDecimalComma = this.table.decimalMark === ',' && !this.getText(field).includes('.');
    return this.readNumber(field, parseRate, hasDecimalComma ? ',' : null);
  }
}
