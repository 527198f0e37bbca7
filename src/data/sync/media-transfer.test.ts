import { readSyncSummary } from './sync-summary';
import { createSyncedDevices, DAY_MS, syncInOrder, type TestDevice } from '../../../test/sync/test-device';
import { findMedia, saveMedia } from '../media';
import { saveRecord } from '../records/write-records';

const PHOTO = { purpose: 'reference', contentType: 'image/jpeg', bytes: Uint8Array.of(255, 216, 0, 7) } as const;
const LOGO = { purpose: 'logo', contentType: 'image/png', bytes: Uint8Array.of(137, 80) } as const;

async function attachPhoto(device: TestDevice) {
  const referenceImageKey = await saveMedia(device.database, PHOTO);
  await device.savePattern('cuff', { referenceImageKey });
  return referenceImageKey;
}

async function attachLogo({ database }: TestDevice, logo = LOGO) {
  const logoKey = await saveMedia(database, logo);
  await saveRecord(database, 'pdfBranding', database.userId, { signature: null, link: null, logoKey });
  return logoKey;
}

test('a reference photo reaches the other device', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const key = await attachPhoto(phone);
  await syncInOrder(phone, tablet);
  expect(await findMedia(tablet.database, key)).toEqual(PHOTO);
});

test('a logo reaches the other device', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const key = await attachLogo(phone);
  await syncInOrder(phone, tablet);
  expect(await findMedia(tablet.database, key)).toEqual(LOGO);
});

test('a file that no record refers to is not uploaded', async () => {
  const { phone, server } = await createSyncedDevices();
  await saveMedia(phone.database, PHOTO);
  await phone.runSync();
  expect(server.media.filesByKey.size).toBe(0);
});

test('a file is transferred once', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await attachPhoto(phone);
  await syncInOrder(phone, tablet);
  const logs = [phone.recordRequests(), tablet.recordRequests()];
  await syncInOrder(phone, tablet);
  expect(logs.map(({ methods }) => methods)).toEqual([['GET'], ['GET']]);
});

test('a file that the server refuses is reported on its record', async () => {
  const { phone } = await createSyncedDevices();
  await attachLogo(phone, { ...LOGO, bytes: new Uint8Array(3_000_000) });
  await phone.runSync();
  expect((await readSyncSummary(phone.database)).unsyncedRecords).toMatchObject([{ blocker: 'invalidMedia' }]);
});

describe('after a failed upload', () => {
  async function failUpload() {
    const devices = await createSyncedDevices();
    const key = await attachPhoto(devices.phone);
    devices.server.media.isDown = true;
    await devices.phone.runSync();
    devices.server.media.isDown = false;
    await devices.tablet.runSync();
    return { ...devices, key };
  }

  test('the pattern is pending until the retry succeeds', async () => {
    const { phone } = await failUpload();
    expect((await phone.findPattern('cuff')).syncState).toBe('pending');
    await phone.runSync();
    expect((await phone.findPattern('cuff')).syncState).toBe('synced');
  });

  test('the photo is uploaded though its pattern has dropped it, since another device may keep it', async () => {
    const { phone, server, key } = await failUpload();
    await phone.savePattern('cuff', { referenceImageKey: null });
    await phone.runSync();
    expect(server.media.filesByKey.has(key)).toBe(true);
  });

  test('the other device syncs without a failure', async () => {
    const { tablet } = await failUpload();
    expect(tablet.engine.activity.getState().failureCount).toBe(0);
  });

  test('the other device marks the pattern as awaiting its photo', async () => {
    const { tablet } = await failUpload();
    expect((await tablet.findPattern('cuff')).syncState).toBe('awaitingMedia');
  });

  test('the other device counts a missing file, not an unsynced change', async () => {
    const { tablet } = await failUpload();
    expect(await readSyncSummary(tablet.database)).toMatchObject({ missingMediaCount: 1, unsyncedRecords: [] });
  });

  test('the other device downloads the photo once it is there', async () => {
    const { phone, tablet, key } = await failUpload();
    await syncInOrder(phone, tablet);
    expect(await findMedia(tablet.database, key)).toEqual(PHOTO);
  });
});

describe('a photo over the quota', () => {
  async function exceedQuota() {
    const devices = await createSyncedDevices();
    const key = await attachPhoto(devices.phone);
    devices.server.media.isQuotaExhausted = true;
    await devices.phone.runSync();
    return { ...devices, key };
  }

  test('is reported on its record', async () => {
    const { phone } = await exceedQuota();
    expect((await readSyncSummary(phone.database)).unsyncedRecords).toMatchObject([{ blocker: 'mediaQuota' }]);
  });

  test('does not fail the sync', async () => {
    const { phone } = await exceedQuota();
    expect(phone.engine.activity.getState().failureCount).toBe(0);
  });

  test('is not sent again by a periodic sync', async () => {
    const { phone } = await exceedQuota();
    const { methods } = phone.recordRequests();
    await phone.runSync();
    expect(methods).toEqual(['GET']);
  });

  test('is uploaded once there is space', async () => {
    const { phone, server } = await exceedQuota();
    server.media.isQuotaExhausted = false;
    await phone.engine.syncNow();
    expect((await phone.findPattern('cuff')).syncState).toBe('synced');
  });

  test('is not purged after its pattern has dropped it, since another device may keep it', async () => {
    const { phone, key } = await exceedQuota();
    await phone.savePattern('cuff', { referenceImageKey: null });
    await phone.runSync();
    phone.clockOffsetMs = 30 * DAY_MS;
    await phone.runSync();
    expect(await findMedia(phone.database, key)).toEqual(PHOTO);
  });
});
