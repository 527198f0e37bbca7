/** The device's copies of the patterns under "Shared with me", as cache entries. */
import * as v from 'valibot';

import type { Pattern, PieceType } from '@/domain/pattern/types';

import type { ApiSchemas } from '../api/api-error';
import { deleteCacheEntry, readCacheEntry, writeCacheEntry } from '../cache';
import type { ChangeEvent, UserDatabase } from '../database/user-database';
import { decodePatternPayload } from '../records/documents';

const KEY_PREFIX = 'share:';

/** Emitted when any saved share is added, replaced or erased. */
export const SAVED_SHARES_SCOPE: ChangeEvent = { entity: 'cache', entityId: 'savedShares' };

const shareSchema = v.object({
  shareId: v.string(),
  code: v.string(),
  patternId: v.string(),
  version: v.pipe(v.number(), v.integer()),
  hasWatermark: v.boolean(),
  senderEmail: v.nullable(v.string()),
  isOwner: v.boolean(),
  pattern: v.looseObject({ cells: v.string() }),
});

type EncodedShare = v.InferOutput<typeof shareSchema>;

export type SharedPattern = Omit<EncodedShare, 'pattern'> & { pattern: Pattern };

export type SavedShareSummary = Omit<EncodedShare, 'pattern' | 'isOwner'> & {
  name: string;
  pieceType: PieceType;
  addedAt: string;
};

export function decodeShare(share: EncodedShare): SharedPattern {
  return { ...share, pattern: decodePatternPayload(share.pattern) };
}

export function getSavedShareScope(code: string): ChangeEvent {
  return { entity: 'cache', entityId: KEY_PREFIX + code };
}

/** The cache key of the share's picture, which is erased with the share. */
export function getShareThumbnailKey(code: string): string {
  return `thumbnail:${KEY_PREFIX}${code}`;
}

export async function findSavedShare(database: UserDatabase, code: string): Promise<SharedPattern | null> {
  const share = await readCacheEntry(database, KEY_PREFIX + code, shareSchema);
  return share && decodeShare(share);
}

/** Lists the saved shares without their beads, most recently added first. */
export async function listSavedShares(database: UserDatabase): Promise<SavedShareSummary[]> {
  const rows = await database.runTransaction((connection) =>
    connection.selectRows<Omit<SavedShareSummary, 'hasWatermark'> & { hasWatermark: number }>(
      `SELECT value ->> 'shareId' AS shareId, value ->> 'code' AS code, value ->> 'patternId' AS patternId,
         value ->> 'version' AS version, value ->> 'hasWatermark' AS hasWatermark,
         value ->> 'senderEmail' AS senderEmail, value ->> 'addedAt' AS addedAt,
         value ->> '$.pattern.name' AS name, value ->> '$.pattern.pieceType' AS pieceType
       FROM cache_entries WHERE user_id = ? AND key GLOB ? ORDER BY addedAt DESC`,
      [database.userId, `${KEY_PREFIX}*`],
    ),
  );
  return rows.map((row) => ({ ...row, hasWatermark: row.hasWatermark === 1 }));
}

export async function writeSavedShare(
  database: UserDatabase,
  share: ApiSchemas['SharedPattern'],
  addedAt: string,
): Promise<void> {
  await writeCacheEntry(database, KEY_PREFIX + share.code, { ...share, addedAt });
  database.emitChange(SAVED_SHARES_SCOPE);
}

export async function eraseSavedShare(database: UserDatabase, code: string): Promise<void> {
  await deleteCacheEntry(database, KEY_PREFIX + code);
  database.emitChange(SAVED_SHARES_SCOPE);
  await deleteCacheEntry(database, getShareThumbnailKey(code));
}
