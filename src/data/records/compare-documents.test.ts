import { parseRows } from '@/domain/testing/pattern-rows';

import { areDocumentsEqual } from './compare-documents';
import { encodeDocument } from './documents';

const PATTERN = parseRows(['AB']);

test.each([
  ['the order of its keys', Object.fromEntries(Object.entries(PATTERN).reverse()), true],
  ['one bead', parseRows(['AC']), false],
  ['a nested field', { ...PATTERN, referenceTransform: { x: 0, y: 0, scale: 2 } }, false],
  ['the length of a list', { ...PATTERN, colors: PATTERN.colors.slice(0, 2) }, false],
])('a pattern that differs in %s is compared by content', (_, otherPattern, expected) => {
  expect(areDocumentsEqual(encodeDocument(otherPattern), encodeDocument(PATTERN))).toBe(expected);
});
