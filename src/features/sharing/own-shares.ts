/** The owner's side: listing, creating and revoking shares. */
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import * as v from 'valibot';

import { showAlert } from '@/components/overlays/dialog';
import { type ApiSchemas, hasErrorReason, unwrapResponse } from '@/data/api/api-error';
import { readCacheEntry, writeCacheEntry } from '@/data/cache';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord } from '@/data/records/read-records';
import { generateShareCode } from '@/domain/sharing/share-code';
import { useSyncNow } from '@/features/sync';
import { useDatabase } from '@/services/database-context';
import { useDatabaseQuery } from '@/services/database-query';
import { useServices } from '@/services/services';
import { saveUnsavedWork } from '@/stores/unsaved-work';

import { describeShareFailure } from './failure-messages';

const CACHE_KEY = 'ownShares';
const MAX_CODE_RETRY_COUNT = 3;

export type Share = ApiSchemas['Share'];
export type ShareDraft = Pick<ApiSchemas['ShareRequest'], 'kind' | 'recipientEmail'>;

const shareListSchema: v.GenericSchema<Share[]> = v.array(
  v.object({
    id: v.string(),
    patternId: v.string(),
    patternName: v.string(),
    kind: v.picklist(['email', 'link', 'code']),
    code: v.string(),
    url: v.string(),
    recipientEmail: v.nullable(v.string()),
    createdAt: v.string(),
  }),
);

function useOwnSharesKey(): string[] {
  return ['remote', useDatabase().userId, CACHE_KEY];
}

/** The active shares, newest first. Until the server answers, and offline, they are those of its last answer. */
export function useOwnShares(): { shares: Share[] | undefined; error: Error | null; refetch: () => Promise<unknown> } {
  const { api } = useServices();
  const database = useDatabase();
  const cached = useDatabaseQuery('shares', { entity: 'cache', entityId: CACHE_KEY }, () =>
    readCacheEntry(database, CACHE_KEY, shareListSchema),
  );
  const { data, error, refetch } = useQuery({
    queryKey: useOwnSharesKey(),
    queryFn: async ({ signal }) => {
      const shares = await unwrapResponse(api.GET('/shares'));
      if (!signal.aborted) await writeCacheEntry(database, CACHE_KEY, shares);
      return shares;
    },
    gcTime: 0,
  });
  return { shares: data ?? cached.data ?? undefined, error, refetch };
}

/** Answers from the list that `useOwnShares` last received, so it works offline. */
export async function isPatternShared(database: UserDatabase, patternId: string): Promise<boolean> {
  const shares = (await readCacheEntry(database, CACHE_KEY, shareListSchema)) ?? [];
  return shares.some((share) => share.patternId === patternId);
}

/** Syncs the pattern if it has local changes, so that recipients see what the owner sees, and then shares it. */
export function useCreateShare(patternId: string): UseMutationResult<Share, Error, ShareDraft> {
  const { api, createId } = useServices();
  const database = useDatabase();
  const syncNow = useSyncNow();
  const queryClient = useQueryClient();
  const queryKey = useOwnSharesKey();
  return useMutation({
    mutationFn: async (draft) => {
      await saveUnsavedWork();
      if ((await findRecord(database, 'pattern', patternId))?.syncState === 'pending') await syncNow();
      const code = generateShareCode((byteCount) => getRandomValues(new Uint8Array(byteCount)));
      return unwrapResponse(api.POST('/shares', { body: { ...draft, id: createId(), patternId, code } }));
    },
    retry: (failureCount, error) => hasErrorReason(error, 'code_taken') && failureCount < MAX_CODE_RETRY_COUNT,
    retryDelay: 0,
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** It shows a failure to the user itself. */
export function useRevokeShares(): UseMutationResult<void, Error, Share[]> {
  const { api, connectivity } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useOwnSharesKey();
  return useMutation({
    mutationFn: async (shares) => {
      for (const { id } of shares) await unwrapResponse(api.DELETE('/shares/{id}', { params: { path: { id } } }));
    },
    onError: (error) => showAlert('The share is still active', describeShareFailure(error, connectivity.isOnline())),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
