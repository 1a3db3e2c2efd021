import type { Database } from '../database/database';
import { readIds, JSON_LIST } from '../database/statements';
import { getPriceForLevel } from '../products/pricing';
import type { AgentLevel, Product } from '../products/product';
import { readProducts } from '../products/productRows';
import { buildNameSearch } from '../search/searchText';
import { readSettings } from '../settings/settings';
import type { PriceListInput, PriceListItem } from './priceList';

export interface DraftItem extends PriceListItem {
  productId: string;
  retailFallback: boolean;
}

/** What a selection of products would publish now. */
export interface PriceListDraft {
  level: AgentLevel;
  currency: string;
  /** Includes products without a price, which join the list once they have one. */
  productIds: string[];
  items: DraftItem[];
}

/** Leaves out archived products, and those with neither a price at `level` nor a retail price. */
export function buildDraftItems(products: readonly Product[], level: AgentLevel): DraftItem[] {
  return products.flatMap((product) => {
    const { price, retailFallback } = getPriceForLevel(product, level);
    if (product.archived || price === null) return [];
    return {
      productId: product.id,
      name: product.name,
      price,
      photoKey: product.photoKey,
      retailFallback,
    };
  });
}

/** Returns the ids of the active products that match `searchText`, sorted by name. */
export function listSelectableProductIds(database: Database, searchText = ''): Promise<string[]> {
  const { condition } = buildNameSearch(searchText);
  const source = { ...condition, sql: `products WHERE archived = 0 AND ${condition.sql}` };
  return database.read((executor) => readIds(executor, source, 'sort_name, id'));
}

/** Drops the ids of archived and deleted products, and sorts the others by name. */
export async function filterSelectableProductIds(
  database: Database,
  productIds: Iterable<string>,
): Promise<string[]> {
  // Without the unary plus, the planner scans the whole name index instead of looking up each id.
  const rows = await database.read((executor) =>
    executor.getAllAsync<{ id: string }>(
      `SELECT id FROM products WHERE id IN ${JSON_LIST} AND +archived = 0 ORDER BY sort_name, id`,
      [JSON.stringify([...productIds])],
    ),
  );
  return rows.map((row) => row.id);
}

export async function buildDraft(
  database: Database,
  level: AgentLevel,
  selectedIds: Iterable<string>,
): Promise<PriceListDraft> {
  const productIds = await filterSelectableProductIds(database, selectedIds);
  return database.read(async (executor) => ({
    level,
    currency: (await readSettings(executor)).saleCurrency,
    productIds,
    items: buildDraftItems(await readProducts(executor, productIds), level),
  }));
}

/** Names each field that leaves the phone, so that a field added to a draft is not sent. */
export function buildListInput(
  { level, currency, items }: PriceListDraft,
  title: string,
): PriceListInput {
  return {
    level,
    title: title.trim() || null,
    currency,
    items: items.map(({ name, price, photoKey }) => ({ name, price, photoKey })),
  };
}
