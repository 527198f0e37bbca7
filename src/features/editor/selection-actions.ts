/** Selection commands that use the clipboard or talk to the user. */
import { requestChoice, showAlert } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { MAX_COLOR_COUNT } from '@/domain/color/types';
import { copySelection, pasteContent } from '@/domain/editor/selection/clipboard';
import { type Direction, planMirror, reverseSelection } from '@/domain/editor/selection/mirror';
import { getSelectionRect } from '@/domain/editor/selection/selection';
import { clearSelectedBeads, deselectAll } from '@/domain/editor/selection/selection-commands';
import type { Editor } from '@/domain/editor/types';
import { findClampedCell } from '@/domain/grid/cell-range';
import { formatCount } from '@/domain/text';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { convertToGridPoint, getClearCenter, isRectVisible } from '@/rendering/viewport/viewport';

import { useClipboard } from './store';

export function copyToClipboard(editor: Editor): void {
  const { selection } = editor.store.getState();
  if (!selection) return;
  const content = copySelection(editor, selection);
  const beadCount = content.fragment.colorIndexes.length;
  if (beadCount > 0) useClipboard.setState({ content });
  showToast(beadCount > 0 ? `${formatCount(beadCount, 'bead')} ready to paste` : 'There are no beads in the selection');
}

export function cutToClipboard(editor: Editor): void {
  copyToClipboard(editor);
  clearSelectedBeads(editor);
}

export function pasteFromClipboard(editor: Editor, { viewport, frame }: ViewportController): void {
  const { content } = useClipboard.getState();
  if (!content) {
    showToast('Copy some beads first');
    return;
  }
  const { layout, selection } = editor.store.getState();
  // A paste lands on the selection, which the user may have panned away from.
  if (selection && !isRectVisible(frame, viewport.get(), getSelectionRect(layout, selection))) deselectAll(editor);
  const center = findClampedCell(layout, convertToGridPoint(viewport.get(), getClearCenter(frame)));
  if (!pasteContent(editor, content, center)) {
    showAlert(
      'Too many colors',
      `A pattern holds up to ${MAX_COLOR_COUNT} colors. Remove some that you don’t use, then paste again.`,
    );
  }
}

export async function mirrorSelection(editor: Editor, direction: Direction): Promise<void> {
  const { selection, floating } = editor.store.getState();
  if (!selection) return;
  const { outsideCount, applyMirror } = planMirror(editor, selection, direction);
  // A paste loses no bead until it is placed, and a reversal would also move the beads under it.
  if (outsideCount === 0 || floating?.paste) {
    applyMirror();
    return;
  }
  const choice = await requestChoice({
    title: `${formatCount(outsideCount, 'bead')} won’t fit`,
    message:
      'A true mirror image reaches past the edge of the piece. Reversing the beads in place keeps them all, but can bend the shape.',
    choices: [
      { label: 'Reverse in place', value: 'reverse' },
      { label: 'Mirror anyway', value: 'mirror', variant: 'secondary' },
    ],
  });
  if (choice === 'reverse') reverseSelection(editor, selection, direction);
  // The pattern can be reloaded while the dialog is open, so the plan is made again.
  if (choice === 'mirror') planMirror(editor, selection, direction).applyMirror();
}
