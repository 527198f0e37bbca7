import type { BeadPose, PoseTransform } from './types';
import { getHoleAngle, type GridLayout } from '../grid/grid-layout';
import { findEdgeRow, findRowEnds } from '../grid/outline-ends';
import { getCellCenter, getOutlineBounds, getRowTop, type GridPoint } from '../grid/positions';

/** How far the outermost strand of a fringe swings out, as a fraction of its length. */
const FRINGE_FLARE = 0.045;

export function getCellPose(grid: GridLayout, row: number, column: number): BeadPose {
  const { x, y } = getCellCenter(grid, row, column);
  return { x, y, angle: getHoleAngle(grid, row, column), scale: 1 };
}

export function getCenterX(grid: GridLayout): number {
  return (grid.width * grid.columnPitch) / 2;
}

/** Returns the middle and the width of the outline's top or bottom edge, where findings attach. */
export function measureEdge(grid: GridLayout, side: 'top' | 'bottom'): GridPoint & { width: number } {
  const row = findEdgeRow(grid, side);
  const { firstColumn, lastColumn } = findRowEnds(grid, row);
  const left = getCellCenter(grid, row, firstColumn).x;
  const right = getCellCenter(grid, row, lastColumn).x;
  const bounds = getOutlineBounds(grid);
  const y = side === 'top' ? bounds.y : bounds.y + bounds.height;
  return { x: (left + right) / 2, y, width: right - left + grid.columnPitch };
}

export function createMirror(axisX: number): PoseTransform {
  return ({ x, y, angle, scale }) => ({ x: 2 * axisX - x, y, angle: -angle, scale });
}

/** Leaves woven rows in place, and lets fringe strands part toward their tips as they do when they hang. */
export function createFringeFlare(grid: GridLayout): PoseTransform {
  const centerX = getCenterX(grid);
  const fringeTop = grid.fringeStartRow * grid.rowPitch;
  const fringeLength = getRowTop(grid, grid.height) - fringeTop;
  const spreadRate = FRINGE_FLARE / Math.max(centerX, fringeLength / 4);
  return (pose) => {
    if (pose.y <= fringeTop) return pose;
    const { x, y, angle, scale } = pose;
    const slope = (x - centerX) * spreadRate;
    return { x: x + slope * (y - fringeTop), y, angle: angle - slope, scale };
  };
}
