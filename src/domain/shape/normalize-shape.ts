import { clipToOutline } from '../grid/outline';
import { countAllBeads } from '../pattern/count-beads';
import type { Pattern, Section } from '../pattern/types';
import { moveAnchorsToEdge } from '../pendant/anchors';

export function sortSections(sections: readonly Section[]): Section[] {
  return [...sections].sort((first, second) => first.startRow - second.startRow);
}

/** The last step of every shape edit: no bead lies outside the outline, and each anchor is on an edge bead. */
export function normalizeShape(pattern: Pattern): Pattern {
  return moveAnchorsToEdge(clipToOutline({ ...pattern, sections: sortSections(pattern.sections) }));
}

/** `after` must result from a shape edit, which paints no new beads. */
export function countRemovedBeads(before: Pattern, after: Pattern): number {
  return before === after ? 0 : countAllBeads(before) - countAllBeads(after);
}
