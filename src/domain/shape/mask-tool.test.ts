import { beginMaskStroke, type MaskBrush } from './mask-tool';
import { setSection } from './sections';
import { createEditor } from '../editor/create-editor';
import type { Editor } from '../editor/types';
import type { Pattern, Section } from '../pattern/types';
import { type Position, pressCells } from '../testing/editor-driver';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection, formatShape } from '../testing/shape-rows';

function createMaskEditor(pattern: Pattern, section: Section, brush: MaskBrush) {
  const editor = createEditor(pattern);
  const previewSection = (painted: Section) => editor.showPreview(setSection(pattern, painted));
  previewSection(section);
  editor.store.setState({ overrideTool: () => beginMaskStroke(editor, section, brush, previewSection) });
  return editor;
}

function paintMask(editor: Editor, ...positions: Position[]) {
  pressCells(editor, ...positions);
  editor.endGesture();
  return formatShape(editor.store.getState().visiblePattern);
}

test('a stroke cuts only the rows of its section', () => {
  const editor = createMaskEditor(parseRows(['AA', 'AA', 'AA']), createCustomSection(1, ['..']), 'cut');
  expect(paintMask(editor, [0, 0], [2, 0])).toEqual(['AA', ' A', 'AA']);
});

test('a restored cell has its bead again', () => {
  const editor = createMaskEditor(parseRows(['AB']), createCustomSection(0, ['. ']), 'restore');
  expect(paintMask(editor, [0, 1])).toEqual(['AB']);
});

test('symmetry mirrors a stroke', () => {
  const editor = createMaskEditor(parseRows(['AAA']), createCustomSection(0, ['...']), 'cut');
  editor.store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode: 'leftRight' } }));
  expect(paintMask(editor, [0, 0])).toEqual([' A ']);
});

test('restoring the tip of a strand restores the cells above it', () => {
  const pattern = parseRows(['A', 'B', 'C'], { fringeStartRow: 1 });
  const editor = createMaskEditor(pattern, createCustomSection(1, [' ', ' ']), 'restore');
  expect(paintMask(editor, [2, 0])).toEqual(['A', 'B', 'C']);
});

test('the draft shows the cut cells before the stroke ends', () => {
  const editor = createMaskEditor(parseRows(['AAA']), createCustomSection(0, ['...']), 'cut');
  pressCells(editor, [0, 0], [0, 1]);
  expect([...editor.draftStore.getState().cutOutline]).toEqual([1, 1, 0]);
});

test('a moving stroke does not notify the store that React reads', () => {
  const editor = createMaskEditor(parseRows(['AAA']), createCustomSection(0, ['...']), 'cut');
  const listener = jest.fn();
  editor.store.subscribe(listener);
  pressCells(editor, [0, 0], [0, 1], [0, 2]);
  expect(listener).not.toHaveBeenCalled();
});
