import { getTitleFormat } from './card-title-format';

test('a short title is a subheading', () => {
  expect(getTitleFormat('Desert cuff', 1).variant).toBe('subheading');
});

test('a long word makes the title narrower', () => {
  expect(getTitleFormat('Grandmother’s cuff', 1)).toMatchObject({ variant: 'body', numberOfLines: 2 });
});

test.each([
  ['Weihnachtsbaumschmuck', 1],
  ['Grandmother’s cuff', 1.5],
])('%j at font scale %d stays on one line', (title, fontScale) => {
  expect(getTitleFormat(title, fontScale).numberOfLines).toBe(1);
});
