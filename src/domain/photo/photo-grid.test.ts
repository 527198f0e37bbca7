import * as fc from 'fast-check';

import { findMaxWidth, type PhotoGridOptions, planPhotoGrid } from './photo-grid';
import { STITCHES } from '../pattern/types';

const SQUARE = { width: 600, height: 600 };
const OPTIONS: PhotoGridOptions = { width: 48, stitch: 'loom', beadShape: 'cylinder', defaultBeadSize: '11/0' };

test('a square needs fewer rows than columns where the beads stand upright', () => {
  expect(planPhotoGrid(SQUARE, OPTIONS).height).toBe(39);
});

test('a square needs more rows than columns in brick stitch', () => {
  expect(planPhotoGrid(SQUARE, { ...OPTIONS, stitch: 'brick' }).height).toBe(60);
});

test('herringbone rounds the width up to even', () => {
  expect(planPhotoGrid(SQUARE, { ...OPTIONS, stitch: 'herringbone', width: 21 }).width).toBe(22);
});

test('a very wide image has one row', () => {
  expect(planPhotoGrid({ width: 2000, height: 1 }, OPTIONS).height).toBe(1);
});

test('findMaxWidth returns the last width within the limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 4000 }), fc.constantFrom(...STITCHES), (height, stitch) => {
      const imageSize = { width: 600, height };
      const isWithinLimit = (width: number) => {
        const grid = planPhotoGrid(imageSize, { ...OPTIONS, stitch, width });
        return grid.width <= 100 && grid.height <= 100;
      };
      const maxWidth = findMaxWidth(imageSize, { ...OPTIONS, stitch }, 100);
      expect([maxWidth, maxWidth + 1].map(isWithinLimit)).toEqual([true, false]);
    }),
  );
});

test('findMaxWidth returns null if a single column is too tall', () => {
  expect(findMaxWidth({ width: 1, height: 2000 }, OPTIONS, 500)).toBeNull();
});
