import type { Database } from '../database/database';
import { moveItemsFirst } from '../database/leadingItems';
import type { Page } from '../database/page';
import type { Contact } from './contact';
import { listContacts, listRecentContacts } from './contactQueries';

/** Active contacts for a picker. Without `searchText`, the recent ones come first. */
export async function listContactChoices(
  database: Database,
  searchText: string,
  cursor: number | null,
): Promise<Page<Contact>> {
  const page = await listContacts(database, { searchText }, cursor);
  if (searchText.trim() !== '') return page;
  return moveItemsFirst<Contact>(page, await listRecentContacts(database), cursor === null);
}
