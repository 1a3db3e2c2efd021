import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { assertCurrency, assertDate, assertRate } from '../database/validation';
import { getToday, type LocalDate } from '../dates/localDate';

export interface CurrencyPair {
  purchaseCurrency: string;
  saleCurrency: string;
}

export interface DefaultRate extends CurrencyPair {
  /** Sale currency per unit of the purchase currency. */
  exchangeRate: string;
  rateDate: LocalDate;
}

/** `rateDate` defaults to today. */
export type DefaultRateInput = Omit<DefaultRate, 'rateDate'> & { rateDate?: LocalDate };

/** Returns "1" for equal currencies, and null when no rate is set. */
export function findDefaultRate(
  rates: readonly DefaultRate[],
  purchaseCurrency: string,
  saleCurrency: string,
): string | null {
  if (purchaseCurrency === saleCurrency) return '1';
  const rate = rates.find(
    (other) => other.purchaseCurrency === purchaseCurrency && other.saleCurrency === saleCurrency,
  );
  return rate?.exchangeRate ?? null;
}

export function readDefaultRates(executor: SqlExecutor): Promise<DefaultRate[]> {
  return executor.getAllAsync<DefaultRate>(
    `SELECT purchase_currency AS purchaseCurrency, sale_currency AS saleCurrency,
       exchange_rate AS exchangeRate, rate_date AS rateDate
     FROM exchange_rates ORDER BY sale_currency, purchase_currency`,
    [],
  );
}

export async function writeDefaultRate(
  executor: SqlExecutor,
  { purchaseCurrency, saleCurrency, exchangeRate, rateDate = getToday() }: DefaultRateInput,
): Promise<void> {
  assertCurrency(purchaseCurrency);
  assertCurrency(saleCurrency);
  assertRate(exchangeRate);
  assertDate(rateDate, 'rateDate');
  if (purchaseCurrency === saleCurrency) {
    throw new LedgerError(
      'invalidCurrency',
      `purchaseCurrency equals saleCurrency ${saleCurrency}`,
    );
  }
  await executor.runAsync(
    `INSERT INTO exchange_rates (purchase_currency, sale_currency, exchange_rate, rate_date)
     VALUES (?, ?, ?, ?)
     ON CONFLICT (sale_currency, purchase_currency)
     DO UPDATE SET exchange_rate = excluded.exchange_rate, rate_date = excluded.rate_date`,
    [purchaseCurrency, saleCurrency, exchangeRate, rateDate],
  );
}

/** Lists the rates of every sale currency, former ones included. */
export function listDefaultRates(database: Database): Promise<DefaultRate[]> {
  return database.read(readDefaultRates);
}

export function setDefaultRate(database: Database, rate: DefaultRateInput): Promise<void> {
  return database.write((executor) => writeDefaultRate(executor, rate));
}

/** To undo, pass the removed `DefaultRate` to `setDefaultRate`. */
export function removeDefaultRate(database: Database, pair: CurrencyPair): Promise<void> {
  return database.write(async (executor) => {
    await executor.runAsync(
      'DELETE FROM exchange_rates WHERE purchase_currency = ? AND sale_currency = ?',
      [pair.purchaseCurrency, pair.saleCurrency],
    );
  });
}
