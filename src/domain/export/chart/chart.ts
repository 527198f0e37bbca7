import type { CellRange } from '../../grid/cell-range';
import { buildGridLayout, type GridLayout } from '../../grid/grid-layout';
import { getCellCenter, getRowTop, type GridPoint } from '../../grid/positions';
import type { Cell, Pattern } from '../../pattern/types';
import type { WeaveStep } from '../../weave/types';
import { buildWeaveSteps } from '../../weave/weave-steps';
import type { Rect } from '../drawing/shapes';

/** A pattern with the derived data that every export reads. */
export interface Chart {
  pattern: Pattern;
  layout: GridLayout;
  steps: WeaveStep[];
  /** Every cell. */
  range: CellRange;
}

/** The part of a chart to draw. The top left corner of `range` is the origin. */
export interface ChartView {
  range: CellRange;
  /** Points for each millimeter. */
  scale: number;
}

export function buildChart(pattern: Pattern): Chart {
  return {
    pattern,
    layout: buildGridLayout(pattern),
    steps: buildWeaveSteps(pattern),
    range: { startRow: 0, endRow: pattern.height - 1, startColumn: 0, endColumn: pattern.width - 1 },
  };
}

/** Returns the bounds of `range` in millimeters, with room for its offset lines. */
export function getRangeBounds(layout: GridLayout, range: CellRange): Rect {
  const { columnPitch, rowPitch, offsetLines } = layout;
  const y = getRowTop(layout, range.startRow);
  return {
    x: range.startColumn * columnPitch,
    y,
    width: (range.endColumn - range.startColumn + (offsetLines === 'rows' ? 1.5 : 1)) * columnPitch,
    height: getRowTop(layout, range.endRow + 1) - y + (offsetLines === 'columns' ? rowPitch / 2 : 0),
  };
}

/** Returns the scale at which the shorter side of a bead measures `beadSize` points. */
export function getScaleForBeadSize(layout: GridLayout, beadSize: number): number {
  return beadSize / Math.min(layout.beadLength, layout.beadDiameter);
}

/** Returns the center of a cell in the coordinates of `view`. */
export function locateCell(layout: GridLayout, { range, scale }: ChartView, row: number, column: number): GridPoint {
  const { x, y } = getCellCenter(layout, row, column);
  return {
    x: (x - range.startColumn * layout.columnPitch) * scale,
    y: (y - getRowTop(layout, range.startRow)) * scale,
  };
}

export function isInsideRange(range: CellRange, { row, column }: Cell): boolean {
  return row >= range.startRow && row <= range.endRow && column >= range.startColumn && column <= range.endColumn;
}
