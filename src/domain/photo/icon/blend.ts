/** Colors as mixes of other colors. Distances are Euclidean, in 8-bit sRGB, where antialiasing mixes them. */
import { clampNumber, findMinimum } from '../../math';
import type { Rgb } from '../packed-color';

/** Up to this distance, two colors are one color with rounding or compression noise. */
export const NOISE_DISTANCE = 12;

interface Blend {
  color: Rgb;
  /** From 0 at the start color to 1 at the end color. */
  endShare: number;
}

export function measureColorDistance(first: Rgb, second: Rgb): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

export function findNearestColor(colors: Rgb[], target: Rgb): Rgb {
  return findMinimum(colors, (color) => measureColorDistance(color, target));
}

/** Returns the mix of `start` and `end` that is nearest to `target`. */
export function findNearestBlend(target: Rgb, start: Rgb, end: Rgb): Blend {
  let projection = 0;
  let squaredLength = 0;
  for (let channel = 0; channel < 3; channel += 1) {
    projection += (target[channel] - start[channel]) * (end[channel] - start[channel]);
    squaredLength += (end[channel] - start[channel]) ** 2;
  }
  const endShare = squaredLength > 0 ? clampNumber(projection / squaredLength, 0, 1) : 0;
  const mixChannel = (channel: number): number => start[channel] + (end[channel] - start[channel]) * endShare;
  return { color: [mixChannel(0), mixChannel(1), mixChannel(2)], endShare };
}
