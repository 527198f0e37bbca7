/** Recognizes flat artwork, such as a logo or pixel art, and finds its colors without the blends along their edges. */
import { MIN_OPAQUE_ALPHA, type RgbaImage } from './image';
import { readPackedColor, unpackColor } from './packed-color';

const MAX_SAMPLE_COUNT = 40_000;
const MAX_FLAT_COLOR_COUNT = 64;
/** Fractions of the opaque samples: those in solid areas of all flat colors, and those of one. */
const MIN_SOLID_SHARE = 0.5;
const MIN_COLOR_SHARE = 0.0002;
/** In pixel art a single pixel is a detail, so every color counts. */
const MAX_PIXEL_ART_SIZE = 128;
const MAX_PIXEL_ART_COLOR_COUNT = 32;
/** Channel differences up to which a color is compression noise of a more common one: always, and if it is rare. */
const NOISE_DISTANCE = 4;
const RARE_NOISE_DISTANCE = 16;
const RARE_COLOR_RATIO = 0.1;
const LEVEL_COUNT = 64;
const LEVEL_STEP = 256 / LEVEL_COUNT;

export interface FlatColors {
  /** Packed colors, the most common first. */
  colors: number[];
  /** By `getLookupKey`: the index of the flat color that matches, or -1. */
  lookup: Int8Array;
}

type ColorCount = [color: number, count: number];

export function getLookupKey(rgba: Uint8Array, offset: number): number {
  return ((rgba[offset] >> 2) << 12) | ((rgba[offset + 1] >> 2) << 6) | (rgba[offset + 2] >> 2);
}

/** Each color claims the cube around it. Smaller cubes and more common colors are written last, so they win. */
function buildLookup(colors: number[]): Int8Array {
  const lookup = new Int8Array(LEVEL_COUNT ** 3).fill(-1);
  for (let radius = RARE_NOISE_DISTANCE / LEVEL_STEP; radius >= 0; radius -= 1) {
    for (let index = colors.length - 1; index >= 0; index -= 1) {
      const [reds, greens, blues] = unpackColor(colors[index]).map((value) => ({
        start: Math.max(Math.floor(value / LEVEL_STEP) - radius, 0),
        end: Math.min(Math.floor(value / LEVEL_STEP) + radius + 1, LEVEL_COUNT),
      }));
      for (let red = reds.start; red < reds.end; red += 1) {
        for (let green = greens.start; green < greens.end; green += 1) {
          const lineStart = (red * LEVEL_COUNT + green) * LEVEL_COUNT;
          lookup.fill(index, lineStart + blues.start, lineStart + blues.end);
        }
      }
    }
  }
  return lookup;
}

function listPixelArtColors({ rgba, width, height }: RgbaImage): number[] | null {
  if (Math.max(width, height) > MAX_PIXEL_ART_SIZE) return null;
  const colors = new Set<number>();
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const alpha = rgba[offset + 3];
    if (alpha === 0) continue;
    colors.add(readPackedColor(rgba, offset));
    if (alpha < 255 || colors.size > MAX_PIXEL_ART_COLOR_COUNT) return null;
  }
  return [...colors];
}

/** A sample is solid if the pixels to its right and below it have exactly its color. */
function countSolidColors({ rgba, width, height }: RgbaImage): { solidCounts: ColorCount[]; opaqueCount: number } {
  const stride = Math.ceil(Math.sqrt((width * height) / MAX_SAMPLE_COUNT));
  const countsByColor = new Map<number, number>();
  let opaqueCount = 0;
  for (let y = 0; y < height - 1; y += stride) {
    for (let x = 0; x < width - 1; x += stride) {
      const offset = (y * width + x) * 4;
      if (rgba[offset + 3] < MIN_OPAQUE_ALPHA) continue;
      opaqueCount += 1;
      const color = readPackedColor(rgba, offset);
      if (color === readPackedColor(rgba, offset + 4) && color === readPackedColor(rgba, offset + width * 4)) {
        countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1);
      }
    }
  }
  return { solidCounts: [...countsByColor].sort((first, second) => second[1] - first[1]), opaqueCount };
}

function isNoiseOf([color, count]: ColorCount, [commonColor, commonCount]: ColorCount): boolean {
  const commonChannels = unpackColor(commonColor);
  const maxDistance = count < commonCount * RARE_COLOR_RATIO ? RARE_NOISE_DISTANCE : NOISE_DISTANCE;
  return unpackColor(color).every((value, channel) => Math.abs(value - commonChannels[channel]) <= maxDistance);
}

function listSolidColors(image: RgbaImage): number[] | null {
  const { solidCounts, opaqueCount } = countSolidColors(image);
  const candidates = solidCounts.filter(([, count]) => count >= opaqueCount * MIN_COLOR_SHARE);
  if (candidates.reduce((sum, [, count]) => sum + count, 0) <= opaqueCount * MIN_SOLID_SHARE) return null;
  const flatCounts: ColorCount[] = [];
  for (const candidate of candidates) {
    if (!flatCounts.some((flatCount) => isNoiseOf(candidate, flatCount))) flatCounts.push(candidate);
    if (flatCounts.length > MAX_FLAT_COLOR_COUNT) return null;
  }
  return flatCounts.map(([color]) => color);
}

/** Returns null for a photograph. */
export function findFlatColors(image: RgbaImage): FlatColors | null {
  const colors = listPixelArtColors(image) ?? listSolidColors(image);
  return colors && { colors, lookup: buildLookup(colors) };
}
