/** Which cells exist, from the sections and the netting mesh. */
import { clampNumber } from '../math';
import { buildLattice, getRowShift, type Lattice } from './lattice';
import { EMPTY_CELL, type Pattern, type Section } from '../pattern/types';

export type OutlineSource = Pick<Pattern, 'stitch' | 'width' | 'height' | 'sections' | 'fringeStartRow'>;

/** Rounds the interpolated width to the nearest one that is symmetric about the center line on `row`. */
function getTaperWidth(lattice: Lattice, section: Section, row: number): number {
  const fraction = (row - section.startRow) / Math.max(section.endRow - section.startRow, 1);
  const exactWidth = section.width + ((section.endWidth ?? section.width) - section.width) * fraction;
  const maxWidth = Math.max(lattice.width - getRowShift(lattice, row), 1);
  const parity = maxWidth % 2;
  return clampNumber(2 * Math.round((exactWidth - parity) / 2) + parity, 2 - parity, maxWidth);
}

function applySection(outline: Uint8Array, lattice: Lattice, section: Section): void {
  const { width } = lattice;
  const endRow = Math.min(section.endRow, lattice.height - 1);
  for (let row = section.startRow; row <= endRow; row += 1) {
    const rowStart = row * width;
    if (section.shape === 'custom' && section.mask) {
      const maskStart = (row - section.startRow) * width;
      for (let column = 0; column < width; column += 1) {
        outline[rowStart + column] = section.mask[maskStart + column] ? 1 : 0;
      }
    } else {
      const rowWidth =
        section.shape === 'taper' ? getTaperWidth(lattice, section, row) : Math.min(section.width, width);
      const startColumn = Math.max(Math.floor((width - rowWidth - getRowShift(lattice, row)) / 2), 0);
      outline.fill(0, rowStart, rowStart + startColumn);
      outline.fill(0, rowStart + startColumn + rowWidth, rowStart + width);
    }
  }
}

/** Tells whether netting leaves the position open: odd columns of rows 0, 4, 8… and even columns of rows 2, 6, 10…. */
export function isMeshOpening(row: number, column: number): boolean {
  return row % 2 === 0 && column % 2 === (row % 4 === 0 ? 1 : 0);
}

/** Returns a row-major array with 1 for each cell that can hold a bead and 0 for the others. */
export function buildOutline(pattern: OutlineSource): Uint8Array {
  const lattice = buildLattice(pattern);
  const { width, height } = lattice;
  const outline = new Uint8Array(width * height).fill(1);
  for (const section of pattern.sections) applySection(outline, lattice, section);
  if (lattice.isMesh) {
    for (let row = 0; row < Math.min(height, lattice.fringeStartRow); row += 2) {
      for (let column = isMeshOpening(row, 0) ? 0 : 1; column < width; column += 2) outline[row * width + column] = 0;
    }
  }
  return outline;
}

/** Empties the cells outside the outline. Call it after any change to the stitch, sections or fringe. */
export function clipToOutline(pattern: Pattern): Pattern {
  const outline = buildOutline(pattern);
  const cells = pattern.cells.slice();
  for (let index = outline.indexOf(0); index !== -1; index = outline.indexOf(0, index + 1)) cells[index] = EMPTY_CELL;
  return { ...pattern, cells };
}
