import { isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex } from '../../grid/lattice';
import type { Cell } from '../../pattern/types';
import { listSymmetricCells } from '../symmetry';
import type { Editor } from '../types';

/** A gesture's private copy of the cells. Painting applies the symmetry and skips cells outside the outline. */
export interface PaintBuffer {
  cells: Uint16Array;
  paintCell(cell: Cell): void;
  /** The columns are inclusive and must lie inside the grid. */
  paintRow(row: number, startColumn: number, endColumn: number): void;
  resetCells(): void;
  commitCells(): void;
}

export function createPaintBuffer(editor: Editor, colorIndex: number): PaintBuffer {
  const { pattern, layout, symmetry } = editor.store.getState();
  const cells = pattern.cells.slice();

  function paintCell(cell: Cell): void {
    for (const target of listSymmetricCells(layout, symmetry, cell)) {
      if (isInsideOutline(layout, target)) cells[getCellIndex(layout, target)] = colorIndex;
    }
  }

  function paintRow(row: number, startColumn: number, endColumn: number): void {
    const startIndex = row * layout.width + startColumn;
    const endIndex = row * layout.width + endColumn + 1;
    if (symmetry.mode === 'off' && !layout.outline.subarray(startIndex, endIndex).includes(0)) {
      cells.fill(colorIndex, startIndex, endIndex);
    } else {
      for (let column = startColumn; column <= endColumn; column += 1) paintCell({ row, column });
    }
  }

  return {
    cells,
    paintCell,
    paintRow,
    resetCells: () => cells.set(pattern.cells),
    commitCells: () => editor.applyEdit((current) => ({ ...current, cells })),
  };
}
