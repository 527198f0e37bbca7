/** Progress is a synced record. Without a database (signed out, or in a second tab) it waits in device storage. */
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { parseOrNull } from '@/domain/validation';
import { alignProgress } from '@/domain/weave/align-progress';
import { addDoneRows, INITIAL_PROGRESS } from '@/domain/weave/progress';
import { type WeaveProgress, weaveProgressSchema } from '@/domain/weave/progress-schema';
import { plainStorage } from '@/lib/device-storage';

export interface ProgressLocation {
  database: UserDatabase | null;
  /** Null while signed out. */
  userId: string | null;
  patternId: string;
}

/** Each pattern has its own key, so that browser tabs do not overwrite one another. */
export function getStorageKey({ userId, patternId }: Omit<ProgressLocation, 'database'>): string {
  return `picot.weave-progress.${userId ?? 'guest'}.${patternId}`;
}

async function readDeviceProgress(storageKey: string): Promise<WeaveProgress | undefined> {
  const json = await plainStorage.getItem(storageKey);
  return json === null ? undefined : (parseOrNull(weaveProgressSchema, JSON.parse(json)) ?? undefined);
}

/** Keeps the done rows of both, and the position of `deviceProgress` unless its row was woven on another device. */
function mergeDeviceProgress(recordProgress: WeaveProgress, deviceProgress: WeaveProgress): WeaveProgress {
  const { currentRow, doneRows } = deviceProgress;
  const isOutdated = recordProgress.doneRows.includes(currentRow) && !doneRows.includes(currentRow);
  return isOutdated ? addDoneRows(recordProgress, doneRows) : addDoneRows(deviceProgress, recordProgress.doneRows);
}

/** Reads the record, after merging into it the progress that waits in device storage. */
async function loadRecordProgress(database: UserDatabase, patternId: string): Promise<WeaveProgress> {
  let progress = (await findRecord(database, 'weaveProgress', patternId))?.document ?? INITIAL_PROGRESS;
  for (const userId of [null, database.userId]) {
    const storageKey = getStorageKey({ userId, patternId });
    const deviceProgress = await readDeviceProgress(storageKey);
    if (!deviceProgress) continue;
    progress = mergeDeviceProgress(alignProgress(progress, deviceProgress.stepHashes), deviceProgress);
    await saveRecord(database, 'weaveProgress', patternId, progress);
    await plainStorage.removeItem(storageKey);
  }
  return progress;
}

export async function loadProgress({ database, userId, patternId }: ProgressLocation): Promise<WeaveProgress> {
  if (database) return loadRecordProgress(database, patternId);
  const userProgress = await readDeviceProgress(getStorageKey({ userId, patternId }));
  return userProgress ?? (await readDeviceProgress(getStorageKey({ userId: null, patternId }))) ?? INITIAL_PROGRESS;
}

export async function storeProgress(
  { database, userId, patternId }: ProgressLocation,
  progress: WeaveProgress,
): Promise<void> {
  if (database) await saveRecord(database, 'weaveProgress', patternId, progress);
  else await plainStorage.setItem(getStorageKey({ userId, patternId }), JSON.stringify(progress));
}
