import { type Chart, type ChartView, locateCell } from './chart';
import { mapColorsByIndex } from '../../color/color-list';
import type { CellRange } from '../../grid/cell-range';
import { getHoleAngle } from '../../grid/grid-layout';
import { fadeBeadInk, getBeadInk, type InkOptions } from '../drawing/bead-style';
import type { Shape } from '../drawing/shapes';

interface BeadOptions extends InkOptions {
  /** The cells to draw. Defaults to the range of the view. */
  range?: CellRange;
  isFaded?: boolean;
  /** Draws one enlarged bead for each block of `stride` × `stride` cells. */
  stride?: number;
}

interface BeadGroup {
  colorIndex: number;
  holeAngle: number;
  centers: number[];
}

/** Groups the cells of `range` by color and hole angle. */
function groupBeads(
  { pattern: { cells }, layout }: Chart,
  view: ChartView,
  range: CellRange,
  stride: number,
): BeadGroup[] {
  const { outline, width } = layout;
  const columnPitch = layout.columnPitch * view.scale;
  const holeAngles = [...new Set([...layout.holeAngles, layout.fringeHoleAngle])];
  const groups = new Map<number, BeadGroup>();
  const inset = Math.floor(stride / 2);
  for (let row = range.startRow + inset; row <= range.endRow; row += stride) {
    // Within a row, the y and the hole angle depend only on the parity of the column.
    const firstCenters = [0, 1].map((column) => locateCell(layout, view, row, column));
    const angleIndexes = [0, 1].map((column) => holeAngles.indexOf(getHoleAngle(layout, row, column)));
    for (let column = range.startColumn + inset; column <= range.endColumn; column += stride) {
      if (outline[row * width + column] === 0) continue;
      const colorIndex = cells[row * width + column];
      const angleIndex = angleIndexes[column % 2];
      const key = colorIndex * holeAngles.length + angleIndex;
      let group = groups.get(key);
      if (!group) {
        group = { colorIndex, holeAngle: holeAngles[angleIndex], centers: [] };
        groups.set(key, group);
      }
      group.centers.push(firstCenters[0].x + column * columnPitch, firstCenters[column % 2].y);
    }
  }
  return [...groups.values()];
}

export function drawChartBeads(chart: Chart, view: ChartView, options: BeadOptions): Shape[] {
  const { range = view.range, isFaded = false, stride = 1 } = options;
  const { beadShape, beadLength, beadDiameter, fringeBeadLength, fringeHoleAngle } = chart.layout;
  const colorsByIndex = mapColorsByIndex(chart.pattern.colors);
  return groupBeads(chart, view, range, stride).map(({ colorIndex, holeAngle, centers }) => {
    const ink = getBeadInk(colorsByIndex.get(colorIndex), options);
    const style = {
      shape: beadShape,
      length: (holeAngle === fringeHoleAngle ? fringeBeadLength : beadLength) * view.scale * stride,
      diameter: beadDiameter * view.scale * stride,
      angle: (holeAngle * 180) / Math.PI,
      ...(isFaded ? fadeBeadInk(ink) : ink),
    };
    return { kind: 'beads', style, centers };
  });
}
