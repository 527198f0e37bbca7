import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './open-sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const nativeDatabase = { runAsync: jest.fn(), getAllAsync: jest.fn() };
jest.mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase);

test('the database keeps the file name that installed apps use', async () => {
  await openSqliteConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('picot.db');
});

test('a second connection reuses the native handle', async () => {
  await openSqliteConnection();
  await openSqliteConnection();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a statement binds its parameters as one array', async () => {
  const connection = await openSqliteConnection();
  await connection.executeStatement('INSERT INTO media VALUES (?, ?)', ['key', Uint8Array.of(1)]);
  expect(nativeDatabase.runAsync).toHaveBeenCalledWith('INSERT INTO media VALUES (?, ?)', ['key', Uint8Array.of(1)]);
});

test('a failed statement rejects', async () => {
  nativeDatabase.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  const connection = await openSqliteConnection();
  await expect(connection.executeStatement('DELETE FROM media', [])).rejects.toThrow('disk is full');
});

test('a query resolves to every row', async () => {
  nativeDatabase.getAllAsync.mockResolvedValueOnce([{ key: 'a' }, { key: 'b' }]);
  const connection = await openSqliteConnection();
  expect(await connection.selectRows('SELECT key FROM media', [])).toEqual([{ key: 'a' }, { key: 'b' }]);
});
