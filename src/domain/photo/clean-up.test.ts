import { cleanUpPattern } from './clean-up';
import { completeTask } from './task';
import type { Pattern } from '../pattern/types';
import { formatRows, parseRows } from '../testing/pattern-rows';

function cleanUpRows(rows: string[], fields?: Partial<Pattern>) {
  return formatRows(completeTask(cleanUpPattern(parseRows(rows, fields))));
}

test('an isolated bead takes the most common color around it', () => {
  expect(cleanUpRows(['ABBC', 'ACBC', 'ABBC'])).toEqual(['ABBC', 'ABBC', 'ABBC']);
});

test('a bead that touches no other is removed', () => {
  expect(cleanUpRows(['AA..', 'AA.A'])).toEqual(['AA..', 'AA..']);
});

test('a thin diagonal line survives on a straight grid', () => {
  expect(cleanUpRows(['BAA', 'ABA', 'AAB'])).toEqual(['BAA', 'ABA', 'AAB']);
});

test('on an offset grid only touching beads are neighbors', () => {
  expect(cleanUpRows(['BAAA', 'ABBB', 'AAAA'], { stitch: 'brick' })).toEqual(['AAAA', 'ABBB', 'AAAA']);
});

test('a barely used orange merges into red, the nearest remaining color', () => {
  expect(cleanUpRows(['AAABBBHH'])).toEqual(['AAABBBAA']);
});

test('a tiny pattern keeps its colors', () => {
  expect(cleanUpRows(['AABB'])).toEqual(['AABB']);
});
