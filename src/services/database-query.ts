import { type QueryClient, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { UserDatabase } from '@/data/database/user-database';

import { useDatabase } from './database-context';

/** Selects the changes that refetch a query: those of one record, or without `entityId` those of all. */
interface QueryScope {
  entity: string;
  entityId?: string;
}

export const EVERY_ENTITY: QueryScope = { entity: 'all' };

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

/** Refetches the queries that each write affects. Returns the function that unsubscribes. */
export function refetchOnChanges(database: UserDatabase, queryClient: QueryClient): () => void {
  // A pulled page changes hundreds of records at once, and must refetch each list only once.
  const scheduledKeys = new Set<string>();

  async function refetchScope(scope: QueryScope): Promise<void> {
    const queryKey = getDatabaseQueryKey(database, scope);
    if (scheduledKeys.has(queryKey.join())) return;
    scheduledKeys.add(queryKey.join());
    // Invalidation alone lets a first read that started before the write finish with its stale result.
    await queryClient.cancelQueries({ queryKey });
    scheduledKeys.delete(queryKey.join());
    await queryClient.invalidateQueries({ queryKey });
  }

  return database.subscribeToChanges(({ entity, entityId }) => {
    for (const scope of [EVERY_ENTITY, { entity }, { entity, entityId }]) void refetchScope(scope);
  });
}
