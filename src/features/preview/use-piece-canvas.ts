import { useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Pattern } from '@/domain/pattern/types';
import { layoutPiece } from '@/domain/piece/layout-piece';
import type { CanvasLayer } from '@/rendering/canvas/canvas-layer';
import { type RenderStatus, usePieceLayer } from '@/rendering/piece/use-piece-layer';
import { type CanvasInsets, useViewport, type ViewportController } from '@/rendering/viewport/use-viewport';
import { fitViewport } from '@/rendering/viewport/viewport';

/** The diameter of a bead at full zoom, in points. */
const MAX_BEAD_SIZE = 64;
const LANDSCAPE_ASPECT_RATIO = 1.8;

interface PieceCanvas {
  controller: ViewportController;
  layers: CanvasLayer[];
  status: RenderStatus;
}

/** Fits the piece inside `insets`, and fits it again when the window changes. */
export function usePieceCanvas(pattern: Pattern, insets: CanvasInsets): PieceCanvas {
  const { width, height } = useWindowDimensions();
  const aspectRatio = width > height ? LANDSCAPE_ASPECT_RATIO : 1 / LANDSCAPE_ASPECT_RATIO;
  const scene = useMemo(
    () => ({ layout: layoutPiece(pattern, { framing: 'whole', aspectRatio }), colors: pattern.colors }),
    [pattern, aspectRatio],
  );
  const { bounds, grid } = scene.layout;
  const controller = useViewport({ content: bounds, insets, maxScale: MAX_BEAD_SIZE / grid.beadDiameter });
  const { viewport, frame } = controller;
  useLayoutEffect(() => viewport.set(fitViewport(frame)), [viewport, frame]);
  const { layer, status } = usePieceLayer(scene, controller);
  return { controller, layers: useMemo(() => [layer], [layer]), status };
}
