/** Line and rectangle: each move redraws the shape between the first and the current cell. */
import { createCellRange, findClampedCell, measureCellRange } from '../../grid/cell-range';
import { isInsideOutline } from '../../grid/grid-layout';
import { isInsideGrid, isSameCell } from '../../grid/lattice';
import { findCellAt } from '../../grid/positions';
import type { Cell } from '../../pattern/types';
import type { Draft, Editor, Pointer, ToolGesture } from '../types';
import { createPaintBuffer, type PaintBuffer } from './paint-buffer';
import { traceLine } from './trace-line';

type PaintShape = (buffer: PaintBuffer, start: Cell, end: Cell) => Draft['measurement'];

function beginShape(editor: Editor, pointer: Pointer, paintShape: PaintShape): ToolGesture {
  const { layout, colorIndex } = editor.store.getState();
  const buffer = createPaintBuffer(editor, colorIndex);
  const start = findClampedCell(layout, pointer);
  let lastEnd: Cell | null = null;
  return {
    movePointer(point) {
      const end = findClampedCell(layout, point);
      const hasEnteredGrid = lastEnd !== null || isInsideGrid(layout, findCellAt(layout, point));
      if (!hasEnteredGrid || isSameCell(end, lastEnd)) return null;
      lastEnd = end;
      buffer.resetCells();
      const measurement = paintShape(buffer, start, end);
      return { ...buffer.getDraft(), measurement };
    },
    commitGesture: buffer.commitCells,
  };
}

export function beginLine(editor: Editor, pointer: Pointer): ToolGesture {
  const { layout } = editor.store.getState();
  return beginShape(editor, pointer, (buffer, start, end) => {
    const cells = traceLine(layout, start, end);
    cells.forEach(buffer.paintCell);
    const beadCount = cells.filter((cell) => isInsideOutline(layout, cell)).length;
    return { ...measureCellRange(createCellRange(start, end)), beadCount };
  });
}

export function beginRectangle(editor: Editor, pointer: Pointer): ToolGesture {
  const { isRectangleFilled } = editor.store.getState();
  return beginShape(editor, pointer, (buffer, start, end) => {
    const range = createCellRange(start, end);
    for (let row = range.startRow; row <= range.endRow; row += 1) {
      if (isRectangleFilled || row === range.startRow || row === range.endRow) {
        buffer.paintRow(row, range.startColumn, range.endColumn);
      } else {
        buffer.paintCell({ row, column: range.startColumn });
        buffer.paintCell({ row, column: range.endColumn });
      }
    }
    return measureCellRange(range);
  });
}
