import { compareBeads, listDifferingAspects } from './compare-patterns';
import { parseRows } from '../testing/pattern-rows';

test('recolored, added and erased beads differ', () => {
  const { differenceMask } = compareBeads(parseRows(['AA.A.']), parseRows(['ABA..']));
  expect([...differenceMask]).toEqual([0, 1, 1, 1, 0]);
});

test('beads outside the smaller grid differ, and empty cells there do not', () => {
  const { differenceMask } = compareBeads(parseRows(['A']), parseRows(['AA', '.A']));
  expect([...differenceMask]).toEqual([0, 1, 0, 1]);
});

test('beads of one color index differ if its color was edited', () => {
  const pattern = parseRows(['ABA']);
  const colors = pattern.colors.with(0, { ...pattern.colors[0], hex: '#123456' });
  expect(compareBeads(pattern, { ...pattern, colors }).differenceCount).toBe(2);
});

test('differences besides the beads are named', () => {
  const aspects = listDifferingAspects(parseRows(['A']), parseRows(['AA'], { beadShape: 'round' }));
  expect(aspects).toEqual(['size', 'bead type']);
});
