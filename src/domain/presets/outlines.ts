/** The outline of each preset, as a function of width, height and stitch. */
import { buildLattice, getRowShift } from '../grid/lattice';
import { createElementId } from '../pattern/element-id';
import type { Pattern, PieceType, Section } from '../pattern/types';

type GridSize = Pick<Pattern, 'width' | 'height'>;
type PresetOutline = Pick<Pattern, 'sections' | 'fringeStartRow'>;

export interface OutlineSettings extends GridSize, Pick<Pattern, 'stitch'> {
  /** Tapers the ends of a bracelet, or cuts the edge of a collar into points. Other presets ignore it. */
  hasShapedEdge: boolean;
}

const FULL_OUTLINE: PresetOutline = { sections: [], fringeStartRow: null };

/** Covers `rowCount` rows, and returns no section if that is 0. */
function createTaper(startRow: number, rowCount: number, width: number, endWidth: number): Section[] {
  if (rowCount < 1) return [];
  const endRow = startRow + rowCount - 1;
  return [{ id: createElementId(), startRow, endRow, shape: 'taper', width, endWidth, mask: null }];
}

/** Like `createTaper`. The `row` of `hasCell` counts from `startRow`. */
function createMask(
  startRow: number,
  rowCount: number,
  width: number,
  hasCell: (row: number, column: number) => boolean,
): Section[] {
  if (rowCount < 1) return [];
  const mask: boolean[] = [];
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < width; column += 1) mask.push(hasCell(row, column));
  }
  const endRow = startRow + rowCount - 1;
  return [{ id: createElementId(), startRow, endRow, shape: 'custom', width, endWidth: null, mask }];
}

/** The narrowest centered row that still holds a finding. */
function getTipWidth(width: number): number {
  return Math.min(width % 2 === 0 ? 2 : 3, width);
}

/** Rounds `rowCount` down so that the last woven row can carry fringe: centered in brick, without openings in netting. */
function alignWovenRowCount({ stitch }: OutlineSettings, rowCount: number): number {
  const isMisaligned = (stitch === 'brick' && rowCount % 2 === 0) || (stitch === 'netting' && rowCount % 2 === 1);
  return Math.max(isMisaligned ? rowCount - 1 : rowCount, 1);
}

function getFringeStartRow({ height }: GridSize, wovenRowCount: number): number | null {
  return wovenRowCount < height ? wovenRowCount : null;
}

function buildBraceletOutline({ width, height, hasShapedEdge }: OutlineSettings): PresetOutline {
  if (!hasShapedEdge) return FULL_OUTLINE;
  const tipWidth = getTipWidth(width);
  const rowCount = Math.min(width - tipWidth + 1, Math.floor(height / 3));
  return {
    sections: [
      ...createTaper(0, rowCount, tipWidth, width),
      ...createTaper(height - rowCount, rowCount, rowCount > 1 ? width : tipWidth, tipWidth),
    ],
    fringeStartRow: null,
  };
}

function buildEarringOutline(settings: OutlineSettings): PresetOutline {
  const { width, height } = settings;
  const tipWidth = getTipWidth(width);
  const wovenRowCount = alignWovenRowCount(settings, Math.min(width - tipWidth + 1, Math.ceil(height / 2)));
  const pointRowCount = Math.min(3 * Math.floor(width / 2) + 1, Math.floor((height - wovenRowCount) * 0.75));
  return {
    sections: [
      ...createTaper(0, wovenRowCount, wovenRowCount > 1 ? tipWidth : width, width),
      ...createTaper(height - pointRowCount, pointRowCount, width, 1),
    ],
    fringeStartRow: getFringeStartRow(settings, wovenRowCount),
  };
}

interface NecklaceParts {
  strapWidth: number;
  strapRowCount: number;
  /** The straps and the medallion. */
  wovenRowCount: number;
}

/** The medallion and the fringe follow the width, so extra height goes to the straps. */
export function measureNecklace(settings: OutlineSettings): NecklaceParts {
  const { width, height } = settings;
  const sizeRatio = Math.min(width / 21, height / 100);
  const wovenRowCount = alignWovenRowCount(settings, height - Math.round(15 * sizeRatio));
  const medallionRowCount = 2 * Math.floor(12.5 * sizeRatio) + 1;
  return {
    strapWidth: Math.max(Math.round(width / 3), 1),
    strapRowCount: wovenRowCount - medallionRowCount,
    wovenRowCount,
  };
}

