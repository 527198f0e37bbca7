/** Progress that is on screen but not stored yet. It outlives the screen, so that a failed save can be retried later. */
import { create } from 'zustand';

import { mergeWeaveProgress } from '@/data/sync/merge-documents';
import type { WeaveProgress } from '@/domain/weave/progress-schema';

import { getStorageKey, loadProgress, type ProgressLocation, storeProgress } from './progress-storage';
import type { ProgressChange } from './weave-session';

interface UnsavedProgress {
  progress: WeaveProgress;
  /** What `progress` was derived from. */
  base: WeaveProgress;
  hasFailed: boolean;
}

const useUnsavedStore = create<Partial<Record<string, UnsavedProgress>>>(() => ({}));

export function getUnsavedProgress(location: ProgressLocation): UnsavedProgress | undefined {
  return useUnsavedStore.getState()[getStorageKey(location)];
}

function setUnsavedProgress(location: ProgressLocation, unsaved: UnsavedProgress | undefined): void {
  useUnsavedStore.setState({ [getStorageKey(location)]: unsaved });
}

export function useUnsavedProgress(location: ProgressLocation): UnsavedProgress | undefined {
  return useUnsavedStore((state) => state[getStorageKey(location)]);
}

/** Applies `applyChange` to the unsaved progress, or to `storedProgress` if there is none. */
export function changeProgress(
  location: ProgressLocation,
  storedProgress: WeaveProgress,
  applyChange: ProgressChange,
): void {
  const unsaved = getUnsavedProgress(location) ?? { progress: storedProgress, base: storedProgress, hasFailed: false };
  setUnsavedProgress(location, { ...unsaved, progress: applyChange(unsaved.progress) });
}

async function writeUnsavedProgress(
  location: ProgressLocation,
  onStored: (progress: WeaveProgress) => void,
): Promise<void> {
  const unsaved = getUnsavedProgress(location);
  if (!unsaved) return;
  try {
    // A sync may have merged in rows of another device since `base` was read.
    const remote = await loadProgress(location);
    const mergedProgress = mergeWeaveProgress({ base: unsaved.base, local: unsaved.progress, remote });
    await storeProgress(location, mergedProgress);
    onStored(mergedProgress);
    const { progress } = getUnsavedProgress(location) ?? unsaved;
    const hasNewerChanges = progress !== unsaved.progress;
    setUnsavedProgress(location, hasNewerChanges ? { progress, base: unsaved.progress, hasFailed: false } : undefined);
  } catch {
    setUnsavedProgress(location, { ...(getUnsavedProgress(location) ?? unsaved), hasFailed: true });
  }
}

let lastSave = Promise.resolve();

/** Saves run one at a time, so all the changes made during one share the next. */
export function saveProgress(location: ProgressLocation, onStored: (progress: WeaveProgress) => void): void {
  lastSave = lastSave.then(() => writeUnsavedProgress(location, onStored));
}
