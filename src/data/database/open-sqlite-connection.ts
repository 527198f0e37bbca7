import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection, SqlValue } from './connection';

const DATABASE_NAME = 'picot.db';
const BLOB_COLUMN_NAME = /\b(cells|bytes)\b/;

/**
 * In a browser, expo-sqlite returns a blob as a view of SQLite's whole memory, which the next row overwrites. So
 * `getAllAsync` corrupts blobs, and each must be copied before the next row is read.
 */
async function selectBlobRows<Row>(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const row of database.getEachAsync<Row & object>(sql, parameters)) {
    for (const [column, value] of Object.entries(row)) {
      if (value instanceof Uint8Array) Object.assign(row, { [column]: value.slice() });
    }
    rows.push(row);
  }
  return rows;
}

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) =>
      Platform.OS === 'web' && BLOB_COLUMN_NAME.test(sql)
        ? selectBlobRows(database, sql, parameters)
        : database.getAllAsync(sql, parameters),
  };
}
