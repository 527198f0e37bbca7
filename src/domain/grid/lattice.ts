/** Which cells are offset and which are adjacent, independent of the bead size. */
import type { Cell, Pattern, Stitch } from '../pattern/types';

export interface Lattice {
  width: number;
  height: number;
  /** `rows`: odd rows sit half a bead to the right. `columns`: odd columns sit half a bead lower. */
  offsetLines: 'none' | 'rows' | 'columns';
  /** True for netting, which leaves some positions open. */
  isMesh: boolean;
  /** Index of the first fringe row, or Infinity if the pattern has no fringe. */
  fringeStartRow: number;
}

const OFFSET_LINES: Record<Stitch, Lattice['offsetLines']> = {
  loom: 'none',
  square: 'none',
  herringbone: 'none',
  peyote: 'columns',
  brick: 'rows',
  netting: 'rows',
};

export function buildLattice(pattern: Pick<Pattern, 'stitch' | 'width' | 'height' | 'fringeStartRow'>): Lattice {
  return {
    width: pattern.width,
    height: pattern.height,
    offsetLines: OFFSET_LINES[pattern.stitch],
    isMesh: pattern.stitch === 'netting',
    fringeStartRow: pattern.fringeStartRow ?? Infinity,
  };
}

/** Returns 1 if `row` sits half a bead to the right, else 0. Fringe rows follow the last woven row. */
export function getRowShift(lattice: Lattice, row: number): number {
  'worklet';
  if (lattice.offsetLines !== 'rows') return 0;
  return Math.min(row, Math.max(lattice.fringeStartRow - 1, 0)) & 1;
}

/** Returns 1 if `column` sits half a bead lower, else 0. */
export function getColumnShift(lattice: Lattice, column: number): number {
  'worklet';
  return lattice.offsetLines === 'columns' ? column & 1 : 0;
}

export function isInsideGrid(lattice: Lattice, { row, column }: Cell): boolean {
  return row >= 0 && row < lattice.height && column >= 0 && column < lattice.width;
}

export function isSameCell(first: Cell, second: Cell | null): boolean {
  return first.row === second?.row && first.column === second.column;
}

export function getCellIndex(lattice: Pick<Lattice, 'width'>, { row, column }: Cell): number {
  return row * lattice.width + column;
}

export function getCellAtIndex(lattice: Pick<Lattice, 'width'>, index: number): Cell {
  return { row: Math.floor(index / lattice.width), column: index % lattice.width };
}

/** Tells whether the cell at (`row`, `column`) touches the one that is `rowStep` and `columnStep` (each ±1) away. */
export function hasDiagonalNeighbor(
  lattice: Lattice,
  row: number,
  column: number,
  rowStep: number,
  columnStep: number,
): boolean {
  if (lattice.offsetLines === 'none' || (rowStep > 0 ? row + 1 : row) >= lattice.fringeStartRow) return false;
  if (lattice.offsetLines === 'rows') return columnStep === (row & 1 ? 1 : -1);
  return rowStep === (column & 1 ? 1 : -1);
}

/** Lists the 4 or 6 adjacent positions, including those outside the grid or the outline. */
export function listNeighbors(lattice: Lattice, { row, column }: Cell): Cell[] {
  const neighbors: Cell[] = [];
  for (const step of [-1, 1]) {
    neighbors.push({ row: row + step, column }, { row, column: column + step });
    for (const columnStep of [-1, 1]) {
      if (hasDiagonalNeighbor(lattice, row, column, step, columnStep)) {
        neighbors.push({ row: row + step, column: column + columnStep });
      }
    }
  }
  return neighbors;
}
