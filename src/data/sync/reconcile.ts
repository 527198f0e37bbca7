/** Decides what the server's state of one record means for the local one. Pulls and refused pushes share it. */
import { mergeFields } from './merge-documents';
import {
  discardLocalChange,
  purgeRecord,
  type RecordContent,
  requeueMedia,
  updateBase,
  writeContent,
} from './record-updates';
import { requeueRecord } from './server-rollback';
import type { ApiSchemas } from '../api/api-error';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';
import { areDocumentsEqual } from '../records/compare-documents';
import { convertPayloadToColumns, isMergedEntity } from '../records/documents';
import { BY_KEY, HAS_PENDING_CHANGE, HAS_SNAPSHOT, type RecordKey } from '../records/record-sql';
import { enqueueChange } from '../records/write-records';

export interface RemoteRecord extends RecordContent {
  version: number;
}

interface LocalRecord extends RecordContent {
  baseFields: string | null;
  /** 1 if the local change restores a deletion that this device had already seen. */
  isRestored: number;
}

export function decodeRemoteRecord({ version, updatedAt, deletedAt, payload }: ApiSchemas['SyncRecord']): RemoteRecord {
  return {
    version,
    // Timestamps are sorted as text, so they all need the same precision.
    updatedAt: new Date(updatedAt).toISOString(),
    deletedAt: deletedAt && new Date(deletedAt).toISOString(),
    ...convertPayloadToColumns(payload),
  };
}

function getActiveFields(content: RecordContent | null): string | null {
  return content?.deletedAt === null ? content.fields : null;
}

async function reconcileConcurrentEdits(
  database: UserDatabase,
  connection: SqlConnection,
  key: RecordKey,
  remote: RemoteRecord | null,
): Promise<void> {
  const [, entity] = key;
  const [local] = await connection.selectRows<LocalRecord>(
    `SELECT updated_at AS updatedAt, deleted_at AS deletedAt, fields, cells, base_fields AS baseFields,
       is_base_deleted AND NOT ${HAS_SNAPSHOT} AS isRestored
     FROM records WHERE ${BY_KEY}`,
    key,
  );
  const localFields = getActiveFields(local);
  const remoteFields = getActiveFields(remote);

  if (localFields === null && remoteFields === null) {
    await discardLocalChange(connection, key);
    await (remote ? writeContent(connection, key, remote) : purgeRecord(connection, key));
  } else if (remote && localFields && remoteFields && areDocumentsEqual(local, remote)) {
    await discardLocalChange(connection, key);
  } else if (isMergedEntity(entity)) {
    // A record that the server lacks has removed nothing from the base.
    const fields = mergeFields(entity, { base: remote && local.baseFields, local: localFields, remote: remoteFields });
    await writeContent(connection, key, { updatedAt: local.updatedAt, deletedAt: null, fields, cells: null });
    await enqueueChange(database, connection, key);
  } else if (!remote && local.isRestored) {
    await requeueMedia(connection, key);
  } else {
    await connection.executeStatement(
      `REPLACE INTO server_snapshots (user_id, entity, entity_id, updated_at, deleted_at, fields, cells)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [...key, remote?.updatedAt ?? null, remote?.deletedAt ?? null, remote?.fields ?? null, remote?.cells ?? null],
    );
  }
}

/** `remote` is null if the server has purged the record. The record must have no sent change. */
export async function reconcileRecord(
  database: UserDatabase,
  connection: SqlConnection,
  key: RecordKey,
  remote: RemoteRecord | null,
): Promise<void> {
  const [local] = await connection.selectRows<{ version: number; isPending: number } | undefined>(
    `SELECT version, ${HAS_PENDING_CHANGE} AS isPending FROM records WHERE ${BY_KEY}`,
    key,
  );

  if (remote && remote.version === local?.version) {
    await connection.executeStatement(`UPDATE records SET is_unlisted = 0 WHERE ${BY_KEY} AND is_unlisted`, key);
    // The device's own change keeps its revision, and takes the server's times in case the local clock is wrong.
    await connection.executeStatement(
      `UPDATE records SET updated_at = ?, deleted_at = ? WHERE ${BY_KEY} AND NOT ${HAS_PENDING_CHANGE}`,
      [remote.updatedAt, remote.deletedAt, ...key],
    );
    return;
  }

  // Versions only increase, so the server was restored from a backup and `local` may hold work that it lost.
  const isRolledBack = remote && local && remote.version < local.version;
  if (isRolledBack) await requeueRecord(database, connection, key);

  if (local?.isPending || isRolledBack) await reconcileConcurrentEdits(database, connection, key, remote);
  else if (remote) await writeContent(connection, key, remote);
  else await purgeRecord(connection, key);
  await updateBase(connection, key, remote?.version ?? 0, getActiveFields(remote));
}
