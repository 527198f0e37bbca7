import * as fc from 'fast-check';

import { countRemovedBeads } from './normalize-shape';
import {
  changeSectionRows,
  changeSectionShape,
  createSection,
  removeSection,
  setSection,
  splitSection,
  suggestSection,
} from './sections';
import { createPattern } from '../pattern/create-pattern';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection, createTaper, formatShape } from '../testing/shape-rows';

const NARROW_TOP_ROW = createSection({ startRow: 0, endRow: 0 }, 1);

test('a narrow section removes the beads beside it', () => {
  expect(formatShape(setSection(parseRows(['ABC', 'ABC']), NARROW_TOP_ROW))).toEqual([' B ', 'ABC']);
});

test('empty cells do not count as removed beads', () => {
  const pattern = parseRows(['AB.']);
  expect(countRemovedBeads(pattern, setSection(pattern, NARROW_TOP_ROW))).toBe(1);
});

test('a section inside another one leaves the rest of that one as it was', () => {
  const pattern = createPattern({ width: 5, height: 3, sections: [createTaper(0, 2, 1, 5)] });
  const section = createSection({ startRow: 1, endRow: 1 }, 1);
  expect(formatShape(setSection(pattern, section))).toEqual(['  .  ', '  .  ', '.....']);
});

test('removing a section restores the full width and keeps its beads', () => {
  expect(formatShape(removeSection(parseRows(['.B.'], { sections: [NARROW_TOP_ROW] }), NARROW_TOP_ROW.id))).toEqual([
    '.B.',
  ]);
});

test('a suggested section changes no cell', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      expect(formatShape(setSection(pattern, suggestSection(pattern)))).toEqual(formatShape(pattern));
    }),
  );
});

test('splitting a section changes no cell', () => {
  fc.assert(
    fc.property(patternArbitrary, fc.nat(), (pattern, offset) => {
      const section = pattern.sections.find(({ startRow, endRow }) => endRow > startRow);
      fc.pre(section !== undefined);
      const row = section.startRow + 1 + (offset % (section.endRow - section.startRow));
      expect(formatShape(splitSection(pattern, section, row))).toEqual(formatShape(pattern));
    }),
  );
});

test('a split taper gives two tapers', () => {
  const taper = createTaper(0, 8, 3, 11);
  const pattern = createPattern({ stitch: 'brick', width: 11, height: 9, sections: [taper] });
  expect(splitSection(pattern, taper, 4).sections).toMatchObject([
    { shape: 'taper', startRow: 0, endRow: 3, width: 3, endWidth: 6 },
    { shape: 'taper', startRow: 4, endRow: 8, width: 7, endWidth: 11 },
  ]);
});

test('a taper that turns custom keeps its outline', () => {
  const taper = createTaper(0, 1, 1, 3);
  const pattern = createPattern({ width: 3, height: 2, sections: [taper] });
  expect(formatShape(setSection(pattern, changeSectionShape(pattern, taper, 'custom')))).toEqual([' . ', '...']);
});

test('a mask stays in place when its section gains rows above', () => {
  const section = createCustomSection(1, ['. .']);
  const pattern = createPattern({ width: 3, height: 2, sections: [section] });
  const extendedSection = changeSectionRows(pattern, section, { startRow: 0, endRow: 1 });
  expect(formatShape(setSection(pattern, extendedSection))).toEqual(['...', '. .']);
});

test('an anchor whose bead is cut moves to the nearest edge bead', () => {
  const pattern = createPattern({ width: 3, height: 1, pendantAnchors: { start: { row: 0, column: 0 }, end: null } });
  expect(setSection(pattern, NARROW_TOP_ROW).pendantAnchors.start).toEqual({ row: 0, column: 1 });
});
