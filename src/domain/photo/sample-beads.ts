/** Finds the color of the image under each bead, at the bead's true position and size. */
import { type FlatColors, getLookupKey } from './flat-colors';
import { getContainScale, MIN_OPAQUE_ALPHA, type RgbaImage } from './image';
import { packColor } from './packed-color';
import type { Task } from './task';
import type { GridLayout } from '../grid/grid-layout';
import { getColumnShift, getRowShift } from '../grid/lattice';
import { getGridBounds } from '../grid/positions';
import { clampNumber } from '../math';

const TRANSPARENT = -1;
/** Samples for the whole grid, and for one side of one bead. */
const TARGET_SAMPLE_COUNT = 300_000;
const MAX_SIDE_SAMPLE_COUNT = 8;
/** Pixels around a bead that reach past the blended edge between two flat colors. */
const EDGE_MARGIN = 3;

/** The byte offsets of the samples along each axis, by the bead's position in half beads. */
interface SampleGrid {
  columnOffsets: number[][];
  rowOffsets: number[][];
}

/** Returns a packed color or `TRANSPARENT`. Positions are in half beads. */
type BeadSampler = (halfColumn: number, halfRow: number) => number;

/** The image covers the grid at one scale on both axes. `margin` widens each bead's area, in pixels. */
function buildSampleGrid(image: RgbaImage, layout: GridLayout, sideSampleCount: number, margin: number): SampleGrid {
  const bounds = getGridBounds(layout);
  const pixelsPerMillimeter = getContainScale(bounds, image);

  function buildAxis(dimension: 'width' | 'height', pitch: number, byteStride: number): number[][] {
    const beadSize = pitch * pixelsPerMillimeter;
    const origin = (image[dimension] - bounds[dimension] * pixelsPerMillimeter) / 2 - margin;
    const span = beadSize + 2 * margin;
    const sampleCount = clampNumber(Math.round(span), 1, sideSampleCount);
    return Array.from({ length: 2 * layout[dimension] }, (_, halfIndex) =>
      Array.from({ length: sampleCount }, (_, sample) => {
        const position = origin + (halfIndex * beadSize) / 2 + ((sample + 0.5) * span) / sampleCount;
        return clampNumber(Math.floor(position), 0, image[dimension] - 1) * byteStride;
      }),
    );
  }

  return {
    columnOffsets: buildAxis('width', layout.columnPitch, 4),
    rowOffsets: buildAxis('height', layout.rowPitch, image.width * 4),
  };
}

function averageSamples(rgba: Uint8Array, columnOffsets: number[], rowOffsets: number[]): number {
  const columnCount = columnOffsets.length;
  const rowCount = rowOffsets.length;
  let opaqueCount = 0;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      const offset = rowOffsets[row] + columnOffsets[column];
      if (rgba[offset + 3] < MIN_OPAQUE_ALPHA) continue;
      opaqueCount += 1;
      red += rgba[offset];
      green += rgba[offset + 1];
      blue += rgba[offset + 2];
    }
  }
  if (2 * opaqueCount < rowCount * columnCount) return TRANSPARENT;
  return packColor(red / opaqueCount, green / opaqueCount, blue / opaqueCount);
}

/** Gives each bead the flat color that covers most of it. Blended edge pixels have no vote, so there is no halo. */
function createFlatSampler(
  rgba: Uint8Array,
  flatColors: FlatColors,
  grid: SampleGrid,
  widerGrid: SampleGrid,
): BeadSampler {
  const { lookup } = flatColors;
  const candidates = [...flatColors.colors, TRANSPARENT];
  const transparentIndex = candidates.length - 1;
  const voteCounts = new Uint8Array(candidates.length);

  /** Returns null unless most samples vote. */
  function countVotes(columnOffsets: number[], rowOffsets: number[]): number | null {
    const columnCount = columnOffsets.length;
    const rowCount = rowOffsets.length;
    let totalCount = 0;
    let leadingIndex = 0;
    voteCounts.fill(0);
    for (let row = 0; row < rowCount; row += 1) {
      for (let column = 0; column < columnCount; column += 1) {
        const offset = rowOffsets[row] + columnOffsets[column];
        const index = rgba[offset + 3] < MIN_OPAQUE_ALPHA ? transparentIndex : lookup[getLookupKey(rgba, offset)];
        if (index === -1) continue;
        totalCount += 1;
        voteCounts[index] += 1;
        // A tie goes to the rarer color, so that both sides of a symmetric shape agree.
        const lead = voteCounts[index] - voteCounts[leadingIndex];
        if (lead > 0 || (lead === 0 && index > leadingIndex)) leadingIndex = index;
      }
    }
    return 2 * totalCount > rowCount * columnCount ? candidates[leadingIndex] : null;
  }

  // The average remains for shaded or photographic areas within the artwork.
  return (halfColumn, halfRow) =>
    countVotes(grid.columnOffsets[halfColumn], grid.rowOffsets[halfRow]) ??
    countVotes(widerGrid.columnOffsets[halfColumn], widerGrid.rowOffsets[halfRow]) ??
    averageSamples(rgba, grid.columnOffsets[halfColumn], grid.rowOffsets[halfRow]);
}

function createSampler(image: RgbaImage, flatColors: FlatColors | null, layout: GridLayout): BeadSampler {
  const samplesPerBead = TARGET_SAMPLE_COUNT / layout.outline.length;
  const sideSampleCount = clampNumber(Math.round(Math.sqrt(samplesPerBead)), 2, MAX_SIDE_SAMPLE_COUNT);
  const grid = buildSampleGrid(image, layout, sideSampleCount, 0);
  if (flatColors) {
    const widerGrid = buildSampleGrid(image, layout, sideSampleCount + EDGE_MARGIN, EDGE_MARGIN);
    return createFlatSampler(image.rgba, flatColors, grid, widerGrid);
  }
  return (halfColumn, halfRow) => averageSamples(image.rgba, grid.columnOffsets[halfColumn], grid.rowOffsets[halfRow]);
}

function sampleRow(beadPixels: DataView, layout: GridLayout, row: number, sampleBead: BeadSampler): void {
  const { width, outline } = layout;
  const rowShift = getRowShift(layout, row);
  for (let column = 0; column < width; column += 1) {
    const cellIndex = row * width + column;
    if (outline[cellIndex] === 0) continue;
    const color = sampleBead(2 * column + rowShift, 2 * row + getColumnShift(layout, column));
    if (color !== TRANSPARENT) beadPixels.setInt32(cellIndex * 4, (color << 8) | 255);
  }
}

/** Returns one RGBA pixel for each cell. A cell without a bead is transparent. */
export function* sampleBeads(image: RgbaImage, flatColors: FlatColors | null, layout: GridLayout): Task<Uint8Array> {
  const sampleBead = createSampler(image, flatColors, layout);
  const beadPixels = new DataView(new ArrayBuffer(layout.outline.length * 4));
  for (let row = 0; row < layout.height; row += 1) {
    sampleRow(beadPixels, layout, row, sampleBead);
    yield;
  }
  return new Uint8Array(beadPixels.buffer);
}
