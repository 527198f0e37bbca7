/** Reversible differences between two patterns. */
import { decodeSection, encodeSection, type SectionDiff } from './section-diff';
import type { Pattern } from '../pattern/types';

const RUN_STRIDE = 3;
/** Above this many run values a cell, the two arrays themselves take less memory. */
const MAX_RUN_VALUES_PER_CELL = 0.25;

export interface Patch {
  before: Partial<Pattern>;
  after: Partial<Pattern>;
  /** Triples of start index, end index and XOR value, so that the same runs both undo and redo. */
  cellRuns: Uint32Array;
  /** Each side is relative to the other. Null if the sections are equal. */
  sections: { before: SectionDiff[]; after: SectionDiff[] } | null;
}

/** Returns null if the arrays differ in length or in too many runs. */
function findCellRuns(before: Uint16Array, after: Uint16Array): number[] | null {
  const runs: number[] = [];
  if (before === after) return runs;
  const cellCount = before.length;
  if (after.length !== cellCount) return null;
  for (let index = 0; index < cellCount; index += 1) {
    if (before[index] === after[index]) continue;
    if (runs.length > cellCount * MAX_RUN_VALUES_PER_CELL) return null;
    const difference = before[index] ^ after[index];
    const startIndex = index;
    while (index < cellCount && (before[index] ^ after[index]) === difference) index += 1;
    index -= 1;
    runs.push(startIndex, index, difference);
  }
  return runs;
}

function listChangedFields(before: Pattern, after: Pattern): (keyof Pattern)[] {
  return (Object.keys(before) as (keyof Pattern)[]).filter(
    (field) =>
      field !== 'cells' &&
      before[field] !== after[field] &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

function pickFields(pattern: Pattern, fields: (keyof Pattern)[]): Partial<Pattern> {
  return Object.fromEntries(fields.map((field) => [field, pattern[field]]));
}

/** Returns null if the patterns are equal. */
export function createPatch(before: Pattern, after: Pattern): Patch | null {
  const fields = listChangedFields(before, after);
  const runs = findCellRuns(before.cells, after.cells);
  if (runs === null) fields.push('cells');
  if (fields.length === 0 && runs?.length === 0) return null;
  const plainFields = fields.filter((field) => field !== 'sections');
  return {
    before: pickFields(before, plainFields),
    after: pickFields(after, plainFields),
    cellRuns: Uint32Array.from(runs ?? []),
    sections: fields.includes('sections')
      ? {
          before: before.sections.map((section) => encodeSection(section, after.sections)),
          after: after.sections.map((section) => encodeSection(section, before.sections)),
        }
      : null,
  };
}

/** Returns the pattern on the `target` side of `patch`, given the `pattern` on its other side. */
export function applyPatch(pattern: Pattern, patch: Patch, target: 'before' | 'after'): Pattern {
  const { cellRuns } = patch;
  const cells = cellRuns.length > 0 ? pattern.cells.slice() : pattern.cells;
  for (let runIndex = 0; runIndex < cellRuns.length; runIndex += RUN_STRIDE) {
    const endIndex = cellRuns[runIndex + 1];
    const difference = cellRuns[runIndex + 2];
    for (let index = cellRuns[runIndex]; index <= endIndex; index += 1) cells[index] ^= difference;
  }
  const sections = patch.sections?.[target].map((diff) => decodeSection(diff, pattern.sections)) ?? pattern.sections;
  return { ...pattern, cells, sections, ...patch[target] };
}
