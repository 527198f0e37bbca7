import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SyncEngine } from '@/data/sync/sync-engine';
import { readSyncSummary, type SyncSummary } from '@/data/sync/sync-summary';
import { EVERY_ENTITY, useDatabaseQuery } from '@/services/database-query';
import { useIsOnline } from '@/services/services';

/** Null while no database is open. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** The returned function resolves when the sync has ended, successfully or not. */
export function useSyncNow(): () => Promise<void> {
  const engine = use(SyncEngineContext);
  return async () => engine?.syncNow();
}

export function useSyncFailureCount(): number {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error('useSyncFailureCount requires a signed-in user and an open database');
  return useStore(engine.activity, (activity) => activity.failureCount);
}

export function useSyncSummary(): SyncSummary | undefined {
  return useDatabaseQuery('syncSummary', EVERY_ENTITY, readSyncSummary).data;
}

/** True until this device's first pull for the account ends or fails. Meanwhile an empty list means nothing. */
export function useIsFirstSyncRunning(): boolean {
  const hasPulled = Boolean(useSyncSummary()?.lastPulledAt);
  const hasFailed = useSyncFailureCount() > 0;
  return useIsOnline() && !hasPulled && !hasFailed;
}
