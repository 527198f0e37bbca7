import * as fc from 'fast-check';

import { buildGridLayout, isInsideOutline } from '../../grid/grid-layout';
import { getCellAtIndex, getCellIndex, listNeighbors } from '../../grid/lattice';
import { createPattern } from '../../pattern/create-pattern';
import { type Cell, GRID_TYPES, type Pattern, STITCHES } from '../../pattern/types';
import { patternArbitrary } from '../../testing/arbitraries';
import { dragTool, getRows } from '../../testing/editor-driver';
import { parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

const FILL_INDEX = 9;

function fillByNeighbors(pattern: Pattern, start: Cell) {
  const layout = buildGridLayout(pattern);
  const cells = pattern.cells.slice();
  const targetIndex = cells[getCellIndex(layout, start)];
  const queue = [start];
  for (const cell of queue) {
    if (!isInsideOutline(layout, cell) || cells[getCellIndex(layout, cell)] !== targetIndex) continue;
    cells[getCellIndex(layout, cell)] = FILL_INDEX;
    queue.push(...listNeighbors(layout, cell));
  }
  return cells;
}

test.each([
  ['loom', ['.A', 'B.']],
  ['brick', ['.A', 'A.']],
  ['peyote', ['.A', 'A.']],
] as const)('a fill on %s follows its neighbor rule', (stitch, expectedRows) => {
  const editor = createEditor(parseRows(['.B', 'B.'], { stitch }));
  dragTool(editor, 'fill', [0, 1]);
  expect(getRows(editor)).toEqual(expectedRows);
});

test('a fill matches a breadth-first search on every grid', () => {
  const mazeArbitrary = patternArbitrary.map((pattern) => ({
    ...pattern,
    cells: pattern.cells.map((value) => (value > 2 ? 1 : 0)),
  }));
  fc.assert(
    fc.property(mazeArbitrary, fc.nat(), (pattern, position) => {
      const start = getCellAtIndex(pattern, position % pattern.cells.length);
      const editor = createEditor(pattern);
      editor.selectColor(FILL_INDEX);
      dragTool(editor, 'fill', [start.row, start.column]);
      expect(editor.store.getState().pattern.cells).toEqual(fillByNeighbors(pattern, start));
    }),
    { numRuns: 1000 },
  );
});

test('a fill never crosses a closed outline on any grid', () => {
  const gridArbitrary = fc.record({
    stitch: fc.constantFrom(...STITCHES),
    gridType: fc.constantFrom(...GRID_TYPES),
    fringeStartRow: fc.option(fc.integer({ min: 1, max: 29 })),
  });
  const near = fc.integer({ min: 2, max: 10 });
  const far = fc.integer({ min: 20, max: 27 });
  const cornersArbitrary = fc.tuple(fc.tuple(near, near), fc.tuple(near, far), fc.tuple(far, far), fc.tuple(far, near));
  fc.assert(
    fc.property(gridArbitrary, cornersArbitrary, (grid, corners) => {
      const editor = createEditor(createPattern({ width: 30, height: 30, ...grid }));
      dragTool(editor, 'pencil', ...corners, corners[0]);
      editor.selectColor(2);
      // No strand hangs from an opening in netting.
      const column = isInsideOutline(editor.store.getState().layout, { row: 15, column: 15 }) ? 15 : 14;
      dragTool(editor, 'fill', [15, column]);
      const rows = getRows(editor);
      expect({ inside: rows[15][column], outside: rows[0][0] }).toEqual({ inside: 'B', outside: '.' });
    }),
  );
});
