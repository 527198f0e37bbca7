import { getAxisHandles } from './axis-handles';

const VIEWPORT = { x: 40, y: 200, scale: 10 };
/** The content starts 7 mm above the grid, at 130 points in `VIEWPORT`. */
const FRAME = {
  content: { x: 0, y: -7, width: 20, height: 200 },
  clearArea: { left: 40, top: 30, width: 300, height: 470 },
  maxScale: 60,
};

test('the left-right handle is above a loop that rises over the grid', () => {
  expect(getAxisHandles({ screenX: 140, screenY: 300 }, VIEWPORT, FRAME).columnSum.screenY).toBeLessThan(130);
});

test('the handle of an axis below the view stays in the clear area', () => {
  expect(getAxisHandles({ screenX: 140, screenY: 1200 }, VIEWPORT, FRAME).rowSum.screenY).toBeLessThan(500);
});
