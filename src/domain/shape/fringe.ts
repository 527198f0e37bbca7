/** Describes a fringe by a few settings, and builds its rows and its section from them. */
import { fitSection } from './mask';
import { normalizeShape } from './normalize-shape';
import { createSection, excludeRows } from './sections';
import { buildGridLayout } from '../grid/grid-layout';
import { buildOutline } from '../grid/outline';
import { findLastRows } from '../grid/outline-ends';
import { MAX_GRID_SIZE, type Pattern, type Section } from '../pattern/types';

export type FringeEnds = 'straight' | 'v' | 'invertedV';

export interface Fringe {
  /** Beads on the longest strand. */
  length: number;
  ends: FringeEnds;
  /** Beads by which the shortest strand is shorter. `straight` ends ignore it. */
  depth: number;
  /** True if a strand hangs from every other bead only. */
  isSpaced: boolean;
}

interface Strand {
  column: number;
  length: number;
}

const DEFAULT_LENGTH = 12;

function countWovenRows({ fringeStartRow, height }: Pattern): number {
  return Math.max(fringeStartRow ?? height, 1);
}

export function getMaxFringeLength(pattern: Pattern): number {
  return MAX_GRID_SIZE - countWovenRows(pattern);
}

/** Lists the columns of the last woven row that have a cell for a strand to hang from. */
function listAttachmentColumns(pattern: Pattern): number[] {
  const lastRow = buildOutline(pattern).subarray((countWovenRows(pattern) - 1) * pattern.width);
  return Array.from({ length: pattern.width }, (_, column) => column).filter((column) => lastRow[column] === 1);
}

export function listStrands(pattern: Pattern): Strand[] {
  return Array.from(findLastRows(buildGridLayout(pattern)), (lastRow, column) => ({
    column,
    length: lastRow + 1 - countWovenRows(pattern),
  })).filter((strand) => strand.length > 0);
}

function createStraightFringe(length: number, isSpaced: boolean): Fringe {
  return { length, ends: 'straight', depth: Math.ceil(length / 2), isSpaced };
}

/** The settings that a new fringe starts with. Its length is 0 if the grid has no room. */
export function suggestFringe(pattern: Pattern): Fringe {
  return createStraightFringe(Math.min(DEFAULT_LENGTH, getMaxFringeLength(pattern)), false);
}

/** Returns the settings that describe the fringe best, or null if the pattern has none. */
export function readFringe(pattern: Pattern): Fringe | null {
  const length = pattern.height - countWovenRows(pattern);
  if (length === 0) return null;
  const lengths = listStrands(pattern).map((strand) => strand.length);
  const isSpaced = lengths.length < listAttachmentColumns(pattern).length;
  const depth = Math.max(...lengths) - Math.min(...lengths);
  if (depth <= 0) return createStraightFringe(length, isSpaced);
  const centerLength = lengths[Math.floor(lengths.length / 2)];
  const sideLength = (lengths[0] + lengths[lengths.length - 1]) / 2;
  return { length, ends: centerLength >= sideLength ? 'v' : 'invertedV', depth, isSpaced };
}

/** Counts from the nearer side, so that spaced strands are symmetric on an even width too. */
function listStrandColumns(pattern: Pattern, isSpaced: boolean): number[] {
  const columns = listAttachmentColumns(pattern);
  return columns.filter((_, index) => !isSpaced || Math.min(index, columns.length - 1 - index) % 2 === 0);
}

function shapeStrands(columns: number[], { length, ends, depth }: Fringe): Strand[] {
  const center = (columns[0] + columns[columns.length - 1]) / 2;
  const distances = columns.map((column) => Math.abs(column - center));
  const minDistance = Math.min(...distances);
  const distanceRange = Math.max(...distances) - minDistance;
  return columns.map((column, index) => {
    if (ends === 'straight' || distanceRange === 0) return { column, length };
    const sideFraction = (distances[index] - minDistance) / distanceRange;
    const depthFraction = ends === 'v' ? sideFraction : 1 - sideFraction;
    return { column, length: length - Math.round(Math.min(depth, length - 1) * depthFraction) };
  });
}

/** A change of length alone moves the ends as they are, so that ends painted by hand survive it. */
function buildStrands(pattern: Pattern, fringe: Fringe): Strand[] {
  const current = readFringe(pattern);
  if (current?.isSpaced !== fringe.isSpaced) return shapeStrands(listStrandColumns(pattern, fringe.isSpaced), fringe);
  const strands = listStrands(pattern);
  const movedStrands = strands.map((strand) => ({ ...strand, length: strand.length + fringe.length - current.length }));
  const hasSameEnds = fringe.ends === current.ends && fringe.depth === current.depth;
  if (hasSameEnds && movedStrands.every((strand) => strand.length > 0)) return movedStrands;
  return shapeStrands(
    strands.map((strand) => strand.column),
    fringe,
  );
}

/** Returns the section from the first row that lacks a strand down to the tips, if there is such a row. */
function buildFringeSections(grid: Pattern, strands: Strand[]): Section[] {
  const { width, height } = grid;
  const wovenRowCount = countWovenRows(grid);
  const mask = Array.from({ length: height }, () => new Uint8Array(width));
  for (const { column, length } of strands) {
    for (let row = wovenRowCount; row < wovenRowCount + length; row += 1) mask[row][column] = 1;
  }
  const hasEveryStrand = strands.length === listAttachmentColumns(grid).length;
  const startRow = wovenRowCount + (hasEveryStrand ? Math.min(...strands.map((strand) => strand.length)) : 0);
  return startRow < height ? [fitSection(grid, createSection({ startRow, endRow: height - 1 }, width), mask)] : [];
}

function isSameFringe(first: Fringe | null, second: Fringe | null): boolean {
  return (['length', 'ends', 'depth', 'isSpaced'] as const).every((field) => first?.[field] === second?.[field]);
}

/** Adds or changes the fringe below the woven rows. Null removes it. */
export function setFringe(pattern: Pattern, fringe: Fringe | null): Pattern {
  if (isSameFringe(readFringe(pattern), fringe)) return pattern;
  const wovenRowCount = countWovenRows(pattern);
  const height = wovenRowCount + (fringe?.length ?? 0);
  const cells = new Uint16Array(pattern.width * height);
  cells.set(pattern.cells.subarray(0, cells.length));
  const sections = excludeRows(pattern, { startRow: wovenRowCount, endRow: pattern.height });
  const grid = { ...pattern, height, cells, sections, fringeStartRow: fringe && wovenRowCount };
  const fringeSections = fringe ? buildFringeSections(grid, buildStrands(pattern, fringe)) : [];
  return normalizeShape({ ...grid, sections: [...sections, ...fringeSections] });
}
