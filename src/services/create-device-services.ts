import { randomUUID } from 'expo-crypto';

import { createApiClient } from '@/data/api/api-client';
import { openSqliteConnection } from '@/data/database/open-sqlite-connection';
import { openWebSocket } from '@/data/sync/live-updates';
import { expireSession, getSessionToken } from '@/stores/session';

import type { Billing } from './billing';
import { createDeviceConnectivity } from './device-connectivity';
import { createDeviceDatabaseLock } from './device-database-lock';
import type { Services } from './services';

export function createDeviceServices(apiUrl: string, billing: Billing): Services {
  return {
    apiUrl,
    api: createApiClient({
      baseUrl: apiUrl,
      sendRequest: (request, init) => fetch(request, init),
      getToken: getSessionToken,
      onUnauthorized: expireSession,
    }),
    billing,
    connectivity: createDeviceConnectivity(),
    databaseLock: createDeviceDatabaseLock(),
    openConnection: openSqliteConnection,
    openSocket: openWebSocket,
    createId: randomUUID,
  };
}
