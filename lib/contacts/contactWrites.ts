import type { Database } from '../database/database';
import { LedgerError } from '../database/ledgerError';
import { updateRows } from '../database/statements';
import type { Contact, ContactInput } from './contact';
import { hasContactOrders } from './contactQueries';
import { buildContactRow, insertContacts, readContacts, readRequiredContact } from './contactRows';

export interface ContactDeletionUndo {
  contact: Contact;
}

/** Creates the contact with `input.id`, or updates it. Saved orders keep their prices. */
export function saveContact(database: Database, input: ContactInput): Promise<Contact> {
  return database.write(async (executor) => {
    const [existingContact] = await readContacts(executor, [input.id]);
    if (existingContact)
      await updateRows(executor, 'contacts', [buildContactRow(input, Date.now())]);
    else await insertContacts(executor, [input]);
    return readRequiredContact(executor, input.id);
  });
}

/** To undo, call it again with the opposite value. */
export function setContactArchived(
  database: Database,
  id: string,
  archived: boolean,
): Promise<void> {
  return database.write(async (executor) => {
    await readRequiredContact(executor, id);
    await updateRows(executor, 'contacts', [
      { id, archived: Number(archived), updated_at: Date.now() },
    ]);
  });
}

/** Throws `contactInUse` if any order refers to the contact. */
export function deleteContact(database: Database, id: string): Promise<ContactDeletionUndo> {
  return database.write(async (executor) => {
    const contact = await readRequiredContact(executor, id);
    if (await hasContactOrders(executor, id)) {
      throw new LedgerError('contactInUse', `an order refers to contact ${id}`);
    }
    await executor.runAsync('DELETE FROM contacts WHERE id = ?', [id]);
    return { contact };
  });
}

export function revertContactDeletion(
  database: Database,
  { contact }: ContactDeletionUndo,
): Promise<void> {
  return database.write((executor) => insertContacts(executor, [contact]));
}
