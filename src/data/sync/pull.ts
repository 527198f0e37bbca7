import { decodeRemoteRecord, reconcileRecord } from './reconcile';
import { requeueSyncedData } from './server-rollback';
import { callApi, emitSyncChanges, type SyncContext } from './sync-context';
import { type ApiSchemas, unwrapResponse } from '../api/api-error';
import type { UserDatabase } from '../database/user-database';
import type { Entity } from '../records/documents';

const INITIAL_CURSOR = '0';

async function readCursor(database: UserDatabase): Promise<string> {
  const [row] = await database.runTransaction((connection) =>
    connection.selectRows<{ cursor: string }>('SELECT cursor FROM sync_state WHERE user_id = ?', [database.userId]),
  );
  return row?.cursor ?? INITIAL_CURSOR;
}

/** Commits the records together with the cursor, so that an interrupted pull resumes at the next page. */
async function applyPage(database: UserDatabase, page: ApiSchemas['PullPage']): Promise<void> {
  const { userId } = database;
  const changedRecords = await database.runTransaction(async (connection) => {
    if (page.isRolledBack) await requeueSyncedData(database, connection);
    if (page.isFullPull) {
      await connection.executeStatement('UPDATE records SET is_unlisted = 1 WHERE user_id = ? AND version > 0', [
        userId,
      ]);
    }
    for (const record of page.records) {
      await reconcileRecord(database, connection, [userId, record.entity, record.entityId], decodeRemoteRecord(record));
    }
    // `pulled_at` stays empty until the last page of the first pull.
    await connection.executeStatement(
      `INSERT INTO sync_state (user_id, cursor, pulled_at) VALUES (?, ?, '')
       ON CONFLICT DO UPDATE SET cursor = excluded.cursor`,
      [userId, page.cursor],
    );
    if (page.hasMore) return page.records;

    await connection.executeStatement('UPDATE sync_state SET pulled_at = ? WHERE user_id = ?', [
      database.getTimestamp(),
      userId,
    ]);
    const purgedRecords = await connection.selectRows<{ entity: Entity; entityId: string }>(
      'SELECT entity, entity_id AS entityId FROM records WHERE user_id = ? AND is_unlisted',
      [userId],
    );
    for (const { entity, entityId } of purgedRecords) {
      await reconcileRecord(database, connection, [userId, entity, entityId], null);
    }
    return [...page.records, ...purgedRecords];
  });
  emitSyncChanges(database, [...changedRecords, { entity: 'cursor', entityId: userId }]);
}

/** Call it only after a complete push: a sent change that the server has accepted would conflict with itself. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let page: ApiSchemas['PullPage'];
  do {
    const since = await readCursor(context.database);
    page = await callApi(context, (api) => unwrapResponse(api.GET('/sync', { params: { query: { since } } })));
    await applyPage(context.database, page);
    // A deletion may make room for a record that exceeded a plan limit.
    if (page.records.some((record) => record.deletedAt !== null)) context.refusedIds.clear();
  } while (page.hasMore);
}
