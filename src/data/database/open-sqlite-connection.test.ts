import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './open-sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openConnection(nativeDatabase) {
  jest.mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase);
  return openSqliteConnection();
}

test('the database keeps the file name that installed apps use', async () => {
  await openConnection({});
  expect(openDatabaseAsync).toHaveBeenCalledWith('picot.db');
});

test('a statement binds its parameters as one array', async () => {
  const runAsync = jest.fn();
  const connection = await openConnection({ runAsync });
  await connection.executeStatement('INSERT INTO media VALUES (?, ?)', ['key', Uint8Array.of(1)]);
  expect(runAsync).toHaveBeenCalledWith('INSERT INTO media VALUES (?, ?)', ['key', Uint8Array.of(1)]);
});

test('a failed statement rejects', async () => {
  const connection = await openConnection({ runAsync: () => Promise.reject(new Error('database or disk is full')) });
  await expect(connection.executeStatement('DELETE FROM media', [])).rejects.toThrow('disk is full');
});

test('a query resolves to every row', async () => {
  const connection = await openConnection({ getAllAsync: async () => [{ key: 'a' }, { key: 'b' }] });
  expect(await connection.selectRows('SELECT key FROM media', [])).toEqual([{ key: 'a' }, { key: 'b' }]);
});
