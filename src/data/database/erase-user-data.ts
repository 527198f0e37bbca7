import type { UserDatabase } from './user-database';

const USER_TABLES = ['records', 'pending_changes', 'server_snapshots', 'sync_state', 'media', 'cache_entries'];

/** Removes everything that this device stores for the account, unsynced work included. */
export function eraseUserData(database: UserDatabase): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const table of USER_TABLES) {
      await connection.executeStatement(`DELETE FROM ${table} WHERE user_id = ?`, [database.userId]);
    }
  });
}
