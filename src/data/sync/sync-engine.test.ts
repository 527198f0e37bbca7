import { createSyncedDevices, flushPromises } from '../../../test/sync/test-device';

async function advanceTime(milliseconds: number) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await flushPromises();
}

async function startPhoneEngine() {
  const devices = await createSyncedDevices();
  const stopEngine = devices.phone.engine.start();
  await flushPromises();
  return { ...devices, stopEngine, methods: devices.phone.recordRequests().methods };
}

afterEach(() => jest.restoreAllMocks());

test('a save is pushed at once, without a pull', async () => {
  const { phone, methods } = await startPhoneEngine();
  await phone.savePattern('cuff', { name: 'Edited' });
  await flushPromises();
  expect(methods).toEqual(['POST']);
});

test('the engine pulls every 30 s', async () => {
  const { methods } = await startPhoneEngine();
  await advanceTime(89_000);
  expect(methods).toEqual(['GET', 'GET']);
});

test('saves do not postpone the periodic pull', async () => {
  const { phone, methods } = await startPhoneEngine();
  await advanceTime(20_000);
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(10_000);
  expect(methods).toEqual(['POST', 'GET']);
});

test('the engine does not poll in the background', async () => {
  const { phone, methods } = await startPhoneEngine();
  phone.isInForeground = false;
  await advanceTime(120_000);
  expect(methods).toEqual([]);
});

test('nothing is sent while the device is offline', async () => {
  const { phone, methods } = await startPhoneEngine();
  phone.isOnline = false;
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(120_000);
  expect(methods).toEqual([]);
});

test('a stopped engine sends nothing', async () => {
  const { phone, methods, stopEngine } = await startPhoneEngine();
  stopEngine();
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(120_000);
  expect(methods).toEqual([]);
});

test('simultaneous requests share one sync', async () => {
  const { phone, methods } = await startPhoneEngine();
  await Promise.all([phone.engine.requestSync(), phone.engine.syncNow(), phone.engine.requestSync()]);
  expect(methods).toEqual(['GET']);
});

test.each([
  ['a response that never arrives', () => new Promise(() => undefined)],
  ['a body that never ends', async () => new Response(new ReadableStream())],
])('%s fails the sync after 15 s', async (_, transport) => {
  const { phone } = await startPhoneEngine();
  phone.interceptRequest('POST', transport);
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(14_999);
  expect(phone.engine.activity.getState().failureCount).toBe(0);
  await advanceTime(1);
  expect(phone.engine.activity.getState().failureCount).toBe(1);
});

test('a failed push is retried', async () => {
  const { phone } = await startPhoneEngine();
  phone.dropPushRequest();
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(2000);
  expect((await phone.findPattern('cuff')).syncState).toBe('synced');
});

test('the retry delay doubles from 2 s up to 60 s', async () => {
  const { phone } = await startPhoneEngine();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const attemptTimes: number[] = [];
  phone.transport = async () => {
    attemptTimes.push(Date.now());
    return new Response('<html>Bad gateway</html>', { status: 502 });
  };
  await phone.savePattern('cuff', { name: 'Edited' });
  await advanceTime(182_000);
  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('a save during the backoff waits for the retry', async () => {
  const { phone, server, methods } = await startPhoneEngine();
  server.isReachable = false;
  await phone.runSync();
  await phone.savePattern('cuff', { name: 'Edited' });
  await flushPromises();
  expect(methods).toEqual(['GET']);
});

test('a page that arrives after the session ended is not stored', async () => {
  const { phone, tablet, server } = await createSyncedDevices();
  await tablet.savePattern('collar');
  await tablet.runSync();
  phone.interceptRequest('GET', (request) => {
    phone.isSignedIn = false;
    return server.sendRequest(request);
  });
  await phone.runSync();
  expect(await phone.findPattern('collar')).toBeNull();
});
