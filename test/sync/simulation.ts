import { findMedia } from '@/data/media';
import { convertPayloadToColumns, decodeDocument } from '@/data/records/documents';
import { listRecords } from '@/data/records/read-records';
import { countUnsyncedChanges } from '@/data/sync/sync-summary';

import { createSeededRandom } from './seeded-random';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';
import { type EditLog, listEditIds } from './simulated-user';
import { createTestAccount, syncInOrder, type TestAccount, type TestDevice } from './test-device';

const STEP_COUNT = 250;
const ENTITIES = ['pattern', 'palette', 'weaveProgress'] as const;

function readServerDocuments({ records }: TestAccount) {
  const activeRecords = records.listRecords().filter(({ deletedAt }) => deletedAt === null);
  return Object.fromEntries(
    activeRecords.map(({ entity, entityId, payload }) => [
      entityId,
      decodeDocument(entity, convertPayloadToColumns(payload)),
    ]),
  );
}

async function readDeviceState({ database }: TestDevice) {
  const records = (await Promise.all(ENTITIES.map((entity) => listRecords(database, entity)))).flat();
  const mediaKeys = records.flatMap(({ document }) => document.referenceImageKey ?? []);
  const mediaFiles = await Promise.all(mediaKeys.map((key) => findMedia(database, key)));
  return {
    documents: Object.fromEntries(records.map(({ id, document }) => [id, document])),
    unsyncedCount: await countUnsyncedChanges(database),
    missingMediaCount: mediaFiles.filter((file) => !file).length,
  };
}

/** Syncs over a reliable network, and resolves conflicts until none is left. */
async function syncToCompletion(simulatedDevices: SimulatedDevice[]) {
  for (const { device, user, restoreNetwork } of simulatedDevices) {
    await restoreNetwork();
    do await device.runSync();
    while (await user.resolveRandomConflict());
  }
  await syncInOrder(...simulatedDevices.map(({ device }) => device));
}

/** Runs random actions on `deviceCount` devices of one account. One seed always gives the same run. */
export async function runSimulation(seed: number, deviceCount: number) {
  const random = createSeededRandom(seed);
  const account = createTestAccount(random.pickItem(['free', 'pro']));
  account.server.sync.pageSize = random.pickItem([1, 3, 500]);
  const log: EditLog = { editCount: 0, discardedIds: new Set(), unmarkedRows: new Set(), conflictCount: 0 };
  const devices: SimulatedDevice[] = [];
  while (devices.length < deviceCount) devices.push(await createSimulatedDevice(account, random, log));

  for (const { user } of devices) await user.createRandomRecord();
  for (let step = 0; step < STEP_COUNT; step += 1) await random.pickItem(devices).performRandomAction();
  account.user.plan = 'pro';
  await syncToCompletion(devices);

  const serverDocuments = readServerDocuments(account);
  const survivingIds = Object.values(serverDocuments).flatMap(listEditIds);
  const editIds = Array.from({ length: log.editCount }, (_, index) => index + 1);
  const deviceStates = await Promise.all(devices.map(({ device }) => readDeviceState(device)));
  devices.forEach(({ dispose }) => dispose());
  return {
    serverDocuments,
    deviceStates,
    conflictCount: log.conflictCount,
    lostEditIds: editIds.filter((editId) => !survivingIds.includes(editId) && !log.discardedIds.has(editId)),
    remarkedRows: survivingIds.filter((editId) => log.unmarkedRows.has(editId)),
  };
}
