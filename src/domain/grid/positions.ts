/** Conversions between cells and millimeters. The origin is the top left corner of the grid. */
import { buildGridLayout, type GridGeometry, type GridLayout, type LayoutSource } from './grid-layout';
import { getColumnShift, getRowShift } from './lattice';
import { findRowEnds } from './outline-ends';
import type { Cell } from '../pattern/types';

/** A position on the grid, in millimeters. */
export interface GridPoint {
  x: number;
  y: number;
}

/** A rectangle on the grid, in millimeters. */
export interface GridRect extends GridPoint {
  width: number;
  height: number;
}

/** Returns the top edge of `row` in the columns that are not offset. `row` may be fractional. */
export function getRowTop(geometry: GridGeometry, row: number): number {
  'worklet';
  const wovenRowCount = Math.min(row, geometry.fringeStartRow);
  return wovenRowCount * geometry.rowPitch + (row - wovenRowCount) * geometry.fringePitch;
}

/** The inverse of `getRowTop`: returns a fractional row. */
export function getRowAt(geometry: GridGeometry, y: number): number {
  'worklet';
  const wovenHeight = Math.min(y, geometry.fringeStartRow * geometry.rowPitch);
  return wovenHeight / geometry.rowPitch + (y - wovenHeight) / geometry.fringePitch;
}

export function getCellCenter(geometry: GridGeometry, row: number, column: number): GridPoint {
  'worklet';
  return {
    x: (column + 0.5 + getRowShift(geometry, row) / 2) * geometry.columnPitch,
    y: getRowTop(geometry, row + 0.5) + (getColumnShift(geometry, column) / 2) * geometry.rowPitch,
  };
}

function findCellInRow(geometry: GridGeometry, row: number, point: GridPoint): Cell {
  return { row, column: Math.floor(point.x / geometry.columnPitch - getRowShift(geometry, row) / 2) };
}

function findCellInColumn(geometry: GridGeometry, column: number, point: GridPoint): Cell {
  const y = point.y - (getColumnShift(geometry, column) / 2) * geometry.rowPitch;
  return { row: Math.floor(getRowAt(geometry, y)), column };
}

/** Returns the cell whose area contains `point`. The result may lie outside the grid or the outline. */
export function findCellAt(geometry: GridGeometry, point: GridPoint): Cell {
  return geometry.offsetLines === 'columns'
    ? findCellInColumn(geometry, Math.floor(point.x / geometry.columnPitch), point)
    : findCellInRow(geometry, Math.floor(getRowAt(geometry, point.y)), point);
}

/** Returns the size of the full grid in millimeters, whatever its outline. */
export function getGridBounds(geometry: GridGeometry): { width: number; height: number } {
  const { width, height, columnPitch, rowPitch, offsetLines } = geometry;
  return {
    width: (width + (offsetLines === 'rows' ? 0.5 : 0)) * columnPitch,
    height: getRowTop(geometry, height) + (offsetLines === 'columns' ? rowPitch / 2 : 0),
  };
}

/** Returns the bounds of the cells inside the outline, or of one cell if the outline is empty. */
export function getOutlineBounds(layout: GridLayout): GridRect {
  const { height, columnPitch, rowPitch } = layout;
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let row = 0; row < height; row += 1) {
    const { firstColumn, lastColumn } = findRowEnds(layout, row);
    if (firstColumn === -1) continue;
    const shiftX = getRowShift(layout, row) / 2;
    const shiftY = getColumnShift(layout, firstColumn === lastColumn ? firstColumn : 1) / 2;
    left = Math.min(left, (firstColumn + shiftX) * columnPitch);
    right = Math.max(right, (lastColumn + 1 + shiftX) * columnPitch);
    top = Math.min(top, getRowTop(layout, row));
    bottom = getRowTop(layout, row + 1) + shiftY * rowPitch;
  }
  if (left === Infinity) return { x: 0, y: 0, width: columnPitch, height: rowPitch };
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the approximate size of the woven piece, in millimeters. */
export function getFinishedSize(pattern: LayoutSource): { width: number; height: number } {
  const { width, height } = getOutlineBounds(buildGridLayout(pattern));
  return { width, height };
}
