import { readSyncSummary } from './sync-summary';
import { createSyncedDevices, syncInOrder } from '../../../test/sync/test-device';
import { deleteRecord } from '../records/write-records';

test('an edit is pending until the server accepts it', async () => {
  const { phone } = await createSyncedDevices();
  await phone.savePattern('cuff', { name: 'Edited' });
  expect((await phone.findPattern('cuff')).syncState).toBe('pending');
  await phone.runSync();
  expect(await phone.findPattern('cuff')).toMatchObject({ syncState: 'synced', version: 2 });
});

test('an edit is rolled back if its pending change cannot be written', async () => {
  const { phone } = await createSyncedDevices();
  jest.spyOn(phone.connection, 'executeStatement').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(phone.savePattern('cuff', { name: 'Edited' })).rejects.toThrow('disk is full');
  expect((await phone.findPattern('cuff')).document.name).toBe('Original');
});

test('unsent changes to one record coalesce', async () => {
  const { phone } = await createSyncedDevices();
  const { batches } = phone.recordRequests();
  await phone.savePattern('cuff', { name: 'First' });
  await phone.savePattern('cuff', { name: 'Second' });
  await phone.runSync();
  expect(batches).toMatchObject([[{ baseVersion: 1, payload: { name: 'Second' } }]]);
});

test('changes are pushed in queue order, whatever the clock says', async () => {
  const { phone } = await createSyncedDevices();
  const { batches } = phone.recordRequests();
  await phone.savePattern('first');
  phone.clockOffsetMs = -60_000;
  await phone.savePattern('second');
  await phone.runSync();
  expect(batches).toMatchObject([[{ entityId: 'first' }, { entityId: 'second' }]]);
});

test('a push holds at most 1 MB', async () => {
  const { phone } = await createSyncedDevices();
  const { batches } = phone.recordRequests();
  await phone.savePattern('small');
  await phone.savePattern('large', { width: 500, height: 500 });
  await phone.savePattern('second-large', { width: 500, height: 500 });
  await phone.runSync();
  expect(batches.map((batch) => batch.map((change) => change.entityId))).toEqual([
    ['small', 'large'],
    ['second-large'],
  ]);
});

test('a change over 1 MB is pushed alone', async () => {
  const { phone } = await createSyncedDevices();
  const mask = Array(250_000).fill(true);
  const sections = [{ id: 'all', startRow: 0, endRow: 499, shape: 'custom', width: 500, endWidth: null, mask }];
  await phone.savePattern('large', { width: 500, height: 500, sections });
  await phone.runSync();
  expect((await phone.findPattern('large')).syncState).toBe('synced');
});

test('a sent change is retried unchanged, though the record was edited since', async () => {
  const { phone } = await createSyncedDevices();
  await phone.savePattern('cuff', { name: 'First' });
  phone.dropPushResponse();
  const firstAttempt = phone.recordRequests();
  await phone.runSync();
  await phone.savePattern('cuff', { name: 'Second' });
  const retry = phone.recordRequests();
  await phone.runSync();
  expect(retry.batches[0]).toEqual(firstAttempt.batches[0]);
});

test('an edit after a lost response takes the accepted version as its base', async () => {
  const { phone, records } = await createSyncedDevices();
  await phone.savePattern('cuff', { name: 'First' });
  phone.dropPushResponse();
  await phone.runSync();
  await phone.savePattern('cuff', { name: 'Second' });
  await phone.runSync();
  expect(records.findRecord('pattern', 'cuff')).toMatchObject({ version: 3, payload: { name: 'Second' } });
});

test('a conflict holds back its record only', async () => {
  const { phone, tablet } = await createSyncedDevices();
  await tablet.savePattern('cuff', { name: 'Theirs' });
  await phone.savePattern('cuff', { name: 'Mine' });
  await phone.savePattern('collar');
  await syncInOrder(tablet, phone);
  expect((await phone.findPattern('collar')).syncState).toBe('synced');
});

test('a 401 keeps the queue', async () => {
  const { phone, server } = await createSyncedDevices();
  await phone.savePattern('cuff', { name: 'Edited' });
  server.users.usersByToken.clear();
  await phone.runSync();
  expect(await phone.findPattern('cuff')).toMatchObject({ syncState: 'pending', document: { name: 'Edited' } });
});

describe('a change that the server finds invalid', () => {
  async function createInvalidChange() {
    const { phone, server } = await createSyncedDevices();
    phone.transport = async (request) => {
      const change = request.method === 'POST' && (await request.clone().json()).changes[0];
      if (change.payload?.name !== 'Invalid') return server.sendRequest(request);
      const refusal = { reason: 'invalid_request', message: 'name: invalid', changeId: change.id };
      return Response.json({ accepted: [], refusal }, { status: 422 });
    };
    await phone.savePattern('cuff', { name: 'Invalid' });
    await phone.savePattern('collar');
    await phone.runSync();
    return phone;
  }

  test('is the only one left in the queue', async () => {
    const phone = await createInvalidChange();
    expect((await readSyncSummary(phone.database)).unsyncedRecords).toMatchObject([{ id: 'cuff', blocker: 'invalid' }]);
  });

  test('does not block the deletion of its record', async () => {
    const phone = await createInvalidChange();
    await deleteRecord(phone.database, 'pattern', 'cuff');
    await phone.runSync();
    expect((await phone.findPattern('cuff')).syncState).toBe('synced');
  });
});

describe('a pattern refused for a plan limit', () => {
  async function createRefusedPattern() {
    const devices = await createSyncedDevices('free');
    for (const id of ['second', 'third', 'fourth', 'fifth']) await devices.tablet.savePattern(id);
    await devices.phone.savePattern('sixth');
    await syncInOrder(devices.tablet, devices.phone);
    return devices;
  }

  test('stays on the device, pending', async () => {
    const { phone } = await createRefusedPattern();
    expect(await phone.findPattern('sixth')).toMatchObject({ syncState: 'pending', deletedAt: null });
  });

  test('names its limit, also after an edit', async () => {
    const { phone } = await createRefusedPattern();
    await phone.savePattern('sixth', { name: 'Edited' });
    const { unsyncedRecords } = await readSyncSummary(phone.database);
    expect(unsyncedRecords).toMatchObject([{ name: 'Edited', blocker: 'patternCount' }]);
  });

  test('is not sent again by a periodic sync', async () => {
    const { phone } = await createRefusedPattern();
    const { batches } = phone.recordRequests();
    await phone.runSync();
    expect(batches).toEqual([]);
  });

  test('syncs after an upgrade', async () => {
    const { phone, user } = await createRefusedPattern();
    user.plan = 'pro';
    await phone.engine.syncNow();
    expect((await phone.findPattern('sixth')).syncState).toBe('synced');
  });

  test.each(['phone', 'tablet'])('syncs after the %s deletes another pattern', async (deviceName) => {
    const devices = await createRefusedPattern();
    await deleteRecord(devices[deviceName].database, 'pattern', 'cuff');
    await syncInOrder(devices.tablet, devices.phone);
    expect((await devices.phone.findPattern('sixth')).syncState).toBe('synced');
  });
});
