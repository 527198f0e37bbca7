import { planMirror, reverseSelection } from './mirror';
import { selectAll } from './selection-commands';
import { getRows, getSelection, selectCells } from '../../testing/editor-driver';
import { parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

test.each([
  ['horizontal', ['BAE', '.CE']],
  ['vertical', ['C.E', 'ABE']],
] as const)('a %s mirror reverses a straight grid in place', (direction, expectedRows) => {
  const editor = createEditor(parseRows(['ABE', 'C.E']));
  planMirror(editor, selectCells(editor, [0, 0], [1, 1]), direction).applyMirror();
  expect(getRows(editor)).toEqual(expectedRows);
});

test('a brick fragment moves half a bead to the right', () => {
  const editor = createEditor(parseRows(['.AB.', '.CD.'], { stitch: 'brick' }));
  planMirror(editor, selectCells(editor, [0, 1], [1, 2]), 'horizontal').applyMirror();
  expect(getRows(editor)).toEqual(['..BA', '.DC.']);
});

test('a brick fragment moves left if only that side fits', () => {
  const editor = createEditor(parseRows(['.AB', '.CD'], { stitch: 'brick' }));
  planMirror(editor, selectCells(editor, [0, 1], [1, 2]), 'horizontal').applyMirror();
  expect(getRows(editor)).toEqual(['.BA', 'DC.']);
});

test('the plan counts the beads that would leave the outline', () => {
  const editor = createEditor(parseRows(['AB', 'CD'], { stitch: 'brick' }));
  selectAll(editor);
  expect(planMirror(editor, getSelection(editor), 'horizontal').outsideCount).toBe(1);
});

test('plain reversal keeps every bead', () => {
  const editor = createEditor(parseRows(['AB', 'CD'], { stitch: 'brick' }));
  selectAll(editor);
  reverseSelection(editor, getSelection(editor), 'horizontal');
  expect(getRows(editor)).toEqual(['BA', 'DC']);
});

test('a flip that reaches into the fringe keeps a diagonal of brick unbroken', () => {
  const editor = createEditor(parseRows(['....', 'A...', '.B..', '....'], { stitch: 'brick', fringeStartRow: 3 }));
  planMirror(editor, selectCells(editor, [0, 0], [3, 1]), 'vertical').applyMirror();
  expect(getRows(editor)).toEqual(['....', '.B..', '.A..', '....']);
});
