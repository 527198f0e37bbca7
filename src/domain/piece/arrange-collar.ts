import { createCurve } from './curve';
import { createChain } from './findings';
import { getCenterX } from './poses';
import type { Arrangement, PoseTransform } from './types';
import type { GridLayout } from '../grid/grid-layout';
import { movePoint } from '../grid/points';
import { getRowTop } from '../grid/positions';
import type { Pattern } from '../pattern/types';

/** The largest angle that a collar spans around the neck. */
const MAX_SWEEP = 5.1;
/** The spacing of netting's beads at the neck, as a fraction of their spacing on the chart. */
const MESH_NECK_STRETCH = 0.8;

/** The result of bending one bead. Its `angle` is relative to the neckline. */
type Bend = (y: number, angle: number) => { radius: number; angle: number; scale: number };

/** Netting keeps its beads' size: away from the neck its diamonds grow wider and flatter. */
function createMeshBend(neutralRadius: number): Bend {
  return (y, angle) => {
    const depth = y / neutralRadius;
    const stretch = MESH_NECK_STRETCH + depth - 0.2 * depth ** 2;
    const flattening = 1 - 0.4 * depth;
    const threadAngle = Math.atan2(Math.sin(angle) * flattening, Math.cos(angle) * stretch);
    return { radius: neutralRadius * stretch, angle: threadAngle, scale: 1 };
  };
}

/** Solid stitches have no openings to stretch, so their beads are scaled with the radius and stay in contact. */
function createSolidBend(neutralRadius: number, height: number): Bend {
  return (y, angle) => {
    const scale = Math.exp((y - height / 2) / neutralRadius);
    return { radius: neutralRadius * scale, angle, scale };
  };
}

/** Curves the rows around a neckline at the origin, and closes it with a chain. */
export function arrangeCollar(_: Pattern, grid: GridLayout): Arrangement {
  const centerX = getCenterX(grid);
  const height = getRowTop(grid, grid.height);
  const neutralRadius = Math.max((2 * centerX) / MAX_SWEEP, height * (grid.isMesh ? 1.1 : 1.4));
  const bendBead = grid.isMesh ? createMeshBend(neutralRadius) : createSolidBend(neutralRadius, height);
  const transform: PoseTransform = (pose) => {
    const { radius, angle, scale } = bendBead(pose.y, pose.angle);
    const rotation = (centerX - pose.x) / neutralRadius;
    return { x: -radius * Math.sin(rotation), y: radius * Math.cos(rotation), angle: angle + rotation, scale };
  };

  const [left, right] = [grid.columnPitch / 2, 2 * centerX - grid.columnPitch / 2].map((x) =>
    transform({ x, y: grid.rowPitch / 2, angle: 0, scale: 1 }),
  );
  const neckRadius = Math.hypot(left.x, left.y);
  // This handle length makes a cubic curve follow the rest of the circle. A narrow collar gets a shorter chain.
  const handleLength = neckRadius * Math.min((4 / 3) * Math.tan((Math.PI - left.angle) / 2), 2.2);
  const handleAngle = Math.max(left.angle, 0.9);
  const chain = createCurve([
    left,
    movePoint(left, Math.PI + handleAngle, handleLength),
    movePoint(right, -handleAngle, handleLength),
    right,
  ]);
  return { transforms: [transform], findings: createChain(chain, 0, neckRadius / 55) };
}
