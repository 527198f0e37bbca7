import * as v from 'valibot';

import { createTextSchema, formatCount, truncateText } from './text';

test('text loses surrounding spaces and control characters', () => {
  expect(v.parse(createTextSchema(1, 20), '  Night\n\u0000market ')).toBe('Night market');
});

test('text of spaces alone is empty', () => {
  expect(v.is(createTextSchema(1, 20), '   ')).toBe(false);
});

test('length counts code points', () => {
  expect(v.is(createTextSchema(1, 2), '🌸🌸')).toBe(true);
});

test('truncation keeps surrogate pairs whole', () => {
  expect(truncateText('a🌸b', 2)).toBe('a🌸');
});

test.each([
  [1, '1 bead'],
  [1470, '1,470 beads'],
])('a count of %d reads "%s"', (count, expected) => {
  expect(formatCount(count, 'bead')).toBe(expected);
});
