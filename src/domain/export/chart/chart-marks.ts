/** The lines drawn over a chart's beads. */
import { type Chart, type ChartView, getRangeBounds, isInsideRange, locateCell } from './chart';
import { isInsideOutline } from '../../grid/grid-layout';
import { getRowTop } from '../../grid/positions';
import { INK, type Shape } from '../drawing/shapes';

export const GUIDE_INTERVAL = 10;

/** In points. Guides would hide smaller beads. */
const MIN_GUIDE_PITCH = 7;

/** A dark line on a light one shows on beads of any color. Its width follows `pitch`, which is in points. */
function drawHaloedLine(pathData: string, pitch: number): Shape[] {
  if (pathData === '') return [];
  return [
    { kind: 'stroke', pathData, color: INK.paper, width: 0.2 * pitch },
    { kind: 'stroke', pathData, color: INK.text, width: 0.1 * pitch },
  ];
}

/** Lines after every tenth row and column. Only straight grids have a gap for them to run in. */
function drawGuides({ layout }: Chart, { range, scale }: ChartView): Shape[] {
  const pitch = Math.min(layout.columnPitch, layout.rowPitch) * scale;
  if (layout.offsetLines !== 'none' || layout.width < 2 * GUIDE_INTERVAL || pitch < MIN_GUIDE_PITCH) return [];
  if (layout.outline.includes(0)) return [];
  const bounds = getRangeBounds(layout, range);
  let pathData = '';
  for (let column = range.startColumn + 1; column <= range.endColumn; column += 1) {
    const x = (column * layout.columnPitch - bounds.x) * scale;
    if (column % GUIDE_INTERVAL === 0) pathData += `M${x} 0v${bounds.height * scale}`;
  }
  for (let row = range.startRow + 1; row <= range.endRow; row += 1) {
    const y = (getRowTop(layout, row) - bounds.y) * scale;
    if (row % GUIDE_INTERVAL === 0) pathData += `M0 ${y}h${bounds.width * scale}`;
  }
  return pathData ? [{ kind: 'stroke', pathData, color: INK.text, width: 0.6 }] : [];
}

/** A line between the woven body and its fringe. */
function drawFringeBoundary({ layout }: Chart, view: ChartView): Shape[] {
  const row = layout.fringeStartRow;
  const [width, height] = [layout.columnPitch * view.scale, layout.fringePitch * view.scale];
  let pathData = '';
  for (let column = view.range.startColumn; isInsideRange(view.range, { row, column }); column += 1) {
    const { x, y } = locateCell(layout, view, row, column);
    if (isInsideOutline(layout, { row, column })) pathData += `M${x - width / 2} ${y - height / 2}h${width}`;
  }
  return drawHaloedLine(pathData, Math.min(width, height));
}

/** A frame around each bead that the pendant strand joins. */
function drawAnchorFrames({ pattern, layout }: Chart, view: ChartView): Shape[] {
  if (pattern.pendantBeads.length === 0) return [];
  const [width, height] = [layout.columnPitch * view.scale, layout.rowPitch * view.scale];
  const frames = [pattern.pendantAnchors.start, pattern.pendantAnchors.end].map((cell) => {
    if (!cell || !isInsideRange(view.range, cell)) return '';
    const { x, y } = locateCell(layout, view, cell.row, cell.column);
    return `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}z`;
  });
  return drawHaloedLine(frames.join(''), Math.min(width, height));
}

export function drawChartMarks(chart: Chart, view: ChartView): Shape[] {
  return [drawGuides, drawFringeBoundary, drawAnchorFrames].flatMap((drawLayer) => drawLayer(chart, view));
}
