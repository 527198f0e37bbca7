import { changeStrandBeads } from './strand-edits';
import { beginAnchorDrag, beginStrandStroke, findStrandBead } from './strand-tools';
import { fillEmptyBeads } from '../color/pattern-color-edits';
import { createEditor } from '../editor/create-editor';
import type { Editor, Tool } from '../editor/types';
import { getCellCenter } from '../grid/positions';
import { layoutStrand } from '../piece/strand';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';

const PENDANT = createPresetPattern(PRESET_DEFAULTS.pendant);

function touchStrand(editor: Editor, positions: number[], tool?: Tool) {
  const { pattern, layout } = editor.store.getState();
  const [firstPoint, ...points] = positions.map((position) => layoutStrand(pattern, layout)[position]);
  editor.beginGesture({ ...firstPoint, hitRadius: 0 }, tool);
  points.forEach(editor.moveGesture);
  editor.endGesture();
}

function paintStrand(editor: Editor, ...positions: number[]) {
  touchStrand(editor, positions, beginStrandStroke);
  return editor.store
    .getState()
    .pattern.pendantBeads.map((bead) => bead.colorIndex)
    .join('');
}

function dropEndAt(row: number, column: number) {
  const editor = createEditor(PENDANT);
  const pointer = { ...getCellCenter(editor.store.getState().layout, row, column), hitRadius: 1.5 };
  editor.beginGesture(pointer, () => beginAnchorDrag(editor, pointer, 'end'));
  editor.endGesture();
  return editor.store.getState().pattern.pendantAnchors.end;
}

test('a stroke paints the strand beads that it touches', () => {
  expect(paintStrand(createEditor(PENDANT), 1, 2, 3)).toBe('01110000000');
});

test('left-right symmetry paints both sides of a loop', () => {
  const editor = createEditor(PENDANT);
  editor.store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode: 'leftRight' } }));
  expect(paintStrand(editor, 1)).toBe('01000000010');
});

test('a fill stops at a strand bead of another color', () => {
  const editor = createEditor(changeStrandBeads(PENDANT, [4], { colorIndex: 2 }));
  editor.selectTool('fill');
  expect(paintStrand(editor, 1)).toBe('11112000000');
});

test('a global fill that starts on the strand recolors the body too', () => {
  const editor = createEditor(fillEmptyBeads(PENDANT, 2));
  editor.store.setState({ toolId: 'fill', isFillGlobal: true });
  paintStrand(editor, 1);
  expect(editor.store.getState().pattern).toEqual(fillEmptyBeads(PENDANT, 1));
});

test('the eyedropper picks the color of a strand bead', () => {
  const editor = createEditor(changeStrandBeads(PENDANT, [4], { colorIndex: 2 }));
  editor.selectTool('eyedropper');
  touchStrand(editor, [4]);
  expect(editor.store.getState().colorIndex).toBe(2);
});

test('a press on an anchor bead belongs to the body', () => {
  const editor = createEditor(PENDANT);
  const { row, column } = PENDANT.pendantAnchors.start;
  expect(findStrandBead(editor, getCellCenter(editor.store.getState().layout, row, column))).toBeUndefined();
});

test('an end dropped on an edge bead attaches to it', () => {
  expect(dropEndAt(10, 12)).toEqual({ row: 10, column: 12 });
});

test('an end dropped just beside the body snaps to it', () => {
  expect(dropEndAt(10, 13)).toEqual({ row: 10, column: 12 });
});

test('an end dropped on an enclosed bead attaches to the nearest edge bead', () => {
  expect(dropEndAt(20, 6).row).toBe(21);
});

test('an end dropped away from the body comes loose', () => {
  expect(dropEndAt(0, 12)).toBeNull();
});
