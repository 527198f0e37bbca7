/** The shares that are saved under "Shared with me". */
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showAlert } from '@/components/overlays/dialog';
import type { ApiClient } from '@/data/api/api-client';
import type { UserDatabase } from '@/data/database/user-database';
import { type LibraryContext, refreshLibrary, removeFromLibrary } from '@/data/shares/library';
import { listSavedShares, SAVED_SHARES_SCOPE, type SavedShareSummary } from '@/data/shares/saved-shares';
import { useDatabase, useOptionalDatabase } from '@/services/database-context';
import { useDatabaseQuery } from '@/services/database-query';
import { useServices } from '@/services/services';
import { isUserSignedIn } from '@/stores/session';

import { describeShareFailure } from './failure-messages';

export function createLibraryContext(api: ApiClient, database: UserDatabase): LibraryContext {
  return { api, database, isSessionActive: () => isUserSignedIn(database.userId) };
}

/** It is outside `['remote']`, because a sync must not download an unchanged pattern again. */
export function getShareQueryKey(userId: string | undefined, code: string): unknown[] {
  return ['share', userId, code];
}

export function useSavedShares(): UseQueryResult<SavedShareSummary[]> {
  return useDatabaseQuery('summaries', SAVED_SHARES_SCOPE, listSavedShares);
}

/** While it is mounted, the saved shares are refreshed after each sync. */
export function useLibraryRefresh(): UseQueryResult<string[]> {
  const { api } = useServices();
  const database = useOptionalDatabase();
  const queryClient = useQueryClient();

  async function refreshShares(userDatabase: UserDatabase): Promise<string[]> {
    const erasedCodes = await refreshLibrary(createLibraryContext(api, userDatabase));
    for (const code of erasedCodes) {
      void queryClient.invalidateQueries({ queryKey: getShareQueryKey(userDatabase.userId, code) });
    }
    return erasedCodes;
  }

  return useQuery({
    queryKey: ['remote', database?.userId, 'library'],
    queryFn: database ? () => refreshShares(database) : skipToken,
    gcTime: 0,
  });
}

/** It shows a failure to the user itself. */
export function useRemoveFromLibrary(): UseMutationResult<void, Error, SavedShareSummary[]> {
  const { api, connectivity } = useServices();
  const context = createLibraryContext(api, useDatabase());
  return useMutation({
    mutationFn: async (shares) => {
      for (const share of shares) await removeFromLibrary(context, share);
    },
    onError: (error) => showAlert('The pattern wasn’t removed', describeShareFailure(error, connectivity.isOnline())),
  });
}
