import { createEditor } from './create-editor';
import type { SymmetryMode } from './symmetry';
import { beginAxisDrag } from './tools/axis-tool';
import { getCellCenter } from '../grid/positions';
import type { Pattern } from '../pattern/types';
import { dragTool, getRows } from '../testing/editor-driver';
import { parseRows } from '../testing/pattern-rows';

function createSymmetricEditor(mode: SymmetryMode, rows: string[], fields: Partial<Pattern> = {}) {
  const editor = createEditor(parseRows(rows, fields));
  editor.store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode } }));
  return editor;
}

test.each([
  ['leftRight', ['A..A', '....', '....']],
  ['topBottom', ['A...', '....', 'A...']],
  ['both', ['A..A', '....', 'A..A']],
] as const)('%s symmetry reflects the pencil', (mode, expectedRows) => {
  const editor = createSymmetricEditor(mode, ['....', '....', '....']);
  dragTool(editor, 'pencil', [0, 0]);
  expect(getRows(editor)).toEqual(expectedRows);
});

test.each([
  ['eraser', '..C..'],
  ['fill', 'AACAA'],
  ['line', 'AACAA'],
  ['rectangle', 'AACAA'],
] as const)('symmetry reflects the %s tool', (toolId, expectedRow) => {
  const editor = createSymmetricEditor('leftRight', ['BBCBB']);
  dragTool(editor, toolId, [0, 0], [0, 1]);
  expect(getRows(editor)).toEqual([expectedRow]);
});

test('an offset brick row reflects about the center line', () => {
  const editor = createSymmetricEditor('leftRight', ['.....', '.....'], { stitch: 'brick' });
  dragTool(editor, 'pencil', [0, 0], [1, 0]);
  expect(getRows(editor)).toEqual(['A...A', 'A..A.']);
});

test('even-count peyote reflects about the column beside its center', () => {
  const editor = createSymmetricEditor('leftRight', ['......'], { stitch: 'peyote' });
  dragTool(editor, 'pencil', [0, 0]);
  expect(getRows(editor)).toEqual(['A...A.']);
});

test('a dragged axis snaps to a true axis of the grid', () => {
  const editor = createSymmetricEditor('leftRight', ['.......'], { stitch: 'peyote' });
  const point = getCellCenter(editor.store.getState().layout, 0, 1.4);
  editor.beginGesture({ ...point, hitRadius: 0 }, () => beginAxisDrag(editor, 'columnSum'));
  editor.endGesture();
  dragTool(editor, 'pencil', [0, 0]);
  expect(getRows(editor)).toEqual(['A.A....']);
});
