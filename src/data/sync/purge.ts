import { purgeRecord } from './record-updates';
import { emitSyncChanges } from './sync-context';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';
import { DELETION_RETENTION_DAYS } from '../records/deleted-records';
import type { Entity } from '../records/documents';
import { HAS_PENDING_CHANGE } from '../records/record-sql';

/** Covers a photo whose pattern is not saved yet, and a removed photo that an undo brings back. */
const ORPHAN_RETENTION_DAYS = 7;

async function purgeOrphanedMedia(connection: SqlConnection, userId: string, now: string): Promise<void> {
  const isReferenced = `(user_id, key) IN (
    SELECT user_id, media_key FROM records UNION SELECT user_id, fields ->> 'referenceImageKey' FROM server_snapshots
  )`;
  // The server purges its copy of an orphan too, so a file that is referenced again is uploaded again.
  await connection.executeStatement(
    `UPDATE media SET orphaned_at = NULL, upload_state = iif(upload_state = 'uploaded', 'queued', upload_state)
     WHERE user_id = ? AND orphaned_at IS NOT NULL AND ${isReferenced}`,
    [userId],
  );
  await connection.executeStatement(
    `UPDATE media SET orphaned_at = ?
     WHERE user_id = ? AND orphaned_at IS NULL AND upload_state NOT IN ('queued', 'overQuota')
       AND (${isReferenced}) IS NOT TRUE`,
    [now, userId],
  );
  await connection.executeStatement(
    'DELETE FROM media WHERE user_id = ? AND julianday(?) - julianday(orphaned_at) >= ?',
    [userId, now, ORPHAN_RETENTION_DAYS],
  );
}

/** Removes expired deletions and orphaned media from this device. A deletion that is not pushed yet stays. */
export async function purgeExpiredData(database: UserDatabase): Promise<void> {
  const { userId } = database;
  const now = database.getTimestamp();
  const expiredRecords = await database.runTransaction(async (connection) => {
    const records = await connection.selectRows<{ entity: Entity; entityId: string }>(
      `SELECT entity, entity_id AS entityId FROM records
       WHERE user_id = ? AND julianday(?) - julianday(deleted_at) >= ? AND NOT ${HAS_PENDING_CHANGE}`,
      [userId, now, DELETION_RETENTION_DAYS],
    );
    for (const { entity, entityId } of records) await purgeRecord(connection, [userId, entity, entityId]);
    await purgeOrphanedMedia(connection, userId, now);
    return records;
  });
  emitSyncChanges(database, expiredRecords);
}
