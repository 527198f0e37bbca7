/** The recipient's side: opening a share, and the copies that are saved under "Shared with me". */
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';

import { showAlert } from '@/components/overlays/dialog';
import type { ApiClient } from '@/data/api/api-client';
import type { UserDatabase } from '@/data/database/user-database';
import {
  addLibraryEntry,
  addToLibrary,
  fetchShare,
  type LibraryContext,
  refreshLibrary,
  removeFromLibrary,
} from '@/data/shares/library';
import {
  decodeShare,
  eraseSavedShare,
  findSavedShare,
  getSavedShareScope,
  listSavedShares,
  SAVED_SHARES_SCOPE,
  type SavedShareSummary,
  type SharedPattern,
} from '@/data/shares/saved-shares';
import { shareCodeSchema } from '@/domain/sharing/share-code';
import {
  DatabaseContext,
  getDatabaseQueryKey,
  useDatabase,
  useDatabaseQuery,
  useOptionalDatabase,
} from '@/services/database-context';
import { useServices } from '@/services/services';
import { isUserSignedIn, useUser } from '@/stores/session';

import { describeShareFailure } from './failure-messages';

export type OpenedShare = SharedPattern & { isInLibrary: boolean };

type OpeningState =
  | { status: 'loading' | 'unavailable' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'ready'; share: OpenedShare };

function createLibraryContext(api: ApiClient, database: UserDatabase): LibraryContext {
  return { api, database, isSessionActive: () => isUserSignedIn(database.userId) };
}

/** It is outside `['remote']`, because a sync must not download an unchanged pattern again. */
function getShareQueryKey(userId: string | undefined, code: string): unknown[] {
  return ['share', userId, code];
}

export function useSavedShares(): UseQueryResult<SavedShareSummary[]> {
  return useDatabaseQuery('summaries', SAVED_SHARES_SCOPE, listSavedShares);
}

/** Without a database it has no data. */
export function useSavedShare(code: string): UseQueryResult<SharedPattern | null> {
  const database = useOptionalDatabase();
  return useQuery({
    queryKey: database ? [...getDatabaseQueryKey(database, getSavedShareScope(code)), 'share'] : ['noDatabase'],
    queryFn: database ? () => findSavedShare(database, code) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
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

/** Resolves to null if the share is not available. For a signed-in recipient, it also updates the Library. */
async function openShare(
  api: ApiClient,
  database: UserDatabase | null,
  isSignedIn: boolean,
  code: string,
): Promise<OpenedShare | null> {
  const response = shareCodeSchema.safeParse(code).success ? await fetchShare(api, code) : null;
  if (!response) {
    if (database) await eraseSavedShare(database, code);
    return null;
  }
  const share = decodeShare(response);
  if (!isSignedIn || share.isOwner) return { ...share, isInLibrary: false };
  try {
    await (database ? addToLibrary(createLibraryContext(api, database), response) : addLibraryEntry(api, response));
    return { ...share, isInLibrary: true };
  } catch {
    // The pattern still opens, and its Save button tries again.
    return { ...share, isInLibrary: false };
  }
}

/** Shows the saved copy at once, if there is one, and asks the server whether the share is still available. */
export function useOpenedShare(code: string): OpeningState {
  const { api } = useServices();
  const user = useUser();
  const database = useOptionalDatabase();
  const saved = useSavedShare(code);
  const remote = useQuery({
    queryKey: [...getShareQueryKey(user?.id, code), { hasDatabase: database !== null }],
    queryFn: () => openShare(api, database, user !== null, code),
    enabled: use(DatabaseContext).status !== 'opening',
    gcTime: 0,
  });

  if (remote.data === null) return { status: 'unavailable' };
  // The saved copy follows the owner's later edits. It is the older one only if storing the response failed.
  const isSavedCopyCurrent = saved.data && saved.data.version >= (remote.data?.version ?? 0);
  const share = saved.data && isSavedCopyCurrent ? { ...saved.data, isInLibrary: true } : remote.data;
  if (share) return { status: 'ready', share };
  if (!remote.error || saved.isLoading) return { status: 'loading' };
  return { status: 'failed', error: remote.error, retry: () => void remote.refetch() };
}

/** The returned function opens the share again, and resolves to whether it is in the Library afterwards. */
export function useReopenShare(code: string): () => Promise<boolean> {
  const queryClient = useQueryClient();
  const queryKey = getShareQueryKey(useUser()?.id, code);
  return async () => {
    await queryClient.invalidateQueries({ queryKey });
    return queryClient.getQueriesData<OpenedShare | null>({ queryKey }).some(([, share]) => share?.isInLibrary);
  };
}
