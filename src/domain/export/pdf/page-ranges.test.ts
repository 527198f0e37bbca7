import { selectPages, splitPages } from './page-ranges';
import { createPattern } from '../../pattern/create-pattern';
import { ALL_PARTS, buildTestDocument, drawAllPages, listTexts } from '../testing/test-document';

const DOCUMENT = buildTestDocument(createPattern({ width: 80, height: 80 }), ALL_PARTS);

test.each([
  [0, []],
  [30, ['1-30']],
  [61, ['1-30', '31-60', '61-61']],
])('%i pages split into %j', (pageCount, expected) => {
  expect(splitPages(pageCount).map(({ first, last }) => `${first}-${last}`)).toEqual(expected);
});

test('selected pages keep their numbers', () => {
  const texts = listTexts(drawAllPages(selectPages(DOCUMENT, { first: 3, last: 4 })));
  expect(texts.filter((text) => /^Page \d/.test(text))).toEqual([
    `Page 3 of ${DOCUMENT.pageCount}`,
    `Page 4 of ${DOCUMENT.pageCount}`,
  ]);
});

test('a range without the cover needs no picture of the piece', () => {
  expect(selectPages(DOCUMENT, { first: 2, last: 3 }).pieceSize).toBeNull();
});
