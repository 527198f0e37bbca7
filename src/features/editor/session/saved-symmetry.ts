import { z } from 'zod';

import { snapAxes } from '@/domain/editor/symmetry';
import type { Editor } from '@/domain/editor/types';
import { createPersistedStore } from '@/stores/create-persisted-store';

const symmetrySchema = z.object({
  mode: z.enum(['off', 'leftRight', 'topBottom', 'both']),
  columnSum: z.int(),
  rowSum: z.int(),
});

const symmetryStore = createPersistedStore(
  'picot.symmetry',
  z.object({ byPatternId: z.record(z.string(), symmetrySchema.optional()).catch({}) }),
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
