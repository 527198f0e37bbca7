import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToLiveUpdates } from '@/data/sync/live-updates';
import { createSyncEngine } from '@/data/sync/sync-engine';
import { useOptionalDatabase } from '@/services/database-context';
import { useIsOnline, useServices } from '@/services/services';
import { isUserSignedIn, usePlan, useSessionStore } from '@/stores/session';

import { SyncEngineContext } from '../api';
import { refreshUser } from '../refresh-user';

function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Runs the sync engine of the signed-in account, and connects it to the app's life cycle. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, apiUrl, connectivity, openSocket } = useServices();
  const queryClient = useQueryClient();
  const database = useOptionalDatabase();
  const token = useSessionStore((state) => state.session?.token);
  const plan = usePlan();
  const isOnline = useIsOnline();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppInForeground) && isOnline;

  const engine = useMemo(
    () =>
      database &&
      createSyncEngine({
        database,
        api,
        isSessionActive: () => isUserSignedIn(database.userId),
        isOnline: connectivity.isOnline,
        isInForeground: isAppInForeground,
        onPulled: () => {
          void queryClient.invalidateQueries({ queryKey: ['remote'] });
          return refreshUser(api);
        },
      }),
    [database, api, connectivity, queryClient],
  );

  useEffect(() => engine?.start(), [engine]);

  // Foreground and reconnect. A new plan counts too, because it may admit what the previous one refused.
  useEffect(() => {
    if (isActive) void engine?.syncNow();
  }, [engine, isActive, plan]);

  useEffect(() => {
    if (!engine || !token || !isActive || plan !== 'premium') return undefined;
    return subscribeToLiveUpdates({ apiUrl, token, openSocket, onChange: () => void engine.requestSync() });
  }, [engine, token, isActive, plan, apiUrl, openSocket]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
