/** Positions the loop handles near the ends of the strand, where they cover no bead at any zoom. */
import { listEdgeBeads, type StrandEnd } from './anchors';
import type { StrandGeometry } from './strand-geometry';
import type { GridLayout } from '../grid/grid-layout';
import type { GridPoint } from '../grid/positions';
import { findMinimum } from '../math';

/** A disc of radius r covers no bead if its center is at `corner` + r × `direction`. */
export interface HandlePlacement {
  corner: GridPoint;
  direction: GridPoint;
}

const DIAGONAL = Math.SQRT1_2;
/** Unit vectors, in order of preference. */
const DIRECTIONS: readonly GridPoint[] = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: -DIAGONAL, y: -DIAGONAL },
  { x: DIAGONAL, y: -DIAGONAL },
  { x: -DIAGONAL, y: DIAGONAL },
  { x: DIAGONAL, y: DIAGONAL },
];

function projectPoint(point: GridPoint, origin: GridPoint, direction: GridPoint): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Returns the direction in which the body ends soonest after `tip`, and the distance to that end. */
function findExit(
  layout: GridLayout,
  edgeBeads: GridPoint[],
  tip: GridPoint,
): { outward: GridPoint; distance: number } {
  const cellHeight = Math.max(layout.rowPitch, layout.fringePitch);
  const exits = DIRECTIONS.map((outward) => {
    const centerDistance = edgeBeads.reduce((max, bead) => Math.max(max, projectPoint(bead, tip, outward)), -Infinity);
    const cellRadius = (Math.abs(outward.x) * layout.columnPitch + Math.abs(outward.y) * cellHeight) / 2;
    return { outward, centerDistance, distance: Math.max(centerDistance + cellRadius, 0) };
  });
  return findMinimum(exits, (exit) => exit.centerDistance);
}

export function placeHandles(layout: GridLayout, { beads, tips }: StrandGeometry): Record<StrandEnd, HandlePlacement> {
  const edgeBeads = listEdgeBeads(layout);

  /** Goes outward past the body, then sideways past the strand, away from the other end. */
  function placeHandle(end: StrandEnd): HandlePlacement {
    const tip = tips[end];
    const { outward, distance } = findExit(layout, edgeBeads, tip);
    const clockwise = { x: -outward.y, y: outward.x };
    const isEndClockwise = projectPoint(tips.end, tips.start, clockwise) >= 0;
    const sideways = isEndClockwise === (end === 'end') ? clockwise : { x: outward.y, y: -outward.x };
    const sideDistance = Math.max(
      0,
      ...beads.map((bead) => projectPoint(bead, tip, sideways) + Math.max(bead.length, bead.diameter) / 2),
    );
    return {
      corner: {
        x: tip.x + outward.x * distance + sideways.x * sideDistance,
        y: tip.y + outward.y * distance + sideways.y * sideDistance,
      },
      direction: { x: outward.x + sideways.x, y: outward.y + sideways.y },
    };
  }

  return { start: placeHandle('start'), end: placeHandle('end') };
}
