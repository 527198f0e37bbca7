import * as fc from 'fast-check';

import { countRemovedBeads } from './normalize-shape';
import { type ResizeEdge, resizePattern } from './resize';
import { createEditor } from '../editor/create-editor';
import { createPattern } from '../pattern/create-pattern';
import type { Pattern } from '../pattern/types';
import { listAdjacentColorPairs } from '../testing/adjacency';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection, createTaper, formatShape } from '../testing/shape-rows';

const edgeArbitrary = fc.constantFrom('start', 'both', 'end');

function resizeBy(pattern: Pattern, edge: ResizeEdge, { columns = 0, rows = 0 }) {
  return resizePattern(pattern, {
    column: { lineCount: Math.max(pattern.width + columns, 1), edge },
    row: { lineCount: Math.max(pattern.height + rows, 1), edge },
  });
}

test.each([
  ['start', ['..AB']],
  ['both', ['.AB.']],
  ['end', ['AB..']],
] as const)('new columns go to the %s edge', (edge, expectedRows) => {
  expect(formatShape(resizeBy(parseRows(['AB']), edge, { columns: 2 }))).toEqual(expectedRows);
});

test.each([
  ['start', ['C']],
  ['both', ['B']],
  ['end', ['A']],
] as const)('rows are cut from the %s edge', (edge, expectedRows) => {
  expect(formatShape(resizeBy(parseRows(['A', 'B', 'C']), edge, { rows: -2 }))).toEqual(expectedRows);
});

test('shrinking and then undoing restores every cell', () => {
  fc.assert(
    fc.property(patternArbitrary, edgeArbitrary, fc.nat(13), fc.nat(13), (pattern, edge, columns, rows) => {
      const editor = createEditor(pattern);
      const expectedShape = formatShape(pattern);
      editor.applyEdit(() => resizeBy(pattern, edge, { columns: -columns, rows: -rows }));
      editor.undoEdit();
      expect(formatShape(editor.store.getState().pattern)).toEqual(expectedShape);
    }),
  );
});

test('growing removes no bead, whatever the outline', () => {
  fc.assert(
    fc.property(patternArbitrary, edgeArbitrary, fc.nat(5), fc.nat(5), (pattern, edge, columns, rows) => {
      expect(countRemovedBeads(pattern, resizeBy(pattern, edge, { columns, rows }))).toBe(0);
    }),
  );
});

test('adding a column to the left of peyote does not distort the design', () => {
  const pattern = parseRows(['ABC', 'DEF'], { stitch: 'peyote' });
  expect(listAdjacentColorPairs(resizeBy(pattern, 'start', { columns: 1 }))).toEqual(listAdjacentColorPairs(pattern));
});

test('peyote takes a single column on the right', () => {
  expect(resizeBy(parseRows(['AB'], { stitch: 'peyote' }), 'end', { columns: 1 }).width).toBe(3);
});

test('herringbone keeps an even width', () => {
  expect(resizeBy(parseRows(['AB'], { stitch: 'herringbone' }), 'end', { columns: 1 }).width).toBe(4);
});

test('rounding to whole periods stays within 500 lines', () => {
  const pattern = createPattern({ stitch: 'netting', width: 1, height: 493 });
  expect(resizeBy(pattern, 'start', { rows: 7 }).height).toBe(497);
});

test('a wider grid widens a taper with it', () => {
  const pattern = createPattern({ stitch: 'brick', width: 11, height: 9, sections: [createTaper(0, 8, 3, 11)] });
  expect(resizeBy(pattern, 'end', { columns: 2 }).sections).toMatchObject([{ shape: 'taper', width: 5, endWidth: 13 }]);
});

test('a longer band keeps its tapered end at the end', () => {
  const pattern = parseRows(['AAA', 'AAA', '.A.'], { sections: [createTaper(1, 2, 3, 1)] });
  expect(formatShape(resizeBy(pattern, 'end', { rows: 2 }))).toEqual(['AAA', 'AAA', '.A.', '...', ' . ']);
});

test('rows at the top of a necklace lengthen its straps', () => {
  const pattern = parseRows(['A.A', 'BBB'], { sections: [createCustomSection(0, ['. .'])] });
  expect(formatShape(resizeBy(pattern, 'start', { rows: 2 }))).toEqual(['. .', '. .', 'A A', 'BBB']);
});

test('rows at the bottom of a fringe lengthen every strand', () => {
  const pattern = parseRows(['AAA', 'BBB', '.B.'], { fringeStartRow: 1, sections: [createCustomSection(2, [' . '])] });
  expect(formatShape(resizeBy(pattern, 'end', { rows: 1 }))).toEqual(['AAA', 'BBB', '.B.', ' . ']);
});

test('new columns continue a spaced fringe', () => {
  const pattern = parseRows(['AAA', 'B.B'], { fringeStartRow: 1, sections: [createCustomSection(1, ['. .'])] });
  expect(formatShape(resizeBy(pattern, 'end', { columns: 2 }))).toEqual(['AAA..', 'B B .']);
});

test('a loop stays on the top row when rows are added there', () => {
  const pendantAnchors = { start: { row: 0, column: 1 }, end: null };
  const pattern = createPattern({ width: 3, height: 3, pendantAnchors });
  expect(resizeBy(pattern, 'start', { rows: 4 }).pendantAnchors).toEqual(pendantAnchors);
});
