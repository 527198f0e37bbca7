/** Every bead of the motif has its own color, so equal adjacent color pairs mean an equal shape. */
import * as fc from 'fast-check';

import { copySelection, pasteContent } from './clipboard';
import { planMirror } from './mirror';
import { planRepeat } from './repeat';
import { selectCellRange, visitSelectedCells } from './selection';
import type { CellRange } from '../../grid/cell-range';
import { buildGridLayout } from '../../grid/grid-layout';
import { createPattern } from '../../pattern/create-pattern';
import { type Stitch, STITCHES } from '../../pattern/types';
import { listAdjacentColorPairs } from '../../testing/adjacency';
import { createRainbowColors } from '../../testing/colors';
import { dragTool, getSelection } from '../../testing/editor-driver';
import { createEditor } from '../create-editor';

const COLORS = createRainbowColors(25);
const RUN_OPTIONS = { numRuns: 40 };

const startArbitrary = fc.integer({ min: 5, max: 8 });
const spanArbitrary = fc.integer({ min: 1, max: 4 });
const directionArbitrary = fc.constantFrom('horizontal', 'vertical');
const rangeArbitrary = fc
  .tuple(startArbitrary, startArbitrary, spanArbitrary, spanArbitrary)
  .map(([startRow, startColumn, rowSpan, columnSpan]) => ({
    startRow,
    startColumn,
    endRow: startRow + rowSpan,
    endColumn: startColumn + columnSpan,
  }));

function createMotif(stitch: Stitch, range: CellRange) {
  const pattern = createPattern({ stitch, width: 24, height: 24, colors: COLORS });
  const layout = buildGridLayout(pattern);
  const selection = selectCellRange(layout, range);
  let beadCount = 0;
  visitSelectedCells(layout, selection, (index) => {
    beadCount += 1;
    pattern.cells[index] = beadCount;
  });
  const editor = createEditor(pattern);
  editor.store.setState({ toolId: 'select', selection });
  return { pattern, layout, selection, editor };
}

describe.each(STITCHES)('on %s', (stitch) => {
  test('mirroring keeps adjacency', () => {
    const property = fc.property(rangeArbitrary, directionArbitrary, (range, direction) => {
      const { pattern, selection, editor } = createMotif(stitch, range);
      planMirror(editor, selection, direction).applyMirror();
      expect(listAdjacentColorPairs(editor.store.getState().pattern)).toEqual(listAdjacentColorPairs(pattern));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('mirroring twice restores the original', () => {
    const property = fc.property(rangeArbitrary, directionArbitrary, (range, direction) => {
      const { pattern, editor } = createMotif(stitch, range);
      planMirror(editor, getSelection(editor), direction).applyMirror();
      planMirror(editor, getSelection(editor), direction).applyMirror();
      expect(editor.store.getState().pattern).toEqual(pattern);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('moving keeps adjacency', () => {
    const property = fc.property(rangeArbitrary, startArbitrary, startArbitrary, (range, row, column) => {
      const { pattern, editor } = createMotif(stitch, range);
      dragTool(editor, 'select', [range.startRow, range.startColumn], [row + 5, column + 2]);
      expect(listAdjacentColorPairs(editor.store.getState().pattern)).toEqual(listAdjacentColorPairs(pattern));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('pasting keeps adjacency', () => {
    const property = fc.property(rangeArbitrary, startArbitrary, startArbitrary, (range, row, column) => {
      const { pattern, selection, editor } = createMotif(stitch, range);
      const target = createEditor(createPattern({ stitch, width: 24, height: 24, colors: COLORS }));
      pasteContent(target, copySelection(editor, selection), { row, column });
      expect(listAdjacentColorPairs(target.store.getState().pattern)).toEqual(listAdjacentColorPairs(pattern));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('repeating keeps adjacency', () => {
    const optionsArbitrary = fc.record({
      direction: directionArbitrary,
      copyCount: fc.constant(1),
      gap: fc.integer({ min: 1, max: 2 }),
      isAlternating: fc.boolean(),
      isStaggered: fc.boolean(),
    });
    const property = fc.property(rangeArbitrary, optionsArbitrary, (range, options) => {
      const { pattern, layout, selection } = createMotif(stitch, range);
      const repeated = planRepeat(pattern, layout, selection, options).pattern;
      const copyCells = repeated.cells.map((value, index) => (pattern.cells[index] === 0 ? value : 0));
      expect(listAdjacentColorPairs({ ...pattern, cells: copyCells })).toEqual(listAdjacentColorPairs(pattern));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
