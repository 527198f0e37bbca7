/** Where the ends of the strand attach to the body. */
import { buildGridLayout, type GridLayout, isInsideOutline } from '../grid/grid-layout';
import { findEdgeRow, findRowEnds } from '../grid/outline-ends';
import { findNearestPoint } from '../grid/points';
import { getCellCenter, type GridPoint } from '../grid/positions';
import type { Cell, Pattern, PendantAnchors } from '../pattern/types';

export type StrandEnd = keyof PendantAnchors;

export const STRAND_ENDS: readonly StrandEnd[] = ['start', 'end'];

export interface EdgeBead extends GridPoint {
  cell: Cell;
}

/** The cell at (`row`, `column`) must lie inside the grid. */
function isOnEdge({ outline, width, height }: GridLayout, row: number, column: number): boolean {
  if (row === 0 || row === height - 1 || column === 0 || column === width - 1) return true;
  const index = row * width + column;
  return (outline[index - 1] & outline[index + 1] & outline[index - width] & outline[index + width]) === 0;
}

/** Lists the cells of the outline that have an open side, with their centers. */
export function listEdgeBeads(layout: GridLayout): EdgeBead[] {
  const { outline, width, height } = layout;
  const beads: EdgeBead[] = [];
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      if (outline[row * width + column] === 1 && isOnEdge(layout, row, column)) {
        beads.push({ ...getCellCenter(layout, row, column), cell: { row, column } });
      }
    }
  }
  return beads;
}

/** Attaches `end` to `cell`, or detaches it if that is null. */
export function setAnchor(pattern: Pattern, end: StrandEnd, cell: Cell | null): Pattern {
  return { ...pattern, pendantAnchors: { ...pattern.pendantAnchors, [end]: cell } };
}

/** Attaches the start to the first bead of the top or bottom row, and the end to its last. */
export function attachToSide(pattern: Pattern, end: StrandEnd, side: 'top' | 'bottom'): Pattern {
  const layout = buildGridLayout(pattern);
  const row = findEdgeRow(layout, side);
  if (row === -1) return setAnchor(pattern, end, null);
  const { firstColumn, lastColumn } = findRowEnds(layout, row);
  return setAnchor(pattern, end, { row, column: end === 'start' ? firstColumn : lastColumn });
}

/** Moves each anchor whose bead is gone or enclosed to the nearest edge bead. */
export function moveAnchorsToEdge(pattern: Pattern): Pattern {
  const { start, end } = pattern.pendantAnchors;
  if (!start && !end) return pattern;
  const layout = buildGridLayout(pattern);
  function moveAnchor(cell: Cell | null): Cell | null {
    if (!cell || (isInsideOutline(layout, cell) && isOnEdge(layout, cell.row, cell.column))) return cell;
    return findNearestPoint(listEdgeBeads(layout), getCellCenter(layout, cell.row, cell.column))?.cell ?? null;
  }
  return { ...pattern, pendantAnchors: { start: moveAnchor(start), end: moveAnchor(end) } };
}
