/**
 * After the server is restored from an older backup, a device may hold the only copy of synced work. Marking that
 * work as never synced keeps a pull from replacing or purging it.
 */
import { updateBase } from './record-updates';
import type { SqlConnection } from '../database/connection';
import type { UserDatabase } from '../database/user-database';
import type { Entity } from '../records/documents';
import type { RecordKey } from '../records/record-sql';
import { enqueueChange } from '../records/write-records';

export async function requeueRecord(database: UserDatabase, connection: SqlConnection, key: RecordKey): Promise<void> {
  await updateBase(connection, key, 0, null);
  await enqueueChange(database, connection, key);
}

export async function requeueSyncedData(database: UserDatabase, connection: SqlConnection): Promise<void> {
  const { userId } = database;
  const records = await connection.selectRows<{ entity: Entity; entityId: string }>(
    'SELECT entity, entity_id AS entityId FROM records WHERE user_id = ? ORDER BY updated_at',
    [userId],
  );
  for (const { entity, entityId } of records) await requeueRecord(database, connection, [userId, entity, entityId]);
  await connection.executeStatement('UPDATE server_snapshots SET is_pending = 1 WHERE user_id = ?', [userId]);
  await connection.executeStatement(
    "UPDATE media SET upload_state = 'queued' WHERE user_id = ? AND upload_state = 'uploaded'",
    [userId],
  );
}
