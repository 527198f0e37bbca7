/**
 * Where the copies of a repeat go. Distances are in half beads.
 *
 * An offset grid repeats after an even number of lines only. After an odd number, a copy keeps its shape if it is
 * staggered across the direction of the repeat, or if it lies one line nearer or farther.
 */
import type { Fragment } from './fragment';
import { type Direction, flipPlacement } from './mirror';
import { getPlacedBounds, IDENTITY_PLACEMENT, isFitting, type Placement } from './placement';
import type { Selection } from './selection';
import type { Lattice } from '../../grid/lattice';

export const OFFSET_FIELDS = {
  horizontal: { along: 'offsetX', across: 'offsetY' },
  vertical: { along: 'offsetY', across: 'offsetX' },
} as const;

export interface RepeatSpacing {
  direction: Direction;
  isAlternating: boolean;
  /** The requested distance from one copy to the next. */
  step: number;
  /** How much nearer than `step` a copy may lie. */
  maxOverlap: number;
  /** The offset across `direction` that a copy may take, or 0 to keep the copies in line. */
  staggerOffset: number;
}

export interface RepeatCopy {
  placement: Placement;
  /** The distance from the previous copy, minus `RepeatSpacing.step`. */
  stepAdjustment: number;
  isStaggered: boolean;
}

/** Returns the first copy that fits: at the requested step, else with the least overlap, else with the least space. */
function findNextCopy(
  lattice: Lattice,
  fragment: Fragment,
  { direction, isAlternating, step, maxOverlap, staggerOffset }: RepeatSpacing,
  previous: Placement,
  sign: number,
): RepeatCopy {
  const { along, across } = OFFSET_FIELDS[direction];
  const orientation = isAlternating ? flipPlacement(previous, direction) : previous;

  function fitCopy(stepAdjustment: number): RepeatCopy | null {
    const offset = previous[along] + sign * (step + stepAdjustment);
    for (const isStaggered of [false, true]) {
      const placement = { ...orientation, [along]: offset, [across]: isStaggered ? staggerOffset : 0 };
      if (isFitting(lattice, fragment, placement)) return { placement, stepAdjustment, isStaggered };
    }
    return null;
  }

  let copy = fitCopy(0);
  for (let overlap = 1; !copy && overlap <= maxOverlap && overlap < step; overlap += 1) copy = fitCopy(-overlap);
  for (let space = 1; !copy; space += 1) copy = fitCopy(space);
  return copy;
}

function overlapsGrid({ width, height }: Lattice, { left, top, right, bottom }: Selection): boolean {
  return right >= 0 && bottom >= 0 && left < 2 * width && top < 2 * height;
}

/** Lists up to `maxCount` copies that touch the grid. `sign` is 1 to go down or right, and -1 to go up or left. */
export function listCopies(
  lattice: Lattice,
  fragment: Fragment,
  spacing: RepeatSpacing,
  sign: number,
  maxCount: number,
): RepeatCopy[] {
  const copies: RepeatCopy[] = [];
  while (copies.length < maxCount) {
    const copy = findNextCopy(lattice, fragment, spacing, copies.at(-1)?.placement ?? IDENTITY_PLACEMENT, sign);
    if (!overlapsGrid(lattice, getPlacedBounds(fragment, copy.placement))) break;
    copies.push(copy);
  }
  return copies;
}
