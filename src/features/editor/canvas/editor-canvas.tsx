import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { isReferenceVisible } from '@/domain/photo/reference';
import { useReferenceLayer } from '@/features/reference';
import { type DraftCellSource, useGridLayer } from '@/rendering/grid/use-grid-layer';
import { useRulerLayer } from '@/rendering/grid/use-ruler-layer';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import type { EditorContext } from '../actions';
import { useEditorPreferences } from '../store';
import { createTouchHandler } from './touch-handler';
import { useSelectionLayer } from './use-selection-layer';
import { useSymmetryLayer } from './use-symmetry-layer';

function createDraftCellSource({ draftStore }: Editor): DraftCellSource {
  return {
    getCells: () => draftStore.getState().cells,
    subscribe: (listener) =>
      draftStore.subscribe((draft, previousDraft) => {
        if (draft.cells || previousDraft.cells) listener();
      }),
  };
}

interface EditorCanvasProps {
  context: EditorContext;
  backgroundColor: string;
}

export function EditorCanvas({ context: { editor, controller }, backgroundColor }: EditorCanvasProps): ReactNode {
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const hasOverrideTool = useStore(editor.store, (state) => state.overrideTool !== null);
  const { hasSymbols, isFingerPanning } = useEditorPreferences();
  const draftCells = useMemo(() => createDraftCellSource(editor), [editor]);
  const handleAction = useMemo(() => createTouchHandler(editor), [editor]);

  const referenceLayer = useReferenceLayer(editor, controller);
  const isOverPhoto = isReferenceVisible(pattern);
  const gridLayer = useGridLayer({
    pattern,
    layout,
    viewport: controller.viewport,
    hasSymbols,
    isOverPhoto,
    draftCells,
  });
  const rulerLayer = useRulerLayer(layout, controller, backgroundColor);
  const selectionLayer = useSelectionLayer(editor, layout, controller);
  const symmetryLayer = useSymmetryLayer(editor, layout, controller);

  return (
    <ZoomableCanvas
      label={`Chart, ${layout.width} × ${layout.height} beads`}
      controller={controller}
      layers={[referenceLayer, gridLayer, selectionLayer, rulerLayer, symmetryLayer]}
      drawingPointer={isFingerPanning && !hasOverrideTool ? 'stylus' : 'any'}
      onAction={handleAction}
    />
  );
}
