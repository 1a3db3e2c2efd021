import type { SqlExecutor, SqlValue } from '../database/connection';
import { insertRows, JSON_LIST, type SqlRow } from '../database/statements';
import {
  assertAmount,
  assertCurrency,
  cleanOptionalText,
  cleanRequiredText,
  TEXT_LIMITS,
} from '../database/validation';
import { buildProductNameKeys } from '../search/initials';
import { foldSearchText } from '../search/searchText';
import { AGENT_LEVELS, type Product, type ProductInput } from './product';

type ProductRow = Omit<Product, 'agentPrices' | 'archived'> & {
  agentPrices: string;
  archived: number;
};

const PRODUCT_COLUMNS = `id, name, initials,
  CASE WHEN initials_edited THEN initials END AS customInitials, photo_key AS photoKey,
  purchase_price AS purchasePrice, purchase_currency AS purchaseCurrency,
  retail_price AS retailPrice,
  json_array(${AGENT_LEVELS.map((level) => `agent_price_${level}`).join(', ')}) AS agentPrices,
  stock_note AS stockNote, archived, created_at AS createdAt, updated_at AS updatedAt`;

/** `clauses` follows `FROM products`. */
export async function selectProducts(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Product[]> {
  const rows = await executor.getAllAsync<ProductRow>(
    `SELECT ${PRODUCT_COLUMNS} FROM products ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    agentPrices: JSON.parse(row.agentPrices) as (number | null)[],
    archived: row.archived === 1,
  }));
}

/** Returns the products that exist, in the order of `ids`. */
export async function readProducts(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Product[]> {
  const products = await selectProducts(executor, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  const productsById = new Map(products.map((product) => [product.id, product]));
  return ids.flatMap((id) => productsById.get(id) ?? []);
}

/** Active products by name, then archived ones. */
export function readAllProducts(executor: SqlExecutor): Promise<Product[]> {
  return selectProducts(executor, 'ORDER BY archived, sort_name, id', []);
}

export function buildPriceColumns(
  retailPrice: number | null,
  agentPrices: readonly (number | null)[],
): SqlRow {
  assertAmount(retailPrice, 'retailPrice');
  const columns: SqlRow = { retail_price: retailPrice };
  for (const level of AGENT_LEVELS) {
    const price = agentPrices[level - 1] ?? null;
    assertAmount(price, `agent price ${level}`);
    columns[`agent_price_${level}`] = price;
  }
  return columns;
}

/** Validates `input` and returns the columns that a save writes. */
export function buildProductRow(input: ProductInput, updatedAt: number): SqlRow & { id: string } {
  const name = cleanRequiredText(input.name, 'name', TEXT_LIMITS.name);
  const keys = buildProductNameKeys(name);
  const typedInitials = cleanOptionalText(input.customInitials, 'initials', TEXT_LIMITS.initials);
  const customInitials = typedInitials === null ? null : foldSearchText(typedInitials);
  assertAmount(input.purchasePrice, 'purchasePrice');
  assertCurrency(input.purchaseCurrency);
  return {
    id: input.id,
    name,
    search_name: keys.searchName,
    sort_name: keys.sortName,
    initials: customInitials ?? keys.initials,
    initials_edited: Number(customInitials !== null),
    photo_key: input.photoKey,
    purchase_price: input.purchasePrice,
    purchase_currency: input.purchaseCurrency,
    ...buildPriceColumns(input.retailPrice, input.agentPrices),
    stock_note: cleanOptionalText(input.stockNote, 'stockNote', TEXT_LIMITS.note),
    updated_at: updatedAt,
  };
}

export function insertProducts(
  executor: SqlExecutor,
  inputs: readonly (ProductInput &
    Partial<Pick<Product, 'archived' | 'createdAt' | 'updatedAt'>>)[],
): Promise<void> {
  const now = Date.now();
  const rows = inputs.map(({ archived = false, createdAt = now, ...input }) => ({
    ...buildProductRow(input, input.updatedAt ?? createdAt),
    archived: Number(archived),
    created_at: createdAt,
  }));
  return insertRows(executor, 'products', rows);
}
