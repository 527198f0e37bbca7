/** The crop rectangle and its gestures, in pixels of the rotated photo. */
import { getContainScale, type ImageRect, type ImageSize } from './image';
import { clampNumber } from '../math';

export interface Crop {
  /** Clockwise rotation of the photo, from 0 to 3. It applies before `rect`. */
  quarterTurnCount: number;
  rect: ImageRect;
  /** The width over the height that dragging keeps, or null for any shape. */
  aspectRatio: number | null;
}

interface Vector {
  x: number;
  y: number;
}

/** On each axis, -1 drags the start edge, 1 the end edge and 0 neither. With 0 on both, the rectangle moves. */
export type CropHandle = Vector;

interface CropLimits extends Pick<Crop, 'aspectRatio'> {
  photoSize: ImageSize;
  minSize: number;
}

export function getRotatedSize({ width, height }: ImageSize, quarterTurnCount: number): ImageSize {
  'worklet';
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Snaps each edge to a whole pixel, so that cropping does not blend adjacent pixels. */
export function roundCropRect(rect: ImageRect): ImageRect {
  const right = Math.max(Math.round(rect.x + rect.width), 1);
  const bottom = Math.max(Math.round(rect.y + rect.height), 1);
  const x = clampNumber(Math.round(rect.x), 0, right - 1);
  const y = clampNumber(Math.round(rect.y), 0, bottom - 1);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the largest centered crop with `aspectRatio`. By default it is the whole photo. */
export function createCrop(photoSize: ImageSize, quarterTurnCount = 0, aspectRatio: number | null = null): Crop {
  const bounds = getRotatedSize(photoSize, quarterTurnCount);
  const shape = aspectRatio === null ? bounds : { width: aspectRatio, height: 1 };
  const scale = getContainScale(shape, bounds);
  const width = shape.width * scale;
  const height = shape.height * scale;
  const rect = roundCropRect({ x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height });
  return { quarterTurnCount, rect, aspectRatio };
}

/** The middle half of a side never grabs an edge, so that a small rectangle can still be moved. */
function findEdge(position: number, start: number, length: number, hitRadius: number): number | null {
  'worklet';
  if (position < start - hitRadius || position > start + length + hitRadius) return null;
  const innerRadius = Math.min(hitRadius, length / 4);
  if (position <= start + innerRadius) return -1;
  return position >= start + length - innerRadius ? 1 : 0;
}

/** Returns null if `point` is more than `hitRadius` outside `rect`. */
export function findCropHandle(rect: ImageRect, point: Vector, hitRadius: number): CropHandle | null {
  'worklet';
  const x = findEdge(point.x, rect.x, rect.width, hitRadius);
  const y = findEdge(point.y, rect.y, rect.height, hitRadius);
  return x === null || y === null ? null : { x, y };
}

function getMaxLength(start: number, length: number, edge: number, photoLength: number): number {
  'worklet';
  if (edge === 0) return photoLength;
  return edge < 0 ? start + length : photoLength - start;
}

function getDraggedSize(rect: ImageRect, handle: CropHandle, translation: Vector, limits: CropLimits): ImageSize {
  'worklet';
  const { photoSize, minSize, aspectRatio } = limits;
  if (handle.x === 0 && handle.y === 0) return rect;
  const width = rect.width + handle.x * translation.x;
  const height = rect.height + handle.y * translation.y;
  const maxWidth = getMaxLength(rect.x, rect.width, handle.x, photoSize.width);
  const maxHeight = getMaxLength(rect.y, rect.height, handle.y, photoSize.height);
  if (aspectRatio === null) {
    return { width: clampNumber(width, minSize, maxWidth), height: clampNumber(height, minSize, maxHeight) };
  }
  // An edge follows its own axis, and a corner the mean of both.
  const widthWeight = Math.abs(handle.x) / (Math.abs(handle.x) + Math.abs(handle.y));
  const lockedWidth = clampNumber(
    widthWeight * width + (1 - widthWeight) * height * aspectRatio,
    minSize * Math.max(aspectRatio, 1),
    Math.min(maxWidth, maxHeight * aspectRatio),
  );
  return { width: lockedWidth, height: lockedWidth / aspectRatio };
}

/** Returns `rect` after `handle` has moved by `translation`. The opposite edges stay fixed. */
export function dragCropRect(rect: ImageRect, handle: CropHandle, translation: Vector, limits: CropLimits): ImageRect {
  'worklet';
  const { width, height } = getDraggedSize(rect, handle, translation, limits);
  const isMove = handle.x === 0 && handle.y === 0;
  const shiftX = isMove ? translation.x : ((rect.width - width) * (1 - handle.x)) / 2;
  const shiftY = isMove ? translation.y : ((rect.height - height) * (1 - handle.y)) / 2;
  return {
    x: clampNumber(rect.x + shiftX, 0, limits.photoSize.width - width),
    y: clampNumber(rect.y + shiftY, 0, limits.photoSize.height - height),
    width,
    height,
  };
}
