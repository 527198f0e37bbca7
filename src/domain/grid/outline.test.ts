import { buildOutline, clipToOutline } from './outline';
import { createPattern } from '../pattern/create-pattern';
import { formatRows, parseRows } from '../testing/pattern-rows';

function createSection(fields) {
  return { id: 'section', startRow: 0, shape: 'rect', endWidth: null, mask: null, ...fields };
}

function formatOutline(fields) {
  const pattern = createPattern(fields);
  return formatRows({ ...pattern, cells: Uint16Array.from(buildOutline(pattern)) });
}

test('rows outside every section have full width', () => {
  expect(formatOutline({ width: 5, height: 2, sections: [createSection({ endRow: 0, width: 3 })] })).toEqual([
    '.AAA.',
    'AAAAA',
  ]);
});

test('a rect that cannot be centered leans left', () => {
  expect(formatOutline({ width: 5, height: 1, sections: [createSection({ endRow: 0, width: 2 })] })).toEqual(['.AA..']);
});

test('a brick taper grows by one bead a row', () => {
  const sections = [createSection({ endRow: 4, shape: 'taper', width: 1, endWidth: 5 })];
  expect(formatOutline({ stitch: 'brick', width: 5, height: 5, sections })).toEqual([
    '..A..',
    '.AA..',
    '.AAA.',
    'AAAA.',
    'AAAAA',
  ]);
});

test('a loom taper stays symmetric', () => {
  const sections = [createSection({ endRow: 3, shape: 'taper', width: 2, endWidth: 6 })];
  expect(formatOutline({ width: 6, height: 4, sections })).toEqual(['..AA..', '.AAAA.', '.AAAA.', 'AAAAAA']);
});

test('a custom section follows its mask', () => {
  const sections = [createSection({ startRow: 1, endRow: 1, shape: 'custom', width: 3, mask: [true, false, true] })];
  expect(formatOutline({ width: 3, height: 2, sections })).toEqual(['AAA', 'A.A']);
});

test('netting is a three-bead diamond mesh', () => {
  expect(formatOutline({ stitch: 'netting', width: 4, height: 5 })).toEqual(['A.A.', 'AAAA', '.A.A', 'AAAA', 'A.A.']);
});

test('clipping empties the cells outside the outline', () => {
  const pattern = parseRows(['ABC'], { sections: [createSection({ endRow: 0, width: 1 })] });
  expect(formatRows(clipToOutline(pattern))).toEqual(['.B.']);
});

test('fringe hangs only from cells that exist', () => {
  const sections = [createSection({ endRow: 0, width: 3 })];
  expect(formatOutline({ width: 5, height: 3, fringeStartRow: 1, sections })).toEqual(['.AAA.', '.AAA.', '.AAA.']);
});
