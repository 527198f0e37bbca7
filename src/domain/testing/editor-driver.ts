/** Drives a headless editor with pointer events. Positions are [row, column]. */
import { formatRows } from './pattern-rows';
import type { Selection } from '../editor/selection/selection';
import type { Editor, ToolId } from '../editor/types';
import { getCellCenter } from '../grid/positions';

export type Position = readonly [row: number, column: number];

/** Presses the first position and moves through the others, without releasing. */
export function pressCells(editor: Editor, ...positions: Position[]): void {
  const { layout } = editor.store.getState();
  const [firstPoint, ...points] = positions.map(([row, column]) => getCellCenter(layout, row, column));
  editor.beginGesture({ ...firstPoint, hitRadius: 0 });
  points.forEach(editor.moveGesture);
}

export function dragTool(editor: Editor, toolId: ToolId, ...positions: Position[]): void {
  editor.selectTool(toolId);
  pressCells(editor, ...positions);
  editor.endGesture();
}

export function getSelection(editor: Editor): Selection {
  const { selection } = editor.store.getState();
  if (!selection) throw new Error('The editor has no selection');
  return selection;
}

export function selectCells(editor: Editor, corner: Position, oppositeCorner: Position): Selection {
  editor.store.setState({ selection: null, floating: null });
  dragTool(editor, 'select', corner, oppositeCorner);
  return getSelection(editor);
}

export function getRows(editor: Editor): string[] {
  return formatRows(editor.store.getState().pattern);
}
