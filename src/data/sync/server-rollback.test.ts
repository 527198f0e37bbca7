import { findConflict } from './conflicts';
import { readSyncSummary } from './sync-summary';
import { createSyncedDevices, syncInOrder, type TestDevice } from '../../../test/sync/test-device';
import { saveMedia } from '../media';
import { saveRecord } from '../records/write-records';

/** Both devices sync `applyChange`, and then the server is restored from a backup that lacks it. */
async function rollBackChange(applyChange: (phone: TestDevice) => Promise<unknown>) {
  const devices = await createSyncedDevices();
  const restoreBackup = devices.records.createBackup();
  await applyChange(devices.phone);
  await syncInOrder(devices.phone, devices.tablet);
  restoreBackup();
  devices.server.media.filesByKey.clear();
  return devices;
}

test('a pattern that the server lost is pushed again', async () => {
  const { phone, records } = await rollBackChange((device) => device.savePattern('collar', { name: 'Collar' }));
  await phone.runSync();
  expect(records.findRecord('pattern', 'collar')?.payload.name).toBe('Collar');
});

test('an edit that the server lost becomes a conflict', async () => {
  const { phone } = await rollBackChange((device) => device.savePattern('cuff', { name: 'Edited' }));
  await phone.runSync();
  expect(await findConflict(phone.database, 'pattern', 'cuff')).toMatchObject({
    mine: { document: { name: 'Edited' } },
    theirs: { document: { name: 'Original' } },
  });
});

test('done rows that the server lost are pushed again', async () => {
  const progress = { currentRow: 1, doneRows: [0], runIndex: 0 };
  const { phone, records } = await rollBackChange(({ database }) =>
    saveRecord(database, 'weaveProgress', 'cuff', progress),
  );
  await phone.runSync();
  expect(records.findRecord('weaveProgress', 'cuff')?.payload).toEqual(progress);
});

test.each([
  ['lacks', []],
  ['has an older version of', [[0]]],
])('a row marked while the server %s the progress unmarks no earlier row', async (_, backedUpRows) => {
  const { phone, records } = await createSyncedDevices();
  const syncDoneRows = async (doneRows: number[]) => {
    await saveRecord(phone.database, 'weaveProgress', 'cuff', { currentRow: 0, doneRows, runIndex: 0 });
    await phone.runSync();
  };
  for (const doneRows of backedUpRows) await syncDoneRows(doneRows);
  const restoreBackup = records.createBackup();
  await syncDoneRows([0, 1]);
  restoreBackup();
  await syncDoneRows([0, 1, 2]);
  expect(records.findRecord('weaveProgress', 'cuff').payload.doneRows).toEqual([0, 1, 2]);
});

test('an older version replaces no edit, even after other changes have overtaken the cursor', async () => {
  const { phone, tablet, records } = await createSyncedDevices();
  const restoreBackup = records.createBackup();
  for (const name of ['First', 'Second']) {
    await phone.savePattern('cuff', { name });
    await phone.runSync();
  }
  restoreBackup();
  for (const id of ['collar', 'bag', 'cuff']) await tablet.savePattern(id);
  await syncInOrder(tablet, phone);
  expect(await phone.findPattern('cuff')).toMatchObject({ syncState: 'conflict', document: { name: 'Second' } });
});

test('a photo that the server lost is uploaded again', async () => {
  const { phone, server } = await rollBackChange(async (device) => {
    const photo = { purpose: 'reference', contentType: 'image/jpeg', bytes: Uint8Array.of(1) };
    await device.savePattern('collar', { referenceImageKey: await saveMedia(device.database, photo) });
  });
  await phone.runSync();
  expect(server.media.filesByKey.size).toBe(1);
});

test('patterns that are equal everywhere cause no conflict', async () => {
  const { phone, tablet } = await rollBackChange((device) => device.savePattern('collar'));
  await syncInOrder(phone, tablet);
  for (const { database } of [phone, tablet]) expect((await readSyncSummary(database)).unsyncedRecords).toEqual([]);
});
