/** Where the current step and run lie on the chart, and how strongly each bead is drawn. */
import type { WeaveStep } from './types';
import type { GridGeometry } from '../grid/grid-layout';
import { getCellAtIndex } from '../grid/lattice';
import { createCenteredRect, getBoundingRect } from '../grid/points';
import { getCellCenter, getRowTop, type GridPoint, type GridRect } from '../grid/positions';

/** From 0 to 255. */
export const BEAD_OPACITIES = { done: 56, pickedUp: 96, ahead: 136, current: 255 } as const;

export interface ChartHighlight {
  stepRect: GridRect;
  /** One rectangle around a straight run, or one for each bead where the beads do not line up. */
  runRects: GridRect[];
  /** The beads after the run, if beads of other steps lie between them. */
  remainingRects: GridRect[];
  /** The point to keep in view: the first bead of the run. */
  focusPoint: GridPoint;
}

/** Returns the position in `step.cellIndexes` at which run `runIndex` starts. */
function getRunStart(step: WeaveStep, runIndex: number): number {
  return step.runs.slice(0, runIndex).reduce((sum, run) => sum + run.beadCount, 0);
}

function getCellRect(geometry: GridGeometry, cellIndex: number): GridRect {
  const { row, column } = getCellAtIndex(geometry, cellIndex);
  const { offsetLines, linePitchRatio, columnPitch, rowPitch } = geometry;
  // On a hex grid a bead is larger than the pitch of the offset lines.
  const width = offsetLines === 'columns' ? columnPitch / linePitchRatio : columnPitch;
  const wovenHeight = offsetLines === 'rows' ? rowPitch / linePitchRatio : rowPitch;
  const height = row < geometry.fringeStartRow ? wovenHeight : geometry.fringePitch;
  return createCenteredRect(getCellCenter(geometry, row, column), width, height);
}

/** A step without beads is marked by a line across the chart. */
function getEmptyStepHighlight(geometry: GridGeometry, step: WeaveStep): ChartHighlight {
  const y = getRowTop(geometry, step.centerRow);
  const width = geometry.width * geometry.columnPitch;
  return { stepRect: { x: 0, y, width, height: 0 }, runRects: [], remainingRects: [], focusPoint: { x: width / 2, y } };
}

export function getChartHighlight(geometry: GridGeometry, step: WeaveStep, runIndex: number): ChartHighlight {
  if (step.cellIndexes.length === 0) return getEmptyStepHighlight(geometry, step);
  const cellRects = Array.from(step.cellIndexes, (cellIndex) => getCellRect(geometry, cellIndex));
  const runEnd = getRunStart(step, runIndex + 1);
  const runCellRects = cellRects.slice(getRunStart(step, runIndex), runEnd);
  const isInterleaved = geometry.offsetLines === 'columns' && step.kind === 'row' && step.rowCount === 1;
  const isStraight = step.kind === 'fringe' || (geometry.offsetLines !== 'columns' && !geometry.isMesh);
  const [{ x, y, width, height }] = runCellRects;
  return {
    stepRect: getBoundingRect(cellRects),
    runRects: isStraight ? [getBoundingRect(runCellRects)] : runCellRects,
    remainingRects: isInterleaved ? cellRects.slice(runEnd) : [],
    focusPoint: { x: x + width / 2, y: y + height / 2 },
  };
}

/** Returns one opacity for each of `cellCount` cells, with the done steps dimmed. */
export function buildRowOpacities(cellCount: number, steps: readonly WeaveStep[], doneRows: number[]): Uint8Array {
  const opacities = new Uint8Array(cellCount).fill(BEAD_OPACITIES.ahead);
  const doneOpacity = BEAD_OPACITIES.done;
  for (const row of doneRows) {
    const { cellIndexes } = steps[row];
    const positionCount = cellIndexes.length;
    for (let position = 0; position < positionCount; position += 1) opacities[cellIndexes[position]] = doneOpacity;
  }
  return opacities;
}

/** Returns a copy of `rowOpacities` in which `step` is opaque from run `runIndex` on. */
export function applyStepOpacities(rowOpacities: Uint8Array, step: WeaveStep, runIndex: number): Uint8Array {
  const opacities = rowOpacities.slice();
  const runStart = getRunStart(step, runIndex);
  step.cellIndexes.forEach((cellIndex, position) => {
    opacities[cellIndex] = position < runStart ? BEAD_OPACITIES.pickedUp : BEAD_OPACITIES.current;
  });
  return opacities;
}

/** Returns the index of the run of `step` that holds the cell, or -1. */
export function findRunIndex(step: WeaveStep, cellIndex: number): number {
  let remainingCount = step.cellIndexes.indexOf(cellIndex);
  if (remainingCount === -1) return -1;
  return step.runs.findIndex((run) => {
    remainingCount -= run.beadCount;
    return remainingCount < 0;
  });
}
