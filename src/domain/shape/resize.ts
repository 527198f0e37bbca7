/** Changes the width and the height from any edge. */
import { LINE_OPERATIONS } from './edit-lines';
import { type Axis, getGroupSize, getLineCount, getPeriod } from './lines';
import { normalizeShape } from './normalize-shape';
import { MAX_GRID_SIZE, type Pattern } from '../pattern/types';

/** `start` is the left or the top edge. `both` changes two opposite edges equally. */
export type ResizeEdge = 'start' | 'both' | 'end';

export interface AxisResize {
  lineCount: number;
  edge: ResizeEdge;
}

export type Resize = Record<Axis, AxisResize>;

/** Returns the smallest change at `edge` that keeps the design's shape. */
export function getResizeStep(pattern: Pattern, axis: Axis, edge: ResizeEdge): number {
  const period = getPeriod(pattern, axis);
  return { start: period, both: 2 * period, end: getGroupSize(pattern, axis) }[edge];
}

/** Rounds up to a line count that is a whole number of steps away, so that rounding never removes beads. */
export function snapLineCount(pattern: Pattern, axis: Axis, { lineCount, edge }: AxisResize): number {
  const currentCount = getLineCount(pattern, axis);
  const step = getResizeStep(pattern, axis, edge);
  const snappedCount = currentCount + Math.ceil((lineCount - currentCount) / step) * step;
  return snappedCount > MAX_GRID_SIZE ? snappedCount - step : snappedCount;
}

/** Adds `change` lines at one edge, or deletes them if it is negative. */
function moveEdge(pattern: Pattern, axis: Axis, edge: 'start' | 'end', change: number): Pattern {
  if (change === 0) return pattern;
  const index = edge === 'start' ? 0 : getLineCount(pattern, axis) + Math.min(change, 0);
  return LINE_OPERATIONS[axis][change > 0 ? 'insert' : 'delete'](pattern, { index, count: Math.abs(change) });
}

/** Returns the number of lines that `resize` adds at each edge. It is negative for deleted lines. */
export function getEdgeChanges(pattern: Pattern, axis: Axis, resize: AxisResize): { start: number; end: number } {
  const change = snapLineCount(pattern, axis, resize) - getLineCount(pattern, axis);
  const start = { start: change, both: change / 2, end: 0 }[resize.edge];
  return { start, end: change - start };
}

function resizeAxis(pattern: Pattern, axis: Axis, resize: AxisResize): Pattern {
  const { start, end } = getEdgeChanges(pattern, axis, resize);
  return moveEdge(moveEdge(pattern, axis, 'end', end), axis, 'start', start);
}

export function resizePattern(pattern: Pattern, resize: Resize): Pattern {
  const resizedPattern = resizeAxis(resizeAxis(pattern, 'column', resize.column), 'row', resize.row);
  return resizedPattern === pattern ? pattern : normalizeShape(resizedPattern);
}
