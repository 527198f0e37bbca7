/** A save is asynchronous, so a closing tab or a suspended app can cut it off. This copy is written synchronously. */
import { useEffect } from 'react';

import type { UserDatabase } from '@/data/database/user-database';
import { plainStorage } from '@/lib/device-storage';
import { useDatabase } from '@/services/database-context';

import { loadProgress, type ProgressLocation, storeProgress } from './progress-storage';
import { getUnsavedProgress } from './unsaved-progress';

/** Its value is the id of the pattern that has a recovery copy. */
function getPatternIdKey(database: UserDatabase): string {
  return `picot.weave-recovery.${database.userId}`;
}

export function writeRecoveryCopy(location: ProgressLocation): void {
  const unsaved = getUnsavedProgress(location);
  if (!unsaved) return;
  void storeProgress({ ...location, database: null }, unsaved.progress);
  if (location.database) plainStorage.setItem(getPatternIdKey(location.database), location.patternId);
}

async function restoreRecoveryCopy(database: UserDatabase): Promise<void> {
  const patternId = await plainStorage.getItem(getPatternIdKey(database));
  if (patternId === null) return;
  // Loading merges the copy into the record.
  await loadProgress({ database, userId: database.userId, patternId });
  await plainStorage.removeItem(getPatternIdKey(database));
}

/** Completes an interrupted save when the app starts, so that it syncs before Weaving mode is opened again. */
export function useProgressRecovery(): void {
  const database = useDatabase();
  useEffect(() => void restoreRecoveryCopy(database).catch(console.error), [database]);
}
