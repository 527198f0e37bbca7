import { attachPart, CLASP_RING, createWire, LOBSTER_CLASP, transformFindings } from './findings';
import { measureEdge } from './poses';
import type { Arrangement, Finding, PieceParts, PieceView, PoseTransform } from './types';
import type { GridLayout } from '../grid/grid-layout';
import { getRowTop } from '../grid/positions';
import { clampNumber } from '../math';
import { EMPTY_CELL, type Pattern } from '../pattern/types';

/** The length of a shortened band: this many widths, and at least `MIN_COMPACT_LENGTH` millimeters. */
const COMPACT_ASPECT_RATIO = 3.4;
const MIN_COMPACT_LENGTH = 55;
/** Every stitch repeats its offsets after this many rows. */
const ROW_PERIOD = 4;

type Band = Pick<PieceParts, 'grid' | 'cells'>;

function createRotation(rotation: number): PoseTransform {
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return ({ x, y, angle, scale }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    angle: angle + rotation,
    scale,
  });
}

function roundToPeriod(rowCount: number): number {
  return Math.floor(rowCount / ROW_PERIOD) * ROW_PERIOD;
}

/** Keeps the outline of both ends, and fills it with one unbroken run of rows from where the drawing starts. */
function shortenBand({ grid, cells }: Band): Band {
  const { width } = grid;
  const length = Math.max(COMPACT_ASPECT_RATIO * width * grid.columnPitch, MIN_COMPACT_LENGTH);
  const removedRowCount = roundToPeriod(grid.height - length / grid.rowPitch);
  if (removedRowCount <= 0 || grid.fringeStartRow < grid.height) return { grid, cells };

  const height = grid.height - removedRowCount;
  const seamIndex = Math.floor(height / 2) * width;
  const outline = grid.outline.slice(0, height * width);
  outline.set(grid.outline.subarray(seamIndex + removedRowCount * width), seamIndex);
  const firstPaintedRow = cells.findIndex((colorIndex) => colorIndex !== EMPTY_CELL) / width;
  const startRow = clampNumber(roundToPeriod(firstPaintedRow), 0, removedRowCount);
  return { grid: { ...grid, height, outline }, cells: cells.subarray(startRow * width, (startRow + height) * width) };
}

function createBandEnd(grid: GridLayout, side: 'top' | 'bottom'): Finding[] {
  const { x, y, width } = measureEdge(grid, side);
  const size = Math.max(getRowTop(grid, grid.height) / 170, width / 60, 0.8);
  const signedSize = side === 'top' ? size : -size;
  const barY = y - signedSize;
  return [
    ...attachPart(side === 'top' ? LOBSTER_CLASP : CLASP_RING, { x, y: barY - signedSize }, signedSize),
    createWire(
      [
        { x: x - width / 2, y: barY },
        { x: x + width / 2, y: barY },
      ],
      2.8 * size,
    ),
  ];
}

/** A band that lies diagonally, with end bars and a clasp. */
export function arrangeBracelet(
  { cells }: Pattern,
  grid: GridLayout,
  { framing, aspectRatio }: PieceView,
): Arrangement {
  const tiltPose = createRotation(-Math.atan(aspectRatio));
  const band = framing === 'compact' ? shortenBand({ grid, cells }) : { grid, cells };
  const findings = [...createBandEnd(band.grid, 'top'), ...createBandEnd(band.grid, 'bottom')];
  return { ...band, transforms: [tiltPose], findings: transformFindings(findings, tiltPose) };
}
