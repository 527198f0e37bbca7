import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { openDatabase } from '@/data/database/database';
import { createUserDatabase } from '@/data/database/user-database';
import { DatabaseContext, type DatabaseState, refetchOnChanges } from '@/services/database-context';
import { useServices } from '@/services/services';
import { useUser } from '@/stores/session';

/** Opens SQLite for the signed-in user, and refetches the queries that a write affects. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { openConnection, createId } = useServices();
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const {
    data: sharedDatabase,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['connection'],
    queryFn: async () => openDatabase(await openConnection()),
    enabled: userId !== undefined,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const state = useMemo((): DatabaseState => {
    if (userId === undefined) return { status: 'signedOut' };
    if (sharedDatabase) return { status: 'ready', database: createUserDatabase(sharedDatabase, userId, createId) };
    return isError ? { status: 'failed', retry: () => void refetch() } : { status: 'opening' };
  }, [userId, sharedDatabase, createId, isError, refetch]);

  useEffect(
    () => (state.status === 'ready' ? refetchOnChanges(state.database, queryClient) : undefined),
    [state, queryClient],
  );

  return <DatabaseContext value={state}>{children}</DatabaseContext>;
}
