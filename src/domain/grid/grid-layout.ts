/** The one description of where beads lie. It feeds hit testing, the canvas, Preview and the exports. */
import { buildLattice, getCellIndex, isInsideGrid, type Lattice } from './lattice';
import { buildOutline, type OutlineSource } from './outline';
import { getBeadSize } from '../pattern/beads';
import type { BeadShape, Cell, Pattern, Stitch } from '../pattern/types';

const WOVEN_PITCH_RATIO = 1.06;
const HEX_PITCH_RATIO = Math.sqrt(3) / 2;
const HERRINGBONE_TILT = 0.2;
const MESH_ANGLE = Math.PI / 3;
const VERTICAL_ANGLE = -Math.PI / 2;

/** Bead positions, in millimeters. It holds plain numbers only, so a worklet can capture it. */
export interface GridGeometry extends Lattice {
  columnPitch: number;
  rowPitch: number;
  fringePitch: number;
  /** Distance between offset lines, as a fraction of the woven pitch: √3/2 on hex grids, else 1. */
  linePitchRatio: number;
  beadShape: BeadShape;
  /** Along the hole. */
  beadLength: number;
  /** Differs from `beadLength` in netting only, whose woven beads are drawn longer than they are. */
  fringeBeadLength: number;
  beadDiameter: number;
  /** Clockwise angle of the hole from the x axis in radians, at index `(row % 4) * 2 + (column % 2)`. */
  holeAngles: number[];
  fringeHoleAngle: number;
}

export interface GridLayout extends GridGeometry {
  /** See `buildOutline`. */
  outline: Uint8Array;
}

export type LayoutSource = OutlineSource & Pick<Pattern, 'gridType' | 'beadShape' | 'defaultBeadSize'>;

const LAYOUT_FIELDS: readonly (keyof LayoutSource)[] = [
  'stitch',
  'gridType',
  'width',
  'height',
  'beadShape',
  'defaultBeadSize',
  'sections',
  'fringeStartRow',
];

function computeHoleAngle(stitch: Stitch, row: number, column: number): number {
  switch (stitch) {
    case 'brick':
      return VERTICAL_ANGLE;
    case 'herringbone':
      return VERTICAL_ANGLE + (column === 0 ? -HERRINGBONE_TILT : HERRINGBONE_TILT);
    case 'netting':
      if (row % 2 === 0) return 0;
      return (row === 1) === (column === 0) ? MESH_ANGLE : -MESH_ANGLE;
    default:
      return 0;
  }
}

export function buildGridLayout(pattern: LayoutSource): GridLayout {
  const lattice = buildLattice(pattern);
  const { length: trueLength, diameter } = getBeadSize(pattern.beadShape, pattern.defaultBeadSize);
  // Netting's pitch is the bead's diameter, or a bugle's length. Its beads are drawn that long, so that they touch.
  const length = lattice.isMesh ? Math.max(trueLength, diameter) : trueLength;
  const hasVerticalHole = pattern.stitch === 'brick' || pattern.stitch === 'herringbone';
  const footprintWidth = hasVerticalHole ? diameter : length;
  const footprintHeight = hasVerticalHole || lattice.isMesh ? length : diameter;
  const linePitchRatio = pattern.gridType === 'hex' ? HEX_PITCH_RATIO : 1;
  return {
    ...lattice,
    columnPitch: footprintWidth * WOVEN_PITCH_RATIO * (lattice.offsetLines === 'columns' ? linePitchRatio : 1),
    rowPitch: footprintHeight * WOVEN_PITCH_RATIO * (lattice.offsetLines === 'rows' ? linePitchRatio : 1),
    fringePitch: trueLength * WOVEN_PITCH_RATIO,
    linePitchRatio,
    beadShape: pattern.beadShape,
    beadLength: length,
    fringeBeadLength: trueLength,
    beadDiameter: diameter,
    holeAngles: Array.from({ length: 8 }, (_, index) =>
      computeHoleAngle(pattern.stitch, Math.floor(index / 2), index % 2),
    ),
    fringeHoleAngle: VERTICAL_ANGLE,
    outline: buildOutline(pattern),
  };
}

/** Drops the outline, which is too large to copy to the UI thread. */
export function getGridGeometry({ outline, ...geometry }: GridLayout): GridGeometry {
  return geometry;
}

export function hasSameLayout(first: LayoutSource, second: LayoutSource): boolean {
  return LAYOUT_FIELDS.every((field) => first[field] === second[field]);
}

export function isInsideOutline(layout: GridLayout, cell: Cell): boolean {
  return isInsideGrid(layout, cell) && layout.outline[getCellIndex(layout, cell)] === 1;
}

export function getHoleAngle(geometry: GridGeometry, row: number, column: number): number {
  return row >= geometry.fringeStartRow ? geometry.fringeHoleAngle : geometry.holeAngles[(row % 4) * 2 + (column % 2)];
}
