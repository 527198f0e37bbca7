/** Pure transitions of a weaver's progress. A "row" here is an index into the steps. */
import type { WeaveProgress } from './progress-schema';
import type { WeaveStep } from './types';
import { clampNumber } from '../math';

export const INITIAL_PROGRESS: WeaveProgress = { currentRow: 0, doneRows: [], runIndex: 0 };

export function addDoneRows(progress: WeaveProgress, rows: readonly number[]): WeaveProgress {
  const doneRows = [...new Set([...progress.doneRows, ...rows])].sort((first, second) => first - second);
  return { ...progress, doneRows };
}

/** Drops the parts of `progress` that an edit of the pattern has removed. `steps` must not be empty. */
export function clampProgress(progress: WeaveProgress, steps: readonly WeaveStep[]): WeaveProgress {
  const isExistingRow = (row: number): boolean => row < steps.length;
  const { currentRow, doneRows, runIndex } = progress;
  return {
    currentRow: Math.min(currentRow, steps.length - 1),
    // An unchanged array keeps its identity, on which the chart memoizes.
    doneRows: doneRows.every(isExistingRow) ? doneRows : doneRows.filter(isExistingRow),
    runIndex: isExistingRow(currentRow) && runIndex < steps[currentRow].runs.length ? runIndex : 0,
  };
}

export function moveToRow(progress: WeaveProgress, steps: readonly WeaveStep[], row: number): WeaveProgress {
  const currentRow = clampNumber(row, 0, steps.length - 1);
  return currentRow === progress.currentRow ? progress : { ...progress, currentRow, runIndex: 0 };
}

export function moveToRun(progress: WeaveProgress, steps: readonly WeaveStep[], runIndex: number): WeaveProgress {
  const lastRunIndex = Math.max(steps[progress.currentRow].runs.length - 1, 0);
  return { ...progress, runIndex: clampNumber(runIndex, 0, lastRunIndex) };
}

/** Unmarks the current row if it is done. Otherwise marks it, and moves to the next open row or else the first. */
export function toggleCurrentRow(progress: WeaveProgress, steps: readonly WeaveStep[]): WeaveProgress {
  const { currentRow } = progress;
  if (progress.doneRows.includes(currentRow)) {
    return { ...progress, doneRows: progress.doneRows.filter((row) => row !== currentRow) };
  }
  const markedProgress = addDoneRows(progress, [currentRow]);
  const doneRows = new Set(markedProgress.doneRows);
  const openRows = [...steps.keys()].filter((row) => !doneRows.has(row));
  return moveToRow(markedProgress, steps, openRows.find((row) => row > currentRow) ?? openRows[0] ?? currentRow);
}

export function markEarlierRowsDone(progress: WeaveProgress): WeaveProgress {
  return addDoneRows(progress, [...Array(progress.currentRow).keys()]);
}

/** Returns the done working rows as a whole percentage of all. It is 100 only if every row is done. */
export function getDonePercent(progress: WeaveProgress, steps: readonly WeaveStep[]): number {
  const doneRows = new Set(progress.doneRows);
  let rowCount = 0;
  let doneRowCount = 0;
  steps.forEach((step, row) => {
    rowCount += step.rowCount;
    if (doneRows.has(row)) doneRowCount += step.rowCount;
  });
  if (doneRowCount === 0) return 0;
  return doneRowCount === rowCount ? 100 : clampNumber(Math.round((100 * doneRowCount) / rowCount), 1, 99);
}
