import { fitCurve, getCurvePoint } from './curve';
import { createChain, createWire, transformFindings } from './findings';
import { createFringeFlare, createMirror, measureEdge } from './poses';
import type { Arrangement, PieceView, PoseTransform } from './types';
import type { GridLayout } from '../grid/grid-layout';
import { movePoint } from '../grid/points';
import { getRowTop } from '../grid/positions';
import type { Pattern } from '../pattern/types';

/** Two straps of this many millimeters pass over the head, so they are joined without a chain. */
const MIN_JOINED_STRAP_LENGTH = 310;
/** A strap that is shorter than this many times its width cannot bend around the neck. */
const MIN_JOINED_ASPECT_RATIO = 12;

/** The straps are the rows above the medallion, which are open in the middle. Without them both values are 0. */
function measureStraps(grid: GridLayout): { length: number; width: number } {
  const { width, height, outline } = grid;
  const centerColumn = Math.floor(width / 2);
  let rowCount = 0;
  let columnCount = 0;
  while (rowCount < height && outline[rowCount * width + centerColumn] === 0) {
    const leftHalf = outline.subarray(rowCount * width, rowCount * width + centerColumn);
    columnCount = Math.max(columnCount, leftHalf.lastIndexOf(1) - leftHalf.indexOf(1) + 1);
    rowCount += 1;
  }
  if (rowCount === height) return { length: 0, width: 0 };
  return { length: getRowTop(grid, rowCount), width: columnCount * grid.columnPitch };
}

/** A medallion whose straps open toward the neck. Long straps meet behind it, and short ones end in a chain. */
export function arrangeNecklace(_: Pattern, grid: GridLayout, { framing }: PieceView): Arrangement {
  const strap = measureStraps(grid);
  const top = measureEdge(grid, 'top');
  const medallionTop = strap.length;
  const medallionLength = getRowTop(grid, grid.height) - medallionTop;
  const strapX = top.x + (top.width - strap.width) / 2;
  const isJoined = strap.length >= Math.max(MIN_JOINED_STRAP_LENGTH, MIN_JOINED_ASPECT_RATIO * strap.width);
  const sideLength = isJoined ? strap.length : Math.max(1.6 * strap.length, 1.5 * top.width, medallionLength, 30);
  const rightSide = fitCurve(sideLength, (size) => [
    { x: strapX, y: medallionTop },
    { x: strapX, y: medallionTop - 0.1 * size },
    { x: strapX + 0.16 * size, y: medallionTop - 0.3 * size },
    { x: strapX + 0.34 * size, y: medallionTop - 0.75 * size },
    { x: strapX + 0.27 * size, y: medallionTop - size },
    { x: top.x, y: medallionTop - size },
  ]);

  const mirrorPose = createMirror(top.x);
  const flareFringe = createFringeFlare(grid);
  const bendRightStrap: PoseTransform = (pose) => {
    const center = getCurvePoint(rightSide, medallionTop - pose.y);
    const rotation = center.angle + Math.PI / 2;
    const { x, y } = movePoint(center, rotation, pose.x - strapX);
    return { x, y, angle: pose.angle + rotation, scale: 1 };
  };
  const transform: PoseTransform = (pose) => {
    if (pose.y >= medallionTop) return flareFringe(pose);
    return pose.x > top.x ? bendRightStrap(pose) : mirrorPose(bendRightStrap(mirrorPose(pose)));
  };

  const size = Math.max(sideLength / 220, 0.6);
  const barEnds = [-0.5, 0.5].map((side) => ({ x: strapX + side * strap.width, y: -size }));
  const endBar = transformFindings([createWire(barEnds, 2.8 * size)], bendRightStrap);
  const rightFindings = isJoined ? [] : [...createChain(rightSide, strap.length + 3 * size, size), ...endBar];
  const visibleStrapLength = 0.42 * medallionLength;
  return {
    transforms: [transform],
    findings: [...rightFindings, ...transformFindings(rightFindings, mirrorPose)],
    cropTop: framing === 'compact' && strap.length > visibleStrapLength ? medallionTop - visibleStrapLength : undefined,
  };
}
