/** Which cells exist, from the sections, the netting mesh and the fringe. */
import { clampNumber } from '../math';
import { buildLattice, getRowShift, type Lattice } from './lattice';
import { visitRuns } from './runs';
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

/** Returns the cells of `row` in a `rect` or `taper` section. */
export function getSectionSpan(
  lattice: Lattice,
  section: Section,
  row: number,
): { startColumn: number; rowWidth: number } {
  const { width } = lattice;
  const rowWidth = section.shape === 'taper' ? getTaperWidth(lattice, section, row) : Math.min(section.width, width);
  return { startColumn: Math.max(Math.floor((width - rowWidth - getRowShift(lattice, row)) / 2), 0), rowWidth };
}

function applySection(outline: Uint8Array, lattice: Lattice, section: Section): void {
  const { width } = lattice;
  if (section.shape === 'custom' && section.mask) {
    const offset = section.startRow * width;
    visitRuns(section.mask, false, true, (start, end) => outline.fill(0, offset + start, offset + end));
    return;
  }
  const endRow = Math.min(section.endRow, lattice.height - 1);
  for (let row = section.startRow; row <= endRow; row += 1) {
    const rowStart = row * width;
    const { startColumn, rowWidth } = getSectionSpan(lattice, section, row);
    outline.fill(0, rowStart, rowStart + startColumn);
    outline.fill(0, rowStart + startColumn + rowWidth, rowStart + width);
  }
}

/** Tells whether netting leaves the position open: odd columns of rows 0, 4, 8… and even columns of rows 2, 6, 10…. */
export function isMeshOpening(row: number, column: number): boolean {
  return row % 2 === 0 && column % 2 === (row % 4 === 0 ? 1 : 0);
}

/** Like `buildOutline`, from the sections alone. */
export function buildSectionOutline(pattern: OutlineSource): Uint8Array {
  const lattice = buildLattice(pattern);
  const outline = new Uint8Array(pattern.width * pattern.height).fill(1);
  for (const section of pattern.sections) applySection(outline, lattice, section);
  return outline;
}

/** A fringe cell hangs from the cell above it, so a strand ends at its first gap. */
function removeDetachedFringe(outline: Uint8Array, { width, fringeStartRow }: Lattice): void {
  const cellCount = outline.length;
  for (let index = Math.max(fringeStartRow, 1) * width; index < cellCount; index += 1) {
    outline[index] &= outline[index - width];
  }
}

/** Returns a row-major array with 1 for each cell that can hold a bead and 0 for the others. */
export function buildOutline(pattern: OutlineSource): Uint8Array {
  const lattice = buildLattice(pattern);
  const { width, height } = lattice;
  const outline = buildSectionOutline(pattern);
  if (lattice.isMesh) {
    for (let row = 0; row < Math.min(height, lattice.fringeStartRow); row += 2) {
      for (let column = isMeshOpening(row, 0) ? 0 : 1; column < width; column += 2) outline[row * width + column] = 0;
    }
  }
  removeDetachedFringe(outline, lattice);
  return outline;
}

/** Empties the cells outside the outline. Call it after any change to the stitch, sections or fringe. */
export function clipToOutline(pattern: Pattern): Pattern {
  const outline = buildOutline(pattern);
  const cells = pattern.cells.slice();
  for (let index = outline.indexOf(0); index !== -1; index = outline.indexOf(0, index + 1)) cells[index] = EMPTY_CELL;
  return { ...pattern, cells };
}
