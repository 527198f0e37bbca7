import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { buildStrandGeometry, type StrandGeometry } from '@/domain/pendant/strand-geometry';

/** The strand of the visible pattern. Drawing on the body does not recompute it. */
export function useStrandGeometry({ store }: Editor): StrandGeometry | null {
  const layout = useStore(store, (state) => state.layout);
  const pendantBeads = useStore(store, (state) => state.visiblePattern.pendantBeads);
  const pendantAnchors = useStore(store, (state) => state.visiblePattern.pendantAnchors);
  return useMemo(
    () => buildStrandGeometry({ pendantBeads, pendantAnchors }, layout),
    [layout, pendantBeads, pendantAnchors],
  );
}
