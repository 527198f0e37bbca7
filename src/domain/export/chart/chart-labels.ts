/** The numbers around a chart. */
import { type Chart, type ChartView, getRangeBounds, isInsideRange, locateCell } from './chart';
import { drawChartMarks, GUIDE_INTERVAL } from './chart-marks';
import type { CellRange } from '../../grid/cell-range';
import { getCellAtIndex } from '../../grid/lattice';
import { getRowTop } from '../../grid/positions';
import { listRowLabels, type RowLabel } from '../../weave/step-labels';
import { createText, INK, type Shape, TEXT_STYLES } from '../drawing/shapes';

/** The room that the numbers take on each side of the beads. */
export const LABEL_MARGIN = { x: 21, y: 13 };

const LABEL_GAP = 4;
const DIGIT_HEIGHT = 5;
const MIN_ROW_LABEL_SPACING = 7;
const DIGIT_SPACING = 4.3;
const LABEL_INTERVALS = [1, 2, 5, 10, 20, 50];
const EMPHASIZED_STYLE = { ...TEXT_STYLES.ruler, font: 'semibold', color: INK.text } as const;

/** Returns how many lines of `pitch` points must lie between two labels. */
function findLabelInterval(pitch: number, minSpacing: number): number {
  return LABEL_INTERVALS.find((interval) => interval * pitch >= minSpacing) ?? 100;
}

export function listRangeRowLabels({ steps }: Chart, range: CellRange): RowLabel[] {
  return listRowLabels(steps).filter(({ centerRow }) => centerRow > range.startRow && centerRow <= range.endRow + 1);
}

/** Returns the left and right edges of the beads that lie level with `centerRow`, so that its number can follow a shape. */
function findRowEdges({ layout }: Chart, view: ChartView, centerRow: number): [left: number, right: number] {
  const { startColumn, endColumn, endRow } = view.range;
  const upperRow = Math.ceil(centerRow - (layout.offsetLines === 'columns' ? 1.5 : 1));
  const rows = [Math.max(upperRow, 0), Math.min(Math.floor(centerRow), endRow)];
  const centers = rows.flatMap((row) => {
    const cells = layout.outline.subarray(row * layout.width + startColumn, row * layout.width + endColumn + 1);
    const offsets = cells.includes(1) ? [cells.indexOf(1), cells.lastIndexOf(1)] : [0, cells.length - 1];
    return offsets.map((offset) => locateCell(layout, view, row, startColumn + offset).x);
  });
  const pitch = layout.columnPitch * view.scale;
  const width = getRangeBounds(layout, view.range).width * view.scale;
  const [left, right] = [Math.min(...centers) - pitch / 2, Math.max(...centers) + pitch / 2];
  // The half-bead steps of an offset edge would only make the column of numbers ragged.
  return [left < 0.75 * pitch ? 0 : left, width - right < 0.75 * pitch ? width : right];
}

/** A number stands on the side where its row starts. If only some fit, they stand on both sides. */
function drawRowNumbers(chart: Chart, view: ChartView): Shape[] {
  const { range, scale } = view;
  const { layout, steps } = chart;
  const bounds = getRangeBounds(layout, range);
  const rowsPerPitch = layout.offsetLines === 'columns' ? 2 : 1;
  const pitch = layout.rowPitch * scale;
  const interval =
    pitch >= MIN_ROW_LABEL_SPACING ? 1 : findLabelInterval(pitch / rowsPerPitch, 2 * MIN_ROW_LABEL_SPACING);
  const reversedNumbers = new Set(
    steps.flatMap(({ direction, number, rowCount }) => (direction === 'rightToLeft' ? number + rowCount - 1 : [])),
  );
  return listRangeRowLabels(chart, range).flatMap(({ number, centerRow }) => {
    if (number % interval !== 0) return [];
    const y = (getRowTop(layout, centerRow) - bounds.y) * scale + DIGIT_HEIGHT / 2;
    const style = number % (GUIDE_INTERVAL * interval) === 0 ? EMPHASIZED_STYLE : TEXT_STYLES.ruler;
    const [left, right] = findRowEdges(chart, view, centerRow);
    const leftLabel = createText(String(number), left - LABEL_GAP, y, style, 'end');
    const rightLabel = createText(String(number), right + LABEL_GAP, y, style);
    if (interval > 1) return [leftLabel, rightLabel];
    return reversedNumbers.has(number) ? rightLabel : leftLabel;
  });
}

function findColumnInterval({ layout }: Chart, { scale }: ChartView): number {
  return findLabelInterval(layout.columnPitch * scale, (String(layout.width).length + 0.5) * DIGIT_SPACING);
}

function drawColumnNumbers(chart: Chart, view: ChartView): Shape[] {
  const { startRow, startColumn, endColumn } = view.range;
  const minInterval = findColumnInterval(chart, view);
  const interval = minInterval === 2 ? 5 : minInterval;
  const labels: Shape[] = [];
  for (let column = startColumn; column <= endColumn; column += 1) {
    if (column > 0 && (column + 1) % interval !== 0) continue;
    const { x } = locateCell(chart.layout, view, startRow, column);
    labels.push(createText(String(column + 1), x, -LABEL_GAP, TEXT_STYLES.ruler, 'middle'));
  }
  return labels;
}

/** A strand's number stands under its last bead within the view. */
function drawFringeNumbers(chart: Chart, view: ChartView): Shape[] {
  const { layout, steps } = chart;
  const strands = steps.filter((step) => step.kind === 'fringe');
  const interval = findLabelInterval(layout.columnPitch * view.scale, String(strands.length).length * DIGIT_SPACING);
  return strands.flatMap(({ number, cellIndexes }) => {
    if (cellIndexes.length === 0 || number % interval !== 0) return [];
    const tip = getCellAtIndex(layout, cellIndexes[cellIndexes.length - 1]);
    const row = Math.min(tip.row, view.range.endRow);
    if (row < layout.fringeStartRow || !isInsideRange(view.range, { row, column: tip.column })) return [];
    const { x, y } = locateCell(layout, view, row, tip.column);
    const baseline = y + (layout.fringePitch * view.scale) / 2 + DIGIT_HEIGHT + 3;
    return createText(String(number), x, baseline, EMPHASIZED_STYLE, 'middle');
  });
}

export function drawChartLabels(chart: Chart, view: ChartView): Shape[] {
  const layers = [drawChartMarks, drawRowNumbers, drawColumnNumbers, drawFringeNumbers];
  return layers.flatMap((drawLayer) => drawLayer(chart, view));
}
