import { copySelection, pasteContent } from './clipboard';
import { planMirror, reverseSelection } from './mirror';
import { repeatSelection } from './repeat';
import { getSelectionRange, getSelectionRect } from './selection';
import { clearSelectedBeads, deselectAll, selectAll } from './selection-commands';
import { buildColors } from '../../color/color-list';
import { getCellCenter } from '../../grid/positions';
import { dragTool, getRows, getSelection, selectCells } from '../../testing/editor-driver';
import { formatRows, parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

describe('selecting and moving', () => {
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
});

describe('mirroring', () => {
  test.each([
    ['horizontal', ['BAE', '.CE']],
    ['vertical', ['C.E', 'ABE']],
  ])('a %s mirror reverses a straight grid in place', (direction, expectedRows) => {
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
});

describe('pasting', () => {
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

  test('a paste is refused if its colors do not fit', () => {
    const colors = buildColors(Array.from({ length: 255 }, () => ['Black', '#000000']));
    expect(pasteContent(createEditor(parseRows(['..'], { colors })), copyForeignBeads(), { row: 0, column: 0 })).toBe(
      false,
    );
  });
});

describe('repeating', () => {
  function repeatCells(pattern, corner, oppositeCorner, options) {
    const editor = createEditor(pattern);
    const defaults = { direction: 'horizontal', copyCount: 'toEdges', gap: 0, isAlternating: false };
    return formatRows(
      repeatSelection(pattern, editor.store.getState().layout, selectCells(editor, corner, oppositeCorner), {
        ...defaults,
        ...options,
      }),
    );
  }

  test.each([
    [{ copyCount: 2 }, '.ABABAB...'],
    [{}, 'BABABABABA'],
    [{ gap: 1 }, '.AB.AB.AB.'],
    [{ isAlternating: true }, 'AABBAABBAA'],
  ])('options %j give %s', (options, expectedRow) => {
    expect(repeatCells(parseRows(['.AB.......']), [0, 1], [0, 2], options)).toEqual([expectedRow]);
  });

  test('netting copies share the equal beads at the two ends of a motif', () => {
    const pattern = parseRows(['A.A....', 'BC.....'], { stitch: 'netting' });
    expect(repeatCells(pattern, [0, 0], [1, 2], {})).toEqual(['A.A.A.A', 'BCBCBCB']);
  });

  test('netting copies do not overlap if that would recolor a bead', () => {
    const pattern = parseRows(['A.D....', 'BC.....'], { stitch: 'netting' });
    expect(repeatCells(pattern, [0, 0], [1, 2], {})).toEqual(['A.D.A.D', 'BC..BC.']);
  });

  test('alternating copies on peyote leave no holes', () => {
    const pattern = parseRows(['AB', 'CD', '..', '..', '..', '..'], { stitch: 'peyote' });
    expect(repeatCells(pattern, [0, 0], [1, 1], { direction: 'vertical', isAlternating: true })).toEqual([
      'AB',
      'CD',
      'CB',
      'AB',
      'CD',
      'CB',
    ]);
  });
});
