export type WeaveDirection = 'leftToRight' | 'rightToLeft' | 'topToTip' | 'startToEnd';

/** Consecutive beads of one color. A `colorIndex` of 0 is a gap of `beadCount` positions. */
export interface WeaveRun {
  colorIndex: number;
  beadCount: number;
  /** Pendant strand only: the size of these beads. */
  size?: string;
  /** Netting only: the color of the earlier bead that the needle passes through after this run. */
  passThroughColorIndex?: number;
}

/** One pass of the needle: a working row, a fringe strand or the pendant strand. */
export interface WeaveStep {
  kind: 'row' | 'fringe' | 'pendant';
  /** One-based number of the working row or the strand. Straps that lie side by side share their row numbers. */
  number: number;
  /** The working rows that the step counts as: 2 for the start of peyote, else 1. */
  rowCount: number;
  /** One-based. Null where the piece is not split into straps. */
  strapNumber: number | null;
  /** Distance from the top of the grid to the middle of the (first) working row, in row pitches. */
  centerRow: number;
  direction: WeaveDirection;
  /** Indexes into `Pattern.cells` in pick-up order, one for each position of `runs`. Empty for the pendant strand. */
  cellIndexes: Uint32Array;
  /** Excludes gaps. */
  beadCount: number;
  runs: WeaveRun[];
}
