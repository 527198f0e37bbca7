import { randomUUID } from 'node:crypto';

import initSqlJs, { type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/data/database/connection';
import { openDatabase } from '@/data/database/database';
import { createUserDatabase } from '@/data/database/user-database';

/** Real SQLite, in memory. */
export async function openMemoryConnection(): Promise<SqlConnection & { close(): void }> {
  const database = new (await initSqlJs()).Database();
  // sql.js keeps its database in an emulated file system, where journal files and locks are slow.
  database.exec('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  const statementsBySql = new Map<string, Statement>();

  function bindStatement(sql: string, parameters: SqlValue[]) {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind(parameters);
    return statement;
  }

  return {
    close: () => database.close(),
    executeScript: async (sql) => void database.exec(sql),
    executeStatement: async (sql, parameters) => void bindStatement(sql, parameters).run(),
    selectRows: async (sql, parameters) => {
      const statement = bindStatement(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    },
  };
}

export async function createTestDatabase(userId: string = randomUUID(), connection?: SqlConnection) {
  return createUserDatabase(await openDatabase(connection ?? (await openMemoryConnection())), userId, randomUUID);
}
