import * as v from 'valibot';

import { purgeExpiredData } from './purge';
import { createSyncedDevices, DAY_MS, syncInOrder, type TestDevice } from '../../../test/sync/test-device';
import { readCacheEntry, writeCacheEntry } from '../cache';
import { findMedia, saveMedia } from '../media';
import { deleteRecord, restoreRecord } from '../records/write-records';

function purgeOnDay(device: TestDevice, day: number) {
  device.clockOffsetMs = day * DAY_MS;
  return purgeExpiredData(device.database);
}

async function createSyncedDeletion() {
  const { phone } = await createSyncedDevices();
  await deleteRecord(phone.database, 'pattern', 'cuff');
  await phone.runSync();
  return phone;
}

async function createOrphanedPhoto() {
  const { phone } = await createSyncedDevices();
  const key = await saveMedia(phone.database, {
    purpose: 'reference',
    contentType: 'image/jpeg',
    bytes: Uint8Array.of(1),
  });
  await purgeOnDay(phone, 0);
  return { phone, key };
}

test('a deleted pattern is kept for 29 days', async () => {
  const phone = await createSyncedDeletion();
  await purgeOnDay(phone, 29);
  expect(await phone.findPattern('cuff')).not.toBeNull();
});

test('a deleted pattern is purged after 30 days', async () => {
  const phone = await createSyncedDeletion();
  await purgeOnDay(phone, 30);
  expect(await phone.findPattern('cuff')).toBeNull();
});

test('the cache entries of a purged pattern are removed', async () => {
  const phone = await createSyncedDeletion();
  await writeCacheEntry(phone.database, 'thumbnail/cuff', 'picture');
  await purgeOnDay(phone, 30);
  expect(await readCacheEntry(phone.database, 'thumbnail/cuff', v.string())).toBeNull();
});

test('a purged pattern that is pulled again does not reuse a revision', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const { revision } = await phone.findPattern('cuff');
  await deleteRecord(phone.database, 'pattern', 'cuff');
  await syncInOrder(phone, tablet);
  await purgeOnDay(phone, 30);
  await restoreRecord(tablet.database, 'pattern', 'cuff');
  await syncInOrder(phone, tablet, phone);
  expect((await phone.findPattern('cuff')).revision).toBeGreaterThan(revision);
});

test('a deletion that is not pushed yet is never purged', async () => {
  const { phone } = await createSyncedDevices();
  await deleteRecord(phone.database, 'pattern', 'cuff');
  await purgeOnDay(phone, 400);
  expect((await phone.findPattern('cuff')).syncState).toBe('pending');
});

test('an orphaned photo is kept for 6 days', async () => {
  const { phone, key } = await createOrphanedPhoto();
  await purgeOnDay(phone, 6);
  expect(await findMedia(phone.database, key)).not.toBeNull();
});

test('an orphaned photo is purged after 7 days', async () => {
  const { phone, key } = await createOrphanedPhoto();
  await purgeOnDay(phone, 7);
  expect(await findMedia(phone.database, key)).toBeNull();
});

test('a photo that is referenced again is kept', async () => {
  const { phone, key } = await createOrphanedPhoto();
  await phone.savePattern('cuff', { referenceImageKey: key });
  await purgeOnDay(phone, 7);
  expect(await findMedia(phone.database, key)).not.toBeNull();
});
