import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { beginReferenceDrag, buildFadedOpacities, isReferenceVisible } from '@/domain/photo/reference';

/** Returns the grid's cell opacities while the photo is being adjusted. Opaque beads would hide it on a full chart. */
export function useFadedBeads(editor: Editor): Uint8Array | undefined {
  const cells = useStore(editor.store, ({ overrideTool, visiblePattern }) =>
    overrideTool === beginReferenceDrag && isReferenceVisible(visiblePattern) ? visiblePattern.cells : undefined,
  );
  return useMemo(() => cells && buildFadedOpacities(cells), [cells]);
}
