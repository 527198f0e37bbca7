import { countUnsyncedChanges } from './sync-summary';
import { createSyncedDevices, syncInOrder } from '../../../test/sync/test-device';
import { createTestDatabase } from '../../../test/test-database';
import { writeCacheEntry } from '../cache';
import { eraseUserData } from '../database/erase-user-data';
import { saveMedia } from '../media';
import { listPatternSummaries } from '../records/read-records';
import { saveRecord } from '../records/write-records';

/** The phone holds a conflict, a pending pattern, a file, a cache entry, and another account's pending palette. */
async function createUnsyncedWork() {
  const { phone, tablet, records } = await createSyncedDevices();
  await tablet.savePattern('cuff', { name: 'Theirs' });
  await phone.savePattern('cuff', { name: 'Mine' });
  await syncInOrder(tablet, phone);
  await phone.savePattern('collar');
  await saveMedia(phone.database, { purpose: 'logo', contentType: 'image/png', bytes: Uint8Array.of(1) });
  await writeCacheEntry(phone.database, 'library', []);
  const otherDatabase = await createTestDatabase('other-user', phone.connection);
  await saveRecord(otherDatabase, 'palette', 'dusk', { name: 'Dusk', colors: [] });
  return { phone, records, otherDatabase };
}

test('pending and conflicting records count as unsynced', async () => {
  const { phone } = await createUnsyncedWork();
  expect(await countUnsyncedChanges(phone.database)).toBe(2);
});

test('another account on the device sees none of the patterns', async () => {
  const { otherDatabase } = await createUnsyncedWork();
  expect(await listPatternSummaries(otherDatabase)).toEqual([]);
});

test('a sync does not push the changes of another account', async () => {
  const { phone, records } = await createUnsyncedWork();
  await phone.runSync();
  expect(records.findRecord('palette', 'dusk')).toBeUndefined();
});

test('erasing leaves no row of the account in any table', async () => {
  const { connection, database } = (await createUnsyncedWork()).phone;
  await eraseUserData(database);
  const tables = await connection.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    [],
  );
  for (const { name } of tables) {
    expect(await connection.selectRows(`SELECT * FROM ${name} WHERE user_id = ?`, [database.userId])).toEqual([]);
  }
});

test('erasing keeps the work of another account', async () => {
  const { phone, otherDatabase } = await createUnsyncedWork();
  await eraseUserData(phone.database);
  expect(await countUnsyncedChanges(otherDatabase)).toBe(1);
});
