/** Synthetic images for tests and benchmarks. */
import type { RgbaImage } from '../photo/image';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

export function createImage(width: number, height: number, getPixel: (x: number, y: number) => Rgba): RgbaImage {
  const rgba = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) rgba.set(getPixel(x, y), (y * width + x) * 4);
  }
  return { width, height, rgba };
}
