/** Renders the real routes on in-memory stand-ins. */
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { closeAllOverlays } from '@/components/overlays/overlay-store';
import { hideToast } from '@/components/overlays/toast';
import { createApiClient } from '@/data/api/api-client';
import { saveRecord } from '@/data/records/write-records';
import type { Pattern } from '@/domain/pattern/types';
import type { Plan } from '@/domain/plans/limits';
import { createDeviceDatabaseLock } from '@/services/device-database-lock';
import { type Services, ServicesContext } from '@/services/services';
import { usePreferences } from '@/stores/preferences';
import { endSession, expireSession, getSessionToken, startSession } from '@/stores/session';

import { createTestDatabase, openMemoryConnection } from './test-database';
import { FakeBilling } from '../dev/fake-billing';
import { FakeServer } from '../dev/fake-server/fake-server';

const API_URL = 'https://api.picot.test';
const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');

// expo-router's `renderRouter` replaces Reanimated with a mock whose shared values do not survive a render.
const routes = Object.assign((key) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)), {
  id: 'routes',
  resolve: (key) => key,
  keys: () =>
    readdirSync(ROUTE_DIRECTORY, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `./${file}`),
});

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  cleanup();
  closeAllOverlays();
  hideToast();
  endSession();
  usePreferences.setState(usePreferences.getInitialState());
  jest.clearAllTimers();
});

/** Advances the fake clock, and runs the timers and promises that fall due. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Waits for the control and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Pass `plan: null` to start signed out. */
export async function createTestApp({ plan = 'pro' }: { plan?: Plan | null } = {}) {
  const server = new FakeServer();
  const billing = new FakeBilling();
  const connection = await openMemoryConnection();
  const session = server.users.openSession('artist@picot.test', plan ?? 'free');
  const database = await createTestDatabase(session.user.id, connection);
  const databaseLock = createDeviceDatabaseLock();
  const connectivityListeners = new Set<() => void>();
  let isOnline = true;
  if (plan) startSession(session);

  const services: Services = {
    apiUrl: API_URL,
    api: createApiClient({
      baseUrl: API_URL,
      sendRequest: server.sendRequest,
      getToken: getSessionToken,
      onUnauthorized: expireSession,
    }),
    billing,
    connectivity: {
      isOnline: () => isOnline,
      subscribe: (listener) => {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    databaseLock,
    openConnection: async () => connection,
    openSocket: server.sync.openSocket,
    createId: randomUUID,
  };

  return {
    server,
    billing,
    connection,
    databaseLock,
    /** A second handle on the app's SQLite. Write through it before `renderRoute`; the app sees no change events from it. */
    database,
    user: session.user,
    setOnline(value: boolean) {
      isOnline = value;
      server.isReachable = value;
      act(() => connectivityListeners.forEach((listener) => listener()));
    },
    async seedPattern(pattern: Pattern) {
      const id = randomUUID();
      await saveRecord(database, 'pattern', id, pattern);
      return id;
    },
    async renderRoute(url: string) {
      render(
        <ServicesContext value={services}>
          <ExpoRoot context={routes} location={url} />
        </ServicesContext>,
      );
      await advanceTime(0);
    },
  };
}
