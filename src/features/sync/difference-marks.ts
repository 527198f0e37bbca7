/** Projects a `PatternComparison` onto the grid of one of its patterns. */
import type { GridLayout } from '@/domain/grid/grid-layout';
import { getCellCenter, type GridPoint, type GridRect } from '@/domain/grid/positions';
import type { PatternComparison } from '@/domain/pattern/compare-patterns';

const DIFFERING_CELL_OPACITY = 255;
const EQUAL_CELL_OPACITY = 90;
/** Beyond this many beads, the opacity alone marks them. */
const MAX_RING_COUNT = 3000;
/** Beads of context around the differences. */
const CONTEXT_BEAD_COUNT = 3;

export interface DifferenceMarks {
  cellOpacities: Uint8Array;
  ringCenters: GridPoint[];
  /** The area that holds the differences. Null if none lies on this grid. */
  bounds: GridRect | null;
}

export function buildDifferenceMarks(layout: GridLayout, comparison: PatternComparison): DifferenceMarks {
  const { width, height } = layout;
  const cellOpacities = new Uint8Array(width * height).fill(EQUAL_CELL_OPACITY);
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
      cellOpacities[row * width + column] = DIFFERING_CELL_OPACITY;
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
