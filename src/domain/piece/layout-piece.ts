import { arrangeBracelet } from './arrange-bracelet';
import { arrangeCollar } from './arrange-collar';
import { arrangeBag, arrangeEarrings, arrangePendant } from './arrange-hanging';
import { arrangeNecklace } from './arrange-necklace';
import { createFringeFlare, getCellPose } from './poses';
import { getStrandBeadRect } from './strand';
import type { Arrangement, BeadPose, PieceLayout, PieceParts, PieceView } from './types';
import { buildGridLayout, type GridLayout } from '../grid/grid-layout';
import { findLastRows, findRowEnds } from '../grid/outline-ends';
import { createCenteredRect, getBoundingRect } from '../grid/points';
import type { GridRect } from '../grid/positions';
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
    const { firstColumn, lastColumn } = findRowEnds(grid, row);
    if (firstColumn !== -1) poses.push(getCellPose(grid, row, firstColumn), getCellPose(grid, row, lastColumn));
  }
  findLastRows(grid).forEach((row, column) => {
    if (row !== -1) poses.push(getCellPose(grid, row, column));
  });
  return poses.length > 0 ? poses : [getCellPose(grid, 0, 0)];
}

function measureBounds({ grid, transforms, strandBeads, findings }: PieceParts, cropTop = -Infinity): GridRect {
  const edgePoses = listEdgePoses(grid);
  const beadDiagonal = Math.hypot(grid.beadLength, grid.beadDiameter);
  const rects = [
    ...transforms
      .flatMap((transform) => edgePoses.map(transform))
      .map((pose) => createCenteredRect(pose, beadDiagonal * pose.scale)),
    ...strandBeads.map(getStrandBeadRect),
    ...findings.flatMap(({ points, thickness }) => points.map((point) => createCenteredRect(point, thickness))),
  ];
  return getBoundingRect(rects.filter((rect) => rect.y + rect.height / 2 >= cropTop));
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
