/** Plane geometry. Angles are in radians, clockwise from the x axis. */
import type { GridPoint, GridRect } from './positions';
import { findMinimum } from '../math';

export function measureDistance(first: GridPoint, second: GridPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function movePoint({ x, y }: GridPoint, angle: number, distance: number): GridPoint {
  return { x: x + Math.cos(angle) * distance, y: y + Math.sin(angle) * distance };
}

export function getDirection(start: GridPoint, end: GridPoint): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function interpolatePoints(start: GridPoint, end: GridPoint, fraction: number): GridPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns undefined if `points` is empty. */
export function findNearestPoint<Point extends GridPoint>(points: Point[], target: GridPoint): Point | undefined {
  return points.length > 0 ? findMinimum(points, (point) => measureDistance(point, target)) : undefined;
}

export function containsPoint(rect: GridRect, { x, y }: GridPoint): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function createCenteredRect({ x, y }: GridPoint, width: number, height = width): GridRect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** `rects` must not be empty. */
export function getBoundingRect(rects: readonly GridRect[]): GridRect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, width, height } of rects) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
