import type { GridPoint } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';
import { alignViewport, getClearCenter, type Viewport, type ViewportFrame } from '@/rendering/viewport/viewport';

/** Returns the coordinate nearest `target` that can be centered without showing space beyond the content. */
function clampCenter(target: number, contentStart: number, contentLength: number, visibleLength: number): number {
  'worklet';
  const margin = Math.min(visibleLength, contentLength) / 2;
  return clampNumber(target, contentStart + margin, contentStart + contentLength - margin);
}

/** Centers `point` as far as the chart still fills the view. On an axis where it fits, centers the chart. */
export function getFollowViewport(frame: ViewportFrame, point: GridPoint, scale: number): Viewport {
  'worklet';
  const { content, clearArea } = frame;
  const center = {
    x: clampCenter(point.x, content.x, content.width, clearArea.width / scale),
    y: clampCenter(point.y, content.y, content.height, clearArea.height / scale),
  };
  return alignViewport(frame, center, getClearCenter(frame), scale);
}
