/** The finished piece as it is worn. Lengths are in millimeters, and angles in radians, clockwise from the x axis. */
import type { GridLayout } from '../grid/grid-layout';
import type { GridPoint, GridRect } from '../grid/positions';

/** `compact` shortens a bracelet and crops a necklace, so that their beads stay large in a small picture. */
export type PieceFraming = 'whole' | 'compact';

export interface PieceView {
  framing: PieceFraming;
  /** The picture's width over its height. A bracelet lies along its diagonal. */
  aspectRatio: number;
}

export interface BeadPose extends GridPoint {
  /** The direction of the hole. */
  angle: number;
  /** Differs from 1 only where solid beadwork is bent into a curve. */
  scale: number;
}

/** Moves a bead from its position on the chart to its position on the piece. */
export type PoseTransform = (pose: BeadPose) => BeadPose;

/** A bead that is not a cell of the grid. */
export interface StrandBead extends BeadPose {
  colorIndex: number;
  length: number;
  diameter: number;
}

/** A line of round cross-section. Every ring, bar, hook and chain link is one. */
export interface Finding {
  material: 'metal' | 'cord';
  points: GridPoint[];
  thickness: number;
}

export interface PieceParts {
  grid: GridLayout;
  /** Row-major color indexes of `grid`. */
  cells: Uint16Array;
  /** One for each copy of the grid: two for earrings, else one. */
  transforms: PoseTransform[];
  strandBeads: StrandBead[];
  /** From back to front, all behind the beads. */
  findings: Finding[];
}

/** What a piece type adds to, or changes in, the flat chart. */
export interface Arrangement extends Partial<PieceParts> {
  /** Leaves what lies above this y out of the bounds. */
  cropTop?: number;
}

export interface PieceLayout extends PieceParts {
  /** The area that a picture shows. */
  bounds: GridRect;
}
