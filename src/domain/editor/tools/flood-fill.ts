import { type GridLayout, isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex, hasDiagonalNeighbor } from '../../grid/lattice';
import type { Cell } from '../../pattern/types';

/** Columns of `row` that touch filled cells of the row `row - rowStep`. */
interface ScanRange {
  row: number;
  rowStep: number;
  startColumn: number;
  endColumn: number;
}

/** Returns the columns of the next row that touch the span from `left` to `right`. They may exceed the grid by one. */
function getAdjacentRange(layout: GridLayout, row: number, left: number, right: number, rowStep: number): ScanRange {
  return {
    row: row + rowStep,
    rowStep,
    startColumn: hasDiagonalNeighbor(layout, row, left, rowStep, -1) ? left - 1 : left,
    endColumn: hasDiagonalNeighbor(layout, row, right, rowStep, 1) ? right + 1 : right,
  };
}

/** Recolors, in place, the cells that share the color of `start` and are connected to it. A scanline fill. */
export function fillRegion(layout: GridLayout, cells: Uint16Array, start: Cell, colorIndex: number): void {
  if (!isInsideOutline(layout, start)) return;
  const { width, height, outline } = layout;
  const targetIndex = cells[getCellIndex(layout, start)];
  if (targetIndex === colorIndex) return;
  const ranges = [{ row: start.row, rowStep: 1, startColumn: start.column, endColumn: start.column }];

  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const { row, rowStep, startColumn, endColumn } = range;
    if (row < 0 || row >= height) continue;
    const rowStart = row * width;
    const rowEnd = rowStart + width;
    let forward: ScanRange | undefined;
    for (let column = startColumn < 0 ? 0 : startColumn; column <= endColumn && column < width; column += 1) {
      if (outline[rowStart + column] === 0 || cells[rowStart + column] !== targetIndex) continue;
      let index = rowStart + column - 1;
      for (; index >= rowStart && outline[index] === 1 && cells[index] === targetIndex; index -= 1)
        cells[index] = colorIndex;
      const left = index + 1 - rowStart;
      for (
        index = rowStart + column;
        index < rowEnd && outline[index] === 1 && cells[index] === targetIndex;
        index += 1
      )
        cells[index] = colorIndex;
      column = index - 1 - rowStart;

      const adjacent = getAdjacentRange(layout, row, left, column, rowStep);
      // Each node of a netting row is a span, and their ranges join into one.
      if (forward !== undefined && adjacent.startColumn <= forward.endColumn + 1) {
        forward.endColumn = adjacent.endColumn;
      } else {
        forward = adjacent;
        ranges.push(forward);
      }
      // The previous row is done between the ends of `range`, so only what lies at or past them needs a scan.
      if (left > startColumn + 1 && column < endColumn - 1) continue;
      const backward = getAdjacentRange(layout, row, left, column, -rowStep);
      if (backward.startColumn <= startColumn) ranges.push({ ...backward, endColumn: startColumn });
      if (backward.endColumn >= endColumn) ranges.push({ ...backward, startColumn: endColumn });
    }
  }
}
