import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import * as v from 'valibot';

import { readCacheEntry, writeCacheEntry } from '@/data/cache';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord, type PatternSummary } from '@/data/records/read-records';
import { findSavedShare, getShareThumbnailKey, type SavedShareSummary } from '@/data/shares/saved-shares';
import type { Pattern } from '@/domain/pattern/types';
import { renderPieceUri } from '@/rendering/piece/render-piece';
import { enqueueRender } from '@/rendering/piece/render-queue';
import { useDatabase } from '@/services/database-context';

const THUMBNAIL_OPTIONS = { width: 560, height: 490, padding: 14, framing: 'compact' } as const;
/** How long a thumbnail stays in memory after it has scrolled out of view. */
const MEMORY_CACHE_MS = 30_000;

const thumbnailSchema = v.object({ revision: v.number(), uri: v.string() });

interface ThumbnailSource {
  cacheKey: string;
  revision: number;
  /** Also returns the revision that it read, which may be newer than `revision`. */
  findPattern: (database: UserDatabase) => Promise<{ document: Pattern; revision: number } | null>;
}

export function getThumbnailSource(summary: PatternSummary | SavedShareSummary): ThumbnailSource {
  if ('code' in summary) {
    return {
      cacheKey: getShareThumbnailKey(summary.code),
      revision: summary.version,
      findPattern: async (database) => {
        const share = await findSavedShare(database, summary.code);
        return share && { document: share.pattern, revision: share.version };
      },
    };
  }
  return {
    cacheKey: `thumbnail:${summary.id}`,
    revision: summary.revision,
    findPattern: (database) => findRecord(database, 'pattern', summary.id),
  };
}

async function loadThumbnail(
  database: UserDatabase,
  { cacheKey, revision, findPattern }: ThumbnailSource,
  signal: AbortSignal,
): Promise<string> {
  const cachedThumbnail = await readCacheEntry(database, cacheKey, thumbnailSchema);
  if (cachedThumbnail?.revision === revision) return cachedThumbnail.uri;

  return enqueueRender(signal, async () => {
    const record = await findPattern(database);
    if (!record) throw new Error(`The pattern of ${cacheKey} does not exist`);
    const uri = await renderPieceUri(record.document, 'webp', { ...THUMBNAIL_OPTIONS, signal });
    // A thumbnail that cannot be stored is still shown, and is drawn again next time.
    await writeCacheEntry(database, cacheKey, { revision: record.revision, uri }).catch(() => undefined);
    return uri;
  });
}

/** Gives a data URI. It does no work while another screen, such as the editor, covers this one. */
export function useThumbnail(source: ThumbnailSource): UseQueryResult<string> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['thumbnail', source.cacheKey, database.userId, source.revision],
    queryFn: ({ signal }) => loadThumbnail(database, source, signal),
    subscribed: useIsFocused(),
    staleTime: Infinity,
    gcTime: MEMORY_CACHE_MS,
    // A recycled list cell must not show the pattern that it held before.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === source.cacheKey ? previousUri : undefined,
  });
}
