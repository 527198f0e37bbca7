import { isAxisActive, type Symmetry, type SymmetryAxes } from '@/domain/editor/symmetry';
import type { GridGeometry } from '@/domain/grid/grid-layout';
import { getRowTop } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';
import { SIZE } from '@/lib/theme';
import { getRulerEdges, RULER_HEIGHT } from '@/rendering/grid/use-ruler-layer';
import {
  convertToScreenPoint,
  type ScreenPoint,
  type Viewport,
  type ViewportFrame,
} from '@/rendering/viewport/viewport';

/** Distance from a handle's center to the inner edge of its ruler. */
const HANDLE_OFFSET = RULER_HEIGHT / 2;
/** Keeps the top-bottom handle above the button at the end of the row ruler. */
const BOTTOM_MARGIN = 1.5 * SIZE.target;

type AxisHandles = Record<keyof SymmetryAxes, ScreenPoint>;

/** Returns where the two axes cross on the canvas. */
export function getAxisIntersection(geometry: GridGeometry, axes: SymmetryAxes, viewport: Viewport): ScreenPoint {
  'worklet';
  return convertToScreenPoint(viewport, {
    x: ((axes.columnSum + 1) / 2) * geometry.columnPitch,
    y: getRowTop(geometry, (axes.rowSum + 1) / 2),
  });
}

/**
 * Each handle sits on a ruler, so that dragging it never competes with drawing.
 * The handle of an axis that is out of view stays at the end of its ruler.
 */
export function getAxisHandles(
  { screenX, screenY }: ScreenPoint,
  viewport: Viewport,
  { content, clearArea }: ViewportFrame,
): AxisHandles {
  'worklet';
  const { right, bottom } = getRulerEdges(viewport, content.y);
  const { left, top, width, height } = clearArea;
  return {
    columnSum: { screenX: clampNumber(screenX, left, left + width), screenY: bottom - HANDLE_OFFSET },
    rowSum: { screenX: right - HANDLE_OFFSET, screenY: clampNumber(screenY, top, top + height - BOTTOM_MARGIN) },
  };
}

export function findAxisAt(
  geometry: GridGeometry,
  symmetry: Symmetry,
  viewport: Viewport,
  frame: ViewportFrame,
  point: ScreenPoint,
): keyof SymmetryAxes | undefined {
  'worklet';
  const handles = getAxisHandles(getAxisIntersection(geometry, symmetry, viewport), viewport, frame);
  return (['columnSum', 'rowSum'] as const).find((axis) => {
    const deltaX = point.screenX - handles[axis].screenX;
    const deltaY = point.screenY - handles[axis].screenY;
    const [along, across] = axis === 'columnSum' ? [deltaY, deltaX] : [deltaX, deltaY];
    const isOnHandle =
      Math.abs(across) <= SIZE.target / 2 && along <= HANDLE_OFFSET && along >= HANDLE_OFFSET - SIZE.target;
    return isOnHandle && isAxisActive(symmetry.mode, axis);
  });
}
