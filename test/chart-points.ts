import { buildGridLayout, type LayoutSource } from '@/domain/grid/grid-layout';
import { getCellCenter, getOutlineBounds } from '@/domain/grid/positions';
import type { Pattern } from '@/domain/pattern/types';
import { getBoundsWithStrand } from '@/domain/pendant/strand-geometry';
import { layoutStrand } from '@/domain/piece/strand';
import type { Position } from '@/domain/testing/editor-driver';
import { getInitialGridViewport, getMaxGridScale } from '@/rendering/grid/grid-zoom';
import { getInitialPendantViewport } from '@/rendering/grid/pendant-zoom';

/** Points of the phone editor's canvas that its rulers, margin and bars cover. */
export const CANVAS_INSETS = { left: 40, top: 28, right: 28, bottom: 136 };

/** Returns where a phone editor that has just opened shows a cell, relative to its canvas. */
export function getInitialCellPoint(
  pattern: LayoutSource,
  canvasSize: { width: number; height: number },
  [row, column]: Position,
) {
  const layout = buildGridLayout(pattern);
  const { left, top, right, bottom } = CANVAS_INSETS;
  const viewport = getInitialGridViewport(layout, {
    content: getOutlineBounds(layout),
    clearArea: { left, top, width: canvasSize.width - left - right, height: canvasSize.height - top - bottom },
    maxScale: getMaxGridScale(layout),
  });
  const { x, y } = getCellCenter(layout, row, column);
  return { x: viewport.x + x * viewport.scale, y: viewport.y + y * viewport.scale };
}

const PENDANT_RIGHT_INSET = 8;

/** Like `getInitialCellPoint`, for the cells and the strand beads of a pendant. */
export function locatePendantBeads(pattern: Pattern, canvasSize: { width: number; height: number }) {
  const layout = buildGridLayout(pattern);
  const strandBeads = layoutStrand(pattern, layout);
  const { left, top, bottom } = CANVAS_INSETS;
  const viewport = getInitialPendantViewport(layout, {
    content: getBoundsWithStrand(getOutlineBounds(layout), strandBeads),
    clearArea: {
      left,
      top,
      width: canvasSize.width - left - PENDANT_RIGHT_INSET,
      height: canvasSize.height - top - bottom,
    },
    maxScale: getMaxGridScale(layout),
  });
  const convertPoint = ({ x, y }) => ({ x: viewport.x + x * viewport.scale, y: viewport.y + y * viewport.scale });
  return {
    getCellPoint: ([row, column]: Position) => convertPoint(getCellCenter(layout, row, column)),
    getStrandPoint: (position: number) => convertPoint(strandBeads[position]),
  };
}
