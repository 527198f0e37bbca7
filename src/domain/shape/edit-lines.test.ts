import * as fc from 'fast-check';

import { editLines, snapLineEdit } from './edit-lines';
import type { Axis } from './lines';
import { createPattern } from '../pattern/create-pattern';
import type { Pattern } from '../pattern/types';
import { listAdjacentColorPairs } from '../testing/adjacency';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection, createTaper, formatShape } from '../testing/shape-rows';

function insertLines(pattern: Pattern, axis: Axis, index: number, count = 1) {
  return editLines(pattern, { action: 'insert', axis, index, count });
}

function deleteLines(pattern: Pattern, axis: Axis, index: number, count = 1) {
  return editLines(pattern, { action: 'delete', axis, index, count });
}

test('an inserted row is empty', () => {
  expect(formatShape(insertLines(parseRows(['A', 'B']), 'row', 1))).toEqual(['A', '.', 'B']);
});

test('a deleted column closes up', () => {
  expect(formatShape(deleteLines(parseRows(['ABC']), 'column', 1))).toEqual(['AC']);
});

test.each([
  ['peyote', 'column', 2],
  ['herringbone', 'column', 2],
  ['brick', 'row', 2],
  ['netting', 'column', 2],
  ['netting', 'row', 4],
  ['loom', 'row', 1],
] as const)('%s takes each new %s in a group of %i', (stitch, axis, expectedCount) => {
  const pattern = createPattern({ stitch, width: 8, height: 8 });
  expect(snapLineEdit(pattern, { action: 'insert', axis, index: 2, count: 1 }).count).toBe(expectedCount);
});

test('a herringbone pair is deleted whole', () => {
  expect(formatShape(deleteLines(parseRows(['AABBCC'], { stitch: 'herringbone' }), 'column', 3))).toEqual(['AACC']);
});

test('the fringe of brick stitch takes a single row', () => {
  const pattern = parseRows(['A', 'B', 'C'], { stitch: 'brick', fringeStartRow: 1 });
  expect(formatShape(insertLines(pattern, 'row', 2))).toEqual(['A', 'B', '.', 'C']);
});

test('the last line cannot be deleted', () => {
  expect(formatShape(deleteLines(parseRows(['A', 'B']), 'row', 0, 2))).toEqual(['B']);
});

test('a full grid takes no more lines', () => {
  expect(insertLines(createPattern({ width: 500, height: 1 }), 'column', 3).width).toBe(500);
});

test('the beads after an insertion keep their neighbors on every grid and outline', () => {
  const editArbitrary = fc.record({ axis: fc.constantFrom('row', 'column'), index: fc.nat(8), count: fc.nat(4) });
  fc.assert(
    fc.property(patternArbitrary, editArbitrary, (painted, requestedEdit) => {
      const edit = snapLineEdit(painted, { ...requestedEdit, action: 'insert' });
      const getLine = (index: number) =>
        edit.axis === 'row' ? Math.floor(index / painted.width) : index % painted.width;
      const cells = painted.cells.map((value, index) => (value > 0 && getLine(index) >= edit.index ? index + 1 : 0));
      const pattern = { ...painted, cells };
      expect(listAdjacentColorPairs(editLines(pattern, edit))).toEqual(listAdjacentColorPairs(pattern));
    }),
  );
});

test('a section moves down with its rows', () => {
  const pattern = createPattern({ width: 5, height: 5, sections: [createTaper(2, 4, 5, 1)] });
  expect(insertLines(pattern, 'row', 1, 3).sections).toMatchObject([{ shape: 'taper', startRow: 5, endRow: 7 }]);
});

test('a mask moves with its columns', () => {
  const pattern = parseRows(['AB.C'], { sections: [createCustomSection(0, ['.. .'])] });
  expect(formatShape(insertLines(pattern, 'column', 1))).toEqual(['A.B C']);
});

test('a row inserted into a mask repeats its outline', () => {
  const pattern = parseRows(['A.A', 'B.B'], { sections: [createCustomSection(0, ['. .', '. .'])] });
  expect(formatShape(insertLines(pattern, 'row', 1))).toEqual(['A A', '. .', 'B B']);
});

test('deleting a row of a taper keeps the widths of its other rows', () => {
  const pattern = createPattern({ width: 7, height: 4, sections: [createTaper(0, 3, 1, 7)] });
  expect(formatShape(deleteLines(pattern, 'row', 2))).toEqual(['   .   ', '  ...  ', '.......']);
});

test('a row inserted directly above the fringe is woven', () => {
  expect(insertLines(parseRows(['A', 'B'], { fringeStartRow: 1 }), 'row', 1).fringeStartRow).toBe(2);
});

test('deleting every fringe row removes the fringe', () => {
  expect(deleteLines(parseRows(['A', 'B'], { fringeStartRow: 1 }), 'row', 1).fringeStartRow).toBeNull();
});

test('an anchor follows its bead', () => {
  const pattern = createPattern({ width: 5, height: 3, pendantAnchors: { start: { row: 0, column: 3 }, end: null } });
  expect(insertLines(pattern, 'column', 1, 2).pendantAnchors.start).toEqual({ row: 0, column: 5 });
});

test('an anchor on a deleted row moves to the new edge', () => {
  const pattern = createPattern({ width: 5, height: 3, pendantAnchors: { start: { row: 2, column: 3 }, end: null } });
  expect(deleteLines(pattern, 'row', 2).pendantAnchors.start).toEqual({ row: 1, column: 3 });
});
