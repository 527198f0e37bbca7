/** Pan and zoom arithmetic. Every function is a worklet. */
import type { GridPoint, GridRect } from '@/domain/grid/positions';
import { clampNumber } from '@/domain/math';

/** How far below the fitted scale the user can zoom out. */
const MIN_FIT_RATIO = 0.7;

/** A position on the canvas, in points. */
export interface ScreenPoint {
  screenX: number;
  screenY: number;
}

/** Maps the grid to the canvas: screen = grid × `scale` + (`x`, `y`). */
export type Viewport = { x: number; y: number; scale: number };

export interface ViewportFrame {
  content: GridRect;
  /** The part of the canvas that no control covers, in points. */
  clearArea: { left: number; top: number; width: number; height: number };
  maxScale: number;
}

export function convertToGridPoint(viewport: Viewport, { screenX, screenY }: ScreenPoint): GridPoint {
  'worklet';
  return { x: (screenX - viewport.x) / viewport.scale, y: (screenY - viewport.y) / viewport.scale };
}

export function convertToScreenPoint(viewport: Viewport, { x, y }: GridPoint): ScreenPoint {
  'worklet';
  return { screenX: x * viewport.scale + viewport.x, screenY: y * viewport.scale + viewport.y };
}

export function getClearCenter({ clearArea }: ViewportFrame): ScreenPoint {
  'worklet';
  return { screenX: clearArea.left + clearArea.width / 2, screenY: clearArea.top + clearArea.height / 2 };
}

/** Tells whether any part of `rect` is in the clear area. */
export function isRectVisible({ clearArea }: ViewportFrame, viewport: Viewport, rect: GridRect): boolean {
  'worklet';
  const { left, top, width, height } = clearArea;
  const start = convertToScreenPoint(viewport, rect);
  const end = convertToScreenPoint(viewport, { x: rect.x + rect.width, y: rect.y + rect.height });
  return end.screenX > left && start.screenX < left + width && end.screenY > top && start.screenY < top + height;
}

export function getFitScale({ content, clearArea, maxScale }: ViewportFrame): number {
  'worklet';
  return Math.min(clearArea.width / content.width, clearArea.height / content.height, maxScale);
}

function clampScale(frame: ViewportFrame, scale: number): number {
  'worklet';
  return clampNumber(scale, getFitScale(frame) * MIN_FIT_RATIO, frame.maxScale);
}

/** Keeps half of the area covered, or all of a content that is smaller than that. */
function clampContentStart(start: number, length: number, areaStart: number, areaLength: number): number {
  'worklet';
  const minOverlap = Math.min(length, areaLength / 2);
  return clampNumber(start, areaStart + minOverlap - length, areaStart + areaLength - minOverlap);
}

/** Every bead can reach the middle of the clear area, and the content cannot leave it. */
export function clampViewport(frame: ViewportFrame, viewport: Viewport): Viewport {
  'worklet';
  const { content, clearArea } = frame;
  const scale = clampScale(frame, viewport.scale);
  const left = clampContentStart(
    viewport.x + content.x * scale,
    content.width * scale,
    clearArea.left,
    clearArea.width,
  );
  const top = clampContentStart(
    viewport.y + content.y * scale,
    content.height * scale,
    clearArea.top,
    clearArea.height,
  );
  return { x: left - content.x * scale, y: top - content.y * scale, scale };
}

/** Returns the viewport that shows `point` at `target`. */
export function alignViewport(
  frame: ViewportFrame,
  point: GridPoint,
  target: ScreenPoint,
  requestedScale: number,
): Viewport {
  'worklet';
  const scale = clampScale(frame, requestedScale);
  return clampViewport(frame, { x: target.screenX - point.x * scale, y: target.screenY - point.y * scale, scale });
}

/** Moves what is under `source` to `target`, and zooms around it by `zoomFactor`. */
export function transformViewport(
  frame: ViewportFrame,
  viewport: Viewport,
  source: ScreenPoint,
  target: ScreenPoint,
  zoomFactor: number,
): Viewport {
  'worklet';
  return alignViewport(frame, convertToGridPoint(viewport, source), target, viewport.scale * zoomFactor);
}

/** At `scale`, centers the content on each axis where it fits, and shows its start where it does not. */
export function alignViewportToStart({ content, clearArea }: ViewportFrame, scale: number): Viewport {
  'worklet';
  return {
    x: clearArea.left + Math.max((clearArea.width - content.width * scale) / 2, 0) - content.x * scale,
    y: clearArea.top + Math.max((clearArea.height - content.height * scale) / 2, 0) - content.y * scale,
    scale,
  };
}

/** Keeps the horizontal center, and keeps showing the content's whole width if `viewport` did. */
export function adaptViewport(previousFrame: ViewportFrame, frame: ViewportFrame, viewport: Viewport): Viewport {
  'worklet';
  const { content, clearArea } = previousFrame;
  const wasWidthVisible = Math.round(content.width * viewport.scale) <= Math.round(clearArea.width);
  const zoomFactor = wasWidthVisible ? Math.min(frame.clearArea.width / (content.width * viewport.scale), 1) : 1;
  const source = { screenX: getClearCenter(previousFrame).screenX, screenY: clearArea.top };
  const target = { screenX: getClearCenter(frame).screenX, screenY: frame.clearArea.top };
  return transformViewport(frame, viewport, source, target, zoomFactor);
}

/** Centers `rect`, zooming out from `scale` only as far as it needs. */
export function frameRect(frame: ViewportFrame, rect: GridRect, scale: number): Viewport {
  'worklet';
  const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
  return alignViewport(frame, center, getClearCenter(frame), Math.min(scale, getFitScale({ ...frame, content: rect })));
}

export function fitViewport(frame: ViewportFrame): Viewport {
  'worklet';
  return frameRect(frame, frame.content, frame.maxScale);
}
