import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './connection';
import { selectRows } from './select-rows';

const DATABASE_NAME = 'picot.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => selectRows(database, sql, parameters),
  };
}
