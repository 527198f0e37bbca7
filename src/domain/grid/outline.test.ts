import { buildOutline, clipToOutline } from './outline';
import { createPattern } from '../pattern/create-pattern';
import { createSection } from '../shape/sections';
import { formatRows, parseRows } from '../testing/pattern-rows';
import { createCustomSection, createTaper } from '../testing/shape-rows';

const FIRST_ROW = { startRow: 0, endRow: 0 };

function formatOutline(fields: Parameters<typeof createPattern>[0]) {
  const pattern = createPattern(fields);
  return formatRows({ ...pattern, cells: Uint16Array.from(buildOutline(pattern)) });
}

test('rows outside every section have full width', () => {
  expect(formatOutline({ width: 5, height: 2, sections: [createSection(FIRST_ROW, 3)] })).toEqual(['.AAA.', 'AAAAA']);
});

test('a rect that cannot be centered leans left', () => {
  expect(formatOutline({ width: 5, height: 1, sections: [createSection(FIRST_ROW, 2)] })).toEqual(['.AA..']);
});

test('a brick taper grows by one bead a row', () => {
  const sections = [createTaper(0, 4, 1, 5)];
  expect(formatOutline({ stitch: 'brick', width: 5, height: 5, sections })).toEqual([
    '..A..',
    '.AA..',
    '.AAA.',
    'AAAA.',
    'AAAAA',
  ]);
});

test('a loom taper stays symmetric', () => {
  const sections = [createTaper(0, 3, 2, 6)];
  expect(formatOutline({ width: 6, height: 4, sections })).toEqual(['..AA..', '.AAAA.', '.AAAA.', 'AAAAAA']);
});

test('a custom section follows its mask', () => {
  const sections = [createCustomSection(1, ['. .'])];
  expect(formatOutline({ width: 3, height: 2, sections })).toEqual(['AAA', 'A.A']);
});

test('netting is a three-bead diamond mesh', () => {
  expect(formatOutline({ stitch: 'netting', width: 4, height: 5 })).toEqual(['A.A.', 'AAAA', '.A.A', 'AAAA', 'A.A.']);
});

test('clipping empties the cells outside the outline', () => {
  const pattern = parseRows(['ABC'], { sections: [createSection(FIRST_ROW, 1)] });
  expect(formatRows(clipToOutline(pattern))).toEqual(['.B.']);
});

test('fringe hangs only from cells that exist', () => {
  const sections = [createSection(FIRST_ROW, 3)];
  expect(formatOutline({ width: 5, height: 3, fringeStartRow: 1, sections })).toEqual(['.AAA.', '.AAA.', '.AAA.']);
});
