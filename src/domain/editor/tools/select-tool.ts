/** A press on a corner handle adjusts the selection, one inside moves it, and any other starts a new one. */
import { createCellRange, findClampedCell, measureCellRange } from '../../grid/cell-range';
import type { GridLayout } from '../../grid/grid-layout';
import { isInsideGrid, isSameCell } from '../../grid/lattice';
import { containsPoint } from '../../grid/points';
import { findCellAt, getRowAt } from '../../grid/positions';
import { clampNumber } from '../../math';
import type { Cell } from '../../pattern/types';
import { stampFragment } from '../selection/fragment';
import { getPlacedBounds, listNearestPlacements } from '../selection/placement';
import { getSelectionRange, getSelectionRect, selectCellRange, type Selection } from '../selection/selection';
import { commitFloating, liftSelection } from '../selection/selection-commands';
import type { Editor, Pointer, ToolGesture } from '../types';

/** Returns the corner cell that is opposite the grabbed handle, or null if `pointer` is on no handle. */
function findFixedCorner(layout: GridLayout, selection: Selection, pointer: Pointer): Cell | null {
  const rect = getSelectionRect(layout, selection);
  const isLeft = pointer.x < rect.x + rect.width / 2;
  const isTop = pointer.y < rect.y + rect.height / 2;
  const distance = Math.hypot(
    pointer.x - rect.x - (isLeft ? 0 : rect.width),
    pointer.y - rect.y - (isTop ? 0 : rect.height),
  );
  // The handles leave the middle of a small selection free for moving it.
  const maxDistance = containsPoint(rect, pointer)
    ? Math.min(pointer.hitRadius, rect.width / 3, rect.height / 3)
    : pointer.hitRadius;
  if (distance > maxDistance) return null;
  const range = getSelectionRange(layout, selection);
  return { row: isTop ? range.endRow : range.startRow, column: isLeft ? range.endColumn : range.startColumn };
}

function beginMarquee(
  editor: Editor,
  pointer: Pointer,
  fixedCorner: Cell,
  selectionAfterTap: Selection | null,
): ToolGesture {
  const { layout } = editor.store.getState();
  let lastCell = findClampedCell(layout, pointer);
  let selection = selectionAfterTap;
  return {
    movePointer(point) {
      const cell = findClampedCell(layout, point);
      if (isSameCell(cell, lastCell)) return null;
      lastCell = cell;
      const range = createCellRange(fixedCorner, cell);
      selection = selectCellRange(layout, range);
      return { selection, measurement: measureCellRange(range) };
    },
    commitGesture: () => editor.store.setState({ selection, floating: null }),
  };
}

function beginMove(editor: Editor, pointer: Pointer, selection: Selection): ToolGesture {
  const { layout } = editor.store.getState();
  const floating = liftSelection(editor, selection);
  const { fragment, basePattern } = floating;
  const cells = basePattern.cells.slice();
  let { placement } = floating;
  return {
    movePointer(point) {
      const offsetX = floating.placement.offsetX + (2 * (point.x - pointer.x)) / layout.columnPitch;
      const offsetY = floating.placement.offsetY + 2 * (getRowAt(layout, point.y) - getRowAt(layout, pointer.y));
      const [nearest] = listNearestPlacements(layout, fragment, {
        ...placement,
        offsetX: clampNumber(offsetX, -fragment.bounds.right, 2 * (layout.width - 1) - fragment.bounds.left),
        offsetY: clampNumber(offsetY, -fragment.bounds.bottom, 2 * (layout.height - 1) - fragment.bounds.top),
      });
      if (nearest.offsetX === placement.offsetX && nearest.offsetY === placement.offsetY) return null;
      placement = nearest;
      cells.set(basePattern.cells);
      stampFragment(layout, cells, fragment, placement);
      return { cells, selection: getPlacedBounds(fragment, placement) };
    },
    commitGesture() {
      if (placement !== floating.placement) commitFloating(editor, { ...floating, placement, mirrorOrigin: null });
    },
  };
}

export function beginSelect(editor: Editor, pointer: Pointer): ToolGesture {
  const { layout, selection } = editor.store.getState();
  const cell = findClampedCell(layout, pointer);
  if (!selection) {
    const isOnGrid = isInsideGrid(layout, findCellAt(layout, pointer));
    return beginMarquee(editor, pointer, cell, isOnGrid ? selectCellRange(layout, createCellRange(cell, cell)) : null);
  }
  const fixedCorner = findFixedCorner(layout, selection, pointer);
  if (fixedCorner) return beginMarquee(editor, pointer, fixedCorner, selection);
  if (containsPoint(getSelectionRect(layout, selection), pointer)) return beginMove(editor, pointer, selection);
  return beginMarquee(editor, pointer, cell, null);
}
