/** Local edits. Each commits the record and its pending change in one transaction. */
import { type Documents, encodeDocument, type Entity, isMergedEntity } from './documents';
import { BY_KEY, HAS_PENDING_CHANGE, type RecordKey } from './record-sql';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';

export function deleteUnsentChange(connection: SqlConnection, key: RecordKey): Promise<void> {
  return connection.executeStatement(`DELETE FROM pending_changes WHERE ${BY_KEY} AND NOT is_sent`, key);
}

/** Queues the record's current state, replacing its unsent change if there is one. */
export async function enqueueChange(database: UserDatabase, connection: SqlConnection, key: RecordKey): Promise<void> {
  await deleteUnsentChange(connection, key);
  await connection.executeStatement(
    `INSERT INTO pending_changes (id, user_id, entity, entity_id, op, base_version, queued_at, fields, cells)
     SELECT ?, user_id, entity, entity_id, iif(deleted_at IS NULL, 'upsert', 'delete'), version, updated_at, fields, cells
     FROM records WHERE ${BY_KEY}`,
    [database.createId(), ...key],
  );
}

/**
 * Creates or replaces a record and returns its new revision. An open editor passes the revision that it loaded as
 * `baseRevision`: if a pull has replaced that one, the pulled document is kept as a conflict.
 */
export async function saveRecord<E extends Entity>(
  database: UserDatabase,
  entity: E,
  id: string,
  document: Documents[E],
  baseRevision?: number,
): Promise<number> {
  const key: RecordKey = [database.userId, entity, id];
  const { fields, cells } = encodeDocument(document);
  const revision = await database.runTransaction(async (connection) => {
    if (baseRevision !== undefined && !isMergedEntity(entity)) {
      await connection.executeStatement(
        `INSERT OR IGNORE INTO server_snapshots
         SELECT user_id, entity, entity_id, ${HAS_PENDING_CHANGE}, updated_at, deleted_at, fields, cells
         FROM records WHERE ${BY_KEY} AND revision != ?`,
        [...key, baseRevision],
      );
    }
    const [row] = await connection.selectRows<{ revision: number }>(
      `INSERT INTO records (user_id, entity, entity_id, version, revision, updated_at, fields, cells)
       VALUES (?, ?, ?, 0, 1, ?, ?, ?)
       ON CONFLICT DO UPDATE SET revision = revision + 1, updated_at = excluded.updated_at, deleted_at = NULL,
         fields = excluded.fields, cells = excluded.cells
       RETURNING revision`,
      [...key, database.getTimestamp(), fields, cells],
    );
    await enqueueChange(database, connection, key);
    return row.revision;
  });
  database.emitChange({ entity, entityId: id });
  return revision;
}

async function setDeleted(database: UserDatabase, entity: Entity, id: string, isDeleted: boolean): Promise<void> {
  const key: RecordKey = [database.userId, entity, id];
  const timestamp = database.getTimestamp();
  await database.runTransaction(async (connection) => {
    await connection.executeStatement(`UPDATE records SET updated_at = ?, deleted_at = ? WHERE ${BY_KEY}`, [
      timestamp,
      isDeleted ? timestamp : null,
      ...key,
    ]);
    await enqueueChange(database, connection, key);
  });
  database.emitChange({ entity, entityId: id });
}

export function deleteRecord(database: UserDatabase, entity: Entity, id: string): Promise<void> {
  return setDeleted(database, entity, id, true);
}

export function restoreRecord(database: UserDatabase, entity: Entity, id: string): Promise<void> {
  return setDeleted(database, entity, id, false);
}
