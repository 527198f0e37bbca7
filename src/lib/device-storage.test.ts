import { plainStorage, removeUserValues, secureStorage } from './device-storage';

describe.each([
  ['plainStorage', plainStorage],
  ['secureStorage', secureStorage],
])('%s', (_name, storage) => {
  test('a value is read back synchronously', () => {
    storage.setItem('theme', 'dark');
    expect(storage.getItem('theme')).toBe('dark');
  });

  test('a removed value reads as null', async () => {
    storage.setItem('theme', 'dark');
    await storage.removeItem('theme');
    expect(storage.getItem('theme')).toBeNull();
  });
});

test('a secure value stays out of plain storage', () => {
  secureStorage.setItem('session', 'token');
  expect(plainStorage.getItem('session')).toBeNull();
});

test('removing the values of one account keeps those of another', () => {
  const keys = ['picot.recovery.first-user', 'picot.recovery.second-user'];
  for (const key of keys) plainStorage.setItem(key, 'beads');
  removeUserValues('first-user');
  expect(keys.map(plainStorage.getItem)).toEqual([null, 'beads']);
});
