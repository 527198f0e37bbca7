/** SQL fragments that the queries over `records` share. */
import type { Entity } from './documents';

export type RecordKey = [userId: string, entity: Entity, entityId: string];

/** Takes a `RecordKey` as its parameters. */
export const BY_KEY = 'user_id = ? AND entity = ? AND entity_id = ?';

const SAME_RECORD = 'user_id = records.user_id AND entity = records.entity AND entity_id = records.entity_id';

export const SAME_MEDIA = 'media.user_id = records.user_id AND media.key = records.media_key';

export const HAS_SNAPSHOT = `EXISTS (SELECT 1 FROM server_snapshots WHERE ${SAME_RECORD})`;

export const HAS_PENDING_CHANGE = `EXISTS (SELECT 1 FROM pending_changes WHERE ${SAME_RECORD})`;

export const SYNC_STATE = `
  CASE
    WHEN ${HAS_SNAPSHOT} THEN 'conflict'
    WHEN ${HAS_PENDING_CHANGE} OR EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA} AND NOT is_uploaded) THEN 'pending'
    ELSE 'synced'
  END`;
