/**
 * Selections use half-bead coordinates, in which offset lines need no special case:
 * a cell is at x = 2 × column + row shift, y = 2 × row + column shift.
 */
import type { CellRange } from '../../grid/cell-range';
import type { GridGeometry, GridLayout } from '../../grid/grid-layout';
import { getColumnShift, getRowShift, type Lattice } from '../../grid/lattice';
import { getRowTop, type GridRect } from '../../grid/positions';
import { clampNumber } from '../../math';

/** The cells whose half-bead coordinates lie within these inclusive bounds. */
export interface Selection {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function selectCellRange(lattice: Lattice, { startRow, endRow, startColumn, endColumn }: CellRange): Selection {
  const rowShifts = [startRow, Math.min(startRow + 1, endRow)].map((row) => getRowShift(lattice, row));
  const columnShifts = [startColumn, Math.min(startColumn + 1, endColumn)].map((column) =>
    getColumnShift(lattice, column),
  );
  return {
    left: 2 * startColumn + Math.min(...rowShifts),
    right: 2 * endColumn + Math.max(...rowShifts),
    top: 2 * startRow + Math.min(...columnShifts),
    bottom: 2 * endRow + Math.max(...columnShifts),
  };
}

/** Returns the rows and columns of the grid that `selection` spans. */
export function getSelectionRange({ width, height }: Lattice, selection: Selection): CellRange {
  return {
    startRow: clampNumber(Math.floor(selection.top / 2), 0, height - 1),
    endRow: clampNumber(Math.floor(selection.bottom / 2), 0, height - 1),
    startColumn: clampNumber(Math.floor(selection.left / 2), 0, width - 1),
    endColumn: clampNumber(Math.floor(selection.right / 2), 0, width - 1),
  };
}

export function getSelectionRect(geometry: GridGeometry, { left, top, right, bottom }: Selection): GridRect {
  'worklet';
  const y = getRowTop(geometry, top / 2);
  return {
    x: (left / 2) * geometry.columnPitch,
    y,
    width: ((right - left) / 2 + 1) * geometry.columnPitch,
    height: getRowTop(geometry, bottom / 2 + 1) - y,
  };
}

/** Calls `visitCell` in row-major order with the index and half-bead position of each selected cell in the outline. */
export function visitSelectedCells(
  layout: GridLayout,
  selection: Selection,
  visitCell: (index: number, x: number, y: number) => void,
): void {
  const { left, top, right, bottom } = selection;
  const { startRow, endRow } = getSelectionRange(layout, selection);
  const { outline, width } = layout;
  const oddColumnShift = getColumnShift(layout, 1);
  for (let row = startRow; row <= endRow; row += 1) {
    const rowShift = getRowShift(layout, row);
    const endColumn = Math.min((right - rowShift) >> 1, width - 1);
    for (let column = Math.max((left - rowShift + 1) >> 1, 0); column <= endColumn; column += 1) {
      const index = row * width + column;
      const y = 2 * row + (column & oddColumnShift);
      if (outline[index] === 1 && y >= top && y <= bottom) visitCell(index, 2 * column + rowShift, y);
    }
  }
}
