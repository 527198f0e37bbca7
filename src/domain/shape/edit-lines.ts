/** Inserts and deletes rows or columns at a position, without distorting what is drawn. */
import { deleteColumns, insertColumns } from './columns';
import { type Axis, getGroupSize, getLineCount, getPeriod, type LineRange } from './lines';
import { normalizeShape } from './normalize-shape';
import { deleteRows, insertRows } from './rows';
import { MAX_GRID_SIZE, type Pattern } from '../pattern/types';

export type LineAction = 'insert' | 'delete';

/** An insertion's range is that of the new lines. */
export interface LineEdit extends LineRange {
  action: LineAction;
  axis: Axis;
}

export const LINE_OPERATIONS: Record<Axis, Record<LineAction, (pattern: Pattern, range: LineRange) => Pattern>> = {
  row: { insert: insertRows, delete: deleteRows },
  column: { insert: insertColumns, delete: deleteColumns },
};

/** Returns the number of lines that must go together at `index`. */
export function getLineStep(pattern: Pattern, { action, axis, index }: Omit<LineEdit, 'count'>): number {
  const wovenLineCount = (axis === 'row' ? pattern.fringeStartRow : null) ?? getLineCount(pattern, axis);
  const isAfterWovenBeads =
    index === getLineCount(pattern, axis) || index >= wovenLineCount + (action === 'insert' ? 1 : 0);
  return isAfterWovenBeads ? getGroupSize(pattern, axis) : getPeriod(pattern, axis);
}

export function getMaxLineIndex(pattern: Pattern, { action, axis }: Pick<LineEdit, 'action' | 'axis'>): number {
  return getLineCount(pattern, axis) - (action === 'insert' ? 0 : getGroupSize(pattern, axis));
}

/** Returns 0 if the grid has no room for the edit, or no lines to spare. */
export function getMaxLineCount(pattern: Pattern, edit: Omit<LineEdit, 'count'>): number {
  const lineCount = getLineCount(pattern, edit.axis);
  // No bead follows a deletion that reaches the end, so it may have any length.
  if (edit.action === 'delete' && edit.index > 0) return lineCount - edit.index;
  const availableCount = edit.action === 'insert' ? MAX_GRID_SIZE - lineCount : lineCount - 1;
  return availableCount - (availableCount % getLineStep(pattern, edit));
}

/** Moves `edit` into the grid, and rounds its count up to whole periods. */
export function snapLineEdit(pattern: Pattern, edit: LineEdit): LineEdit {
  const groupStart = edit.index - (edit.index % getGroupSize(pattern, edit.axis));
  const positionedEdit = { ...edit, index: Math.min(groupStart, getMaxLineIndex(pattern, edit)) };
  const step = getLineStep(pattern, positionedEdit);
  const count = Math.min(Math.ceil(edit.count / step) * step, getMaxLineCount(pattern, positionedEdit));
  return { ...positionedEdit, count };
}

export function editLines(pattern: Pattern, requestedEdit: LineEdit): Pattern {
  const edit = snapLineEdit(pattern, requestedEdit);
  return edit.count === 0 ? pattern : normalizeShape(LINE_OPERATIONS[edit.axis][edit.action](pattern, edit));
}
