import {
  alignViewport,
  clampViewport,
  convertToGridPoint,
  convertToScreenPoint,
  fitViewport,
  getClearCenter,
  transformViewport,
} from './viewport';

const FRAME = {
  content: { x: 0, y: 0, width: 100, height: 400 },
  clearArea: { left: 40, top: 30, width: 300, height: 500 },
  maxScale: 50,
};

test('a pinch keeps the content under the midpoint of the fingers', () => {
  const viewport = { x: -100, y: -200, scale: 10 };
  const [source, target] = [
    { screenX: 150, screenY: 200 },
    { screenX: 180, screenY: 260 },
  ];
  expect(convertToGridPoint(transformViewport(FRAME, viewport, source, target, 2), target)).toEqual(
    convertToGridPoint(viewport, source),
  );
});

test('the last bead can be moved to the middle of the clear area', () => {
  const corner = { x: 100, y: 400 };
  const viewport = alignViewport(FRAME, corner, getClearCenter(FRAME), 20);
  expect(convertToScreenPoint(viewport, corner)).toEqual(getClearCenter(FRAME));
});

test('the content cannot be moved off screen', () => {
  expect(clampViewport(FRAME, { x: 1e6, y: 1e6, scale: 20 })).toEqual({ x: 190, y: 280, scale: 20 });
});

test('zoom stops at the maximum scale', () => {
  expect(clampViewport(FRAME, { x: 0, y: 0, scale: 900 }).scale).toBe(50);
});

test('fitting centers the whole content in the clear area', () => {
  expect(fitViewport(FRAME)).toEqual({ x: 127.5, y: 30, scale: 1.25 });
});
