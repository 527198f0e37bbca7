import { isInsideOutline } from '../../grid/grid-layout';
import { getCellIndex } from '../../grid/lattice';
import type { Cell } from '../../pattern/types';
import type { RowRange } from '../../shape/sections';
import { listSymmetricCells } from '../symmetry';
import type { Draft, Editor } from '../types';

/** A gesture's private copy of the cells. Painting applies the symmetry and skips cells outside the outline. */
export interface PaintBuffer {
  cells: Uint16Array;
  paintCell(cell: Cell): void;
  /** The columns are inclusive and must lie inside the grid. */
  paintRow(row: number, startColumn: number, endColumn: number): void;
  /** Reverts `paintCell` and `paintRow`. */
  resetCells(): void;
  getDraft(): Draft;
  commitCells(): void;
}

export function createPaintBuffer(editor: Editor, colorIndex: number): PaintBuffer {
  const { pattern, layout, symmetry } = editor.store.getState();
  const cells = pattern.cells.slice();
  let paintedRows: RowRange | undefined;

  function markRowPainted(row: number): void {
    paintedRows ??= { startRow: row, endRow: row };
    if (row < paintedRows.startRow) paintedRows.startRow = row;
    if (row > paintedRows.endRow) paintedRows.endRow = row;
  }

  function paintCell(cell: Cell): void {
    for (const target of listSymmetricCells(layout, symmetry, cell)) {
      if (!isInsideOutline(layout, target)) continue;
      cells[getCellIndex(layout, target)] = colorIndex;
      markRowPainted(target.row);
    }
  }

  function paintRow(row: number, startColumn: number, endColumn: number): void {
    const startIndex = row * layout.width + startColumn;
    const endIndex = row * layout.width + endColumn + 1;
    if (symmetry.mode === 'off' && !layout.outline.subarray(startIndex, endIndex).includes(0)) {
      cells.fill(colorIndex, startIndex, endIndex);
      markRowPainted(row);
    } else {
      for (let column = startColumn; column <= endColumn; column += 1) paintCell({ row, column });
    }
  }

  function resetCells(): void {
    if (!paintedRows) return;
    const startIndex = paintedRows.startRow * layout.width;
    cells.set(pattern.cells.subarray(startIndex, (paintedRows.endRow + 1) * layout.width), startIndex);
    paintedRows = undefined;
  }

  return {
    cells,
    paintCell,
    paintRow,
    resetCells,
    getDraft: () => ({ cells, paintedRows }),
    commitCells: () => editor.applyEdit((current) => ({ ...current, cells })),
  };
}
