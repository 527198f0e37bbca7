import type { Editor, Pointer, Tool } from '@/domain/editor/types';
import { beginStrandStroke, findStrandBead } from '@/domain/pendant/strand-tools';

import { selectStrandBead, useStrandSelection } from './store';

/** Returns the tool for a press that begins on a strand bead, or undefined to leave the press to the current tool. */
export function findStrandTool(editor: Editor, pointer: Pointer): Tool | undefined {
  const { toolId } = editor.store.getState();
  const bead = findStrandBead(editor, pointer);
  if (!bead || toolId === 'eyedropper') return undefined;
  if (toolId !== 'select' && useStrandSelection.getState().position === null) return beginStrandStroke;
  return () => ({ movePointer: () => null, commitGesture: () => selectStrandBead(bead.position) });
}
