import { DEFAULT_PALETTE } from './default-palette';
import { isSuggestedName, suggestColorName } from './suggest-name';

test.each([
  ['#B5121B', 'Red'],
  ['#000000', 'Black'],
  ['#FFFFFF', 'White'],
  ['#0000FF', 'Cobalt'],
])('%s is named %s', (hex, expectedName) => {
  expect(suggestColorName(hex)).toBe(expectedName);
});

test('each default color is named as in its palette', () => {
  const { colors } = DEFAULT_PALETTE;
  expect(colors.map(({ hex }) => suggestColorName(hex))).toEqual(colors.map(({ name }) => name));
});

test('a name that is in use gets the next free number', () => {
  expect(suggestColorName('#B5121B', ['Red', 'Red 2'])).toBe('Red 3');
});

test.each([
  ['Red 2', true],
  ['Red 723', false],
  ['Grandma’s red', false],
])('isSuggestedName(%j) is %s', (name, expected) => {
  expect(isSuggestedName(name)).toBe(expected);
});
