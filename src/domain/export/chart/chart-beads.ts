import { type Chart, type ChartView, getRangeBounds } from './chart';
import { mapColorsByIndex } from '../../color/color-list';
import { MAX_COLOR_COUNT } from '../../color/types';
import type { CellRange } from '../../grid/cell-range';
import { getHoleAngle } from '../../grid/grid-layout';
import { getCellCenter } from '../../grid/positions';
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
function groupBeads({ pattern, layout }: Chart, view: ChartView, range: CellRange, stride: number): BeadGroup[] {
  const origin = getRangeBounds(layout, view.range);
  const holeAngles = [...new Set([...layout.holeAngles, layout.fringeHoleAngle])];
  const groups = new Map<number, BeadGroup>();
  const inset = Math.floor(stride / 2);
  for (let row = range.startRow + inset; row <= range.endRow; row += stride) {
    for (let column = range.startColumn + inset; column <= range.endColumn; column += stride) {
      const cellIndex = row * layout.width + column;
      if (layout.outline[cellIndex] === 0) continue;
      const colorIndex = pattern.cells[cellIndex];
      const holeAngle = getHoleAngle(layout, row, column);
      const key = holeAngles.indexOf(holeAngle) * (MAX_COLOR_COUNT + 1) + colorIndex;
      let group = groups.get(key);
      if (!group) {
        group = { colorIndex, holeAngle, centers: [] };
        groups.set(key, group);
      }
      const { x, y } = getCellCenter(layout, row, column);
      group.centers.push((x - origin.x) * view.scale, (y - origin.y) * view.scale);
    }
  }
  return [...groups.values()];
}

export function drawChartBeads(chart: Chart, view: ChartView, options: BeadOptions): Shape[] {
  const { range = view.range, isFaded = false, stride = 1 } = options;
  const { beadShape, beadLength, beadDiameter } = chart.layout;
  const colorsByIndex = mapColorsByIndex(chart.pattern.colors);
  return groupBeads(chart, view, range, stride).map(({ colorIndex, holeAngle, centers }) => {
    const ink = getBeadInk(colorsByIndex.get(colorIndex), options);
    const style = {
      shape: beadShape,
      length: beadLength * view.scale * stride,
      diameter: beadDiameter * view.scale * stride,
      angle: (holeAngle * 180) / Math.PI,
      ...(isFaded ? fadeBeadInk(ink) : ink),
    };
    return { kind: 'beads', style, centers };
  });
}
