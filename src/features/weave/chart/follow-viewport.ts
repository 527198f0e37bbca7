import type { GridGeometry } from '@/domain/grid/grid-layout';
import type { GridPoint } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';
import { alignViewport, getClearCenter, type Viewport, type ViewportFrame } from '@/rendering/viewport/viewport';

/** The shorter side of a cell, in points. */
const MIN_LEGIBLE_CELL_SIZE = 13;
const SCROLLING_CELL_SIZE = 20;
const MAX_INITIAL_CELL_SIZE = 34;
const MIN_VISIBLE_ROW_COUNT = 7;

/** Shows whole rows if their symbols stay legible. A wider chart gets larger beads and scrolls with the run. */
export function getInitialScale(
  { columnPitch, rowPitch }: GridGeometry,
  { clearArea, content }: ViewportFrame,
): number {
  const cellSize = Math.min(columnPitch, rowPitch);
  const widthScale = clearArea.width / content.width;
  if (widthScale * cellSize < MIN_LEGIBLE_CELL_SIZE) return SCROLLING_CELL_SIZE / cellSize;
  const fitScale = Math.min(widthScale, clearArea.height / (MIN_VISIBLE_ROW_COUNT * rowPitch));
  return clampNumber(fitScale, MIN_LEGIBLE_CELL_SIZE / cellSize, MAX_INITIAL_CELL_SIZE / cellSize);
}

/** Returns the coordinate nearest `target` that can be centered without showing space beyond the content. */
function clampCenter(target: number, contentStart: number, contentLength: number, visibleLength: number): number {
  'worklet';
  const margin = Math.min(visibleLength, contentLength) / 2;
  return clampNumber(target, contentStart + margin, contentStart + contentLength - margin);
}

/** Centers `point` as far as the chart still fills the view. On an axis where it fits, centers the chart. */
export function getFollowViewport(frame: ViewportFrame, point: GridPoint, scale: number): Viewport {
  'worklet';
  const { content, clearArea } = frame;
  const center = {
    x: clampCenter(point.x, content.x, content.width, clearArea.width / scale),
    y: clampCenter(point.y, content.y, content.height, clearArea.height / scale),
  };
  return alignViewport(frame, center, getClearCenter(frame), scale);
}
