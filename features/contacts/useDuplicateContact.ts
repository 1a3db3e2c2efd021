import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { findDuplicateContact } from '../../lib/contacts/contactQueries';

/** Whether a contact other than `excludedId` is called `name`. */
export function useDuplicateContact(name: string, excludedId: string | null): boolean {
  const { data } = useLedgerQuery(['duplicateContact', name, excludedId], (database) =>
    findDuplicateContact(database, name, excludedId),
  );
  return Boolean(data);
}
