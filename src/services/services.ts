import { createContext, use, useSyncExternalStore } from 'react';

import type { ApiClient } from '@/data/api/api-client';
import type { SqlConnection } from '@/data/database/connection';
import type { OpenSocket } from '@/data/sync/live-updates';

import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { DatabaseLock } from './database-lock';

/** Everything that an entry point or a test hands to the app. */
export interface Services {
  apiUrl: string;
  api: ApiClient;
  billing: Billing;
  connectivity: Connectivity;
  databaseLock: DatabaseLock;
  openConnection: () => Promise<SqlConnection>;
  openSocket: OpenSocket;
  createId: () => string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
