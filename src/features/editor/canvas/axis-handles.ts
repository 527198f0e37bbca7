import { isAxisActive, type Symmetry, type SymmetryAxes } from '@/domain/editor/symmetry';
import type { GridGeometry } from '@/domain/grid/grid-layout';
import { getRowTop } from '@/domain/grid/positions';
import { SIZE } from '@/lib/theme';
import { RULER_HEIGHT, RULER_WIDTH } from '@/rendering/grid/use-ruler-layer';
import { convertToScreenPoint, type ScreenPoint, type Viewport } from '@/rendering/viewport/viewport';

/** Distance from a handle's center to the edge of the grid. */
const HANDLE_OFFSET = RULER_HEIGHT / 2;

/** Each handle sits on a ruler, so that dragging it never competes with drawing. */
export function getAxisHandles(
  geometry: GridGeometry,
  axes: SymmetryAxes,
  viewport: Viewport,
): Record<keyof SymmetryAxes, ScreenPoint> {
  'worklet';
  const { screenX, screenY } = convertToScreenPoint(viewport, {
    x: ((axes.columnSum + 1) / 2) * geometry.columnPitch,
    y: getRowTop(geometry, (axes.rowSum + 1) / 2),
  });
  return {
    columnSum: { screenX, screenY: Math.max(viewport.y, RULER_HEIGHT) - HANDLE_OFFSET },
    rowSum: { screenX: Math.max(viewport.x, RULER_WIDTH) - HANDLE_OFFSET, screenY },
  };
}

export function findAxisAt(
  geometry: GridGeometry,
  symmetry: Symmetry,
  viewport: Viewport,
  point: ScreenPoint,
): keyof SymmetryAxes | undefined {
  const handles = getAxisHandles(geometry, symmetry, viewport);
  return (['columnSum', 'rowSum'] as const).find((axis) => {
    const deltaX = point.screenX - handles[axis].screenX;
    const deltaY = point.screenY - handles[axis].screenY;
    const [along, across] = axis === 'columnSum' ? [deltaY, deltaX] : [deltaX, deltaY];
    const isOnHandle =
      Math.abs(across) <= SIZE.target / 2 && along <= HANDLE_OFFSET && along >= HANDLE_OFFSET - SIZE.target;
    return isOnHandle && isAxisActive(symmetry.mode, axis);
  });
}
