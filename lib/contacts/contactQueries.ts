import type { SqlExecutor } from '../database/connection';
import type { Database } from '../database/database';
import { buildOffsetPage, PAGE_SIZE, type Page } from '../database/page';
import { getFirstRow, getRequiredRow } from '../database/statements';
import { buildNameSearch, foldSearchText } from '../search/searchText';
import type { Contact, ContactKind, ContactWithTotals } from './contact';
import { attachContactTotals, readContacts, selectContacts } from './contactRows';

export type ContactSort = 'name' | 'amountOwed' | 'recentActivity';

export interface ContactFilter {
  /** Both kinds when omitted. */
  kind?: ContactKind;
  searchText?: string;
  /** Defaults to false. */
  archived?: boolean;
  /** Defaults to `name`, which puts prefix matches of `searchText` first. */
  sort?: ContactSort;
}

export type ContactCounts = Record<ContactKind, { active: number; archived: number }>;

const RECENT_ORDER_COUNT = 100;

const SORTS: Record<ContactSort, { index: string; terms: string }> = {
  name: { index: 'contacts_by_name', terms: 'sort_name, id' },
  amountOwed: { index: 'contacts_by_balance', terms: 'sort_balance DESC, sort_name, id' },
  recentActivity: {
    index: 'contacts_by_activity',
    terms: 'last_order_date DESC, last_order_number DESC, id DESC',
  },
};

export function listContacts(
  database: Database,
  { kind, searchText = '', archived = false, sort = 'name' }: ContactFilter = {},
  cursor: number | null = null,
): Promise<Page<ContactWithTotals>> {
  const offset = cursor ?? 0;
  const kinds: ContactKind[] = kind ? [kind] : ['customer', 'agent'];
  const { condition, rank } = buildNameSearch(searchText);
  const leadingTerm = sort === 'name' ? rank : { sql: '', parameters: [] };
  return database.read(async (executor) => {
    const rows = await executor.getAllAsync<{ id: string }>(
      `SELECT id FROM contacts INDEXED BY ${SORTS[sort].index}
       WHERE archived = ? AND kind IN (${kinds.map(() => '?').join(', ')}) AND ${condition.sql}
       ORDER BY ${leadingTerm.sql} ${SORTS[sort].terms} LIMIT ? OFFSET ?`,
      [
        Number(archived),
        ...kinds,
        ...condition.parameters,
        ...leadingTerm.parameters,
        PAGE_SIZE + 1,
        offset,
      ],
    );
    const ids = rows.map((row) => row.id);
    const contacts = await readContacts(executor, ids);
    return buildOffsetPage(await attachContactTotals(executor, contacts), offset);
  });
}

export function countContacts(database: Database): Promise<ContactCounts> {
  const source = `SELECT (SELECT count(*) FROM contacts WHERE archived = 0 AND kind = ?) AS active,
    (SELECT count(*) FROM contacts WHERE archived = 1 AND kind = ?) AS archived`;
  return database.read(async (executor) => ({
    customer: await getRequiredRow(executor, source, ['customer', 'customer']),
    agent: await getRequiredRow(executor, source, ['agent', 'agent']),
  }));
}

export function getContact(database: Database, id: string): Promise<ContactWithTotals | null> {
  return database.read(async (executor) => {
    const [contact] = await attachContactTotals(executor, await readContacts(executor, [id]));
    return contact ?? null;
  });
}

/** Active contacts of the orders entered last, followed by the newest contacts. */
export function listRecentContacts(database: Database, limit = 8): Promise<Contact[]> {
  return database.read(async (executor) => {
    const orderedRows = await executor.getAllAsync<{ id: string }>(
      `SELECT contacts.id
       FROM (SELECT contact_id, number FROM orders NOT INDEXED WHERE deleted_at IS NULL
             ORDER BY number DESC LIMIT ${RECENT_ORDER_COUNT}) AS recent
       CROSS JOIN contacts ON contacts.id = recent.contact_id AND NOT contacts.archived
       GROUP BY contacts.id ORDER BY max(recent.number) DESC LIMIT ?`,
      [limit],
    );
    const newestRows = await executor.getAllAsync<{ id: string }>(
      'SELECT id FROM contacts WHERE NOT archived ORDER BY id DESC LIMIT ?',
      [limit],
    );
    const ids = new Set([...orderedRows, ...newestRows].map((row) => row.id));
    return readContacts(executor, Array.from(ids).slice(0, limit));
  });
}

/** Finds another contact, archived or not, whose name differs at most in case, width or accents. */
export function findDuplicateContact(
  database: Database,
  name: string,
  excludedId: string | null = null,
): Promise<Contact | null> {
  return database.read(async (executor) => {
    const [contact] = await selectContacts(
      executor,
      'WHERE search_name = ? AND id IS NOT ? LIMIT 1',
      [foldSearchText(name), excludedId],
    );
    return contact ?? null;
  });
}

/** Deleted orders count, because they can be restored. */
export async function hasContactOrders(executor: SqlExecutor, id: string): Promise<boolean> {
  const source = 'SELECT 1 FROM orders WHERE contact_id = ? LIMIT 1';
  return (await getFirstRow(executor, source, [id])) !== null;
}
