/** Projects a `PatternComparison` onto the grid of one of its patterns. */
import type { GridLayout } from '@/domain/grid/grid-layout';
import { getCellCenter, type GridPoint, type GridRect } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';
import type { PatternComparison } from '@/domain/pattern/compare-patterns';
import {
  alignViewport,
  getClearCenter,
  getFitScale,
  type Viewport,
  type ViewportFrame,
} from '@/rendering/viewport/viewport';

const OPAQUE = 255;
const FADED = 90;
/** Beyond this many beads, the opacity alone marks them. */
const MAX_RING_COUNT = 3000;
/** Beads of context around the differences. */
const CONTEXT_BEAD_COUNT = 3;
/** The width of a bead, in points, up to which a chart zooms in on the differences. */
const READABLE_BEAD_WIDTH = 10;

export interface DifferenceMarks {
  cellOpacities: Uint8Array;
  ringCenters: GridPoint[];
  /** The area that holds the differences. Null if none lies on this grid. */
  bounds: GridRect | null;
}

export function buildDifferenceMarks(layout: GridLayout, comparison: PatternComparison): DifferenceMarks {
  const { width, height } = layout;
  const cellOpacities = new Uint8Array(width * height).fill(FADED);
  const ringCenters: GridPoint[] = [];
  const hasRings = comparison.differenceCount <= MAX_RING_COUNT;
  let [startRow, endRow, startColumn, endColumn] = [height, -1, width, -1];
  for (let row = 0; row < height; row += 1) {
    const rowMask = comparison.differenceMask.subarray(row * comparison.width, row * comparison.width + width);
    const [firstColumn, lastColumn] = [rowMask.indexOf(1), rowMask.lastIndexOf(1)];
    if (firstColumn === -1) continue;
    [startRow, endRow] = [Math.min(startRow, row), row];
    [startColumn, endColumn] = [Math.min(startColumn, firstColumn), Math.max(endColumn, lastColumn)];
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      if (rowMask[column] === 0) continue;
      cellOpacities[row * width + column] = OPAQUE;
      if (hasRings) ringCenters.push(getCellCenter(layout, row, column));
    }
  }
  if (endRow === -1) return { cellOpacities, ringCenters, bounds: null };

  const start = getCellCenter(layout, startRow, startColumn);
  const end = getCellCenter(layout, endRow, endColumn);
  const margin = CONTEXT_BEAD_COUNT * layout.columnPitch;
  const size = { width: end.x - start.x + 2 * margin, height: end.y - start.y + 2 * margin };
  return { cellOpacities, ringCenters, bounds: { x: start.x - margin, y: start.y - margin, ...size } };
}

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
