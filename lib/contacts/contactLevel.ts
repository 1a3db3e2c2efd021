import type { Database } from '../database/database';
import { updateRows } from '../database/statements';
import type { AgentLevel } from '../products/product';
import { buildContactRow, readRequiredContact } from './contactRows';

/** A level makes the contact an agent, and null a customer. Saved orders keep their prices. */
export function setContactLevel(
  database: Database,
  id: string,
  agentLevel: AgentLevel | null,
): Promise<void> {
  return database.write(async (executor) => {
    const contact = await readRequiredContact(executor, id);
    const kind = agentLevel === null ? 'customer' : 'agent';
    await updateRows(executor, 'contacts', [
      buildContactRow({ ...contact, kind, agentLevel }, Date.now()),
    ]);
  });
}
