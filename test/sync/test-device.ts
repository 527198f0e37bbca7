/** The real sync engine and SQLite of one device, connected to the in-memory server. */
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/data/api/api-client';
import type { ApiSchemas } from '@/data/api/api-error';
import { openDatabase } from '@/data/database/database';
import { createUserDatabase } from '@/data/database/user-database';
import { findRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { createSyncEngine } from '@/data/sync/sync-engine';
import { createPattern } from '@/domain/pattern/create-pattern';
import type { Pattern } from '@/domain/pattern/types';
import type { Plan } from '@/domain/plans/limits';

import { FakeServer } from '../../dev/fake-server/fake-server';
import { openMemoryConnection } from '../test-database';

export const DAY_MS = 24 * 60 * 60 * 1000;

type Transport = (request: Request) => Promise<Response>;

export type TestAccount = ReturnType<typeof createTestAccount>;
export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

beforeEach(installFakeTimers);

afterEach(() => jest.clearAllTimers());

/** Resolves once every promise that waits for no timer and no held request has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createTestAccount(plan: Plan = 'pro', email = 'artist@picot.test') {
  const server = new FakeServer();
  const { token } = server.users.openSession(email, plan);
  const user = server.users.usersByToken.get(token);
  return { server, token, user, records: server.sync.getRecords(user.id) };
}

/** The engine is not started, so the device syncs only when the test says so. */
export async function createTestDevice({ server, token, user }: TestAccount) {
  const connection = await openMemoryConnection();
  const getTimestamp = () => new Date(Date.now() + device.clockOffsetMs).toISOString();
  const database = createUserDatabase(await openDatabase(connection), user.id, randomUUID, getTimestamp);
  const api = createApiClient({
    baseUrl: 'https://api.picot.test',
    sendRequest: (request) => device.transport(request),
    getToken: () => token,
    onUnauthorized: () => (device.isSignedIn = false),
  });
  const createEngine = () =>
    createSyncEngine({
      database,
      api,
      isSessionActive: () => device.isSignedIn,
      isOnline: () => device.isOnline,
      isInForeground: () => device.isInForeground,
      onPulled: async () => undefined,
    });

  const device = {
    connection,
    database,
    engine: createEngine(),
    createEngine,
    transport: server.sendRequest as Transport,
    clockOffsetMs: 0,
    isSignedIn: true,
    isOnline: true,
    isInForeground: true,
    async runSync() {
      await device.engine.requestSync();
      await flushPromises();
    },
    savePattern: (id: string, fields: Partial<Pattern> = {}, baseRevision?: number) =>
      saveRecord(database, 'pattern', id, createPattern({ width: 2, height: 2, ...fields }), baseRevision),
    findPattern: (id: string) => findRecord(database, 'pattern', id),
    /** Hands the next request of `method` to `transport`. */
    interceptRequest(method: string, transport: Transport) {
      const previousTransport = device.transport;
      device.transport = (request) => {
        if (request.method !== method) return previousTransport(request);
        device.transport = previousTransport;
        return transport(request);
      };
    },
    dropPushRequest: () => device.interceptRequest('POST', () => Promise.reject(new TypeError('Request dropped'))),
    dropPushResponse: () =>
      device.interceptRequest('POST', async (request) => {
        await server.sendRequest(request);
        throw new TypeError('Response dropped');
      }),
    /** Returns a log that fills with the requests from now on. */
    recordRequests() {
      const log = { methods: [] as string[], batches: [] as ApiSchemas['PushRequest']['changes'][] };
      const previousTransport = device.transport;
      device.transport = async (request) => {
        log.methods.push(request.method);
        if (request.method === 'POST') log.batches.push((await request.clone().json()).changes);
        return previousTransport(request);
      };
      return log;
    },
  };
  return device;
}

/** Two devices of one account, which both hold the synced pattern `cuff`. */
export async function createSyncedDevices(plan?: Plan) {
  const account = createTestAccount(plan);
  const [phone, tablet] = [await createTestDevice(account), await createTestDevice(account)];
  await phone.savePattern('cuff', { name: 'Original' });
  await syncInOrder(phone, tablet);
  return { ...account, phone, tablet };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.runSync();
}
