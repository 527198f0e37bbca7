import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from './connection';

export function selectRows<Row>(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<Row[]> {
  return database.getAllAsync(sql, parameters);
}
