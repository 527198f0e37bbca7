/** The positions at which a fragment fits back on the grid. */
import type { Fragment } from './fragment';
import type { Selection } from './selection';
import { getColumnShift, getRowShift, type Lattice } from '../../grid/lattice';
import { isMeshOpening } from '../../grid/outline';

/** In half beads. It spans one period of the netting mesh, the largest of any grid. */
const SEARCH_RADIUS = 4;

/** Flips a fragment within its bounds, then moves it by a number of half beads. */
export interface Placement {
  isFlippedX: boolean;
  isFlippedY: boolean;
  offsetX: number;
  offsetY: number;
}

/** A placed position is `origin + sign × position` on each axis. */
interface Transform {
  originX: number;
  originY: number;
  signX: number;
  signY: number;
}

export const IDENTITY_PLACEMENT: Placement = { isFlippedX: false, isFlippedY: false, offsetX: 0, offsetY: 0 };

export function getPlacedBounds({ bounds }: Fragment, { offsetX, offsetY }: Placement): Selection {
  return {
    left: bounds.left + offsetX,
    right: bounds.right + offsetX,
    top: bounds.top + offsetY,
    bottom: bounds.bottom + offsetY,
  };
}

export function getTransform({ bounds }: Fragment, placement: Placement): Transform {
  return {
    originX: placement.offsetX + (placement.isFlippedX ? bounds.left + bounds.right : 0),
    originY: placement.offsetY + (placement.isFlippedY ? bounds.top + bounds.bottom : 0),
    signX: placement.isFlippedX ? -1 : 1,
    signY: placement.isFlippedY ? -1 : 1,
  };
}

/** Tells whether `placement` keeps the shape of `fragment`. */
export function isFitting(lattice: Lattice, fragment: Fragment, placement: Placement): boolean {
  const { originX, originY, signX, signY } = getTransform(fragment, placement);
  if (lattice.isMesh && fragment.isMesh) {
    // Position (0, 0) is a node of the mesh, and must land on another.
    return originX % 2 === 0 && originY % 4 === 0 && !isMeshOpening(Math.abs(originY / 2), Math.abs(originX / 2));
  }
  const anchor = placement.isFlippedY ? fragment.bottomAnchor : fragment.topAnchor;
  const x = originX + signX * anchor.x;
  const y = originY + signY * anchor.y;
  const row = Math.floor(y / 2);
  const column = Math.floor(x / 2);
  if (y !== 2 * row + getColumnShift(lattice, column)) return false;
  // Fringe rows have no offset to match, so a move by whole columns also fits there.
  return x === 2 * column + getRowShift(lattice, row) || (row >= lattice.fringeStartRow && placement.offsetX % 2 === 0);
}

/** Lists the fitting placements around `target`: nearest first, then down and right first. */
export function listNearestPlacements(lattice: Lattice, fragment: Fragment, target: Placement): Placement[] {
  const placements: Placement[] = [];
  for (let stepY = SEARCH_RADIUS; stepY >= -SEARCH_RADIUS; stepY -= 1) {
    for (let stepX = SEARCH_RADIUS; stepX >= -SEARCH_RADIUS; stepX -= 1) {
      const offsetX = Math.round(target.offsetX) + stepX;
      const offsetY = Math.round(target.offsetY) + stepY;
      const placement = { ...target, offsetX, offsetY };
      if (isFitting(lattice, fragment, placement)) placements.push(placement);
    }
  }
  const getSquaredDistance = ({ offsetX, offsetY }: Placement): number =>
    (offsetX - target.offsetX) ** 2 + (offsetY - target.offsetY) ** 2;
  return placements.sort((first, second) => getSquaredDistance(first) - getSquaredDistance(second));
}
