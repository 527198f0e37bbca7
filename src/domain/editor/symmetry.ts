import { getColumnShift, getRowShift, type Lattice } from '../grid/lattice';
import { clampNumber } from '../math';
import type { Cell, Pattern, Stitch } from '../pattern/types';

export type SymmetryMode = 'off' | 'leftRight' | 'topBottom' | 'both';

/** Each axis is the sum of the indexes of two lines that mirror each other: twice the axis position. */
export interface SymmetryAxes {
  columnSum: number;
  rowSum: number;
}

export interface Symmetry extends SymmetryAxes {
  mode: SymmetryMode;
}

type AxisRule = [period: number, remainder: number];

/** The sums at which a reflection maps the stitch onto itself. */
const AXIS_RULES: Record<Stitch, Record<keyof SymmetryAxes, AxisRule>> = {
  loom: { columnSum: [1, 0], rowSum: [1, 0] },
  square: { columnSum: [1, 0], rowSum: [1, 0] },
  herringbone: { columnSum: [2, 1], rowSum: [1, 0] },
  peyote: { columnSum: [2, 0], rowSum: [1, 0] },
  brick: { columnSum: [1, 0], rowSum: [2, 0] },
  netting: { columnSum: [2, 0], rowSum: [4, 0] },
};

type GridShape = Pick<Pattern, 'stitch' | 'width' | 'height'>;

function snapSum(sum: number, lineCount: number, [period, remainder]: AxisRule): number {
  const maxMultiple = Math.max(Math.floor((2 * (lineCount - 1) - remainder) / period), 0);
  return clampNumber(Math.ceil((sum - remainder) / period - 0.5), 0, maxMultiple) * period + remainder;
}

/** Moves each axis to the nearest true axis of the grid. */
export function snapAxes({ stitch, width, height }: GridShape, axes: SymmetryAxes): SymmetryAxes {
  return {
    columnSum: snapSum(axes.columnSum, width, AXIS_RULES[stitch].columnSum),
    rowSum: snapSum(axes.rowSum, height, AXIS_RULES[stitch].rowSum),
  };
}

export function getCenterAxes(grid: GridShape): SymmetryAxes {
  return snapAxes(grid, { columnSum: grid.width - 1, rowSum: grid.height - 1 });
}

export function isAxisActive(mode: SymmetryMode, axis: keyof SymmetryAxes): boolean {
  'worklet';
  return mode === 'both' || mode === (axis === 'columnSum' ? 'leftRight' : 'topBottom');
}

/** Returns `cell` and its reflections, which may lie outside the grid. */
export function listSymmetricCells(lattice: Lattice, symmetry: Symmetry, cell: Cell): Cell[] {
  const cells = [cell];
  if (isAxisActive(symmetry.mode, 'rowSum')) {
    cells.push({ row: symmetry.rowSum - cell.row - getColumnShift(lattice, cell.column), column: cell.column });
  }
  if (isAxisActive(symmetry.mode, 'columnSum')) {
    cells.push(
      ...cells.map(({ row, column }) => ({ row, column: symmetry.columnSum - column - getRowShift(lattice, row) })),
    );
  }
  return cells;
}
