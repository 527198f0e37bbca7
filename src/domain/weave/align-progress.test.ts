import * as fc from 'fast-check';

import { alignProgress, hashStep } from './align-progress';
import { alignSequences } from './align-sequences';
import { markEarlierRowsDone } from './progress';
import { formatStepLabel } from './step-labels';
import { buildWeaveSteps } from './weave-steps';
import type { Pattern } from '../pattern/types';
import { createDesignPattern } from '../presets/designs';
import { LINE_OPERATIONS } from '../shape/edit-lines';
import { parseRows } from '../testing/pattern-rows';

/** Weaves `pattern` up to the step `label`, and returns the progress within `editedPattern` as step labels. */
function alignToEdit(pattern: Pattern, label: string, editedPattern: Pattern) {
  const steps = buildWeaveSteps(pattern);
  const currentRow = steps.map(formatStepLabel).indexOf(label);
  const progress = markEarlierRowsDone({ currentRow, doneRows: [], runIndex: 0, stepHashes: steps.map(hashStep) });
  const editedSteps = buildWeaveSteps(editedPattern);
  const aligned = alignProgress(progress, editedSteps.map(hashStep));
  const labels = editedSteps.map(formatStepLabel);
  return { current: labels[aligned.currentRow], done: aligned.doneRows.map((row) => labels[row]) };
}

test.each([
  { edit: 'a row added on top', rows: 'CC AB AC BC BB', current: 'Row 4', done: ['Row 2', 'Row 3'] },
  { edit: 'a row added at the bottom', rows: 'AB AC BC BB CC', current: 'Row 3', done: ['Row 1', 'Row 2'] },
  { edit: 'rows added at both ends', rows: '.. AB AC BC BB ..', current: 'Row 4', done: ['Row 2', 'Row 3'] },
  { edit: 'a done row deleted', rows: 'AC BC BB', current: 'Row 2', done: ['Row 1'] },
  { edit: 'the current row deleted', rows: 'AB AC BB', current: 'Row 3', done: ['Row 1', 'Row 2'] },
  { edit: 'a done row repainted', rows: 'CC AC BC BB', current: 'Row 3', done: ['Row 1', 'Row 2'] },
  { edit: 'the motif repeated', rows: 'AB AC BC BB AB AC BC BB', current: 'Row 3', done: ['Row 1', 'Row 2'] },
])('the marks stay on their beads with $edit', ({ rows, current, done }) => {
  const pattern = parseRows(['AB', 'AC', 'BC', 'BB'], { stitch: 'square' });
  expect(alignToEdit(pattern, 'Row 3', parseRows(rows.split(' '), { stitch: 'square' }))).toEqual({ current, done });
});

test.each([
  { edit: 'a painted column added', rows: 'ABA ACA BCA BBA' },
  { edit: 'a column deleted and rows added on top', rows: '. . A A B B' },
  { edit: 'the rows reversed', rows: 'BB BC AC AB' },
])('only the current row is kept after every row has changed, with $edit', ({ rows }) => {
  const pattern = parseRows(['AB', 'AC', 'BC', 'BB']);
  expect(alignToEdit(pattern, 'Row 3', parseRows(rows.split(' ')))).toEqual({ current: 'Row 3', done: [] });
});

test('a row added on top of peyote is not done', () => {
  const pattern = parseRows(['AABB', 'ABCA', 'CBAC'], { stitch: 'peyote' });
  const tallerPattern = LINE_OPERATIONS.row.insert(pattern, { index: 0, count: 1 });
  expect(alignToEdit(pattern, 'Row 5', tallerPattern).done).toEqual(['Row 5', 'Row 6']);
});

test('lengthening both straps of a gerdan keeps the current step in the second', () => {
  const gerdan = createDesignPattern('river-gerdan');
  const longerGerdan = LINE_OPERATIONS.row.insert(gerdan, { index: 0, count: 10 });
  expect(alignToEdit(gerdan, 'Strap 2, row 5', longerGerdan).current).toBe('Strap 2, row 15');
});

test('adding body rows keeps the current step in the fringe', () => {
  const bag = createDesignPattern('amulet-bag');
  const tallerBag = LINE_OPERATIONS.row.insert(bag, { index: 4, count: 2 });
  expect(alignToEdit(bag, 'Fringe 3', tallerBag).current).toBe('Fringe 3');
});

test('a row that has moved restarts at its first run', () => {
  expect(alignProgress({ currentRow: 0, doneRows: [], runIndex: 2, stepHashes: [7] }, [0, 7]).runIndex).toBe(0);
});

test('any alignment keeps the order of the items and stays within the new list', () => {
  const itemsArbitrary = fc.array(fc.nat(3));
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (oldItems, newItems) => {
      const newIndexes = alignSequences(oldItems, newItems).filter((index) => index !== null);
      expect(newIndexes).toEqual([...newItems.keys()].filter((index) => newIndexes.includes(index)));
    }),
  );
});
