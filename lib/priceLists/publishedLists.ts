import type { SqlExecutor, SqlValue } from '../database/connection';
import type { Database } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { readProducts } from '../products/productRows';
import { readSettings } from '../settings/settings';
import { countChangedItems } from './changes';
import { buildDraftItems } from './draft';
import type { PriceListItem, PriceListSummary } from './priceList';

export interface PublishedList extends PriceListSummary {
  accountEmail: string;
  productIds: string[];
  revoked: boolean;
  /** How many items a republish would change. Above 0, the list is out of date. */
  changedItemCount: number;
}

/** What this phone knows about a list beyond its summary. */
export interface ListContents {
  productIds: string[];
  /** Null for a version that was published elsewhere and has not been downloaded. */
  items: PriceListItem[] | null;
}

type ListRow = PriceListSummary & {
  accountEmail: string;
  productIds: string;
  items: string | null;
  revoked: number;
};

async function selectLists(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<PublishedList[]> {
  const rows = await executor.getAllAsync<ListRow>(
    `SELECT code, account_email AS accountEmail, url, title, level, currency, item_count AS itemCount,
       product_ids AS productIds, items, published_at AS publishedAt, revoked
     FROM price_lists WHERE ${condition} ORDER BY revoked, published_at DESC, code`,
    parameters,
  );
  const lists = rows.map((row) => ({
    ...row,
    productIds: JSON.parse(row.productIds) as string[],
    revoked: row.revoked === 1,
  }));
  const liveProductIds = new Set(lists.flatMap((list) => (list.revoked ? [] : list.productIds)));
  const products = await readProducts(executor, [...liveProductIds]);
  const productsById = new Map(products.map((product) => [product.id, product]));
  const { saleCurrency } = await readSettings(executor);

  return lists.map(({ items, ...list }) => {
    if (list.revoked || items === null) return { ...list, changedItemCount: 0 };
    if (list.currency !== saleCurrency) return { ...list, changedItemCount: list.itemCount };
    const listProducts = list.productIds.flatMap((id) => productsById.get(id) ?? []);
    const currentItems = buildDraftItems(listProducts, list.level);
    return {
      ...list,
      changedItemCount: countChangedItems(JSON.parse(items) as PriceListItem[], currentItems),
    };
  });
}

/** Live lists before revoked ones, each newest first. */
export function listPublishedLists(database: Database): Promise<PublishedList[]> {
  return database.read((executor) => selectLists(executor, 'TRUE', []));
}

export async function getPublishedList(
  database: Database,
  code: string,
): Promise<PublishedList | null> {
  const [list] = await database.read((executor) => selectLists(executor, 'code = ?', [code]));
  return list ?? null;
}

/** Inserts a list, or replaces it with a newer version. A revoked list stays revoked. */
export async function writeList(
  executor: SqlExecutor,
  accountEmail: string,
  summary: PriceListSummary,
  { productIds, items }: ListContents,
): Promise<void> {
  const { code, url, title, level, currency, itemCount, publishedAt } = summary;
  await executor.runAsync(
    `INSERT INTO price_lists
       (code, account_email, url, title, level, currency, item_count, product_ids, items, published_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET url = excluded.url, title = excluded.title, level = excluded.level,
       currency = excluded.currency, item_count = excluded.item_count,
       product_ids = excluded.product_ids, items = excluded.items, published_at = excluded.published_at`,
    [
      code,
      accountEmail,
      url,
      title,
      level,
      currency,
      itemCount,
      JSON.stringify(productIds),
      items && JSON.stringify(items),
      publishedAt,
    ],
  );
}

export async function writeRevocations(
  executor: SqlExecutor,
  codes: readonly string[],
): Promise<void> {
  await executor.runAsync(
    `UPDATE price_lists SET revoked = 1, items = NULL WHERE code IN ${JSON_LIST}`,
    [JSON.stringify(codes)],
  );
}

export function savePublishedList(
  database: Database,
  accountEmail: string,
  summary: PriceListSummary,
  contents: ListContents,
): Promise<void> {
  return database.write((executor) => writeList(executor, accountEmail, summary, contents));
}

export function markListRevoked(database: Database, code: string): Promise<void> {
  return database.write((executor) => writeRevocations(executor, [code]));
}

/** Has no effect on a live list. */
export async function deleteRevokedList(database: Database, code: string): Promise<void> {
  await database.write((executor) =>
    executor.runAsync('DELETE FROM price_lists WHERE code = ? AND revoked', [code]),
  );
}

/** For an account that the server has deleted along with its lists. */
export async function deleteAccountPriceLists(
  database: Database,
  accountEmail: string,
): Promise<void> {
  await database.write((executor) =>
    executor.runAsync('DELETE FROM price_lists WHERE account_email = ?', [accountEmail]),
  );
}

async function readLiveCodes(executor: SqlExecutor, accountEmail: string): Promise<string[]> {
  const rows = await executor.getAllAsync<{ code: string }>(
    'SELECT code FROM price_lists WHERE account_email = ? AND NOT revoked',
    [accountEmail],
  );
  return rows.map((row) => row.code);
}

export function listLiveCodes(database: Database, accountEmail: string): Promise<string[]> {
  return database.read((executor) => readLiveCodes(executor, accountEmail));
}

/** Counts the lists that this phone knows to be live. It needs no network. */
export async function countLivePriceLists(
  database: Database,
  accountEmail: string,
): Promise<number> {
  return (await listLiveCodes(database, accountEmail)).length;
}
