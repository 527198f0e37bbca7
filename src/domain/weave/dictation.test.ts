import { formatUtterance, getPauseDuration } from './dictation';
import type { WeaveRun } from './types';
import { buildWeaveSteps } from './weave-steps';
import { parseRows } from '../testing/pattern-rows';

const [step] = buildWeaveSteps(parseRows(['ABB'], { stitch: 'peyote' }));

function getColorName(colorIndex: number) {
  return ['', 'Red', 'White'][colorIndex];
}

test('the first run is preceded by the row and its direction', () => {
  expect(formatUtterance(step, 0, getColorName)).toBe('Rows 1 and 2. Right to left. 2 White.');
});

test.each<[WeaveRun, string]>([
  [{ colorIndex: 1, beadCount: 3 }, '3 Red.'],
  [{ colorIndex: 0, beadCount: 3 }, 'Skip 3.'],
  [{ colorIndex: 1, beadCount: 1, size: '8/0' }, '1 Red, size 8.'],
  [{ colorIndex: 1, beadCount: 1, size: '3.4mm' }, '1 Red, size 3.4 millimeters.'],
  [{ colorIndex: 1, beadCount: 3, passThroughColorIndex: 2 }, '3 Red, then pass through White.'],
])('%j is spoken as "%s"', (run, expectedText) => {
  expect(formatUtterance({ ...step, runs: [run, run] }, 1, getColorName)).toBe(expectedText);
});

test('a color name with a number is set apart from the count', () => {
  expect(formatUtterance(step, 1, () => '310')).toBe('1 bead of 310.');
});

test('the row below row 1 of shaped brick says where it joins', () => {
  expect(formatUtterance({ ...step, isBelowFirstRow: true }, 0, getColorName)).toContain('Go back to row 1');
});

test('a row without beads says so', () => {
  expect(formatUtterance(buildWeaveSteps(parseRows(['.']))[0], 0, getColorName)).toBe('Row 1 has no beads.');
});

test('the pause grows with the bead count', () => {
  const shortPause = getPauseDuration({ colorIndex: 1, beadCount: 1 }, 'medium');
  expect(getPauseDuration({ colorIndex: 1, beadCount: 6 }, 'medium')).toBeGreaterThan(shortPause);
});

test('the pause after a gap does not depend on its length', () => {
  const shortPause = getPauseDuration({ colorIndex: 0, beadCount: 1 }, 'medium');
  expect(getPauseDuration({ colorIndex: 0, beadCount: 60 }, 'medium')).toBe(shortPause);
});
