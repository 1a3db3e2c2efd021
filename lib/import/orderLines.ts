import { TEXT_LIMITS } from '../database/validation';
import { PRICE_LEVELS, RETAIL_LEVEL } from '../products/product';
import { parseLevel } from './keywords';
import { readCurrency } from './rowCurrency';
import type { RowReader } from './rowReader';
import type { ImportOptions, ImportQuestions, LineRecord } from './types';

export interface OrderContext {
  options: ImportOptions;
  /** Collects what the rows leave open. */
  questions: ImportQuestions;
}

/** Returns the sale currency of an order. Its first row decides, and the others must agree. */
export function readSaleCurrency(
  [firstReader, ...otherReaders]: [RowReader, ...RowReader[]],
  { options, questions }: OrderContext,
): string {
  const priceField = firstReader.getText('unitPrice') === '' ? 'lineTotal' : 'unitPrice';
  const { currency, isAssumed } = readCurrency(firstReader, 'saleCurrency', priceField, [
    options.saleCurrency,
  ]);
  questions.usesSaleCurrency ||= isAssumed;
  for (const reader of otherReaders) {
    if (reader.getText('saleCurrency') === '') continue;
    if (readCurrency(reader, 'saleCurrency', priceField, [currency]).currency !== currency) {
      reader.reject('saleCurrency', 'conflictingValue');
    }
  }
  return currency;
}

function readUnitSale(reader: RowReader, quantity: number, saleCurrency: string): number | null {
  const { mapping } = reader.table;
  const isDerived =
    mapping.unitPrice === undefined ||
    (reader.getText('unitPrice') === '' && reader.getText('lineTotal') !== '');
  const field = isDerived ? 'lineTotal' : 'unitPrice';
  const amount = reader.readAmount(field, saleCurrency) ?? reader.reject(field, 'empty');
  if (!isDerived || amount === null) return amount;
  return amount % quantity === 0 ? amount / quantity : reader.reject(field, 'indivisibleTotal');
}

/**
 * Reads one line per row. A line that states no purchase currency or rate takes them from the lines
 * above it in the order, as merged cells imply. `exchangeRate` stays null if none of them has one.
 */
export function readLines(
  readers: RowReader[],
  saleCurrency: string,
  { options, questions }: OrderContext,
): LineRecord[] {
  const rates = new Map<string, string>();
  let columnCurrency: string | null = null;

  return readers.map((reader) => {
    const name = reader.readName('product') ?? reader.reject('product', 'empty');
    const quantity = reader.readQuantity('quantity') ?? reader.reject('quantity', 'empty') ?? 1;
    const unitSale = readUnitSale(reader, quantity, saleCurrency);
    const level = reader.readKeyword('priceLevel', parseLevel, 'invalidLevel');

    const { currency, isAssumed } = readCurrency(reader, 'purchaseCurrency', 'unitCost', [
      columnCurrency ?? options.purchaseCurrency,
      saleCurrency,
    ]);
    questions.usesPurchaseCurrency ||= isAssumed && columnCurrency === null;
    if (reader.getText('purchaseCurrency') !== '') columnCurrency = currency;

    const unitCost = reader.readAmount('unitCost', currency);
    const rate = reader.readRate('exchangeRate');
    if (rate !== null) rates.set(currency, rate);
    // The ledger would ignore such a rate, and record a foreign cost as if it were local.
    if (isAssumed && currency === saleCurrency && rate !== null && rate !== '1') {
      reader.reject('exchangeRate', 'rateForSameCurrency');
    }

    return {
      name: name ?? '',
      variant: reader.readText('variant', TEXT_LIMITS.variant) ?? '',
      quantity,
      priceLevel: PRICE_LEVELS.find((candidate) => candidate === level) ?? RETAIL_LEVEL,
      retailFallback: false,
      unitSale: unitSale ?? 0,
      unitCost,
      purchaseCurrency: currency,
      exchangeRate: currency === saleCurrency ? '1' : (rates.get(currency) ?? null),
    };
  });
}
