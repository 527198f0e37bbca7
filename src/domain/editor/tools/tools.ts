import { EMPTY_CELL } from '../../pattern/types';
import type { Tool, ToolId } from '../types';
import { beginGlobalFill } from './global-fill';
import { beginColorPick, beginFill, beginStroke } from './paint-tools';
import { beginSelect } from './select-tool';
import { beginLine, beginRectangle } from './shape-tools';

export const TOOLS: Record<ToolId, Tool> = {
  pencil: (editor) => beginStroke(editor, editor.store.getState().colorIndex),
  eraser: (editor) => beginStroke(editor, EMPTY_CELL),
  fill: (editor, pointer) => (editor.store.getState().isFillGlobal ? beginGlobalFill : beginFill)(editor, pointer),
  eyedropper: beginColorPick,
  line: beginLine,
  rectangle: beginRectangle,
  select: beginSelect,
};

/** The tools that apply the current color. */
export const PAINT_TOOL_IDS: readonly ToolId[] = ['pencil', 'fill', 'line', 'rectangle'];
