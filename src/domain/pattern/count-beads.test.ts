import * as fc from 'fast-check';

import { countAllBeads, countBeads, listBeadQuantities } from './count-beads';
import { createPattern } from './create-pattern';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';

const PENDANT = parseRows(['AA.'], { pendantBeads: [{ id: 'bead', position: 0, colorIndex: 1, size: '8/0' }] });

test('counts sum to the non-empty cells', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      expect(countAllBeads(pattern)).toBe(pattern.cells.filter(Boolean).length);
    }),
  );
});

test('counts include the pendant strand', () => {
  expect(countBeads(PENDANT)).toEqual(new Map([[1, 3]]));
});

test('quantities list each bead size of a color', () => {
  expect(listBeadQuantities(PENDANT)).toMatchObject([
    { size: '11/0', beadCount: 2 },
    { size: '8/0', beadCount: 1 },
  ]);
});

test('200 cylinder 11/0 beads weigh one gram', () => {
  const pattern = createPattern({ width: 10, height: 20, cells: new Uint16Array(200).fill(1) });
  expect(listBeadQuantities(pattern)[0].grams).toBe(1);
});
