import { getCellCenter } from '../../grid/positions';
import { dragTool, getRows, getSelection, selectCells } from '../../testing/editor-driver';
import { parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';
import { getSelectionRange, getSelectionRect } from '../selection/selection';
import { clearSelectedBeads } from '../selection/selection-commands';

test('a corner handle adjusts the selection', () => {
  const editor = createEditor(parseRows(['....', '....', '....']));
  const { layout } = editor.store.getState();
  const rect = getSelectionRect(layout, selectCells(editor, [0, 0], [1, 1]));
  editor.beginGesture({ x: rect.width, y: rect.height, hitRadius: 1 });
  editor.moveGesture(getCellCenter(layout, 2, 3));
  editor.endGesture();
  expect(getSelectionRange(layout, getSelection(editor))).toEqual({
    startRow: 0,
    endRow: 2,
    startColumn: 0,
    endColumn: 3,
  });
});

test('a tap outside the selection drops it', () => {
  const editor = createEditor(parseRows(['AB..']));
  selectCells(editor, [0, 0], [0, 1]);
  dragTool(editor, 'select', [0, 3]);
  expect(editor.store.getState().selection).toBeNull();
});

test('a drag inside the selection moves its beads', () => {
  const editor = createEditor(parseRows(['AB..']));
  selectCells(editor, [0, 0], [0, 1]);
  dragTool(editor, 'select', [0, 0], [0, 2]);
  expect(getRows(editor)).toEqual(['..AB']);
});

test('moving on uncovers the beads that the selection hid', () => {
  const editor = createEditor(parseRows(['ABCC..']));
  selectCells(editor, [0, 0], [0, 1]);
  dragTool(editor, 'select', [0, 0], [0, 2]);
  dragTool(editor, 'select', [0, 2], [0, 4]);
  expect(getRows(editor)).toEqual(['..CCAB']);
});

test('beads moved past the edge return when the selection moves back', () => {
  const editor = createEditor(parseRows(['.AB']));
  selectCells(editor, [0, 1], [0, 2]);
  dragTool(editor, 'select', [0, 1], [0, 2]);
  dragTool(editor, 'select', [0, 2], [0, 0]);
  expect(getRows(editor)).toEqual(['AB.']);
});

test('clearing removes only the selected beads', () => {
  const editor = createEditor(parseRows(['ABC']));
  selectCells(editor, [0, 0], [0, 1]);
  clearSelectedBeads(editor);
  expect(getRows(editor)).toEqual(['..C']);
});

describe.each([3, 4])('on brick with fringe from row %i', (fringeStartRow) => {
  function moveBlock(startRow: number, targetRow: number) {
    const rows = Array(6)
      .fill('.....')
      .fill('.AB..', startRow, startRow + 2);
    const editor = createEditor(parseRows(rows, { stitch: 'brick', fringeStartRow }));
    selectCells(editor, [startRow, 1], [startRow + 1, 2]);
    dragTool(editor, 'select', [startRow, 1], [targetRow, 2]);
    return getRows(editor).slice(targetRow, targetRow + 2);
  }

  test.each([0, 1])('each column of a block from row %i becomes one strand', (startRow) => {
    expect(moveBlock(startRow, 4)).toEqual(['..AB.', '..AB.']);
  });

  test.each([0, 1])('each strand of a block becomes one column from row %i', (targetRow) => {
    expect(moveBlock(4, targetRow)).toEqual(['..AB.', '..AB.']);
  });
});
