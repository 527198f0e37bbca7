import { fillEmptyBeads, replaceColor } from '../../color/pattern-color-edits';
import { isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex } from '../../grid/lattice';
import { findCellAt } from '../../grid/positions';
import { EMPTY_CELL } from '../../pattern/types';
import type { Editor, Pointer, ToolGesture } from '../types';

/** Recolors every bead of `sourceIndex`, connected or not, and those of a pendant's strand too. */
export function beginColorReplacement(editor: Editor, sourceIndex: number): ToolGesture {
  const { colorIndex } = editor.store.getState();
  return {
    movePointer: () => null,
    commitGesture: () =>
      editor.applyEdit((current) =>
        sourceIndex === EMPTY_CELL
          ? fillEmptyBeads(current, colorIndex)
          : replaceColor(current, sourceIndex, colorIndex),
      ),
  };
}

export function beginGlobalFill(editor: Editor, pointer: Pointer): ToolGesture | null {
  const { pattern, layout } = editor.store.getState();
  const cell = findCellAt(layout, pointer);
  if (!isInsideOutline(layout, cell)) return null;
  return beginColorReplacement(editor, pattern.cells[getCellIndex(layout, cell)]);
}
