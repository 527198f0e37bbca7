import * as v from 'valibot';
import { create, useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import type { PendantBead } from '@/domain/pattern/types';
import { createPersistedStore } from '@/stores/create-persisted-store';

export const usePendantPreferences = createPersistedStore(
  'picot.pendant',
  v.object({ menuEdge: v.fallback(v.picklist(['top', 'bottom']), 'top') }),
);

/** `BeadSettings` shows the color and size of the bead at `position`. Null closes it. */
export const useStrandSelection = create<{ position: number | null }>(() => ({ position: null }));

export function selectStrandBead(position: number | null): void {
  useStrandSelection.setState({ position });
}

/** When the strand gets shorter than the selected position, its last bead is the selected one. */
export function useSelectedBead(editor: Editor): PendantBead | undefined {
  const position = useStrandSelection((state) => state.position);
  const beads = useStore(editor.store, (state) => state.pattern.pendantBeads);
  return position === null ? undefined : beads[Math.min(position, beads.length - 1)];
}
