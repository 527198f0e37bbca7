import { measureCellRange } from '../../grid/cell-range';
import { EMPTY_CELL } from '../../pattern/types';
import type { Editor } from '../types';
import { extractFragment, type FloatingFragment, stampFragment } from './fragment';
import { getPlacedBounds, IDENTITY_PLACEMENT } from './placement';
import { getSelectionRange, selectCellRange, type Selection, visitSelectedCells } from './selection';

export function selectAll(editor: Editor): void {
  const { layout } = editor.store.getState();
  const range = { startRow: 0, startColumn: 0, endRow: layout.height - 1, endColumn: layout.width - 1 };
  editor.selectTool('select');
  editor.store.setState({ selection: selectCellRange(layout, range), floating: null });
}

/** Shrinks a selection of the whole grid, which leaves no room for copies, to the bounds of its beads. */
export function trimFullSelection(editor: Editor): void {
  const { layout, pattern, selection } = editor.store.getState();
  if (!selection) return;
  const { columnCount, rowCount } = measureCellRange(getSelectionRange(layout, selection));
  if (columnCount < layout.width || rowCount < layout.height) return;
  const bounds = { left: Infinity, top: Infinity, right: -1, bottom: -1 };
  visitSelectedCells(layout, selection, (index, x, y) => {
    if (pattern.cells[index] === EMPTY_CELL) return;
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  });
  if (bounds.right >= 0) editor.store.setState({ selection: bounds, floating: null });
}

export function deselectAll(editor: Editor): void {
  editor.store.setState({ selection: null, floating: null });
}

/** Returns the floating fragment, or else the beads of `selection` as one. It does not change the editor. */
export function liftSelection(editor: Editor, selection: Selection): FloatingFragment {
  const { floating, layout, pattern } = editor.store.getState();
  if (floating) return floating;
  const { fragment, remainingCells } = extractFragment(layout, pattern.cells, selection);
  return {
    fragment,
    placement: IDENTITY_PLACEMENT,
    basePattern: { ...pattern, cells: remainingCells },
    mirrorOrigin: null,
    paste: null,
  };
}

export function stampFloating(
  editor: Editor,
  floating: FloatingFragment,
  maxOutsideCount?: number,
): { cells: Uint16Array; outsideCount: number } {
  const cells = floating.basePattern.cells.slice();
  const outsideCount = stampFragment(
    editor.store.getState().layout,
    cells,
    floating.fragment,
    floating.placement,
    maxOutsideCount,
  );
  return { cells, outsideCount };
}

/** Writes `floating` into the pattern and keeps it movable. */
export function commitFloating(
  editor: Editor,
  floating: FloatingFragment,
  { cells, outsideCount } = stampFloating(editor, floating),
): void {
  editor.applyEdit(() => ({ ...floating.basePattern, cells }), floating.paste?.mergeKey);
  editor.store.setState({
    floating: { ...floating, outsideCount },
    selection: getPlacedBounds(floating.fragment, floating.placement),
  });
}

/** Removes the selected beads. Under a floating fragment, the covered beads come back. */
export function clearSelectedBeads(editor: Editor): void {
  const { selection } = editor.store.getState();
  if (!selection) return;
  const { basePattern, paste } = liftSelection(editor, selection);
  editor.applyEdit(() => paste?.previousPattern ?? basePattern, paste?.mergeKey);
}
