import { buildGridLayout, type LayoutSource } from '@/domain/grid/grid-layout';
import { getCellCenter, getOutlineBounds } from '@/domain/grid/positions';
import type { Pattern } from '@/domain/pattern/types';
import { getBoundsWithStrand } from '@/domain/pendant/strand-geometry';
import { layoutStrand } from '@/domain/piece/strand';
import type { Position } from '@/domain/testing/editor-driver';
import { getInitialGridViewport, getInitialPendantViewport, getMaxGridScale } from '@/rendering/grid/grid-zoom';

/** Points of the phone editor's canvas that its rulers, margin and bars cover. */
export const CANVAS_INSETS = { left: 40, top: 28, right: 28, bottom: 136 };

function getClearArea(canvasSize: { width: number; height: number }) {
  const { left, top, right, bottom } = CANVAS_INSETS;
  return { left, top, width: canvasSize.width - left - right, height: canvasSize.height - top - bottom };
}

/** Returns where a phone editor that has just opened shows a cell, relative to its canvas. */
export function getInitialCellPoint(
  pattern: LayoutSource,
  canvasSize: { width: number; height: number },
  [row, column]: Position,
) {
  const layout = buildGridLayout(pattern);
  const viewport = getInitialGridViewport(layout, {
    content: getOutlineBounds(layout),
    clearArea: getClearArea(canvasSize),
    maxScale: getMaxGridScale(layout),
  });
  const { x, y } = getCellCenter(layout, row, column);
  return { x: viewport.x + x * viewport.scale, y: viewport.y + y * viewport.scale };
}

/** Like `getInitialCellPoint`, for the cells and the strand beads of a pendant. */
export function locatePendantBeads(pattern: Pattern, canvasSize: { width: number; height: number }) {
  const layout = buildGridLayout(pattern);
  const strandBeads = layoutStrand(pattern, layout);
  const viewport = getInitialPendantViewport(layout, {
    content: getBoundsWithStrand(getOutlineBounds(layout), strandBeads),
    clearArea: getClearArea(canvasSize),
    maxScale: getMaxGridScale(layout),
  });
  const convertPoint = ({ x, y }) => ({ x: viewport.x + x * viewport.scale, y: viewport.y + y * viewport.scale });
  return {
    getCellPoint: ([row, column]: Position) => convertPoint(getCellCenter(layout, row, column)),
    getStrandPoint: (position: number) => convertPoint(strandBeads[position]),
  };
}
