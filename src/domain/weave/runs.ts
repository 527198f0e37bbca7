/** Run-length encoding of the beads of one step. */
import type { WeaveRun, WeaveStep } from './types';
import { EMPTY_CELL, type PendantBead } from '../pattern/types';

export type StepBeads = Pick<WeaveStep, 'cellIndexes' | 'beadCount' | 'runs'>;

/**
 * Encodes the cells at `path`, less the empty ones at its ends.
 * A nonzero `passThroughColors[n]` ends the run after `path[n]`.
 */
export function encodeCells(cells: Uint16Array, path: Uint32Array, passThroughColors?: Uint16Array): StepBeads {
  let start = 0;
  let end = path.length;
  while (start < end && cells[path[start]] === EMPTY_CELL) start += 1;
  while (start < end && cells[path[end - 1]] === EMPTY_CELL) end -= 1;

  const runs: WeaveRun[] = [];
  let beadCount = end - start;
  let position = start;
  while (position < end) {
    const runStart = position;
    const colorIndex = cells[path[position]];
    position += 1;
    while (position < end && cells[path[position]] === colorIndex && !passThroughColors?.[position - 1]) position += 1;
    const run: WeaveRun = { colorIndex, beadCount: position - runStart };
    if (passThroughColors?.[position - 1]) run.passThroughColorIndex = passThroughColors[position - 1];
    if (colorIndex === EMPTY_CELL) beadCount -= run.beadCount;
    runs.push(run);
  }
  return { cellIndexes: path.subarray(start, end), beadCount, runs };
}

/** Encodes the strand from its start. A change of size ends a run, as a change of color does. */
export function encodePendantBeads(pendantBeads: readonly PendantBead[]): StepBeads {
  const runs: WeaveRun[] = [];
  for (const { colorIndex, size } of [...pendantBeads].sort((first, second) => first.position - second.position)) {
    const lastRun = runs.at(-1);
    const isGap = colorIndex === EMPTY_CELL;
    if (lastRun?.colorIndex === colorIndex && (isGap || lastRun.size === size)) lastRun.beadCount += 1;
    else runs.push(isGap ? { colorIndex, beadCount: 1 } : { colorIndex, beadCount: 1, size });
  }
  if (runs[0]?.colorIndex === EMPTY_CELL) runs.shift();
  if (runs.at(-1)?.colorIndex === EMPTY_CELL) runs.pop();
  const beadCount = pendantBeads.filter((bead) => bead.colorIndex !== EMPTY_CELL).length;
  return { cellIndexes: new Uint32Array(0), beadCount, runs };
}
