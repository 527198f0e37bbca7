import { createContext, use } from 'react';

import type { UserDatabase } from '@/data/database/user-database';

export type DatabaseState =
  | { status: 'signedOut' | 'opening' }
  | { status: 'failed'; retry: () => void }
  /** Another browser tab has the database. `requestTransfer` resolves to false if that tab keeps it. */
  | { status: 'locked'; requestTransfer: () => Promise<boolean> }
  | { status: 'ready'; database: UserDatabase };

export const DatabaseContext = createContext<DatabaseState>({ status: 'signedOut' });

/** For screens that also work signed out. */
export function useOptionalDatabase(): UserDatabase | null {
  const state = use(DatabaseContext);
  return state.status === 'ready' ? state.database : null;
}

export function useDatabase(): UserDatabase {
  const database = useOptionalDatabase();
  if (!database) throw new Error('useDatabase requires a signed-in user and an open database');
  return database;
}
