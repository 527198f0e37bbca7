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

/** Every `columnStep`th cell of `row`, from `startColumn` to at most `endColumn`. */
interface SelectedSpan {
  row: number;
  startColumn: number;
  endColumn: number;
  columnStep: number;
}

/** Lists the selected cells of each row, including those outside the outline. */
export function listSelectedSpans(lattice: Lattice, selection: Selection): SelectedSpan[] {
  const { left, top, right, bottom } = selection;
  const { startRow, endRow } = getSelectionRange(lattice, selection);
  const spans: SelectedSpan[] = [];
  for (let row = startRow; row <= endRow; row += 1) {
    const rowShift = getRowShift(lattice, row);
    const firstColumn = Math.max(Math.ceil((left - rowShift) / 2), 0);
    const endColumn = Math.min(Math.floor((right - rowShift) / 2), lattice.width - 1);
    // In peyote, the first and the last row can hold only every other column.
    const columns = [firstColumn, firstColumn + 1].filter((column) => {
      const y = 2 * row + getColumnShift(lattice, column);
      return y >= top && y <= bottom;
    });
    if (columns.length > 0) spans.push({ row, startColumn: columns[0], endColumn, columnStep: 2 / columns.length });
  }
  return spans;
}

/** Calls `visitCell` in row-major order with the index and half-bead position of each selected cell in the outline. */
export function visitSelectedCells(
  layout: GridLayout,
  selection: Selection,
  visitCell: (index: number, x: number, y: number) => void,
): void {
  for (const { row, startColumn, endColumn, columnStep } of listSelectedSpans(layout, selection)) {
    for (let column = startColumn; column <= endColumn; column += columnStep) {
      const index = row * layout.width + column;
      if (layout.outline[index] === 0) continue;
      visitCell(index, 2 * column + getRowShift(layout, row), 2 * row + getColumnShift(layout, column));
    }
  }
}
