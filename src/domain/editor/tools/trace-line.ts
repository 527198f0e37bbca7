import { createCellRange } from '../../grid/cell-range';
import type { GridGeometry } from '../../grid/grid-layout';
import { hasDiagonalNeighbor, isSameCell } from '../../grid/lattice';
import { findCellAt, getCellCenter, type GridPoint } from '../../grid/positions';
import { clampNumber } from '../../math';
import type { Cell } from '../../pattern/types';

/** Millimeters. Resolves samples that fall on a cell border to the same side. */
const BORDER_BIAS = 1e-6;

/** Returns the length of the shortest path. Crossing an offset line also advances half a bead along it. */
function countSteps(geometry: GridGeometry, start: Cell, end: Cell, deltaX: number, deltaY: number): number {
  const rowCount = Math.abs(end.row - start.row);
  const columnCount = Math.abs(end.column - start.column);
  const hasFringe = Math.max(start.row, end.row) >= geometry.fringeStartRow;
  if (geometry.offsetLines === 'none' || hasFringe) return Math.max(rowCount, columnCount);
  const [lineCount, beadCount] =
    geometry.offsetLines === 'rows'
      ? [rowCount, Math.abs(deltaX) / geometry.columnPitch]
      : [columnCount, Math.abs(deltaY) / geometry.rowPitch];
  return lineCount + Math.max(Math.round(beadCount - lineCount / 2), 0);
}

/** Steps diagonally unless the two cells beside that diagonal are neighbors, between which a fill would leak. */
function stepToward(geometry: GridGeometry, { row, column }: Cell, target: Cell): Cell {
  const rowStep = Math.sign(target.row - row);
  const columnStep = Math.sign(target.column - column);
  const canLeak =
    rowStep !== 0 && columnStep !== 0 && hasDiagonalNeighbor(geometry, row, column + columnStep, rowStep, -columnStep);
  return { row: row + rowStep, column: canLeak ? column : column + columnStep };
}

/** Lists the cells from `start` to `end`, inclusive, with no gap that a fill could cross. */
export function traceLine(geometry: GridGeometry, start: Cell, end: Cell): Cell[] {
  const startPoint = getCellCenter(geometry, start.row, start.column);
  const endPoint = getCellCenter(geometry, end.row, end.column);
  const deltaX = endPoint.x - startPoint.x;
  const deltaY = endPoint.y - startPoint.y;
  const stepCount = countSteps(geometry, start, end, deltaX, deltaY);
  const range = createCellRange(start, end);
  const cells = [start];
  let cell = start;
  for (let step = 1; step <= stepCount; step += 1) {
    const sample = findCellAt(geometry, {
      x: startPoint.x + (deltaX * step) / stepCount + BORDER_BIAS,
      y: startPoint.y + (deltaY * step) / stepCount + BORDER_BIAS,
    });
    // On an offset grid, a line along a row or column runs on the border of the next one.
    const target = {
      row: clampNumber(sample.row, range.startRow, range.endRow),
      column: clampNumber(sample.column, range.startColumn, range.endColumn),
    };
    while (!isSameCell(cell, target)) {
      cell = stepToward(geometry, cell, target);
      cells.push(cell);
    }
  }
  return cells;
}

/** Returns a function that lists the cells from its previous `point` to the next. It lists none within one cell. */
export function createStrokeTracer(geometry: GridGeometry): (point: GridPoint) => Cell[] {
  let lastCell: Cell | null = null;
  return (point) => {
    const cell = findCellAt(geometry, point);
    const cells = isSameCell(cell, lastCell) ? [] : traceLine(geometry, lastCell ?? cell, cell);
    lastCell = cell;
    return cells;
  };
}
