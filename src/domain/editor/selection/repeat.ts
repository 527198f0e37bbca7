import { extractFragment, type Fragment, stampFragment } from './fragment';
import type { Direction } from './mirror';
import { listCopies, OFFSET_FIELDS, type RepeatCopy, type RepeatSpacing } from './repeat-spacing';
import { getSelectionRange, type Selection, visitSelectedCells } from './selection';
import { measureCellRange } from '../../grid/cell-range';
import type { GridLayout } from '../../grid/grid-layout';
import { getColumnShift, getRowShift } from '../../grid/lattice';
import { EMPTY_CELL, type Pattern } from '../../pattern/types';

/** In half beads. Mirrored copies always share the offset beads that lie on their common axis. */
const AXIS_OVERLAP = 1;
/** In half beads: one whole line more. */
const LINE_OVERLAP = AXIS_OVERLAP + 2;

export interface RepeatOptions {
  direction: Direction;
  /** Copies after the original, or `toEdges` to continue on both sides of it. */
  copyCount: number | 'toEdges';
  /** Beads between two copies. */
  gap: number;
  isAlternating: boolean;
  /** Where the grid allows only one of the two, true keeps `gap` exact, and false keeps the copies in line. */
  isStaggered: boolean;
}

/** How the grid made the copies differ from the options: they share a line, lie farther apart, or are out of line. */
export type RepeatAdjustment = 'overlapped' | 'spaced' | 'staggered';

export interface RepeatPlan {
  pattern: Pattern;
  adjustment: RepeatAdjustment | null;
  /** True if `RepeatOptions.isStaggered` changes the result. */
  canStagger: boolean;
}

/** Tells whether the first copy on either side would recolor a bead of the original. */
function recolorsOriginal(layout: GridLayout, cells: Uint16Array, fragment: Fragment, spacing: RepeatSpacing): boolean {
  const copies = [1, -1].flatMap((sign) => listCopies(layout, fragment, spacing, sign, 1));
  if (copies.every((copy) => copy.stepAdjustment >= 0)) return false;
  const stampedCells = cells.slice();
  for (const { placement } of copies) stampFragment(layout, stampedCells, fragment, placement);
  let isRecolored = false;
  visitSelectedCells(layout, fragment.bounds, (index) => {
    isRecolored ||= cells[index] !== EMPTY_CELL && stampedCells[index] !== cells[index];
  });
  return isRecolored;
}

/** Staggers toward the side on which the fragment's first line keeps its row or column indexes. */
function getStaggerOffset(layout: GridLayout, { bounds, isMesh }: Fragment): number {
  const { startRow, startColumn } = getSelectionRange(layout, bounds);
  const isShifted = getRowShift(layout, startRow) + getColumnShift(layout, startColumn) > 0;
  return (isShifted ? -1 : 1) * (isMesh ? 2 : 1);
}

function planCopies(layout: GridLayout, cells: Uint16Array, fragment: Fragment, options: RepeatOptions): RepeatCopy[] {
  const { direction, copyCount, gap, isAlternating, isStaggered } = options;
  const { left, top, right, bottom } = fragment.bounds;
  const lineCount = Math.floor((direction === 'horizontal' ? right - left : bottom - top) / 2) + 1;
  const staggerOffset = isStaggered ? getStaggerOffset(layout, fragment) : 0;
  const spacing = { direction, isAlternating, step: 2 * (lineCount + gap), maxOverlap: LINE_OVERLAP, staggerOffset };
  if (gap > 0 || recolorsOriginal(layout, cells, fragment, spacing)) spacing.maxOverlap = AXIS_OVERLAP;
  return copyCount === 'toEdges'
    ? [1, -1].flatMap((sign) => listCopies(layout, fragment, spacing, sign, Infinity))
    : listCopies(layout, fragment, spacing, 1, copyCount);
}

/** One peyote column, one brick row or rows of fringe. Staggered copies of these only follow the grid's own offset. */
function isStraight(layout: GridLayout, selection: Selection): boolean {
  const { startRow, endRow, startColumn, endColumn } = getSelectionRange(layout, selection);
  if (layout.offsetLines === 'columns') return startColumn === endColumn;
  return startRow >= layout.fringeStartRow || (startRow === endRow && !layout.isMesh);
}

/** Returns the cells that a staggered copy uncovers, or null unless the selection runs from edge to edge. */
function findUncoveredEdge(layout: GridLayout, fragment: Fragment, direction: Direction): Selection | null {
  const { bounds } = fragment;
  const { columnCount, rowCount } = measureCellRange(getSelectionRange(layout, bounds));
  if (direction === 'horizontal' ? rowCount < layout.height : columnCount < layout.width) return null;
  const [start, end] = direction === 'horizontal' ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const staggerOffset = getStaggerOffset(layout, fragment);
  const span = 2 * Math.abs(staggerOffset) - 1;
  return staggerOffset > 0 ? { ...bounds, [end]: bounds[start] + span } : { ...bounds, [start]: bounds[end] - span };
}

/** Extends the staggered copies of a band with its edge beads, so that they leave no holes along the grid's edge. */
function stampEdgeBeads(
  layout: GridLayout,
  cells: Uint16Array,
  fragment: Fragment,
  direction: Direction,
  staggeredCopies: RepeatCopy[],
): void {
  const edgeBounds = findUncoveredEdge(layout, fragment, direction);
  if (!edgeBounds) return;
  const { fragment: edge } = extractFragment(layout, cells, edgeBounds);
  const oppositeOffset = { [OFFSET_FIELDS[direction].across]: -getStaggerOffset(layout, fragment) };
  for (const { placement } of staggeredCopies) stampFragment(layout, cells, edge, { ...placement, ...oppositeOffset });
}

function getAdjustment(copies: RepeatCopy[]): RepeatAdjustment | null {
  if (copies.some((copy) => copy.stepAdjustment > AXIS_OVERLAP)) return 'spaced';
  return copies.some((copy) => copy.stepAdjustment < -AXIS_OVERLAP) ? 'overlapped' : null;
}

export function planRepeat(
  pattern: Pattern,
  layout: GridLayout,
  selection: Selection,
  options: RepeatOptions,
): RepeatPlan {
  const { fragment } = extractFragment(layout, pattern.cells, selection);
  const exactCopies = planCopies(layout, pattern.cells, fragment, { ...options, isStaggered: true });
  const staggeredCopies = exactCopies.filter((copy) => copy.isStaggered);
  const canStagger = staggeredCopies.length > 0 && !isStraight(layout, selection);
  const isStaggered = canStagger && options.isStaggered;
  const copies = canStagger && !isStaggered ? planCopies(layout, pattern.cells, fragment, options) : exactCopies;

  const cells = pattern.cells.slice();
  if (isStaggered) stampEdgeBeads(layout, cells, fragment, options.direction, staggeredCopies);
  for (const { placement } of copies) stampFragment(layout, cells, fragment, placement);
  return { pattern: { ...pattern, cells }, adjustment: isStaggered ? 'staggered' : getAdjustment(copies), canStagger };
}

/** Returns the direction in which more copies fit. */
export function suggestRepeatDirection(layout: GridLayout, selection: Selection): Direction {
  const { columnCount, rowCount } = measureCellRange(getSelectionRange(layout, selection));
  return layout.width / columnCount > layout.height / rowCount ? 'horizontal' : 'vertical';
}
