/** Keeps progress on the same beads when an edit of the pattern inserts or deletes steps. */
import { alignSequences } from './align-sequences';
import type { WeaveProgress } from './progress-schema';
import type { WeaveStep } from './types';

/** Two primes. The server accepts hashes of 16 bits. */
const HASH_MULTIPLIER = 509;
const HASH_MODULUS = 65_521;

/** The hash ignores the direction, which flips when a row is inserted before the step. */
export function hashStep({ runs, direction }: WeaveStep): number {
  let hash = 0;
  for (const { colorIndex, beadCount } of direction === 'rightToLeft' ? [...runs].reverse() : runs) {
    hash = ((hash * HASH_MULTIPLIER + colorIndex) * HASH_MULTIPLIER + beadCount) % HASH_MODULUS;
  }
  return hash;
}

/** A row without a match keeps its distance from the last matched row, but never passes the next one. */
function findCurrentRow(newRows: (number | null)[], oldRow: number, stepCount: number): number {
  let expectedRow = 0;
  for (const newRow of newRows.slice(0, oldRow)) expectedRow = (newRow ?? expectedRow) + 1;
  const nextRow = newRows.slice(oldRow).find((row) => row !== null) ?? stepCount - 1;
  return newRows[oldRow] ?? Math.min(expectedRow, nextRow);
}

/**
 * Converts the indexes of `progress` to those of the steps with `stepHashes`. Without both lists, they stay.
 * A done row without a match loses its mark, so that no step is done that was not woven.
 */
export function alignProgress(progress: WeaveProgress, stepHashes: number[] | undefined): WeaveProgress {
  if (!stepHashes?.length) return progress;
  if (!progress.stepHashes?.length) return { ...progress, stepHashes };
  const newRows = alignSequences(progress.stepHashes, stepHashes);
  // An unchanged `doneRows` keeps its identity, on which the chart memoizes.
  if (newRows.every((newRow, oldRow) => newRow === oldRow)) return { ...progress, stepHashes };
  const hasMoved = newRows[progress.currentRow] !== progress.currentRow;
  return {
    currentRow: findCurrentRow(newRows, progress.currentRow, stepHashes.length),
    doneRows: progress.doneRows.flatMap((row) => newRows[row] ?? []),
    // A row that has moved may now run in the other direction.
    runIndex: hasMoved ? 0 : progress.runIndex,
    stepHashes,
  };
}
