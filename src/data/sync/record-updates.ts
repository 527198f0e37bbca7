/** The writes to one record that sync performs. Each runs inside the caller's transaction. */
import type { SqlConnection } from '../database/connection';
import { type DocumentColumns, isMergedEntity } from '../records/documents';
import { BY_KEY, type RecordKey } from '../records/record-sql';
import { deleteUnsentChange } from '../records/write-records';

export interface RecordContent extends DocumentColumns {
  updatedAt: string;
  deletedAt: string | null;
}

/** Records what the server holds. `fields` is null if the record is deleted or purged there. */
export async function updateBase(
  connection: SqlConnection,
  key: RecordKey,
  version: number,
  fields: string | null,
): Promise<void> {
  const [, entity] = key;
  await connection.executeStatement(
    `UPDATE records SET version = ?, is_base_deleted = ?, base_fields = ?, is_unlisted = 0, refusal = NULL
     WHERE ${BY_KEY}`,
    [version, Number(fields === null), isMergedEntity(entity) ? fields : null, ...key],
  );
  await connection.executeStatement(`UPDATE pending_changes SET base_version = ? WHERE ${BY_KEY} AND NOT is_sent`, [
    version,
    ...key,
  ]);
}

/** Creates the record or replaces its content, as a new revision. It queues no change. */
export function writeContent(connection: SqlConnection, key: RecordKey, content: RecordContent): Promise<void> {
  return connection.executeStatement(
    `INSERT INTO records (user_id, entity, entity_id, version, revision, updated_at, deleted_at, fields, cells)
     VALUES (?1, ?, ?, 0, 1 + coalesce((SELECT purged_revision FROM sync_state WHERE user_id = ?1), 0), ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET revision = revision + 1, updated_at = excluded.updated_at,
       deleted_at = excluded.deleted_at, fields = excluded.fields, cells = excluded.cells`,
    [...key, content.updatedAt, content.deletedAt, content.fields, content.cells],
  );
}

/** Drops the record's unsent change, and with it the conflict. */
export async function discardLocalChange(connection: SqlConnection, key: RecordKey): Promise<void> {
  await deleteUnsentChange(connection, key);
  await connection.executeStatement(`DELETE FROM server_snapshots WHERE ${BY_KEY}`, key);
}

/** Removes the record for good, with the cache entries whose key names it. */
export async function purgeRecord(connection: SqlConnection, key: RecordKey): Promise<void> {
  const [userId, , entityId] = key;
  await connection.executeStatement(
    `UPDATE sync_state SET purged_revision = max(purged_revision, revision)
     FROM (SELECT revision FROM records WHERE ${BY_KEY}) WHERE user_id = ?`,
    [...key, userId],
  );
  for (const table of ['records', 'pending_changes', 'server_snapshots']) {
    await connection.executeStatement(`DELETE FROM ${table} WHERE ${BY_KEY}`, key);
  }
  await connection.executeStatement('DELETE FROM cache_entries WHERE user_id = ? AND instr(key, ?)', [
    userId,
    entityId,
  ]);
}

/** Uploads the record's media again, because the server purges a file that none of its records refers to. */
export function requeueMedia(connection: SqlConnection, key: RecordKey): Promise<void> {
  return connection.executeStatement(
    `UPDATE media SET upload_state = 'queued'
     WHERE (user_id, key) IN (SELECT user_id, media_key FROM records WHERE ${BY_KEY})`,
    key,
  );
}
