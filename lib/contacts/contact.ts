import type { LocalDate } from '../dates/localDate';
import { RETAIL_LEVEL, type AgentLevel, type PriceLevel } from '../products/product';

export type ContactKind = 'customer' | 'agent';

export interface ContactInput {
  id: string;
  kind: ContactKind;
  name: string;
  phone: string | null;
  address: string | null;
  /** Required for an agent; stored as null for a customer. */
  agentLevel: AgentLevel | null;
  note: string | null;
}

export interface Contact extends ContactInput {
  initials: string;
  archived: boolean;
  lastOrderDate: LocalDate | null;
  createdAt: number;
  updatedAt: number;
}

/** Totals over a contact's orders in one sale currency. */
export interface ContactTotals {
  saleCurrency: string;
  orderCount: number;
  sale: number;
  profit: number;
  paidTotal: number;
  /** The sum of what is due on each order. */
  amountDue: number;
  /** The sum of overpayments. */
  credit: number;
  /** `amountDue` − `credit`: positive when the contact owes money. */
  balance: number;
}

export interface ContactWithTotals extends Contact {
  /** One element per sale currency with orders, the current sale currency first. */
  totals: ContactTotals[];
}

/** Returns the input of a customer who has only a name. */
export function buildContactInput(id: string, name: string): ContactInput {
  return { id, kind: 'customer', name, phone: null, address: null, agentLevel: null, note: null };
}

export function getContactPriceLevel(contact: Pick<Contact, 'agentLevel'>): PriceLevel {
  return contact.agentLevel ?? RETAIL_LEVEL;
}
