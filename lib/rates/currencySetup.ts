import type { Database } from '../database/database';
import { getRequiredRow } from '../database/statements';
import { readSettings, writeSettings, type LedgerSettings } from '../settings/settings';
import {
  readDefaultRates,
  writeDefaultRate,
  type DefaultRate,
  type DefaultRateInput,
} from './rates';

export interface PurchaseCurrencyRate {
  purchaseCurrency: string;
  rate: DefaultRate | null;
}

export interface CurrencySetup extends Pick<
  LedgerSettings,
  'saleCurrency' | 'purchaseCurrency' | 'currenciesConfirmed'
> {
  /** The rate of the default purchase currency. */
  rate: DefaultRate | null;
  /** The other currencies that have a rate or that an active product is bought in, by code. */
  otherRates: PurchaseCurrencyRate[];
  /** False while a change of sale currency would affect no product, order or box. */
  hasRecords: boolean;
}

export function getCurrencySetup(database: Database): Promise<CurrencySetup> {
  return database.read(async (executor) => {
    const { saleCurrency, purchaseCurrency, currenciesConfirmed } = await readSettings(executor);
    const rates = (await readDefaultRates(executor)).filter(
      (rate) => rate.saleCurrency === saleCurrency,
    );
    const ratesByCurrency = new Map(rates.map((rate) => [rate.purchaseCurrency, rate]));
    const productRows = await executor.getAllAsync<{ purchaseCurrency: string }>(
      `SELECT DISTINCT purchase_currency AS purchaseCurrency FROM products
       WHERE NOT archived AND purchase_price > 0`,
      [],
    );
    const otherCurrencies = new Set([...rates, ...productRows].map((row) => row.purchaseCurrency));
    otherCurrencies.delete(saleCurrency);
    otherCurrencies.delete(purchaseCurrency);
    // Every order refers to a product, so orders need no check of their own.
    const { hasRecords } = await getRequiredRow<{ hasRecords: number }>(
      executor,
      'SELECT EXISTS (SELECT 1 FROM products) OR EXISTS (SELECT 1 FROM boxes) AS hasRecords',
    );
    return {
      saleCurrency,
      purchaseCurrency,
      currenciesConfirmed,
      rate: ratesByCurrency.get(purchaseCurrency) ?? null,
      otherRates: Array.from(otherCurrencies)
        .sort()
        .map((currency) => ({
          purchaseCurrency: currency,
          rate: ratesByCurrency.get(currency) ?? null,
        })),
      hasRecords: hasRecords === 1,
    };
  });
}

/** Marks the currencies as confirmed and, in the same transaction, stores `rate` if there is one. */
export function confirmCurrencies(
  database: Database,
  rate: DefaultRateInput | null,
): Promise<void> {
  return database.write(async (executor) => {
    if (rate) await writeDefaultRate(executor, rate);
    await writeSettings(executor, { currenciesConfirmed: true });
  });
}
