import { z } from 'zod';
import { create } from 'zustand';

import type { ClipboardContent } from '@/domain/editor/selection/clipboard';
import { createPersistedStore } from '@/stores/create-persisted-store';
import { useSessionStore } from '@/stores/session';

export const useEditorPreferences = createPersistedStore(
  'picot.editor',
  z.object({
    hasSymbols: z.boolean().catch(false),
    /** One finger pans, and only a stylus or a mouse draws. */
    isFingerPanning: z.boolean().catch(false),
    hasSeenHint: z.boolean().catch(false),
  }),
);

/** Outlives an editor, so that beads can be pasted into another pattern. */
export const useClipboard = create<{ content: ClipboardContent | null }>(() => ({ content: null }));

useSessionStore.subscribe(({ session }) => {
  if (!session) useClipboard.setState({ content: null });
});
