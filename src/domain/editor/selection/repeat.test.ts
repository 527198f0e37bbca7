import { planRepeat, type RepeatOptions } from './repeat';
import type { Pattern } from '../../pattern/types';
import { type Position, selectCells } from '../../testing/editor-driver';
import { formatRows, parseRows } from '../../testing/pattern-rows';
import { createEditor } from '../create-editor';

const DEFAULT_OPTIONS: RepeatOptions = {
  direction: 'horizontal',
  copyCount: 'toEdges',
  gap: 0,
  isAlternating: false,
  isStaggered: false,
};

function planCells(pattern: Pattern, corner: Position, oppositeCorner: Position, options: Partial<RepeatOptions> = {}) {
  const editor = createEditor(pattern);
  const selection = selectCells(editor, corner, oppositeCorner);
  return planRepeat(pattern, editor.store.getState().layout, selection, { ...DEFAULT_OPTIONS, ...options });
}

function repeatCells(...parameters: Parameters<typeof planCells>) {
  return formatRows(planCells(...parameters).pattern);
}

test.each([
  [{ copyCount: 2 }, '.ABABAB...'],
  [{}, 'BABABABABA'],
  [{ gap: 1 }, '.AB.AB.AB.'],
  [{ isAlternating: true }, 'AABBAABBAA'],
])('options %j give %s', (options, expectedRow) => {
  expect(repeatCells(parseRows(['.AB.......']), [0, 1], [0, 2], options)).toEqual([expectedRow]);
});

test('alternating copies down peyote leave no holes', () => {
  const pattern = parseRows(['AB', 'CD', '..', '..', '..', '..'], { stitch: 'peyote' });
  const rows = repeatCells(pattern, [0, 0], [1, 1], { direction: 'vertical', isAlternating: true });
  expect(rows).toEqual(['AB', 'CD', 'CB', 'AB', 'CD', 'CB']);
});

test('an even number of peyote columns needs no adjustment', () => {
  const plan = planCells(parseRows(['AB....'], { stitch: 'peyote' }), [0, 0], [0, 1]);
  expect(plan).toMatchObject({ adjustment: null, canStagger: false });
});

describe('an odd number of offset lines', () => {
  const DIAMOND = parseRows(['.B.......', 'ABA......'], { stitch: 'peyote' });
  const STRIPES = parseRows(['ABC......', 'ABC......'], { stitch: 'peyote' });

  test('shares its last line with the next copy if that recolors no bead', () => {
    expect(repeatCells(DIAMOND, [0, 0], [1, 2])).toEqual(['.B.B.B.B.', 'ABABABABA']);
  });

  test('otherwise leaves one line between the copies', () => {
    expect(repeatCells(STRIPES, [0, 0], [1, 2])).toEqual(['ABC.ABC.A', 'ABC.ABC.A']);
  });

  test('is mirrored about its last line', () => {
    expect(repeatCells(STRIPES, [0, 0], [1, 2], { isAlternating: true })).toEqual(['ABCBABCBA', 'ABCBABCBA']);
  });

  test('never gets less than the requested gap', () => {
    expect(repeatCells(DIAMOND, [0, 0], [1, 2], { gap: 2 })).toEqual(['.B.....B.', 'ABA...ABA']);
  });

  test('can be staggered by half a bead', () => {
    const pattern = parseRows(['.B.......', 'ABA......', '.........'], { stitch: 'peyote' });
    const rows = repeatCells(pattern, [0, 0], [1, 2], { isStaggered: true });
    expect(rows).toEqual(['.B.....B.', 'ABAABAABA', '....B....']);
  });

  test('leaves no hole at the top edge of peyote when it is staggered', () => {
    expect(repeatCells(STRIPES, [0, 0], [1, 2], { isStaggered: true })).toEqual(['ABCABCABC', 'ABCABCABC']);
  });

  test('leaves no hole at the right edge of brick when it is staggered', () => {
    const pattern = parseRows(['..', 'AA', 'BB', 'CC', '..', '..', '..'], { stitch: 'brick' });
    const rows = repeatCells(pattern, [1, 0], [3, 1], { direction: 'vertical', isStaggered: true });
    expect(rows).toEqual(['CC', 'AA', 'BB', 'CC', 'AA', 'BB', 'CC']);
  });

  test.each([
    ['overlapped', DIAMOND, {}],
    ['spaced', STRIPES, {}],
    ['staggered', STRIPES, { isStaggered: true }],
    [null, STRIPES, { gap: 1, isStaggered: true }],
  ])('reports the adjustment %s', (expectedAdjustment, pattern, options) => {
    expect(planCells(pattern, [0, 0], [1, 2], options).adjustment).toBe(expectedAdjustment);
  });
});

test('a single peyote column fills every column', () => {
  expect(repeatCells(parseRows(['.A..', '.B..'], { stitch: 'peyote' }), [0, 1], [1, 1])).toEqual(['AAAA', 'BBBB']);
});

test('rows of fringe continue up into brick without a space', () => {
  const pattern = parseRows(['..', '..', '..', 'AB', 'CC', 'DD'], { stitch: 'brick', fringeStartRow: 2 });
  const rows = repeatCells(pattern, [3, 0], [5, 1], { direction: 'vertical' });
  expect(rows).toEqual(['AB', 'CC', 'DD', 'AB', 'CC', 'DD']);
});

test('rows of brick continue down into the fringe in their own columns', () => {
  const pattern = parseRows(['..', 'AB', 'CD', '..', '..'], { stitch: 'brick', fringeStartRow: 3 });
  expect(repeatCells(pattern, [1, 0], [2, 1], { direction: 'vertical' })).toEqual(['CD', 'AB', 'CD', 'AB', 'CD']);
});

test('netting copies share the equal beads at the two ends of a motif', () => {
  const pattern = parseRows(['A.A....', 'BC.....'], { stitch: 'netting' });
  expect(repeatCells(pattern, [0, 0], [1, 2])).toEqual(['A.A.A.A', 'BCBCBCB']);
});

test('netting copies do not overlap if that would recolor a bead', () => {
  const pattern = parseRows(['A.D....', 'BC.....'], { stitch: 'netting' });
  expect(repeatCells(pattern, [0, 0], [1, 2])).toEqual(['A.D.A.D', 'BC..BC.']);
});
