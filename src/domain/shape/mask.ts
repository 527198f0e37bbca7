/** Converts between sections and the cells that they keep, so that an edit can cut or move a shape exactly. */
import { buildLattice } from '../grid/lattice';
import { buildSectionOutline, getSectionSpan, type OutlineSource } from '../grid/outline';
import { visitRuns } from '../grid/runs';
import { clampNumber } from '../math';
import type { Section } from '../pattern/types';

/** One array for each grid row, with 1 for each cell that the sections keep. */
export type Mask = Uint8Array[];

/** A taper rounds each row to a symmetric width, so its exact widths may differ from the measured ones by this much. */
const TAPER_WIDTH_ERRORS = [0, -1, 1];

export function buildMask(pattern: OutlineSource): Mask {
  const { width, height } = pattern;
  const outline = buildSectionOutline(pattern);
  return Array.from({ length: height }, (_, row) => outline.subarray(row * width, (row + 1) * width));
}

/** Returns the number of columns from the first to the last cell of `maskRow`, and at least 1. */
export function measureRowWidth(maskRow: Uint8Array): number {
  return maskRow.lastIndexOf(1) - maskRow.indexOf(1) + 1;
}

/** Returns `section` with the `custom` shape, which keeps the cells of `mask`. */
export function convertToCustom(section: Section, mask: Mask): Section {
  const width = mask[0].length;
  const values = new Array<boolean>((section.endRow - section.startRow + 1) * width).fill(false);
  for (let row = section.startRow; row <= section.endRow; row += 1) {
    const maskRow = mask[row];
    const rowStart = (row - section.startRow) * width;
    visitRuns(maskRow, 1, 0, (start, end) => values.fill(true, rowStart + start, rowStart + end));
  }
  return { ...section, shape: 'custom', width, endWidth: null, mask: values };
}

function matchesMask(grid: OutlineSource, section: Section, mask: Mask): boolean {
  const lattice = buildLattice(grid);
  return mask.slice(section.startRow, section.endRow + 1).every((maskRow, rowOffset) => {
    const { startColumn, rowWidth } = getSectionSpan(lattice, section, section.startRow + rowOffset);
    return measureRowWidth(maskRow) === rowWidth && !maskRow.subarray(startColumn, startColumn + rowWidth).includes(0);
  });
}

/** Returns `section` with the values that keep exactly the cells of `mask`. It turns `custom` only if no others do. */
export function fitSection(grid: OutlineSource, section: Section, mask: Mask): Section {
  if (section.shape === 'custom') return convertToCustom(section, mask);
  const [startWidths, endWidths] = [section.startRow, section.endRow].map((row) =>
    TAPER_WIDTH_ERRORS.map((error) => clampNumber(measureRowWidth(mask[row]) + error, 1, grid.width)),
  );
  const rect: Section = { ...section, shape: 'rect', width: startWidths[0], endWidth: null, mask: null };
  const tapers = startWidths.flatMap((width) =>
    endWidths.map((endWidth): Section => ({ ...rect, shape: 'taper', width, endWidth })),
  );
  const candidates = section.shape === 'taper' ? [...tapers, rect] : [rect, ...tapers];
  return candidates.find((candidate) => matchesMask(grid, candidate, mask)) ?? convertToCustom(section, mask);
}
