import * as fc from 'fast-check';

import { buildGridLayout } from './grid-layout';
import { findCellAt, getCellCenter, getFinishedSize } from './positions';
import { createPattern } from '../pattern/create-pattern';
import { formatSize } from '../pattern/labels';
import type { Pattern } from '../pattern/types';
import { patternArbitrary } from '../testing/arbitraries';

function createLayout(fields: Partial<Pattern>) {
  return buildGridLayout(createPattern({ width: 6, height: 8, ...fields }));
}

test('the center of a cell hits that cell', () => {
  fc.assert(
    fc.property(patternArbitrary, fc.nat(14), fc.nat(14), (pattern, row, column) => {
      const layout = buildGridLayout(pattern);
      expect(findCellAt(layout, getCellCenter(layout, row, column))).toEqual({ row, column });
    }),
  );
});

test('peyote 30 × 40 in cylinder 11/0 measures 1.6 × 2.7 inches', () => {
  expect(formatSize(getFinishedSize(createPattern({ stitch: 'peyote', width: 30, height: 40 })), 'in')).toBe(
    '1.6 × 2.7 in',
  );
});

test('odd peyote columns sit half a bead lower', () => {
  const layout = createLayout({ stitch: 'peyote' });
  expect(getCellCenter(layout, 0, 1).y - getCellCenter(layout, 0, 0).y).toBeCloseTo(layout.rowPitch / 2);
});

test('odd brick rows sit half a bead to the right', () => {
  const layout = createLayout({ stitch: 'brick' });
  expect(getCellCenter(layout, 1, 0).x - getCellCenter(layout, 0, 0).x).toBeCloseTo(layout.columnPitch / 2);
});

test('a hex grid packs its offset lines closer', () => {
  const ratio =
    createLayout({ stitch: 'brick', gridType: 'hex' }).rowPitch / createLayout({ stitch: 'brick' }).rowPitch;
  expect(ratio).toBeCloseTo(Math.sqrt(3) / 2);
});

test('fringe hangs straight below the last woven row', () => {
  const layout = createLayout({ stitch: 'brick', fringeStartRow: 4 });
  expect(new Set([3, 4, 5, 6].map((row) => getCellCenter(layout, row, 2).x)).size).toBe(1);
});

test('a fringe is as long on netting as on any other stitch', () => {
  expect(createLayout({ stitch: 'netting' }).fringePitch).toBe(createLayout({ stitch: 'loom' }).fringePitch);
});
