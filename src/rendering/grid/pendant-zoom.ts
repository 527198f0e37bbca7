import type { GridGeometry } from '@/domain/grid/grid-layout';

import { getInitialGridViewport } from './grid-zoom';
import { getClearCenter, type Viewport, type ViewportFrame } from '../viewport/viewport';

/** A pendant opens on its center line, where its loop is. */
export function getInitialPendantViewport(geometry: GridGeometry, frame: ViewportFrame): Viewport {
  const viewport = getInitialGridViewport(geometry, frame);
  const centerX = frame.content.x + frame.content.width / 2;
  return { ...viewport, x: getClearCenter(frame).screenX - centerX * viewport.scale };
}
