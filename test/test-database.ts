import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/data/database/connection';
import { openDatabase } from '@/data/database/database';
import { createUserDatabase } from '@/data/database/user-database';

/** Real SQLite, in memory. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    executeScript: async (sql) => void database.exec(sql),
    executeStatement: async (sql, parameters) => void database.run(sql, parameters),
    selectRows: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}

export async function createTestDatabase(userId: string = randomUUID(), connection?: SqlConnection) {
  return createUserDatabase(await openDatabase(connection ?? (await openMemoryConnection())), userId, randomUUID);
}
