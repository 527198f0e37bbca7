import { MIN_OPAQUE_ALPHA } from './image';
import { formatPackedColor, packColor, readPackedColor } from './packed-color';
import { buildHistogram, type Histogram } from './quantize/histogram';
import { clusterBins, type Clustering } from './quantize/k-means';
import { completeTask, type Task } from './task';

/** The cluster index of a transparent pixel. */
export const TRANSPARENT_CLUSTER = 255;

interface Quantization {
  /** Distinct uppercase `#RRGGBB` colors, each of which some pixel uses. */
  hexColors: string[];
  /** For each pixel, an index into `hexColors` or `TRANSPARENT_CLUSTER`. */
  clusterIndexes: Uint8Array;
}

/** Returns null as soon as it finds more than `colorCount` colors. */
function indexExactColors(rgba: Uint8Array, colorCount: number): Quantization | null {
  const pixelCount = rgba.length / 4;
  const clusterIndexes = new Uint8Array(pixelCount).fill(TRANSPARENT_CLUSTER);
  const indexesByColor = new Map<number, number>();
  for (let pixel = 0; pixel < pixelCount; pixel += 1) {
    if (rgba[pixel * 4 + 3] < MIN_OPAQUE_ALPHA) continue;
    const color = readPackedColor(rgba, pixel * 4);
    let index = indexesByColor.get(color);
    if (index === undefined) {
      index = indexesByColor.size;
      if (index === colorCount) return null;
      indexesByColor.set(color, index);
    }
    clusterIndexes[pixel] = index;
  }
  return { hexColors: [...indexesByColor.keys()].map(formatPackedColor), clusterIndexes };
}

/** Returns the weighted mean color of each cluster, or null for an empty cluster. */
function computeClusterColors(histogram: Histogram, clustering: Clustering): (number | null)[] {
  const { clusterCount, binClusters, binWeights } = clustering;
  const [redSums, greenSums, blueSums] = histogram.channelSums;
  const sums = Array.from({ length: clusterCount }, () => ({ weight: 0, red: 0, green: 0, blue: 0 }));
  binClusters.forEach((cluster, bin) => {
    const sum = sums[cluster];
    const pixelWeight = binWeights[bin] / histogram.pixelCounts[bin];
    sum.weight += binWeights[bin];
    sum.red += pixelWeight * redSums[bin];
    sum.green += pixelWeight * greenSums[bin];
    sum.blue += pixelWeight * blueSums[bin];
  });
  return sums.map(({ weight, red, green, blue }) =>
    weight > 0 ? packColor(red / weight, green / weight, blue / weight) : null,
  );
}

function indexClusterColors(histogram: Histogram, clustering: Clustering): Quantization {
  const { binClusters } = clustering;
  const clusterColors = computeClusterColors(histogram, clustering);
  const colors = [...new Set(clusterColors)].filter((color) => color !== null);
  const colorIndexes = clusterColors.map((color) => (color === null ? TRANSPARENT_CLUSTER : colors.indexOf(color)));
  const indexesByBinNumber = new Uint8Array(binClusters.length + 1);
  indexesByBinNumber[0] = TRANSPARENT_CLUSTER;
  indexesByBinNumber.set(
    binClusters.map((cluster) => colorIndexes[cluster]),
    1,
  );

  const { pixelBinNumbers } = histogram;
  const pixelCount = pixelBinNumbers.length;
  const clusterIndexes = new Uint8Array(pixelCount);
  for (let pixel = 0; pixel < pixelCount; pixel += 1)
    clusterIndexes[pixel] = indexesByBinNumber[pixelBinNumbers[pixel]];
  return { hexColors: colors.map(formatPackedColor), clusterIndexes };
}

/** `quantizePixels` as a task. */
export function* createQuantizationTask(rgba: Uint8Array, colorCount: number): Task<Quantization> {
  if (rgba.length % 4 !== 0) throw new RangeError(`rgba.length must be a multiple of 4, but is ${rgba.length}`);
  if (!Number.isInteger(colorCount) || colorCount < 1 || colorCount > TRANSPARENT_CLUSTER) {
    throw new RangeError(`colorCount must be an integer from 1 to ${TRANSPARENT_CLUSTER}, but is ${colorCount}`);
  }
  const exactResult = indexExactColors(rgba, colorCount);
  if (exactResult) return exactResult;
  const histogram = buildHistogram(rgba);
  yield;
  return indexClusterColors(histogram, yield* clusterBins(histogram, colorCount));
}

/** Reduces the opaque pixels to at most `colorCount` colors with k-means. An image with no more keeps its exact colors. */
export function quantizePixels(rgba: Uint8Array, colorCount: number): Quantization {
  return completeTask(createQuantizationTask(rgba, colorCount));
}
