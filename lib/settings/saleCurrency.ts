import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { getRequiredRow, updateRows } from '../database/statements';
import { assertAmount, assertCurrency, assertRate } from '../database/validation';
import { tryConvertAmount } from '../money/conversion';
import { AGENT_LEVELS, type Product } from '../products/product';
import { buildPriceColumns, selectProducts } from '../products/productRows';
import { writeDefaultRate } from '../rates/rates';
import { readSettings } from './settings';

export interface SaleCurrencyChange {
  saleCurrency: string;
  /** New currency per unit of the current one. May be null when no product has a price above 0. */
  exchangeRate: string | null;
}

export interface SaleCurrencyPreview {
  previousCurrency: string;
  /** The number of products whose prices would be converted. */
  productCount: number;
  examples: { productId: string; name: string; oldPrice: number }[];
}

const EXAMPLE_COUNT = 5;

const PRICE_COLUMNS = ['retail_price', ...AGENT_LEVELS.map((level) => `agent_price_${level}`)];
const WHERE_PRICED = `WHERE ${PRICE_COLUMNS.map((column) => `${column} > 0`).join(' OR ')}`;

function findFirstPrice(product: Product): number {
  return [product.retailPrice, ...product.agentPrices].find((price) => price) ?? 0;
}

export function previewSaleCurrencyChange(database: Database): Promise<SaleCurrencyPreview> {
  return database.read(async (executor) => {
    const { saleCurrency: previousCurrency } = await readSettings(executor);
    const { productCount } = await getRequiredRow<{ productCount: number }>(
      executor,
      `SELECT count(*) AS productCount FROM products ${WHERE_PRICED}`,
    );
    const products = await selectProducts(
      executor,
      `${WHERE_PRICED} ORDER BY archived, sort_name, id LIMIT ?`,
      [EXAMPLE_COUNT],
    );
    return {
      previousCurrency,
      productCount,
      examples: products.map((product) => ({
        productId: product.id,
        name: product.name,
        oldPrice: findFirstPrice(product),
      })),
    };
  });
}

/** Converts every product's sale prices. Saved orders and boxes keep their currency. */
export function changeSaleCurrency(database: Database, change: SaleCurrencyChange): Promise<void> {
  return database.write((executor) => writeSaleCurrency(executor, change));
}

async function writeSaleCurrency(
  executor: SqlExecutor,
  { saleCurrency, exchangeRate }: SaleCurrencyChange,
): Promise<void> {
  assertCurrency(saleCurrency);
  assertRate(exchangeRate);
  const { saleCurrency: fromCurrency } = await readSettings(executor);
  if (fromCurrency === saleCurrency) return;

  function convertPrice(price: number | null): number | null {
    if (price === null) return null;
    const newPrice = tryConvertAmount(price, {
      fromCurrency,
      toCurrency: saleCurrency,
      exchangeRate,
    });
    if (newPrice === null) {
      throw new LedgerError('rateRequired', `no rate from ${fromCurrency} to ${saleCurrency}`);
    }
    assertAmount(newPrice, 'converted price');
    return newPrice;
  }

  const rows = (await selectProducts(executor, WHERE_PRICED, [])).map((product) => ({
    id: product.id,
    ...buildPriceColumns(convertPrice(product.retailPrice), product.agentPrices.map(convertPrice)),
    updated_at: Date.now(),
  }));
  await updateRows(executor, 'products', rows);
  await executor.runAsync('UPDATE ledger_settings SET sale_currency = ?', [saleCurrency]);
  if (exchangeRate !== null) {
    // Goods bought in the former sale currency now need this rate.
    await writeDefaultRate(executor, {
      purchaseCurrency: fromCurrency,
      saleCurrency,
      exchangeRate,
    });
  }
}
