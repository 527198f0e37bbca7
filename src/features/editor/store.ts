import * as v from 'valibot';
import { create } from 'zustand';

import type { ClipboardContent } from '@/domain/editor/selection/clipboard';
import { createPersistedStore } from '@/stores/create-persisted-store';
import { useSessionStore } from '@/stores/session';

export const useEditorPreferences = createPersistedStore(
  'picot.editor',
  v.object({
    hasSymbols: v.fallback(v.boolean(), false),
    /** One finger pans, and only a stylus or a mouse draws. */
    isFingerPanning: v.fallback(v.boolean(), false),
    hasSeenHint: v.fallback(v.boolean(), false),
  }),
);

/** Outlives an editor, so that beads can be pasted into another pattern. */
export const useClipboard = create<{ content: ClipboardContent | null }>(() => ({ content: null }));

useSessionStore.subscribe(({ session }) => {
  if (!session) useClipboard.setState({ content: null });
});
