import { searchPatterns } from './search';

test.each([
  ['letter case', 'DESERT', 'Desert cuff'],
  ['accents in the name', 'ete', 'Été indien'],
  ['accents in the query', 'désert', 'Desert cuff'],
  ['letters with a stroke', 'lowicz', 'Łowicz rose'],
  ['the style of an apostrophe', 'mom’s', "Mom's cuff"],
  ['letter case in Cyrillic', 'гердан', 'Гердан'],
  ['word order and extra spaces', ' cuff   desert ', 'Desert cuff'],
])('a search ignores %s', (_, query, name) => {
  expect(searchPatterns([{ name, pieceType: 'bracelet' }], query)).toHaveLength(1);
});

test('a search matches the piece type', () => {
  const patterns = [
    { name: 'Plum', pieceType: 'earrings' },
    { name: 'Plum', pieceType: 'bag' },
  ];
  expect(searchPatterns(patterns, 'earr')).toEqual([patterns[0]]);
});

test('every word of the query has to match', () => {
  expect(searchPatterns([{ name: 'Desert cuff', pieceType: 'bracelet' }], 'desert sun')).toEqual([]);
});
