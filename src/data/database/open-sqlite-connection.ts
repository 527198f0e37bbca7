import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './connection';
import { selectRows } from './select-rows';

const DATABASE_NAME = 'picot.db';

/**
 * Android mounts the app again when it recreates the activity. Every handle of one file shares a native connection
 * there, which closes as soon as any of them is garbage-collected, so the file is opened only once.
 */
let openedDatabase: SQLiteDatabase | undefined;

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = (openedDatabase ??= await openDatabaseAsync(DATABASE_NAME));
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => selectRows(database, sql, parameters),
  };
}
