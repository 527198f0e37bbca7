import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { useTheme } from '@/components/use-theme';
import { isReferenceVisible } from '@/domain/photo/reference';
import { useStrandLayer } from '@/features/pendant';
import { useFadedBeads, useReferenceLayer } from '@/features/reference';
import { useCutLayer, useIsShapePanelOpen, useMarkLayer } from '@/features/shape';
import { useDraftSource } from '@/rendering/grid/use-draft-source';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import { useRulerLayer } from '@/rendering/grid/use-ruler-layer';
import type { CanvasInput } from '@/rendering/viewport/use-canvas-gesture';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import type { EditorContext } from '../actions';
import { useEditorPreferences } from '../store';
import { createTouchHandler } from './touch-handler';
import { useFringeLayer } from './use-fringe-layer';
import { usePanArea } from './use-pan-area';
import { useSelectionLayer } from './use-selection-layer';
import { useSymmetryLayer } from './use-symmetry-layer';

interface EditorCanvasProps {
  context: EditorContext;
  backgroundColor: string;
}

export function EditorCanvas({ context: { editor, controller }, backgroundColor }: EditorCanvasProps): ReactNode {
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const hasOverrideTool = useStore(editor.store, (state) => state.overrideTool !== null);
  const { hasSymbols, isFingerPanning } = useEditorPreferences();
  const isShapePanelOpen = useIsShapePanelOpen();
  const draftCells = useDraftSource(editor, 'cells');
  const draftOutline = useDraftSource(editor, 'outline');
  const isInPanArea = usePanArea(editor, layout, controller.frame);
  const handleAction = useMemo(() => createTouchHandler(editor, controller.frame), [editor, controller.frame]);

  const referenceLayer = useReferenceLayer(editor, controller);
  const isOverPhoto = isReferenceVisible(pattern);
  const cellOpacities = useFadedBeads(editor);
  const cutLayer = useCutLayer(editor, controller);
  const gridLayer = useGridLayer({
    pattern,
    layout,
    viewport: controller.viewport,
    hasSymbols,
    hasStrongOutlines: isOverPhoto,
    cellOpacities,
    draftCells,
    draftOutline,
  });
  const fringeLayer = useFringeLayer(layout, controller);
  const emptyCellColor = useTheme().colors.borderStrong;
  const strandLayer = useStrandLayer(editor, controller, { backgroundColor, emptyCellColor, hasSymbols });
  const markLayer = useMarkLayer(layout, controller, backgroundColor);
  const rulerLayer = useRulerLayer(layout, controller, backgroundColor);
  const selectionLayer = useSelectionLayer(editor, layout, controller);
  const symmetryLayer = useSymmetryLayer(editor, layout, controller);
  const layers = [
    referenceLayer,
    cutLayer,
    gridLayer,
    fringeLayer,
    strandLayer,
    markLayer,
    selectionLayer,
    rulerLayer,
    symmetryLayer,
  ];

  function getDrawingPointer(): CanvasInput['drawingPointer'] {
    if (hasOverrideTool) return 'any';
    if (isShapePanelOpen) return 'none';
    return isFingerPanning ? 'stylus' : 'any';
  }

  return (
    <ZoomableCanvas
      label={`Chart, ${layout.width} × ${layout.height} beads`}
      controller={controller}
      layers={layers.filter((layer) => layer !== null)}
      drawingPointer={getDrawingPointer()}
      isInPanArea={isInPanArea}
      onAction={handleAction}
    />
  );
}
