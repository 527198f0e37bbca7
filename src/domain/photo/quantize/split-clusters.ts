/** Seeds k-means by repeatedly splitting the cluster with the largest squared error. It is deterministic. */
import type { Histogram } from './histogram';
import type { Task } from '../task';

interface Cluster {
  bins: Int32Array;
  squaredError: number;
  /** The coordinates along which the cluster varies most, and their mean. */
  widestAxis: Int32Array;
  mean: number;
}

/** A cluster's spread is estimated from at most about this many of its bins. */
const MAX_SAMPLE_COUNT = 1024;

function measureCluster({ l, a, b, pixelCounts }: Histogram, bins: Int32Array): Cluster {
  const binCount = bins.length;
  const stride = Math.ceil(binCount / MAX_SAMPLE_COUNT);
  const axes = [l, a, b].map((coordinates) => {
    let weight = 0;
    let sum = 0;
    let squareSum = 0;
    for (let index = 0; index < binCount; index += stride) {
      const bin = bins[index];
      const pixelCount = pixelCounts[bin];
      const coordinate = coordinates[bin];
      weight += pixelCount;
      sum += pixelCount * coordinate;
      squareSum += pixelCount * coordinate * coordinate;
    }
    const mean = sum / weight;
    return { coordinates, mean, squaredError: stride * (squareSum - sum * mean) };
  });
  const [widest, second, third] = axes.sort((first, other) => other.squaredError - first.squaredError);
  const squaredError = widest.squaredError + second.squaredError + third.squaredError;
  return { bins, squaredError, widestAxis: widest.coordinates, mean: widest.mean };
}

/** Moves the bins at or below the mean to the front, and returns their count. */
function partitionBins({ bins, widestAxis, mean }: Cluster): number {
  const threshold = Math.floor(mean);
  const binCount = bins.length;
  let lowerCount = 0;
  for (let index = 0; index < binCount; index += 1) {
    const bin = bins[index];
    if (widestAxis[bin] > threshold) continue;
    bins[index] = bins[lowerCount];
    bins[lowerCount] = bin;
    lowerCount += 1;
  }
  return lowerCount;
}

/** Returns the cluster index of each bin, which is below `clusterCount`. */
export function* splitClusters(histogram: Histogram, clusterCount: number): Task<Uint8Array> {
  const allBins = histogram.pixelCounts.map((_, bin) => bin);
  const clusters = [measureCluster(histogram, allBins)];
  while (clusters.length < clusterCount && clusters[0].squaredError > 0) {
    const { bins } = clusters[0];
    const lowerCount = partitionBins(clusters[0]);
    clusters[0] = measureCluster(histogram, bins.subarray(0, lowerCount));
    clusters.push(measureCluster(histogram, bins.subarray(lowerCount)));
    clusters.sort((first, second) => second.squaredError - first.squaredError);
    yield;
  }
  const binClusters = new Uint8Array(allBins.length);
  clusters.forEach(({ bins }, clusterIndex) => {
    const binCount = bins.length;
    for (let index = 0; index < binCount; index += 1) binClusters[bins[index]] = clusterIndex;
  });
  return binClusters;
}
