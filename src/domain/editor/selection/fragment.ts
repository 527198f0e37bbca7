/** Beads lifted off the grid, in half-bead coordinates, and the positions at which they fit back on. */
import { getSelectionRange, listSelectedSpans, type Selection } from './selection';
import type { GridLayout } from '../../grid/grid-layout';
import { getColumnShift, getRowShift, type Lattice } from '../../grid/lattice';
import { isMeshOpening } from '../../grid/outline';
import { EMPTY_CELL, type Pattern } from '../../pattern/types';

/** In half beads. It spans one period of the netting mesh, the largest of any grid. */
const SEARCH_RADIUS = 4;

/** Parallel arrays with one entry for each bead. Empty cells are left out, so they cover nothing. */
export interface Fragment {
  bounds: Selection;
  xPositions: Int16Array;
  yPositions: Int16Array;
  colorIndexes: Uint16Array;
  /** A cell position of the source grid, or a mesh node of netting. The fragment fits wherever this point does. */
  anchor: { x: number; y: number; isMeshNode: boolean };
}

/** Flips a fragment within its bounds, then moves it by a number of half beads. */
export interface Placement {
  isFlippedX: boolean;
  isFlippedY: boolean;
  offsetX: number;
  offsetY: number;
}

/** A fragment that is already part of the pattern, but still uncovers the beads below it when it moves. */
export interface FloatingFragment {
  fragment: Fragment;
  placement: Placement;
  /** The pattern without the fragment. */
  basePattern: Pattern;
  /** The placement before the latest run of mirror commands, to which mirroring twice returns. */
  mirrorOrigin: Placement | null;
  /** Set for a paste, which is one undo step however often it moves. */
  paste: { mergeKey: string; previousPattern: Pattern } | null;
}

export const IDENTITY_PLACEMENT: Placement = { isFlippedX: false, isFlippedY: false, offsetX: 0, offsetY: 0 };

function getAnchor(lattice: Lattice, selection: Selection): Fragment['anchor'] {
  const { startRow: row, startColumn: column } = getSelectionRange(lattice, selection);
  if (lattice.isMesh && row < lattice.fringeStartRow) return { x: 0, y: 0, isMeshNode: true };
  return { x: 2 * column + getRowShift(lattice, row), y: 2 * row + getColumnShift(lattice, column), isMeshNode: false };
}

/** Returns the selected beads, and a copy of `cells` without them. */
export function extractFragment(
  layout: GridLayout,
  cells: Uint16Array,
  bounds: Selection,
): { fragment: Fragment; remainingCells: Uint16Array } {
  const xPositions = new Int16Array(cells.length);
  const yPositions = new Int16Array(cells.length);
  const colorIndexes = new Uint16Array(cells.length);
  const remainingCells = cells.slice();
  let beadCount = 0;
  const oddColumnShift = getColumnShift(layout, 1);
  for (const { row, startColumn, endColumn, columnStep } of listSelectedSpans(layout, bounds)) {
    const rowStart = row * layout.width;
    const rowShift = getRowShift(layout, row);
    for (let column = startColumn; column <= endColumn; column += columnStep) {
      const colorIndex = cells[rowStart + column];
      if (colorIndex === EMPTY_CELL) continue;
      xPositions[beadCount] = 2 * column + rowShift;
      yPositions[beadCount] = 2 * row + (column & oddColumnShift);
      colorIndexes[beadCount] = colorIndex;
      remainingCells[rowStart + column] = EMPTY_CELL;
      beadCount += 1;
    }
  }
  const fragment = {
    bounds,
    xPositions: xPositions.slice(0, beadCount),
    yPositions: yPositions.slice(0, beadCount),
    colorIndexes: colorIndexes.slice(0, beadCount),
    anchor: getAnchor(layout, bounds),
  };
  return { fragment, remainingCells };
}

export function getPlacedBounds({ bounds }: Fragment, { offsetX, offsetY }: Placement): Selection {
  return {
    left: bounds.left + offsetX,
    right: bounds.right + offsetX,
    top: bounds.top + offsetY,
    bottom: bounds.bottom + offsetY,
  };
}

/** A placed position is `origin + sign × position` on each axis. */
function getTransform(
  { bounds }: Fragment,
  placement: Placement,
): Record<'originX' | 'originY' | 'signX' | 'signY', number> {
  return {
    originX: placement.offsetX + (placement.isFlippedX ? bounds.left + bounds.right : 0),
    originY: placement.offsetY + (placement.isFlippedY ? bounds.top + bounds.bottom : 0),
    signX: placement.isFlippedX ? -1 : 1,
    signY: placement.isFlippedY ? -1 : 1,
  };
}

function isFitting(lattice: Lattice, fragment: Fragment, placement: Placement): boolean {
  const { originX, originY, signX, signY } = getTransform(fragment, placement);
  const x = originX + signX * fragment.anchor.x;
  const y = originY + signY * fragment.anchor.y;
  const row = Math.floor(y / 2);
  const column = Math.floor(x / 2);
  if (lattice.isMesh && fragment.anchor.isMeshNode) {
    return x % 2 === 0 && y % 4 === 0 && !isMeshOpening(Math.abs(row), Math.abs(column));
  }
  return x === 2 * column + getRowShift(lattice, row) && y === 2 * row + getColumnShift(lattice, column);
}

/** Lists the placements around `target` that keep the fragment's shape: nearest first, then down and right first. */
export function listNearestPlacements(lattice: Lattice, fragment: Fragment, target: Placement): Placement[] {
  const placements: Placement[] = [];
  for (let stepY = SEARCH_RADIUS; stepY >= -SEARCH_RADIUS; stepY -= 1) {
    for (let stepX = SEARCH_RADIUS; stepX >= -SEARCH_RADIUS; stepX -= 1) {
      const placement = {
        isFlippedX: target.isFlippedX,
        isFlippedY: target.isFlippedY,
        offsetX: Math.round(target.offsetX) + stepX,
        offsetY: Math.round(target.offsetY) + stepY,
      };
      if (isFitting(lattice, fragment, placement)) placements.push(placement);
    }
  }
  const getSquaredDistance = ({ offsetX, offsetY }: Placement): number =>
    (offsetX - target.offsetX) ** 2 + (offsetY - target.offsetY) ** 2;
  return placements.sort((first, second) => getSquaredDistance(first) - getSquaredDistance(second));
}

/**
 * Writes the fragment into `cells`, and returns the number of its beads that fall outside the outline.
 * It stops once that number exceeds `maxOutsideCount`.
 */
export function stampFragment(
  layout: GridLayout,
  cells: Uint16Array,
  fragment: Fragment,
  placement: Placement,
  maxOutsideCount = Infinity,
): number {
  const { originX, originY, signX, signY } = getTransform(fragment, placement);
  const { xPositions, yPositions, colorIndexes } = fragment;
  const { width, outline } = layout;
  const beadCount = colorIndexes.length;
  let outsideCount = 0;
  for (let beadIndex = 0; beadIndex < beadCount; beadIndex += 1) {
    // Halving and rounding down drops the shift of an offset line.
    const column = (originX + signX * xPositions[beadIndex]) >> 1;
    const index = ((originY + signY * yPositions[beadIndex]) >> 1) * width + column;
    if (column >= 0 && column < width && outline[index] === 1) {
      cells[index] = colorIndexes[beadIndex];
    } else {
      outsideCount += 1;
      if (outsideCount > maxOutsideCount) break;
    }
  }
  return outsideCount;
}
