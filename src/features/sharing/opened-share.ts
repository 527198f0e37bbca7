/** Opening a share by its code, signed in or out. */
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { use } from 'react';
import * as v from 'valibot';

import type { ApiClient } from '@/data/api/api-client';
import type { UserDatabase } from '@/data/database/user-database';
import { addLibraryEntry, addToLibrary, fetchShare } from '@/data/shares/library';
import {
  decodeShare,
  eraseSavedShare,
  findSavedShare,
  getSavedShareScope,
  type SharedPattern,
} from '@/data/shares/saved-shares';
import { shareCodeSchema } from '@/domain/sharing/share-code';
import { DatabaseContext, useOptionalDatabase } from '@/services/database-context';
import { getDatabaseQueryKey } from '@/services/database-query';
import { useServices } from '@/services/services';
import { useUser } from '@/stores/session';

import { createLibraryContext, getShareQueryKey } from './received-shares';

export type OpenedShare = SharedPattern & { isInLibrary: boolean };

type OpeningState =
  | { status: 'loading' | 'unavailable' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'ready'; share: OpenedShare };

/** Without a database it has no data. */
function useSavedShare(code: string): UseQueryResult<SharedPattern | null> {
  const database = useOptionalDatabase();
  return useQuery({
    queryKey: database ? [...getDatabaseQueryKey(database, getSavedShareScope(code)), 'share'] : ['noDatabase'],
    queryFn: database ? () => findSavedShare(database, code) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Resolves to null if the share is not available. For a signed-in recipient, it also updates the Library. */
async function openShare(
  api: ApiClient,
  database: UserDatabase | null,
  isSignedIn: boolean,
  code: string,
): Promise<OpenedShare | null> {
  const response = v.is(shareCodeSchema, code) ? await fetchShare(api, code) : null;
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
  const savedQuery = useSavedShare(code);
  const remoteQuery = useQuery({
    queryKey: [...getShareQueryKey(user?.id, code), { hasDatabase: database !== null }],
    queryFn: () => openShare(api, database, user !== null, code),
    enabled: use(DatabaseContext).status !== 'opening',
    gcTime: 0,
  });

  if (remoteQuery.data === null) return { status: 'unavailable' };
  // The saved copy follows the owner's later edits. It is the older one only if storing the response failed.
  const isSavedCopyCurrent = savedQuery.data && savedQuery.data.version >= (remoteQuery.data?.version ?? 0);
  const share = savedQuery.data && isSavedCopyCurrent ? { ...savedQuery.data, isInLibrary: true } : remoteQuery.data;
  if (share) return { status: 'ready', share };
  if (!remoteQuery.error || savedQuery.isLoading) return { status: 'loading' };
  return { status: 'failed', error: remoteQuery.error, retry: () => void remoteQuery.refetch() };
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
