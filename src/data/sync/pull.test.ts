import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import { parseRows } from '@/domain/testing/pattern-rows';

import { readSyncSummary } from './sync-summary';
import {
  createSyncedDevices,
  createTestDevice,
  DAY_MS,
  syncInOrder,
  type TestDevice,
} from '../../../test/sync/test-device';
import { findRecord, listPatternSummaries } from '../records/read-records';
import { deleteRecord, restoreRecord, saveRecord } from '../records/write-records';

function dropSecondPullRequest(device: TestDevice) {
  const { transport } = device;
  device.interceptRequest('GET', (request) => {
    device.interceptRequest('GET', () => Promise.reject(new TypeError('Request dropped')));
    return transport(request);
  });
}

test.each([
  ['pattern', parseRows(['AB', '.C'])],
  ['palette', { name: 'Dusk', colors: DEFAULT_PALETTE.colors }],
  ['weaveProgress', { currentRow: 2, doneRows: [0, 1], runIndex: 3 }],
  ['pdfBranding', { signature: 'Bead studio', link: 'https://beads.test', logoKey: null }],
])('a %s reaches the other device', async (entity, document) => {
  const { phone, tablet } = await createSyncedDevices();
  await saveRecord(phone.database, entity, 'id', document);
  await syncInOrder(phone, tablet);
  expect(await findRecord(tablet.database, entity, 'id')).toMatchObject({ document, syncState: 'synced' });
});

test('a pulled edit increases the revision', async () => {
  const { phone, tablet } = await createSyncedDevices();
  const { revision } = await tablet.findPattern('cuff');
  await phone.savePattern('cuff', { name: 'Edited' });
  await syncInOrder(phone, tablet);
  expect((await tablet.findPattern('cuff')).revision).toBe(revision + 1);
});

test('a pull of the device’s own change keeps the revision', async () => {
  const { phone } = await createSyncedDevices();
  const revision = await phone.savePattern('cuff', { name: 'Edited' });
  await phone.runSync();
  expect((await phone.findPattern('cuff')).revision).toBe(revision);
});

test('the server’s time replaces that of a wrong clock', async () => {
  const { phone } = await createSyncedDevices();
  phone.clockOffsetMs = 400 * DAY_MS;
  await phone.savePattern('cuff', { name: 'Edited' });
  await phone.runSync();
  expect((await phone.findPattern('cuff')).updatedAt).toBe(new Date().toISOString());
});

test('a deletion reaches the other device', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await deleteRecord(phone.database, 'pattern', 'cuff');
  await syncInOrder(phone, tablet);
  expect(await listPatternSummaries(tablet.database)).toEqual([]);
});

test('a pattern deleted before its first sync can be restored on another device', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.savePattern('collar', { name: 'Collar' });
  await deleteRecord(phone.database, 'pattern', 'collar');
  await syncInOrder(phone, tablet);
  await restoreRecord(tablet.database, 'pattern', 'collar');
  await syncInOrder(tablet, phone);
  expect(await phone.findPattern('collar')).toMatchObject({ deletedAt: null, document: { name: 'Collar' } });
});

test('a pull reads every page', async () => {
  const { phone, tablet, server } = await createSyncedDevices();
  server.sync.pageSize = 2;
  for (const id of ['a', 'b', 'c', 'd', 'e']) await phone.savePattern(id);
  await syncInOrder(phone, tablet);
  expect(await listPatternSummaries(tablet.database)).toHaveLength(6);
});

test('an interrupted first pull does not count as a sync', async () => {
  const account = await createSyncedDevices();
  await account.phone.savePattern('collar');
  await account.phone.runSync();
  account.server.sync.pageSize = 1;
  const newDevice = await createTestDevice(account);
  dropSecondPullRequest(newDevice);
  await newDevice.runSync();
  expect((await readSyncSummary(newDevice.database)).lastPulledAt).toBeNull();
});

describe('a cursor older than the purge', () => {
  async function purgePatternOnServer() {
    const devices = await createSyncedDevices();
    const { phone, tablet, records } = devices;
    for (const id of ['collar', 'bag']) await tablet.savePattern(id);
    await syncInOrder(tablet, phone);
    await deleteRecord(tablet.database, 'pattern', 'cuff');
    await tablet.runSync();
    records.purgeDeletedRecords();
    return devices;
  }

  test('removes the purged record', async () => {
    const { phone } = await purgePatternOnServer();
    await phone.runSync();
    expect(await phone.findPattern('cuff')).toBeNull();
  });

  test('keeps a record that was created during the pull', async () => {
    const { phone, server } = await purgePatternOnServer();
    phone.interceptRequest('GET', async (request) => {
      await phone.savePattern('new');
      return server.sendRequest(request);
    });
    await phone.runSync();
    expect((await phone.findPattern('new')).syncState).toBe('synced');
  });

  test('resumes its full pull after a restart', async () => {
    const { phone, server } = await purgePatternOnServer();
    server.sync.pageSize = 1;
    dropSecondPullRequest(phone);
    await phone.runSync();
    await phone.createEngine().requestSync();
    expect((await listPatternSummaries(phone.database)).map(({ id }) => id).sort()).toEqual(['bag', 'collar']);
  });

  test('recreates without a conflict a pattern that the deleting device restored in time', async () => {
    const { tablet, records } = await purgePatternOnServer();
    await restoreRecord(tablet.database, 'pattern', 'cuff');
    await tablet.runSync();
    expect(records.findRecord('pattern', 'cuff')).toMatchObject({ deletedAt: null });
  });
});
