/** The open editors. One whose save fails stays here after its screen closes, and keeps retrying. */
import { create } from 'zustand';

import type { UserDatabase } from '@/data/database/user-database';
import type { StoredRecord } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import { createEditor } from '@/domain/editor/create-editor';
import type { Editor } from '@/domain/editor/types';
import type { Pattern } from '@/domain/pattern/types';
import { subscribeToSuspension } from '@/lib/app-suspension';
import { registerSaveHandler } from '@/stores/unsaved-work';

import { type Autosave, createAutosave } from './autosave';
import { deleteRecoveryCopy, writeRecoveryCopy } from './recovery-copy';
import { persistSymmetry } from './saved-symmetry';

export interface EditorSession {
  editor: Editor;
  autosave: Autosave;
  /** Returns the function that detaches the screen, which saves at once. */
  attachScreen(): () => void;
}

const useSessions = create<Partial<Record<string, EditorSession>>>(() => ({}));

function createSession(database: UserDatabase, { id, document, revision }: StoredRecord<Pattern>): EditorSession {
  const editor = createEditor(document);
  persistSymmetry(editor, id);
  const autosave = createAutosave(editor, revision, (pattern, baseRevision) =>
    saveRecord(database, 'pattern', id, pattern, baseRevision),
  );
  let subscriptions: (() => void)[] = [];
  let screenCount = 0;
  let hasRecoveryCopy = false;

  function handleSuspension(): void {
    if (!autosave.hasUnsavedChanges()) return;
    void autosave.saveNow();
    hasRecoveryCopy = true;
    writeRecoveryCopy(database, id, editor.store.getState().pattern, autosave.store.getState().revision);
  }

  function closeIfSaved(): void {
    if (screenCount > 0 || autosave.hasUnsavedChanges()) return;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    useSessions.setState({ [id]: undefined });
  }

  autosave.store.subscribe(({ hasFailed }) => {
    if (hasFailed) return;
    if (hasRecoveryCopy) deleteRecoveryCopy(database);
    hasRecoveryCopy = false;
    closeIfSaved();
  });

  const session: EditorSession = {
    editor,
    autosave,
    attachScreen() {
      screenCount += 1;
      if (subscriptions.length === 0)
        subscriptions = [registerSaveHandler(autosave.saveNow), subscribeToSuspension(handleSuspension)];
      useSessions.setState({ [id]: session });
      return () => {
        screenCount -= 1;
        closeIfSaved();
        void autosave.saveNow();
      };
    },
  };
  return session;
}

export function getOrCreateSession(database: UserDatabase, record: StoredRecord<Pattern>): EditorSession {
  return useSessions.getState()[record.id] ?? createSession(database, record);
}

/** Returns the editor in which the pattern is open, so that a screen above it can make undoable edits. */
export function useOpenEditor(patternId: string): Editor | null {
  return useSessions((sessions) => sessions[patternId]?.editor ?? null);
}
