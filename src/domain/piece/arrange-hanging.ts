/** The pieces that hang flat from their top edge: earrings, a pendant and a bag. */
import { createCurve } from './curve';
import { attachPart, EAR_WIRE, JUMP_RING, transformFindings } from './findings';
import { createFringeFlare, createMirror, measureEdge } from './poses';
import { layoutStrand, placeBeadsOnCurve } from './strand';
import type { Arrangement, Finding } from './types';
import type { GridLayout } from '../grid/grid-layout';
import { getOutlineBounds, type GridPoint } from '../grid/positions';
import { findMinimum } from '../math';
import type { Pattern } from '../pattern/types';

function getLongerSide(grid: GridLayout): number {
  const { width, height } = getOutlineBounds(grid);
  return Math.max(width, height);
}

/** A mirrored pair on ear wires. */
export function arrangeEarrings(_: Pattern, grid: GridLayout): Arrangement {
  const { x, y, width, height } = getOutlineBounds(grid);
  const size = Math.max(getLongerSide(grid) / 80, 0.7);
  const flareFringe = createFringeFlare(grid);
  const rightEdge = flareFringe({ x: x + width, y: y + height, angle: 0, scale: 1 }).x;
  const mirrorPose = createMirror(rightEdge + Math.max(0.08 * width, 2 * size));
  const earWire = attachPart(EAR_WIRE, measureEdge(grid, 'top'), size);
  return {
    transforms: [flareFringe, (pose) => mirrorPose(flareFringe(pose))],
    findings: [...earWire, ...transformFindings(earWire, mirrorPose)],
  };
}

/** Both sides of a cord that rises by `height` from its lowest point. */
function createCord({ x, y }: GridPoint, height: number, thickness: number): Finding {
  const [left, right] = [-height, height].map(
    (reach) =>
      createCurve([
        { x, y },
        { x: x + 0.14 * reach, y },
        { x: x + 0.5 * reach, y: y - 0.45 * height },
        { x: x + 0.72 * reach, y: y - height },
      ]).points,
  );
  return { material: 'cord', points: [...left.reverse(), ...right], thickness };
}

/** Hangs from a cord by a ring: on its loop if that is on top, else on the body. */
export function arrangePendant(pattern: Pattern, grid: GridLayout): Arrangement {
  const strandBeads = layoutStrand(pattern, grid);
  const beadTops = strandBeads.map(({ x, y, diameter }) => ({ x, y: y - diameter / 4 }));
  const top = findMinimum([measureEdge(grid, 'top'), ...beadTops], (point) => point.y);
  const size = Math.max(getLongerSide(grid) / 36, 0.7);
  const cord = createCord({ x: top.x, y: top.y - 1.9 * size }, 12 * size, 0.95 * size);
  return { strandBeads, findings: [cord, ...attachPart(JUMP_RING, top, size)] };
}

/** The strap is an illustration, in the colors of the top row. Its beads are not part of the pattern. */
export function arrangeBag({ cells }: Pattern, grid: GridLayout): Arrangement {
  const top = measureEdge(grid, 'top');
  const size = Math.max(getLongerSide(grid) / 90, 0.7);
  const rise = Math.max(0.72 * top.width, 0.3 * getLongerSide(grid), 8 * grid.beadLength);
  const corners = [-0.45, 0.45].map((side) => ({ x: top.x + side * top.width, y: top.y }));
  const [left, right] = corners.map(({ x, y }) => ({ x, y: y - 2.8 * size }));
  const curve = createCurve([left, { x: left.x, y: left.y - rise }, { x: right.x, y: right.y - rise }, right]);

  const beadCount = Math.floor(curve.length / grid.fringePitch);
  const topRowColors = cells.subarray(0, grid.width).filter((_, column) => grid.outline[column] === 1);
  const beads = Array.from({ length: beadCount }, (_, index) => ({
    colorIndex: topRowColors[Math.min(index, beadCount - 1 - index) % topRowColors.length] ?? cells[0],
    length: grid.fringeBeadLength,
    diameter: grid.beadDiameter,
  }));
  return {
    strandBeads: placeBeadsOnCurve(beads, curve),
    findings: corners.flatMap((corner) => attachPart(JUMP_RING, corner, size)),
  };
}
