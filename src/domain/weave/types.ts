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

/** One of several parts that lie side by side. A point hangs from the rows above it and ends free. */
export interface WeaveBranch {
  kind: 'strap' | 'point';
  /** One-based, within its kind. */
  number: number;
}

/** One pass of the needle: a working row, a fringe strand or the pendant strand. */
export interface WeaveStep {
  kind: 'row' | 'fringe' | 'pendant';
  /** One-based number of the working row or the strand. Branches that lie side by side share their row numbers. */
  number: number;
  /** The working rows that the step counts as: 2 for the start of peyote, else 1. */
  rowCount: number;
  /** Null where the outline does not divide the row. */
  branch: WeaveBranch | null;
  /** Shaped brick only: true for the row that joins the underside of row 1, once the rows above are done. */
  isBelowFirstRow?: boolean;
  /** Distance from the top of the grid to the middle of the (first) working row, in row pitches. */
  centerRow: number;
  direction: WeaveDirection;
  /** Indexes into `Pattern.cells` in pick-up order, one for each position of `runs`. Empty for the pendant strand. */
  cellIndexes: Uint32Array;
  /** Excludes gaps. */
  beadCount: number;
  runs: WeaveRun[];
}
