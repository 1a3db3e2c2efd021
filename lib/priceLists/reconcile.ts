import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { groupRows, JSON_LIST } from '../database/statements';
import type { PriceListItem, PriceListSummary, SharedPriceList } from './priceList';
import { listLiveCodes, writeList, writeRevocations } from './publishedLists';

export interface ListServer {
  /** Returns the account's live lists. */
  fetchOwnLists(): Promise<PriceListSummary[]>;
  /** Returns null for a list that is no longer live. */
  fetchList(code: string): Promise<SharedPriceList | null>;
}

/** The server can supply all of this again, so it does not call for a backup. */
const WRITE_OPTIONS = { countsAsChange: false };

/** A list names its products only by name. Among equal names, the photo decides. */
async function matchProductIds(
  executor: SqlExecutor,
  items: readonly PriceListItem[],
): Promise<string[]> {
  const products = await executor.getAllAsync<{
    id: string;
    name: string;
    photoKey: string | null;
  }>(
    `SELECT id, name, photo_key AS photoKey FROM products WHERE archived = 0 AND name IN ${JSON_LIST} ORDER BY id`,
    [JSON.stringify(items.map((item) => item.name))],
  );
  const productsByName = groupRows(products, (product) => product.name);
  return items.flatMap(({ name, photoKey }) => {
    const candidates = productsByName.get(name) ?? [];
    const index = Math.max(
      candidates.findIndex((product) => product.photoKey === photoKey),
      0,
    );
    return candidates.splice(index, 1).map((product) => product.id);
  });
}

/** Returns the codes of the live lists whose items this phone does not have. */
async function applySummaries(
  executor: SqlExecutor,
  accountEmail: string,
  summaries: readonly PriceListSummary[],
): Promise<string[]> {
  const rows = await executor.getAllAsync<{ code: string; publishedAt: number }>(
    'SELECT code, published_at AS publishedAt FROM price_lists',
    [],
  );
  const localTimes = new Map(rows.map((row) => [row.code, row.publishedAt]));
  for (const summary of summaries) {
    const isNewer = summary.publishedAt > (localTimes.get(summary.code) ?? -Infinity);
    if (isNewer) await writeList(executor, accountEmail, summary, { productIds: [], items: null });
  }
  const incompleteRows = await executor.getAllAsync<{ code: string }>(
    'SELECT code FROM price_lists WHERE account_email = ? AND NOT revoked AND items IS NULL',
    [accountEmail],
  );
  return incompleteRows.map((row) => row.code);
}

async function applyContents(
  executor: SqlExecutor,
  { code, items, updatedAt }: SharedPriceList,
): Promise<void> {
  await executor.runAsync(
    `UPDATE price_lists SET product_ids = ?, items = ?
     WHERE code = ? AND published_at = ? AND items IS NULL AND NOT revoked`,
    [
      JSON.stringify(await matchProductIds(executor, items)),
      JSON.stringify(items),
      code,
      updatedAt,
    ],
  );
}

/**
 * Brings the account's lists in line with the server, which a restore or another phone leaves
 * ahead of this ledger. Every live list is stored, and so can be revoked, before any items are read.
 */
export async function reconcileLists(
  database: Database,
  accountEmail: string,
  server: ListServer,
): Promise<void> {
  // Read first: a list published during the request is absent from the reply, but is not revoked.
  const knownCodes = await listLiveCodes(database, accountEmail);
  const summaries = await server.fetchOwnLists();
  const liveCodes = new Set(summaries.map((summary) => summary.code));
  const incompleteCodes = await database.write(async (executor) => {
    await writeRevocations(
      executor,
      knownCodes.filter((code) => !liveCodes.has(code)),
    );
    return applySummaries(executor, accountEmail, summaries);
  }, WRITE_OPTIONS);

  for (const code of incompleteCodes) {
    const list = await server.fetchList(code);
    if (list) await database.write((executor) => applyContents(executor, list), WRITE_OPTIONS);
  }
}
