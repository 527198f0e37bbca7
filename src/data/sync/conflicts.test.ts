import { findConflict, type Resolution, resolveConflict } from './conflicts';
import { createSyncedDevices, syncInOrder, type TestDevice } from '../../../test/sync/test-device';
import { saveMedia } from '../media';
import { findRecord, listPatternSummaries } from '../records/read-records';
import { deleteRecord, saveRecord } from '../records/write-records';

const editMine = (phone: TestDevice) => phone.savePattern('cuff', { name: 'Mine' });
const editTheirs = (tablet: TestDevice) => tablet.savePattern('cuff', { name: 'Theirs' });
const deletePattern = (device: TestDevice) => deleteRecord(device.database, 'pattern', 'cuff');
const findPatternConflict = (device: TestDevice) => findConflict(device.database, 'pattern', 'cuff');

/** The tablet syncs first, so the phone gets the conflict. */
async function createConflict(changePhone = editMine, changeTablet = editTheirs) {
  const devices = await createSyncedDevices();
  await changePhone(devices.phone);
  await changeTablet(devices.tablet);
  await syncInOrder(devices.tablet, devices.phone);
  return devices;
}

async function resolvePatternConflict(device: TestDevice, resolution: Resolution) {
  await resolveConflict(device.database, await findPatternConflict(device), resolution);
}

test('concurrent edits keep both versions on the second device', async () => {
  const { phone } = await createConflict();
  expect(await findPatternConflict(phone)).toMatchObject({
    mine: { document: { name: 'Mine' } },
    theirs: { document: { name: 'Theirs' } },
  });
});

test('concurrent palette edits conflict', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await saveRecord(phone.database, 'palette', 'dusk', { name: 'Mine', colors: [] });
  await saveRecord(tablet.database, 'palette', 'dusk', { name: 'Theirs', colors: [] });
  await syncInOrder(tablet, phone);
  expect((await findRecord(phone.database, 'palette', 'dusk')).syncState).toBe('conflict');
});

test('a pull does not overwrite an edit made while it was in flight', async () => {
  const { phone, tablet, server } = await createSyncedDevices();
  await editTheirs(tablet);
  phone.interceptRequest('GET', async (request) => {
    await editMine(phone);
    return server.sendRequest(request);
  });
  await syncInOrder(tablet, phone);
  expect(await phone.findPattern('cuff')).toMatchObject({ syncState: 'conflict', document: { name: 'Mine' } });
});

test.each([
  ['identical edits', editMine],
  ['two deletions', deletePattern],
])('%s do not conflict', async (_, applyChange) => {
  const { phone } = await createConflict(applyChange, applyChange);
  expect((await phone.findPattern('cuff')).syncState).toBe('synced');
});

test('a record in conflict is not pushed, even after another edit', async () => {
  const { phone, records } = await createConflict();
  await phone.savePattern('cuff', { name: 'Mine again' });
  await phone.runSync();
  expect(records.findRecord('pattern', 'cuff').payload.name).toBe('Theirs');
});

test.each([
  { changes: 'two edits', keep: 'mine', expectedNames: ['Mine'] },
  { changes: 'two edits', keep: 'theirs', expectedNames: ['Theirs'] },
  { changes: 'two edits', keep: 'both', expectedNames: ['Copy', 'Theirs'] },
  { changes: 'my deletion', changePhone: deletePattern, keep: 'mine', expectedNames: [] },
  { changes: 'my deletion', changePhone: deletePattern, keep: 'theirs', expectedNames: ['Theirs'] },
  { changes: 'their deletion', changeTablet: deletePattern, keep: 'mine', expectedNames: ['Mine'] },
  { changes: 'their deletion', changeTablet: deletePattern, keep: 'theirs', expectedNames: [] },
])('after $changes, keeping $keep leaves $expectedNames on both devices', async ({ keep, expectedNames, ...row }) => {
  const { phone, tablet } = await createConflict(row.changePhone, row.changeTablet);
  await resolvePatternConflict(phone, { keep, copyName: 'Copy' });
  await syncInOrder(phone, tablet);
  for (const { database } of [phone, tablet]) {
    expect((await listPatternSummaries(database)).map(({ name }) => name).sort()).toEqual(expectedNames);
  }
});

