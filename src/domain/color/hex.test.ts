import { parseHex } from './hex';

test.each([
  ['b5121b', '#B5121B'],
  ['#B5121B ', '#B5121B'],
  ['#f00', '#FF0000'],
  ['\u00A0f80\n', '#FF8800'],
])('%j parses as %s', (text, expectedHex) => {
  expect(parseHex(text)).toBe(expectedHex);
});

test.each(['', '#', '#12', '#1234', '#B5121B0', '#GGGGGG', 'red'])('%j is not a hex', (text) => {
  expect(parseHex(text)).toBeNull();
});
