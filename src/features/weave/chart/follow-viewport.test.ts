import { getFollowViewport } from './follow-viewport';

const FRAME = {
  content: { x: 0, y: 0, width: 10, height: 100 },
  clearArea: { left: 0, top: 0, width: 300, height: 200 },
  maxScale: 50,
};

test('a chart narrower than the view stays centered', () => {
  expect(getFollowViewport(FRAME, { x: 1, y: 50 }, 10).x).toBe(100);
});

test('a row far from both ends is in the middle of the view', () => {
  expect(getFollowViewport(FRAME, { x: 1, y: 50 }, 10).y).toBe(100 - 50 * 10);
});

test('the first row leaves no blank space above the chart', () => {
  expect(getFollowViewport(FRAME, { x: 1, y: 1 }, 10).y).toBe(0);
});
