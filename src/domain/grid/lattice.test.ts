import * as fc from 'fast-check';

import { buildLattice, listNeighbors } from './lattice';
import { createPattern } from '../pattern/create-pattern';
import { patternArbitrary } from '../testing/arbitraries';

test.each([
  ['loom', 4],
  ['square', 4],
  ['herringbone', 4],
  ['peyote', 6],
  ['brick', 6],
  ['netting', 6],
])('a %s cell has %d neighbors', (stitch, expectedCount) => {
  const lattice = buildLattice(createPattern({ stitch, width: 6, height: 6 }));
  expect(listNeighbors(lattice, { row: 3, column: 3 })).toHaveLength(expectedCount);
});

test('a fringe cell has 4 neighbors', () => {
  const lattice = buildLattice(createPattern({ stitch: 'brick', width: 6, height: 6, fringeStartRow: 3 }));
  expect(listNeighbors(lattice, { row: 3, column: 3 })).toHaveLength(4);
});

test('adjacency is mutual', () => {
  fc.assert(
    fc.property(patternArbitrary, fc.nat(14), fc.nat(14), (pattern, row, column) => {
      const lattice = buildLattice(pattern);
      for (const neighbor of listNeighbors(lattice, { row, column }))
        expect(listNeighbors(lattice, neighbor)).toContainEqual({ row, column });
    }),
  );
});
