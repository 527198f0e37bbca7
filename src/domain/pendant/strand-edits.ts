/** Edits of a pendant's strand. `pendantBeads` stays in strand order, with each `position` equal to its index. */
import type { StrandEnd } from './anchors';
import { createElementId } from '../pattern/element-id';
import { MAX_PENDANT_BEAD_COUNT, type Pattern, type PendantBead } from '../pattern/types';

export type StrandKind = 'loop' | 'dangle' | 'loose';
export type StrandBeadChange = Partial<Pick<PendantBead, 'colorIndex' | 'size'>>;

export function isPendant({ pieceType, pendantBeads }: Pattern): boolean {
  return pieceType === 'pendant' || pendantBeads.length > 0;
}

export function getStrandKind({ start, end }: Pattern['pendantAnchors']): StrandKind {
  if (start && end) return 'loop';
  return start || end ? 'dangle' : 'loose';
}

function setStrandBeads(pattern: Pattern, beads: PendantBead[]): Pattern {
  return { ...pattern, pendantBeads: beads.map((bead, position) => ({ ...bead, position })) };
}

/** The new bead has the size of the body's beads. A full strand stays unchanged. */
export function addStrandBead(pattern: Pattern, end: StrandEnd, colorIndex: number): Pattern {
  const beads = pattern.pendantBeads;
  if (beads.length >= MAX_PENDANT_BEAD_COUNT) return pattern;
  const bead = { id: createElementId(), position: 0, colorIndex, size: pattern.defaultBeadSize };
  return setStrandBeads(pattern, end === 'start' ? [bead, ...beads] : [...beads, bead]);
}

export function removeStrandBead(pattern: Pattern, end: StrandEnd): Pattern {
  const beads = pattern.pendantBeads;
  return setStrandBeads(pattern, end === 'start' ? beads.slice(1) : beads.slice(0, -1));
}

export function changeStrandBeads(pattern: Pattern, positions: readonly number[], change: StrandBeadChange): Pattern {
  return {
    ...pattern,
    pendantBeads: pattern.pendantBeads.map((bead) =>
      positions.includes(bead.position) ? { ...bead, ...change } : bead,
    ),
  };
}
