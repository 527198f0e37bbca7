/** fast-check generators of every kind of edit. Each takes natural numbers and wraps them into the current pattern. */
import * as fc from 'fast-check';

import { dragTool, type Position, pressCells, selectCells } from './editor-driver';
import { BUILT_IN_PALETTES } from '../color/built-in-palettes';
import { createColor } from '../color/color-list';
import * as colorEdits from '../color/pattern-color-edits';
import { copySelection, pasteContent } from '../editor/selection/clipboard';
import { planMirror, reverseSelection } from '../editor/selection/mirror';
import { planRepeat } from '../editor/selection/repeat';
import type { Selection } from '../editor/selection/selection';
import { clearSelectedBeads } from '../editor/selection/selection-commands';
import type { Editor, Tool, ToolId } from '../editor/types';
import { BEAD_SIZES } from '../pattern/beads';
import { resolveGridSettings } from '../pattern/grid-settings';
import { BEAD_SHAPES, GRID_TYPES, type Pattern, type Section, SECTION_SHAPES, STITCHES } from '../pattern/types';
import { attachToSide, STRAND_ENDS } from '../pendant/anchors';
import { addStrandBead, changeStrandBeads, removeStrandBead } from '../pendant/strand-edits';
import { beginAnchorDrag, beginStrandStroke } from '../pendant/strand-tools';
import { layoutStrand } from '../piece/strand';
import { editLines } from '../shape/edit-lines';
import { setFringe } from '../shape/fringe';
import { beginMaskStroke } from '../shape/mask-tool';
import { resizePattern } from '../shape/resize';
import * as sections from '../shape/sections';
import { applyStitchSettings } from '../shape/stitch-settings';

const MAX_LINE_COUNT = 20;
const CHOICE_COUNT = 12;
const DIRECTIONS = ['horizontal', 'vertical'] as const;

/** Makes the choices of one edit from a list of generated numbers. */
class Chooser {
  private choiceCount = 0;

  constructor(
    readonly editor: Editor,
    private readonly numbers: number[],
  ) {}

  get pattern(): Pattern {
    return this.editor.store.getState().pattern;
  }

  pickIndex(length: number): number {
    this.choiceCount += 1;
    return this.numbers[this.choiceCount % this.numbers.length] % length;
  }

  pickItem<const Item>(items: readonly Item[]): Item {
    return items[this.pickIndex(items.length)];
  }

  pickColorIndex(): number {
    return this.pickItem(this.pattern.colors).index;
  }

  pickPosition(): Position {
    return [this.pickIndex(this.pattern.height), this.pickIndex(this.pattern.width)];
  }

  pickSelection(): Selection {
    return selectCells(this.editor, this.pickPosition(), this.pickPosition());
  }

  pickSection(): Section {
    return this.pickItem([...this.pattern.sections, sections.suggestSection(this.pattern)]);
  }
}

function drawWithTool(chooser: Chooser, toolId: ToolId): void {
  const { editor } = chooser;
  const mode = chooser.pickItem(['off', 'leftRight', 'topBottom', 'both']);
  editor.store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode }, isRectangleFilled: mode === 'off' }));
  editor.selectColor(chooser.pickColorIndex());
  dragTool(editor, toolId, chooser.pickPosition(), chooser.pickPosition(), chooser.pickPosition());
}

function dragOverrideTool(chooser: Chooser, overrideTool: Tool): void {
  chooser.editor.store.setState({ overrideTool });
  pressCells(chooser.editor, chooser.pickPosition(), chooser.pickPosition());
  chooser.editor.endGesture();
  chooser.editor.store.setState({ overrideTool: null });
}

