import * as fc from 'fast-check';

import {
  clampProgress,
  getDonePercent,
  INITIAL_PROGRESS,
  markEarlierRowsDone,
  moveToRow,
  moveToRun,
  toggleCurrentRow,
} from './progress';
import type { WeaveProgress } from './progress-schema';
import { buildWeaveSteps } from './weave-steps';
import type { Stitch } from '../pattern/types';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';

function createSteps(gridRowCount: number, stitch: Stitch = 'loom') {
  return buildWeaveSteps(parseRows(Array(gridRowCount).fill('AB'), { stitch }));
}

function createProgress(fields: Partial<WeaveProgress>) {
  return { ...INITIAL_PROGRESS, ...fields };
}

describe('toggleCurrentRow', () => {
  test('marks the row and moves to the first run of the next open row', () => {
    const progress = createProgress({ doneRows: [1], runIndex: 1 });
    expect(toggleCurrentRow(progress, createSteps(4))).toEqual({ currentRow: 2, doneRows: [0, 1], runIndex: 0 });
  });

  test('after the last row, moves to a row that was skipped', () => {
    expect(toggleCurrentRow(createProgress({ currentRow: 2, doneRows: [0] }), createSteps(3)).currentRow).toBe(1);
  });

  test('unmarks a done row and stays on it', () => {
    const progress = createProgress({ currentRow: 1, doneRows: [0, 1] });
    expect(toggleCurrentRow(progress, createSteps(3))).toEqual({ currentRow: 1, doneRows: [0], runIndex: 0 });
  });
});

test('a move past the last row keeps the current run', () => {
  const progress = createProgress({ currentRow: 1, runIndex: 1 });
  expect(moveToRow(progress, createSteps(2), 2)).toEqual(progress);
});

test('a move past the last run stays on it', () => {
  expect(moveToRun(INITIAL_PROGRESS, createSteps(1), 2).runIndex).toBe(1);
});

test('markEarlierRowsDone leaves the current row open and keeps later ones', () => {
  expect(markEarlierRowsDone(createProgress({ currentRow: 2, doneRows: [1, 10] })).doneRows).toEqual([0, 1, 10]);
});

describe('getDonePercent', () => {
  test.each([
    [0, 0],
    [1, 1],
    [250, 50],
    [499, 99],
    [500, 100],
  ])('%i of 500 rows is %i percent', (doneRowCount, expectedPercent) => {
    const progress = createProgress({ doneRows: [...Array(doneRowCount).keys()] });
    expect(getDonePercent(progress, createSteps(500))).toBe(expectedPercent);
  });

  test('counts the first peyote step as two working rows', () => {
    expect(getDonePercent(createProgress({ doneRows: [0] }), createSteps(2, 'peyote'))).toBe(50);
  });
});

describe('clampProgress', () => {
  test('keeps everything when the pattern grows', () => {
    const progress = { currentRow: 2, doneRows: [0, 1], runIndex: 1 };
    expect(clampProgress(progress, createSteps(9))).toEqual(progress);
  });

  test('makes any progress valid for any pattern', () => {
    const progressArbitrary = fc.record({
      currentRow: fc.nat(40),
      doneRows: fc.array(fc.nat(40)),
      runIndex: fc.nat(20),
    });
    fc.assert(
      fc.property(patternArbitrary, progressArbitrary, (pattern, progress) => {
        const steps = buildWeaveSteps(pattern);
        const { currentRow, doneRows, runIndex } = clampProgress(progress, steps);
        expect(Math.max(currentRow, ...doneRows)).toBeLessThan(steps.length);
        expect(runIndex).toBeLessThan(Math.max(steps[currentRow].runs.length, 1));
      }),
    );
  });
});
