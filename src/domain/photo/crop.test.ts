import * as fc from 'fast-check';

import { createCrop, dragCropRect, findCropHandle, roundCropRect } from './crop';

const PHOTO_SIZE = { width: 400, height: 300 };
const RECT = { x: 100, y: 100, width: 100, height: 100 };
const LIMITS = { photoSize: PHOTO_SIZE, minSize: 20, aspectRatio: null };

const handleArbitrary = fc.record({ x: fc.constantFrom(-1, 0, 1), y: fc.constantFrom(-1, 0, 1) });
const distanceArbitrary = fc.integer({ min: -600, max: 600 });
const translationArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });

test('a crop with a shape is centered and as large as possible', () => {
  expect(createCrop(PHOTO_SIZE, 0, 1).rect).toEqual({ x: 50, y: 0, width: 300, height: 300 });
});

test('a quarter turn swaps the sides', () => {
  expect(createCrop(PHOTO_SIZE, 1).rect).toEqual({ x: 0, y: 0, width: 300, height: 400 });
});

test.each([
  ['a corner', { x: 95, y: 205 }, { x: -1, y: 1 }],
  ['an edge', { x: 198, y: 150 }, { x: 1, y: 0 }],
  ['the whole rectangle', { x: 150, y: 150 }, { x: 0, y: 0 }],
  ['nothing', { x: 50, y: 150 }, null],
])('a touch can grab %s', (_, point, expectedHandle) => {
  expect(findCropHandle(RECT, point, 10)).toEqual(expectedHandle);
});

test('dragging a corner leaves the opposite corner fixed', () => {
  expect(dragCropRect(RECT, { x: -1, y: -1 }, { x: 30, y: -10 }, LIMITS)).toEqual({
    x: 130,
    y: 90,
    width: 70,
    height: 110,
  });
});

test('an edge stops at the minimum size', () => {
  expect(dragCropRect(RECT, { x: 1, y: 0 }, { x: -500, y: 0 }, LIMITS)).toEqual({ ...RECT, width: 20 });
});

test('no drag leaves the photo', () => {
  fc.assert(
    fc.property(handleArbitrary, translationArbitrary, fc.constantFrom(null, 1), (handle, translation, aspectRatio) => {
      const { x, y, width, height } = dragCropRect(RECT, handle, translation, { ...LIMITS, aspectRatio });
      expect(Math.min(x, y, PHOTO_SIZE.width - x - width, PHOTO_SIZE.height - y - height)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('every drag keeps a chosen shape', () => {
  fc.assert(
    fc.property(handleArbitrary, translationArbitrary, (handle, translation) => {
      const { width, height } = dragCropRect({ ...RECT, width: 200 }, handle, translation, {
        ...LIMITS,
        aspectRatio: 2,
      });
      expect(width / height).toBeCloseTo(2);
    }),
  );
});

test('rounding keeps at least one pixel', () => {
  expect(roundCropRect({ x: 3.7, y: 0, width: 0.3, height: 0.3 })).toEqual({ x: 3, y: 0, width: 1, height: 1 });
});