test('a choice is refused if the other version changed after the user saw it', async () => {
  const { phone, tablet } = await createConflict();
  const shownConflict = await findPatternConflict(phone);
  await tablet.savePattern('cuff', { name: 'Newer' });
  await syncInOrder(tablet, phone);
  expect(await resolveConflict(phone.database, shownConflict, { keep: 'mine' })).toBe(false);
});

describe('keep mine', () => {
  test('resends the change with force', async () => {
    const { phone } = await createConflict();
    const { batches } = phone.recordRequests();
    await resolvePatternConflict(phone, { keep: 'mine' });
    await phone.runSync();
    expect(batches).toMatchObject([[{ force: true, baseVersion: 2 }]]);
  });

  test('asks again about an edit that reached the server before the choice did', async () => {
    const { phone, tablet } = await createConflict();
    await resolvePatternConflict(phone, { keep: 'mine' });
    await tablet.savePattern('cuff', { name: 'Newer' });
    await syncInOrder(tablet, phone);
    expect((await findPatternConflict(phone)).theirs.document.name).toBe('Newer');
  });

  test('asks again about an edit that reached the server while the choice was in flight', async () => {
    const { phone, tablet, server } = await createConflict();
    await resolvePatternConflict(phone, { keep: 'mine' });
    await tablet.savePattern('cuff', { name: 'Newer' });
    phone.interceptRequest('POST', async (request) => {
      await tablet.runSync();
      return server.sendRequest(request);
    });
    await phone.runSync();
    expect((await findPatternConflict(phone)).theirs.document.name).toBe('Newer');
  });

  test('asks again about an edit that reached the server before the retry did', async () => {
    const { phone, tablet } = await createConflict();
    await resolvePatternConflict(phone, { keep: 'mine' });
    phone.dropPushRequest();
    await tablet.savePattern('cuff', { name: 'Newer' });
    await syncInOrder(phone, tablet, phone);
    expect((await findPatternConflict(phone)).theirs.document.name).toBe('Newer');
  });

  test('recreates a purged pattern and its photo', async () => {
    const { phone, server, records, user } = await createSyncedDevices();
    const photo = { purpose: 'reference', contentType: 'image/jpeg', bytes: Uint8Array.of(1) };
    const referenceImageKey = await saveMedia(phone.database, photo);
    await phone.savePattern('cuff', { referenceImageKey });
    await phone.runSync();
    server.sync.deleteRecord(user.id, 'pattern', 'cuff');
    records.purgeDeletedRecords();
    server.media.filesByKey.clear();
    await phone.savePattern('cuff', { name: 'Mine', referenceImageKey });
    await phone.runSync();

    await resolvePatternConflict(phone, { keep: 'mine' });
    await phone.runSync();
    expect(records.findRecord('pattern', 'cuff').payload.name).toBe('Mine');
    expect([...server.media.filesByKey.keys()]).toEqual([referenceImageKey]);
  });
});

describe('an editor that saves against a replaced revision', () => {
  async function pullEditBehindEditor() {
    const devices = await createSyncedDevices();
    const { revision } = await devices.phone.findPattern('cuff');
    await editTheirs(devices.tablet);
    await syncInOrder(devices.tablet, devices.phone);
    return { ...devices, saveEditor: () => devices.phone.savePattern('cuff', { name: 'Mine' }, revision) };
  }

  test('conflicts with the pulled edit', async () => {
    const { phone, saveEditor } = await pullEditBehindEditor();
    await saveEditor();
    await phone.runSync();
    expect((await findPatternConflict(phone)).theirs.document.name).toBe('Theirs');
  });

  test('can be discarded without losing an unsynced change to the pulled edit', async () => {
    const { phone, records, saveEditor } = await pullEditBehindEditor();
    await phone.savePattern('cuff', { name: 'Theirs, renamed' });
    await saveEditor();
    await resolvePatternConflict(phone, { keep: 'theirs' });
    await phone.runSync();
    expect(records.findRecord('pattern', 'cuff').payload.name).toBe('Theirs, renamed');
  });
});
