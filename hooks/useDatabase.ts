import { createContext, useContext } from 'react';

import type { Database } from '../lib/database/database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}
