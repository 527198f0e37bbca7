import { useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { openDatabase } from '@/data/database/database';
import { createUserDatabase } from '@/data/database/user-database';
import { useAccountErasure } from '@/features/account';
import { DatabaseContext, type DatabaseState } from '@/services/database-context';
import { refetchOnChanges } from '@/services/database-query';
import { useServices } from '@/services/services';
import { useSessionStore, useUser } from '@/stores/session';
import { saveUnsavedWork } from '@/stores/unsaved-work';

/** Opens SQLite for the signed-in user, and refetches the queries that a write affects. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { openConnection, databaseLock, createId } = useServices();
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const hasDataToErase = useSessionStore((session) => session.deletedUserId !== null);
  // `sharedDatabase` is null while another browser tab holds the lock.
  const {
    data: sharedDatabase,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['connection'],
    queryFn: async () => ((await databaseLock.tryAcquire()) ? openDatabase(await openConnection()) : null),
    enabled: userId !== undefined || hasDataToErase,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  useAccountErasure(sharedDatabase);

  const state = useMemo((): DatabaseState => {
    async function requestTransfer(): Promise<boolean> {
      const isTransferred = await databaseLock.requestTransfer();
      if (isTransferred) await refetch();
      return isTransferred;
    }

    if (userId === undefined) return { status: 'signedOut' };
    if (sharedDatabase) return { status: 'ready', database: createUserDatabase(sharedDatabase, userId, createId) };
    // In a browser, expo-sqlite's worker does not recover from a failed start.
    if (isError) return { status: 'failed', retry: () => void (Platform.OS === 'web' ? reloadAppAsync() : refetch()) };
    return sharedDatabase === null ? { status: 'locked', requestTransfer } : { status: 'opening' };
  }, [userId, sharedDatabase, databaseLock, createId, isError, refetch]);

  useEffect(
    () => (state.status === 'ready' ? refetchOnChanges(state.database, queryClient) : undefined),
    [state, queryClient],
  );

  useEffect(
    () =>
      databaseLock.registerTransferHandler(async () => {
        const isSaved = await saveUnsavedWork();
        // An empty transaction waits for every write that is still queued.
        await sharedDatabase?.runTransaction(async () => undefined);
        return isSaved;
      }),
    [databaseLock, sharedDatabase],
  );

  return <DatabaseContext value={state}>{children}</DatabaseContext>;
}