/** The edits that go through gestures or editor commands. */
const COMMANDS: Record<string, (chooser: Chooser, editor: Editor) => void> = {
  pencil: (chooser) => drawWithTool(chooser, 'pencil'),
  eraser: (chooser) => drawWithTool(chooser, 'eraser'),
  fill: (chooser) => drawWithTool(chooser, 'fill'),
  line: (chooser) => drawWithTool(chooser, 'line'),
  rectangle: (chooser) => drawWithTool(chooser, 'rectangle'),
  moveSelection(chooser, editor) {
    const [row, column] = chooser.pickPosition();
    selectCells(editor, [Math.max(row - 1, 0), Math.max(column - 1, 0)], [row + 1, column + 1]);
    dragTool(editor, 'select', [row, column], chooser.pickPosition());
  },
  mirror: (chooser, editor) => planMirror(editor, chooser.pickSelection(), chooser.pickItem(DIRECTIONS)).applyMirror(),
  reverse: (chooser, editor) => reverseSelection(editor, chooser.pickSelection(), chooser.pickItem(DIRECTIONS)),
  paste(chooser, editor) {
    const content = copySelection(editor, chooser.pickSelection());
    chooser.pickSelection();
    pasteContent(editor, content, { row: 0, column: 0 });
  },
  clear(chooser, editor) {
    chooser.pickSelection();
    clearSelectedBeads(editor);
  },
  paintMask(chooser, editor) {
    let section = sections.changeSectionShape(chooser.pattern, chooser.pickSection(), 'custom');
    editor.showPreview(sections.setSection(chooser.pattern, section));
    const brush = chooser.pickItem(['cut', 'restore']);
    dragOverrideTool(chooser, () => beginMaskStroke(editor, section, brush, (painted) => (section = painted)));
    editor.applyEdit((pattern) => sections.setSection(pattern, section));
  },
  paintStrand(chooser, editor) {
    editor.selectColor(chooser.pickColorIndex());
    editor.beginGesture({ x: 0, y: 0, hitRadius: 0 }, beginStrandStroke);
    layoutStrand(chooser.pattern, editor.store.getState().layout).forEach(editor.moveGesture);
    editor.endGesture();
  },
  dragAnchor: (chooser) =>
    dragOverrideTool(chooser, (editor, pointer) => beginAnchorDrag(editor, pointer, chooser.pickItem(STRAND_ENDS))),
};

