import { create } from 'zustand';

import type { OrderDraft } from '../../../lib/orders/orderDraft';
import type { KeyValueStore } from '../../../services/storage/keyValueStore';

const STORAGE_KEY = 'orderDrafts';

/** Unsaved orders and unsaved edits, the most recently changed first. */
export const useDraftStore = create<{ drafts: OrderDraft[] }>(() => ({ drafts: [] }));

export async function loadDrafts(storage: KeyValueStore): Promise<void> {
  const storedText = await storage.getItem(STORAGE_KEY);
  if (storedText !== null)
    useDraftStore.setState({ drafts: JSON.parse(storedText) as OrderDraft[] });
}

/** Stores `draft` under `id`; null removes it. */
export function storeDraft(storage: KeyValueStore, id: string, draft: OrderDraft | null): void {
  const { drafts: previousDrafts } = useDraftStore.getState();
  const otherDrafts = previousDrafts.filter((other) => other.id !== id);
  if (!draft && otherDrafts.length === previousDrafts.length) return;
  const drafts = draft ? [draft, ...otherDrafts] : otherDrafts;
  useDraftStore.setState({ drafts });
  // On a full disk the draft stays in memory, and Save reports the cause.
  storage.setItem(STORAGE_KEY, JSON.stringify(drafts)).catch(console.warn);
}
