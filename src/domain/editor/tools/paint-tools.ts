/** Pencil, eraser, fill and eyedropper. */
import { isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex } from '../../grid/lattice';
import { findCellAt, type GridPoint } from '../../grid/positions';
import { EMPTY_CELL } from '../../pattern/types';
import { findStrandBead } from '../../pendant/strand-tools';
import { listSymmetricCells } from '../symmetry';
import type { Editor, Pointer, ToolGesture } from '../types';
import { fillRegion } from './flood-fill';
import { createPaintBuffer } from './paint-buffer';
import { createStrokeTracer } from './trace-line';

export function beginStroke(editor: Editor, colorIndex: number): ToolGesture {
  const { layout } = editor.store.getState();
  const buffer = createPaintBuffer(editor, colorIndex);
  const traceStroke = createStrokeTracer(layout);
  return {
    movePointer(point) {
      const cells = traceStroke(point);
      if (cells.length === 0) return null;
      cells.forEach(buffer.paintCell);
      return buffer.getDraft();
    },
    commitGesture: buffer.commitCells,
  };
}

/** Fills on release, so that the first finger of a pinch does no work. */
export function beginFill(editor: Editor, pointer: Pointer): ToolGesture {
  return {
    movePointer: () => null,
    commitGesture() {
      const { layout, symmetry, colorIndex } = editor.store.getState();
      const buffer = createPaintBuffer(editor, colorIndex);
      for (const cell of listSymmetricCells(layout, symmetry, findCellAt(layout, pointer))) {
        fillRegion(layout, buffer.cells, cell, colorIndex);
      }
      buffer.commitCells();
    },
  };
}

/** Returns `EMPTY_CELL` if there is no bead at `point`. */
export function getColorIndexAt(editor: Editor, point: GridPoint): number {
  const strandBead = findStrandBead(editor, point);
  if (strandBead) return strandBead.colorIndex;
  const { layout, visiblePattern } = editor.store.getState();
  const cell = findCellAt(layout, point);
  return isInsideOutline(layout, cell) ? visiblePattern.cells[getCellIndex(layout, cell)] : EMPTY_CELL;
}

export function beginColorPick(editor: Editor): ToolGesture {
  let colorIndex = EMPTY_CELL;
  return {
    movePointer(point) {
      colorIndex = getColorIndexAt(editor, point);
      return null;
    },
    commitGesture() {
      if (colorIndex !== EMPTY_CELL) editor.selectColor(colorIndex);
    },
  };
}
