import { createStore, type StoreApi } from 'zustand';

import type { StoredRecord } from '@/data/records/read-records';
import type { Editor } from '@/domain/editor/types';
import type { Pattern } from '@/domain/pattern/types';

export const AUTOSAVE_DELAY_MS = 2000;
export const RETRY_DELAY_MS = 5000;

interface AutosaveState {
  savedPattern: Pattern;
  /** The revision of `savedPattern`. */
  revision: number;
  hasFailed: boolean;
}

export interface Autosave {
  store: StoreApi<AutosaveState>;
  hasUnsavedChanges(): boolean;
  /** Resolves to false if the save failed, in which case it is retried. */
  saveNow(): Promise<boolean>;
  /** Loads a newer revision into the editor, unless that would replace unsaved changes. */
  receiveRecord(record: StoredRecord<Pattern>): void;
}

/** `savePattern` resolves to the new revision. */
export function createAutosave(
  editor: Editor,
  loadedRevision: number,
  savePattern: (pattern: Pattern, baseRevision: number) => Promise<number>,
): Autosave {
  const store = createStore<AutosaveState>(() => ({
    savedPattern: editor.store.getState().pattern,
    revision: loadedRevision,
    hasFailed: false,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastSave = Promise.resolve(true);

  function hasUnsavedChanges(): boolean {
    return editor.store.getState().pattern !== store.getState().savedPattern;
  }

  function scheduleSave(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(saveNow, delayMs);
  }

  async function writeChanges(): Promise<boolean> {
    if (!hasUnsavedChanges()) return true;
    const { pattern } = editor.store.getState();
    try {
      const revision = await savePattern(pattern, store.getState().revision);
      store.setState({ savedPattern: pattern, revision, hasFailed: false });
      return true;
    } catch {
      store.setState({ hasFailed: true });
      scheduleSave(RETRY_DELAY_MS);
      return false;
    }
  }

  function saveNow(): Promise<boolean> {
    clearTimeout(timer);
    lastSave = lastSave.then(writeChanges);
    return lastSave;
  }

  function receiveRecord({ document, revision }: StoredRecord<Pattern>): void {
    if (revision <= store.getState().revision || hasUnsavedChanges()) return;
    store.setState({ savedPattern: document, revision });
    editor.loadPattern(document);
  }

  editor.store.subscribe((state, previousState) => {
    if (state.pattern !== previousState.pattern) scheduleSave(AUTOSAVE_DELAY_MS);
  });

  return { store, hasUnsavedChanges, saveNow, receiveRecord };
}
