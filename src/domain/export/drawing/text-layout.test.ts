import { TEXT_STYLES } from './shapes';
import { wrapText } from './text-layout';

const STYLE = { ...TEXT_STYLES.body, size: 10 };

test('a line breaks at a space', () => {
  expect(wrapText('Opaque matte turquoise', STYLE, 80)).toEqual(['Opaque matte', 'turquoise']);
});

test('text without spaces breaks between characters', () => {
  expect(wrapText('金色のガラス', STYLE, 40)).toEqual(['金色のガ', 'ラス']);
});

test.each(['👩🏽‍🎨', '🇺🇦', 'कि'])('the grapheme %s is never split', (grapheme) => {
  expect(wrapText(grapheme.repeat(2), STYLE, 15)).toEqual([grapheme, grapheme]);
});

test('empty text has no lines', () => {
  expect(wrapText('', STYLE, 80)).toEqual([]);
});
