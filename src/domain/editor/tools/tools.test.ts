import { dragTool, getRows, pressCells } from '../../testing/editor-driver';
import { formatRows, parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

function createBlankEditor(fields = {}) {
  return createEditor(parseRows(['....', '....', '....'], fields));
}

test('the pencil joins distant pointer samples', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'pencil', [0, 0], [0, 3], [2, 3]);
  expect(getRows(editor)).toEqual(['AAAA', '...A', '...A']);
});

test('the pencil skips cells outside the outline', () => {
  const editor = createBlankEditor({ stitch: 'netting' });
  dragTool(editor, 'pencil', [0, 0], [0, 3]);
  expect(getRows(editor)[0]).toBe('A.A.');
});

test('a stroke past the edge does not wrap into the next row', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'pencil', [1, -3], [1, 7]);
  expect(getRows(editor)).toEqual(['....', 'AAAA', '....']);
});

test('a cancelled stroke paints nothing', () => {
  const editor = createBlankEditor();
  pressCells(editor, [0, 0], [0, 3]);
  editor.cancelGesture();
  expect(getRows(editor)).toEqual(['....', '....', '....']);
});

test('the eraser empties cells', () => {
  const editor = createEditor(parseRows(['ABC']));
  dragTool(editor, 'eraser', [0, 0], [0, 1]);
  expect(getRows(editor)).toEqual(['..C']);
});

test('the eyedropper picks a color and returns to the last paint tool', () => {
  const editor = createEditor(parseRows(['ABC']));
  editor.selectTool('fill');
  dragTool(editor, 'eyedropper', [0, 2]);
  expect(editor.store.getState()).toMatchObject({ colorIndex: 3, toolId: 'fill' });
});

test('the eyedropper ignores an empty cell', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'eyedropper', [0, 0]);
  expect(editor.store.getState()).toMatchObject({ colorIndex: 1, toolId: 'eyedropper' });
});

test('a line keeps only its final position', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'line', [0, 0], [0, 3], [2, 2]);
  expect(getRows(editor)).toEqual(['A...', '.A..', '..A.']);
});

test('a line follows the diagonal of peyote', () => {
  const editor = createBlankEditor({ stitch: 'peyote' });
  dragTool(editor, 'line', [0, 0], [1, 3]);
  expect(getRows(editor)).toEqual(['AA..', '..AA', '....']);
});

test('a horizontal line on peyote stays in its row', () => {
  const editor = createEditor(parseRows(['......', '......', '......'], { stitch: 'peyote' }));
  dragTool(editor, 'line', [1, 1], [1, 5]);
  expect(getRows(editor)).toEqual(['......', '.AAAAA', '......']);
});

test('a rectangle is an outline by default', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'rectangle', [2, 3], [0, 0]);
  expect(getRows(editor)).toEqual(['AAAA', 'A..A', 'AAAA']);
});

test('a filled rectangle covers its inside', () => {
  const editor = createBlankEditor();
  editor.store.setState({ isRectangleFilled: true });
  dragTool(editor, 'rectangle', [0, 0], [2, 2]);
  expect(getRows(editor)).toEqual(['AAA.', 'AAA.', 'AAA.']);
});

test('a rectangle is previewed while it is dragged', () => {
  const editor = createBlankEditor();
  editor.selectTool('rectangle');
  pressCells(editor, [0, 0], [1, 2]);
  expect(formatRows({ width: 4, height: 3, cells: editor.draftStore.getState().cells })).toEqual([
    'AAA.',
    'AAA.',
    '....',
  ]);
});

test('the painted rows of a stroke include its mirror image', () => {
  const editor = createBlankEditor();
  editor.store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode: 'both' } }));
  pressCells(editor, [0, 0]);
  expect(editor.draftStore.getState().paintedRows).toEqual({ startRow: 0, endRow: 2 });
});

test('the painted rows of a rectangle shrink with it', () => {
  const editor = createBlankEditor();
  editor.store.setState({ toolId: 'rectangle', isRectangleFilled: true });
  pressCells(editor, [2, 0], [0, 2], [1, 2]);
  expect(editor.draftStore.getState().paintedRows).toEqual({ startRow: 1, endRow: 2 });
});

test('a line reports its size while it is dragged', () => {
  const editor = createBlankEditor();
  editor.selectTool('line');
  pressCells(editor, [0, 0], [1, 3]);
  expect(editor.draftStore.getState().measurement).toEqual({ columnCount: 4, rowCount: 2, beadCount: 4 });
});

test('a tap beside the grid draws no shape', () => {
  const editor = createBlankEditor();
  dragTool(editor, 'rectangle', [0, -2]);
  expect(editor.store.getState().canUndo).toBe(false);
});
