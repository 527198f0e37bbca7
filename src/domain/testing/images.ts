/** Synthetic images for tests and benchmarks. */
import { clampNumber } from '../math';
import type { RgbaImage } from '../photo/image';

export type Rgba = readonly [red: number, green: number, blue: number, alpha: number];

export function createImage(width: number, height: number, getPixel: (x: number, y: number) => Rgba): RgbaImage {
  const rgba = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) rgba.set(getPixel(x, y), (y * width + x) * 4);
  }
  return { width, height, rgba };
}

/** Concentric discs with antialiased edges. `colors` runs from the center to the background. */
export function createDiscImage(size: number, colors: readonly Rgba[]): RgbaImage {
  const ringWidth = (0.4 * size) / (colors.length - 1);
  return createImage(size, size, (x, y) => {
    const distance = Math.hypot(x + 0.5 - size / 2, y + 0.5 - size / 2);
    const edgeNumber = clampNumber(Math.round(distance / ringWidth), 1, colors.length - 1);
    const outerShare = clampNumber(distance - edgeNumber * ringWidth + 0.5, 0, 1);
    const blendChannel = (channel: number): number =>
      Math.round(colors[edgeNumber - 1][channel] * (1 - outerShare) + colors[edgeNumber][channel] * outerShare);
    return [blendChannel(0), blendChannel(1), blendChannel(2), blendChannel(3)];
  });
}

/** Smooth in two directions, like a photograph. */
export function createGradientImage(width: number, height: number): RgbaImage {
  return createImage(width, height, (x, y) => {
    const [red, green] = [(255 * x) / width, (255 * y) / height];
    return [red, green, 255 - (red + green) / 2, 255];
  });
}
