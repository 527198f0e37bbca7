/** So much of a small icon is edge that its blends would pass for colors of its own, or the icon for a photograph. */
import { findNearestBlend, findNearestColor, measureColorDistance, NOISE_DISTANCE } from './blend';
import { MIN_OPAQUE_ALPHA, type RgbaImage } from '../image';
import { packColor, readPackedColor, type Rgb, unpackColor } from '../packed-color';
import { findPureColors } from './pure-colors';

/** A larger icon has enough solid area for `findFlatColors`. */
const MAX_ICON_SIZE = 48;
/** An image with more colors than this for each pixel is a photograph. */
const MAX_COLORS_PER_PIXEL = 0.5;
/** With no more colors than this for each pure one, the image may be pixel art whose shades are deliberate. */
const MAX_SHADE_COUNT = 5;
/** A pixel lies on an edge if it is this near to a mix of an adjacent pure color and another one. */
const MAX_EDGE_ERROR = 32;
/** The fraction of the blended pixels that must lie on an edge. With fewer, they are shading. */
const MIN_EDGE_SHARE = 0.8;
/** The rarer of two colors takes a pixel from this share on, so that a thin line between two pixels survives. */
const MIN_RARER_SHARE = 0.4;

/** Row-major colors. */
type Pixels = (Rgb | undefined)[];

function readOpaquePixels({ rgba, width, height }: RgbaImage): Pixels {
  return Array.from({ length: width * height }, (_, index) =>
    rgba[index * 4 + 3] < MIN_OPAQUE_ALPHA ? undefined : unpackColor(readPackedColor(rgba, index * 4)),
  );
}

/** Lists the distinct colors of the 3 × 3 pixels around `index`. */
function listAdjacentColors(pixels: Pixels, width: number, index: number): Rgb[] {
  const columnSteps = [-1, 0, 1].filter((step) => (index % width) + step >= 0 && (index % width) + step < width);
  const colors = [-width, 0, width].flatMap((rowStep) => columnSteps.map((step) => pixels[index + rowStep + step]));
  return [...new Set(colors)].filter((color) => color !== undefined);
}

/** Returns the pure color that `blend` becomes, or undefined if it is no mix of one of `adjacentColors`. */
function resolveEdgeColor(blend: Rgb, adjacentColors: Rgb[], pureColors: Rgb[]): Rgb | undefined {
  let edgeColor: Rgb | undefined;
  let minError = MAX_EDGE_ERROR;
  for (const start of adjacentColors) {
    for (const end of pureColors) {
      const { color, endShare } = findNearestBlend(blend, start, end);
      // Of two colors that fit about equally well, an adjacent one is likelier.
      const error = measureColorDistance(color, blend) + (adjacentColors.includes(end) ? 0 : NOISE_DISTANCE);
      if (error >= minError) continue;
      const isEndRarer = pureColors.indexOf(end) > pureColors.indexOf(start);
      edgeColor = endShare > (isEndRarer ? MIN_RARER_SHARE : 1 - MIN_RARER_SHARE) ? end : start;
      minError = error;
    }
  }
  return edgeColor;
}

/** Returns null if the blends of `pixels` are shading. With `mayBePixelArt`, each must touch both its colors. */
function replaceBlends(pixels: Pixels, width: number, pureColors: Rgb[], mayBePixelArt: boolean): Pixels | null {
  const purePixels = pixels.map(
    (color) => color && pureColors.find((pureColor) => measureColorDistance(pureColor, color) <= NOISE_DISTANCE),
  );
  let blendCount = 0;
  let edgeCount = 0;
  const sharpPixels = pixels.map((color, index) => {
    if (!color || purePixels[index]) return purePixels[index];
    const adjacentColors = listAdjacentColors(purePixels, width, index);
    const candidates = mayBePixelArt
      ? pureColors.filter((pureColor) => adjacentColors.includes(pureColor))
      : pureColors;
    const edgeColor = resolveEdgeColor(color, adjacentColors, candidates);
    blendCount += 1;
    if (edgeColor) edgeCount += 1;
    return edgeColor ?? findNearestColor(pureColors, color);
  });
  return edgeCount >= (mayBePixelArt ? 1 : MIN_EDGE_SHARE) * blendCount ? sharpPixels : null;
}

/** Gives each blended pixel of a flat icon one of its pure colors. Any other image is returned unchanged. */
export function removeAntialiasing(image: RgbaImage): RgbaImage {
  const { width, height } = image;
  if (Math.max(width, height) > MAX_ICON_SIZE) return image;
  const pixels = readOpaquePixels(image);
  const colors = [...new Set(pixels.flatMap((color) => (color ? packColor(...color) : [])))].map(unpackColor);
  if (colors.length === 0 || colors.length > MAX_COLORS_PER_PIXEL * pixels.length) return image;
  const pureColors = findPureColors(image, colors);
  // Antialiasing adds more blends than there are pure colors.
  if (!pureColors || colors.length <= 2 * pureColors.length) return image;
  const sharpPixels = replaceBlends(pixels, width, pureColors, colors.length <= MAX_SHADE_COUNT * pureColors.length);
  if (!sharpPixels) return image;
  const rgba = Uint8Array.from(sharpPixels.flatMap((color) => (color ? [...color, 255] : [0, 0, 0, 0])));
  return { width, height, rgba };
}
