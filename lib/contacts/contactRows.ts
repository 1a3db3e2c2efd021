import type { SqlExecutor, SqlValue } from '../database/connection';
import { LedgerError } from '../database/ledgerError';
import { groupRows, insertRows, JSON_LIST, type SqlRow } from '../database/statements';
import { cleanOptionalText, cleanRequiredText, TEXT_LIMITS } from '../database/validation';
import { AGENT_LEVELS } from '../products/product';
import { buildContactNameKeys } from '../search/initials';
import { CURRENT_CURRENCY_FIRST } from '../settings/settings';
import type { Contact, ContactInput, ContactTotals, ContactWithTotals } from './contact';

type ContactRow = Omit<Contact, 'archived'> & { archived: number };

const CONTACT_COLUMNS = `id, kind, name, initials, phone, address, agent_level AS agentLevel, note,
  archived, last_order_date AS lastOrderDate, created_at AS createdAt, updated_at AS updatedAt`;

/** `clauses` follows `FROM contacts`. */
export async function selectContacts(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Contact[]> {
  const rows = await executor.getAllAsync<ContactRow>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** Returns the contacts that exist, in the order of `ids`. */
export async function readContacts(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Contact[]> {
  const contacts = await selectContacts(executor, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  return ids.flatMap((id) => contactsById.get(id) ?? []);
}

export async function readRequiredContact(executor: SqlExecutor, id: string): Promise<Contact> {
  const [contact] = await selectContacts(executor, 'WHERE id = ?', [id]);
  if (!contact) throw new LedgerError('contactNotFound', `no contact with id ${id}`);
  return contact;
}

export async function attachContactTotals(
  executor: SqlExecutor,
  contacts: readonly Contact[],
): Promise<ContactWithTotals[]> {
  const rows = await executor.getAllAsync<ContactTotals & { contactId: string }>(
    `SELECT contact_id AS contactId, sale_currency AS saleCurrency, order_count AS orderCount,
       sale_total AS sale, sale_total - cost_total AS profit, paid_total AS paidTotal,
       amount_due AS amountDue, amount_due - (sale_total - paid_total) AS credit,
       sale_total - paid_total AS balance
     FROM contact_totals WHERE contact_id IN ${JSON_LIST}
     ${CURRENT_CURRENCY_FIRST}`,
    [JSON.stringify(contacts.map((contact) => contact.id))],
  );
  const rowsByContact = groupRows(rows, (row) => row.contactId);
  return contacts.map((contact) => ({
    ...contact,
    totals: (rowsByContact.get(contact.id) ?? []).map(({ contactId, ...totals }) => totals),
  }));
}

/** Validates `input` and returns the columns that a save writes. */
export function buildContactRow(input: ContactInput, updatedAt: number): SqlRow & { id: string } {
  const name = cleanRequiredText(input.name, 'name', TEXT_LIMITS.name);
  const keys = buildContactNameKeys(name);
  const isAgent = input.kind === 'agent';
  if (isAgent && !AGENT_LEVELS.some((level) => level === input.agentLevel)) {
    throw new LedgerError('invalidLevel', `agentLevel ${input.agentLevel} is not 1 to 6`);
  }
  return {
    id: input.id,
    kind: input.kind,
    name,
    search_name: keys.searchName,
    sort_name: keys.sortName,
    initials: keys.initials,
    phone: cleanOptionalText(input.phone, 'phone', TEXT_LIMITS.phone),
    address: cleanOptionalText(input.address, 'address', TEXT_LIMITS.address),
    agent_level: isAgent ? input.agentLevel : null,
    note: cleanOptionalText(input.note, 'note', TEXT_LIMITS.note),
    updated_at: updatedAt,
  };
}

export function insertContacts(
  executor: SqlExecutor,
  inputs: readonly (ContactInput &
    Partial<Pick<Contact, 'archived' | 'createdAt' | 'updatedAt'>>)[],
): Promise<void> {
  const now = Date.now();
  const rows = inputs.map(({ archived = false, createdAt = now, ...input }) => ({
    ...buildContactRow(input, input.updatedAt ?? createdAt),
    archived: Number(archived),
    created_at: createdAt,
  }));
  return insertRows(executor, 'contacts', rows);
}
