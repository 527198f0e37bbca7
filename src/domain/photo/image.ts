export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageRect extends ImageSize {
  x: number;
  y: number;
}

export interface RgbaImage extends ImageSize {
  /** Row-major, four bytes a pixel, with unpremultiplied alpha. */
  rgba: Uint8Array;
}

/** A pixel with less alpha counts as transparent. */
export const MIN_OPAQUE_ALPHA = 128;

/** Scales `size` down, never up, to whole pixels with at most `maxSize` on the longer side. */
export function limitImageSize({ width, height }: ImageSize, maxSize: number): ImageSize {
  const scale = Math.min(maxSize / Math.max(width, height), 1);
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}

/** Returns the largest scale at which `size` fits inside `bounds`. */
export function getContainScale(size: ImageSize, bounds: ImageSize): number {
  'worklet';
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Returns the smallest scale at which `size` covers `bounds`. */
export function getCoverScale(size: ImageSize, bounds: ImageSize): number {
  return Math.max(bounds.width / size.width, bounds.height / size.height);
}
