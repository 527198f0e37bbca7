/** Paints the mask of a custom section on the canvas. */
import { buildMask, convertToCustom } from './mask';
import { containsRow, type RowRange } from './sections';
import { listSymmetricCells } from '../editor/symmetry';
import { createStrokeTracer } from '../editor/tools/trace-line';
import type { Editor, ToolGesture } from '../editor/types';
import type { GridLayout } from '../grid/grid-layout';
import { getCellIndex, isInsideGrid } from '../grid/lattice';
import { isMeshOpening } from '../grid/outline';
import { type Cell, EMPTY_CELL, type Pattern, type Section } from '../pattern/types';

export type MaskBrush = 'cut' | 'restore';

function canHoldBead({ isMesh, fringeStartRow }: GridLayout, row: number, column: number): boolean {
  return !isMesh || row >= fringeStartRow || !isMeshOpening(row, column);
}

/**
 * `layout` is that of `pattern` with `section` applied. Returns an outline of the cells that it lacks: those that hold a
 * bead in `pattern`, and those that a stroke on the section's mask can restore.
 */
export function buildCutOutline({ cells }: Pattern, layout: GridLayout, section: Section): Uint8Array {
  const { outline, width } = layout;
  const cutOutline = new Uint8Array(outline.length);
  for (let index = outline.indexOf(0); index !== -1; index = outline.indexOf(0, index + 1)) {
    const row = Math.floor(index / width);
    const isInMask = section.shape === 'custom' && containsRow(section, row);
    if (cells[index] !== EMPTY_CELL || (isInMask && canHoldBead(layout, row, index % width))) cutOutline[index] = 1;
  }
  return cutOutline;
}

/** A strand has no gaps: cutting a fringe cell cuts those below it, and restoring one restores those above it. */
function getAffectedRows({ fringeStartRow }: GridLayout, section: Section, brush: MaskBrush, row: number): RowRange {
  if (row < fringeStartRow) return { startRow: row, endRow: row };
  return brush === 'cut'
    ? { startRow: row, endRow: section.endRow }
    : { startRow: Math.max(section.startRow, fringeStartRow), endRow: row };
}

/**
 * The editor must be previewing `section`. The stroke does not change the pattern: it passes the painted section to
 * `onPaint`, so a bead that is cut and then restored keeps its color.
 */
export function beginMaskStroke(
  editor: Editor,
  section: Section,
  brush: MaskBrush,
  onPaint: (section: Section) => void,
): ToolGesture {
  const { pattern, visiblePattern, layout, symmetry } = editor.store.getState();
  const mask = buildMask(visiblePattern);
  const draft = {
    cells: pattern.cells,
    outline: layout.outline.slice(),
    cutOutline: buildCutOutline(pattern, layout, section),
  };
  const maskValue = brush === 'restore' ? 1 : 0;
  const traceStroke = createStrokeTracer(layout);
  let hasChanged = false;

  function paintCell({ row: touchedRow, column }: Cell): void {
    if (!containsRow(section, touchedRow) || !isInsideGrid(layout, { row: touchedRow, column })) return;
    const { startRow, endRow } = getAffectedRows(layout, section, brush, touchedRow);
    for (let row = startRow; row <= endRow; row += 1) {
      if (mask[row][column] === maskValue || !canHoldBead(layout, row, column)) continue;
      const index = getCellIndex(layout, { row, column });
      mask[row][column] = maskValue;
      draft.outline[index] = maskValue;
      draft.cutOutline[index] = 1 - maskValue;
      hasChanged = true;
    }
  }

  return {
    movePointer(point) {
      const cells = traceStroke(point);
      if (cells.length === 0) return null;
      for (const cell of cells) listSymmetricCells(layout, symmetry, cell).forEach(paintCell);
      return { ...draft };
    },
    commitGesture() {
      if (hasChanged) onPaint(convertToCustom(section, mask));
    },
  };
}
