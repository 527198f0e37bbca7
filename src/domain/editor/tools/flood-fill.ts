import { type GridLayout, isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex, hasDiagonalNeighbor } from '../../grid/lattice';
import type { Cell } from '../../pattern/types';

/** Columns of `row` that touch filled cells of the row `row - rowStep`. They may exceed the grid by one. */
interface ScanRange {
  row: number;
  rowStep: number;
  startColumn: number;
  endColumn: number;
}

/** Returns, for an even and for an odd column, how many columns past its own a cell touches in the next row. */
function getDiagonalReach(layout: GridLayout, row: number, rowStep: number, columnStep: number): [number, number] {
  return [
    hasDiagonalNeighbor(layout, row, 0, rowStep, columnStep) ? 1 : 0,
    hasDiagonalNeighbor(layout, row, 1, rowStep, columnStep) ? 1 : 0,
  ];
}

/** The previous row is done between the ends of `range`. Queues what the span from `left` to `right` touches past them. */
function queueBackwardRanges(
  layout: GridLayout,
  ranges: ScanRange[],
  range: ScanRange,
  left: number,
  right: number,
): void {
  const rowStep = -range.rowStep;
  const row = range.row + rowStep;
  const startColumn = hasDiagonalNeighbor(layout, range.row, left, rowStep, -1) ? left - 1 : left;
  const endColumn = hasDiagonalNeighbor(layout, range.row, right, rowStep, 1) ? right + 1 : right;
  if (startColumn <= range.startColumn) ranges.push({ row, rowStep, startColumn, endColumn: range.startColumn });
  if (endColumn >= range.endColumn) ranges.push({ row, rowStep, startColumn: range.endColumn, endColumn });
}

/** Recolors, in place, the cells that share the color of `start` and are connected to it. A scanline fill. */
export function fillRegion(layout: GridLayout, cells: Uint16Array, start: Cell, colorIndex: number): void {
  if (!isInsideOutline(layout, start)) return;
  const { width, height } = layout;
  const targetIndex = cells[getCellIndex(layout, start)];
  if (targetIndex === colorIndex) return;
  const ranges = [{ row: start.row, rowStep: 1, startColumn: start.column, endColumn: start.column }];

  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const { row, rowStep, startColumn, endColumn } = range;
    if (row < 0 || row >= height) continue;
    // A column past either end of these views reads as undefined, which ends a span.
    const rowOutline = layout.outline.subarray(row * width, (row + 1) * width);
    const rowCells = cells.subarray(row * width, (row + 1) * width);
    const leftReach = getDiagonalReach(layout, row, rowStep, -1);
    const rightReach = getDiagonalReach(layout, row, rowStep, 1);
    let forward: ScanRange | undefined;

    for (let column = startColumn; column <= endColumn; column += 1) {
      let left = column;
      for (; rowCells[column] === targetIndex && rowOutline[column] === 1; column += 1) rowCells[column] = colorIndex;
      if (column === left) continue;
      const right = column - 1;
      if (left === startColumn) {
        for (; rowCells[left - 1] === targetIndex && rowOutline[left - 1] === 1; left -= 1)
          rowCells[left - 1] = colorIndex;
      }

      // Each node of a netting row is a span, and their ranges join into one.
      const forwardStart = left - leftReach[left & 1];
      if (forward === undefined || forwardStart > forward.endColumn + 1) {
        forward = { row: row + rowStep, rowStep, startColumn: forwardStart, endColumn: right };
        ranges.push(forward);
      }
      forward.endColumn = right + rightReach[right & 1];
      if (left <= startColumn + 1 || column >= endColumn) queueBackwardRanges(layout, ranges, range, left, right);
    }
  }
}
