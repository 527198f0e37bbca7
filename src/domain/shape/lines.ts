/** The vocabulary that row and column edits share. A line is a row or a column. */
import type { GridGeometry } from '../grid/grid-layout';
import { getRowTop, type GridRect } from '../grid/positions';
import type { Cell, Pattern, PendantAnchors, Stitch } from '../pattern/types';

export type Axis = keyof Cell;

/** `count` lines from `index`. */
export interface LineRange {
  index: number;
  count: number;
}

/** The number of lines after which the arrangement of a stitch repeats. */
const STITCH_PERIODS: Record<Stitch, Record<Axis, number>> = {
  loom: { row: 1, column: 1 },
  square: { row: 1, column: 1 },
  peyote: { row: 1, column: 2 },
  brick: { row: 2, column: 1 },
  herringbone: { row: 1, column: 2 },
  netting: { row: 4, column: 2 },
};

export function getLineCount({ width, height }: Pattern, axis: Axis): number {
  return axis === 'row' ? height : width;
}

/** Lines that go before woven beads must be a multiple of this, or the beads after them would change their offset. */
export function getPeriod({ stitch }: Pattern, axis: Axis): number {
  return STITCH_PERIODS[stitch][axis];
}

/** The lines that never part: 2 for a column pair of herringbone, else 1. */
export function getGroupSize({ stitch }: Pattern, axis: Axis): number {
  return stitch === 'herringbone' && axis === 'column' ? 2 : 1;
}

/** Returns the area of the lines in `range`, with the half bead by which offset lines stand out. */
export function getLineRect(geometry: GridGeometry, axis: Axis, range: LineRange): GridRect {
  const { width, height, columnPitch, rowPitch, offsetLines } = geometry;
  const rows = axis === 'row' ? range : { index: 0, count: height };
  const columns = axis === 'column' ? range : { index: 0, count: width };
  const y = getRowTop(geometry, rows.index);
  return {
    x: columns.index * columnPitch,
    y,
    width: (columns.count + (offsetLines === 'rows' ? 0.5 : 0)) * columnPitch,
    height: getRowTop(geometry, rows.index + rows.count) - y + (offsetLines === 'columns' ? rowPitch / 2 : 0),
  };
}

/** Returns the position of `line` after `range` is deleted. A deleted line maps to the first one after the range. */
export function mapDeletedLine(line: number, { index, count }: LineRange): number {
  return line <= index ? line : Math.max(line - count, index);
}

function mapAnchors(pattern: Pattern, axis: Axis, mapLine: (line: number) => number): PendantAnchors {
  const mapCell = (cell: Cell | null): Cell | null => cell && { ...cell, [axis]: mapLine(cell[axis]) };
  return { start: mapCell(pattern.pendantAnchors.start), end: mapCell(pattern.pendantAnchors.end) };
}

/** An anchor follows its bead, except that one on a growing edge stays on that edge. */
export function getAnchorsAfterInsertion(pattern: Pattern, axis: Axis, { index, count }: LineRange): PendantAnchors {
  const firstMovedLine = index === 0 ? 1 : Math.min(index, getLineCount(pattern, axis) - 1);
  return mapAnchors(pattern, axis, (line) => (line >= firstMovedLine ? line + count : line));
}

export function getAnchorsAfterDeletion(pattern: Pattern, axis: Axis, range: LineRange): PendantAnchors {
  const lastLine = getLineCount(pattern, axis) - range.count - 1;
  return mapAnchors(pattern, axis, (line) => Math.min(mapDeletedLine(line, range), lastLine));
}
