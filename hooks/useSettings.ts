import { createContext, useContext } from 'react';

import type { LedgerSettings } from '../lib/settings/settings';

export const SettingsContext = createContext<LedgerSettings | null>(null);

/** The ledger's settings. They load at startup and reload after each write. */
export function useSettings(): LedgerSettings {
  const settings = useContext(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsContext provider');
  return settings;
}
