import type { TFunction } from 'i18next';

import type { Contact } from '../../lib/contacts/contact';

/** "Customer" or "Agent · level 3 prices". */
export function describeContactKind(
  { agentLevel }: Pick<Contact, 'agentLevel'>,
  t: TFunction,
): string {
  return agentLevel === null
    ? t('contacts.kind.customer')
    : t('contacts.agentWithLevel', { level: agentLevel });
}
