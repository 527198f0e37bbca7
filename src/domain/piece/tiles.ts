/** Splits a piece into small blocks of cells, so that a picture places only the beads that it shows. */
import { getCellPose } from './poses';
import type { BeadPose, PieceLayout, PoseTransform } from './types';
import type { CellRange } from '../grid/cell-range';
import { getRowTop, type GridPoint, type GridRect } from '../grid/positions';

const TILE_SIZE = 10;

export interface PieceTile extends CellRange {
  transform: PoseTransform;
  /** On the piece: top left, top right, bottom right and bottom left. */
  corners: GridPoint[];
}

function overlapsArea([first, second, third, fourth]: GridPoint[], area: GridRect, margin: number): boolean {
  return (
    Math.max(first.x, second.x, third.x, fourth.x) > area.x - margin &&
    Math.min(first.x, second.x, third.x, fourth.x) < area.x + area.width + margin &&
    Math.max(first.y, second.y, third.y, fourth.y) > area.y - margin &&
    Math.min(first.y, second.y, third.y, fourth.y) < area.y + area.height + margin
  );
}

export function listVisibleTiles({ grid, transforms }: PieceLayout, area: GridRect): PieceTile[] {
  // Offset beads and the bulge of a bent tile reach beyond its corners.
  const margin = 0.6 * TILE_SIZE * Math.max(grid.beadLength, grid.beadDiameter);
  const tiles: PieceTile[] = [];
  for (const transform of transforms) {
    const getCorner = (column: number, y: number): GridPoint =>
      transform({ x: column * grid.columnPitch, y, angle: 0, scale: 1 });
    for (let startRow = 0; startRow < grid.height; startRow += TILE_SIZE) {
      const endRow = Math.min(startRow + TILE_SIZE, grid.height) - 1;
      const top = getRowTop(grid, startRow);
      const bottom = getRowTop(grid, endRow + 1);
      for (let startColumn = 0; startColumn < grid.width; startColumn += TILE_SIZE) {
        const endColumn = Math.min(startColumn + TILE_SIZE, grid.width) - 1;
        const corners = [
          getCorner(startColumn, top),
          getCorner(endColumn + 1, top),
          getCorner(endColumn + 1, bottom),
          getCorner(startColumn, bottom),
        ];
        if (overlapsArea(corners, area, margin))
          tiles.push({ startRow, endRow, startColumn, endColumn, transform, corners });
      }
    }
  }
  return tiles;
}

/** Visits each cell of `tile` that is inside the outline, whether it is painted or not. */
export function visitTileBeads(
  { grid, cells }: PieceLayout,
  tile: PieceTile,
  visitBead: (pose: BeadPose, colorIndex: number, length: number) => void,
): void {
  for (let row = tile.startRow; row <= tile.endRow; row += 1) {
    const length = row < grid.fringeStartRow ? grid.beadLength : grid.fringeBeadLength;
    for (let column = tile.startColumn; column <= tile.endColumn; column += 1) {
      const index = row * grid.width + column;
      if (grid.outline[index] === 1) visitBead(tile.transform(getCellPose(grid, row, column)), cells[index], length);
    }
  }
}
