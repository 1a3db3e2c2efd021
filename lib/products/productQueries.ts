import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { getFirstRow, getRequiredRow } from '../database/statements';
import { buildNameSearch, foldSearchText } from '../search/searchText';
import type { Product } from './product';
import { readProducts, selectProducts } from './productRows';

export interface ProductFilter {
  searchText?: string;
  /** Defaults to false. */
  archived?: boolean;
}

const RECENT_ORDER_COUNT = 60;

/** Sorted by name, with prefix matches of `searchText` first. */
export function listProducts(
  database: Database,
  { searchText = '', archived = false }: ProductFilter = {},
  cursor: number | null = null,
): Promise<Page<Product>> {
  const offset = cursor ?? 0;
  const { condition, rank } = buildNameSearch(searchText);
  return database.read(async (executor) => {
    const rows = await executor.getAllAsync<{ id: string }>(
      `SELECT id FROM products INDEXED BY products_by_name WHERE archived = ? AND ${condition.sql}
       ORDER BY ${rank.sql} sort_name, id LIMIT ? OFFSET ?`,
      [Number(archived), ...condition.parameters, ...rank.parameters, PAGE_SIZE + 1, offset],
    );
    const ids = rows.map((row) => row.id);
    return buildOffsetPage(await readProducts(executor, ids), offset);
  });
}

export function countProducts(database: Database): Promise<{ active: number; archived: number }> {
  return database.read((executor) =>
    getRequiredRow(
      executor,
      `SELECT (SELECT count(*) FROM products WHERE archived = 0) AS active,
         (SELECT count(*) FROM products WHERE archived = 1) AS archived`,
    ),
  );
}

export async function getProduct(database: Database, id: string): Promise<Product | null> {
  const [product] = await getProducts(database, [id]);
  return product ?? null;
}

/** Returns the products that exist, in the order of `ids`. */
export function getProducts(database: Database, ids: readonly string[]): Promise<Product[]> {
  return database.read((executor) => readProducts(executor, ids));
}

/** Active products of the orders entered last, followed by the newest products. */
export function listRecentProducts(database: Database, limit = 8): Promise<Product[]> {
  return database.read(async (executor) => {
    const orderedRows = await executor.getAllAsync<{ id: string }>(
      `SELECT products.id
       FROM (SELECT id, number FROM orders NOT INDEXED WHERE deleted_at IS NULL
             ORDER BY number DESC LIMIT ${RECENT_ORDER_COUNT}) AS recent
       CROSS JOIN order_lines ON order_lines.order_id = recent.id
       CROSS JOIN products ON products.id = order_lines.product_id AND NOT products.archived
       GROUP BY products.id ORDER BY max(recent.number) DESC, products.id LIMIT ?`,
      [limit],
    );
    const newestRows = await executor.getAllAsync<{ id: string }>(
      'SELECT id FROM products WHERE NOT archived ORDER BY id DESC LIMIT ?',
      [limit],
    );
    const ids = new Set([...orderedRows, ...newestRows].map((row) => row.id));
    return readProducts(executor, Array.from(ids).slice(0, limit));
  });
}

/** Finds another product, archived or not, whose name differs at most in case, width or accents. */
export function findDuplicateProduct(
  database: Database,
  name: string,
  excludedId: string | null = null,
): Promise<Product | null> {
  return database.read(async (executor) => {
    const [product] = await selectProducts(
      executor,
      'WHERE search_name = ? AND id IS NOT ? LIMIT 1',
      [foldSearchText(name), excludedId],
    );
    return product ?? null;
  });
}

/** Deleted orders count, because they can be restored. */
export async function hasProductOrders(executor: SqlExecutor, id: string): Promise<boolean> {
  const source = 'SELECT 1 FROM order_lines WHERE product_id = ? LIMIT 1';
  return (await getFirstRow(executor, source, [id])) !== null;
}
