import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { z } from 'zod';

import { readCacheEntry, writeCacheEntry } from '@/data/cache';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord, type RecordMetadata } from '@/data/records/read-records';
import { renderPieceUri } from '@/rendering/piece/render-piece';
import { enqueueRender } from '@/rendering/piece/render-queue';
import { useDatabase } from '@/services/database-context';

const THUMBNAIL_OPTIONS = { width: 560, height: 490, padding: 14, framing: 'compact' } as const;
/** How long a thumbnail stays in memory after it has scrolled out of view. */
const MEMORY_CACHE_MS = 30_000;

const thumbnailSchema = z.object({ revision: z.number(), uri: z.string() });

type PatternRevision = Pick<RecordMetadata, 'id' | 'revision'>;

async function loadThumbnail(
  database: UserDatabase,
  { id, revision }: PatternRevision,
  signal: AbortSignal,
): Promise<string> {
  const cacheKey = `thumbnail:${id}`;
  const cachedThumbnail = await readCacheEntry(database, cacheKey, thumbnailSchema);
  if (cachedThumbnail?.revision === revision) return cachedThumbnail.uri;

  return enqueueRender(signal, async () => {
    const record = await findRecord(database, 'pattern', id);
    if (!record) throw new Error(`No pattern has id ${id}`);
    const uri = await renderPieceUri(record.document, 'webp', { ...THUMBNAIL_OPTIONS, signal });
    // A thumbnail that cannot be stored is still shown, and is drawn again next time.
    await writeCacheEntry(database, cacheKey, { revision: record.revision, uri }).catch(() => undefined);
    return uri;
  });
}

/** Gives a data URI. It does no work while another screen, such as the editor, covers this one. */
export function useThumbnail({ id, revision }: PatternRevision): UseQueryResult<string> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['thumbnail', id, database.userId, revision],
    queryFn: ({ signal }) => loadThumbnail(database, { id, revision }, signal),
    subscribed: useIsFocused(),
    staleTime: Infinity,
    gcTime: MEMORY_CACHE_MS,
    // A recycled list cell must not show the pattern that it held before.
    placeholderData: (previousUri, previousQuery) => (previousQuery?.queryKey[1] === id ? previousUri : undefined),
  });
}
