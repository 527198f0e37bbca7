import type { UserDatabase } from '../database/user-database';
import { SYNC_STATE } from '../records/record-sql';

const USER_TABLES = ['records', 'pending_changes', 'server_snapshots', 'sync_state', 'media', 'cache_entries'];

/** Counts the records that are pending or in conflict. */
export async function countUnsyncedChanges(database: UserDatabase): Promise<number> {
  const [{ changeCount }] = await database.runTransaction((connection) =>
    connection.selectRows<{ changeCount: number }>(
      `SELECT count(*) AS changeCount FROM records WHERE user_id = ? AND ${SYNC_STATE} IN ('pending', 'conflict')`,
      [database.userId],
    ),
  );
  return changeCount;
}

/** Removes everything that this device stores for the account, unsynced work included. */
export function eraseUserData(database: UserDatabase): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of USER_TABLES) {
      await connection.executeStatement(`DELETE FROM ${table} WHERE user_id = ?`, [database.userId]);
    }
  });
}
