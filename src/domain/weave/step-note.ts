/** Says where a step starts, if that is not where the step before it ended. */
import { BELOW_FIRST_ROW_NOTE, formatStepLabel } from './step-labels';
import type { WeaveStep } from './types';
import { getCellIndex } from '../grid/lattice';
import { type Cell, EMPTY_CELL, type Pattern } from '../pattern/types';

/** "bead 3 of row 11", counted in pick-up order. Null if there is no such bead. */
function formatBeadPosition(pattern: Pattern, steps: readonly WeaveStep[], cell: Cell | null): string | null {
  if (!cell) return null;
  const cellIndex = getCellIndex(pattern, cell);
  const step = steps.find(({ cellIndexes }) => cellIndexes.includes(cellIndex));
  if (!step || pattern.cells[cellIndex] === EMPTY_CELL) return null;
  const beadIndex = step.cellIndexes.filter((index) => pattern.cells[index] !== EMPTY_CELL).indexOf(cellIndex);
  return `bead ${beadIndex + 1} of ${formatStepLabel(step).toLowerCase()}`;
}

function formatStrandNote(pattern: Pattern, steps: readonly WeaveStep[]): string {
  const start = formatBeadPosition(pattern, steps, pattern.pendantAnchors.start);
  const end = formatBeadPosition(pattern, steps, pattern.pendantAnchors.end);
  const startNote = start ? `Start at ${start}.` : 'The start hangs free.';
  const endNote = end ? `End at ${end}.` : 'The end hangs free.';
  return `${startNote} ${endNote}`;
}

export function formatStepNote(pattern: Pattern, steps: readonly WeaveStep[], step: WeaveStep): string | null {
  if (step.kind === 'pendant') return formatStrandNote(pattern, steps);
  return step.isBelowFirstRow ? BELOW_FIRST_ROW_NOTE : null;
}
