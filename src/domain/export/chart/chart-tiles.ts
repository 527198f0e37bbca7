/** Splits a chart into tiles that print at a legible size. */
import { type Chart, getRangeBounds, getScaleForBeadSize } from './chart';
import { LABEL_MARGIN } from './chart-labels';
import type { CellRange } from '../../grid/cell-range';
import type { Size } from '../drawing/shapes';

/** The shorter side of a printed bead, in points: from 2.9 mm to 7 mm. */
export const MIN_BEAD_SIZE = 8.25;
const PREFERRED_BEAD_SIZE = 12;
const MAX_BEAD_SIZE = 20;
const BEAD_SIZE_STEP = 0.25;
const OVERLAP_LINE_COUNT = 2;
export const TILE_CAPTION_HEIGHT = 20;

export interface Tile {
  /** The cells that no other tile owns. */
  ownRange: CellRange;
  /** `ownRange` and the lines repeated from the tiles above it and to its left. */
  range: CellRange;
}

export interface Tiling {
  scale: number;
  /** Row-major. */
  tiles: Tile[];
  /** The size of the largest tile, with its numbers and caption. */
  slotSize: Size;
  /** Narrow or short tiles share a page. */
  slotColumnCount: number;
  tilesPerPage: number;
}

/** Returns the scale at which the whole chart and its numbers fit `area`, up to the largest bead size. */
export function findFittingScale({ layout, range }: Chart, area: Size): number {
  const { width, height } = getRangeBounds(layout, range);
  return Math.min(
    (area.width - 2 * LABEL_MARGIN.x) / width,
    (area.height - 2 * LABEL_MARGIN.y) / height,
    getScaleForBeadSize(layout, MAX_BEAD_SIZE),
  );
}

export function canFitLegibly(chart: Chart, area: Size): boolean {
  return findFittingScale(chart, area) >= getScaleForBeadSize(chart.layout, MIN_BEAD_SIZE);
}

/** Splits `lineCount` lines evenly into inclusive spans that, with their overlap, hold at most `capacity` lines. */
function splitLines(lineCount: number, capacity: number): [start: number, end: number][] {
  const spanCount = lineCount <= capacity ? 1 : Math.ceil(lineCount / Math.max(capacity - OVERLAP_LINE_COUNT, 1));
  const getBoundary = (index: number): number => Math.ceil((index * lineCount) / spanCount);
  return Array.from({ length: spanCount }, (_, index) => [getBoundary(index), getBoundary(index + 1) - 1]);
}

function buildTiling({ layout }: Chart, area: Size, beadSize: number): Tiling {
  const scale = getScaleForBeadSize(layout, beadSize);
  const margins = { width: 2 * LABEL_MARGIN.x, height: 2 * LABEL_MARGIN.y + TILE_CAPTION_HEIGHT };
  const rowPitch = Math.max(layout.rowPitch, layout.fringeStartRow < layout.height ? layout.fringePitch : 0);
  // Half a line is reserved for the offset.
  const columnCapacity = Math.floor((area.width - margins.width) / (layout.columnPitch * scale) - 0.5);
  const rowCapacity = Math.floor((area.height - margins.height) / (rowPitch * scale) - 0.5);
  const tiles = splitLines(layout.height, rowCapacity).flatMap(([startRow, endRow]) =>
    splitLines(layout.width, columnCapacity).map(([startColumn, endColumn]) => ({
      ownRange: { startRow, endRow, startColumn, endColumn },
      range: {
        startRow: Math.max(startRow - OVERLAP_LINE_COUNT, 0),
        endRow,
        startColumn: Math.max(startColumn - OVERLAP_LINE_COUNT, 0),
        endColumn,
      },
    })),
  );
  const tileBounds = tiles.map((tile) => getRangeBounds(layout, tile.range));
  const slotSize = {
    width: Math.max(...tileBounds.map((bounds) => bounds.width)) * scale + margins.width,
    height: Math.max(...tileBounds.map((bounds) => bounds.height)) * scale + margins.height,
  };
  const slotColumnCount = Math.max(Math.floor(area.width / slotSize.width), 1);
  const slotRowCount = Math.max(Math.floor(area.height / slotSize.height), 1);
  return { scale, tiles, slotSize, slotColumnCount, tilesPerPage: slotColumnCount * slotRowCount };
}

function countPages({ tiles, tilesPerPage }: Tiling): number {
  return Math.ceil(tiles.length / tilesPerPage);
}

/** Uses the fewest pages that stay legible. Within them, it adds tiles only to reach the preferred bead size. */
export function planTiling(chart: Chart, area: Size): Tiling {
  let tiling = buildTiling(chart, area, MIN_BEAD_SIZE);
  for (let beadSize = MIN_BEAD_SIZE + BEAD_SIZE_STEP; beadSize <= MAX_BEAD_SIZE; beadSize += BEAD_SIZE_STEP) {
    const candidate = buildTiling(chart, area, beadSize);
    const hasNeedlessTiles = candidate.tiles.length > tiling.tiles.length && beadSize > PREFERRED_BEAD_SIZE;
    if (hasNeedlessTiles || countPages(candidate) > countPages(tiling)) break;
    tiling = candidate;
  }
  return tiling;
}
