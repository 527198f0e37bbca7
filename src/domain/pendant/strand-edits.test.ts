import { addStrandBead, changeStrandBeads, removeStrandBead } from './strand-edits';
import { listBeadQuantities } from '../pattern/count-beads';
import { MAX_PENDANT_BEAD_COUNT } from '../pattern/types';
import { parseRows } from '../testing/pattern-rows';

function createPendant(colorIndexes: number[]) {
  return colorIndexes.reduce((pattern, colorIndex) => addStrandBead(pattern, 'end', colorIndex), parseRows(['.']));
}

test('a bead added at the start takes the first position', () => {
  expect(addStrandBead(createPendant([1]), 'start', 2).pendantBeads).toMatchObject([
    { position: 0, colorIndex: 2 },
    { position: 1, colorIndex: 1 },
  ]);
});

test.each([
  ['start', 2],
  ['end', 1],
] as const)('removing at the %s leaves the bead of the other end', (end, colorIndex) => {
  expect(removeStrandBead(createPendant([1, 2]), end).pendantBeads).toMatchObject([{ position: 0, colorIndex }]);
});

test('a full strand takes no more beads', () => {
  expect(createPendant(Array(MAX_PENDANT_BEAD_COUNT + 1).fill(1)).pendantBeads).toHaveLength(MAX_PENDANT_BEAD_COUNT);
});

test('a resized bead is counted in its own size', () => {
  expect(listBeadQuantities(changeStrandBeads(createPendant([1, 1, 1]), [1], { size: '8/0' }))).toMatchObject([
    { size: '11/0', beadCount: 2 },
    { size: '8/0', beadCount: 1 },
  ]);
});
