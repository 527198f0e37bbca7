import type { DesignColorName } from './design-colors';
import type { PieceType } from '../../pattern/types';
import type { PresetSettings } from '../presets';

/**
 * The grid that a design is painted on. A step is the distance between two adjacent diagonal lines of beads, so
 * `stepsAcross + stepsDown` draws a clean chevron in every stitch. Steps grow with the grid, which magnifies the motif.
 */
export interface DesignGrid extends PresetSettings {
  wovenRowCount: number;
  /** Beads for each cell of a charted motif: 1 at the design's own width. */
  magnification: number;
  stepsPerColumn: number;
  stepsPerRow: number;
  /** The heights of the woven part and of the whole piece, as fractions of the width. */
  wovenHeight: number;
  totalHeight: number;
}

interface DesignCell {
  row: number;
  column: number;
  /** Columns from the center line, without a sign. */
  centerDistance: number;
  /** Columns from the nearer end of the row's outline. */
  edgeDistance: number;
  /** Rows from the last bead of the column. */
  tipDistance: number;
  /** From the center line, without a sign. */
  stepsAcross: number;
  /** From the top row. */
  stepsDown: number;
  /** True position as a fraction of the width: `x` from the center line, `y` from the top. */
  x: number;
  y: number;
}

/** Returns a key of `Design.colors`. */
export type CellPainter = (cell: DesignCell) => string;

export interface Design {
  id: string;
  name: string;
  pieceType: PieceType;
  /** Where the design looks best with other settings than those of its preset. */
  settings?: Partial<PresetSettings>;
  /** Keyed by one letter, so that a string spells a sequence of colors. */
  colors: Record<string, DesignColorName>;
  createPainter: (grid: DesignGrid) => CellPainter;
}