/** Counts from the nearer side, so that alternating strands are symmetric on an even width too. */
function getSideDistance(width: number, column: number): number {
  return Math.min(column, width - 1 - column);
}

function buildNecklaceOutline(settings: OutlineSettings): PresetOutline {
  const { width, height } = settings;
  const { strapWidth, strapRowCount, wovenRowCount } = measureNecklace(settings);
  const fringeRowCount = height - wovenRowCount;
  return {
    sections: [
      ...createMask(0, strapRowCount, width, (_, column) => getSideDistance(width, column) < strapWidth),
      ...createMask(wovenRowCount, fringeRowCount, width, (row, column) => {
        const sideDistance = getSideDistance(width, column);
        return sideDistance % 2 === 0 && row < fringeRowCount * (0.65 + (0.7 * sideDistance) / width);
      }),
    ],
    fringeStartRow: getFringeStartRow(settings, wovenRowCount),
  };
}

/** A position relative to the nearest point of a collar's edge. Netting's threads run where both values change alike. */
interface CollarPosition {
  /** Columns to the side of the point, from 0 to `halfPeriod`. */
  across: number;
  /** Pairs of rows above the point. */
  above: number;
  halfPeriod: number;
}

/** Spaces the points by the collar's depth, with each on a bead where two threads of the mesh meet. */
export function createCollarLocator(settings: OutlineSettings): (row: number, column: number) => CollarPosition {
  const lattice = buildLattice({ ...settings, fringeStartRow: null });
  const pointLevel = Math.floor((settings.height - 1) / 2);
  const halfPeriod = Math.max(Math.floor(pointLevel / 2), 1);
  const centerColumn = Math.floor((settings.width - 1) / 2);
  const isCenterOpen = (centerColumn + pointLevel) % 2 === 1;
  const pointColumn = isCenterOpen ? centerColumn + (halfPeriod | 1) : centerColumn;
  return (row, column) => {
    const phase = Math.abs(column + getRowShift(lattice, row) / 2 - pointColumn) % (2 * halfPeriod);
    return { across: Math.min(phase, 2 * halfPeriod - phase), above: pointLevel - row / 2, halfPeriod };
  };
}

function buildCollarOutline(settings: OutlineSettings): PresetOutline {
  if (!settings.hasShapedEdge) return FULL_OUTLINE;
  const locateCell = createCollarLocator(settings);
  const { width, height } = settings;
  const lattice = buildLattice({ ...settings, fringeStartRow: null });
  return {
    sections: createMask(0, height, width, (row, column) => {
      // Dropping the last bead of an offset row makes both ends alike.
      if (column + getRowShift(lattice, row) >= Math.max(width, 2)) return false;
      const { across, above } = locateCell(row, column);
      return row < height / 2 || above >= across;
    }),
    fringeStartRow: null,
  };
}

function buildPendantOutline({ width, height }: OutlineSettings): PresetOutline {
  const tipWidth = getTipWidth(width);
  const upperFraction = (width - tipWidth) / Math.max(2 * width - tipWidth - 1, 1);
  const upperRowCount = 2 * Math.round(((height - 1) * upperFraction) / 2) + 1;
  const lowerRowCount = height - upperRowCount;
  return {
    sections: [
      ...createTaper(0, upperRowCount, upperRowCount > 1 ? tipWidth : width, width),
      ...createTaper(upperRowCount, lowerRowCount, Math.round(width - (width - 1) / lowerRowCount), 1),
    ],
    fringeStartRow: null,
  };
}

function buildBagOutline(settings: OutlineSettings): PresetOutline {
  const { width, height } = settings;
  const wovenRowCount = alignWovenRowCount(settings, Math.ceil(height * 0.75));
  const hasStrand = (_: number, column: number): boolean => getSideDistance(width, column) % 2 === 0;
  return {
    sections: createMask(wovenRowCount, height - wovenRowCount, width, hasStrand),
    fringeStartRow: getFringeStartRow(settings, wovenRowCount),
  };
}

export const OUTLINE_BUILDERS: Record<PieceType, (settings: OutlineSettings) => PresetOutline> = {
  bracelet: buildBraceletOutline,
  earrings: buildEarringOutline,
  necklace: buildNecklaceOutline,
  collar: buildCollarOutline,
  pendant: buildPendantOutline,
  bag: buildBagOutline,
  freeform: () => FULL_OUTLINE,
};
