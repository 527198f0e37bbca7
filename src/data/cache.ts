/** Per-account JSON values that can be fetched or computed again, such as thumbnails and saved shares. */
import type * as v from 'valibot';

import { parseOrNull } from '@/domain/validation';

import type { UserDatabase } from './database/user-database';

/** Returns null if there is no entry, or if it does not match `schema`. */
export async function readCacheEntry<Value>(
  database: UserDatabase,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const [row] = await database.runTransaction((connection) =>
    connection.selectRows<{ value: string }>('SELECT value FROM cache_entries WHERE user_id = ? AND key = ?', [
      database.userId,
      key,
    ]),
  );
  return row ? parseOrNull(schema, JSON.parse(row.value)) : null;
}

export async function writeCacheEntry(database: UserDatabase, key: string, value: unknown): Promise<void> {
  await database.runTransaction((connection) =>
    connection.executeStatement('REPLACE INTO cache_entries (user_id, key, value) VALUES (?, ?, ?)', [
      database.userId,
      key,
      JSON.stringify(value),
    ]),
  );
  database.emitChange({ entity: 'cache', entityId: key });
}

export async function deleteCacheEntry(database: UserDatabase, key: string): Promise<void> {
  await database.runTransaction((connection) =>
    connection.executeStatement('DELETE FROM cache_entries WHERE user_id = ? AND key = ?', [database.userId, key]),
  );
  database.emitChange({ entity: 'cache', entityId: key });
}
