/** Schedules the steps of a sync, one sync at a time. docs/sync.md describes the rules. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBackoffDelay } from './backoff';
import { downloadMedia } from './download-media';
import { pullChanges } from './pull';
import { purgeExpiredData } from './purge';
import { pushChanges } from './push';
import { createSerialTask } from './serial-task';
import type { SyncContext } from './sync-context';
import { uploadMedia } from './upload-media';

export const PULL_INTERVAL_MS = 30_000;

export interface SyncActivity {
  /** Consecutive failed syncs. */
  failureCount: number;
}

interface SyncEngineOptions extends Omit<SyncContext, 'refusedIds'> {
  isOnline: () => boolean;
  isInForeground: () => boolean;
  /** Refreshes the server data that is not a record. It is called after each successful pull. */
  onPulled: () => Promise<void>;
}

/** The promises resolve when the sync has ended, and never reject: `activity` reports a failure. */
export interface SyncEngine {
  activity: StoreApi<SyncActivity>;
  /** Syncs, then pushes after each save and pulls periodically. Returns the function that stops the engine. */
  start(): () => void;
  /** Pushes and pulls without waiting for the backoff. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, and retries what the server has refused. */
  syncNow(): Promise<void>;
}

export function createSyncEngine({ isOnline, isInForeground, onPulled, ...options }: SyncEngineOptions): SyncEngine {
  let isStopped = false;
  let isPullRequested = false;
  let pullTimer: ReturnType<typeof setTimeout> | undefined;
  const activity = createStore<SyncActivity>(() => ({ failureCount: 0 }));
  const context: SyncContext = {
    ...options,
    isSessionActive: () => !isStopped && options.isSessionActive(),
    refusedIds: new Set(),
  };
  // Downloads run beside the syncs, so that a new device's photos delay no edit.
  const queueDownloads = createSerialTask(() => downloadMedia(context));

  function schedulePull(delayMs: number): void {
    clearTimeout(pullTimer);
    if (isStopped) return;
    pullTimer = setTimeout(() => {
      if (isInForeground() || activity.getState().failureCount > 0) void requestSync();
    }, delayMs);
  }

  async function runSteps(includesPull: boolean): Promise<void> {
    await pushChanges(context);
    if (includesPull) {
      await pullChanges(context);
      await pushChanges(context);
      await purgeExpiredData(context.database);
      void queueDownloads();
      await onPulled();
      schedulePull(PULL_INTERVAL_MS);
    }
    await uploadMedia(context);
  }

  const queueSync = createSerialTask(async () => {
    const includesPull = isPullRequested;
    const { failureCount } = activity.getState();
    isPullRequested = false;
    // After a failure, a save waits for the scheduled retry.
    if (!isOnline() || !context.isSessionActive() || (failureCount > 0 && !includesPull)) return;
    try {
      await runSteps(includesPull);
      activity.setState({ failureCount: 0 });
    } catch {
      activity.setState({ failureCount: failureCount + 1 });
      schedulePull(getBackoffDelay(failureCount + 1));
    }
  });

  function requestSync(): Promise<void> {
    isPullRequested = true;
    return queueSync();
  }

  return {
    activity,
    requestSync,
    syncNow() {
      context.refusedIds.clear();
      return requestSync();
    },
    start() {
      isStopped = false;
      const unsubscribe = context.database.subscribeToChanges(({ entity, isFromSync }) => {
        if (!isFromSync && entity !== 'cache') void queueSync();
      });
      void requestSync();
      return () => {
        isStopped = true;
        clearTimeout(pullTimer);
        unsubscribe();
      };
    },
  };
}
