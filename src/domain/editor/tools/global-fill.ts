import { fillEmptyBeads, replaceColor } from '../../color/pattern-color-edits';
import { isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex } from '../../grid/lattice';
import { findCellAt } from '../../grid/positions';
import { EMPTY_CELL } from '../../pattern/types';
import type { Editor, Pointer, ToolGesture } from '../types';

/** Recolors every bead of the color at `pointer`, connected or not, and those of a pendant's strand too. */
export function beginGlobalFill(editor: Editor, pointer: Pointer): ToolGesture | null {
  const { pattern, layout, colorIndex } = editor.store.getState();
  const cell = findCellAt(layout, pointer);
  if (!isInsideOutline(layout, cell)) return null;
  const sourceIndex = pattern.cells[getCellIndex(layout, cell)];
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
