import type { GridGeometry } from '@/domain/grid/grid-layout';
import { getRowTop } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';

import {
  alignViewportToStart,
  fitViewport,
  getClearCenter,
  getFitScale,
  type Viewport,
  type ViewportFrame,
} from '../viewport/viewport';

/** The shorter side of a cell, in points. */
const MIN_INITIAL_CELL_SIZE = 20;
const MAX_INITIAL_CELL_SIZE = 34;
const MAX_CELL_SIZE = 80;
const MIN_INITIAL_ROW_COUNT = 10;

function getCellSize({ columnPitch, rowPitch }: GridGeometry): number {
  return Math.min(columnPitch, rowPitch);
}

export function getMaxGridScale(geometry: GridGeometry): number {
  return MAX_CELL_SIZE / getCellSize(geometry);
}

/** Fits the chart's width, as far as its beads stay large enough to tap. */
export function getInitialGridViewport(geometry: GridGeometry, frame: ViewportFrame): Viewport {
  const cellSize = getCellSize(geometry);
  const widthScale = clampNumber(
    Math.min(
      frame.clearArea.width / frame.content.width,
      frame.clearArea.height / (MIN_INITIAL_ROW_COUNT * geometry.rowPitch),
    ),
    MIN_INITIAL_CELL_SIZE / cellSize,
    MAX_INITIAL_CELL_SIZE / cellSize,
  );
  return alignViewportToStart(frame, Math.max(widthScale, getFitScale(frame)));
}

/**
 * Fits the whole pendant, as far as its beads stay large enough to tap, and centers it on its loop.
 * One with a strand below its body is always fitted, because that strand would be out of view.
 */
export function getInitialPendantViewport(geometry: GridGeometry, frame: ViewportFrame): Viewport {
  const { content } = frame;
  if (content.y + content.height > getRowTop(geometry, geometry.height + 1)) return fitViewport(frame);
  const scale = Math.max(getFitScale(frame), MIN_INITIAL_CELL_SIZE / getCellSize(geometry));
  const centerX = content.x + content.width / 2;
  return { ...alignViewportToStart(frame, scale), x: getClearCenter(frame).screenX - centerX * scale };
}
