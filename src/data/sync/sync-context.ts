import type { ApiClient } from '../api/api-client';
import type { ChangeEvent, UserDatabase } from '../database/user-database';

/** What every step of a sync receives. */
export interface SyncContext {
  database: UserDatabase;
  api: ApiClient;
  /** Tells whether `api` still sends the token of `database.userId`. */
  isSessionActive: () => boolean;
  /** The ids of refused changes and the keys of files over the quota, which are skipped until the set is cleared. */
  refusedIds: Set<string>;
}

function assertSessionActive(context: SyncContext): void {
  if (!context.isSessionActive()) throw new Error(`The session of user ${context.database.userId} has ended`);
}

/** Rejects once the session has ended, so that no data is sent to, or stored from, another account. */
export async function callApi<Result>(
  context: SyncContext,
  sendRequest: (api: ApiClient) => Promise<Result>,
): Promise<Result> {
  assertSessionActive(context);
  const result = await sendRequest(context.api);
  assertSessionActive(context);
  return result;
}

export function emitSyncChanges(database: UserDatabase, changes: readonly ChangeEvent[]): void {
  for (const { entity, entityId } of changes) database.emitChange({ entity, entityId, isFromSync: true });
}

/** Reports the records that refer to the file `key`, because their sync state depends on its transfer. */
export async function emitReferringRecords(database: UserDatabase, key: string): Promise<void> {
  const records = await database.runTransaction((connection) =>
    connection.selectRows<ChangeEvent>(
      'SELECT entity, entity_id AS entityId FROM records WHERE user_id = ? AND media_key = ?',
      [database.userId, key],
    ),
  );
  emitSyncChanges(database, records);
}
