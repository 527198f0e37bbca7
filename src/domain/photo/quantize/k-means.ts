/**
 * Weighted k-means over the bins of a histogram. A bin's weight falls with its distance from its center (Weiszfeld's
 * update), which minimizes the mean color difference rather than its square, so outliers do not dull a color.
 */
import type { Histogram } from './histogram';
import { LAB_SCALE } from './lab-points';
import { splitClusters } from './split-clusters';
import type { Task } from '../task';

const MAX_ITERATION_COUNT = 16;
/** Bounds iterations × bins, so that a noisy image takes about as long as a smooth one. */
const MAX_ASSIGNMENT_COUNT = 48_000;
/** Bins are compared with this many of the nearest other centers. */
const MAX_NEIGHBOR_COUNT = 8;
/** Keeps the weight of a bin at its center finite. */
const SQUARED_DISTANCE_OFFSET = LAB_SCALE ** 2;

export interface Clustering {
  clusterCount: number;
  /** The cluster index of each bin. A cluster may be empty. */
  binClusters: Uint8Array;
  binWeights: Float64Array;
}

interface Center {
  index: number;
  l: number;
  a: number;
  b: number;
}

/** A bin is nearer to the neighbor only if its squared distance from its own center exceeds `minDistance`. */
interface Neighbor extends Center {
  minDistance: number;
}

function computeCenters({ l, a, b }: Histogram, { clusterCount, binClusters, binWeights }: Clustering): Center[] {
  const sums = Array.from({ length: clusterCount }, (_, index) => ({ index, weight: 0, l: 0, a: 0, b: 0 }));
  const binCount = binClusters.length;
  for (let bin = 0; bin < binCount; bin += 1) {
    const sum = sums[binClusters[bin]];
    const weight = binWeights[bin];
    sum.weight += weight;
    sum.l += weight * l[bin];
    sum.a += weight * a[bin];
    sum.b += weight * b[bin];
  }
  return sums
    .filter((sum) => sum.weight > 0)
    .map((sum) => ({
      index: sum.index,
      l: (sum.l / sum.weight) | 0,
      a: (sum.a / sum.weight) | 0,
      b: (sum.b / sum.weight) | 0,
    }));
}

/** Lists `center` itself, then the others by distance. */
function listNeighbors(center: Center, centers: Center[]): Neighbor[] {
  return centers
    .map(({ index, l, a, b }) => {
      const deltaL = l - center.l;
      const deltaA = a - center.a;
      const deltaB = b - center.b;
      return { index, l, a, b, minDistance: (deltaL * deltaL + deltaA * deltaA + deltaB * deltaB) >> 2 };
    })
    .sort((first, second) => first.minDistance - second.minDistance)
    .slice(0, MAX_NEIGHBOR_COUNT + 1);
}

/** Moves each bin to its nearest center. The triangle inequality ends most searches after one or two centers. */
function assignBins(
  { l, a, b, pixelCounts }: Histogram,
  { binClusters, binWeights }: Clustering,
  centers: Center[],
): void {
  const neighborLists: Neighbor[][] = [];
  for (const center of centers) neighborLists[center.index] = listNeighbors(center, centers);
  const binCount = binClusters.length;
  for (let bin = 0; bin < binCount; bin += 1) {
    const neighbors = neighborLists[binClusters[bin]];
    const binL = l[bin];
    const binA = a[bin];
    const binB = b[bin];
    let ownDistance = 0;
    let nearestDistance = 0;
    for (let rank = 0; rank < neighbors.length; rank += 1) {
      const neighbor = neighbors[rank];
      if (neighbor.minDistance > ownDistance) break;
      const deltaL = binL - neighbor.l;
      const deltaA = binA - neighbor.a;
      const deltaB = binB - neighbor.b;
      const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
      if (rank === 0) ownDistance = distance;
      if (rank === 0 || distance < nearestDistance) {
        nearestDistance = distance;
        binClusters[bin] = neighbor.index;
      }
    }
    binWeights[bin] = pixelCounts[bin] / Math.sqrt(nearestDistance + SQUARED_DISTANCE_OFFSET);
  }
}

export function* clusterBins(histogram: Histogram, clusterCount: number): Task<Clustering> {
  const binClusters = yield* splitClusters(histogram, clusterCount);
  const clustering = { clusterCount, binClusters, binWeights: new Float64Array(histogram.pixelCounts) };
  const iterationCount = Math.min(Math.ceil(MAX_ASSIGNMENT_COUNT / binClusters.length), MAX_ITERATION_COUNT);
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    assignBins(histogram, clustering, computeCenters(histogram, clustering));
    yield;
  }
  return clustering;
}
