import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { UserDatabase } from '@/data/database/user-database';

export type DatabaseState =
  | { status: 'signedOut' | 'opening' }
  | { status: 'failed'; retry: () => void }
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

/** Selects the changes that refetch a query: those of one record, or without `entityId` those of all. */
interface QueryScope {
  entity: string;
  entityId?: string;
}

export function getDatabaseQueryKey({ userId }: UserDatabase, { entity, entityId = 'all' }: QueryScope): QueryKey {
  return ['database', userId, entity, entityId];
}

/** Reads from SQLite, and reads again after each change within `scope`. `name` tells queries of one scope apart. */
export function useDatabaseQuery<Result>(
  name: string,
  scope: QueryScope,
  readResult: (database: UserDatabase) => Promise<Result>,
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...getDatabaseQueryKey(database, scope), name],
    queryFn: () => readResult(database),
    staleTime: Infinity,
    // A result without observers is dropped, so that a screen never opens on a stale document.
    gcTime: 0,
  });
}
