import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from './connection';

const BLOB_COLUMN_NAME = /\b(cells|bytes)\b/;

/**
 * In a browser, expo-sqlite returns a blob as a view of SQLite's whole memory, which the next row overwrites. So
 * `getAllAsync` corrupts blobs, and each must be copied before the next row is read. `sql` must name its blob columns.
 */
export async function selectRows<Row>(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<Row[]> {
  if (!BLOB_COLUMN_NAME.test(sql)) return database.getAllAsync(sql, parameters);
  const rows: Row[] = [];
  for await (const row of database.getEachAsync<Row & object>(sql, parameters)) {
    for (const [column, value] of Object.entries(row)) {
      if (value instanceof Uint8Array) Object.assign(row, { [column]: value.slice() });
    }
    rows.push(row);
  }
  return rows;
}
