import {
  extractFragment,
  type Fragment,
  getPlacedBounds,
  IDENTITY_PLACEMENT,
  listNearestPlacements,
  type Placement,
  stampFragment,
} from './fragment';
import { type Direction, flipPlacement } from './mirror';
import { getSelectionRange, type Selection, visitSelectedCells } from './selection';
import { measureCellRange } from '../../grid/cell-range';
import type { GridLayout } from '../../grid/grid-layout';
import { EMPTY_CELL, type Pattern } from '../../pattern/types';

/** In half beads. Mirrored copies share the offset beads that lie on their common axis. */
const MIRROR_OVERLAP = 1;
/** In half beads. Any less than one column period of the netting mesh. */
const MESH_OVERLAP = 3;

export interface RepeatOptions {
  direction: Direction;
  /** Copies after the original, or `toEdges` to continue on both sides of it. */
  copyCount: number | 'toEdges';
  /** Beads between two copies. */
  gap: number;
  isAlternating: boolean;
}

/** `sign` is 1 to go down or right, and -1 to go up or left. The copy overlaps `previous` by up to `maxOverlap`. */
function getNextPlacement(
  layout: GridLayout,
  fragment: Fragment,
  previous: Placement,
  { direction, gap, isAlternating }: RepeatOptions,
  sign: number,
  maxOverlap: number,
): Placement {
  const { left, top, right, bottom } = fragment.bounds;
  const offsetField = direction === 'horizontal' ? 'offsetX' : 'offsetY';
  const lineCount = Math.floor((direction === 'horizontal' ? right - left : bottom - top) / 2) + 1;
  const step = 2 * (lineCount + gap);
  const target = {
    ...(isAlternating ? flipPlacement(previous, direction) : previous),
    offsetX: 0,
    offsetY: 0,
    [offsetField]: previous[offsetField] + sign * (step - maxOverlap / 2),
  };
  const placements = listNearestPlacements(layout, fragment, target);
  const minStep = Math.max(step - maxOverlap, 1);
  return placements.find((next) => sign * (next[offsetField] - previous[offsetField]) >= minStep) ?? placements[0];
}

/** A netting motif that starts and ends on the same beads shares them with its copies, instead of leaving a hole. */
function getMaxOverlap(layout: GridLayout, cells: Uint16Array, fragment: Fragment, options: RepeatOptions): number {
  const defaultOverlap = options.isAlternating ? MIRROR_OVERLAP : 0;
  if (!fragment.anchor.isMeshNode || options.gap > 0) return defaultOverlap;
  const overlappedCells = cells.slice();
  for (const sign of [1, -1]) {
    const placement = getNextPlacement(layout, fragment, IDENTITY_PLACEMENT, options, sign, MESH_OVERLAP);
    stampFragment(layout, overlappedCells, fragment, placement);
  }
  let recoloredCount = 0;
  visitSelectedCells(layout, fragment.bounds, (index) => {
    if (cells[index] !== EMPTY_CELL && overlappedCells[index] !== cells[index]) recoloredCount += 1;
  });
  return recoloredCount === 0 ? MESH_OVERLAP : defaultOverlap;
}

function overlapsGrid({ width, height }: GridLayout, { left, top, right, bottom }: Selection): boolean {
  return right >= 0 && bottom >= 0 && left < 2 * width && top < 2 * height;
}

export function repeatSelection(
  pattern: Pattern,
  layout: GridLayout,
  selection: Selection,
  options: RepeatOptions,
): Pattern {
  const { fragment } = extractFragment(layout, pattern.cells, selection);
  const cells = pattern.cells.slice();
  const maxOverlap = getMaxOverlap(layout, pattern.cells, fragment, options);
  const copyCount = options.copyCount === 'toEdges' ? Infinity : options.copyCount;
  for (const sign of options.copyCount === 'toEdges' ? [1, -1] : [1]) {
    let placement = IDENTITY_PLACEMENT;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
      placement = getNextPlacement(layout, fragment, placement, options, sign, maxOverlap);
      if (!overlapsGrid(layout, getPlacedBounds(fragment, placement))) break;
      stampFragment(layout, cells, fragment, placement);
    }
  }
  return { ...pattern, cells };
}

/** Returns the direction in which more copies fit. */
export function suggestRepeatDirection(layout: GridLayout, selection: Selection): Direction {
  const { columnCount, rowCount } = measureCellRange(getSelectionRange(layout, selection));
  return layout.width / columnCount > layout.height / rowCount ? 'horizontal' : 'vertical';
}
