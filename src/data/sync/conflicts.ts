import { discardLocalChange, purgeRecord, type RecordContent, requeueMedia, writeContent } from './record-updates';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';
import { decodeDocument, type Documents, type Entity, type MergedEntity } from '../records/documents';
import { BY_KEY, type RecordKey } from '../records/record-sql';
import { enqueueChange } from '../records/write-records';

const CONTENT_COLUMNS = 'updated_at AS updatedAt, deleted_at AS deletedAt, fields, cells';

export type ConflictEntity = Exclude<Entity, MergedEntity>;

export interface ConflictSide<Document> {
  /** Null if this side deleted the record. */
  document: Document | null;
  /** Null if the server has purged the record. */
  updatedAt: string | null;
}

export interface Conflict<E extends ConflictEntity = ConflictEntity> {
  entity: E;
  id: string;
  /** The server's version of `theirs`. */
  version: number;
  mine: ConflictSide<Documents[E]>;
  theirs: ConflictSide<Documents[E]>;
}

/** With `both`, the record takes the server's content, and the local content becomes a new record. */
export type Resolution = { keep: 'mine' | 'theirs' } | { keep: 'both'; copyName: string };

type LocalRow = RecordContent & { version: number };
type SnapshotRow = (RecordContent & { isPending: number }) | { fields: null; updatedAt: null };

async function selectConflictRows(
  connection: SqlConnection,
  key: RecordKey,
): Promise<{ local: LocalRow; snapshot: SnapshotRow } | null> {
  const [snapshot] = await connection.selectRows<SnapshotRow>(
    `SELECT is_pending AS isPending, ${CONTENT_COLUMNS} FROM server_snapshots WHERE ${BY_KEY}`,
    key,
  );
  if (!snapshot) return null;
  const [local] = await connection.selectRows<LocalRow>(
    `SELECT version, ${CONTENT_COLUMNS} FROM records WHERE ${BY_KEY}`,
    key,
  );
  return { local, snapshot };
}

export async function findConflict<E extends ConflictEntity>(
  database: UserDatabase,
  entity: E,
  id: string,
): Promise<Conflict<E> | null> {
  const rows = await database.runTransaction((connection) =>
    selectConflictRows(connection, [database.userId, entity, id]),
  );
  if (!rows) return null;
  const decodeSide = (row: LocalRow | SnapshotRow): ConflictSide<Documents[E]> => ({
    document: row.fields === null || row.deletedAt !== null ? null : decodeDocument(entity, row),
    updatedAt: row.updatedAt,
  });
  return { entity, id, version: rows.local.version, mine: decodeSide(rows.local), theirs: decodeSide(rows.snapshot) };
}

async function forceLocalContent(database: UserDatabase, connection: SqlConnection, key: RecordKey): Promise<void> {
  await enqueueChange(database, connection, key);
  await connection.executeStatement(`UPDATE pending_changes SET is_forced = 1 WHERE ${BY_KEY} AND NOT is_sent`, key);
  await requeueMedia(connection, key);
}

async function applySnapshot(
  database: UserDatabase,
  connection: SqlConnection,
  key: RecordKey,
  snapshot: SnapshotRow,
): Promise<void> {
  if (snapshot.fields === null) return purgeRecord(connection, key);
  await writeContent(connection, key, snapshot);
  if (snapshot.isPending) await enqueueChange(database, connection, key);
}

async function insertCopy(
  database: UserDatabase,
  connection: SqlConnection,
  entity: ConflictEntity,
  content: RecordContent,
  name: string,
): Promise<void> {
  const key: RecordKey = [database.userId, entity, database.createId()];
  const fields = JSON.stringify({ ...JSON.parse(content.fields), name });
  await writeContent(connection, key, { ...content, fields, updatedAt: database.getTimestamp() });
  await enqueueChange(database, connection, key);
  await requeueMedia(connection, key);
}

/** Resolves to false, and changes nothing, if a newer server version has replaced the one in `conflict`. */
export async function resolveConflict(
  database: UserDatabase,
  { entity, id, version }: Conflict,
  resolution: Resolution,
): Promise<boolean> {
  const key: RecordKey = [database.userId, entity, id];
  const isResolved = await database.runTransaction(async (connection) => {
    const rows = await selectConflictRows(connection, key);
    if (rows?.local.version !== version) return false;
    await discardLocalChange(connection, key);
    if (resolution.keep === 'both') await insertCopy(database, connection, entity, rows.local, resolution.copyName);
    if (resolution.keep === 'mine') await forceLocalContent(database, connection, key);
    else await applySnapshot(database, connection, key, rows.snapshot);
    return true;
  });
  database.emitChange({ entity, entityId: id });
  return isResolved;
}
