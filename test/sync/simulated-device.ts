import type { SeededRandom } from './seeded-random';
import { createSimulatedUser, type EditLog } from './simulated-user';
import { createTestDevice, DAY_MS, flushPromises, type TestAccount } from './test-device';

const DROP_PROBABILITY = 0.12;
const CLOCK_OFFSETS_DAYS = [-400, -45, -1, 0, 1, 45, 400];

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A running device whose every request and response waits in the network until a step delivers or drops it. */
export async function createSimulatedDevice(account: TestAccount, random: SeededRandom, log: EditLog) {
  const device = await createTestDevice(account);
  const user = createSimulatedUser(device.database, random, log);
  const pendingMessages: { deliver: () => void; drop: () => void }[] = [];
  let stopEngine = device.engine.start();

  const waitForDelivery = () =>
    new Promise<void>((deliver, reject) =>
      pendingMessages.push({ deliver, drop: () => reject(new TypeError('Dropped')) }),
    );

  device.transport = async (request) => {
    await waitForDelivery();
    const response = await account.server.sendRequest(request);
    await waitForDelivery();
    return response;
  };

  async function advanceNetwork() {
    do {
      const message = pendingMessages.shift();
      if (random.nextBoolean(DROP_PROBABILITY)) message?.drop();
      else message?.deliver();
      await flushPromises();
    } while (pendingMessages.length > 0 && random.nextBoolean(0.8));
  }

  function restartApp() {
    stopEngine();
    pendingMessages.length = 0;
    device.engine = device.createEngine();
    stopEngine = device.engine.start();
  }

  const actionWeights: [action: () => unknown, weight: number][] = [
    [advanceNetwork, 22],
    [() => void device.engine.requestSync(), 10],
    [restartApp, 2],
    [() => (device.isOnline = random.nextBoolean(0.7)), 3],
    [() => (device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_DAYS) * DAY_MS), 2],
    [() => account.records.purgeDeletedRecords(), 1],
    [user.createRandomRecord, 2],
    [user.editRandomRecord, 8],
    [user.openEditor, 2],
    [user.closeEditor, 2],
    [user.deleteRandomRecord, 2],
    [user.restoreRandomRecord, 2],
    [user.resolveRandomConflict, 4],
    [user.markRow, 3],
    [user.unmarkRow, 1],
  ];
  const actions = actionWeights.flatMap(([action, weight]) => Array(weight).fill(action));

  return {
    device,
    user,
    async performRandomAction() {
      await random.pickItem(actions)();
      await flushPromises();
    },
    async restoreNetwork() {
      device.transport = account.server.sendRequest;
      device.isOnline = true;
      restartApp();
      await user.closeEditor();
      await flushPromises();
    },
    dispose() {
      stopEngine();
      device.connection.close();
    },
  };
}
