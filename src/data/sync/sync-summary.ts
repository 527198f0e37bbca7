import type { PlanLimit } from '@/domain/plans/limits';

import type { UserDatabase } from '../database/user-database';
import type { Entity } from '../records/documents';
import { HAS_SNAPSHOT, IS_MEDIA_MISSING, SAME_MEDIA, SYNC_STATE } from '../records/record-sql';

export interface UnsyncedRecord {
  entity: Entity;
  id: string;
  /** Null for weave progress and PDF branding. */
  name: string | null;
  /** Why the record cannot sync until the user acts. Null if it only waits for the server. */
  blocker: 'conflict' | PlanLimit | 'invalid' | 'invalidMedia' | 'mediaQuota' | null;
}

export interface SyncSummary {
  /** Null until this device has completed a pull. */
  lastPulledAt: string | null;
  /** The records with local changes that the server lacks. */
  unsyncedRecords: UnsyncedRecord[];
  /** The files that records refer to and this device lacks. */
  missingMediaCount: number;
}

export function readSyncSummary(database: UserDatabase): Promise<SyncSummary> {
  return database.runTransaction(async (connection) => {
    const [syncState] = await connection.selectRows<{ pulledAt: string }>(
      'SELECT pulled_at AS pulledAt FROM sync_state WHERE user_id = ?',
      [database.userId],
    );
    const unsyncedRecords = await connection.selectRows<UnsyncedRecord>(
      `SELECT entity, entity_id AS id, fields ->> 'name' AS name,
         CASE
           WHEN ${HAS_SNAPSHOT} THEN 'conflict'
           WHEN deleted_at IS NOT NULL THEN NULL
           WHEN refusal IS NOT NULL THEN refusal
           WHEN EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA} AND upload_state = 'refused') THEN 'invalidMedia'
           WHEN EXISTS (SELECT 1 FROM media WHERE ${SAME_MEDIA} AND upload_state = 'overQuota') THEN 'mediaQuota'
         END AS blocker
       FROM records WHERE user_id = ? AND ${SYNC_STATE} IN ('pending', 'conflict') ORDER BY updated_at DESC`,
      [database.userId],
    );
    const [{ missingMediaCount }] = await connection.selectRows<{ missingMediaCount: number }>(
      `SELECT count(DISTINCT media_key) AS missingMediaCount
       FROM records WHERE user_id = ? AND deleted_at IS NULL AND ${IS_MEDIA_MISSING}`,
      [database.userId],
    );
    return { lastPulledAt: syncState?.pulledAt || null, unsyncedRecords, missingMediaCount };
  });
}

export async function countUnsyncedChanges(database: UserDatabase): Promise<number> {
  return (await readSyncSummary(database)).unsyncedRecords.length;
}
