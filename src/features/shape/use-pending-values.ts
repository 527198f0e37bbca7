import { useEffect, useState } from 'react';

import { MAX_UNDO_STEP_COUNT } from '@/domain/editor/history';
import type { Editor } from '@/domain/editor/types';

/** Holds the values of a page until it applies them. Meanwhile Undo and Redo step through them. */
export function usePendingValues<Values extends object>(
  editor: Editor,
  createInitialValues: () => Values,
): [values: Values, changeValues: (change: Partial<Values>) => void] {
  const [{ steps, index }, setHistory] = useState(() => ({ steps: [createInitialValues()], index: 0 }));

  useEffect(() => {
    function moveToStep(targetIndex: number): void {
      editor.cancelGesture();
      if (targetIndex in steps) setHistory({ steps, index: targetIndex });
    }
    editor.store.setState({
      overrideHistory: {
        canUndo: index > 0,
        canRedo: index < steps.length - 1,
        undoEdit: () => moveToStep(index - 1),
        redoEdit: () => moveToStep(index + 1),
      },
    });
    return () => editor.store.setState({ overrideHistory: null });
  }, [editor, steps, index]);

  function changeValues(change: Partial<Values>): void {
    setHistory((history) => {
      const [initialValues, ...laterSteps] = history.steps.slice(0, history.index + 1);
      const keptSteps = [...laterSteps, { ...history.steps[history.index], ...change }].slice(-MAX_UNDO_STEP_COUNT);
      return { steps: [initialValues, ...keptSteps], index: keptSteps.length };
    });
  }

  return [steps[index], changeValues];
}
