import { create } from 'zustand';

import type { ColorScheme } from '../constants/colors';
import type { Language } from '../locales';
import type { KeyValueStore } from '../services/storage/keyValueStore';

/** Choices that belong to this phone rather than to the ledger. */
export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
}

const STORAGE_KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({
  language: 'system',
  appearance: 'system',
}));

export async function loadPreferences(storage: KeyValueStore): Promise<void> {
  const storedText = await storage.getItem(STORAGE_KEY);
  if (storedText !== null) usePreferences.setState(JSON.parse(storedText) as Preferences);
}

export async function savePreferences(
  storage: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferences.setState(changes);
  await storage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
}
