/** Curves that are measured by their length, so that beads and chain links can be spaced along them. */
import { getDirection, interpolatePoints, measureDistance } from '../grid/points';
import type { GridPoint } from '../grid/positions';

const SEGMENT_COUNT = 64;
const FIT_ITERATION_COUNT = 14;

export interface Curve {
  points: GridPoint[];
  /** The length of the curve up to each of `points`. */
  distances: number[];
  length: number;
}

interface CurvePoint extends GridPoint {
  /** The direction of travel. */
  angle: number;
}

/** De Casteljau's algorithm. */
function evaluateBezier(controlPoints: GridPoint[], fraction: number): GridPoint {
  const points = [...controlPoints];
  for (let count = points.length - 1; count > 0; count -= 1) {
    for (let index = 0; index < count; index += 1) {
      points[index] = interpolatePoints(points[index], points[index + 1], fraction);
    }
  }
  return points[0];
}

/** Returns the Bézier curve of any number of `controlPoints`. */
export function createCurve(controlPoints: GridPoint[]): Curve {
  const points = [controlPoints[0]];
  const distances = [0];
  for (let index = 0; index < SEGMENT_COUNT; index += 1) {
    const point = evaluateBezier(controlPoints, (index + 1) / SEGMENT_COUNT);
    distances.push(distances[index] + measureDistance(points[index], point));
    points.push(point);
  }
  return { points, distances, length: distances[SEGMENT_COUNT] };
}

/** Finds the `size`, from 0 to `length`, at which the curve of `getControlPoints` is nearest to `length` long. */
export function fitCurve(length: number, getControlPoints: (size: number) => GridPoint[]): Curve {
  let size = length / 2;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    const step = length / 2 ** (iteration + 2);
    size += createCurve(getControlPoints(size)).length < length ? step : -step;
  }
  return createCurve(getControlPoints(size));
}

/** A `distance` beyond either end continues in a straight line. */
export function getCurvePoint({ points, distances }: Curve, distance: number): CurvePoint {
  let index = 0;
  for (let step = SEGMENT_COUNT / 2; step >= 1; step /= 2) {
    if (distances[index + step] <= distance) index += step;
  }
  const [start, end] = [points[index], points[index + 1]];
  const segmentLength = distances[index + 1] - distances[index];
  const fraction = segmentLength > 0 ? (distance - distances[index]) / segmentLength : 0;
  // A chord that slides along the adjacent segments turns smoothly, where the segments themselves turn in steps.
  const behind = interpolatePoints(points[index - 1] ?? start, start, fraction);
  const ahead = interpolatePoints(end, points[index + 2] ?? end, fraction);
  const { x, y } = interpolatePoints(start, end, fraction);
  return { x, y, angle: getDirection(behind, ahead) };
}
