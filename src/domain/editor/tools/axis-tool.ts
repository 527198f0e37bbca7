import { getRowAt } from '../../grid/positions';
import { snapAxes, type SymmetryAxes } from '../symmetry';
import type { Editor, ToolGesture } from '../types';

/** Drags one symmetry axis. */
export function beginAxisDrag(editor: Editor, axis: keyof SymmetryAxes): ToolGesture {
  const { pattern, layout } = editor.store.getState();
  let { symmetry } = editor.store.getState();
  return {
    movePointer(point) {
      const axes = snapAxes(pattern, {
        columnSum: (2 * point.x) / layout.columnPitch - 1,
        rowSum: 2 * getRowAt(layout, point.y) - 1,
      });
      symmetry = { ...symmetry, [axis]: axes[axis] };
      return { symmetry };
    },
    commitGesture: () => editor.store.setState({ symmetry }),
  };
}
