import type { GridLayout } from '@/domain/grid/grid-layout';
import type { GridRect } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';
import {
  alignViewport,
  getClearCenter,
  getFitScale,
  type Viewport,
  type ViewportFrame,
} from '@/rendering/viewport/viewport';

/** The width of a bead, in points, up to which a chart zooms in on the differences. */
const READABLE_BEAD_WIDTH = 10;

export function uniteRects(rects: readonly GridRect[]): GridRect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Moves `center` so that a window of `windowLength` shows as much of the content as it can. */
function clampCenter(center: number, windowLength: number, contentStart: number, contentLength: number): number {
  const halfLength = Math.min(windowLength, contentLength) / 2;
  return clampNumber(center, contentStart + halfLength, contentStart + contentLength - halfLength);
}

/** Shows all of `bounds`, and as much of the chart around it as keeps the beads readable. */
export function getDifferenceViewport(layout: GridLayout, frame: ViewportFrame, bounds: GridRect): Viewport {
  const { content, clearArea } = frame;
  const boundsScale = Math.min(
    clearArea.width / Math.min(bounds.width, content.width),
    clearArea.height / Math.min(bounds.height, content.height),
  );
  const scale = Math.max(getFitScale(frame), Math.min(boundsScale, READABLE_BEAD_WIDTH / layout.columnPitch));
  const center = {
    x: clampCenter(bounds.x + bounds.width / 2, clearArea.width / scale, content.x, content.width),
    y: clampCenter(bounds.y + bounds.height / 2, clearArea.height / scale, content.y, content.height),
  };
  return alignViewport(frame, center, getClearCenter(frame), scale);
}
