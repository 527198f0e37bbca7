/** The strand on the chart: its bounds, its ends and the bead under a pointer. */
import type { StrandEnd } from './anchors';
import { type GridLayout, isInsideOutline } from '../grid/grid-layout';
import { findNearestPoint, getBoundingRect, measureDistance, movePoint } from '../grid/points';
import { findCellAt, getCellCenter, type GridPoint, type GridRect } from '../grid/positions';
import type { Pattern } from '../pattern/types';
import { getStrandBeadRect, layoutStrand } from '../piece/strand';
import type { StrandBead } from '../piece/types';

type StrandSource = Pick<Pattern, 'pendantBeads' | 'pendantAnchors'>;

export interface StrandGeometry {
  beads: StrandBead[];
  /** Where the thread ends: at the center of the anchor bead, or just past the last bead of a free end. */
  tips: Record<StrandEnd, GridPoint>;
}

/** Returns null if the strand has no beads. */
export function buildStrandGeometry(pattern: StrandSource, layout: GridLayout): StrandGeometry | null {
  const beads = layoutStrand({ ...pattern, beadShape: layout.beadShape }, layout);
  if (beads.length === 0) return null;
  function getTip(end: StrandEnd): GridPoint {
    const anchor = pattern.pendantAnchors[end];
    if (anchor) return getCellCenter(layout, anchor.row, anchor.column);
    const bead = beads[end === 'start' ? 0 : beads.length - 1];
    return movePoint(bead, bead.angle, (end === 'start' ? -0.5 : 0.5) * (bead.length + layout.beadLength));
  }
  return { beads, tips: { start: getTip('start'), end: getTip('end') } };
}

/** Returns the smallest rectangle that holds `bodyBounds` and `beads`. */
export function getBoundsWithStrand(bodyBounds: GridRect, beads: StrandBead[]): GridRect {
  return getBoundingRect([bodyBounds, ...beads.map(getStrandBeadRect)]);
}

/** Returns the position of the one of `beads` at `point`, or -1. Off the body, a near miss counts too. */
export function findStrandPosition(beads: StrandBead[], layout: GridLayout, point: GridPoint): number {
  const bead = findNearestPoint(beads, point);
  if (!bead) return -1;
  const maxDistance = isInsideOutline(layout, findCellAt(layout, point))
    ? Math.min(bead.length, bead.diameter) / 2
    : Math.max(bead.length, bead.diameter) / 2 + layout.beadDiameter / 4;
  return measureDistance(bead, point) <= maxDistance ? beads.indexOf(bead) : -1;
}
