import { drawNumbers, type NumberLabel } from './draw-numbers';
import { renderImage } from '../canvas/render-image';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
/** Each digit is as wide as its value. */
const FONT = { skiaFont: null, digitGlyphIds: DIGITS.map((digit) => 100 + digit), digitWidths: DIGITS };

function listDrawCalls(labels: NumberLabel[]) {
  const drawGlyphs = jest.fn();
  renderImage(1, 1, (canvas) => drawNumbers(Object.assign(canvas, { drawGlyphs }), FONT, labels, 'black')).dispose();
  return drawGlyphs.mock.calls.map(([glyphIds, positions]) => ({ glyphIds, lefts: positions.map(({ x }) => x) }));
}

test.each([
  ['end', [14, 16]],
  ['middle', [17, 19]],
] as const)('a number has its %s at x', (anchor, expectedLefts) => {
  expect(listDrawCalls([{ number: 24, x: 20, y: 0, anchor }])[0].lefts).toEqual(expectedLefts);
});

test('all numbers share one draw call', () => {
  const calls = listDrawCalls([5, 10].map((number) => ({ number, x: 0, y: 0, anchor: 'end' })));
  expect(calls.map(({ glyphIds }) => glyphIds)).toEqual([[105, 101, 100]]);
});
