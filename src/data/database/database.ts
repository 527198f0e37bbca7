import type { SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';

export interface Database {
  /** Runs `task` atomically, after every earlier task. Calling it from inside `task` deadlocks. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

function createDatabase(connection: SqlConnection): Database {
  let lastTransaction: Promise<unknown> = Promise.resolve();
  return {
    runTransaction(task) {
      const transaction = lastTransaction.then(async () => {
        await connection.executeScript('BEGIN');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on a full disk, and then refuses ROLLBACK.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      });
      lastTransaction = transaction.catch(() => undefined);
      return transaction;
    },
  };
}

async function applyMigrations(connection: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [{ user_version: version }] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`);
  }
  if (version === migrations.length) return;
  for (const migration of migrations.slice(version)) await connection.executeScript(migration);
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

export async function openDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  const database = createDatabase(connection);
  await database.runTransaction((transaction) => applyMigrations(transaction, migrations));
  return database;
}
