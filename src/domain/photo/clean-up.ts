/** Removes what makes a converted photo tedious to weave: isolated beads and barely used colors. */
import { createColorMatcher } from './match-colors';
import type { Task } from './task';
import { MAX_COLOR_COUNT } from '../color/types';
import { buildLattice, hasDiagonalNeighbor, type Lattice } from '../grid/lattice';
import { clampNumber } from '../math';
import { countAllBeads, countBeads } from '../pattern/count-beads';
import { EMPTY_CELL, type Pattern } from '../pattern/types';

/** A color is barely used below this share of the beads, bounded by the two counts. */
const MIN_COLOR_SHARE = 0.004;
const MIN_COLOR_BEAD_COUNT = 3;
const SUFFICIENT_COLOR_BEAD_COUNT = 40;

/** Returns the bead's own color if a neighbor shares it, else the most common color around it. */
function resolveBeadColor(lattice: Lattice, cells: Uint16Array, row: number, column: number): number {
  const { width, height } = lattice;
  const colorIndex = cells[row * width + column];
  const neighborColors: number[] = [];
  for (let rowStep = row > 0 ? -1 : 0; rowStep <= 1 && row + rowStep < height; rowStep += 1) {
    for (let columnStep = column > 0 ? -1 : 0; columnStep <= 1 && column + columnStep < width; columnStep += 1) {
      if (rowStep === 0 && columnStep === 0) continue;
      // Every corner counts on a straight grid, so that a thin diagonal line survives.
      const isOffsetCorner = rowStep !== 0 && columnStep !== 0 && lattice.offsetLines !== 'none';
      if (isOffsetCorner && !hasDiagonalNeighbor(lattice, row, column, rowStep, columnStep)) continue;
      const neighborColor = cells[(row + rowStep) * width + column + columnStep];
      if (neighborColor === colorIndex) return colorIndex;
      if (neighborColor !== EMPTY_CELL) neighborColors.push(neighborColor);
    }
  }
  return findMostCommonColor(neighborColors);
}

/** Returns `EMPTY_CELL` for an empty list. */
function findMostCommonColor(colorIndexes: number[]): number {
  let mostCommonColor = EMPTY_CELL;
  let maxCount = 0;
  for (let start = 0; start < colorIndexes.length - maxCount; start += 1) {
    let count = 0;
    for (let index = start; index !== -1; index = colorIndexes.indexOf(colorIndexes[start], index + 1)) count += 1;
    if (count > maxCount) {
      maxCount = count;
      mostCommonColor = colorIndexes[start];
    }
  }
  return mostCommonColor;
}

function recolorIsolatedBeads(lattice: Lattice, cells: Uint16Array, row: number): void {
  const { width } = lattice;
  for (let column = 0; column < width; column += 1) {
    const index = row * width + column;
    const continuesRun = column > 0 && cells[index - 1] === cells[index];
    if (!continuesRun && cells[index] !== EMPTY_CELL) cells[index] = resolveBeadColor(lattice, cells, row, column);
  }
}

function replaceRareColors(pattern: Pattern): Pattern {
  const counts = countBeads(pattern);
  const beadCount = countAllBeads(pattern);
  const minCount = clampNumber(beadCount * MIN_COLOR_SHARE, MIN_COLOR_BEAD_COUNT, SUFFICIENT_COLOR_BEAD_COUNT);
  const commonColors = pattern.colors.filter((color) => (counts.get(color.index) ?? 0) >= minCount);
  if (commonColors.length === 0 || commonColors.length === counts.size) return pattern;
  const matchColor = createColorMatcher(commonColors);
  const replacements = new Uint16Array(MAX_COLOR_COUNT + 1);
  for (const color of pattern.colors) {
    replacements[color.index] = (commonColors.includes(color) ? color : matchColor(color.hex)).index;
  }
  return { ...pattern, cells: pattern.cells.map((colorIndex) => replacements[colorIndex]) };
}

/** A bead that touches no other bead is removed. The colors that fall out of use stay in `colors`. */
export function* cleanUpPattern(pattern: Pattern): Task<Pattern> {
  const lattice = buildLattice(pattern);
  const cells = pattern.cells.slice();
  for (let row = 0; row < pattern.height; row += 1) {
    recolorIsolatedBeads(lattice, cells, row);
    yield;
  }
  return replaceRareColors({ ...pattern, cells });
}
