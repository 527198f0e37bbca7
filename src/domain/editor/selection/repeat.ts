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
import { getSelectionRange, type Selection } from './selection';
import { measureCellRange } from '../../grid/cell-range';
import type { GridLayout } from '../../grid/grid-layout';
import type { Pattern } from '../../pattern/types';

export interface RepeatOptions {
  direction: Direction;
  /** Copies after the original, or `toEdges` to continue on both sides of it. */
  copyCount: number | 'toEdges';
  /** Beads between two copies. */
  gap: number;
  isAlternating: boolean;
}

/** `sign` is 1 to go down or right, and -1 to go up or left. */
function getNextPlacement(
  layout: GridLayout,
  fragment: Fragment,
  previous: Placement,
  { direction, gap, isAlternating }: RepeatOptions,
  sign: number,
): Placement {
  const { left, top, right, bottom } = fragment.bounds;
  const offsetField = direction === 'horizontal' ? 'offsetX' : 'offsetY';
  const lineCount = Math.floor((direction === 'horizontal' ? right - left : bottom - top) / 2) + 1;
  const offset = previous[offsetField] + sign * 2 * (lineCount + gap);
  const target = {
    ...(isAlternating ? flipPlacement(previous, direction) : previous),
    offsetX: 0,
    offsetY: 0,
    [offsetField]: offset,
  };
  // Mirrored copies share the offset beads that lie on their common axis, so they may overlap by half a bead.
  const maxOverlap = isAlternating ? 1 : 0;
  const placements = listNearestPlacements(layout, fragment, {
    ...target,
    [offsetField]: offset - (sign * maxOverlap) / 4,
  });
  return placements.find((placement) => sign * (offset - placement[offsetField]) <= maxOverlap) ?? placements[0];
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
  const copyCount = options.copyCount === 'toEdges' ? Infinity : options.copyCount;
  for (const sign of options.copyCount === 'toEdges' ? [1, -1] : [1]) {
    let placement = IDENTITY_PLACEMENT;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
      placement = getNextPlacement(layout, fragment, placement, options, sign);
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
