/** Finds the colors that an icon was drawn with, among the blends that antialiasing added. */
import { findNearestBlend, findNearestColor, measureColorDistance, NOISE_DISTANCE } from './blend';
import { MIN_OPAQUE_ALPHA, type RgbaImage } from '../image';
import { readPackedColor, type Rgb, unpackColor } from '../packed-color';

const MAX_PURE_COLOR_COUNT = 10;
/** A color that is farther than this from every mix of the pure colors is pure itself. */
const MAX_MIX_ERROR = 48;

/** Approximates the distance from `target` to the nearest mix of any number of `colors`. */
function measureMixError(colors: Rgb[], target: Rgb): number {
  const pairMixes = colors.flatMap((start, index) =>
    colors.slice(index).map((end) => findNearestBlend(target, start, end).color),
  );
  let mix = findNearestColor(pairMixes, target);
  for (const color of colors) mix = findNearestBlend(target, mix, color).color;
  return measureColorDistance(mix, target);
}

/** Returns the colors that fill a block of 2 × 2 pixels, the most common first. */
function listBlockColors({ rgba, width, height }: RgbaImage): Rgb[] {
  const counts = new Map<number, number>();
  for (let index = 0; index < width * (height - 1); index += 1) {
    if (index % width === width - 1 || rgba[index * 4 + 3] < MIN_OPAQUE_ALPHA) continue;
    const color = readPackedColor(rgba, index * 4);
    const isBlock = [1, width, width + 1].every((step) => readPackedColor(rgba, (index + step) * 4) === color);
    if (isBlock) counts.set(color, (counts.get(color) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1]).map(([color]) => unpackColor(color));
}

/** Lists the colors of areas, the most common first, then those of thin lines. Returns null if there are too many. */
export function findPureColors(image: RgbaImage, distinctColors: Rgb[]): Rgb[] | null {
  const pureColors: Rgb[] = [];
  for (const color of listBlockColors(image)) {
    if (pureColors.every((other) => measureColorDistance(color, other) > NOISE_DISTANCE)) pureColors.push(color);
  }
  if (pureColors.length === 0) pureColors.push(distinctColors[0]);
  let candidates = distinctColors;
  while (pureColors.length <= MAX_PURE_COLOR_COUNT) {
    const errors = candidates.map((color) => measureMixError(pureColors, color));
    const maxError = Math.max(...errors);
    if (maxError <= MAX_MIX_ERROR) return pureColors;
    pureColors.push(candidates[errors.indexOf(maxError)]);
    candidates = candidates.filter((_, index) => errors[index] > MAX_MIX_ERROR);
  }
  return null;
}
