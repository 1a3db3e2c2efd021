import { extractCurrencyMark } from './currencyMarks';
import type { Field } from './fields';
import type { RowReader } from './rowReader';

export interface RowCurrency {
  currency: string;
  /** True if the row has an amount whose currency depends on `preferred`. */
  isAssumed: boolean;
}

/**
 * Returns the currency of `amountField`, as stated by the currency column, the amount itself or its
 * header. `preferred` decides what "$" or "¥" means, and its first element is the default.
 */
export function readCurrency(
  reader: RowReader,
  currencyField: Field,
  amountField: Field,
  preferred: [string, ...string[]],
): RowCurrency {
  const { findCurrencies, getHeaderCurrencies } = reader.table;
  const currencyText = reader.getText(currencyField);
  const amountText = reader.getText(amountField);
  const candidateLists =
    currencyText === ''
      ? [findCurrencies(extractCurrencyMark(amountText)), getHeaderCurrencies(amountField)]
      : [findCurrencies(currencyText)];

  const statedCurrency = candidateLists.find(({ length }) => length === 1)?.[0];
  if (statedCurrency) return { currency: statedCurrency, isAssumed: false };

  const candidates = candidateLists.flat();
  const preferredCurrency = preferred.find((code) => candidates.includes(code));
  if (currencyText !== '' && !preferredCurrency) reader.reject(currencyField, 'unknownCurrency');
  return { currency: preferredCurrency ?? preferred[0], isAssumed: amountText !== '' };
}
