import { clampNumber } from '../math';
import type { GridGeometry } from './grid-layout';
import { findCellAt, type GridPoint } from './positions';
import type { Cell } from '../pattern/types';

/** A block of cells. Every bound is inclusive. */
export interface CellRange {
  startRow: number;
  endRow: number;
  startColumn: number;
  endColumn: number;
}

export function createCellRange(corner: Cell, oppositeCorner: Cell): CellRange {
  return {
    startRow: Math.min(corner.row, oppositeCorner.row),
    endRow: Math.max(corner.row, oppositeCorner.row),
    startColumn: Math.min(corner.column, oppositeCorner.column),
    endColumn: Math.max(corner.column, oppositeCorner.column),
  };
}

export function measureCellRange(range: CellRange): { columnCount: number; rowCount: number } {
  return { columnCount: range.endColumn - range.startColumn + 1, rowCount: range.endRow - range.startRow + 1 };
}

/** Like `findCellAt`, but a point outside the grid gives a cell on its edge. */
export function findClampedCell(geometry: GridGeometry, point: GridPoint): Cell {
  const { row, column } = findCellAt(geometry, point);
  return { row: clampNumber(row, 0, geometry.height - 1), column: clampNumber(column, 0, geometry.width - 1) };
}
