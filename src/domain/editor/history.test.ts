import { createEditor } from './create-editor';
import { MAX_UNDO_STEP_COUNT } from './history';
import { createPattern } from '../pattern/create-pattern';
import { dragTool, getRows, pressCells } from '../testing/editor-driver';
import { parseRows } from '../testing/pattern-rows';

function createEditorWithStrokes(strokeCount: number, width = 3) {
  const editor = createEditor(createPattern({ width, height: 1 }));
  for (let column = 0; column < strokeCount; column += 1) dragTool(editor, 'pencil', [0, column]);
  return editor;
}

test('three strokes, two undos and one redo leave two strokes', () => {
  const editor = createEditorWithStrokes(3);
  editor.undoEdit();
  editor.undoEdit();
  editor.redoEdit();
  expect(getRows(editor)).toEqual(['AA.']);
});

test('an edit after an undo drops the redo steps', () => {
  const editor = createEditorWithStrokes(2);
  editor.undoEdit();
  dragTool(editor, 'pencil', [0, 2]);
  expect(editor.store.getState().canRedo).toBe(false);
});

test('history keeps the last 200 steps', () => {
  const editor = createEditorWithStrokes(MAX_UNDO_STEP_COUNT + 2, 300);
  while (editor.store.getState().canUndo) editor.undoEdit();
  expect(getRows(editor)).toEqual(['AA'.padEnd(300, '.')]);
});

test('a gesture that changes nothing adds no step', () => {
  const editor = createEditor(parseRows(['A']));
  dragTool(editor, 'pencil', [0, 0]);
  expect(editor.store.getState().canUndo).toBe(false);
});

test('consecutive edits with one merge key are one step', () => {
  const editor = createEditor(parseRows(['A'], { referenceOpacity: 0.5 }));
  for (const referenceOpacity of [0.6, 0.7])
    editor.applyEdit((pattern) => ({ ...pattern, referenceOpacity }), 'opacity');
  editor.undoEdit();
  expect(editor.store.getState().pattern.referenceOpacity).toBe(0.5);
});

test('an undo during a stroke cancels the stroke', () => {
  const editor = createEditorWithStrokes(1);
  pressCells(editor, [0, 2]);
  editor.undoEdit();
  editor.endGesture();
  expect(getRows(editor)).toEqual(['...']);
});

test('loading a pattern clears the history', () => {
  const editor = createEditorWithStrokes(1);
  editor.loadPattern(parseRows(['BB']));
  expect(editor.store.getState().canUndo).toBe(false);
});
