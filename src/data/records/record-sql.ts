/** SQL fragments that the queries over `records` share. */
import type { Entity } from './documents';

export type RecordKey = [userId: string, entity: Entity, entityId: string];

/** Takes a `RecordKey` as its parameters. */
export const BY_KEY = 'user_id = ? AND entity = ? AND entity_id = ?';

const SAME_RECORD = 'user_id = records.user_id AND entity = records.entity AND entity_id = records.entity_id';

export const SAME_MEDIA = 'media.user_id = records.user_id AND media.key = records.media_key';

export const HAS_SNAPSHOT = `EXISTS (SELECT 1 FROM server_snapshots WHERE ${SAME_RECORD})`;

export const HAS_PENDING_CHANGE = `EXISTS (SELECT 1 FROM pending_changes WHERE ${SAME_RECORD})`;

export const IS_MEDIA_MISSING = `media_key IS NOT NULL AND NOT EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA})`;

export const SYNC_STATE = `
  CASE
    WHEN ${HAS_SNAPSHOT} THEN 'conflict'
    WHEN ${HAS_PENDING_CHANGE} THEN 'pending'
    WHEN EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA} AND upload_state != 'uploaded') THEN 'pending'
    WHEN ${IS_MEDIA_MISSING} THEN 'awaitingMedia'
    ELSE 'synced'
  END`;

export const METADATA_COLUMNS = `
  entity_id AS id, version, revision, updated_at AS updatedAt, deleted_at AS deletedAt, ${SYNC_STATE} AS syncState`;

export const PATTERN_SUMMARY_COLUMNS = `
  ${METADATA_COLUMNS}, fields ->> 'name' AS name, fields ->> 'pieceType' AS pieceType,
  fields ->> 'paletteId' AS paletteId`;
