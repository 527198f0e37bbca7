/** Reduces pixels to a few thousand weighted points, so that clustering does not depend on the image size. */
import { MIN_OPAQUE_ALPHA } from '../image';
import { convertMeansToLab, type LabPoints } from './lab-points';

/** A color's key has six bits of each channel. Grays keep all eight, as they are all that a black-and-white photo has. */
const FIRST_GRAY_KEY = 1 << 18;
const BIN_KEY_COUNT = FIRST_GRAY_KEY + 256;
const SIX_BIT_MASK = 0b11111100;
const MAX_BIN_COUNT = 24_000;

/** The occupied bins of an image. Each point is the mean color of its bin. */
export interface Histogram extends LabPoints {
  pixelCounts: Int32Array;
  /** The red, green and blue sums of each bin. */
  channelSums: Uint32Array[];
  /** For each pixel, its bin index plus 1, or 0 if it is transparent. */
  pixelBinNumbers: Int32Array;
}

/** `channelMask` selects the bits that tell bins apart. It loses one bit each time the bins exceed `MAX_BIN_COUNT`. */
export function buildHistogram(rgba: Uint8Array, channelMask = SIX_BIT_MASK): Histogram {
  const pixelCount = rgba.length / 4;
  const capacity = MAX_BIN_COUNT + 1;
  const binNumbersByKey = new Int32Array(BIN_KEY_COUNT);
  const pixelBinNumbers = new Int32Array(pixelCount);
  const counts = new Int32Array(capacity);
  const [redSums, greenSums, blueSums] = [
    new Uint32Array(capacity),
    new Uint32Array(capacity),
    new Uint32Array(capacity),
  ];
  let binCount = 0;
  for (let pixel = 0, offset = 0; pixel < pixelCount; pixel += 1, offset += 4) {
    if (rgba[offset + 3] < MIN_OPAQUE_ALPHA) continue;
    const red = rgba[offset];
    const green = rgba[offset + 1];
    const blue = rgba[offset + 2];
    const isGray = red === green && red === blue;
    const key = isGray
      ? FIRST_GRAY_KEY + red
      : ((red & channelMask) << 10) | ((green & channelMask) << 4) | ((blue & channelMask) >> 2);
    let binNumber = binNumbersByKey[key];
    if (binNumber === 0) {
      if (binCount === MAX_BIN_COUNT) return buildHistogram(rgba, channelMask << 1);
      binCount += 1;
      binNumber = binCount;
      binNumbersByKey[key] = binNumber;
    }
    pixelBinNumbers[pixel] = binNumber;
    counts[binNumber] += 1;
    redSums[binNumber] += red;
    greenSums[binNumber] += green;
    blueSums[binNumber] += blue;
  }
  const pixelCounts = counts.subarray(1, binCount + 1);
  const channelSums = [redSums, greenSums, blueSums].map((sums) => sums.subarray(1, binCount + 1));
  return { ...convertMeansToLab(channelSums, pixelCounts), pixelCounts, channelSums, pixelBinNumbers };
}
