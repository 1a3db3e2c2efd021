import type { ContactInput, ContactKind } from '../../../lib/contacts/contact';
import { AGENT_LEVELS, type AgentLevel } from '../../../lib/products/product';

export interface ContactFormValues {
  kind: ContactKind;
  name: string;
  /** Kept while `kind` is customer, so that switching back restores it; a save ignores it then. */
  agentLevel: AgentLevel;
  phone: string;
  address: string;
  note: string;
}

export function buildContactFormValues({
  kind,
  name,
  agentLevel,
  phone,
  address,
  note,
}: ContactInput): ContactFormValues {
  return {
    kind,
    name,
    agentLevel: agentLevel ?? AGENT_LEVELS[0],
    phone: phone ?? '',
    address: address ?? '',
    note: note ?? '',
  };
}
