import { canAddPalette, canAddPattern, canUseGridSize } from './limits';

test.each([
  ['free', 4, true],
  ['free', 5, false],
  ['pro', 5000, true],
])('%s with %d patterns can add one: %s', (plan, count, expected) => {
  expect(canAddPattern(plan, count)).toBe(expected);
});

test.each([
  ['free', 2, true],
  ['free', 3, false],
  ['premium', 300, true],
])('%s with %d palettes can add one: %s', (plan, count, expected) => {
  expect(canAddPalette(plan, count)).toBe(expected);
});

test.each([
  [100, true],
  [101, false],
])('Free can create a pattern of height %d: %s', (height, expected) => {
  expect(canUseGridSize('free', { width: 100, height })).toBe(expected);
});

test.each([
  [150, true],
  [151, false],
])('after a downgrade, a height of 150 can become %d: %s', (height, expected) => {
  expect(canUseGridSize('free', { width: 30, height }, { width: 20, height: 150 })).toBe(expected);
});
