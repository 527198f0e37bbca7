import { hideToast, showToast } from '@/components/overlays/toast';
import type { Editor } from '@/domain/editor/types';

/** Reports the edit that `editor` just applied. The next edit hides the toast, whose Undo would revert that one. */
export function showUndoToast(editor: Editor, message: string): void {
  showToast(message, { label: 'Undo', onPress: editor.undoEdit });
  const unsubscribe = editor.store.subscribe((state, previousState) => {
    if (state.pattern === previousState.pattern) return;
    unsubscribe();
    hideToast();
  });
}
