import { TEXT_LIMITS } from '../database/validation';
import { AGENT_LEVELS } from '../products/product';
import { processInBatches, type ProgressListener } from '../spreadsheet/progress';
import { isCatalogCaption, listFilledTexts, listFooterRows } from './captions';
import { AGENT_PRICE_FIELDS } from './fields';
import { isEmptyMarker, parseContactKind, parseLevel } from './keywords';
import { readCurrency } from './rowCurrency';
import { RowReader } from './rowReader';
import type { Table } from './table';
import {
  buildEmptyQuestions,
  type ContactRecord,
  type ImportOptions,
  type ImportQuestions,
  type ParsedRows,
  type ProductRecord,
} from './types';

const SELLING_PRICE_FIELDS = ['retailPrice', ...AGENT_PRICE_FIELDS] as const;

async function parseRows<Item>(
  table: Table,
  readRecord: (reader: RowReader, questions: ImportQuestions) => Item,
  onProgress?: ProgressListener,
): Promise<ParsedRows<Item>> {
  const parsed: ParsedRows<Item> = {
    records: [],
    rejectedRows: [],
    nameOnlyRowNumbers: [],
    questions: buildEmptyQuestions(),
  };
  const footerRows = listFooterRows(table.rows);
  await processInBatches(
    table.rows,
    (rows) => {
      for (const row of rows) {
        if (footerRows.has(row) || isCatalogCaption(row)) {
          parsed.rejectedRows.push({ rowNumber: row.rowNumber, reason: 'captionRow' });
          continue;
        }
        const reader = new RowReader(table, row);
        const record = readRecord(reader, parsed.questions);
        if (reader.rejection) {
          parsed.rejectedRows.push(reader.rejection);
          continue;
        }
        parsed.records.push(record);
        if (listFilledTexts(row).length === 1) parsed.nameOnlyRowNumbers.push(row.rowNumber);
      }
    },
    onProgress,
  );
  const isNameList = parsed.nameOnlyRowNumbers.length === parsed.records.length;
  return isNameList ? { ...parsed, nameOnlyRowNumbers: [] } : parsed;
}

/** Without a cost column, a currency column can only describe the selling prices. */
function rejectForeignPrices(reader: RowReader, saleCurrency: string): void {
  const { mapping, findCurrencies } = reader.table;
  const currencyText = reader.getText('purchaseCurrency');
  if (mapping.purchasePrice !== undefined || currencyText === '') return;
  if (findCurrencies(currencyText).includes(saleCurrency)) return;
  const priceField = SELLING_PRICE_FIELDS.find((field) => reader.getText(field) !== '');
  if (priceField) reader.reject(priceField, 'wrongCurrency');
}

function readProduct(
  reader: RowReader,
  options: ImportOptions,
  questions: ImportQuestions,
): ProductRecord {
  const name = reader.readName('productName') ?? reader.reject('productName', 'empty') ?? '';
  const { currency: purchaseCurrency, isAssumed } = readCurrency(
    reader,
    'purchaseCurrency',
    'purchasePrice',
    [options.purchaseCurrency, options.saleCurrency],
  );
  questions.usesPurchaseCurrency ||= isAssumed;
  rejectForeignPrices(reader, options.saleCurrency);
  return {
    rowNumber: reader.row.rowNumber,
    name,
    purchasePrice: reader.readAmount('purchasePrice', purchaseCurrency),
    purchaseCurrency,
    retailPrice: reader.readAmount('retailPrice', options.saleCurrency),
    agentPrices: AGENT_PRICE_FIELDS.map((field) => reader.readAmount(field, options.saleCurrency)),
    customInitials: reader.readText('initials', TEXT_LIMITS.initials),
    stockNote: reader.readText('stockNote', TEXT_LIMITS.note),
    photoKey: null,
    archived: reader.readFlag('archived') ?? false,
    exportedId: reader.getText('recordId') || undefined,
  };
}

function readContact(reader: RowReader): ContactRecord {
  const name = reader.readName('contactName') ?? reader.reject('contactName', 'empty') ?? '';
  const level = isEmptyMarker(reader.getText('agentLevel'))
    ? null
    : reader.readKeyword('agentLevel', parseLevel, 'invalidLevel');
  const agentLevel = AGENT_LEVELS.find((candidate) => candidate === level) ?? null;
  const kind =
    reader.readKeyword('contactKind', parseContactKind, 'invalidContactKind') ??
    (agentLevel === null ? 'customer' : 'agent');
  if (kind === 'agent' && agentLevel === null) reader.reject('agentLevel', 'invalidLevel');
  return {
    rowNumber: reader.row.rowNumber,
    kind,
    name,
    phone: reader.readOptionalIdentifier('phone', TEXT_LIMITS.phone),
    address: reader.readText('address', TEXT_LIMITS.address),
    agentLevel: kind === 'agent' ? agentLevel : null,
    note: reader.readText('note', TEXT_LIMITS.note),
    archived: reader.readFlag('archived') ?? false,
    exportedId: reader.getText('recordId') || undefined,
  };
}

export function parseProducts(
  table: Table,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ParsedRows<ProductRecord>> {
  return parseRows(
    table,
    (reader, questions) => readProduct(reader, options, questions),
    onProgress,
  );
}

export function parseContacts(
  table: Table,
  onProgress?: ProgressListener,
): Promise<ParsedRows<ContactRecord>> {
  return parseRows(table, readContact, onProgress);
}
