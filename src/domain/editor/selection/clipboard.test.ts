import { copySelection, pasteContent } from './clipboard';
import { clearSelectedBeads, deselectAll } from './selection-commands';
import { buildColors } from '../../color/color-list';
import { MAX_COLOR_COUNT } from '../../color/types';
import { createRainbowColors } from '../../testing/colors';
import { dragTool, getRows, selectCells } from '../../testing/editor-driver';
import { parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

function createEditorWithPaste() {
  const editor = createEditor(parseRows(['AB.CCC..']));
  const content = copySelection(editor, selectCells(editor, [0, 0], [0, 2]));
  deselectAll(editor);
  pasteContent(editor, content, { row: 0, column: 4 });
  return editor;
}

function copyForeignBeads() {
  const source = createEditor(parseRows(['AA'], { colors: buildColors([['Plum', '#7A2F57']]) }));
  return copySelection(source, selectCells(source, [0, 0], [0, 1]));
}

test('empty cells of a paste cover nothing', () => {
  expect(getRows(createEditorWithPaste())).toEqual(['AB.ABC..']);
});

test('a paste and its moves are one undo step', () => {
  const editor = createEditorWithPaste();
  dragTool(editor, 'select', [0, 4], [0, 6]);
  editor.undoEdit();
  expect(getRows(editor)).toEqual(['AB.CCC..']);
});

test('a cancelled paste leaves no undo step', () => {
  const editor = createEditorWithPaste();
  clearSelectedBeads(editor);
  expect(editor.store.getState().canUndo).toBe(false);
});

test('a paste into another pattern brings its colors', () => {
  const editor = createEditor(parseRows(['..'], { colors: buildColors([['Red', '#C4262E']]) }));
  pasteContent(editor, copyForeignBeads(), { row: 0, column: 0 });
  const { colors, cells } = editor.store.getState().pattern;
  expect(colors.find((color) => color.index === cells[0])).toMatchObject({
    name: 'Plum',
    hex: '#7A2F57',
    symbol: 'B',
  });
});

test('a pasted color gets a number if another color has its name', () => {
  const editor = createEditor(parseRows(['..'], { colors: buildColors([['Plum', '#3D1E45']]) }));
  pasteContent(editor, copyForeignBeads(), { row: 0, column: 0 });
  expect(editor.store.getState().pattern.colors.map(({ name }) => name)).toEqual(['Plum', 'Plum 2']);
});

test('a paste is refused if its colors do not fit', () => {
  const editor = createEditor(parseRows(['..'], { colors: createRainbowColors(MAX_COLOR_COUNT) }));
  expect(pasteContent(editor, copyForeignBeads(), { row: 0, column: 0 })).toBe(false);
});

test.each([0, 1])('a peyote row from column %i is pasted on a loom as one row', (startColumn) => {
  const source = createEditor(parseRows(['AAAA'], { stitch: 'peyote' }));
  const content = copySelection(source, selectCells(source, [0, startColumn], [0, startColumn + 2]));
  const editor = createEditor(parseRows(['...', '...', '...']));
  pasteContent(editor, content, { row: 1, column: 1 });
  expect(getRows(editor)).toEqual(['...', 'AAA', '...']);
});
