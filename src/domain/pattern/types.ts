import type { Color } from '../color/types';

export const PIECE_TYPES = ['bracelet', 'earrings', 'necklace', 'collar', 'pendant', 'bag', 'freeform'] as const;
export const STITCHES = ['loom', 'square', 'peyote', 'brick', 'herringbone', 'netting'] as const;
export const GRID_TYPES = ['square', 'hex'] as const;
export const ROW_OFFSETS = ['straight', 'offset'] as const;
export const BEAD_SHAPES = ['cylinder', 'round', 'cube', 'drop', 'bugle'] as const;
export const SECTION_SHAPES = ['rect', 'taper', 'custom'] as const;

export const MAX_GRID_SIZE = 500;
export const MAX_NAME_LENGTH = 80;
export const MAX_PENDANT_BEAD_COUNT = 500;
export const EMPTY_CELL = 0;

export type PieceType = (typeof PIECE_TYPES)[number];
export type Stitch = (typeof STITCHES)[number];
export type GridType = (typeof GRID_TYPES)[number];
export type RowOffset = (typeof ROW_OFFSETS)[number];
export type BeadShape = (typeof BEAD_SHAPES)[number];
export type SectionShape = (typeof SECTION_SHAPES)[number];

/** Zero-based grid coordinates of one bead. */
export interface Cell {
  row: number;
  column: number;
}

/** The outline of rows `startRow` to `endRow`, both inclusive. */
export interface Section {
  id: string;
  startRow: number;
  endRow: number;
  shape: SectionShape;
  width: number;
  /** Width at `endRow`. Applies to the `taper` shape only. */
  endWidth: number | null;
  /** Row-major, section rows × pattern width. Applies to the `custom` shape only. */
  mask: boolean[] | null;
}

export interface PendantBead {
  id: string;
  position: number;
  colorIndex: number;
  size: string;
}

export interface PendantAnchors {
  start: Cell | null;
  end: Cell | null;
}

/** `scale` 1 fits the photo inside the grid. `x` and `y` offset its center, in fractions of the grid's size. */
export interface ReferenceTransform {
  x: number;
  y: number;
  scale: number;
}

/** The editable document. It is immutable: an edit returns a new object. Storage metadata is in `StoredRecord`. */
export interface Pattern {
  name: string;
  pieceType: PieceType;
  stitch: Stitch;
  gridType: GridType;
  rowOffset: RowOffset;
  width: number;
  height: number;
  beadShape: BeadShape;
  defaultBeadSize: string;
  /** The palette that `colors` was copied from. */
  paletteId: string | null;
  colors: Color[];
  /** Row-major `Color.index` values. A cell outside the outline is always `EMPTY_CELL`. */
  cells: Uint16Array;
  sections: Section[];
  /** Rows from this index down are fringe strands. */
  fringeStartRow: number | null;
  pendantBeads: PendantBead[];
  pendantAnchors: PendantAnchors;
  referenceImageKey: string | null;
  /** From 0 to 1. */
  referenceOpacity: number;
  referenceTransform: ReferenceTransform;
}
