import * as v from 'valibot';

import { snapAxes } from '@/domain/editor/symmetry';
import type { Editor } from '@/domain/editor/types';
import { createPersistedStore } from '@/stores/create-persisted-store';

const symmetrySchema = v.object({
  mode: v.picklist(['off', 'leftRight', 'topBottom', 'both']),
  columnSum: v.pipe(v.number(), v.integer()),
  rowSum: v.pipe(v.number(), v.integer()),
});

const symmetryStore = createPersistedStore(
  'picot.symmetry',
  v.object({ byPatternId: v.fallback(v.record(v.string(), v.optional(symmetrySchema)), {}) }),
);

/** Restores the symmetry that the pattern last had on this device, and stores each change of it. */
export function persistSymmetry({ store }: Editor, patternId: string): void {
  const savedSymmetry = symmetryStore.getState().byPatternId[patternId];
  if (savedSymmetry) {
    // Another device may have changed the grid.
    store.setState(({ pattern }) => ({ symmetry: { ...savedSymmetry, ...snapAxes(pattern, savedSymmetry) } }));
  }
  store.subscribe(({ symmetry }, previousState) => {
    if (symmetry === previousState.symmetry) return;
    symmetryStore.setState(({ byPatternId }) => ({ byPatternId: { ...byPatternId, [patternId]: symmetry } }));
  });
}
