import { buildGridLayout, type LayoutSource } from '@/domain/grid/grid-layout';
import { getCellCenter, getOutlineBounds } from '@/domain/grid/positions';
import type { Position } from '@/domain/testing/editor-driver';
import { getInitialGridViewport, getMaxGridScale } from '@/rendering/grid/grid-zoom';

/** Points of the phone editor's canvas that its rulers, margin and bars cover. */
const CANVAS_INSETS = { left: 40, top: 28, right: 28, bottom: 136 };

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