/** The edits that a screen passes to `Editor.applyEdit`. */
const PATTERN_EDITS: Record<string, (pattern: Pattern, chooser: Chooser) => Pattern> = {
  repeat: (pattern, chooser) =>
    planRepeat(pattern, chooser.editor.store.getState().layout, chooser.pickSelection(), {
      direction: chooser.pickItem(DIRECTIONS),
      copyCount: chooser.pickItem([1, 3, 'toEdges']),
      gap: chooser.pickIndex(3),
      isAlternating: chooser.pickItem([false, true]),
      isStaggered: chooser.pickItem([false, true]),
    }).pattern,
  addColor: (pattern) =>
    colorEdits.setColor(pattern, createColor(pattern.colors, { hex: '#123456', name: 'Ink' }) ?? pattern.colors[0]),
  editColor: (pattern, chooser) =>
    colorEdits.setColor(pattern, { ...chooser.pickItem(pattern.colors), hex: '#ABCDEF' }),
  moveColor: (pattern, chooser) => colorEdits.moveColor(pattern, 0, chooser.pickIndex(pattern.colors.length)),
  replaceColor: (pattern, chooser) =>
    colorEdits.replaceColor(pattern, chooser.pickColorIndex(), chooser.pickColorIndex()),
  removeColor: (pattern, chooser) =>
    pattern.colors.length > 1 ? colorEdits.removeColor(pattern, chooser.pickColorIndex()) : pattern,
  removeUnusedColors: colorEdits.removeUnusedColors,
  importColors(pattern, chooser) {
    const { id: paletteId, colors } = chooser.pickItem(BUILT_IN_PALETTES);
    return colorEdits.importColors(pattern, {
      paletteId,
      colors,
      replacesUnusedColors: chooser.pickItem([false, true]),
    });
  },
  linkPalette: (pattern) => colorEdits.linkPalette(pattern, '7c9e6679-7425-40de-944b-e07fc1f90ae7'),
  fillEmptyBeads: (pattern, chooser) => colorEdits.fillEmptyBeads(pattern, chooser.pickColorIndex()),
  rename: (pattern, chooser) => ({ ...pattern, name: `Pattern ${chooser.pickIndex(100)}` }),
  setSection(pattern, chooser) {
    const shaped = sections.changeSectionShape(pattern, chooser.pickSection(), chooser.pickItem(SECTION_SHAPES));
    const [startRow, column] = chooser.pickPosition();
    const endRow = startRow + chooser.pickIndex(pattern.height - startRow);
    const section = sections.changeSectionRows(pattern, { ...shaped, width: column + 1 }, { startRow, endRow });
    return sections.setSection(pattern, section);
  },
  splitSection(pattern) {
    const section = pattern.sections.find(({ startRow, endRow }) => endRow > startRow);
    return section ? sections.splitSection(pattern, section, section.endRow) : pattern;
  },
  removeSection: (pattern, chooser) => sections.removeSection(pattern, chooser.pickSection().id),
  resize(pattern, chooser) {
    const [row, column] = Array.from({ length: 2 }, () => ({
      lineCount: 1 + chooser.pickIndex(MAX_LINE_COUNT),
      edge: chooser.pickItem(['start', 'both', 'end']),
    }));
    return resizePattern(pattern, { row, column });
  },
  editLines: (pattern, chooser) =>
    editLines(pattern, {
      action: chooser.pickItem(['insert', 'delete']),
      axis: chooser.pickItem(['row', 'column']),
      index: chooser.pickIndex(MAX_LINE_COUNT),
      count: 1 + chooser.pickIndex(5),
    }),
  setFringe: (pattern, chooser) =>
    setFringe(pattern, {
      length: 1 + chooser.pickIndex(10),
      ends: chooser.pickItem(['straight', 'v', 'invertedV']),
      depth: 1 + chooser.pickIndex(10),
      isSpaced: chooser.pickItem([false, true]),
    }),
  removeFringe: (pattern) => setFringe(pattern, null),
  changeStitchAndBeads(pattern, chooser) {
    const grid = { stitch: chooser.pickItem(STITCHES), gridType: chooser.pickItem(GRID_TYPES) };
    const beadShape = chooser.pickItem(BEAD_SHAPES);
    const defaultBeadSize = chooser.pickItem(BEAD_SIZES[beadShape]).name;
    return applyStitchSettings(pattern, { ...resolveGridSettings(pattern, grid), beadShape, defaultBeadSize });
  },
  addStrandBead: (pattern, chooser) => addStrandBead(pattern, chooser.pickItem(STRAND_ENDS), chooser.pickColorIndex()),
  removeStrandBead: (pattern, chooser) => removeStrandBead(pattern, chooser.pickItem(STRAND_ENDS)),
  resizeStrandBead: (pattern, chooser) =>
    changeStrandBeads(pattern, [0], { size: chooser.pickItem(BEAD_SIZES[pattern.beadShape]).name }),
  attachToSide: (pattern, chooser) =>
    attachToSide(pattern, chooser.pickItem(STRAND_ENDS), chooser.pickItem(['top', 'bottom'])),
};

export interface GeneratedEdit {
  kind: string;
  numbers: number[];
}

export const EDIT_KINDS = Object.keys({ ...COMMANDS, ...PATTERN_EDITS });

export const editArbitrary: fc.Arbitrary<GeneratedEdit> = fc.record({
  kind: fc.noBias(fc.constantFrom(...EDIT_KINDS)),
  numbers: fc.array(fc.nat(9999), { minLength: CHOICE_COUNT, maxLength: CHOICE_COUNT }),
});

export function performEdit(editor: Editor, { kind, numbers }: GeneratedEdit): void {
  const chooser = new Chooser(editor, numbers);
  if (kind in COMMANDS) COMMANDS[kind](chooser, editor);
  else editor.applyEdit((pattern) => PATTERN_EDITS[kind](pattern, chooser));
}
