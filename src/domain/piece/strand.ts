/** Where the beads of a pendant's strand lie, in the coordinates of its chart. */
import { createCurve, type Curve, fitCurve, getCurvePoint } from './curve';
import type { StrandBead } from './types';
import type { GridLayout } from '../grid/grid-layout';
import { findLastRows } from '../grid/outline-ends';
import { createCenteredRect, getDirection, interpolatePoints, measureDistance, movePoint } from '../grid/points';
import { getCellCenter, getOutlineBounds, type GridPoint, type GridRect } from '../grid/positions';
import { getBeadSize } from '../pattern/beads';
import type { Cell, Pattern } from '../pattern/types';

type UnplacedBead = Pick<StrandBead, 'colorIndex' | 'length' | 'diameter'>;

const UP = -Math.PI / 2;
const DOWN = Math.PI / 2;
/** Beads on a curve need more thread than their own length. */
const STRAND_PITCH_RATIO = 1.1;
/** The angle by which each side of a loop leans away from the other. */
const LOOP_SPREAD = 0.5;

/** Returns a square that holds `bead` at any angle. */
export function getStrandBeadRect(bead: StrandBead): GridRect {
  return createCenteredRect(bead, Math.hypot(bead.length, bead.diameter));
}

function sumLengths(beads: UnplacedBead[]): number {
  return beads.reduce((sum, bead) => sum + bead.length, 0);
}

/** Spreads `beads` over the whole of `curve`, each in proportion to its length. */
export function placeBeadsOnCurve(beads: UnplacedBead[], curve: Curve): StrandBead[] {
  const pitchRatio = curve.length / sumLengths(beads);
  let distance = 0;
  return beads.map((bead) => {
    const center = getCurvePoint(curve, (distance + bead.length / 2) * pitchRatio);
    distance += bead.length;
    return { ...bead, ...center, scale: 1 };
  });
}

function getOutwardDirection(grid: GridLayout, point: GridPoint): number {
  const { x, y, width, height } = getOutlineBounds(grid);
  const center = { x: x + width / 2, y: y + height / 2 };
  const isCentered = measureDistance(point, center) < grid.rowPitch;
  return isCentered ? UP : getDirection(center, point);
}

function getAnchorPoint(grid: GridLayout, { row, column }: Cell, direction: number): GridPoint {
  return movePoint(getCellCenter(grid, row, column), direction, grid.rowPitch / 2);
}

function createLoop(grid: GridLayout, startCell: Cell, endCell: Cell, length: number): Curve {
  const [startCenter, endCenter] = [startCell, endCell].map(({ row, column }) => getCellCenter(grid, row, column));
  const direction = getOutwardDirection(grid, interpolatePoints(startCenter, endCenter, 0.5));
  const start = getAnchorPoint(grid, startCell, direction);
  const end = getAnchorPoint(grid, endCell, direction);
  const spread = Math.sin(getDirection(start, end) - direction) < 0 ? -LOOP_SPREAD : LOOP_SPREAD;
  return fitCurve(length, (size) => [
    start,
    movePoint(start, direction - spread, size),
    movePoint(end, direction + spread, size),
    end,
  ]);
}

/** Returns the attached end and the free end. A dangle hangs down, unless the body is in its way. */
function getDangleEnds(grid: GridLayout, cell: Cell, length: number): GridPoint[] {
  const canHang = findLastRows(grid)[cell.column] <= cell.row;
  const direction = canHang ? DOWN : getOutwardDirection(grid, getCellCenter(grid, cell.row, cell.column));
  const anchor = getAnchorPoint(grid, cell, direction);
  return [anchor, movePoint(anchor, direction, length)];
}

function createStrandCurve(grid: GridLayout, { start, end }: Pattern['pendantAnchors'], length: number): Curve {
  if (start && end) return createLoop(grid, start, end, length);
  if (start) return createCurve(getDangleEnds(grid, start, length));
  if (end) return createCurve(getDangleEnds(grid, end, length).reverse());
  const { x, y, width, height } = getOutlineBounds(grid);
  const left = { x: x + (width - length) / 2, y: y + height + 3 * grid.beadDiameter };
  return createCurve([left, movePoint(left, 0, length)]);
}

/**
 * Returns one bead for each of `pendantBeads`, in order of `position`. Two anchors make a loop, one makes a dangle,
 * and a strand without anchors lies below the body.
 */
export function layoutStrand(
  pattern: Pick<Pattern, 'beadShape' | 'pendantBeads' | 'pendantAnchors'>,
  grid: GridLayout,
): StrandBead[] {
  const beads = [...pattern.pendantBeads]
    .sort((first, second) => first.position - second.position)
    .map(({ colorIndex, size }) => {
      const { length, diameter } = getBeadSize(pattern.beadShape, size);
      return { colorIndex, length, diameter };
    });
  if (beads.length === 0) return [];
  return placeBeadsOnCurve(
    beads,
    createStrandCurve(grid, pattern.pendantAnchors, sumLengths(beads) * STRAND_PITCH_RATIO),
  );
}
