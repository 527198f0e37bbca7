/** The metal parts of a piece. A `size` of 1 gives the usual dimensions of a part, in millimeters. */
import { createCurve, type Curve, getCurvePoint } from './curve';
import type { Finding, PoseTransform } from './types';
import { movePoint } from '../grid/points';
import type { GridPoint } from '../grid/positions';

const RING_SEGMENT_COUNT = 32;
const RING_RADIUS = 1.7;
const WIRE_THICKNESS = 0.62;
const CHAIN_LINK_PITCH = 2.6;

export function createWire(points: GridPoint[], thickness: number): Finding {
  return { material: 'metal', points, thickness };
}

function createOval(center: GridPoint, angle: number, [halfLength, halfWidth]: number[], thickness: number): Finding {
  const points = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const phase = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    const axisPoint = movePoint(center, angle, Math.cos(phase) * halfLength);
    return movePoint(axisPoint, angle + Math.PI / 2, Math.sin(phase) * halfWidth);
  });
  return createWire(points, thickness);
}

function createBentWire(controlPoints: [x: number, y: number][], thickness: number): Finding {
  return createWire(createCurve(controlPoints.map(([x, y]) => ({ x, y }))).points, thickness);
}

/** Each of these parts attaches at the origin and extends upward. */
export const JUMP_RING = [createOval({ x: 0, y: -1.3 }, 0, [RING_RADIUS, RING_RADIUS], WIRE_THICKNESS)];

export const EAR_WIRE = [
  ...JUMP_RING,
  createBentWire(
    [
      [0, -3],
      [0, -9],
      [1.6, -19],
      [-9, -19.5],
      [-7.4, -11],
      [-6.8, -7],
      [-8.6, -3.6],
    ],
    WIRE_THICKNESS,
  ),
  createBentWire(
    [
      [0, -2.7],
      [0, -3.9],
    ],
    0.85,
  ),
  ...[-4.5, -5, -5.5].map((y) =>
    createBentWire(
      [
        [-0.45, y + 0.06],
        [0.5, y - 0.06],
      ],
      0.52,
    ),
  ),
  createBentWire(
    [
      [0.05, -6.7],
      [0.05, -6.72],
    ],
    1.9,
  ),
];

export const LOBSTER_CLASP = [
  ...JUMP_RING,
  createBentWire(
    [
      [1.2, -6.4],
      [3, -5.6],
    ],
    0.9,
  ),
  createBentWire(
    [
      [0, -5],
      [-7.4, -14.6],
      [7.4, -14.6],
      [0, -5],
    ],
    1.25,
  ),
  createBentWire(
    [
      [0, -2.8],
      [0, -4.6],
    ],
    1,
  ),
  createBentWire(
    [
      [0, -5.4],
      [0, -6.4],
    ],
    2.9,
  ),
];

export const CLASP_RING = [
  ...JUMP_RING,
  createOval({ x: 0, y: -7.4 }, 0, [2.6, 2.6], 0.85),
  createBentWire(
    [
      [0, -2.6],
      [0, -5.3],
    ],
    0.85,
  ),
];

/** Scales `part` and moves it to `origin`. A negative `size` turns it upside down. */
export function attachPart(part: Finding[], origin: GridPoint, size: number): Finding[] {
  return part.map(({ points, thickness }) =>
    createWire(
      points.map(({ x, y }) => ({ x: origin.x + x * size, y: origin.y + y * size })),
      thickness * Math.abs(size),
    ),
  );
}

/** A cable chain: links that lie flat, joined by links that are seen from their edge. */
export function createChain(curve: Curve, startDistance: number, size: number): Finding[] {
  const linkCount = 2 * Math.ceil((curve.length - startDistance) / (2 * CHAIN_LINK_PITCH * size));
  const pitch = (curve.length - startDistance) / linkCount;
  const flatLinks: Finding[] = [];
  const edgeLinks: Finding[] = [];
  for (let index = 0; index <= linkCount; index += 1) {
    const center = getCurvePoint(curve, startDistance + index * pitch);
    const halfLength = pitch * 0.68;
    if (index % 2 === 0) {
      flatLinks.push(createOval(center, center.angle, [halfLength, 1.15 * size], WIRE_THICKNESS * size));
    } else {
      const ends = [-halfLength, halfLength].map((offset) => movePoint(center, center.angle, offset * 0.85));
      edgeLinks.push(createWire(ends, 0.8 * size));
    }
  }
  return [...flatLinks, ...edgeLinks];
}

export function transformFindings(findings: Finding[], transform: PoseTransform): Finding[] {
  return findings.map((finding) => ({
    ...finding,
    points: finding.points.map(({ x, y }) => transform({ x, y, angle: 0, scale: 1 })),
  }));
}
