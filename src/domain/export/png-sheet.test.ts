import * as fc from 'fast-check';

import { buildChart } from './chart/chart';
import { buildChartSheet, buildPieceSheet, getPixelSize, MAX_PNG_SIZE, WATERMARK_TEXT } from './png-sheet';
import { listTexts } from './testing/test-document';
import { createPattern } from '../pattern/create-pattern';
import { BEAD_SHAPES, STITCHES } from '../pattern/types';
import { parseRows } from '../testing/pattern-rows';

function buildSheet(pattern, plan = 'pro') {
  return buildChartSheet(buildChart(pattern), plan, 'cm');
}

test('a chart of any size fits a phone’s texture limit', () => {
  const sizeArbitrary = fc.constantFrom(1, 60, 500);
  const fieldsArbitrary = fc.record({
    stitch: fc.constantFrom(...STITCHES),
    beadShape: fc.constantFrom(...BEAD_SHAPES),
    width: sizeArbitrary,
    height: sizeArbitrary,
  });
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const sheet = buildSheet(createPattern(fields));
      expect(Math.max(...Object.values(getPixelSize(sheet, sheet.pixelRatio)))).toBeLessThanOrEqual(MAX_PNG_SIZE);
    }),
  );
});

test.each([
  [200, true],
  [500, false],
])('at %i beads a side, hasSymbols is %s', (size, expected) => {
  expect(buildSheet(createPattern({ width: size, height: size })).hasSymbols).toBe(expected);
});

test('a chart carries its name and its legend', () => {
  const texts = listTexts(buildSheet(parseRows(['AB'], { name: 'Cuff' })).drawSheet());
  expect(texts).toEqual(expect.arrayContaining(['Cuff', 'Red', 'Blue']));
});

describe.each([
  ['chart', (plan) => buildSheet(parseRows(['AB']), plan)],
  ['finished piece', buildPieceSheet],
])('the picture of the %s', (_, buildPlanSheet) => {
  test('has a watermark on Free', () => {
    expect(listTexts(buildPlanSheet('free').drawSheet())).toContain(WATERMARK_TEXT);
  });

  test('has no watermark on Pro', () => {
    expect(listTexts(buildPlanSheet('pro').drawSheet()).join()).not.toContain('Picot');
  });
});
