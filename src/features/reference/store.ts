import * as v from 'valibot';

import type { Editor } from '@/domain/editor/types';
import { DEFAULT_REFERENCE_OPACITY } from '@/domain/pattern/create-pattern';
import { createPersistedStore } from '@/stores/create-persisted-store';

const referenceStore = createPersistedStore(
  'picot.reference',
  v.object({
    lastVisibleOpacity: v.fallback(v.pipe(v.number(), v.gtValue(0), v.maxValue(1)), DEFAULT_REFERENCE_OPACITY),
  }),
);

/** A hidden photo has opacity 0, so hiding is saved and undone like any edit. Showing restores the earlier opacity. */
export function toggleReferenceVisibility(editor: Editor): void {
  const opacity = editor.store.getState().pattern.referenceOpacity;
  if (opacity > 0) referenceStore.setState({ lastVisibleOpacity: opacity });
  const referenceOpacity = opacity > 0 ? 0 : referenceStore.getState().lastVisibleOpacity;
  editor.applyEdit((pattern) => ({ ...pattern, referenceOpacity }));
}
