import { dragTool, getRows } from '../../testing/editor-driver';
import { parseRows } from '../../testing/pattern-rows';
import { createCustomSection } from '../../testing/shape-rows';
import { createEditor } from '../create-editor';

const PATTERN = parseRows(['.B.', 'BCB', '.C.'], { sections: [createCustomSection(2, ['.. '])] });

test.each([
  { rule: 'recolors beads that are not connected', cell: [0, 1], expected: ['.A.', 'ACA', '.C.'] },
  { rule: 'colors every empty cell inside the outline', cell: [0, 0], expected: ['ABA', 'BCB', 'AC.'] },
  { rule: 'ignores a press outside the outline', cell: [2, 2], expected: ['.B.', 'BCB', '.C.'] },
])('a global fill $rule', ({ cell, expected }) => {
  const editor = createEditor(PATTERN);
  editor.store.setState({ isFillGlobal: true });
  dragTool(editor, 'fill', cell);
  expect(getRows(editor)).toEqual(expected);
});
