import { arrangeBracelet } from './arrange-bracelet';
import { arrangeCollar } from './arrange-collar';
import { arrangeBag, arrangeEarrings, arrangePendant } from './arrange-hanging';
import { arrangeNecklace } from './arrange-necklace';
import { createFringeFlare, getCellPose } from './poses';
import type { Arrangement, BeadPose, PieceLayout, PieceParts, PieceView } from './types';
import { findLastRows } from '../grid/column-ends';
import { buildGridLayout, type GridLayout } from '../grid/grid-layout';
import type { GridPoint, GridRect } from '../grid/positions';
import type { Pattern, PieceType } from '../pattern/types';

const ARRANGERS: Record<PieceType, (pattern: Pattern, grid: GridLayout, view: PieceView) => Arrangement> = {
  bracelet: arrangeBracelet,
  earrings: arrangeEarrings,
  necklace: arrangeNecklace,
  collar: arrangeCollar,
  pendant: arrangePendant,
  bag: arrangeBag,
  freeform: () => ({}),
};

/** Lists both ends of each row and the lower end of each column, or the first cell if the outline is empty. */
function listEdgePoses(grid: GridLayout): BeadPose[] {
  const poses: BeadPose[] = [];
  for (let row = 0; row < grid.height; row += 1) {
    const rowOutline = grid.outline.subarray(row * grid.width, (row + 1) * grid.width);
    const firstColumn = rowOutline.indexOf(1);
    if (firstColumn === -1) continue;
    poses.push(getCellPose(grid, row, firstColumn), getCellPose(grid, row, rowOutline.lastIndexOf(1)));
  }
  findLastRows(grid).forEach((row, column) => {
    if (row !== -1) poses.push(getCellPose(grid, row, column));
  });
  return poses.length > 0 ? poses : [getCellPose(grid, 0, 0)];
}

function measureBounds({ grid, transforms, strandBeads, findings }: PieceParts, cropTop = -Infinity): GridRect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  function includeCircle({ x, y }: GridPoint, diameter: number): void {
    if (y < cropTop) return;
    left = Math.min(left, x - diameter / 2);
    right = Math.max(right, x + diameter / 2);
    top = Math.min(top, y - diameter / 2);
    bottom = Math.max(bottom, y + diameter / 2);
  }

  const edgePoses = listEdgePoses(grid);
  const beadDiagonal = Math.hypot(grid.beadLength, grid.beadDiameter);
  for (const transform of transforms) {
    for (const pose of edgePoses.map(transform)) includeCircle(pose, beadDiagonal * pose.scale);
  }
  for (const bead of strandBeads) includeCircle(bead, Math.hypot(bead.length, bead.diameter));
  for (const { points, thickness } of findings) {
    for (const point of points) includeCircle(point, thickness);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Describes the piece without placing each bead, so that its cost follows the grid's perimeter and not its area. */
export function layoutPiece(pattern: Pattern, view: PieceView): PieceLayout {
  const grid = buildGridLayout(pattern);
  const hasCells = grid.outline.includes(1);
  const { cropTop, ...arrangement } = ARRANGERS[hasCells ? pattern.pieceType : 'freeform'](pattern, grid, view);
  const parts: PieceParts = {
    grid,
    cells: pattern.cells,
    transforms: [createFringeFlare(grid)],
    strandBeads: [],
    findings: [],
    ...arrangement,
  };
  return { ...parts, bounds: measureBounds(parts, cropTop) };
}
