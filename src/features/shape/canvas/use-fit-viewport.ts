/** Moves the view to what the shape panel edits. */
import { useEffect } from 'react';
import { withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { getLineRect } from '@/domain/shape/lines';
import { TIMING } from '@/lib/motion';
import { SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { frameRect, getFitScale } from '@/rendering/viewport/viewport';

import type { Mark } from './canvas-state';

/** The shorter side of a cell, in points. */
export const CELL_SIZES = { visible: 4, tappable: 12, paintable: 18, max: 26 } as const;

interface FitOptions {
  /** Defaults to the whole grid. */
  mark?: Mark;
  /** The part to show if not all fits at `minCellSize`, from 0 (left, top) to 1 (right, bottom). */
  alignX?: number;
  alignY?: number;
  minCellSize?: number;
  /** Keeps the view as it is, for a change that the user made on the canvas itself. */
  isPaused?: boolean;
}

/** Fits `mark` into the part of the canvas that the panel leaves clear, whenever either changes. */
export function useFitViewport(
  editor: Editor,
  { frame, viewport }: ViewportController,
  { mark, alignX = 0.5, alignY = 0, minCellSize = CELL_SIZES.visible, isPaused = false }: FitOptions,
): void {
  const layout = useStore(editor.store, (state) => state.layout);
  const { x, y, width, height } = mark ? getLineRect(layout, mark.axis, mark) : frame.content;
  const cellSize = Math.min(layout.columnPitch, layout.rowPitch);
  useEffect(() => {
    if (isPaused) return;
    const clearArea = { ...frame.clearArea, height: Math.max(frame.clearArea.height - SPACING.gutter, 1) };
    const maxScale = CELL_SIZES.max / cellSize;
    const fitScale = getFitScale({ content: { x, y, width, height }, clearArea, maxScale });
    const scale = Math.max(fitScale, minCellSize / cellSize);
    const hiddenWidth = Math.max(width - clearArea.width / scale, 0);
    const hiddenHeight = Math.max(height - clearArea.height / scale, 0);
    const visibleRect = {
      x: x + alignX * hiddenWidth,
      y: y + alignY * hiddenHeight,
      width: width - hiddenWidth,
      height: height - hiddenHeight,
    };
    viewport.set(withTiming(frameRect(frame, visibleRect, scale), TIMING.long));
  }, [frame, viewport, x, y, width, height, cellSize, alignX, alignY, minCellSize, isPaused]);
}
